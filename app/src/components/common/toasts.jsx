import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { errorMessage } from '../../api/errors';
import { shadows, sizes, spacing } from '../../theme';
import { Notice } from './Notice';

const LAYOUTS = {
  notice: ({ text1, isVisible, props }) => (
    <View aria-hidden={!isVisible} style={styles.frame}>
      {text1 ? (
        <Notice
          role="status"
          tone={props.tone}
          title={text1}
          style={shadows.raised}
        />
      ) : null}
    </View>
  ),
};

export const showToast = (text, tone = 'success') => {
  Toast.show({ text1: text, props: { tone } });
  AccessibilityInfo.announceForAccessibility(text);
};

export const hideToast = () => Toast.hide();

export const showError = error => showToast(errorMessage(error), 'danger');

export const Toasts = () => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="notice"
      config={LAYOUTS}
      topOffset={insets.top + sizes.topBar + spacing.sm}
    />
  );
};

const styles = StyleSheet.create({
  frame: { width: '100%', paddingHorizontal: spacing.lg },
});
