import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, IconButton, Row, Text, Touchable } from '../../components';
import useUnreadCount from '../../hooks/useUnreadCount';
import { useUser } from '../../store/session';
import { colors, sizes, spacing } from '../../theme';

const Greeting = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useUser()?.displayName;
  const count = useUnreadCount();
  const label = t('activity.tabs.notifications');

  return (
    <Row spread style={styles.bar}>
      <Touchable
        onPress={() => navigation.navigate('Profile')}
        style={styles.person}
      >
        <Avatar name={name} />
        <View style={styles.words}>
          <Text variant="caption" color="muted">
            {t('home.greeting')}
          </Text>
          <Text variant="heading" numberOfLines={1}>
            {name}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="bell-outline"
        label={count ? t('common.unread', { label, count }) : label}
        count={count}
        onPress={() =>
          navigation.navigate('Activity', { tab: 'notifications' })
        }
        style={styles.bell}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  person: {
    flexShrink: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  words: { flexShrink: 1 },
  bell: { backgroundColor: colors.page },
});

export default Greeting;
