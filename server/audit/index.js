import { formatNumber, formatTzs } from '#core/money.js';
import { showProgress, withServices } from '../cli/index.js';
import { snapshot, walk } from '../db/index.js';
import { auditCampaign, auditStrayDonations } from './campaign.js';

async function audit({ db, settings }) {
  const advance = showProgress('entries replayed');
  const counts = {
    campaigns: 0,
    entries: 0,
    differences: 0,
    owedTzs: 0,
    overdrawnTzs: 0,
  };
  const reportOn = ({ id, code }) => {
    const note = (seq, text) =>
      console.log(`Campaign ${code} (${id}), seq ${seq}: ${text}`);
    return {
      advance,
      note,
      difference(seq, text) {
        counts.differences += 1;
        note(seq, text);
      },
    };
  };

  for await (const page of walk(db('campaigns').select('serial'), 'serial')) {
    for (const { serial } of page) {
      // Each campaign is read as of one moment, so credits can flow meanwhile.
      const head = await snapshot(db, async trx => {
        const campaign = await trx('campaigns').where({ serial }).first();
        return auditCampaign({
          trx,
          settings,
          campaign,
          report: reportOn(campaign),
        });
      });
      const heldTzs = head.raisedTzs - head.withdrawnTzs;
      counts[heldTzs < 0 ? 'overdrawnTzs' : 'owedTzs'] += Math.abs(heldTzs);
      counts.campaigns += 1;
      counts.entries += head.seq;
    }
  }
  await auditStrayDonations(db, reportOn);

  console.log(`Campaigns: ${formatNumber(counts.campaigns)}`);
  console.log(`Entries: ${formatNumber(counts.entries)}`);
  console.log(`Owed to campaigns: ${formatTzs(counts.owedTzs)}`);
  if (counts.overdrawnTzs > 0)
    console.log(`Overdrawn by campaigns: ${formatTzs(counts.overdrawnTzs)}`);
  console.log(`Differences: ${formatNumber(counts.differences)}`);
  if (counts.differences > 0) process.exitCode = 1;
}

export const commands = [
  program =>
    program
      .command('audit')
      .description(
        'replay every ledger against its totals, payments and receipt files',
      )
      .action(withServices([], audit)),
];
