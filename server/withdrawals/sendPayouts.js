import { secondsFromNow } from '../clock.js';
import { claimDue, write } from '../db/index.js';
import { workOnEach } from '../jobs/index.js';
import { callLeaseS, sendPayment } from '../networks/index.js';
import { netTzsOf } from './present.js';
import { withWithdrawal } from './queries.js';
import { failPayout } from './settle.js';
import { refusePayout } from './stops.js';

const BATCH = 20;
const USUAL_COOLDOWN_S = 60;
const LONGEST_COOLDOWN_S = 3600;

/** Marks a payout as sent before it is, and gives what to send. Null if it may not go now. */
const beginSend = ({ db, settings }, claimed) =>
  write(db, trx =>
    withWithdrawal(trx, claimed.id, async (withdrawal, book) => {
      // Rejected, settled or claimed anew since.
      if (withdrawal.sendAt !== claimed.sendAt) return null;

      const row = trx('withdrawals').where({ id: withdrawal.id });
      if (
        await refusePayout(
          trx,
          book.campaign(withdrawal.campaignId),
          withdrawal,
        )
      ) {
        await row.update({
          stoppedAt: book.at,
          sendAt: secondsFromNow(settings.JOB_INTERVAL_MS / 1000),
        });
        return null;
      }
      // If this process dies during the call, the recheck finds out whether it arrived.
      await row.update({
        status: 'processing',
        sentAt: withdrawal.sentAt ?? book.at,
        stoppedAt: null,
        sendAt: null,
        recheckAt: secondsFromNow(callLeaseS(settings)),
      });
      return {
        campaign: await trx('campaigns')
          .where({ id: withdrawal.campaignId })
          .first('code'),
        wallet: await trx('wallets')
          .where({ id: withdrawal.walletId })
          .first('network', 'phone', 'accountName'),
      };
    }),
  );

const recordReply = (
  { db, settings },
  id,
  { outcome, reason, retryAfterS = USUAL_COOLDOWN_S },
) =>
  write(db, trx =>
    withWithdrawal(trx, id, async (withdrawal, book) => {
      if (outcome === 'refused') {
        await failPayout(trx, book, withdrawal, reason);
        return;
      }
      const nextStep =
        outcome === 'later'
          ? {
              sendAt: secondsFromNow(Math.min(retryAfterS, LONGEST_COOLDOWN_S)),
              recheckAt: null,
            }
          : { recheckAt: secondsFromNow(settings.RECHECK_AFTER_S) };
      await trx('withdrawals')
        .where({ id, status: 'processing' })
        .update(nextStep);
    }),
  );

async function send(services, withdrawal) {
  const sending = await beginSend(services, withdrawal);
  if (!sending) return;
  const { id, reference, uuid } = withdrawal;
  const payout = {
    reference,
    uuid,
    ...sending.wallet,
    amountTzs: netTzsOf(withdrawal),
  };
  await recordReply(
    services,
    id,
    await sendPayment(services, 'payOut', sending.campaign, payout),
  );
}

export const sendPayouts = {
  name: 'send payouts',
  async run(services) {
    const leaseS = callLeaseS(services.settings);
    const due = await claimDue(services.db, {
      table: 'withdrawals',
      column: 'sendAt',
      leaseS,
      limit: BATCH,
    });
    await workOnEach(services, due, withdrawal => send(services, withdrawal));
    return due.length === BATCH;
  },
};
