import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common/Notice';
import ConfirmSheet from './ConfirmSheet';

const RestoredDraft = ({ onDiscard }) => {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Notice
        icon="history"
        action={{
          label: t('common.draft.discard'),
          onPress: () => setAsking(true),
        }}
      >
        {t('common.draft.restored')}
      </Notice>
      <ConfirmSheet
        danger
        visible={isAsking}
        title={t('common.draft.discardTitle')}
        message={t('common.discard.message')}
        confirmLabel={t('common.draft.discard')}
        onConfirm={onDiscard}
        onClose={() => setAsking(false)}
      />
    </>
  );
};

export default RestoredDraft;
