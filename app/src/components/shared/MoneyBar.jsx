import { StyleSheet, View } from 'react-native';
import { colors, moneyColors, radius, spacing } from '../../theme';

const paint = ({ field }) => ({ backgroundColor: moneyColors[field] });

/** One bar that stands for a whole, cut into `parts`. Below it, `children` words each part. */
const MoneyBar = ({ parts, children }) => {
  const drawn = parts.filter(({ amountTzs }) => amountTzs > 0);
  return (
    <>
      <View
        aria-hidden
        style={[styles.bar, drawn.length === 0 && styles.empty]}
      >
        {drawn.map(part => (
          <View
            key={part.field}
            style={[styles.part, paint(part), { flexGrow: part.amountTzs }]}
          />
        ))}
      </View>
      {parts.map(part => (
        <View key={part.field} style={styles.line}>
          <View style={[styles.dot, paint(part)]} />
          <View style={styles.words}>{children(part)}</View>
        </View>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  bar: {
    height: spacing.xxl,
    flexDirection: 'row',
    gap: 2,
    marginBottom: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.sm,
  },
  empty: { backgroundColor: colors.border },
  // A small fee beside a large balance still shows.
  part: { flexBasis: 3 },
  line: { flexDirection: 'row', gap: spacing.sm },
  dot: { width: 12, height: 12, marginTop: spacing.xs, borderRadius: 4 },
  words: { flex: 1 },
});

export default MoneyBar;
