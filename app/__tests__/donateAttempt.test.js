import { act, renderHook } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '#core/dates.js';
import { ApiError } from '../src/api';
import { forgetAttemptAt, loadAttempt } from '../src/screens/donate/attempts';
import useAttempt from '../src/screens/donate/useAttempt';
import { sendDonation } from '../src/services/donationService';
import { openUserStorage, wipeUserStorage } from '../src/store/userStorage';

jest.mock('../src/services/donationService', () => ({
  sendDonation: jest.fn(),
}));

const campaignId = 'campaign-1';
const FIELDS = { amountTzs: 10_000, network: 'mpesa' };

const failure = (status, error) => new ApiError({ status, data: { error } });
const keysSent = () => sendDonation.mock.calls.map(([attempt]) => attempt.key);

const openDonate = async () => {
  const { result } = renderHook(() => useAttempt(campaignId));
  await act(() => jest.advanceTimersByTimeAsync(0));
  return result;
};

const payOnce = async () => {
  const donate = await openDonate();
  await act(() => donate.current.pay(FIELDS));
  return donate;
};

beforeEach(() => {
  jest.useFakeTimers();
  openUserStorage('user-1');
  sendDonation.mockReset().mockResolvedValue({ id: 'donation-1' });
});

afterEach(wipeUserStorage);

test('the key is on the phone before it is sent', async () => {
  let savedWhenSent;
  sendDonation.mockImplementation(async () => {
    savedWhenSent = await loadAttempt(campaignId);
    return { id: 'donation-1' };
  });
  await payOnce();

  expect(savedWhenSent).toMatchObject({
    key: keysSent()[0],
    body: { campaignId, ...FIELDS },
  });
});

test.each([
  ['no reply', new ApiError()],
  ['a server error', failure(500, { code: 'internal' })],
  [
    '"payment service unavailable"',
    failure(503, { code: 'payment_unavailable', donationId: 'donation-1' }),
  ],
])(
  'after %s and a restart, the same key and body are sent again',
  async (_name, error) => {
    sendDonation.mockRejectedValueOnce(error);
    await payOnce();

    const restarted = await openDonate();
    await act(() => restarted.current.resend());

    const [[first], [second]] = sendDonation.mock.calls;
    expect(second).toMatchObject({ key: first.key, body: first.body });
    expect(restarted.current.attempt.donationId).toBe('donation-1');
  },
);

test('a refused retry keeps the key, since the first send may have arrived', async () => {
  sendDonation
    .mockRejectedValueOnce(new ApiError())
    .mockRejectedValueOnce(failure(429, { code: 'rate_limited' }));
  const donate = await payOnce();

  await expect(donate.current.resend()).rejects.toMatchObject({
    code: 'rate_limited',
  });
  expect(await loadAttempt(campaignId)).toMatchObject({ key: keysSent()[0] });
});

test('a refused first send leaves nothing to resume', async () => {
  sendDonation.mockRejectedValueOnce(failure(409, { code: 'wrong_state' }));
  const donate = await openDonate();

  await expect(donate.current.pay(FIELDS)).rejects.toMatchObject({
    code: 'wrong_state',
  });
  expect(await loadAttempt(campaignId)).toBeNull();
});

test('starting over keeps the warning through a restart, and pays with a new key', async () => {
  const donate = await payOnce();
  await act(() => donate.current.setAside());

  const restarted = await openDonate();
  expect(restarted.current.attempt).toMatchObject({
    donationId: 'donation-1',
    isSetAside: true,
  });
  await act(() => restarted.current.pay(FIELDS));
  expect(new Set(keysSent()).size).toBe(2);
});

test('an old donation is first only mentioned and then dropped', async () => {
  await payOnce();
  jest.advanceTimersByTime(HOUR_MS);
  expect(await loadAttempt(campaignId)).toMatchObject({ isSetAside: true });
  jest.advanceTimersByTime(DAY_MS);
  expect(await loadAttempt(campaignId)).toBeNull();
});

test('the phone never gives up on an unanswered key by itself', async () => {
  sendDonation.mockRejectedValueOnce(new ApiError());
  await payOnce();
  jest.advanceTimersByTime(30 * DAY_MS);
  await forgetAttemptAt({ id: 'another-donation', campaignId });

  expect(await loadAttempt(campaignId)).toEqual(sendDonation.mock.calls[0][0]);
});
