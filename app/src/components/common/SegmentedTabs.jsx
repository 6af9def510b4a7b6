import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../theme';
import CountBadge from './CountBadge';
import Text from './Text';
import Touchable from './Touchable';

const SegmentedTabs = ({ options, value, onChange }) => (
  <View role="tablist" style={styles.track}>
    {options.map(option => {
      const isChosen = option.value === value;
      return (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={isChosen}
          onPress={() => onChange(option.value)}
          style={[styles.tab, isChosen && styles.chosen]}
        >
          <Text
            variant="label"
            color={isChosen ? 'white' : 'muted'}
            align="center"
            maxFontSizeMultiplier={1.15}
          >
            {option.label}
          </Text>
          <CountBadge count={option.count} />
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: colors.navy },
});

export default SegmentedTabs;
