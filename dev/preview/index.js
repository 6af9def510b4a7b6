import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createServer } from 'vite';
import { startOrigin } from './origin.js';
import { viteConfig } from './viteConfig.js';

/**
 * Serves the app to a browser, reloading it as its code changes. Give the server
 * `url` as its PUBLIC_URL, then pass its address to `forwardTo`.
 */
export const startPreview = async ({ port } = {}) => {
  // Two previews that shared Vite's cache would replace each other's files.
  const scratch = await fs.mkdtemp(path.join(os.tmpdir(), 'bayana-vite-'));
  let vite;
  let origin;
  const close = async () => {
    await vite?.close();
    await origin?.close();
    await fs.rm(scratch, { recursive: true, force: true, maxRetries: 3 });
  };

  try {
    origin = await startOrigin(async server => {
      vite = await createServer({
        ...viteConfig({ development: true }),
        cacheDir: path.join(scratch, 'node_modules/.vite'),
        server: { middlewareMode: true, hmr: { server } },
      });
      return vite.middlewares;
    }, port);
  } catch (error) {
    await close();
    throw error;
  }
  return { ...origin, close };
};
