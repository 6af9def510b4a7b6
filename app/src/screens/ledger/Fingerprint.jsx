import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { colors, radius, spacing } from '../../theme';

/** An entry's hash, whole and unspaced, so that it can be copied into another checker. */
const Fingerprint = ({ label, hash }) => (
  <View style={styles.box}>
    <Text variant="caption" color="muted">
      {label}
    </Text>
    <Text selectable variant="caption">
      {hash}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  box: {
    gap: 2,
    padding: spacing.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.page,
  },
});

export default Fingerprint;
