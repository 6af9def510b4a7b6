import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { createAdmission } from './admission.js';
import { errors } from './errors.js';
import { answerFailures, BUSY } from './failures.js';
import { serveRoute } from './route.js';
import { createTurns } from './turns.js';

const MOST_IN_FLIGHT = 5000;

/**
 * @param {{routes: import('./route.js').Route[], authenticate: Function, onAnswered: Function}} api
 * @returns {{app: express.Express, inFlight: () => number}}
 */
export function createApp(services, { routes, authenticate, onAnswered }) {
  const context = { services, admit: createAdmission(services, authenticate) };
  let inFlight = 0;
  // Webhooks have a queue of their own, so a crowd of readers cannot keep money out.
  const machinesTurn = createTurns({ perTurn: 64, mostWaiting: 2048 });
  const personsTurn = createTurns({ perTurn: 64 });
  const refusalsTurn = createTurns({ perTurn: 512, mostWaiting: 65_536 });
  const turnFor = ({ access }) =>
    access === 'machine'
      ? machinesTurn()
      : inFlight <= MOST_IN_FLIGHT && personsTurn();

  const handlerOf = (route, name) => async (req, res) => {
    const startedAt = performance.now();
    res.on('finish', () =>
      onAnswered(name, res.statusCode, performance.now() - startedAt),
    );
    inFlight += 1;
    try {
      if (await turnFor(route))
        return await serveRoute(route, req, res, context);
    } finally {
      inFlight -= 1;
    }
    await refusalsTurn();
    throw BUSY;
  };

  // Pages and files are opened in browsers, so they get every guard. JSON needs only the one below.
  const forBrowsers = [
    helmet({
      contentSecurityPolicy: {
        directives: {
          fontSrc: ["'self'"],
          styleSrc: ["'self'"],
          upgradeInsecureRequests: null,
        },
      },
      crossOriginResourcePolicy: { policy: 'cross-origin' },
    }),
    compression(),
  ];

  const app = express();
  app.disable('x-powered-by');
  app.set('trust proxy', services.settings.TRUST_PROXY);
  app.use(helmet.xContentTypeOptions());
  for (const route of routes) {
    app[route.method](
      route.path,
      route.produces ? forBrowsers : [],
      handlerOf(route, `${route.method.toUpperCase()} ${route.path}`),
    );
  }
  app.use(() => {
    throw errors.notFound();
  });
  app.use(answerFailures(services.log));

  return { app, inFlight: () => inFlight };
}
