import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, PostedUpdate, Row, Text } from '../../components';
import { colors, radius, sizes, spacing } from '../../theme';
import { formatDateTime } from '../../utils/dates';

const DOT = 12;

const TimelineItem = ({ update, isNewest, canReport }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <Row style={styles.moment}>
        <View style={[styles.thread, isNewest && styles.threadStart]} />
        <View style={styles.dot} />
        <Text role="heading" variant="label" style={styles.time}>
          {formatDateTime(update.createdAt)}
        </Text>
        {canReport && !update.hidden && (
          <IconButton
            icon="flag-outline"
            color="muted"
            label={t('updates.report')}
            onPress={() =>
              navigation.navigate('Report', {
                targetType: 'update',
                targetId: update.id,
              })
            }
          />
        )}
      </Row>
      <PostedUpdate update={update} />
    </View>
  );
};

const styles = StyleSheet.create({
  moment: { minHeight: sizes.target + spacing.xs },
  thread: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: spacing.lg + DOT / 2 - 1,
    width: 2,
    backgroundColor: colors.outline,
  },
  threadStart: { top: '50%' },
  dot: {
    width: DOT,
    height: DOT,
    marginLeft: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.link,
  },
  time: { flex: 1 },
});

export default memo(TimelineItem);
