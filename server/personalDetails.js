const GAP = '[ ().-]{0,2}';

const literally = text => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');

const asWords = text =>
  `(?<![\\p{L}\\p{N}])${literally(text).replaceAll(' ', '\\s+')}(?![\\p{L}\\p{N}])`;

// Any mobile number, however it is spaced, unless it is part of a longer reference.
const ANY_PHONE = `(?<![\\p{L}\\p{N}])(?:(?:\\+|00)?255${GAP})?(?:0${GAP})?[67](?:${GAP}\\d){8}(?!\\d)`;

/** Returns a function that takes a user's names and e-mail, and every phone number, out of a text. */
export async function redactorFor(trx, userId) {
  const user = await trx('users').where({ id: userId }).first();
  // A name that was only typed could be any words, chosen to blank out what was promised.
  const legalNames = await trx('wallets')
    .where({ userId, status: 'verified' })
    .distinct()
    .pluck('accountName');
  const words = [user?.email, user?.displayName, ...legalNames]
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

/** Staff's words about any record, made fit to outlive the account of the person whose record it is. */
export async function withoutPersonalDetails(trx, recordId, text) {
  if (!text) return null;
  const parentId = await lookAcross(trx, PARENT_COLUMNS, recordId);
  const ownerId = await lookAcross(trx, OWNER_COLUMNS, parentId ?? recordId);
  return (await redactorFor(trx, ownerId))(text);
}
