import { phone } from '../phone/controls.js';
import { showSystemNotice } from '../phone/systemNotice.js';

// ?link= starts the app from a deep link, once: a reload is an ordinary start.
const address = new URL(location.href);
const launchLink = address.searchParams.get('link');
address.searchParams.delete('link');
history.replaceState(null, '', address);

const openURL = async url => {
  phone.opened.push(url);
  if (/^https?:/.test(url)) {
    open(url, '_blank', 'noopener');
  } else {
    showSystemNotice(`Opened ${url}`);
  }
};

export const Linking = {
  openURL,
  canOpenURL: async () => true,
  openSettings: () => openURL('app-settings:'),
  getInitialURL: async () => launchLink,
  addEventListener(_event, handler) {
    const listener = event => handler(event.detail);
    addEventListener('phone:link', listener);
    return { remove: () => removeEventListener('phone:link', listener) };
  },
};
