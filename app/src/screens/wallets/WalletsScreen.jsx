import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AddWalletButton,
  ConfirmSheet,
  Notice,
  PagedList,
  Screen,
  showToast,
  Text,
} from '../../components';
import { removeWallet, useWallets } from '../../services/walletService';
import walletLine from '../../utils/walletLine';
import WalletCard from './WalletCard';

/** With `oldPhone`, this is the last step of a change of number. */
const WalletsScreen = ({ route }) => {
  const { t } = useTranslation();
  const oldPhone = route.params?.oldPhone;
  const query = useWallets();
  const wallets = query.data ?? [];
  const [removing, setRemoving] = useState(null);

  const header = oldPhone ? (
    <Notice tone="success" title={t('wallets.numberChanged.title')}>
      {t('wallets.numberChanged.message')}
    </Notice>
  ) : (
    wallets.length > 0 && <Text color="muted">{t('wallets.intro')}</Text>
  );

  return (
    <Screen
      title={t('wallets.title')}
      scroll={false}
      footer={
        <AddWalletButton onAdded={() => showToast(t('wallets.add.done'))} />
      }
    >
      <PagedList
        query={query}
        items={wallets}
        header={header}
        renderItem={({ item }) => (
          <WalletCard
            wallet={item}
            isOnOldNumber={item.phone === oldPhone}
            onRemove={setRemoving}
          />
        )}
        empty={{
          icon: 'wallet-outline',
          title: t('wallets.empty.title'),
          message: t('wallets.empty.message'),
        }}
      />
      {removing && (
        <ConfirmSheet
          visible
          danger
          title={t('wallets.remove.title')}
          message={t('wallets.remove.message', {
            wallet: walletLine(removing),
          })}
          confirmLabel={t('common.remove')}
          onConfirm={() => removeWallet(removing.id)}
          onClose={() => setRemoving(null)}
        />
      )}
    </Screen>
  );
};

export default WalletsScreen;
