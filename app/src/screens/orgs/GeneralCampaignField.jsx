import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../api';
import { Loaded, SelectField } from '../../components';
import { generalCampaignChoicesQuery } from '../../services/orgService';

const GeneralCampaignField = ({ orgId, ...props }) => {
  const { t } = useTranslation();
  const query = useInfiniteQuery(generalCampaignChoicesQuery(orgId));
  const choices = itemsOf(query).map(({ id, title }) => ({
    value: id,
    label: title,
  }));
  return (
    <Loaded query={query}>
      {() => (
        <SelectField
          label={t('orgs.form.general')}
          hint={t(
            choices.length > 0
              ? 'orgs.form.generalHint'
              : 'orgs.form.generalNoChoices',
          )}
          placeholder={t('orgs.form.generalInactive')}
          options={[
            { value: null, label: t('orgs.form.generalNone') },
            ...choices,
          ]}
          {...props}
        />
      )}
    </Loaded>
  );
};

export default GeneralCampaignField;
