import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  IconBadge,
  IconButton,
  Notice,
  Row,
  StatusChip,
  Text,
} from '../../components';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import walletLine from '../../utils/walletLine';

const CHIPS = {
  verified: { tone: 'success', icon: 'check-decagram' },
  pending: { tone: 'warning', icon: 'clock-outline' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
};

const WalletCard = ({ wallet, isOnOldNumber, onRemove }) => {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap={spacing.md}>
        <IconBadge icon="wallet-outline" size={40} />
        <View style={styles.words}>
          <Text variant="subheading">{wallet.accountName}</Text>
          <Text variant="small" color="muted">
            {walletLine(wallet)}
          </Text>
        </View>
      </Row>
      {wallet.rejectReason ? (
        <Notice tone="danger" title={t('wallets.rejectedBecause')}>
          {wallet.rejectReason}
        </Notice>
      ) : null}
      {isOnOldNumber && (
        <Notice tone="warning">{t('wallets.onOldNumber')}</Notice>
      )}
      <Row>
        <Row wrap style={styles.words}>
          <StatusChip
            label={t(`wallets.status.${wallet.status}`)}
            {...CHIPS[wallet.status]}
          />
          <Text variant="caption" color="muted">
            {t('wallets.addedOn', { date: formatDate(wallet.createdAt) })}
          </Text>
        </Row>
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={t('wallets.remove.label', { wallet: walletLine(wallet) })}
          style={styles.remove}
          onPress={() => onRemove(wallet)}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  words: { flex: 1 },
  remove: { margin: -spacing.sm, marginLeft: 0 },
});

export default memo(WalletCard);
