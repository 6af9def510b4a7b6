import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Notice, OfflineNotice } from '../../components';
import useOnline from '../../hooks/useOnline';

/** The foot of a form that has photos, and that staff may have to review. */
const SubmitBar = ({ form, uploads, goesToReview, offlineText, onPress }) => {
  const { t } = useTranslation();
  const isOnline = useOnline();
  return (
    <>
      <OfflineNotice>{offlineText}</OfflineNotice>
      {isOnline && <ErrorNotice error={form.error} />}
      {isOnline && !uploads.isReady && (
        <Notice tone="warning" icon="cloud-upload-outline">
          {uploads.problem}
        </Notice>
      )}
      <Button
        label={t(goesToReview ? 'campaignForm.submit' : 'campaignForm.save')}
        loading={form.isSubmitting}
        disabled={!isOnline || !uploads.isReady}
        onPress={onPress}
      />
    </>
  );
};

export default SubmitBar;
