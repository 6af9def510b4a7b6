import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWallets } from '../../../services/walletService';
import { spacing } from '../../../theme';
import walletLine from '../../../utils/walletLine';
import { Loaded } from '../../common/States';
import RadioCards from '../../forms/RadioCards';
import AddWalletButton from './AddWalletButton';

/** A field whose value is a wallet's id. `verifiedOnly` rules out those that staff have yet to check. */
const WalletPicker = ({
  label,
  value,
  onChange,
  error,
  hint,
  disabled,
  verifiedOnly,
}) => {
  const { t } = useTranslation();
  const query = useWallets();
  const offered =
    query.data?.filter(wallet => wallet.status !== 'rejected') ?? [];
  const isUsable = wallet => wallet.verified || !verifiedOnly;

  // A choice that has gone is cleared, and the only possible one is made for the user.
  const usableIds = offered.filter(isUsable).map(wallet => wallet.id);
  const fallback = usableIds.length === 1 ? usableIds[0] : null;
  const isCurrent = query.isSuccess && query.fetchStatus === 'idle';
  const needsFallback =
    isCurrent &&
    !disabled &&
    !usableIds.includes(value) &&
    (value || null) !== fallback;
  useEffect(() => {
    if (needsFallback) onChange(fallback);
  }, [needsFallback, fallback, onChange]);

  const options = offered.map(wallet => ({
    value: wallet.id,
    label: wallet.accountName,
    subtitle: wallet.verified
      ? walletLine(wallet)
      : `${walletLine(wallet)}\n${t('wallets.status.pending')}`,
    disabled: !isUsable(wallet),
  }));

  return (
    <Loaded query={query}>
      {() => (
        <View style={styles.picker}>
          <RadioCards
            label={label ?? t('wallets.picker.label')}
            options={options}
            value={value}
            onChange={onChange}
            error={error}
            hint={options.length === 0 ? t('wallets.picker.none') : hint}
            disabled={disabled}
          />
          {!disabled && (
            <AddWalletButton
              compact
              variant="secondary"
              onAdded={wallet => isUsable(wallet) && onChange(wallet.id)}
            />
          )}
        </View>
      )}
    </Loaded>
  );
};

const styles = StyleSheet.create({ picker: { gap: spacing.sm } });

export default WalletPicker;
