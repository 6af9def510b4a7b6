import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../common/Button';
import AddWalletSheet from './AddWalletSheet';

const AddWalletButton = ({ onAdded, ...props }) => {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      <Button
        icon="plus"
        label={t('wallets.add.title')}
        onPress={() => setAdding(true)}
        {...props}
      />
      <AddWalletSheet
        visible={isAdding}
        onClose={() => setAdding(false)}
        onAdded={onAdded}
      />
    </>
  );
};

export default AddWalletButton;
