import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import Card from '../../common/Card';
import Icon from '../../common/Icon';
import Money from '../../common/Money';
import Row from '../../common/Row';
import StatusChip from '../../common/StatusChip';
import Text from '../../common/Text';
import Touchable from '../../common/Touchable';
import FileThumb from './FileThumb';

export const SpentAmount = ({ receipt: { spentTzs, voided }, variant }) => (
  <Money
    variant={variant}
    amountTzs={spentTzs}
    color={voided ? 'muted' : 'money'}
    style={voided && styles.struck}
  />
);

const States = ({ receipt: { voided, correctsId, takenDown } }) => {
  const { t } = useTranslation();
  if (!voided && !correctsId && !takenDown) return null;
  return (
    <Row wrap gap={spacing.xs} style={styles.states}>
      {voided && <StatusChip tone="danger" label={t('updates.state.voided')} />}
      {correctsId && !voided ? (
        <StatusChip tone="info" label={t('updates.state.correction')} />
      ) : null}
      {takenDown && <StatusChip label={t('updates.state.takenDown')} />}
    </Row>
  );
};

/** A receipt in a list, or `inset` in a card. `shareTzs` is the part of it that one donation paid. */
const SpendingRow = ({ receipt, shareTzs, inset }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const Frame = inset ? Touchable : Card;
  const share =
    shareTzs === receipt.spentTzs
      ? t('updates.spending.wholeShare')
      : t('updates.spending.share', { spentTzs: receipt.spentTzs });
  const open = () =>
    navigation.navigate('Spending', {
      receiptId: receipt.id,
      // A trace holds only some of a receipt's fields.
      known: shareTzs ? undefined : receipt,
    });

  return (
    <Frame onPress={open} style={[styles.row, inset && styles.inset]}>
      <FileThumb uri={receipt.thumbUrl} takenDown={receipt.takenDown} />
      <View style={styles.words}>
        <Text variant="label" numberOfLines={2}>
          {receipt.note ?? t('updates.spending.title')}
        </Text>
        {shareTzs ? (
          <Money amountTzs={shareTzs} />
        ) : (
          <SpentAmount receipt={receipt} />
        )}
        {!inset && (
          <Text variant="caption" color="muted">
            {shareTzs ? share : formatDate(receipt.createdAt)}
          </Text>
        )}
        <States receipt={receipt} />
      </View>
      <Icon name="chevron-right" style={styles.chevron} />
    </Frame>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  inset: {
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
  states: { marginTop: spacing.xs },
  struck: { textDecorationLine: 'line-through' },
});

export default memo(SpendingRow);
