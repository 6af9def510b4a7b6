import assert from 'node:assert/strict';
import { after, mock, test } from 'node:test';
import { endingJob } from '../../../server/campaigns/ending.js';
import {
  campaignBody,
  donationBody,
  ok,
  refused,
  startBayana,
  withKey,
} from '../../support/index.js';
import { newsOf } from '../../support/moderation.js';

// The clock stands still where a test puts it, and jobs run only when a test runs them.
mock.timers.enable({ apis: ['Date'], now: Date.parse('2030-03-01') });
const FOR_EVER = '2000000000';
const bayana = await startBayana({
  env: { ACCESS_TOKEN_TTL_S: FOR_EVER, JOB_INTERVAL_MS: FOR_EVER },
});
after(() => bayana.close());

const owner = await bayana.signIn();
const staff = await bayana.signInStaff();
owner.wallet = await bayana.addWallet(owner);

const setEastAfricaTime = time =>
  mock.timers.setTime(Date.parse(`${time}+03:00`));

async function acceptedOf(endDates, send) {
  const accepted = [];
  for (const endDate of endDates) {
    const { status, body } = await send(endDate);
    if (status < 300) accepted.push(body.endDate);
    else assert.deepEqual(Object.keys(body.error.fields), ['endDate']);
  }
  return accepted;
}

for (const zone of ['America/Los_Angeles', 'Pacific/Kiritimati']) {
  test(`an end date is 7 to 365 East Africa days ahead, on a server in ${zone}`, async () => {
    process.env.TZ = zone;
    for (const time of ['2030-03-01T00:00:00', '2030-03-01T23:59:59']) {
      setEastAfricaTime(time);
      const create = endDate =>
        owner.post(
          '/campaigns',
          campaignBody({ payoutWalletId: owner.wallet.id, endDate }),
        );
      assert.deepEqual(
        await acceptedOf(
          [
            '2030-03-07',
            '2030-03-08',
            '2030-04-31',
            '2031-03-01',
            '2031-03-02',
          ],
          create,
        ),
        ['2030-03-08', '2031-03-01'],
      );

      const { id } = await bayana.openCampaign(owner);
      const move = endDate => owner.patch(`/campaigns/${id}`, { endDate });
      assert.deepEqual(
        await acceptedOf(
          ['2030-02-28', '2030-03-01', '2031-03-01', '2031-03-02'],
          move,
        ),
        ['2030-03-01', '2031-03-01'],
      );
    }
  });

  test(`a campaign ends at midnight in East Africa, on a server in ${zone}`, async () => {
    process.env.TZ = zone;
    setEastAfricaTime('2030-03-01T12:00:00');
    const fields = { endDate: '2030-03-08' };
    const active = await bayana.openCampaign(owner, fields);
    const paused = await bayana.openCampaign(owner, fields);
    const unreviewed = await bayana.submitCampaign(owner, fields);
    await ok(owner.post(`/campaigns/${paused.id}/pause`));
    const statusesAfterJob = async () => {
      await Promise.all(
        [1, 2].map(() => endingJob.run(bayana.server.services)),
      );
      const { items } = await ok(owner.get('/me/campaigns?limit=3'));
      return items.map(({ status }) => status).reverse();
    };

    setEastAfricaTime('2030-03-08T23:59:59');
    assert.deepEqual(await statusesAfterJob(), [
      'active',
      'paused',
      'pending_review',
    ]);
    await bayana.startDonation(owner, active);

    setEastAfricaTime('2030-03-09T00:00:00');
    await refused(
      owner.post('/donations', donationBody(owner, active), withKey()),
      409,
      'wrong_state',
    );
    await refused(
      owner.post(`/campaigns/${paused.id}/resume`),
      409,
      'wrong_state',
    );
    await refused(
      owner.patch(`/campaigns/${active.id}`, { endDate: '2030-04-01' }),
      409,
      'wrong_state',
    );
    await refused(
      staff.post('/staff/reviews', {
        type: 'campaign',
        id: unreviewed.id,
        decision: 'approve',
      }),
      409,
      'wrong_state',
    );
    assert.deepEqual(await statusesAfterJob(), [
      'ended',
      'ended',
      'pending_review',
    ]);
    assert.deepEqual(await newsOf(owner, active), [
      'campaign.approved',
      'campaign.ended',
    ]);
  });
}
