import { ScrollView, StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing } from '../../theme';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** One choice from a row that scrolls past the screen's margins. With `fill` they share its width. */
const Pills = ({ options, value, onChange, label, fill }) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label={label}
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.strip}
    contentContainerStyle={styles.pills}
  >
    {options.map(option => {
      const isChosen = option.value === value;
      return (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={isChosen}
          onPress={() => onChange(option.value)}
          style={[
            styles.pill,
            fill && styles.filling,
            isChosen && styles.chosen,
          ]}
        >
          {option.icon ? (
            <Icon
              name={option.icon}
              size={18}
              color={isChosen ? 'white' : 'link'}
            />
          ) : null}
          <Text variant="label" color={isChosen ? 'white' : 'text'}>
            {option.label}
          </Text>
          <CountBadge count={option.count} />
        </Touchable>
      );
    })}
  </ScrollView>
);

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  pills: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  pill: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  filling: { flexGrow: 1, paddingHorizontal: spacing.xs },
  chosen: { borderColor: colors.navy, backgroundColor: colors.navy },
});

export default Pills;
