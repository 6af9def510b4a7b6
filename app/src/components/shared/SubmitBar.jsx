import { useTranslation } from 'react-i18next';
import useOnline from '../../hooks/useOnline';
import Button from '../common/Button';
import { ErrorNotice, Notice, OfflineNotice } from '../common/Notice';

/** The foot of a form that has a draft and photos, and that staff may have to review. */
const SubmitBar = ({ form, uploads, goesToReview, onPress }) => {
  const { t } = useTranslation();
  const isOnline = useOnline();
  return (
    <>
      <OfflineNotice>{t('common.draft.offline')}</OfflineNotice>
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
