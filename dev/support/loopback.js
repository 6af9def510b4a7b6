import { once } from 'node:events';
import { createServer } from 'node:http';

export const LOOPBACK = '127.0.0.1';

/** Serves `handler` on loopback only. `close` also cuts requests left hanging. */
export async function serveOnLoopback(handler, port = 0) {
  const server = createServer(handler);
  // Clients end idle connections first, so none reuses one as it is closed.
  server.keepAliveTimeout = 120_000;
  await once(server.listen(port, LOOPBACK), 'listening');
  return {
    url: `http://${LOOPBACK}:${server.address().port}`,
    close: () =>
      new Promise(resolve => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
