import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import boxStyles from './boxStyles';
import Field from './Field';

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
const Toggle = ({ label, icon, value, onChange, error, hint, disabled }) => (
  <Field error={error} hint={hint}>
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[boxStyles.box, disabled && boxStyles.disabled]}
    >
      {icon ? <Icon name={icon} /> : null}
      <Text variant="subheading" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  </Field>
);

const styles = StyleSheet.create({
  label: { flex: 1, paddingVertical: spacing.sm },
  track: {
    width: 46,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.placeholder,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.link },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
});

export default Toggle;
