import { errors, invalid } from '../http/index.js';
import { networkLimits } from '../networks/index.js';
import { netTzsOf } from './present.js';

export async function findOwnersWallet(db, campaign, walletId) {
  const wallet = await db('wallets')
    .where({ id: walletId, userId: campaign.ownerId, removedAt: null })
    .first();
  if (!wallet) throw invalid({ walletId: { code: 'unknown' } });
  return wallet;
}

/** The fee on an amount, or on as much of it as the wallet's network moves in one payment. */
export async function quoteWithdrawal(services, { network }, wantedTzs) {
  const limit = (await networkLimits(services)).find(
    each => each.network === network,
  );
  if (!limit) throw errors.paymentUnavailable();

  const amountTzs = Math.min(wantedTzs, limit.maxTzs);
  const { feeTzs } = await services.aggregator
    .quote({ network, amountTzs })
    .catch(err => {
      services.log.warn({ err }, 'could not get a quote');
      throw errors.paymentUnavailable();
    });
  if (feeTzs >= amountTzs)
    throw invalid({ amountTzs: { code: 'amount_below', minTzs: feeTzs + 1 } });
  return {
    amountTzs,
    feeTzs,
    netTzs: netTzsOf({ amountTzs, feeTzs }),
    maxTzs: limit.maxTzs,
  };
}
