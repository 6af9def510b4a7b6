import { StyleSheet } from 'react-native';
import { colors, radius, sizes } from '../../theme';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({
  icon,
  label,
  color = 'text',
  count,
  onDark,
  style,
  ...props
}) => (
  <Touchable
    aria-label={label}
    style={[
      styles.button,
      onDark && styles.onDark,
      props.disabled && styles.disabled,
      style,
    ]}
    {...props}
  >
    <Icon name={icon} size={22} color={onDark ? 'white' : color} />
    <CountBadge count={count} style={styles.count} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  onDark: { backgroundColor: colors.glass },
  disabled: { opacity: 0.4 },
  count: { position: 'absolute', top: 2, right: 0 },
});

export default IconButton;
