import { useTranslation } from 'react-i18next';
import { errorMessage } from '../api';
import { Notice, ProgressBar } from '../components';
import {
  isUploaded,
  isWorthRetrying,
  startUpload,
  useTransfers,
} from './uploads';

export const useUploadError = ({ id }) => useTransfers(all => all[id]?.error);

export const UploadProgress = ({ attachment, title }) => {
  const { t } = useTranslation();
  const transfer = useTransfers(all => all[attachment.id]);
  if (isUploaded(attachment) || transfer?.error) return null;
  return (
    <ProgressBar
      label={t('media.uploading', { title })}
      progress={transfer?.progress ?? 0}
    />
  );
};

export const UploadFailure = ({ attachment, title }) => {
  const { t } = useTranslation();
  const error = useUploadError(attachment);
  if (!error) return null;
  return (
    <Notice
      role="alert"
      tone="danger"
      title={t('media.failed', { title })}
      action={
        isWorthRetrying(error) && {
          label: t('common.retry'),
          'aria-label': `${t('common.retry')}: ${title}`,
          icon: 'refresh',
          onPress: () => startUpload(attachment),
        }
      }
    >
      {error.code === 'file_gone' ? t('media.gone') : errorMessage(error)}
    </Notice>
  );
};
