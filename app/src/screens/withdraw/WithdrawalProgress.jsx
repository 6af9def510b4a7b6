import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Empty, Screen, WithdrawalSlip } from '../../components';
import { isOpenWithdrawal } from '../../services/withdrawalService';

const LOOKS = {
  open: { icon: 'clock-outline', tone: 'warning' },
  paid: { icon: 'check-bold', tone: 'success' },
  unpaid: { icon: 'undo', tone: 'neutral' },
};

const outcomeOf = withdrawal => {
  if (isOpenWithdrawal(withdrawal)) return 'open';
  return withdrawal.status === 'paid' ? 'paid' : 'unpaid';
};

const WithdrawalProgress = ({ withdrawal, onRefresh, onStartAgain }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outcome = outcomeOf(withdrawal);
  return (
    <Screen
      title={t('withdraw.title')}
      onRefresh={onRefresh}
      footer={
        <>
          <Button
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
          {outcome !== 'open' && (
            <Button
              compact
              variant="quiet"
              label={t('withdraw.again')}
              onPress={onStartAgain}
            />
          )}
        </>
      }
    >
      <View aria-live="polite">
        <Empty
          {...LOOKS[outcome]}
          title={t(`withdraw.outcome.${outcome}.title`)}
          message={t(`withdraw.outcome.${outcome}.message`)}
        />
      </View>
      <WithdrawalSlip withdrawal={withdrawal} />
    </Screen>
  );
};

export default WithdrawalProgress;
