import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createClient, ok, refused, startBayana } from '../../support/index.js';
import { actionsOn } from './support.js';

const bayana = await startBayana({ env: { REFRESH_GRACE_S: '600' } });
after(() => bayana.close());

const refresh = ({ refreshToken }) =>
  bayana.nobody.post('/auth/refresh', { refreshToken });
const useAccess = ({ accessToken }) =>
  createClient(bayana.url, accessToken).get('/me');
const devicesOf = async person => (await ok(person.get('/me/devices'))).items;

async function assertSignedOut(pair) {
  await refused(useAccess(pair), 401, 'unauthenticated');
  await refused(refresh(pair), 401, 'unauthenticated');
}

async function letHoursPass(hours) {
  const earlier = time =>
    time && new Date(Date.parse(time) - hours * 3_600_000).toISOString();
  for (const {
    serial,
    accessUntil,
    refreshUsedAt,
    refreshUntil,
  } of await bayana.db('tokens')) {
    await bayana
      .db('tokens')
      .where({ serial })
      .update({
        accessUntil: earlier(accessUntil),
        refreshUsedAt: earlier(refreshUsedAt),
        refreshUntil: earlier(refreshUntil),
      });
  }
}

test('an expired access token says so, and a refresh replaces both tokens', async () => {
  const first = await bayana.signIn();
  await letHoursPass(0.25);
  await refused(useAccess(first), 401, 'token_expired');
  const second = await ok(refresh(first));
  assert.notEqual(second.refreshToken, first.refreshToken);
  assert.equal((await ok(useAccess(second))).id, first.id);
});

test('a lost refresh reply does not sign the user out, even hours later', async () => {
  const held = await bayana.signIn();
  for (let lost = 0; lost < 3; lost++) {
    await ok(refresh(held));
    await letHoursPass(9);
  }
  const received = await ok(refresh(held));
  await letHoursPass(9);
  await ok(useAccess(await ok(refresh(received))));
});

test('an old token works through its grace, and after it signs out only its own device', async () => {
  const first = await bayana.signIn();
  const [device] = await devicesOf(first);
  const otherDevice = await bayana.signIn({ phone: first.phone });
  const third = await ok(refresh(await ok(refresh(first))));
  const inGrace = await ok(refresh(first));

  await letHoursPass(1 / 6);
  await refused(refresh(first), 401, 'unauthenticated');
  await assertSignedOut(third);
  await assertSignedOut(inGrace);
  await ok(refresh(otherDevice));
  assert.deepEqual(await actionsOn(bayana, device.id), [
    'device.add',
    'device.replay',
  ]);
});

test('a copied token is found out once both holders go on refreshing', async () => {
  const copied = await bayana.signIn();
  const [owners, copys] = [
    await ok(refresh(copied)),
    await ok(refresh(copied)),
  ];
  const copysNext = await ok(refresh(copys));
  await letHoursPass(1);
  await refused(refresh(owners), 401, 'unauthenticated');
  await assertSignedOut(copysNext);
});

test('a device keeps a few rows however long it lives, and its first token is still known', async () => {
  const first = await bayana.signIn();
  const [{ id: deviceId }] = await devicesOf(first);
  let newest = first;
  for (let turn = 0; turn < 8; turn++) {
    await letHoursPass(1);
    newest = await ok(refresh(newest));
  }
  assert.equal((await bayana.db('tokens').where({ deviceId })).length, 3);
  await refused(refresh(first), 401, 'unauthenticated');
  await assertSignedOut(newest);
});

test('a made-up, altered or misplaced token is refused, and signs nobody out', async () => {
  const person = await bayana.signIn();
  const [{ id }] = await devicesOf(person);
  for (const refreshToken of [
    '',
    id,
    `${id}.a.b`,
    `${id}\0..`,
    `${person.refreshToken}.`,
    person.refreshToken.slice(0, -1),
    person.accessToken,
  ]) {
    await refused(refresh({ refreshToken }), 401, 'unauthenticated');
  }
  await refused(
    useAccess({ accessToken: person.refreshToken }),
    401,
    'unauthenticated',
  );
  await ok(refresh(person));
});

test('nothing in the database works as a token', async () => {
  const person = await bayana.signIn();
  const row = await bayana.db('tokens').orderBy('serial', 'desc').first();
  await assertSignedOut({
    accessToken: row.accessHash,
    refreshToken: row.refreshHash,
  });
  for (const secret of [
    person.accessToken,
    ...person.refreshToken.split('.').slice(1),
  ])
    assert.ok(!JSON.stringify(row).includes(secret));
});

test('signing out, or being removed, stops that device and its pushes at once', async () => {
  const kept = await bayana.signIn({ deviceName: 'Kept' });
  const lost = await bayana.signIn({ phone: kept.phone, deviceName: 'Lost' });
  const lent = await bayana.signIn({ phone: kept.phone });
  for (const [token, device] of Object.entries({ kept, lost, lent }))
    await ok(device.post('/me/push-tokens', { token, platform: 'android' }));

  const devices = await devicesOf(kept);
  assert.deepEqual(
    devices.map(({ name, current }) => [name, current]),
    [
      [null, false],
      ['Lost', false],
      ['Kept', true],
    ],
  );

  await ok(kept.delete(`/me/devices/${devices[1].id}`));
  await ok(lent.post('/auth/sign-out'));
  await assertSignedOut(lost);
  await assertSignedOut(lent);
  assert.deepEqual(await devicesOf(kept), [devices[2]]);
  assert.deepEqual(await bayana.db('pushTokens').pluck('token'), ['kept']);
});
