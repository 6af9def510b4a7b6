// Runs the test files of each folder or file named:
//   node test/run.js [--postgres] [--preview] [--screenshots FOLDER] PATH...
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { startPostgres } from './support/postgres.js';

const { values, positionals } = parseArgs({
  options: {
    postgres: { type: 'boolean' },
    preview: { type: 'boolean' },
    screenshots: { type: 'string' },
  },
  allowPositionals: true,
});

const testFilesIn = place =>
  fs.statSync(place).isFile()
    ? [place]
    : fs
        .readdirSync(place, { recursive: true })
        .filter(name => name.endsWith('.test.js'))
        .map(name => path.join(place, name));

const picturesScreens = file =>
  fs.readFileSync(file, 'utf8').includes('checkScreen(');

const files = positionals
  .flatMap(testFilesIn)
  .filter(file => !values.screenshots || picturesScreens(file));
// Taking pictures keeps a browser far busier than tapping does.
const mostAtOnce = values.screenshots ? 2 : 4;

const env = { SCREENSHOT_DIR: values.screenshots, ...process.env };
const cleanUps = [];

// Ctrl-C reaches the tests too. Outliving them lets this process clean up.
process.on('SIGINT', () => console.log('Stopping.'));

try {
  if (values.postgres) {
    console.log('Starting a throwaway PostgreSQL.');
    const postgres = await startPostgres();
    cleanUps.push(postgres.close);
    env.TEST_DATABASE_URL = postgres.url;
  }
  if (values.preview) {
    console.log("Building the app's browser preview.");
    const { buildPreview } = await import('./browser/support/previewBuild.js');
    const build = await buildPreview();
    cleanUps.push(build.remove);
    env.TEST_PREVIEW_DIR = build.dir;
  }
  console.log(`Running the tests in ${positionals.join(', ')}.`);
  const options = [
    '--test',
    '--test-reporter=spec',
    // For each file, so that one which hangs fails instead of running for ever.
    '--test-timeout=900000',
    `--test-concurrency=${Math.min(os.availableParallelism(), mostAtOnce)}`,
  ];
  const tests = spawn(process.execPath, [...options, ...files], {
    env,
    stdio: 'inherit',
  });
  const [status] = await once(tests, 'exit');
  process.exitCode = status ?? 1;
} finally {
  await Promise.all(cleanUps.map(cleanUp => cleanUp()));
}
