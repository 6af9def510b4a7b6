import { StyleSheet, View } from 'react-native';
import { errorMessage } from '../../api/errors';
import useOnline from '../../hooks/useOnline';
import { radius, spacing, tones } from '../../theme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

const TONE_ICONS = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  info: 'information-outline',
  neutral: 'information-outline',
};

export const Notice = ({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  action,
  style,
  children,
  ...props
}) => {
  const { tint, ink } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: tint }, style]} {...props}>
      <Icon name={icon} color={ink} />
      <View style={styles.words}>
        {title ? (
          <Text variant="subheading" color={ink}>
            {title}
          </Text>
        ) : null}
        {children ? (
          <Text variant="small" color={ink}>
            {children}
          </Text>
        ) : null}
        {action ? (
          <Button
            compact
            variant="secondary"
            style={styles.action}
            {...action}
          />
        ) : null}
      </View>
    </View>
  );
};

export const ErrorNotice = ({ error, ...props }) =>
  error ? (
    <Notice role="alert" aria-live="polite" tone="danger" {...props}>
      {[errorMessage(error), ...Object.values(error.fields ?? {})].join(' ')}
    </Notice>
  ) : null;

export const OfflineNotice = ({ children }) =>
  useOnline() ? null : (
    <Notice tone="neutral" icon="cloud-off-outline">
      {children}
    </Notice>
  );

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.md,
  },
  words: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
