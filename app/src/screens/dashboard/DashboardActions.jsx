import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, OfflineNotice } from '../../components';
import useOnline from '../../hooks/useOnline';

const DashboardActions = ({ campaignId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useOnline();
  return (
    <>
      <OfflineNotice>{t('withdraw.offline')}</OfflineNotice>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('dashboard.postUpdate')}
          onPress={() => navigation.navigate('PostUpdate', { campaignId })}
        />
        <Button
          variant="money"
          label={t('withdraw.title')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('Withdraw', { campaignId })}
        />
      </ButtonRow>
    </>
  );
};

export default DashboardActions;
