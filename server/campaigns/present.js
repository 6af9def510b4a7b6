import { coverUrl, presentPhoto } from '../media/index.js';
import { presentTotals } from './totals.js';

const CARD_COLUMNS = [
  'id',
  'code',
  'status',
  'category',
  'title',
  'region',
  'endDate',
  'goalTzs',
  'raisedTzs',
  'donorCount',
  'seq',
  'orgId',
  'createdAt',
];

// An NGO lends its name only while staff stand behind it.
const withOrgName = db =>
  db('campaigns')
    .joinRaw(
      `left join orgs on orgs.id = "orgId" and orgs.status = 'approved' and orgs."hiddenAt" is null`,
    )
    .select('orgs.name as orgName');

/** Selects what `presentCard` needs. */
export const cardsQuery = db =>
  withOrgName(db).select(
    [...CARD_COLUMNS, 'photoKeys', 'serial', 'recentDonorCount'].map(
      column => `campaigns.${column}`,
    ),
  );

/** Selects what `presentCampaign` needs. */
export const campaignsQuery = db =>
  withOrgName(db)
    .join('users', 'users.id', 'campaigns.ownerId')
    .select('campaigns.*', 'users.displayName as ownerName');

export const shareUrl = (settings, { code }) =>
  `${settings.PUBLIC_URL}/c/${code}`;

export const presentCard = (settings, row) => ({
  ...Object.fromEntries(CARD_COLUMNS.map(column => [column, row[column]])),
  coverUrl: coverUrl(settings, JSON.parse(row.photoKeys)),
  org: row.orgName && { id: row.orgId, name: row.orgName, verified: true },
});

export const presentLedgerView = (settings, row) => ({
  view: 'ledger',
  id: row.id,
  code: row.code,
  status: row.status,
  shareUrl: shareUrl(settings, row),
  ...presentTotals(row),
});

export function presentCampaign(settings, row) {
  const photoKeys = JSON.parse(row.photoKeys);
  return {
    ...presentLedgerView(settings, row),
    ...presentCard(settings, row),
    view: 'full',
    ownerId: row.ownerId,
    ownerName: row.ownerName,
    story: row.story,
    beneficiary: row.beneficiary,
    photoKeys,
    photos: photoKeys.map(key => presentPhoto(settings, key)),
    edited: Boolean(row.editedAt),
    editedAt: row.editedAt,
    updatedAt: row.updatedAt,
    supportContact: settings.SUPPORT_CONTACT ?? null,
  };
}

/** What only the owner and staff are told. */
export const presentOwnersPart = row => ({
  payoutWalletId: row.payoutWalletId,
  rejectReason: row.rejectReason,
  hidden: Boolean(row.hiddenAt),
  held: Boolean(row.heldAt),
});
