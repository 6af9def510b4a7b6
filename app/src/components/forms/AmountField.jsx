import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNumber, parseAmount } from '#core/money.js';
import { fonts } from '../../theme';
import TextField from './TextField';

const withSeparators = typed => {
  const { value } = parseAmount(typed);
  return value ? formatNumber(value) : typed;
};

const AmountField = ({ large, ...props }) => {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('common.amount')}
      prefix="TSh"
      placeholder="0"
      inputMode="numeric"
      tidy={withSeparators}
      style={[styles.amount, large && styles.large]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  amount: { fontFamily: fonts.bold, fontVariant: ['tabular-nums'] },
  large: { minHeight: 64, fontSize: 28 },
});

export default AmountField;
