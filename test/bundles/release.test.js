import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { APP, bundle, ROOT, run } from './support.js';

const API_URL = 'https://api.bayana.test';
const MOST_BYTES = 2_600_000;
const HERMES_MAGIC = 'c61fbc03c103191f';
const HERMES_BUILD = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
}[process.platform];
const HERMES = path.join(
  APP,
  'node_modules/hermes-compiler/hermesc',
  HERMES_BUILD,
  'hermesc',
);
const SHIPPED =
  /^(core\/|app\/(src\/|node_modules\/|App\.jsx$|index\.js$|app\.json$))/;

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'bayana-bundles-'));
after(() => fs.rmSync(folder, { recursive: true }));

for (const platform of ['android', 'ios']) {
  test(`the ${platform} release bundle`, async t => {
    const file = await bundle(folder, platform, { API_URL: `${API_URL}/` });
    const code = fs.readFileSync(file, 'utf8');
    const sources = JSON.parse(fs.readFileSync(`${file}.map`))
      .sources.filter(source => path.isAbsolute(source))
      .map(source => path.relative(ROOT, source).replaceAll(path.sep, '/'));

    await t.test(
      'holds the app and core, and nothing from dev/ or the preview',
      () => {
        assert.ok(sources.includes('app/App.jsx'));
        assert.ok(sources.some(source => source.startsWith('core/')));
        assert.deepEqual(
          sources.filter(
            source =>
              !SHIPPED.test(source) || /react-(native-web|dom)\//.test(source),
          ),
          [],
        );
      },
    );

    // The three @tanstack packages each bring a copy unless their versions match.
    await t.test("holds one copy of react-query's core", () => {
      assert.equal(
        sources.filter(source =>
          /query-core\/.*\/queryClient\.js$/.test(source),
        ).length,
        1,
      );
    });

    await t.test('talks to API_URL', () => {
      assert.ok(code.includes(`"${API_URL}"`));
    });

    await t.test('is at most 2.6 MB', () => {
      const { size } = fs.statSync(file);
      t.diagnostic(`${platform}: ${size} bytes of JavaScript`);
      assert.ok(size <= MOST_BYTES, `${size} bytes`);
    });

    const skip =
      process.platform === 'linux' &&
      process.arch !== 'x64' &&
      'Hermes ships no compiler for this processor';
    await t.test('compiles to Hermes bytecode', { skip }, async () => {
      await run(HERMES, [
        '-emit-binary',
        '-O',
        '-w',
        '-out',
        `${file}.hbc`,
        file,
      ]);
      assert.equal(
        fs.readFileSync(`${file}.hbc`).toString('hex', 0, 8),
        HERMES_MAGIC,
      );
    });
  });
}

// These come after a good bundle, so they also show that Metro's cache lets none through.
for (const [name, settings, reason] of [
  ['without API_URL', {}, /API_URL is not set/],
  [
    'with an API_URL that is no address',
    { API_URL: 'api.bayana.test' },
    /must be a web address/,
  ],
  [
    'with a plain HTTP API_URL',
    { API_URL: 'http://api.bayana.test' },
    /must start with https/,
  ],
  [
    'with the polling PushChannel',
    { API_URL, PUSH_CHANNEL: '../dev/push/pollingChannel.js' },
    /cannot name a module in dev/,
  ],
]) {
  test(`a release refuses to bundle ${name}`, () =>
    assert.rejects(bundle(folder, 'android', settings), ({ stdout, stderr }) =>
      reason.test(stdout + stderr),
    ));
}
