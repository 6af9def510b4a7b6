import { acceptsDonations } from '../campaigns/index.js';
import { now, secondsFromNow } from '../clock.js';
import {
  insertRows,
  locked,
  lockKeys,
  newId,
  updateRows,
  write,
} from '../db/index.js';
import { errors, idempotencyConflict } from '../http/index.js';
import {
  callLeaseS,
  newReference,
  refuseOutsideLimits,
} from '../networks/index.js';
import { readPromptAllowance } from './promptLimit.js';

const indexBy = (rows, column) => new Map(rows.map(row => [row[column], row]));

/**
 * Stores a batch of requests in one transaction, before anything is asked of the aggregator.
 *
 * @returns {Promise<(Error | {campaign?: object, donation?: object, isNew?: boolean,
 *   mayPrompt?: boolean})[]>} no `donation` if the campaign takes none. Of all the copies of a
 *   request, in all processes, one at a time `mayPrompt`
 */
export function storeDonations({ db, settings }, requests, limits) {
  const every = column => [
    ...new Set(requests.map(request => request[column])),
  ];

  return write(db, async trx => {
    await lockKeys(
      trx,
      requests.flatMap(({ donorId, payerPhone }) => [
        `user:${donorId}`,
        `payer:${payerPhone}`,
      ]),
    );

    const campaigns = indexBy(
      await trx('campaigns')
        .whereIn('id', every('campaignId'))
        // Waits for an owner's deletion, but not for credits.
        .forKeyShare()
        .select(
          'id',
          'code',
          'title',
          'category',
          'photoKeys',
          'status',
          'hiddenAt',
          'endDate',
        ),
      'id',
    );
    const known = indexBy(
      await locked(
        trx('donations')
          .whereIn('idempotencyKey', every('idempotencyKey'))
          .orderBy('serial'),
      ),
      'idempotencyKey',
    );
    // An account deleted since its request was admitted must not get a number stored again.
    const goneIds = await trx('users')
      .whereIn('id', every('donorId'))
      .whereNotNull('deletedAt')
      .pluck('id');
    const takePrompt = await readPromptAllowance(trx, settings, requests);

    const createdAt = now();
    const prompting = {
      promptingUntil: secondsFromNow(callLeaseS(settings)),
      expiresAt: secondsFromNow(settings.DONATION_TTL_S),
      recheckAt: secondsFromNow(settings.RECHECK_AFTER_S),
    };
    const created = [];
    const retried = [];

    function repeat(request, campaign, donation) {
      if (donation.requestHash !== request.requestHash)
        return idempotencyConflict({ id: donation.id });
      if (
        donation.status !== 'initiated' ||
        donation.promptingUntil > createdAt
      )
        return { campaign, donation };
      if (!acceptsDonations(campaign)) return {};
      retried.push({ id: donation.id, ...prompting });
      return {
        campaign,
        donation: Object.assign(donation, prompting),
        mayPrompt: true,
      };
    }

    function create(request, campaign) {
      if (!campaign || !acceptsDonations(campaign)) return {};
      const refusal =
        refuseOutsideLimits(limits, request) ?? takePrompt(request);
      if (refusal) return refusal;
      const donation = {
        ...request,
        ...newReference(),
        ...prompting,
        id: newId(),
        status: 'initiated',
        createdAt,
      };
      known.set(donation.idempotencyKey, donation);
      created.push(donation);
      return { campaign, donation, isNew: true, mayPrompt: true };
    }

    const results = requests.map(request => {
      if (goneIds.includes(request.donorId)) return errors.unauthenticated();
      const campaign = campaigns.get(request.campaignId);
      const earlier = known.get(request.idempotencyKey);
      return earlier
        ? repeat(request, campaign, earlier)
        : create(request, campaign);
    });
    await insertRows(trx, 'donations', created);
    await updateRows(trx, 'donations', 'id', retried);
    return results;
  });
}
