import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import useDebounced from '../../hooks/useDebounced';
import useForm from '../../hooks/useForm';
import { quoteQuery } from '../../services/withdrawalService';
import { MIN_WITHDRAWAL_TZS, withdrawalRules } from './withdrawalRules';

/** The form, and the `quote` for exactly what it holds: never one for an earlier amount or wallet. */
const useWithdrawalForm = ({ campaign, wallets, availableTzs }) => {
  const [values, setValues] = useState({ walletId: campaign.payoutWalletId });
  const wallet = wallets.find(
    ({ id, verified }) => verified && id === values.walletId,
  );
  const target = { campaignId: campaign.id, walletId: wallet?.id };

  // Any quote names the network's limit, so one is asked for before an amount is typed.
  const limit = useQuery(
    quoteQuery({ ...target, amountTzs: MIN_WITHDRAWAL_TZS }),
  );
  const maxTzs = limit.data?.maxTzs;
  const form = useForm({
    rules: withdrawalRules({ availableTzs, maxTzs }),
    draft: { value: { ...values, walletId: wallet?.id }, set: setValues },
  });

  const amountTzs = useDebounced(form.clean.amountTzs);
  const fee = useQuery(quoteQuery({ ...target, amountTzs }));
  const failed = [limit, fee].filter(query => query.isLoadingError);

  return {
    form,
    wallet,
    maxTzs,
    quote:
      form.isValid && fee.data?.amountTzs === form.clean.amountTzs
        ? fee.data
        : null,
    quoteError: failed[0]?.error,
    askAgain: () => failed.forEach(query => query.refetch()),
  };
};

export default useWithdrawalForm;
