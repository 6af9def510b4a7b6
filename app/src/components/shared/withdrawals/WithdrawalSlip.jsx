import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTzs } from '#core/money.js';
import useOnline from '../../../hooks/useOnline';
import {
  cancelWithdrawal,
  isOpenWithdrawal,
} from '../../../services/withdrawalService';
import { ruledOff, spacing } from '../../../theme';
import { formatDateTime } from '../../../utils/dates';
import Button from '../../common/Button';
import Card from '../../common/Card';
import Fact from '../../common/Fact';
import Money from '../../common/Money';
import { Notice } from '../../common/Notice';
import Row from '../../common/Row';
import StatusChip from '../../common/StatusChip';
import Text from '../../common/Text';
import ConfirmSheet from '../../forms/ConfirmSheet';
import Destination from '../wallets/Destination';
import WithdrawalTrack from './WithdrawalTrack';

// Any other reason is the aggregator's own jargon.
const WORDED_FAILURES = [
  'reversed',
  'declined',
  'insufficient_funds',
  'limit_exceeded',
  'wallet_unknown',
];

const isCancelled = ({ status, reason }) =>
  status === 'rejected' && reason === 'cancelled';

const WhyUnpaid = ({ withdrawal }) => {
  const { t } = useTranslation();
  const { status, reason, amountTzs } = withdrawal;
  const returned = t('withdraw.returned', { amountTzs });
  if (isCancelled(withdrawal))
    return (
      <Notice tone="neutral" icon="undo">
        {returned}
      </Notice>
    );

  const cause =
    status === 'rejected'
      ? `${t('withdraw.rejectedByStaff')} “${reason}”`
      : t(
          `withdraw.failure.${WORDED_FAILURES.includes(reason) ? reason : 'other'}`,
        );
  return <Notice tone="danger">{`${cause}\n${returned}`}</Notice>;
};

const WithdrawalSlip = ({ withdrawal }) => {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [isCancelling, setCancelling] = useState(false);
  const { status, amountTzs, feeTzs, netTzs, reference, createdAt, settledAt } =
    withdrawal;
  const isPaid = status === 'paid';
  const isOpen = isOpenWithdrawal(withdrawal);

  return (
    <Card>
      <View>
        <Row spread wrap>
          <Money amountTzs={amountTzs} variant="heading" color="text" />
          {isCancelled(withdrawal) ? (
            <StatusChip label={t('withdraw.cancelled')} />
          ) : (
            <StatusChip kind="withdrawal" status={status} />
          )}
        </Row>
        <Text variant="caption" color="muted">
          {formatDateTime(isPaid ? settledAt : createdAt)}
        </Text>
      </View>
      {isOpen && (
        <>
          <WithdrawalTrack status={status} />
          <Text variant="small">{t(`withdraw.stage.${status}`)}</Text>
        </>
      )}
      {!isOpen && !isPaid && <WhyUnpaid withdrawal={withdrawal} />}
      <Destination wallet={withdrawal.wallet} />
      <View style={styles.facts}>
        {(isOpen || isPaid) && (
          <>
            <Fact label={t('withdraw.fee')} value={formatTzs(feeTzs)} />
            <Fact label={t(isPaid ? 'withdraw.received' : 'withdraw.net')}>
              <Money amountTzs={netTzs} variant="label" />
            </Fact>
          </>
        )}
        <Fact label={t('withdraw.reference')} value={reference} />
      </View>
      {status === 'requested' && (
        <Button
          compact
          variant="secondary"
          label={t('withdraw.cancel.action')}
          disabled={!isOnline}
          onPress={() => setCancelling(true)}
        />
      )}
      <ConfirmSheet
        danger
        visible={isCancelling}
        title={t('withdraw.cancel.title')}
        message={t('withdraw.cancel.message', { amountTzs })}
        confirmLabel={t('withdraw.cancel.confirm')}
        cancelLabel={t('withdraw.cancel.keep')}
        onConfirm={() => cancelWithdrawal(withdrawal)}
        onClose={() => setCancelling(false)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  facts: {
    gap: spacing.xs,
    ...ruledOff,
  },
});

export default memo(WithdrawalSlip);
