import { fileURLToPath } from 'node:url';
import express from 'express';
import { serveOnLoopback } from '../support/loopback.js';
import { createControls } from './controls.js';

const folder = place =>
  express.static(fileURLToPath(new URL(place, import.meta.url)));

/** The development page: the app's preview beside the payer's phone. */
export function startPage({ port, appUrl, dataDir, aggregator, sms }) {
  const { snapshot, actions } = createControls({ aggregator, sms });

  const app = express()
    .use(express.json())
    .use(folder('public'))
    .use('/assets', folder('../../app/src/assets'))
    .use('/core', folder('../../core'))
    .use('/lit-html', folder('../../node_modules/lit-html'))
    .get('/state', (_request, response) =>
      response.json({ appUrl, dataDir, ...snapshot() }),
    );

  for (const [name, action] of Object.entries(actions)) {
    app.post(`/actions/${name}`, async (request, response) => {
      try {
        response.json((await action(request.body)) ?? {});
      } catch (error) {
        response.status(409).json({ problem: error.message });
      }
    });
  }
  return serveOnLoopback(app, port);
}
