import { replay } from '#core/ledger/chain.js';
import {
  differingTotals,
  EMPTY_HEAD,
  HEAD_FIELDS,
  totalsOf,
} from '#core/ledger/totals.js';
import { describeFault } from '#core/ledger/words.js';
import { walkEntries } from '../ledger/index.js';
import { sha256 } from '../sha256.js';
import { checkDonations, checkReceipts, checkWithdrawals } from './records.js';

/** Replays one ledger, and reports whatever disagrees with it. Returns its last sound head. */
export async function auditCampaign(audit) {
  const { trx, campaign, report } = audit;
  const checks = [checkDonations, checkWithdrawals, checkReceipts].map(start =>
    start(audit),
  );

  let head = EMPTY_HEAD;
  // Past the stored seq too, since that is one of the things in doubt.
  for await (const entries of walkEntries(trx, {
    ...campaign,
    seq: Number.MAX_SAFE_INTEGER,
  })) {
    const { head: reached, fault } = replay(head, entries, {
      campaignId: campaign.id,
      sha256,
    });
    head = reached;
    if (fault) {
      report.difference(fault.seq, describeFault(fault, 'en'));
      return head;
    }
    for (const check of checks) await check.entries(entries);
  }

  for (const { field, replayed, claimed } of differingTotals(
    head,
    totalsOf(campaign),
  )) {
    if (!HEAD_FIELDS.includes(field)) continue;
    report.difference(
      Math.min(campaign.seq, head.seq + 1),
      `${field} is stored as ${claimed}, but the entries give ${replayed}`,
    );
  }
  for (const check of checks) await check.rest(head);
  return head;
}

/** A donation that claims to be credited and names no entry belongs to no campaign's replay. */
export async function auditStrayDonations(db, reportOn) {
  const strays = await db('donations')
    .join('campaigns', 'campaigns.id', 'donations.campaignId')
    .where({ 'donations.status': 'succeeded', 'donations.seq': null })
    .select('reference', 'campaigns.id', 'code', 'campaigns.seq');
  for (const { reference, ...campaign } of strays) {
    reportOn(campaign).difference(
      campaign.seq,
      `donation ${reference} has succeeded, but has no entry`,
    );
  }
}
