import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { NETWORKS } from '#core/networks.js';
import { rememberReceipt } from '../../../store/ownReceipts';
import { colors, radius, spacing } from '../../../theme';
import { formatDateTime } from '../../../utils/dates';
import Banner from '../../common/Banner';
import Fact from '../../common/Fact';
import Mark from '../../common/Mark';
import Money from '../../common/Money';
import Row from '../../common/Row';
import StatusChip from '../../common/StatusChip';
import Text from '../../common/Text';
import QrCode from './QrCode';

const QR_SIZE = 123;
const NOTCH = 20;

const TearLine = () => (
  <View aria-hidden style={styles.tear}>
    <View style={styles.notch} />
    <View style={styles.grow}>
      <Svg width="100%" height={2}>
        <Line
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.outline}
          strokeDasharray="5 5"
        />
      </Svg>
    </View>
    <View style={styles.notch} />
  </View>
);

/** People pass this on as a screenshot, so it carries no name and no phone number. */
const ReceiptCard = ({ donation }) => {
  const { t } = useTranslation();
  const { receipt, campaign, status } = donation;
  const isReversed = status === 'reversed';

  useEffect(() => {
    rememberReceipt(donation);
  }, [donation]);

  return (
    <View style={styles.card}>
      <Banner style={styles.top}>
        <Row spread wrap style={styles.issuer}>
          <Row gap={6}>
            <Mark size={24} onDark />
            <Text variant="heading" color="white">
              Bayana
            </Text>
          </Row>
          <StatusChip
            kind="donation"
            status={status}
            tone={isReversed ? 'danger' : 'success'}
            icon={isReversed ? 'undo-variant' : 'check'}
          />
        </Row>
        <Money
          variant="display"
          color="white"
          amountTzs={donation.amountTzs}
          style={isReversed && styles.struck}
        />
        <Text variant="small" color="white" style={styles.title}>
          {campaign.title}
        </Text>
      </Banner>
      <View style={styles.facts}>
        <Fact label={t('receipt.number')} value={receipt.number} />
        <Fact
          label={t('receipt.time')}
          value={formatDateTime(donation.settledAt)}
        />
        <Fact
          label={t('receipt.paidWith')}
          value={NETWORKS[donation.network].name}
        />
        <Fact label={t('receipt.reference')} value={donation.reference} />
      </View>
      <TearLine />
      <Row gap={spacing.lg} style={styles.proof}>
        <QrCode text={receipt.url} size={QR_SIZE} label={t('receipt.qr')} />
        <View style={styles.grow}>
          <Text variant="label">{t('receipt.scan')}</Text>
          <Text variant="small" color="muted">
            {t('receipt.scanHint', { seq: receipt.seq })}
          </Text>
        </View>
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  top: { padding: spacing.lg, borderRadius: 0 },
  issuer: { marginBottom: spacing.md },
  struck: { textDecorationLine: 'line-through' },
  title: { maxWidth: '80%' },
  facts: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm },
  tear: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: -NOTCH / 2,
  },
  notch: {
    width: NOTCH,
    height: NOTCH,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
  grow: { flex: 1, gap: 2 },
  proof: { padding: spacing.lg, paddingTop: spacing.sm },
});

export default ReceiptCard;
