import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Banner from './Banner';
import TitleBar from './TitleBar';

/** The top of a bare Screen. With `overlap` it leaves room for a Card to ride on its edge. */
const GradientHeader = ({
  title,
  action,
  onBack,
  overlap,
  style,
  children,
}) => (
  <Banner style={styles.header}>
    <TitleBar title={title} action={action} onBack={onBack} color="white" />
    <View style={[styles.content, overlap && styles.overlapped, style]}>
      {children}
    </View>
  </Banner>
);

const styles = StyleSheet.create({
  header: { gap: 0, padding: 0, borderRadius: 0 },
  content: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  overlapped: { paddingBottom: spacing.xl + spacing.xxxl },
});

export default GradientHeader;
