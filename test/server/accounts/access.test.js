import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { routes } from '../../../server/features.js';
import { newPhone, ok, startBayana, withKey } from '../../support/index.js';
import { openOrg } from '../../support/moderation.js';
import { uploadPhoto } from '../../support/photos.js';
import { ACCESS, CALLERS, SPOILS_ITS_SCENE } from './accessTable.js';

const bayana = await startBayana();
after(() => bayana.close());

async function setScene() {
  const [stranger, donor, owner] = [
    await bayana.signIn(),
    await bayana.signIn(),
    await bayana.signIn(),
  ];
  const campaign = await bayana.openCampaign(owner);
  const scene = {
    bayana,
    nobody: bayana.nobody,
    stranger,
    donor,
    owner,
    staff: await bayana.signInStaff(),
    campaign,
    donation: await bayana.donate(donor, campaign),
    org: await openOrg(bayana, owner),

    async newCampaign({ amountTzs = 10_000, move } = {}) {
      const opened = await bayana.openCampaign(owner);
      await bayana.donate(donor, opened, { amountTzs });
      return move ? ok(owner.post(`/campaigns/${opened.id}/${move}`)) : opened;
    },
    newWithdrawal: async () =>
      bayana.requestWithdrawal(owner, await scene.newCampaign(), 10_000),
    async newReceipt() {
      const receipts = [{ fileKey: await uploadPhoto(owner), spentTzs: 100 }];
      return (
        await ok(
          owner.post(`/campaigns/${campaign.id}/updates`, {
            text: 'News',
            receipts,
          }),
        )
      ).receipts[0];
    },
    async newDevice() {
      const device = await bayana.signIn({ phone: owner.phone });
      return (await ok(device.get('/me/devices'))).items[0];
    },
    async newCode(phone = newPhone()) {
      await ok(bayana.nobody.post('/auth/otp', { phone }));
      return { phone, code: bayana.sms.codeFor(phone) };
    },
  };
  return { ...scene, receipt: await scene.newReceipt() };
}

const sharedScene = await setScene();

test('every route has a row in the access table, and every row a route', () => {
  assert.deepEqual(
    Object.keys(ACCESS).sort(),
    routes.map(({ method, path }) => `${method} ${path}`).sort(),
  );
});

function assertNoOthersNumber(scene, callerName, body) {
  const answer = Buffer.isBuffer(body)
    ? body.toString('latin1')
    : JSON.stringify(body);
  for (const other of CALLERS.filter(
    name => name !== callerName && scene[name].phone,
  ))
    assert.ok(
      !answer.includes(scene[other].phone.slice(4)),
      `${callerName} was shown the number of ${other}`,
    );
}

for (const [route, [statuses, makeRequest]] of Object.entries(ACCESS)) {
  test(`who may ${route}`, async () => {
    const [method, pattern] = route.split(' ');
    const scene = SPOILS_ITS_SCENE.includes(route)
      ? await setScene()
      : sharedScene;
    const answers = [];
    let request;

    for (const name of CALLERS) {
      request ??= (await makeRequest?.(scene)) ?? {};
      const path = pattern.replace(
        /:(\w+)/g,
        (_, parameter) => request[parameter],
      );
      const { status, body } = await scene[name].send(
        method.toUpperCase(),
        `${path}?${new URLSearchParams(request.query)}`,
        request.body,
        withKey(),
      );
      answers.push(`${name} ${status}`);
      if (name !== 'staff') assertNoOthersNumber(scene, name, body);
      // A refused call must change nothing, so the next caller tries the very same one.
      if (status < 300 && method !== 'get') request = null;
    }
    assert.deepEqual(
      answers,
      CALLERS.map((name, index) => `${name} ${statuses[index]}`),
    );
  });
}
