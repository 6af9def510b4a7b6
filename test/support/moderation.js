import { ok } from './client.js';

export const orgBody = fields => ({
  name: 'Test Foundation',
  mission: 'An NGO that exists only in a test.',
  region: 'TZ-01',
  registrationNo: 'TEST/0001',
  categories: ['education'],
  ...fields,
});

/** An approved NGO. */
export const openOrg = async (bayana, manager, fields) =>
  bayana.review('org', (await ok(manager.post('/orgs', orgBody(fields)))).id);

export const report = (reporter, targetType, { id }) =>
  ok(
    reporter.post('/reports', {
      targetType,
      targetId: id,
      reason: 'A test report',
    }),
  );

/** Reports a thing, and has staff hide it. */
export const hide = async (bayana, reporter, targetType, target) =>
  bayana.review(
    'report',
    (await report(reporter, targetType, target)).id,
    'approve',
    'Hidden in a test',
  );

/** The ids on the first page of a list, or the hashes of entries. */
export const idsAt = async (person, path) =>
  (await ok(person.get(path))).items.map(item => item.id ?? item.hash);

/** The types of a person's notifications about one thing, oldest first. */
export async function newsOf(person, { id }) {
  const { items } = await ok(person.get('/notifications?limit=100'));
  return items
    .filter(item => item.targetId === id)
    .map(({ type }) => type)
    .reverse();
}
