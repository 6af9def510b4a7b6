import { StyleSheet, View } from 'react-native';
import { Money, Text } from '../../components';
import { colors, radius, spacing } from '../../theme';
import { moneyColors } from '../../theme/moneyColors';

/** A named amount, with what it means beneath. `mark` styles the dot that ties it to the bar. */
export const MoneyLine = ({ field, label, hint, amountTzs, mark }) => (
  <View accessible style={styles.line}>
    {mark ? <View style={[styles.dot, mark]} /> : null}
    <View style={styles.words}>
      <View style={styles.figure}>
        <Text variant="label">{label}</Text>
        <Money
          testID={field}
          variant="label"
          color={amountTzs === 0 ? 'muted' : 'text'}
          amountTzs={amountTzs}
        />
      </View>
      {hint ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  </View>
);

/** One bar that stands for a whole, cut into `parts`, and a line for each. */
const MoneyParts = ({ parts }) => (
  <>
    <View aria-hidden style={styles.bar}>
      {parts.some(({ amountTzs }) => amountTzs > 0) ? null : (
        <View style={styles.nothing} />
      )}
      {parts
        .filter(({ amountTzs }) => amountTzs > 0)
        .map(({ field, amountTzs }) => (
          <View
            key={field}
            style={[
              styles.part,
              { flexGrow: amountTzs, backgroundColor: moneyColors[field] },
            ]}
          />
        ))}
    </View>
    {parts.map(part => (
      <MoneyLine
        key={part.field}
        {...part}
        field={`part-${part.field}`}
        mark={{ backgroundColor: moneyColors[part.field] }}
      />
    ))}
  </>
);

const styles = StyleSheet.create({
  bar: {
    height: spacing.xxl,
    flexDirection: 'row',
    gap: 2,
    marginBottom: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.sm,
  },
  // A small fee beside a large balance still shows.
  part: { flexBasis: 3 },
  nothing: { flex: 1, backgroundColor: colors.border },
  line: { flexDirection: 'row', gap: spacing.sm },
  dot: { width: 12, height: 12, marginTop: 3, borderRadius: 4 },
  words: { flex: 1 },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

export default MoneyParts;
