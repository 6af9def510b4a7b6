import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import useNow from '../../../hooks/useNow';
import Button from '../../common/Button';
import { ErrorNotice } from '../../common/Notice';
import { showToast } from '../../common/toasts';

/** Counts down to `firstAt`. `request()` resolves to the time at which it may be called again. */
const ResendButton = ({ firstAt, request, onSent }) => {
  const { t } = useTranslation();
  const resend = useMutation({
    mutationFn: request,
    onSuccess: () => {
      onSent();
      showToast(t('auth.code.resent'));
    },
  });
  useNow(1000);
  const seconds = Math.ceil(((resend.data ?? firstAt) - Date.now()) / 1000);

  return (
    <>
      <Button
        compact
        variant="quiet"
        icon="refresh"
        label={
          seconds > 0
            ? t('auth.code.resendIn', { seconds })
            : t('auth.code.resend')
        }
        disabled={seconds > 0}
        loading={resend.isPending}
        onPress={() => resend.mutate()}
      />
      <ErrorNotice error={resend.error} />
    </>
  );
};

export default ResendButton;
