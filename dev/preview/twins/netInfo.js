// The library's own web version probes the network to judge it. This one follows the browser's offline switch.

const currentState = () =>
  navigator.onLine && !sessionStorage.airplaneMode
    ? {
        type: 'cellular',
        isConnected: true,
        isInternetReachable: true,
        details: { isConnectionExpensive: true },
      }
    : {
        type: 'none',
        isConnected: false,
        isInternetReachable: false,
        details: null,
      };

const fetch = async () => currentState();

const addEventListener = handler => {
  const subscription = new AbortController();
  const { signal } = subscription;
  const report = () => signal.aborted || handler(currentState());
  window.addEventListener('online', report, { signal });
  window.addEventListener('offline', report, { signal });
  queueMicrotask(report);
  return () => subscription.abort();
};

const configure = () => {};

export { addEventListener, configure, fetch, fetch as refresh };
export default { addEventListener, configure, fetch, refresh: fetch };
