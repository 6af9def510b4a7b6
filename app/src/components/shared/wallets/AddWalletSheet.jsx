import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { name, network, phone } from '#core/fields.js';
import { NETWORKS, suggestNetwork } from '#core/networks.js';
import useForm from '../../../hooks/useForm';
import { addWallet, lookUpWallet } from '../../../services/walletService';
import { useUser } from '../../../store/session';
import walletLine from '../../../utils/walletLine';
import Button from '../../common/Button';
import { ErrorNotice, Notice } from '../../common/Notice';
import Sheet from '../../common/Sheet';
import NetworkField from '../../forms/NetworkField';
import PhoneField from '../../forms/PhoneField';
import TextField from '../../forms/TextField';
import FoundName from './FoundName';

const withNetwork = typed => {
  const { value } = phone(typed);
  const suggestion = value && suggestNetwork(value);
  return { phone: typed, ...(suggestion && { network: suggestion }) };
};

const OpenAddWalletSheet = ({ onClose, onAdded }) => {
  const { t } = useTranslation();
  const [found, setFound] = useState(null);
  const needsName = found?.supported === false;
  const form = useForm({
    rules: { phone, network, ...(needsName && { accountName: name }) },
    initial: withNetwork(useUser()?.phone),
  });

  const lookUp = form.submit(async wallet =>
    setFound(await lookUpWallet(wallet)),
  );
  const add = form.submit(async wallet => {
    const added = await addWallet(wallet);
    onAdded?.(added);
    onClose();
  });
  const addLabel = needsName
    ? t('wallets.add.sendToStaff')
    : t('wallets.add.confirm');

  return (
    <Sheet
      visible
      title={t('wallets.add.title')}
      onClose={() => form.isSubmitting || onClose()}
      footer={
        <>
          <ErrorNotice error={form.error} />
          <Button
            label={found ? addLabel : t('wallets.add.lookUp')}
            loading={form.isSubmitting}
            onPress={found ? add : lookUp}
          />
          {found && (
            <Button
              variant="quiet"
              label={t('wallets.add.change')}
              disabled={form.isSubmitting}
              onPress={() => setFound(null)}
            />
          )}
        </>
      }
    >
      {!found && (
        <>
          <PhoneField
            {...form.field('phone')}
            label={t('wallets.add.phone')}
            disabled={form.isSubmitting}
            onChange={typed => form.set(withNetwork(typed))}
          />
          <NetworkField
            {...form.field('network')}
            disabled={form.isSubmitting}
          />
        </>
      )}
      {found?.supported && <FoundName wallet={{ ...form.clean, ...found }} />}
      {needsName && (
        <>
          <Notice title={walletLine(form.clean)}>
            {t('wallets.add.noLookup', {
              network: NETWORKS[form.clean.network].name,
            })}
          </Notice>
          <TextField
            {...form.field('accountName')}
            label={t('wallets.add.name')}
            hint={t('wallets.add.nameHint')}
            autoCapitalize="words"
            autoComplete="name"
          />
        </>
      )}
    </Sheet>
  );
};

/** Mounted only while open, so that each wallet starts from a clean form. */
const AddWalletSheet = ({ visible, ...props }) =>
  visible ? <OpenAddWalletSheet {...props} /> : null;

export default AddWalletSheet;
