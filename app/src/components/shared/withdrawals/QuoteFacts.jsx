import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTzs } from '#core/money.js';
import { spacing } from '../../../theme';
import Fact from '../../common/Fact';
import Money from '../../common/Money';

const QuoteFacts = ({ quote: { feeTzs, netTzs }, netLabel, children }) => {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" style={styles.facts}>
      {children}
      <Fact label={t('withdraw.fee')} value={formatTzs(feeTzs)} />
      <Fact strong label={netLabel ?? t('withdraw.net')}>
        <Money amountTzs={netTzs} variant="heading" />
      </Fact>
    </View>
  );
};

const styles = StyleSheet.create({ facts: { gap: spacing.xs } });

export default QuoteFacts;
