import { LIMITS } from '#core/limits.js';
import { ApiError } from '../src/api';
import { refusalOf } from '../src/media/kinds';
import { publishDraft } from '../src/screens/updates/publishDraft';
import { EMPTY_DRAFT } from '../src/screens/updates/updateDraft';
import { postUpdate } from '../src/services/updateService';

jest.mock('../src/services/updateService', () => ({ postUpdate: jest.fn() }));

const refusal = (status, error) => new ApiError({ status, data: { error } });

let saved;
const draft = { set: async change => (saved = change(saved)) };
const keysSent = () => postUpdate.mock.calls.map(([, , key]) => key);

const publishAndMeet = error => {
  postUpdate.mockRejectedValueOnce(error);
  return publishDraft('campaign-1', draft, saved).catch(thrown => thrown);
};

beforeEach(() => {
  postUpdate.mockReset();
  saved = {
    ...EMPTY_DRAFT,
    text: 'News',
    receipts: [
      { id: 'a', key: 'key-a' },
      { id: 'b', key: 'key-b' },
    ],
    'spentTzs:a': 100,
    'spentTzs:removed': 200,
    'spentTzs:b': 300,
  };
});

test('the key is saved before it is sent, and each amount goes with its own file', async () => {
  postUpdate.mockImplementation(async (_id, _body, key) =>
    expect(saved.key).toBe(key),
  );
  await publishDraft('campaign-1', draft, saved);
  expect(postUpdate.mock.calls[0][1].receipts).toEqual([
    { fileKey: 'key-a', spentTzs: 100 },
    { fileKey: 'key-b', spentTzs: 300 },
  ]);
});

test('once a send has gone unanswered, its key outlasts later failures and refusals', async () => {
  await publishAndMeet(new ApiError());
  await publishAndMeet(refusal(503, { code: 'busy' }));
  await publishAndMeet(refusal(429, { code: 'rate_limited' }));
  expect(keysSent()).toEqual(Array(3).fill(saved.key));
});

test('a refused first send leaves no key, and its reasons go to the inputs they concern', async () => {
  const fields = {
    text: 'One',
    photoKeys: 'Two',
    'receipts.1.spentTzs': 'Three',
  };
  const error = await publishAndMeet(refusal(422, { code: 'invalid', fields }));
  expect(error.fields).toEqual({
    text: 'One',
    photos: 'Two',
    'spentTzs:b': 'Three',
  });
  expect(saved.key).toBeNull();
});

test.each([
  ['photo', 'image/jpg', LIMITS.photoBytes, undefined],
  ['photo', 'image/HEIC', null, undefined],
  ['photo', 'image/png', LIMITS.photoBytes + 1, 'media.refused.tooLarge'],
  ['photo', 'application/pdf', 1, 'media.refused.notAPhoto'],
  ['photo', 'image/svg+xml', 1, 'media.refused.notAPhoto'],
  ['receipt', 'application/pdf', LIMITS.receiptBytes, undefined],
  ['receipt', 'image/gif', 1, 'media.refused.notAReceipt'],
  ['receipt', null, 1, 'media.refused.notAReceipt'],
])('as a %s, %s of %s bytes meets: %s', (kind, mime, bytes, expected) => {
  expect(refusalOf({ mime, bytes }, kind)).toBe(expected);
});
