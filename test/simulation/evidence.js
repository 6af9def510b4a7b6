export function groupBy(records, field) {
  const groups = new Map();
  for (const record of records) {
    const key = record[field];
    groups.set(key, [...(groups.get(key) ?? []), record]);
  }
  return key => groups.get(key) ?? [];
}

const outcomeOf = ({ reference, providerRef, status }) =>
  `${reference} ${providerRef} ${status}`;

/** Gives a test of whether the server has acknowledged a webhook with that outcome. */
export function acknowledgements(aggregator) {
  const answered = aggregator
    .webhooks()
    .filter(({ status, payment }) => status === 200 && payment.amountTzs);
  const outcomes = new Set(answered.map(({ payment }) => outcomeOf(payment)));
  return payment => outcomes.has(outcomeOf(payment));
}

export const readExceptions = world =>
  world.readAll(world.staff[0], '/staff/queue?type=exception');

export async function readLedger(world, { id }) {
  const entries = [];
  for (;;) {
    const { items, totals } = await world.read(
      world.staff[0],
      `/campaigns/${id}/ledger?limit=1000&after=${entries.length}`,
    );
    entries.push(...items);
    if (entries.length >= totals.seq || items.length === 0)
      return { id, entries, totals };
  }
}

export async function readWithdrawals(world) {
  const lists = world.campaigns.map(({ id }) =>
    world.readAll(world.staff[0], `/campaigns/${id}/withdrawals`),
  );
  return (await Promise.all(lists)).flat();
}

export async function readDonations(world) {
  const lists = world.donors.map(donor =>
    world.readAll(donor, '/me/donations'),
  );
  return (await Promise.all(lists)).flat();
}
