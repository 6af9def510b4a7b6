import { useTranslation } from 'react-i18next';
import { LIMITS } from '#core/limits.js';
import { Notice, Section, Text } from '../../components';
import FileSources from '../../media/FileSources';
import { formatBytes } from '../../media/kinds';
import useAttachments from '../../media/useAttachments';
import ReceiptInputs from './ReceiptInputs';

const ReceiptsField = ({ form, awaitingTzs }) => {
  const { t } = useTranslation();
  const { value: files, onChange } = form.field('receipts');
  const receipts = useAttachments(files, onChange);

  return (
    <Section title={t('updates.post.receipts')}>
      <Text variant="small" color="muted">
        {awaitingTzs > 0
          ? t('updates.post.awaiting', { awaitingTzs })
          : t('updates.post.receiptsHint')}
      </Text>
      <Notice
        tone="warning"
        icon="eye-outline"
        title={t('updates.post.public')}
      >
        {t('updates.post.cover')}
      </Notice>
      {files.map((file, at) => (
        <ReceiptInputs
          key={file.id}
          form={form}
          file={file}
          number={at + 1}
          onRemove={() => receipts.remove(file)}
        />
      ))}
      <FileSources
        kind="receipt"
        room={LIMITS.updateReceipts - files.length}
        onAdd={receipts.add}
      />
      <Text variant="small" color="muted">
        {t('updates.post.receiptTypes', {
          limit: formatBytes(LIMITS.receiptBytes),
          most: LIMITS.updateReceipts,
        })}
      </Text>
    </Section>
  );
};

export default ReceiptsField;
