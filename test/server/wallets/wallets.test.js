import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { formatPhone } from '#core/phones.js';
import {
  eventually,
  newPhone,
  ok,
  refused,
  startBayana,
} from '../../support/index.js';
import { actionsOn, noticesOf, tally, times } from '../accounts/support.js';

const bayana = await startBayana();
after(() => bayana.close());

const lookUp = (person, phone, network = 'mpesa') =>
  person.post('/wallets/lookup', { network, phone });
const add = (person, fields) =>
  person.post('/wallets', { network: 'mpesa', phone: person.phone, ...fields });
const walletsOf = async person => (await ok(person.get('/wallets'))).items;
const UNCHECKED = { network: 'halopesa', accountName: 'Typed Name' };

test('the looked-up name wins over a typed one, and verifies the wallet', async () => {
  const person = await bayana.signIn();
  bayana.aggregator.setWallet(person.phone, 'TEST LEGAL NAME');
  assert.deepEqual(await ok(lookUp(person, formatPhone(person.phone))), {
    supported: true,
    accountName: 'TEST LEGAL NAME',
  });

  const wallet = await ok(add(person, { accountName: 'Typed Name' }));
  assert.deepEqual(
    [wallet.accountName, wallet.verified],
    ['TEST LEGAL NAME', true],
  );
  assert.deepEqual(await walletsOf(person), [wallet]);
});

test('repeats of a request add one wallet and one notice', async () => {
  const person = await bayana.signIn();
  const wallets = await times(5, () => ok(add(person)));
  assert.equal(new Set(wallets.map(({ id }) => id)).size, 1);
  assert.deepEqual(await noticesOf(person), ['wallet.added']);
});

test("a wallet on another number is also announced by text, to the account's own", async () => {
  const person = await bayana.signIn();
  await ok(add(person, { phone: newPhone() }));
  await eventually(() =>
    assert.match(bayana.sms.messages(person.phone).at(-1).text, /wallet/),
  );
});

test('an unknown wallet, or a lookup that fails, adds nothing', async () => {
  const person = await bayana.signIn();
  bayana.aggregator.misbehave('lookups', 'error');
  await refused(
    add(person, { accountName: 'Typed Name' }),
    503,
    'payment_unavailable',
  );

  bayana.aggregator.setWallet(person.phone, null);
  await refused(lookUp(person, person.phone), 422, 'wallet_unknown');
  await refused(
    add(person, { accountName: 'Typed Name' }),
    422,
    'wallet_unknown',
  );
  assert.deepEqual(await walletsOf(person), []);
});

test('with no lookup a name is needed, and other staff decide once', async () => {
  const [person, staff] = [
    await bayana.signInStaff(),
    await bayana.signInStaff(),
  ];
  assert.deepEqual(await ok(lookUp(person, person.phone, 'halopesa')), {
    supported: false,
    accountName: null,
  });
  assert.ok(
    (await refused(add(person, { network: 'halopesa' }), 422, 'invalid')).fields
      .accountName,
  );

  const good = await ok(
    add(person, { ...UNCHECKED, verified: true, status: 'verified' }),
  );
  const bad = await ok(
    add(person, { ...UNCHECKED, accountName: 'Other Name' }),
  );
  const withdrawn = await ok(
    add(person, { ...UNCHECKED, accountName: 'Mistyped Name' }),
  );
  await ok(person.delete(`/wallets/${withdrawn.id}`));
  assert.equal(good.verified, false);
  const { items } = await ok(staff.get('/staff/queue?type=wallet'));
  assert.deepEqual(
    items.map(({ id, ownerPhone }) => [id, ownerPhone]),
    [
      [good.id, person.phone],
      [bad.id, person.phone],
    ],
  );

  const decide = (reviewer, { id }, decision, reason) =>
    reviewer.post('/staff/reviews', { type: 'wallet', id, decision, reason });
  await refused(decide(person, good, 'approve'), 403, 'forbidden');
  await ok(decide(staff, good, 'approve'));
  await ok(decide(staff, bad, 'reject', 'The name differs'));
  for (const decided of [bad, withdrawn])
    await refused(decide(staff, decided, 'approve'), 409, 'wrong_state');

  assert.deepEqual(
    (await walletsOf(person)).map(({ verified, rejectReason }) => [
      verified,
      rejectReason,
    ]),
    [
      [false, 'The name differs'],
      [true, null],
    ],
  );
  assert.deepEqual((await noticesOf(person)).slice(0, 2), [
    'wallet.rejected',
    'wallet.approved',
  ]);
  assert.deepEqual(await actionsOn(bayana, bad.id), [
    'wallet.add',
    'wallet.reject',
  ]);
});

test('a user gets ten lookups a day, and adding a wallet is no way round it', async () => {
  const person = await bayana.signIn();
  bayana.aggregator.misbehave('lookups', 'error');
  await refused(lookUp(person, person.phone), 503, 'payment_unavailable');
  await ok(lookUp(person, person.phone));
  assert.deepEqual(tally(await times(14, () => lookUp(person, newPhone()))), {
    200: 9,
    rate_limited: 5,
  });

  await refused(add(person, { phone: newPhone() }), 429, 'rate_limited');
  await ok(add(person));
  await ok(lookUp(await bayana.signIn(), newPhone()));
});

test('a user keeps at most twenty wallets', async () => {
  const person = await bayana.signIn();
  const responses = [];
  for (let day = 0; day < 3; day++) {
    await bayana.db('allowances').whereLike('key', 'lookups:%').del();
    responses.push(
      ...(await times(7, () => add(person, { phone: newPhone() }))),
    );
  }
  assert.deepEqual(tally(responses), { 201: 20, wrong_state: 1 });
  assert.equal((await ok(person.get('/wallets'))).nextCursor, null);
});

test('a wallet is removed or paid to, never both', async () => {
  const owner = await bayana.signIn();
  const campaign = await bayana.openCampaign(owner);
  await bayana.donate(await bayana.signIn(), campaign);
  const remove = id => owner.delete(`/wallets/${id}`);
  const withdrawTo = walletId =>
    owner.post('/withdrawals', {
      campaignId: campaign.id,
      amountTzs: 10_000,
      walletId,
    });

  const open = await ok(withdrawTo(campaign.payoutWalletId));
  await refused(remove(open.walletId), 409, 'wrong_state');
  await ok(owner.post(`/withdrawals/${open.id}/cancel`));
  await ok(remove(open.walletId));
  assert.equal(
    (await ok(owner.get(`/withdrawals/${open.id}`))).wallet.phone,
    owner.phone,
  );

  for (let round = 0; round < 5; round++) {
    const { id } = await ok(add(owner));
    const [withdrawal, removal] = await Promise.all([
      withdrawTo(id),
      remove(id),
    ]);
    assert.notEqual(withdrawal.status === 201, removal.status === 204);
    if (withdrawal.status === 201)
      await ok(owner.post(`/withdrawals/${withdrawal.body.id}/cancel`));
  }
});
