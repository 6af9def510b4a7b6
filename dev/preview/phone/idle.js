// react-native-web draws a list's next rows only when the browser is idle, and a busy browser may
// never be. A phone draws them on a timer.
const whenIdle = window.requestIdleCallback;

if (whenIdle)
  window.requestIdleCallback = task => whenIdle(task, { timeout: 250 });
