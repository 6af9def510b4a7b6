import { StyleSheet, useWindowDimensions } from 'react-native';
import { formatTzs } from '#core/money.js';
import { fonts } from '../../theme';
import Text from './Text';

// What a character of the largest type needs of the screen's width, margins included.
const DISPLAY_CHARACTER_WIDTH = 23;

const Money = ({
  amountTzs,
  variant = 'bodyStrong',
  color = 'money',
  style,
  ...props
}) => {
  const { width, fontScale } = useWindowDimensions();
  const text = formatTzs(amountTzs);
  const isTooWide =
    variant === 'display' &&
    text.length * DISPLAY_CHARACTER_WIDTH * fontScale > width;
  return (
    <Text
      variant={isTooWide ? 'title' : variant}
      color={color}
      style={[styles.amount, style]}
      {...props}
    >
      {text}
    </Text>
  );
};

const styles = StyleSheet.create({
  amount: {
    flexShrink: 0,
    fontFamily: fonts.bold,
    fontVariant: ['tabular-nums'],
  },
});

export default Money;
