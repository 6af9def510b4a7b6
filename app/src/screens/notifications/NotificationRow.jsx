import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '#core/dates.js';
import { describeNotification, NOTIFICATIONS } from '#core/notifications.js';
import { Card, IconBadge, Text } from '../../components';
import useNow from '../../hooks/useNow';
import { useLanguage } from '../../i18n';
import { openNotification, topicOf } from '../../push/topics';
import { colors, radius, spacing } from '../../theme';
import { formatAgo } from '../../utils/dates';

const NotificationRow = ({ notification }) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const { type, subject, reason, read, createdAt } = notification;
  // The server may be newer than this app, and send a type that it does not know.
  const { icon = 'bell-outline', tone } = topicOf(notification);
  const news = NOTIFICATIONS[type]
    ? describeNotification(notification, language)
    : t('notifications.unknown');

  return (
    <Card
      onPress={() => openNotification(navigation, notification)}
      style={styles.card}
    >
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.words}>
        <Text variant={read ? 'body' : 'bodyStrong'}>{news}</Text>
        {subject ? (
          <Text variant="small" color="muted" numberOfLines={2}>
            {subject}
          </Text>
        ) : null}
        {reason ? (
          <Text variant="small" style={styles.reason}>
            {t('notifications.reason', { reason })}
          </Text>
        ) : null}
        <Text variant="caption" color={read ? 'muted' : 'link'}>
          {formatAgo(createdAt, now)}
        </Text>
      </View>
      {!read && (
        <View
          role="img"
          aria-label={t('notifications.unread')}
          style={styles.dot}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: spacing.md },
  words: { flex: 1, gap: spacing.xs },
  reason: {
    padding: spacing.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.page,
  },
  dot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.link,
  },
});

export default memo(NotificationRow);
