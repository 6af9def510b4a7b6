import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../api';
import { SelectField } from '../../components';
import { ownOrgsQuery } from '../../services/orgService';

export const useLinkableOrgs = () =>
  itemsOf(useInfiniteQuery(ownOrgsQuery())).filter(
    org => org.verified && !org.hidden,
  );

/** Shown only to someone who manages an approved NGO, or has a link to undo. */
const OrgLinkField = props => {
  const { t } = useTranslation();
  const orgs = useLinkableOrgs();
  if (orgs.length === 0 && !props.value) return null;
  return (
    <SelectField
      label={t('campaignForm.org')}
      placeholder={t('campaignForm.orgNotApproved')}
      options={[
        { value: null, label: t('campaignForm.noOrg') },
        ...orgs.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      {...props}
    />
  );
};

export default OrgLinkField;
