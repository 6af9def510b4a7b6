import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Notice } from '../../components';

const RestoredDraft = ({ onDiscard }) => {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Notice
        icon="history"
        action={{
          label: t('campaignForm.draft.discard'),
          onPress: () => setAsking(true),
        }}
      >
        {t('campaignForm.draft.restored')}
      </Notice>
      <ConfirmSheet
        danger
        visible={isAsking}
        title={t('campaignForm.draft.discardTitle')}
        message={t('common.discard.message')}
        confirmLabel={t('campaignForm.draft.discard')}
        onConfirm={onDiscard}
        onClose={() => setAsking(false)}
      />
    </>
  );
};

export default RestoredDraft;
