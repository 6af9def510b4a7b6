import { invalid } from '../http/index.js';

/** Refuses a wallet or an NGO that the owner may not put on a campaign. */
export async function checkLinks(trx, ownerId, { payoutWalletId, orgId }) {
  const usable = {
    payoutWalletId:
      payoutWalletId &&
      trx('wallets')
        .where({ id: payoutWalletId, userId: ownerId, removedAt: null })
        .whereNot({ status: 'rejected' }),
    orgId:
      orgId &&
      trx('orgs').where({
        id: orgId,
        ownerId,
        status: 'approved',
        hiddenAt: null,
      }),
  };
  for (const [name, query] of Object.entries(usable)) {
    if (query && !(await query.first('id')))
      throw invalid({ [name]: { code: 'unknown' } });
  }
}
