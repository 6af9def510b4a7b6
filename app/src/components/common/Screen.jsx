import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import Gradient from './Gradient';
import OfflineBanner from './OfflineBanner';
import ScrollingBody from './ScrollingBody';
import TitleBar from './TitleBar';

const StatusBarInk = ({ onDark }) =>
  useIsFocused() ? (
    <StatusBar barStyle={onDark ? 'light-content' : 'dark-content'} />
  ) : null;

/** The frame of every screen. A `bare` one draws its own top, and `bar` replaces the title bar. */
const Screen = ({
  title,
  action,
  onBack,
  bar,
  bare,
  scroll = true,
  scrollRef,
  onRefresh,
  footer,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useNavigation().getState().type === 'tab';
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.screen,
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <StatusBarInk onDark={bare} />
      {bare ? (
        <Gradient style={{ height: insets.top }} />
      ) : (
        <View style={[styles.top, { paddingTop: insets.top }]}>
          {bar ?? <TitleBar title={title} action={action} onBack={onBack} />}
        </View>
      )}
      <OfflineBanner />
      {scroll ? (
        <ScrollingBody
          ref={scrollRef}
          style={styles.body}
          contentContainerStyle={[styles.content, !bare && styles.padded]}
          onRefresh={onRefresh}
        >
          {children}
        </ScrollingBody>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <View
          style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}
        >
          {footer}
        </View>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  top: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  body: { flex: 1 },
  content: { flexGrow: 1 },
  padded: { gap: spacing.lg, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});

export default Screen;
