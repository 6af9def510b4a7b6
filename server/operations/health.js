export const healthRoute = {
  method: 'get',
  path: '/health',
  summary: 'Answers 200 while the database does',
  access: 'machine',
  async handle(_call, { db }) {
    await db.raw('select 1');
    return { status: 'ok' };
  },
};
