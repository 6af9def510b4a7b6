import { wasApproved } from '#core/campaigns.js';
import { redactorFor } from '../actions/index.js';
import { endCampaignsOf } from '../campaigns/index.js';
import { now } from '../clock.js';
import { updateRows } from '../db/index.js';
import { forgetNotificationsOf } from '../notifications/index.js';
import { retireOrgsOf } from '../orgs/index.js';

/** Free text that stays, and may name the user: its table, its columns and which rows. */
function textsAbout(trx, userId) {
  const campaignIds = trx('campaigns').where({ ownerId: userId }).select('id');
  const ownIds = campaignIds
    .clone()
    .unionAll([
      trx('orgs').where({ ownerId: userId }).select('id'),
      trx('updates').where({ authorId: userId }).select('id'),
    ]);
  const references = trx('donations')
    .where({ donorId: userId })
    .select('reference');
  const among = (column, values) => query => query.whereIn(column, values);
  const inCampaigns = among('campaignId', campaignIds);
  const refusedByStaff = query =>
    inCampaigns(query)
      .where(either =>
        either.where({ status: 'rejected' }).orWhereNotNull('stoppedAt'),
      )
      .whereNot({ reason: 'cancelled' });

  return [
    [
      'campaigns',
      ['title', 'story', 'beneficiary', 'rejectReason'],
      { ownerId: userId },
    ],
    ['orgs', ['name', 'mission', 'registrationNo'], { ownerId: userId }],
    ['updates', ['text'], inCampaigns],
    ['receipts', ['note', 'voidReason'], inCampaigns],
    ['withdrawals', ['reason'], refusedByStaff],
    ['reports', ['reason'], { reporterId: userId }],
    ['reports', ['reason'], among('targetId', ownIds)],
    ['hidings', ['reason'], among('id', ownIds)],
    ['exceptions', ['resolution'], inCampaigns],
    ['exceptions', ['resolution'], among('reference', references)],
  ];
}

async function redactTexts(trx, userId) {
  const redact = await redactorFor(trx, [userId]);
  for (const [table, columns, condition] of textsAbout(trx, userId)) {
    const rows = await trx(table)
      .where(condition)
      .select('id', ...columns);
    for (const row of rows)
      for (const column of columns) row[column] = redact(row[column]);
    await updateRows(trx, table, 'id', rows);
  }
}

/** Nobody gave to a campaign that was never approved, so its words go, with every file not on show. */
async function dropUnpublished(trx, userId) {
  const campaigns = await trx('campaigns')
    .where({ ownerId: userId })
    .select('id', 'status', 'photoKeys');
  const published = campaigns.filter(({ status }) => wasApproved(status));
  const publishedIds = published.map(({ id }) => id);
  await trx('campaigns')
    .where({ ownerId: userId })
    .whereNotIn('id', publishedIds)
    .update({ title: '', story: '', beneficiary: '', photoKeys: '[]' });

  const updates = await trx('updates')
    .whereIn('campaignId', publishedIds)
    .select('photoKeys');
  const onShow = new Set([
    ...[...published, ...updates].flatMap(({ photoKeys }) =>
      JSON.parse(photoKeys),
    ),
    ...(await trx('receipts')
      .whereIn('campaignId', publishedIds)
      .pluck('fileKey')),
  ]);
  const uploads = await trx('media')
    .where({ uploaderId: userId, takenDownAt: null })
    .pluck('id');
  await updateRows(
    trx,
    'media',
    'id',
    uploads.filter(id => !onShow.has(id)).map(id => ({ id, clearAt: now() })),
  );
}

/** Leaves of an account only what audits need. The caller holds it, and has seen that no money is left. */
export async function eraseAccount(trx, { id, phone }) {
  await endCampaignsOf(trx, id);
  await retireOrgsOf(trx, id);
  await redactTexts(trx, id);
  await dropUnpublished(trx, id);
  await forgetNotificationsOf(trx, id);

  await trx('campaigns').where({ ownerId: id }).update({ searchText: '' });
  await trx('orgs')
    .where({ ownerId: id })
    .update({ searchText: '', logoKey: null });
  await trx('donations')
    .where({ donorId: id })
    .update({ payerPhone: null, message: null, requestHash: null });
  // They may have paid for someone else.
  await trx('donations')
    .where({ payerPhone: phone })
    .update({ payerPhone: null });
  await trx('wallets').where({ userId: id }).update({
    phone: null,
    accountName: null,
    rejectReason: null,
    removedAt: now(),
  });
  await trx('users').where({ id }).update({
    phone: null,
    email: null,
    displayName: null,
    region: null,
    role: 'user',
    deletedAt: now(),
  });
  // Last: a sign-in that held the row above has by now added its device.
  await trx('devices').where({ userId: id }).del();
}
