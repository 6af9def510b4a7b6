import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { eventually, ok, startBayana } from '../../support/index.js';

/** One server for a file's tests, with the people that money tests need. It ends with an audit. */
export async function startWorld(env) {
  const bayana = await startBayana({ env });
  const [owner, donor, staff] = [
    await bayana.signIn(),
    await bayana.signIn(),
    await bayana.signInStaff(),
  ];
  afterEach(() => bayana.aggregator.behave());
  after(async () => {
    const audit = await bayana.run('audit');
    await bayana.close();
    assert.equal(audit.code, 0, audit.stdout + audit.stderr);
  });

  const exceptionsOf = async ({ reference }) =>
    (await ok(staff.get('/staff/queue?type=exception&limit=100'))).items.filter(
      item => item.reference === reference,
    );
  const read = record =>
    ok(
      staff.get(
        `/${record.walletId ? 'withdrawals' : 'donations'}/${record.id}`,
      ),
    );

  return {
    bayana,
    aggregator: bayana.aggregator,
    owner,
    donor,
    staff,
    read,
    exceptionsOf,
    exceptionKindsOf: async record =>
      (await exceptionsOf(record)).map(({ kind }) => kind),
    becomes: (record, status) =>
      eventually(async () => assert.equal((await read(record)).status, status)),

    async fundedCampaign(amountTzs = 100_000) {
      const campaign = await bayana.openCampaign(owner);
      return {
        ...campaign,
        donation: await bayana.donate(donor, campaign, { amountTzs }),
      };
    },

    async movementsOf(campaign) {
      const { items } = await ok(
        staff.get(`/campaigns/${campaign.id}/ledger?limit=1000`),
      );
      return items.map(({ type, amountTzs }) => `${type} ${amountTzs}`);
    },

    async assertTotals(campaign, expected) {
      const { totals } = await ok(
        staff.get(`/campaigns/${campaign.id}/ledger?limit=1`),
      );
      assert.deepEqual(totals, { ...totals, ...expected });
    },
  };
}

/** The aggregator's report that a donation was paid, to be altered and sent by hand. */
export const successOf = ({ reference, amountTzs }, changes) => ({
  kind: 'collection',
  reference,
  providerRef: `P-${reference}`,
  status: 'succeeded',
  amountTzs,
  at: new Date().toISOString(),
  ...changes,
});

export const atOnce = (count, act) =>
  Promise.all(Array.from({ length: count }, (_, index) => act(index)));
