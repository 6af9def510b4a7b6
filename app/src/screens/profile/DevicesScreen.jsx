import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, PagedList, Screen, Text } from '../../components';
import { devicesQuery, removeDevice } from '../../services/accountService';
import DeviceCard from './DeviceCard';

const DevicesScreen = () => {
  const { t } = useTranslation();
  const query = useInfiniteQuery(devicesQuery);
  const [removing, setRemoving] = useState(null);

  return (
    <Screen title={t('profile.devices.title')} scroll={false}>
      <PagedList
        query={query}
        header={<Text color="muted">{t('profile.devices.intro')}</Text>}
        renderItem={({ item }) => (
          <DeviceCard device={item} onSignOut={setRemoving} />
        )}
      />
      <ConfirmSheet
        danger
        visible={removing !== null}
        title={removing?.name ?? t('profile.devices.unnamed')}
        message={t('profile.devices.removeMessage')}
        confirmLabel={t('profile.devices.remove')}
        onConfirm={() => removeDevice(removing.id)}
        onClose={() => setRemoving(null)}
      />
    </Screen>
  );
};

export default DevicesScreen;
