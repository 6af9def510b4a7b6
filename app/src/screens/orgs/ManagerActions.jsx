import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, OfflineNotice } from '../../components';
import useOnline from '../../hooks/useOnline';

const ManagerActions = ({ org: { id: orgId, verified, hidden } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useOnline();
  return (
    <>
      {verified && !hidden && (
        <>
          <OfflineNotice>{t('myCampaigns.offline')}</OfflineNotice>
          <Button
            icon="plus"
            label={t('myCampaigns.start')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('CampaignForm', { orgId })}
          />
        </>
      )}
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t('orgs.form.editTitle')}
        onPress={() => navigation.navigate('OrgForm', { orgId })}
      />
    </>
  );
};

export default ManagerActions;
