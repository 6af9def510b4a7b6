import { useTranslation } from 'react-i18next';
import { reason, receiptFields } from '#core/fields.js';
import { LIMITS } from '#core/limits.js';
import {
  AmountField,
  Button,
  ErrorNotice,
  Sheet,
  Text,
  TextField,
} from '../../components';
import useForm from '../../hooks/useForm';
import { voidReceipt } from '../../services/updateService';

const RULES = { spentTzs: receiptFields.spentTzs, reason };

const CorrectSheet = ({ receipt, onClose, onCorrected }) => {
  const { t } = useTranslation();
  const form = useForm({ rules: RULES });
  const { spentTzs } = form.clean;
  const isUnchanged = spentTzs === receipt.spentTzs;

  return (
    <Sheet
      visible
      title={t('updates.correct.title')}
      onClose={() => form.isSubmitting || onClose()}
      footer={
        <>
          <ErrorNotice error={form.error} />
          <Button
            label={
              spentTzs
                ? t('updates.correct.confirm', { spentTzs })
                : t('common.confirm')
            }
            loading={form.isSubmitting}
            disabled={isUnchanged}
            onPress={form.submit(async clean => {
              await voidReceipt(receipt, clean);
              onCorrected();
            })}
          />
        </>
      }
    >
      <Text color="muted">
        {t('updates.correct.message', { spentTzs: receipt.spentTzs })}
      </Text>
      <AmountField
        label={t('updates.correct.amount')}
        {...form.field('spentTzs')}
        {...(isUnchanged && { error: t('updates.correct.unchanged') })}
      />
      <TextField
        multiline
        label={t('updates.publicReason')}
        max={LIMITS.reason.max}
        {...form.field('reason')}
      />
    </Sheet>
  );
};

export default CorrectSheet;
