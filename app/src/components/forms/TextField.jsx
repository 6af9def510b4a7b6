import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { formatNumber } from '#core/money.js';
import { countCharacters } from '#core/text.js';
import { colors, spacing } from '../../theme';
import Text from '../common/Text';
import boxStyles from './boxStyles';
import Field from './Field';

/**
 * `max` shows a counter and cuts nothing off, so pasted text is never lost.
 * `tidy` rewrites how the value reads, but never under the user's fingers.
 */
const TextField = ({
  label,
  value,
  onChange,
  onBlur,
  error,
  hint,
  optional,
  disabled,
  multiline,
  max,
  prefix,
  tidy,
  style,
  ...props
}) => {
  const [isFocused, setFocused] = useState(false);
  const [isTyping, setTyping] = useState(false);
  const typed = String(value ?? '');
  const text = tidy && !isTyping ? tidy(typed) : typed;
  const counter =
    max && `${formatNumber(countCharacters(text))}/${formatNumber(max)}`;

  return (
    <Field
      label={label}
      optional={optional}
      error={error}
      hint={hint}
      counter={counter}
    >
      <View
        style={[
          boxStyles.box,
          isFocused && boxStyles.active,
          error && boxStyles.invalid,
          disabled && boxStyles.disabled,
        ]}
      >
        {prefix ? (
          <Text variant="bodyStrong" color="muted" style={styles.prefix}>
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={text}
          onChangeText={next => {
            setTyping(true);
            onChange(next);
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            setTyping(false);
            onBlur?.();
          }}
          readOnly={disabled}
          multiline={multiline}
          maxFontSizeMultiplier={1.6}
          placeholderTextColor={colors.placeholder}
          style={[boxStyles.input, multiline && styles.multiline, style]}
          {...props}
        />
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  prefix: { flexShrink: 0 },
  multiline: {
    minHeight: 112,
    paddingVertical: spacing.md,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
});

export default TextField;
