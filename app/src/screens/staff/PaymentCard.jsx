import { useMutation } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Fact,
  Money,
  Notice,
  Row,
  showError,
  showToast,
  StatusChip,
  Text,
} from '../../components';
import { recheckPayment } from '../../services/staffService';
import { ruledOff, spacing } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import walletLine from '../../utils/walletLine';

// Steps of a payment's history that its status chips have no fitting word for.
const STEP_NAMES = {
  initiated: 'donate.facts.started',
  reversed: 'common.status.donation.reversed',
};

const PaymentCard = ({ payment }) => {
  const { t } = useTranslation();
  const {
    type,
    reference,
    wallet = { network: payment.network, phone: payment.payerPhone },
  } = payment;
  const recheck = useMutation({
    mutationFn: () => recheckPayment(reference),
    onSuccess: () => showToast(t('staff.payments.asked')),
    onError: error => showError(error),
  });
  const facts = [
    [
      t(type === 'donation' ? 'staff.kinds.collection' : 'staff.kinds.payout'),
      reference,
    ],
    [t('staff.providerRef'), payment.providerRef],
    [t('staff.receiptNumber'), payment.receipt?.number],
    [t('staff.name'), payment.donorName ?? wallet.accountName],
    [t('common.phone'), wallet.phone && walletLine(wallet)],
    [t('common.reason'), payment.reason],
  ];

  return (
    <Card>
      <View style={styles.top}>
        <Row spread wrap>
          <Money amountTzs={payment.amountTzs} variant="heading" color="text" />
          <StatusChip kind={type} status={payment.status} />
        </Row>
        <Text variant="small" color="muted">
          {payment.campaign.title}
        </Text>
      </View>
      {payment.anonymous && (
        <StatusChip icon="incognito" label={t('common.anonymous')} />
      )}
      {payment.exceptions.map(({ id, kind, resolution }) => (
        <Notice
          key={id}
          tone={resolution ? 'neutral' : 'warning'}
          title={t(`staff.exceptions.${kind}.title`)}
        >
          {resolution ?? t(`staff.exceptions.${kind}.advice`)}
        </Notice>
      ))}
      <View style={styles.group}>
        {facts.map(([label, value]) =>
          value ? <Fact key={label} label={label} value={value} /> : null,
        )}
      </View>
      <View style={styles.group}>
        {payment.history.map(({ status, at }) => (
          <Fact
            key={status}
            label={t(STEP_NAMES[status] ?? `common.status.${type}.${status}`)}
            value={formatDateTime(at)}
          />
        ))}
      </View>
      <Button
        compact
        variant="secondary"
        icon="refresh"
        label={t('staff.payments.recheck')}
        loading={recheck.isPending}
        onPress={() => recheck.mutate()}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  top: { gap: spacing.xs },
  group: {
    gap: spacing.sm,
    ...ruledOff,
  },
});

export default memo(PaymentCard);
