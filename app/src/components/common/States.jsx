import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { errorMessage } from '../../api/errors';
import useOnline from '../../hooks/useOnline';
import { colors, spacing } from '../../theme';
import Button from './Button';
import IconBadge from './IconBadge';
import Text from './Text';

export const Loading = () => {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.link}
      />
    </View>
  );
};

export const Empty = ({ icon = 'tray', tone, title, message, action }) => (
  <View style={styles.state}>
    <IconBadge icon={icon} tone={tone} size={64} />
    <Text role="heading" variant="heading" align="center" style={styles.spaced}>
      {title}
    </Text>
    {message ? (
      <Text color="muted" align="center" style={styles.message}>
        {message}
      </Text>
    ) : null}
    {action ? <Button style={styles.spaced} {...action} /> : null}
  </View>
);

/** Why a query has nothing to show yet. */
export const Unloaded = ({ query }) => {
  const { t } = useTranslation();
  if (!useOnline()) {
    return (
      <Empty
        icon="cloud-off-outline"
        tone="neutral"
        title={t('common.offline.emptyTitle')}
        message={t('common.offline.emptyMessage')}
      />
    );
  }
  if (!query.isError) return <Loading />;
  return (
    <Empty
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.errors.title')}
      message={errorMessage(query.error)}
      action={{
        label: t('common.retry'),
        variant: 'secondary',
        icon: 'refresh',
        onPress: () => query.refetch(),
      }}
    />
  );
};

export const Loaded = ({ query, children }) =>
  query.data === undefined ? <Unloaded query={query} /> : children(query.data);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  spaced: { marginTop: spacing.md },
  message: { maxWidth: 320 },
});
