import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, IconRow } from '../../components';
import { signOut } from '../../services/sessionService';

const SignOutRow = () => {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconRow
        icon="logout"
        tone="neutral"
        title={t('profile.signOut.action')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={isAsking}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirmLabel={t('profile.signOut.action')}
        onConfirm={signOut}
        onClose={() => setAsking(false)}
      />
    </>
  );
};

export default SignOutRow;
