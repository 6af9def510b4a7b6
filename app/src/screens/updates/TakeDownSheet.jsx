import { useTranslation } from 'react-i18next';
import { ConfirmSheet, showToast } from '../../components';
import { takeFileDown } from '../../services/mediaService';

const TakeDownSheet = ({ fileKey, onTakenDown, ...sheet }) => {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      danger
      title={t('updates.takeDown.title')}
      message={t('updates.takeDown.message')}
      reasonLabel={t('common.reason')}
      confirmLabel={t('updates.takeDown.confirm')}
      onConfirm={async reason => {
        await takeFileDown(fileKey, reason);
        showToast(t('updates.takeDown.done'));
        onTakenDown?.();
      }}
      {...sheet}
    />
  );
};

export default TakeDownSheet;
