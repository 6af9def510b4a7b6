const handlers = [];

// As on Android: an open Modal takes the press, and otherwise the newest handler that wants it.
addEventListener('phone:back', () => {
  if (document.querySelector('[aria-modal="true"]')) {
    document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
  } else {
    handlers.findLast(handler => handler());
  }
});

export const BackHandler = {
  addEventListener(_event, handler) {
    const entry = () => handler();
    handlers.push(entry);
    return { remove: () => handlers.splice(handlers.indexOf(entry), 1) };
  },
};
