import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { NavigationContext } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { NOTIFICATIONS } from '#core/notifications.js';
import pushChannel from '#push-channel';
import { api, queryClient } from '../src/api';
import { topicOf } from '../src/push/topics';
import usePush from '../src/push/usePush';
import { screens } from '../src/routes/featureRoutes';
import { useSession } from '../src/store/session';

jest.mock('#push-channel', () => ({
  register: jest.fn(),
  onMessage: jest.fn(),
}));

const navigation = { navigate: jest.fn() };

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>
    <NavigationContext value={navigation}>{children}</NavigationContext>
  </QueryClientProvider>
);

const startPush = async token => {
  pushChannel.register.mockResolvedValue(token);
  renderHook(usePush, { wrapper });
  await waitFor(() =>
    expect(queryClient.getQueryState(['pushRegistration']).status).toBe(
      'success',
    ),
  );
  return pushChannel.onMessage.mock.lastCall[0];
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  queryClient.clear();
  jest.spyOn(api, 'post').mockResolvedValue();
});

test.each(Object.keys(NOTIFICATIONS))(
  '%s has an icon and opens a screen',
  type => {
    for (const campaignId of ['campaign', null]) {
      const { icon, route } = topicOf({ type, targetId: 'target', campaignId });
      expect(glyphs[icon]).toBeDefined();
      expect(Object.keys(screens)).toContain(route[0]);
    }
  },
);

test("the channel's token goes to the server", async () => {
  await startPush('a-token');
  expect(api.post.mock.calls).toEqual([
    ['/me/push-tokens', { token: 'a-token', platform: 'ios' }],
  ]);
});

test('nothing is sent when notifications are denied', async () => {
  await startPush(null);
  expect(api.post).not.toHaveBeenCalled();
});

test('a push opens its screen, and counts as read, only when its own recipient tapped it', async () => {
  const deliver = await startPush(null);
  const notification = {
    id: 'news',
    type: 'org.approved',
    targetId: 'org',
    userId: 'me',
  };
  useSession.setState({ user: { id: 'me' } });
  deliver(notification);
  deliver({ ...notification, userId: 'the last person' }, { wasTapped: true });
  expect(navigation.navigate).not.toHaveBeenCalled();

  deliver(notification, { wasTapped: true });
  expect(navigation.navigate.mock.calls).toEqual([['Org', { orgId: 'org' }]]);
  expect(api.post.mock.calls).toEqual([
    ['/notifications/read', { ids: ['news'] }],
  ]);
});
