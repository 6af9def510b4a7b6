import express from 'express';
import { serveOnLoopback } from '../support/loopback.js';
import { openSavedState } from '../support/savedState.js';

/** A text's sign-in code: its only run of exactly six digits. */
export const codeIn = text => text.match(/\b\d{6}\b/)?.[0] ?? null;

/** A stand-in SMS gateway that keeps each text instead of sending it. */
export async function startSmsInbox({ port = 0, stateFile } = {}) {
  const { state, save } = openSavedState(stateFile, { messages: [] });
  let failuresLeft = 0;

  const app = express().use(express.json());
  app.post('/', (request, response) => {
    const { to, text } = request.body ?? {};
    if (typeof to !== 'string' || typeof text !== 'string') {
      return response.status(400).json({ reason: 'bad_request' });
    }
    if (failuresLeft > 0) {
      failuresLeft -= 1;
      return response.status(500).json({ reason: 'outage' });
    }
    state.messages.push({ to, text, at: new Date().toISOString() });
    save();
    return response.status(202).json({ sent: true });
  });

  const messages = phone =>
    state.messages.filter(message => !phone || message.to === phone);

  return {
    ...(await serveOnLoopback(app, port)),
    messages,
    codeFor: phone =>
      messages(phone)
        .map(message => codeIn(message.text))
        .findLast(Boolean) ?? null,
    clear() {
      state.messages = [];
      save();
    },
    failNext(times = 1) {
      failuresLeft = times;
    },
    isDown: () => failuresLeft > 0,
    setDown(down) {
      failuresLeft = down ? Infinity : 0;
    },
  };
}
