import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ENTRY_WORDS } from '#core/ledger/words.js';
import {
  Card,
  Fact,
  Icon,
  IconBadge,
  Money,
  Sheet,
  Text,
} from '../../components';
import { useLanguage } from '../../i18n';
import { spacing } from '../../theme';
import { formatDateTime, formatDay } from '../../utils/dates';
import Fingerprint from './Fingerprint';

const LOOKS = {
  donation: { icon: 'hand-coin-outline', tone: 'success' },
  'donation.reversed': { icon: 'undo-variant', tone: 'danger' },
  'withdrawal.requested': { icon: 'clock-outline', tone: 'neutral' },
  'withdrawal.released': { icon: 'close', tone: 'neutral' },
  'withdrawal.reinstated': { icon: 'history', tone: 'neutral' },
  'withdrawal.paid': { icon: 'wallet-outline', tone: 'warning' },
  'withdrawal.reversed': { icon: 'undo-variant', tone: 'neutral' },
  fee: { icon: 'percent-outline', tone: 'neutral' },
  'fee.reversed': { icon: 'undo-variant', tone: 'neutral' },
  receipt: { icon: 'receipt-text-check-outline', tone: 'info' },
  'receipt.voided': { icon: 'receipt-text-remove-outline', tone: 'danger' },
};

const EntrySheet = ({ entry, title, onClose }) => {
  const { t } = useTranslation();
  return (
    <Sheet visible title={title} onClose={onClose}>
      <View>
        <Money variant="title" color="text" amountTzs={entry.amountTzs} />
        <Text color="muted">
          {t(`ledger.meaning.${entry.type.replace('.', '-')}`)}
        </Text>
      </View>
      <Fact
        label={t('ledger.entry', { seq: entry.seq })}
        value={formatDateTime(entry.at)}
      />
      <Fingerprint label={t('ledger.fingerprint')} hash={entry.hash} />
    </Sheet>
  );
};

const EntryRow = ({ entry }) => {
  const language = useLanguage();
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  // A tampered ledger can hold any type, and must still show so that it can be checked.
  const title = ENTRY_WORDS[entry.type]?.[language] ?? entry.type;
  const open = () =>
    entry.type.startsWith('receipt')
      ? navigation.navigate('Spending', { receiptId: entry.ref })
      : setOpen(true);

  return (
    <>
      <Card onPress={open} style={styles.row}>
        <IconBadge icon="help" size={36} {...LOOKS[entry.type]} />
        <View style={styles.words}>
          <Text variant="label">{title}</Text>
          <View style={styles.figure}>
            <Text variant="caption" color="muted">
              {`#${entry.seq} · ${formatDay(entry.at)}`}
            </Text>
            <Money
              variant="label"
              color={entry.type === 'donation' ? 'money' : 'text'}
              amountTzs={entry.amountTzs}
            />
          </View>
        </View>
        <Icon name="chevron-right" />
      </Card>
      {isOpen && (
        <EntrySheet
          entry={entry}
          title={title}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  words: { flex: 1, gap: 2, marginLeft: spacing.xs },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

// Pages shift as entries arrive, and an entry's hash vouches for everything in it.
export default memo(
  EntryRow,
  (before, after) => before.entry.hash === after.entry.hash,
);
