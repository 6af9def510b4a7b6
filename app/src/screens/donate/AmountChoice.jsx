import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QUICK_AMOUNTS_TZS } from '#core/limits.js';
import { formatNumber } from '#core/money.js';
import { describeProblem } from '#core/problems.js';
import { AmountField, Pills } from '../../components';
import { spacing } from '../../theme';

const QUICK_AMOUNTS = QUICK_AMOUNTS_TZS.map(value => ({
  value,
  label: formatNumber(value),
}));

const AmountChoice = ({ form }) => {
  const { t, i18n } = useTranslation();
  const field = form.field('amountTzs');
  // Pay is disabled while the amount is wrong, so the reason cannot wait for the field to be left.
  const hint =
    field.value && form.amountProblem
      ? describeProblem(form.amountProblem, i18n.language)
      : t('donate.range', form.limits);

  return (
    <View style={styles.choice}>
      <AmountField large hint={hint} {...field} />
      <Pills
        fill
        label={t('donate.quickAmounts')}
        options={QUICK_AMOUNTS}
        value={form.clean.amountTzs}
        onChange={field.onChange}
      />
    </View>
  );
};

const styles = StyleSheet.create({ choice: { gap: spacing.sm } });

export default AmountChoice;
