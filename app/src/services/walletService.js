import { useQuery } from '@tanstack/react-query';
import { api, queryClient, recordQuery, refresh } from '../api';
import { unlessGone } from '../api/unlessGone';

const walletsQuery = recordQuery('/wallets');

/** A user's wallets always fit on one page, so `data` is all of them. */
export const useWallets = () =>
  useQuery({ ...walletsQuery, select: page => page.items });

// The list shows the change at once, even if the signal drops before it can be reloaded.
const showInList = (id, ...replacement) => {
  queryClient.setQueryData(walletsQuery.queryKey, page => ({
    items: [
      ...replacement,
      ...(page?.items ?? []).filter(wallet => wallet.id !== id),
    ],
  }));
  refresh('/wallets', '/notifications');
};

export const lookUpWallet = ({ network, phone }) =>
  api.post('/wallets/lookup', { network, phone });

export const addWallet = async details => {
  const wallet = await api.post('/wallets', details);
  showInList(wallet.id, wallet);
  return wallet;
};

export const removeWallet = async id => {
  await api.delete(`/wallets/${id}`).catch(unlessGone);
  showInList(id);
};
