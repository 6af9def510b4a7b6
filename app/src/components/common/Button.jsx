import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing, tones } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const LOOKS = {
  primary: { fill: colors.navy, ink: colors.white },
  money: { fill: colors.money, ink: colors.white },
  danger: { fill: colors.danger, ink: colors.white },
  secondary: { fill: colors.card, ink: colors.navy, isOutlined: true },
  quiet: { ink: colors.link },
};

const disabledLook = ({ fill }) => ({
  fill: fill && tones.neutral.tint,
  ink: colors.muted,
});

const Button = ({
  label,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  compact,
  style,
  ...props
}) => {
  const { fill, ink, isOutlined } =
    disabled && !loading ? disabledLook(LOOKS[variant]) : LOOKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        compact && styles.compact,
        isOutlined && styles.outlined,
        { backgroundColor: fill },
        style,
      ]}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={ink} />}
      {icon && !loading ? (
        <Icon name={icon} size={compact ? 18 : 20} color={ink} />
      ) : null}
      <Text
        variant={compact ? 'label' : 'subheading'}
        color={ink}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  compact: { minHeight: sizes.target, gap: 6, paddingHorizontal: spacing.md },
  outlined: { borderWidth: 1, borderColor: colors.outline },
});

export default Button;
