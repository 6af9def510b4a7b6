import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  Loaded,
  Screen,
  showToast,
} from '../../components';
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus';
import {
  deleteAccount,
  deletionBlockersQuery,
} from '../../services/accountService';
import Consequences from './Consequences';
import DeletionBlockers from './DeletionBlockers';

const DeleteAccountScreen = () => {
  const { t } = useTranslation();
  const blockers = useQuery(deletionBlockersQuery);
  useRefreshOnFocus(blockers);
  const [isAsking, setAsking] = useState(false);

  const confirm = async () => {
    await deleteAccount();
    showToast(t('profile.deletion.done'));
  };

  return (
    <Screen
      title={t('profile.deletion.title')}
      onRefresh={blockers.refetch}
      footer={
        <Button
          variant="danger"
          label={t('profile.deletion.action')}
          disabled={blockers.data?.length !== 0}
          onPress={() => setAsking(true)}
        />
      }
    >
      <Loaded query={blockers}>
        {campaigns =>
          campaigns.length > 0 && <DeletionBlockers campaigns={campaigns} />
        }
      </Loaded>
      <Consequences
        title={t('profile.deletion.goes')}
        tone="danger"
        byIcon={{
          'account-off-outline': t('profile.deletion.goesDetails'),
          'flag-checkered': t('profile.deletion.goesCampaigns'),
          'cellphone-off': t('profile.deletion.goesDevices'),
        }}
      />
      <Consequences
        title={t('profile.deletion.stays')}
        tone="neutral"
        byIcon={{
          'book-open-outline': t('profile.deletion.staysAmounts'),
          'receipt-text-outline': t('profile.deletion.staysReceipts'),
        }}
      />
      <ConfirmSheet
        danger
        visible={isAsking}
        title={t('profile.deletion.question')}
        message={t('profile.deletion.warning')}
        confirmLabel={t('profile.deletion.confirm')}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
};

export default DeleteAccountScreen;
