import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  hideToast,
  Icon,
  IconBadge,
  PagedList,
  Row,
  Screen,
  StatusChip,
  Text,
} from '../../components';
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus';
import { queueQuery } from '../../services/staffService';
import { formatAgo } from '../../utils/dates';
import QUEUES from './queues';

const WaitingItem = memo(({ type, item }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [title, subtitle] = QUEUES[type].summarise(item, t);
  const open = () => {
    // News of the last decision would cover this item's warnings, and seem to be about it.
    hideToast();
    navigation.navigate('StaffReview', { type, item });
  };
  return (
    <Card style={styles.row} onPress={open}>
      <IconBadge icon={QUEUES[type].icon} size={40} />
      <View style={styles.words}>
        <Text variant="subheading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color="muted" numberOfLines={2}>
          {subtitle}
        </Text>
        <Row spread wrap>
          <Text variant="caption" color="muted">
            {formatAgo(item.updatedAt ?? item.createdAt)}
          </Text>
          {item.warnings?.length > 0 && (
            <StatusChip
              tone="warning"
              icon="alert-outline"
              label={t('staff.takeCare')}
            />
          )}
        </Row>
      </View>
      <Icon name="chevron-right" />
    </Card>
  );
});

const QueueScreen = ({ route }) => {
  const { t } = useTranslation();
  const { type } = route.params;
  const queue = useInfiniteQuery(queueQuery(type));
  useRefreshOnFocus(queue);

  return (
    <Screen scroll={false} title={t(`staff.queues.${type}.title`)}>
      <PagedList
        query={queue}
        renderItem={({ item }) => <WaitingItem type={type} item={item} />}
        empty={{
          icon: 'check-all',
          title: t('staff.empty.title'),
          message: t('staff.empty.message'),
        }}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: 2 },
});

export default QueueScreen;
