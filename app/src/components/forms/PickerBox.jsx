import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import boxStyles from './boxStyles';
import Field from './Field';

const PickerBox = ({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  onPress,
  error,
  hint,
  optional,
  disabled,
}) => (
  <Field label={label} error={error} hint={hint} optional={optional}>
    <Touchable
      aria-label={text ? `${label}: ${text}` : label}
      disabled={disabled}
      onPress={onPress}
      style={[
        boxStyles.box,
        error && boxStyles.invalid,
        disabled && boxStyles.disabled,
      ]}
    >
      <Text color={text ? 'text' : 'placeholder'} style={styles.text}>
        {text || placeholder}
      </Text>
      <Icon name={disabled ? 'lock-outline' : icon} />
    </Touchable>
  </Field>
);

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.md, fontSize: 16 },
});

export default PickerBox;
