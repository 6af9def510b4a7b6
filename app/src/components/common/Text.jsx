import { Text as NativeText, StyleSheet } from 'react-native';
import { colorOf, typography } from '../../theme';

const Text = ({ variant = 'body', color = 'text', align, style, ...props }) => (
  <NativeText
    maxFontSizeMultiplier={1.6}
    style={[
      styles.text,
      styles[variant],
      { color: colorOf(color), textAlign: align },
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({ text: { flexShrink: 1 }, ...typography });

export default Text;
