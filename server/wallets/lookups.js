import { OutcomeUnknown } from '../adapters/aggregator/index.js';
import {
  dailyLimit,
  refundAllowance,
  spendAllowance,
} from '../allowances/index.js';
import { write } from '../db/index.js';
import { errors, refusal } from '../http/index.js';
import { keyedHash } from '../keyedHash.js';

// A lookup gives away a stranger's legal name.
const LOOKUPS_PER_DAY = 10;

const tooManyLookups = dailyLimit({
  en: `You can check ${LOOKUPS_PER_DAY} wallets a day.`,
  sw: `Unaweza kuhakiki pochi ${LOOKUPS_PER_DAY} kwa siku.`,
});
const walletUnknown = refusal(422, 'wallet_unknown', {
  en: 'This number has no wallet on that network. Check the number and the network.',
  sw: 'Namba hii haina pochi kwenye mtandao huo. Hakiki namba na mtandao.',
});

const lookupsOf = user => ({
  key: `lookups:${user.id}`,
  perDay: LOOKUPS_PER_DAY,
  refuse: tooManyLookups,
});

/** Counts the previews of one wallet that the user has not yet gone on to add. */
const previewsOf = (settings, user, { network, phone }) => ({
  key: `previews:${keyedHash(settings, 'wallet', user.id, network, phone)}`,
  perDay: Infinity,
});

async function askNetwork(
  { aggregator, db, log },
  { network, phone },
  undoCount,
) {
  const { supported, accountName } = await aggregator
    .lookUp({ network, phone })
    .catch(async err => {
      if (!(err instanceof OutcomeUnknown)) throw err;
      log.warn({ err }, 'a wallet could not be looked up');
      await write(db, undoCount);
      throw errors.paymentUnavailable();
    });
  if (supported && !accountName) throw walletUnknown();
  return { supported, accountName: supported ? accountName : null };
}

async function countedLookUp(services, user, wallet) {
  await write(services.db, trx => spendAllowance(trx, lookupsOf(user)));
  return askNetwork(services, wallet, trx =>
    refundAllowance(trx, lookupsOf(user)),
  );
}

/** The name on a wallet, for the user to confirm before adding it. */
export async function previewWallet(services, user, wallet) {
  const answer = await countedLookUp(services, user, wallet);
  await write(services.db, trx =>
    spendAllowance(trx, previewsOf(services.settings, user, wallet)),
  );
  return answer;
}

/** The name on a wallet that is being added. After a preview, it costs no second lookup. */
export async function lookUpToAdd(services, user, wallet) {
  const previews = previewsOf(services.settings, user, wallet);
  const wasPreviewed = await write(services.db, trx =>
    refundAllowance(trx, previews),
  );
  return wasPreviewed
    ? askNetwork(services, wallet, trx => spendAllowance(trx, previews))
    : countedLookUp(services, user, wallet);
}
