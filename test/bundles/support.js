import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const APP = path.join(ROOT, 'app');

export const run = promisify(execFile);

/** Runs React Native's command in app/, with no settings but these. */
export const reactNative = (args, settings) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    cwd: APP,
    env: {
      ...process.env,
      API_URL: undefined,
      PUSH_CHANNEL: undefined,
      ...settings,
    },
    maxBuffer: 2 ** 26,
  });

/** Makes a release bundle and its source map in `folder`, and resolves to the bundle's path. */
export async function bundle(folder, platform, settings) {
  const file = path.join(folder, `${platform}.js`);
  await reactNative(
    [
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      `--bundle-output=${file}`,
      `--sourcemap-output=${file}.map`,
    ],
    settings,
  );
  return file;
}
