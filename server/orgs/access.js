import { isOwnerOrStaff } from '../campaigns/index.js';
import { locked } from '../db/index.js';
import { errors } from '../http/index.js';

export const isListed = ({ status, hiddenAt }) =>
  status === 'approved' && !hiddenAt;

/** The NGO, if this user may see it, or 404. In a transaction it is also locked. */
export async function findVisibleOrg(db, id, user) {
  const query = db('orgs').where({ id }).first();
  const org = await (db.isTransaction ? locked(query) : query);
  if (!org || !(isListed(org) || isOwnerOrStaff(org, user)))
    throw errors.notFound();
  return org;
}
