import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Field from './Field';

const Checkbox = ({ label, value, onChange, error, hint, disabled }) => (
  <Field error={error} hint={hint}>
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        color={value ? 'link' : 'muted'}
      />
      <Text>{label}</Text>
    </Touchable>
  </Field>
);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});

export default Checkbox;
