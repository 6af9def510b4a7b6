import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components';
import { useLinkableOrgs } from '../../services/orgService';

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
