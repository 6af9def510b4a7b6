import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusChip, TitleBar } from '../../components';
import { colors, spacing } from '../../theme';
import { STEPS } from './useSteps';

const StepBar = ({ number, onBack }) => {
  const { t } = useTranslation();
  return (
    <>
      <TitleBar
        title={t('campaignForm.newTitle')}
        onBack={onBack}
        action={
          <View aria-live="polite" style={styles.count}>
            <StatusChip
              label={t('campaignForm.stepOf', { number, total: STEPS.length })}
            />
          </View>
        }
      />
      <View
        style={[
          styles.progress,
          { width: `${(100 * number) / STEPS.length}%` },
        ]}
      />
    </>
  );
};

const styles = StyleSheet.create({
  count: { marginRight: spacing.sm },
  progress: { height: 3, backgroundColor: colors.accent },
});

export default StepBar;
