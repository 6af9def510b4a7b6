import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { formatPhone } from '#core/phones.js';
import { newPhone, ok, refused, startBayana } from '../../support/index.js';
import { actionsOn, askToMove, noticesOf, otherThan } from './support.js';

const bayana = await startBayana();
after(() => bayana.close());

const confirm = (person, body) => person.post('/me/phone/verify', body);

test('a new number needs both codes, and then reaches the same account', async () => {
  const person = await bayana.signIn();
  const move = await askToMove(bayana, person, newPhone());
  for (const field of ['code', 'oldCode']) {
    const error = await refused(
      confirm(person, { ...move, [field]: otherThan(move[field]) }),
      422,
      'code_wrong',
    );
    assert.deepEqual([error.field, error.triesLeft], [field, 4]);
  }
  assert.equal((await ok(confirm(person, move))).phone, move.phone);

  assert.deepEqual(await noticesOf(person), ['phone.changed']);
  assert.deepEqual(await actionsOn(bayana, person.id), [
    'account.edit',
    'account.change_number',
  ]);
  assert.equal((await bayana.signIn({ phone: move.phone })).id, person.id);
  assert.notEqual((await bayana.signIn({ phone: person.phone })).id, person.id);
  await refused(confirm(person, move), 422, 'code_expired');
});

test('someone with the signed-in phone but not its SIM gets five guesses', async () => {
  const person = await bayana.signIn();
  const move = await askToMove(bayana, person, newPhone());
  for (let guess = 1; guess <= 5; guess++)
    await refused(
      confirm(person, { ...move, oldCode: otherThan(move.oldCode, guess) }),
      422,
      'code_wrong',
    );
  await refused(confirm(person, move), 422, 'code_expired');
});

test('a code agrees to one move only, and signs nobody in', async () => {
  const person = await bayana.signIn();
  const unwanted = await askToMove(bayana, person, newPhone());
  const wanted = await askToMove(bayana, person, newPhone());
  await refused(
    confirm(person, { ...unwanted, oldCode: wanted.oldCode }),
    422,
    'code_wrong',
  );
  await refused(
    bayana.nobody.post('/auth/verify', {
      phone: person.phone,
      code: wanted.oldCode,
    }),
    422,
    'code_expired',
  );
  await ok(confirm(person, wanted));
});

test('a taken number is refused only to its holder, and your own at once', async () => {
  const [person, other] = [await bayana.signIn(), await bayana.signIn()];
  await refused(
    confirm(person, await askToMove(bayana, person, other.phone)),
    409,
    'phone_taken',
  );
  assert.equal((await ok(person.get('/me'))).phone, person.phone);

  const error = await refused(
    person.post('/me/phone', { phone: formatPhone(person.phone) }),
    422,
    'invalid',
  );
  assert.match(error.fields.phone, /already your number/);
});

test('account move replaces an unused account, signs every device out and is logged', async () => {
  const person = await bayana.signIn();
  const wallet = await bayana.addWallet(person);
  const onNewSim = await bayana.signIn();

  const { code, stdout } = await bayana.run(
    'account',
    'move',
    formatPhone(person.phone),
    onNewSim.phone,
  );
  assert.equal(code, 0);
  assert.ok(stdout.includes(wallet.accountName));
  for (const device of [person, onNewSim]) {
    await refused(device.get('/me'), 401, 'unauthenticated');
    await refused(
      bayana.nobody.post('/auth/refresh', device),
      401,
      'unauthenticated',
    );
  }

  const moved = await bayana.signIn({ phone: onNewSim.phone });
  assert.equal(moved.id, person.id);
  assert.ok((await noticesOf(moved)).includes('phone.changed'));
  assert.equal((await actionsOn(bayana, person.id)).at(-1), 'account.move');
  assert.equal((await actionsOn(bayana, onNewSim.id)).at(-1), 'account.delete');
});

test('account move says why it refuses, and changes nothing', async () => {
  const [person, fundraiser] = [await bayana.signIn(), await bayana.signIn()];
  await bayana.submitCampaign(fundraiser);
  for (const [numbers, cause] of [
    [[person.phone, fundraiser.phone], /in use/],
    [[newPhone(), person.phone], /No account/],
    [[person.phone, formatPhone(person.phone)], /the same/],
    [[person.phone, '0222110000'], /landline/],
  ]) {
    const { code, stderr } = await bayana.run('account', 'move', ...numbers);
    assert.equal(code, 1);
    assert.match(stderr, cause);
  }
  for (const { get, user } of [person, fundraiser])
    assert.deepEqual(await ok(get('/me')), user);
});

test('staff are made, listed and unmade by number, in a log that cannot be edited', async () => {
  const person = await bayana.signIn({ displayName: 'Test Reviewer' });
  assert.equal((await bayana.run('staff', 'grant', newPhone())).code, 1);
  await bayana.run('staff', 'grant', formatPhone(person.phone));
  assert.equal(
    (await bayana.run('staff', 'list')).stdout,
    `${person.phone}  Test Reviewer\n`,
  );
  await bayana.run('staff', 'revoke', person.phone);
  assert.equal((await ok(person.get('/me'))).role, 'user');

  await assert.rejects(
    bayana.db('actions').update({ action: 'nothing' }),
    /only be added to/,
  );
  await assert.rejects(bayana.db('actions').del(), /only be added to/);
  assert.deepEqual(await actionsOn(bayana, person.id), [
    'account.edit',
    'staff.grant',
    'staff.revoke',
  ]);
});
