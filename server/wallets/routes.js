import { z } from 'zod';
import { network, phone, walletFields } from '#core/fields.js';
import { fields, paging, readPage } from '../http/index.js';
import { previewWallet } from './lookups.js';
import { presentWallet } from './present.js';
import { addWallet, removeWallet, walletsOf } from './wallets.js';

export const routes = [
  {
    method: 'post',
    path: '/wallets/lookup',
    summary: 'The name that a network holds for a wallet',
    access: 'user',
    body: z.object(fields({ network, phone })),
    handle: ({ user, body }, services) => previewWallet(services, user, body),
  },
  {
    method: 'post',
    path: '/wallets',
    summary:
      'Add a payout wallet, verified by its network or left for staff to check',
    access: 'user',
    body: z.object(fields(walletFields)),
    status: 201,
    handle: async ({ user, body }, services) =>
      presentWallet(await addWallet(services, user, body)),
  },
  {
    method: 'get',
    path: '/wallets',
    summary: "The user's payout wallets",
    access: 'user',
    query: z.object(paging),
    handle: ({ user, query }, { db }) =>
      readPage(walletsOf(db, user), query, { present: presentWallet }),
  },
  {
    method: 'delete',
    path: '/wallets/:id',
    summary: 'Remove a wallet that no open withdrawal uses',
    access: 'user',
    status: 204,
    handle: ({ user, params }, { db }) => removeWallet(db, user, params.id),
  },
];
