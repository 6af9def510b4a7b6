const SHOWN_MS = 6000;

/** Shows, over the app, what a phone would have handed to another app. */
export const showSystemNotice = text => {
  const notice = document.createElement('div');
  notice.className = 'system-notice';
  // Drawn by CSS, so that a test looking for the app's text never finds this.
  notice.dataset.text = text;
  document.body.append(notice);
  setTimeout(() => notice.remove(), SHOWN_MS);
};
