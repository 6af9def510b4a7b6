import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Screen, Unloaded } from '../../components';
import { orgQuery } from '../../services/orgService';
import OrgForm from './OrgForm';

const OrgFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const orgId = route.params?.orgId;
  const org = useQuery({ ...orgQuery(orgId), enabled: Boolean(orgId) });
  return orgId && !org.data ? (
    <Screen title={t('orgs.form.editTitle')}>
      <Unloaded query={org} />
    </Screen>
  ) : (
    <OrgForm org={org.data} />
  );
};

export default OrgFormScreen;
