import { useTranslation } from 'react-i18next';
import { optional, reason } from '#core/fields.js';
import { LIMITS } from '#core/limits.js';
import useForm from '../../hooks/useForm';
import Button from '../common/Button';
import { ErrorNotice } from '../common/Notice';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import TextField from './TextField';

const OpenConfirmSheet = ({
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  variant = danger ? 'danger' : 'primary',
  reasonLabel,
  reasonOptional,
  onConfirm,
  children,
}) => {
  const { t } = useTranslation();
  const form = useForm({
    rules: reasonLabel
      ? { reason: reasonOptional ? optional(reason) : reason }
      : {},
  });
  const confirm = form.submit(async clean => {
    await onConfirm(clean.reason);
    onClose();
  });
  // Closing in mid-flight would hide a failure.
  const dismiss = () => form.isSubmitting || onClose();

  return (
    <Sheet
      visible
      onClose={dismiss}
      title={title}
      footer={
        <>
          <ErrorNotice error={form.error} />
          <Button
            label={confirmLabel ?? t('common.confirm')}
            variant={variant}
            loading={form.isSubmitting}
            onPress={confirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="quiet"
            disabled={form.isSubmitting}
            onPress={dismiss}
          />
        </>
      }
    >
      {message ? <Text color="muted">{message}</Text> : null}
      {children}
      {reasonLabel ? (
        <TextField
          multiline
          label={reasonLabel}
          optional={reasonOptional}
          max={LIMITS.reason.max}
          {...form.field('reason')}
        />
      ) : null}
    </Sheet>
  );
};

/** Mounted only while open, so that one decision's reason or error never carries into the next. */
const ConfirmSheet = ({ visible, ...props }) =>
  visible ? <OpenConfirmSheet {...props} /> : null;

export default ConfirmSheet;
