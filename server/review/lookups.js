export const findById = async (query, ids) =>
  new Map((await query.whereIn('id', ids)).map(row => [row.id, row]));

/** Users as staff see them: who they are, how to ring them, and how new the account is. */
export const findPeople = (db, ids) =>
  findById(db('users').select('id', 'displayName', 'phone', 'createdAt'), ids);
