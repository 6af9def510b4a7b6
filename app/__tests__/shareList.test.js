import { LIMITS } from '#core/limits.js';
import { api, queryClient } from '../src/api';
import { setLanguage } from '../src/i18n';
import { contributionsQuery } from '../src/services/shareService';
import { listMessage } from '../src/utils/shareMessages';

const WHATSAPP_CHARACTERS = 65_536;

const campaign = {
  title: 'Roof *now*',
  status: 'active',
  goalTzs: 50_000,
  shareUrl: 'https://bayana.test/c/CODE',
};

/** The list for a campaign whose totals were read at `seq`, by default after every donation. */
const listOf = async (donations, seq = donations.length) => {
  const feed = donations.map((donation, at) => ({
    seq: at + 1,
    amountTzs: 1_000,
    ...donation,
  }));
  const raisedTzs = feed
    .slice(0, seq)
    .reduce((sum, item) => sum + item.amountTzs, 0);
  feed.reverse();
  jest.spyOn(queryClient, 'fetchQuery').mockResolvedValue({ seq, raisedTzs });
  jest
    .spyOn(api, 'get')
    .mockImplementation(async (_path, { params: { cursor = 0, limit } }) => ({
      items: feed.slice(cursor, cursor + limit),
      nextCursor: cursor + limit < feed.length ? cursor + limit : null,
    }));
  const contributions = await contributionsQuery('campaign-1').queryFn({});
  return listMessage(campaign, contributions).replaceAll('\u00a0', ' ');
};

beforeEach(() => setLanguage('en'));

test('names stay text, and an anonymous or deleted donor has none', async () => {
  await setLanguage('sw');
  const list = await listOf([
    { donorName: '*Test* _{{count}}_ $t(common.back) é🎉' },
    { donorName: 'Shy Donor', anonymous: true },
    { donorName: null },
  ]);
  expect(list).toMatch(/^\*Roof ∗now∗\*\n/);
  expect(list).toContain(
    [
      '1. ∗Test∗ ＿{{count}}＿ $t(common.back) é🎉 – TSh 1,000',
      '2. Bila jina – TSh 1,000',
      '3. Bila jina – TSh 1,000',
      '',
      '*Jumla: TSh 3,000*',
    ].join('\n'),
  );
});

test('a list of several pages adds up, though donations arrive while it is read', async () => {
  const list = await listOf(Array(250).fill({ donorName: 'Test Donor' }), 240);
  expect(list).toContain('240. Test Donor – TSh 1,000\n\n*Total: TSh 240,000*');
  expect(list).not.toMatch(/Earlier|Still needed/);
});

test('a very long list fits one WhatsApp message, and accounts for what it leaves out', async () => {
  const longest = {
    donorName: 'N'.repeat(LIMITS.name.max),
    amountTzs: LIMITS.donationTzs.max,
  };
  const list = await listOf(Array(620).fill(longest));
  expect(list.length).toBeLessThan(WHATSAPP_CHARACTERS);
  expect(list).toContain('The latest 500:\n1. ');
  expect(list).toContain(
    'Earlier donations: TSh 600,000,000\n*Total: TSh 3,100,000,000*',
  );
});
