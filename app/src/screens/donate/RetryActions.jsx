import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice } from '../../components';
import useOnline from '../../hooks/useOnline';

/** While an outcome is unknown, trying again repeats the same donation and cannot charge twice. */
const RetryActions = ({ onResend, onStartOver }) => {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const resend = useMutation({ mutationFn: onResend });
  if (!onResend)
    return (
      <Button
        label={t('donate.startOver')}
        disabled={!isOnline}
        onPress={onStartOver}
      />
    );
  return (
    <>
      <ErrorNotice error={resend.error} />
      <Button
        icon="refresh"
        label={t('common.retry')}
        disabled={!isOnline}
        loading={resend.isPending}
        onPress={() => resend.mutate()}
      />
      <Button
        compact
        variant="quiet"
        label={t('donate.startOver')}
        disabled={!isOnline || resend.isPending}
        onPress={onStartOver}
      />
    </>
  );
};

export default RetryActions;
