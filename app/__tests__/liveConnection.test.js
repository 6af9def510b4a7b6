import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  ANSWER_TIMEOUT_MS,
  keepConnected,
  POLL_MS,
  QUIET_MS,
} from '../src/live/connection';
import TestSocket from './support/TestSocket';

const SNAPSHOT = { type: 'snapshot' };

let poll;
let onLiveChange;
let stop;

const waitForRetry = () => {
  const { length } = TestSocket.opened;
  const droppedAt = Date.now();
  TestSocket.latest.drop();
  while (TestSocket.opened.length === length) jest.advanceTimersToNextTimer();
  return TestSocket.latest.openedAt - droppedAt;
};

beforeEach(() => {
  jest.useFakeTimers();
  TestSocket.install();
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
  poll = jest.fn();
  onLiveChange = jest.fn();
  stop = keepConnected({
    url: 'wss://api.bayana.test/live',
    onFrame: jest.fn(),
    onLiveChange,
    poll,
  });
  TestSocket.latest.deliver(SNAPSHOT);
});

afterEach(() => {
  stop();
  jest.restoreAllMocks();
});

test('it polls every five seconds while the socket is down, and only then', () => {
  jest.advanceTimersByTime(4 * POLL_MS);
  expect(poll).not.toHaveBeenCalled();

  TestSocket.latest.drop();
  jest.advanceTimersByTime(10_000);
  expect(poll).toHaveBeenCalledTimes(2);
  expect(onLiveChange).toHaveBeenLastCalledWith(false);

  TestSocket.latest.deliver(SNAPSHOT);
  jest.advanceTimersByTime(4 * POLL_MS);
  expect(poll).toHaveBeenCalledTimes(2);
  expect(onLiveChange).toHaveBeenLastCalledWith(true);
});

test.each([
  [0, [500, 1000, 2000, 4000, 8000, 15000, 15000]],
  [0.5, [750, 1500, 3000, 6000, 12000, 22500, 22500]],
])(
  'retries back off to a ceiling with jitter %d, and start over after a success',
  (jitter, delays) => {
    jest.spyOn(Math, 'random').mockReturnValue(jitter);
    expect(delays.map(waitForRetry)).toEqual(delays);

    TestSocket.latest.deliver(SNAPSHOT);
    expect(waitForRetry()).toBe(delays[0]);
  },
);

test('a quiet socket is kept while it answers heartbeats, and replaced when it does not', () => {
  const socket = TestSocket.latest;
  jest.advanceTimersByTime(QUIET_MS);
  expect(socket.send).toHaveBeenCalledTimes(1);
  socket.deliver({ type: 'heartbeat' });
  jest.advanceTimersByTime(QUIET_MS);
  expect(socket.close).not.toHaveBeenCalled();

  jest.advanceTimersByTime(ANSWER_TIMEOUT_MS + 1_000);
  expect(socket.close).toHaveBeenCalled();
  expect(TestSocket.opened).toHaveLength(2);
});

test.each([
  ['in the background', isAwake => focusManager.setFocused(isAwake)],
  ['offline', isAwake => onlineManager.setOnline(isAwake)],
])(
  'it spends nothing %s, and connects at once afterwards',
  (_name, setAwake) => {
    setAwake(false);
    expect(TestSocket.latest.close).toHaveBeenCalled();
    expect(jest.getTimerCount()).toBe(0);

    setAwake(true);
    expect(TestSocket.opened).toHaveLength(2);
  },
);

test('stopping leaves no timer behind', () => {
  TestSocket.latest.drop();
  stop();
  expect(jest.getTimerCount()).toBe(0);
});

test('a socket that connects after it was given up is closed again', () => {
  waitForRetry();
  const socket = TestSocket.latest;
  stop();
  socket.onopen({ target: socket });
  expect(socket.close).toHaveBeenCalledTimes(2);
});
