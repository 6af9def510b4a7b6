import { once } from 'node:events';
import { createServer } from 'node:http';
import { createProxyServer } from 'http-proxy-3';
import { APP_PATH } from './viteConfig.js';

/**
 * One loopback origin for the app and the API, since a browser keeps a page from
 * reading another origin and the server, made for phones, sends no CORS headers.
 *
 * `createAppHandler(httpServer)` gives the handler for requests under /app/.
 */
export const startOrigin = async (createAppHandler, port = 0) => {
  const server = createServer();
  const serveApp = await createAppHandler(server);
  const proxy = createProxyServer();
  const sockets = new Set();
  let target;

  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  // With the server away, a phone sees a broken connection, not an error page.
  server.on('request', (request, response) => {
    if (request.url.startsWith(APP_PATH)) {
      serveApp(request, response);
    } else {
      proxy.web(request, response, { target }, () => response.destroy());
    }
  });
  server.on('upgrade', (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    if (!request.url.startsWith(APP_PATH)) {
      proxy.ws(request, socket, head, { target }, () => socket.destroy());
    }
  });
  proxy.on('error', (_error, request) => request.socket.destroy());

  await once(server.listen(port, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  return {
    url,
    appUrl: url + APP_PATH,
    forwardTo(serverUrl) {
      target = serverUrl;
    },
    async close() {
      server.close();
      sockets.forEach(socket => socket.destroy());
      await once(server, 'close');
    },
  };
};
