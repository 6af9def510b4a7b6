import { phone } from '../phone/controls.js';
import { showSystemNotice } from '../phone/systemNotice.js';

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
  getInitialURL: async () => new URLSearchParams(location.search).get('link'),
  addEventListener(_event, handler) {
    const listener = event => handler(event.detail);
    addEventListener('phone:link', listener);
    return { remove: () => removeEventListener('phone:link', listener) };
  },
};
