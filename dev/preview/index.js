import { createServer } from 'vite';
import { startOrigin } from './origin.js';
import { viteConfig } from './viteConfig.js';

/**
 * Serves the app to a browser, reloading it as its code changes. Give the server
 * `url` as its PUBLIC_URL, then pass its address to `forwardTo`.
 */
export const startPreview = async ({ port } = {}) => {
  let vite;
  const origin = await startOrigin(async server => {
    vite = await createServer({
      ...viteConfig({ development: true }),
      server: { middlewareMode: true, hmr: { server } },
    });
    return vite.middlewares;
  }, port).catch(async error => {
    await vite?.close();
    throw error;
  });

  return {
    ...origin,
    async close() {
      await vite.close();
      await origin.close();
    },
  };
};
