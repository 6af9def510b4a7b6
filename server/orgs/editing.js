import { countSubmission } from '../allowances/index.js';
import { now } from '../clock.js';
import { locked, newId } from '../db/index.js';
import {
  changesTo,
  errors,
  findRepeat,
  holdAccount,
  invalid,
} from '../http/index.js';
import { attachMedia } from '../media/index.js';
import { keepIndexed, searchTextOf } from '../search/index.js';
import { findVisibleOrg, isListed } from './access.js';

/** The one way that an NGO changes, so that search keeps up. Returns the NGO as it now is. */
export async function changeOrg(trx, before, changes) {
  const after = { ...before, ...changes };
  await trx('orgs').where({ id: before.id }).update(changes);
  await keepIndexed(trx, 'orgs', { before, after, isListed });
  return after;
}

async function takeLinks(trx, org, { logoKey, generalCampaignId }) {
  if (
    generalCampaignId &&
    !(await trx('campaigns')
      .where({ id: generalCampaignId, orgId: org.id })
      .first('id'))
  ) {
    throw invalid({ generalCampaignId: { code: 'unknown' } });
  }
  if (logoKey)
    await attachMedia(trx, {
      user: { id: org.ownerId },
      field: 'logoKey',
      keys: [logoKey],
    });
}

/** @returns {Promise<{id: string, isRepeat?: boolean}>} */
export async function registerOrg(trx, settings, call) {
  const { user, body: fields, idempotency } = call;
  await holdAccount(trx, user);
  const earlier = await findRepeat(
    trx('orgs').where({ ownerId: user.id }),
    idempotency,
  );
  if (earlier) return { id: earlier.id, isRepeat: true };

  await countSubmission(trx, settings, user, 'orgs');
  const createdAt = now();
  const org = {
    ...fields,
    ...idempotency,
    id: newId(),
    createdAt,
    updatedAt: createdAt,
    ownerId: user.id,
    status: 'pending',
    categories: JSON.stringify(fields.categories),
    searchText: searchTextOf(fields.name, fields.region),
  };
  await takeLinks(trx, org, fields);
  await trx('orgs').insert(org);
  return { id: org.id };
}

export async function editOrg(trx, id, user, fields) {
  await holdAccount(trx, user);
  const org = await findVisibleOrg(trx, id, user);
  if (org.ownerId !== user.id) throw errors.forbidden();

  const changes = changesTo(org, fields);
  if (Object.keys(changes).length === 0 && org.status !== 'rejected') return;
  await takeLinks(trx, org, changes);

  const needsReview =
    org.status === 'rejected' || changes.name || changes.registrationNo;
  const { name, region } = { ...org, ...changes };
  await changeOrg(trx, org, {
    ...changes,
    ...(needsReview && { status: 'pending', rejectReason: null }),
    updatedAt: now(),
    searchText: searchTextOf(name, region),
  });
}

/** For an account that is being deleted: with nobody to answer for them, its NGOs leave every list. */
export async function retireOrgsOf(trx, ownerId) {
  for (const org of await locked(
    trx('orgs').where({ ownerId }).orderBy('id'),
  )) {
    await changeOrg(trx, org, { status: 'rejected', rejectReason: null });
  }
}
