import { StyleSheet, View } from 'react-native';
import { colors, fonts, radius, spacing } from '../../theme';
import Text from './Text';

const MOST_SHOWN = 99;

const CountBadge = ({ count, style }) =>
  count > 0 ? (
    <View style={[styles.badge, style]}>
      <Text
        variant="caption"
        color="white"
        maxFontSizeMultiplier={1.1}
        style={styles.count}
      >
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  ) : null;

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
  count: { fontFamily: fonts.bold, fontSize: 11 },
});

export default CountBadge;
