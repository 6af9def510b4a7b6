import { secondsFromNow, secondsSince } from '../clock.js';
import { refusal } from '../http/index.js';

const WINDOW_S = 600;

const tooManyPrompts = refusal(429, 'rate_limited', ({ retryAfterS }) => ({
  en: `Too many payment prompts have gone unpaid. Try again in ${Math.ceil(retryAfterS / 60)} min.`,
  sw: `Maombi mengi ya malipo hayajalipwa. Jaribu tena baada ya dakika ${Math.ceil(retryAfterS / 60)}.`,
}));

async function countUnpaid(trx, settings, requests) {
  const { first, last } = await trx.first({
    first: trx('donations')
      .where('createdAt', '>', secondsFromNow(-WINDOW_S))
      .orderBy(['createdAt', 'serial'])
      .limit(1)
      .select('serial'),
    last: trx('donations').max('serial'),
  });
  // Nobody can reach the limit while everyone together is under it.
  if (
    first === null ||
    last - first + requests.length < settings.PROMPTS_PER_10_MIN
  )
    return [];

  const unpaidBy = column =>
    trx('donations')
      .whereIn(column, [...new Set(requests.map(request => request[column]))])
      .where('serial', '>=', first)
      .whereNull('settledAt')
      .groupBy(column)
      .select({ holder: column })
      .count({ count: '*' })
      .min({ oldestAt: 'createdAt' });
  return trx.unionAll([unpaidBy('donorId'), unpaidBy('payerPhone')]);
}

/**
 * Keeps anyone from pestering a phone with payment prompts. Reads the recent unpaid prompts of
 * these requests' users and payers, and returns `take(request)`, which counts one more or gives
 * the refusal.
 */
export async function readPromptAllowance(trx, settings, requests) {
  const rows = await countUnpaid(trx, settings, requests);
  const unpaid = new Map(rows.map(row => [row.holder, row]));

  return ({ donorId, payerPhone }) => {
    const tallies = [donorId, payerPhone].map(
      holder => unpaid.get(holder) ?? { holder, count: 0 },
    );
    const spent = tallies.find(
      ({ count }) => count >= settings.PROMPTS_PER_10_MIN,
    );
    if (spent) {
      const waitedS = spent.oldestAt ? secondsSince(spent.oldestAt) : 0;
      return tooManyPrompts({
        retryAfterS: Math.max(1, Math.ceil(WINDOW_S - waitedS)),
      });
    }
    tallies.forEach(tally =>
      unpaid.set(tally.holder, { ...tally, count: tally.count + 1 }),
    );
    return null;
  };
}
