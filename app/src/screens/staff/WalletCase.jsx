import { useTranslation } from 'react-i18next';
import { NETWORKS } from '#core/networks.js';
import { Card, Destination, Notice } from '../../components';
import Person from './Person';

const WalletCase = ({ item: wallet }) => {
  const { t } = useTranslation();
  return (
    <>
      <Notice>
        {t('staff.walletCheck', { menu: NETWORKS[wallet.network].menu })}
      </Notice>
      <Card>
        <Destination wallet={wallet} />
      </Card>
      <Person
        title={t('staff.addedBy')}
        person={{ displayName: wallet.ownerName, phone: wallet.ownerPhone }}
      />
    </>
  );
};

export default WalletCase;
