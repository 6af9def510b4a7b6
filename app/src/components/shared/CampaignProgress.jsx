import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Money from '../common/Money';
import ProgressBar from '../common/ProgressBar';
import Text from '../common/Text';

const CampaignProgress = ({ campaign: { raisedTzs, goalTzs } }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.progress}>
      <ProgressBar progress={raisedTzs / goalTzs} />
      <View style={styles.amounts}>
        <Money amountTzs={raisedTzs} variant="subheading" />
        <Text variant="caption" color="muted">
          {t('common.ofGoal', { goalTzs })}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

export default CampaignProgress;
