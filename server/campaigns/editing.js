import {
  campaignRules,
  isEditable,
  LOCKED_FIELDS,
  wasApproved,
} from '#core/campaigns.js';
import { countSubmission } from '../allowances/index.js';
import { now } from '../clock.js';
import { newId } from '../db/index.js';
import {
  changesTo,
  errors,
  findRepeat,
  holdAccount,
  invalid,
  refusal,
} from '../http/index.js';
import { attachMedia } from '../media/index.js';
import { searchTextOf } from '../search/index.js';
import { changeCampaign, requireMove } from './change.js';
import { newCampaignCode } from './codes.js';
import { checkLinks } from './links.js';

const lockedField = refusal(409, 'locked', {
  en: 'The title, category, beneficiary and NGO cannot change after approval.',
  sw: 'Jina la kampeni, aina, mnufaika na shirika haviwezi kubadilishwa baada ya kuidhinishwa.',
});

function checkEndDate(campaign, endDate) {
  const { problem } = campaignRules(campaign).endDate(endDate);
  if (problem) throw invalid({ endDate: problem });
}

const attachPhotos = (trx, { id, ownerId }, keys) =>
  attachMedia(trx, {
    user: { id: ownerId },
    field: 'photoKeys',
    keys,
    campaignId: id,
  });

async function insertWithFreeCode(trx, campaign) {
  const [inserted] = await trx('campaigns')
    .insert({ ...campaign, code: newCampaignCode() })
    .onConflict('code')
    .ignore()
    .returning('id');
  return inserted ?? insertWithFreeCode(trx, campaign);
}

/** @returns {Promise<{id: string, isRepeat?: boolean}>} */
export async function createCampaign(
  trx,
  settings,
  { user, body, idempotency },
) {
  const { draft, photoKeys = [], ...fields } = body;
  await holdAccount(trx, user);
  const earlier = await findRepeat(
    trx('campaigns').where({ ownerId: user.id }),
    idempotency,
  );
  if (earlier) return { id: earlier.id, isRepeat: true };

  await countSubmission(trx, settings, user, 'campaigns');
  checkEndDate(null, fields.endDate);
  await checkLinks(trx, user.id, fields);
  const id = newId();
  await attachPhotos(trx, { id, ownerId: user.id }, photoKeys);
  const createdAt = now();
  return insertWithFreeCode(trx, {
    ...fields,
    ...idempotency,
    id,
    createdAt,
    updatedAt: createdAt,
    ownerId: user.id,
    status: draft ? 'draft' : 'pending_review',
    photoKeys: JSON.stringify(photoKeys),
    searchText: searchTextOf(fields.title, fields.region),
  });
}

export async function editCampaign(trx, campaign, fields) {
  if (!isEditable(campaign.status)) throw errors.wrongState();

  const changes = changesTo(campaign, fields);
  if (Object.keys(changes).length === 0) return;

  const isApproved = wasApproved(campaign.status);
  const lockedFields = LOCKED_FIELDS.filter(name => name in changes);
  if (isApproved && lockedFields.length > 0)
    throw lockedField({ lockedFields });
  if (changes.endDate) checkEndDate(campaign, changes.endDate);
  await checkLinks(trx, campaign.ownerId, changes);
  if (changes.photoKeys) await attachPhotos(trx, campaign, fields.photoKeys);

  const { title, region } = { ...campaign, ...changes };
  const updatedAt = now();
  await changeCampaign(trx, campaign, {
    ...changes,
    ...(isApproved &&
      (changes.story || changes.photoKeys) && { editedAt: updatedAt }),
    updatedAt,
    searchText: searchTextOf(title, region),
  });
}

/** A draft may have lain for weeks, so whatever can go stale is checked again. */
export async function submitCampaign(trx, campaign) {
  requireMove(campaign, 'pending_review');
  const { ownerId, endDate, payoutWalletId, orgId } = campaign;
  checkEndDate(campaign, endDate);
  await checkLinks(trx, ownerId, { payoutWalletId, orgId });
  await changeCampaign(trx, campaign, {
    status: 'pending_review',
    rejectReason: null,
  });
}
