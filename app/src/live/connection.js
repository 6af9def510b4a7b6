import { focusManager, onlineManager } from '@tanstack/react-query';

export const POLL_MS = 5_000;
export const QUIET_MS = 25_000;
export const ANSWER_TIMEOUT_MS = 12_000;
const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 30_000;

// The jitter keeps a crowd that was dropped together from coming back together.
const retryDelay = failures =>
  Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) *
  (0.5 + Math.random() / 2);

/**
 * Keeps a socket open while the app is in front and online, and polls whenever it is down.
 *
 * @returns {() => void} how to stop
 */
export const keepConnected = ({ url, onFrame, onLiveChange, poll }) => {
  let socket = null;
  let failures = 0;
  let isAwake = false;
  let pollTimer = null;
  // The socket's next step: giving up on connecting, checking a silence, or connecting again.
  let stepTimer = null;

  const schedule = (step, delayMs) => {
    clearTimeout(stepTimer);
    stepTimer = setTimeout(step, delayMs);
  };

  const startPolling = () => {
    pollTimer ??= setInterval(poll, POLL_MS);
  };

  const stopPolling = () => {
    clearInterval(pollTimer);
    pollTimer = null;
  };

  const hangUp = () => {
    clearTimeout(stepTimer);
    if (!socket) return;
    socket.onmessage = null;
    socket.onclose = null;
    // Android cannot close a socket that is still connecting, and would keep it open for good.
    socket.onopen = ({ target }) => target.close();
    socket.close();
    socket = null;
    onLiveChange(false);
  };

  const reconnect = () => {
    hangUp();
    startPolling();
    schedule(connect, retryDelay(failures++));
  };

  // The server's pings never reach JavaScript, so a dead line looks just like a quiet campaign.
  const askForHeartbeat = () => {
    socket.send('heartbeat');
    schedule(reconnect, ANSWER_TIMEOUT_MS);
  };

  const receive = ({ data }) => {
    failures = 0;
    stopPolling();
    schedule(askForHeartbeat, QUIET_MS);
    onLiveChange(true);
    onFrame(JSON.parse(data));
  };

  function connect() {
    socket = new WebSocket(url);
    socket.onmessage = receive;
    socket.onclose = reconnect;
    startPolling();
    schedule(reconnect, ANSWER_TIMEOUT_MS);
  }

  const sleep = () => {
    hangUp();
    stopPolling();
  };

  const followDevice = () => {
    const wasAwake = isAwake;
    isAwake = focusManager.isFocused() && onlineManager.isOnline();
    if (isAwake === wasAwake) return;
    failures = 0;
    if (isAwake) connect();
    else sleep();
  };

  const subscriptions = [
    focusManager.subscribe(followDevice),
    onlineManager.subscribe(followDevice),
  ];
  followDevice();

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    sleep();
  };
};
