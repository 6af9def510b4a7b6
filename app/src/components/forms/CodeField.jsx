import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { parseCode } from '#core/text.js';
import { spacing } from '../../theme';
import Text from '../common/Text';
import boxStyles from './boxStyles';
import Field from './Field';

const PLACES = [0, 1, 2, 3, 4, 5];

/** A code that is pasted, even with its whole message, replaces any digits typed before it. */
const digitsOf = (text, before) => {
  const added = text.startsWith(before) ? text.slice(before.length) : text;
  return (
    parseCode(added).value ??
    parseCode(text).value ??
    text.replace(/\D/g, '').slice(0, PLACES.length)
  );
};

/** Six boxes drawn under one input, so that paste and SMS autofill work as in any field. */
const CodeField = ({ label, value = '', onChange, error, hint, ...props }) => {
  const [isFocused, setFocused] = useState(false);
  const nextPlace = Math.min(value.length, PLACES.length - 1);

  return (
    <Field label={label} error={error} hint={hint}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {PLACES.map(place => (
            <View
              key={place}
              style={[
                boxStyles.box,
                styles.box,
                error && boxStyles.invalid,
                isFocused && place === nextPlace && boxStyles.active,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.3}>
                {value[place]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          inputMode="numeric"
          autoComplete="one-time-code"
          {...props}
          value={value}
          onChangeText={text => onChange(digitsOf(text, value))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS sends no touches to a view that is wholly transparent, and Android offers no Paste
  // once the caret is switched off.
  input: { opacity: 0.02, color: 'transparent' },
});

export default CodeField;
