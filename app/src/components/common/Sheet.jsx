import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, spacing } from '../../theme';
import IconButton from './IconButton';
import Row from './Row';
import ScrollingBody from './ScrollingBody';
import Text from './Text';

/** `pinned` stays above what scrolls, and holds the sheet at full height while that changes. */
const Sheet = ({
  visible,
  onClose,
  title,
  pinned,
  footer,
  children,
  ...props
}) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // A sheet makes room only for a keyboard that opens after it does.
  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={visible}
      onRequestClose={onClose}
      {...props}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { paddingTop: insets.top + spacing.xxxl }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.sheet,
            pinned && styles.tall,
            { paddingBottom: insets.bottom },
          ]}
        >
          <Row spread style={styles.top}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              color="muted"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          {pinned ? <View style={styles.fixed}>{pinned}</View> : null}
          <ScrollingBody contentContainerStyle={styles.content}>
            {children}
          </ScrollingBody>
          {footer ? <View style={styles.fixed}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  tall: { flexGrow: 1 },
  top: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { paddingVertical: spacing.sm },
  content: {
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  fixed: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});

export default Sheet;
