import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme';
import Gradient from './Gradient';

const Banner = ({ style, children }) => (
  <View style={[styles.banner, style]}>
    <View style={styles.backdrop}>
      <Gradient style={StyleSheet.absoluteFill} />
      <View style={[styles.ring, styles.largeRing]} />
      <View style={[styles.ring, styles.smallRing]} />
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  banner: {
    gap: spacing.xs,
    padding: spacing.xl,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.navy,
  },
  backdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
  },
  ring: {
    position: 'absolute',
    borderRadius: radius.pill,
    borderColor: colors.ring,
  },
  // It starts below the top edge, where a header meets the strip behind the status bar.
  largeRing: { top: 4, right: -76, width: 210, height: 210, borderWidth: 30 },
  smallRing: {
    right: 104,
    bottom: -76,
    width: 124,
    height: 124,
    borderWidth: 20,
  },
});

export default Banner;
