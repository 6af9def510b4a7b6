import * as Web from 'react-native-web';

// The system's text size, which react-native-web ignores: open the app with ?fontScale=1.3.
const fontScale = Number(
  new URLSearchParams(location.search).get('fontScale') ?? 1,
);

const enlarge = ({ style, allowFontScaling = true, maxFontSizeMultiplier }) => {
  const scale = allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier || Infinity)
    : 1;
  const { fontSize, lineHeight } = Web.StyleSheet.flatten(style);
  return [
    style,
    fontSize && { fontSize: fontSize * scale },
    lineHeight && { lineHeight: lineHeight * scale },
  ];
};

const scaled = Plain =>
  fontScale === 1
    ? Plain
    : props => <Plain {...props} style={enlarge(props)} />;

export const Text = scaled(Web.Text);
export const TextInput = scaled(Web.TextInput);
export const useWindowDimensions = () => ({
  ...Web.useWindowDimensions(),
  fontScale,
});
