import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, showError } from '../../components';
import useOnline from '../../hooks/useOnline';
import { markAsRead } from '../../services/notificationService';
import { spacing } from '../../theme';

const MarkAllRead = () => {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const marking = useMutation({ mutationFn: markAsRead, onError: showError });
  return (
    <Button
      compact
      variant="quiet"
      icon="check-all"
      label={t('notifications.markAllRead')}
      disabled={!isOnline}
      loading={marking.isPending}
      onPress={() => marking.mutate()}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
});

export default MarkAllRead;
