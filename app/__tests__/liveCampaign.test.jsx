import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup, render, screen } from '@testing-library/react-native';
import { EMPTY_HEAD, totalsOf } from '#core/ledger/totals.js';
import { queryClient } from '../src/api';
import { http } from '../src/api/client';
import Avatar from '../src/components/common/Avatar';
import SegmentedTabs from '../src/components/common/SegmentedTabs';
import { FEED_LENGTH } from '../src/live';
import { POLL_MS } from '../src/live/connection';
import CampaignScreen from '../src/screens/campaign/CampaignScreen';
import { campaignQuery, campaignsQuery } from '../src/services/campaignService';
import TestSocket from './support/TestSocket';

// One part of each feed row and one of the page, replaced so that their redraws can be counted.
jest.mock('../src/components/common/Avatar', () => jest.fn(() => null));
jest.mock('../src/components/common/SegmentedTabs', () => jest.fn(() => null));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-share', () => ({}));

const Stack = createNativeStackNavigator();

const totalsAt = seq => ({
  ...totalsOf({ ...EMPTY_HEAD, seq, raisedTzs: seq * 1_000 }),
  donorCount: seq,
});
const gift = seq => ({
  id: `donation-${seq}`,
  seq,
  amountTzs: 1_000,
  donorName: `Test Donor ${seq}`,
  at: '2027-01-07T09:30:00.000Z',
});
const donated = seq => ({
  type: 'donation.succeeded',
  totals: totalsAt(seq),
  donations: [gift(seq)],
});

const campaign = {
  id: 'campaign-1',
  code: 'TEST',
  view: 'full',
  status: 'active',
  title: 'Test fund',
  category: 'medical',
  region: 'TZ-02',
  goalTzs: 1_000_000,
  endDate: '2027-03-01',
  photos: [],
  donations: [gift(2), gift(1)],
  ...totalsAt(2),
};

const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));

// The first wait lets React draw the frame, and the second lets the total finish counting.
const deliver = async frame => {
  await act(async () => TestSocket.latest.deliver(frame));
  await pass(10);
  await pass(1_000);
};

beforeEach(async () => {
  jest.useFakeTimers();
  TestSocket.install();
  http.defaults.adapter = jest.fn(async () => ({
    status: 200,
    headers: {},
    data: campaign,
  }));
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen
            name="Campaign"
            component={CampaignScreen}
            initialParams={{ campaignId: campaign.id, tab: 'donations' }}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
  await screen.findByText(campaign.title);
  await deliver({
    type: 'snapshot',
    status: 'active',
    totals: totalsAt(2),
    donations: campaign.donations,
  });
});

afterEach(async () => {
  cleanup();
  await pass(10);
  queryClient.clear();
});

test('a frame redraws the totals and the new row, not the page, and costs no request', async () => {
  jest.clearAllMocks();
  await deliver(donated(3));

  expect(screen.getByTestId('raised')).toHaveTextContent('TSh 3,000');
  expect(screen.getByText('3 donors')).toBeOnTheScreen();
  expect(Avatar.mock.calls.map(([props]) => props.name)).toEqual([
    'Test Donor 3',
  ]);
  expect(SegmentedTabs).not.toHaveBeenCalled();
  expect(http.defaults.adapter).not.toHaveBeenCalled();
});

test('the feed in memory holds only the newest rows', async () => {
  for (let seq = 3; seq <= 30; seq++) await deliver(donated(seq));

  const { donations } = queryClient.getQueryData(
    campaignQuery(campaign.id).queryKey,
  );
  expect(donations.map(({ seq }) => seq)).toEqual(
    Array.from({ length: FEED_LENGTH }, (_, index) => 30 - index),
  );
});

test('neither a late poll nor a late snapshot brings an older total back', async () => {
  await deliver(donated(5));
  http.defaults.adapter.mockClear();

  act(() => TestSocket.latest.drop());
  await pass(POLL_MS + 10);
  expect(http.defaults.adapter).toHaveBeenCalledTimes(1);
  await deliver({
    type: 'snapshot',
    status: 'active',
    totals: totalsAt(4),
    donations: [gift(4)],
  });

  expect(screen.getByTestId('raised')).toHaveTextContent('TSh 5,000');
  expect(screen.getByText('Test Donor 5')).toBeOnTheScreen();
});

test("the campaign's card on Home has the newest total once the page is left", async () => {
  const { queryKey } = campaignsQuery({});
  queryClient.setQueryData(queryKey, {
    pages: [{ items: [{ id: campaign.id, seq: 2, raisedTzs: 2_000 }] }],
    pageParams: [null],
  });
  await deliver(donated(3));

  screen.rerender(<></>);
  await pass(10);

  expect(queryClient.getQueryData(queryKey).pages[0].items[0]).toMatchObject({
    raisedTzs: 3_000,
    donorCount: 3,
  });
  expect(TestSocket.latest.close).toHaveBeenCalled();
});
