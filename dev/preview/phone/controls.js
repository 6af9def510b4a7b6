/**
 * What the phone's owner and system would do or see, for the console and the
 * browser tests. It lives on the window because the dev server compiles the
 * libraries, and this file with them, apart from the app.
 */
globalThis.phone ??= {
  /** Holds 'camera' or 'photos' while that permission is denied. */
  denied: [],
  /** Each share sheet: its options, and `files: [{name, type, base64}]`. */
  shared: [],
  /** Each file saved through the system's picker. */
  saved: [],
  /** Each address handed to another app. */
  opened: [],
  /** Tells the app that it is offline. Unlike the browser's own switch, this outlasts a reload. */
  setAirplaneMode(on) {
    sessionStorage.airplaneMode = on ? 'on' : '';
    dispatchEvent(new Event(on ? 'offline' : 'online'));
  },
  openLink(url) {
    dispatchEvent(new CustomEvent('phone:link', { detail: { url } }));
  },
  pressBack() {
    dispatchEvent(new Event('phone:back'));
  },
};

export const { phone } = globalThis;
