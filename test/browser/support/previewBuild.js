import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { build } from 'vite';
import { viteConfig } from '../../../dev/preview/viteConfig.js';

/** Builds the preview into a temporary folder, so that an edit never reloads a page under test. */
export async function buildPreview() {
  const dir = await fs.mkdtemp(path.join(os.tmpdir(), 'bayana-preview-'));
  const remove = () => fs.rm(dir, { recursive: true, force: true });
  try {
    const config = viteConfig({ development: false });
    await build({
      ...config,
      build: {
        outDir: dir,
        // So that a page error names its function.
        minify: false,
        reportCompressedSize: false,
        rolldownOptions: {
          // session.js lets a test start signed in.
          input: {
            index: path.join(config.root, 'index.html'),
            session: path.join(config.root, '../../app/src/store/session.js'),
          },
          preserveEntrySignatures: 'exports-only',
          output: { entryFileNames: '[name].js' },
        },
      },
    });
  } catch (error) {
    await remove();
    throw error;
  }
  return { dir, remove };
}
