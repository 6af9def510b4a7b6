const GAP = '[ ().-]{0,2}';

const literally = text => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');

const asWords = text =>
  `(?<![\\p{L}\\p{N}])${literally(text).replaceAll(' ', '\\s+')}(?![\\p{L}\\p{N}])`;

// Any mobile number, however it is spaced, unless it is part of a longer reference.
const ANY_PHONE = `(?<![\\p{L}\\p{N}])(?:(?:\\+|00)?255${GAP})?(?:0${GAP})?[67](?:${GAP}\\d){8}(?!\\d)`;

/** Returns a function that takes these users' names and e-mails, and every phone number, out of a text. */
export async function redactorFor(trx, userIds) {
  const profiles = await trx('users')
    .whereIn('id', userIds)
    .select('displayName', 'email');
  // A name that was only typed could be any words, chosen to blank out what was promised.
  const legalNames = await trx('wallets')
    .whereIn('userId', userIds)
    .where({ status: 'verified' })
    .pluck('accountName');
  const words = [
    ...new Set([...profiles.flatMap(Object.values), ...legalNames]),
  ]
    .filter(Boolean)
    .sort((a, b) => b.length - a.length);
  const details = new RegExp(
    [...words.map(asWords), ANY_PHONE].join('|'),
    'giu',
  );
  return text => text?.replace(details, '[…]') ?? null;
}

const OWNER_COLUMNS = {
  campaigns: 'ownerId',
  orgs: 'ownerId',
  wallets: 'userId',
  updates: 'authorId',
  media: 'uploaderId',
};
const PARENT_COLUMNS = {
  reports: 'targetId',
  withdrawals: 'campaignId',
  receipts: 'campaignId',
  exceptions: 'campaignId',
};

/** Ids are unique across tables, so at most one of them has the row. */
async function lookAcross(trx, columnsByTable, id) {
  const [row] = await trx.unionAll(
    Object.entries(columnsByTable).map(([table, column]) =>
      trx(table).where({ id }).select({ found: column }),
    ),
  );
  return row?.found ?? null;
}

/** Staff's words about any record, made fit to outlive the accounts of the people that it concerns. */
export async function withoutPersonalDetails(trx, recordId, text) {
  if (!text) return null;
  const parentId = await lookAcross(trx, PARENT_COLUMNS, recordId);
  const ownerId = await lookAcross(trx, OWNER_COLUMNS, parentId ?? recordId);
  const reporterIds = await trx('reports')
    .where({ id: recordId })
    .pluck('reporterId');
  const donorIds = await trx('donations')
    .whereIn(
      'reference',
      trx('exceptions').where({ id: recordId }).select('reference'),
    )
    .pluck('donorId');
  return (await redactorFor(trx, [ownerId, ...reporterIds, ...donorIds]))(text);
}
