import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, OfflineNotice, Row } from '../../components';
import useOnline from '../../hooks/useOnline';

const DashboardActions = ({ campaignId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useOnline();
  return (
    <>
      <OfflineNotice>{t('withdraw.offline')}</OfflineNotice>
      <Row wrap>
        <Button
          variant="secondary"
          label={t('dashboard.postUpdate')}
          onPress={() => navigation.navigate('PostUpdate', { campaignId })}
          style={styles.action}
        />
        <Button
          variant="money"
          label={t('withdraw.title')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('Withdraw', { campaignId })}
          style={styles.action}
        />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '45%' } });

export default DashboardActions;
