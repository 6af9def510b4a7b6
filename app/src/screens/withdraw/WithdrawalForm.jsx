import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { v4 as newKey } from 'uuid';
import { formatNumber } from '#core/money.js';
import { NETWORKS } from '#core/networks.js';
import {
  AmountField,
  BalanceBanner,
  Button,
  ErrorNotice,
  Notice,
  OfflineNotice,
  QuoteFacts,
  Screen,
  Text,
  WalletPicker,
} from '../../components';
import useOnline from '../../hooks/useOnline';
import RemainderWarning from './RemainderWarning';
import RequestSheet from './RequestSheet';
import useWithdrawalForm from './useWithdrawalForm';
import { MIN_WITHDRAWAL_TZS } from './withdrawalRules';

const WithdrawalForm = ({ campaign, wallets, availableTzs, onRequested }) => {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [idempotencyKey] = useState(() => newKey());
  const [confirming, setConfirming] = useState(null);
  const { form, wallet, maxTzs, quote, quoteError, askAgain } =
    useWithdrawalForm({ campaign, wallets, availableTzs });
  const isCapped = maxTzs < availableTzs;

  const chooseAmount = amountTzs => {
    setConfirming(null);
    form.set({ amountTzs: formatNumber(amountTzs) });
  };
  const review = () => {
    if (form.validate()) setConfirming({ quote, wallet });
  };

  return (
    <Screen
      title={t('withdraw.title')}
      footer={
        <>
          <OfflineNotice>{t('withdraw.offline')}</OfflineNotice>
          {isOnline && (
            <ErrorNotice
              error={quoteError}
              action={{ label: t('common.retry'), onPress: askAgain }}
            />
          )}
          {quote && <QuoteFacts quote={quote} />}
          <Button
            label={t('withdraw.review')}
            loading={isOnline && form.isValid && !quote && !quoteError}
            disabled={!isOnline || (form.isValid && !quote)}
            onPress={review}
          />
        </>
      }
    >
      <BalanceBanner availableTzs={availableTzs}>
        <Text
          variant="small"
          color="whiteSoft"
          numberOfLines={1}
          style={styles.title}
        >
          {campaign.title}
        </Text>
      </BalanceBanner>
      <AmountField
        large
        hint={
          isCapped
            ? t('withdraw.networkLimit', {
                network: NETWORKS[wallet.network].name,
                maxTzs,
              })
            : t('withdraw.amountHint', { minTzs: MIN_WITHDRAWAL_TZS })
        }
        {...form.field('amountTzs')}
      />
      <Button
        compact
        variant="secondary"
        label={t(isCapped ? 'withdraw.most' : 'withdraw.all')}
        disabled={!maxTzs}
        onPress={() => chooseAmount(Math.min(availableTzs, maxTzs))}
      />
      <WalletPicker
        verifiedOnly
        label={t('withdraw.wallet')}
        {...form.field('walletId')}
      />
      <Notice icon="shield-check-outline">{t('withdraw.howItWorks')}</Notice>
      {confirming && (
        <RequestSheet
          {...confirming}
          campaignId={campaign.id}
          idempotencyKey={idempotencyKey}
          onRequested={onRequested}
          onClose={() => setConfirming(null)}
        >
          <RemainderWarning
            quote={confirming.quote}
            availableTzs={availableTzs}
            onChoose={chooseAmount}
          />
        </RequestSheet>
      )}
    </Screen>
  );
};

// Past this the banner is too light for white words.
const styles = StyleSheet.create({ title: { maxWidth: '80%' } });

export default WithdrawalForm;
