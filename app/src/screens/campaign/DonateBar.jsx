import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, OfflineNotice } from '../../components';
import useOnline from '../../hooks/useOnline';

const DonateBar = ({ campaignId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useOnline();
  return (
    <>
      <OfflineNotice>{t('donate.offline')}</OfflineNotice>
      <Button
        variant="money"
        icon="hand-heart"
        label={t('donate.title')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('Donate', { campaignId })}
      />
    </>
  );
};

export default DonateBar;
