import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, spacing } from '../../theme';
import Touchable from './Touchable';

const divided = children =>
  Children.toArray(children).map((child, index) => (
    <View key={child.key} style={index > 0 && styles.divided}>
      {child}
    </View>
  ));

const Card = ({
  onPress,
  label,
  flush,
  overlap,
  style,
  children,
  ...props
}) => {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      {...(onPress && { onPress, 'aria-label': label })}
      style={[
        styles.card,
        !flush && styles.padded,
        overlap && styles.overlap,
        style,
      ]}
      {...props}
    >
      {flush ? divided(children) : children}
    </Frame>
  );
};

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.lg,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  overlap: { marginTop: -spacing.xxxl, marginHorizontal: spacing.lg },
  divided: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
});

export default Card;
