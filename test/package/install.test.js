import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { ok, startBayana } from '../support/index.js';

const CHECKOUT = path.join(import.meta.dirname, '../..');

const npm = async (cwd, ...args) =>
  (
    await promisify(execFile)('npm', [...args, '--prefix', cwd], { cwd })
  ).stdout.trim();

const SOURCES = {
  'npm pack': async folder =>
    path.join(
      folder,
      await npm(CHECKOUT, 'pack', '--silent', '--pack-destination', folder),
    ),
  'a git URL': () => `git+${pathToFileURL(CHECKOUT)}`,
};

describe('the server as a package', { concurrency: true }, () => {
  for (const [name, sourceFor] of Object.entries(SOURCES)) {
    test(`installed from ${name}, it takes a donation through to its PDF receipt`, async context => {
      const folder = await mkdtemp(path.join(tmpdir(), 'bayana-install-'));
      context.after(() => rm(folder, { recursive: true, force: true }));
      await npm(folder, 'install', await sourceFor(folder));
      const shipped = await readdir(path.join(folder, 'node_modules/bayana'));
      assert.deepEqual(
        shipped.filter(entry => entry !== 'node_modules').sort(),
        ['README.md', 'core', 'package.json', 'server'],
      );

      const bayana = await startBayana({
        spawn: {
          command: [path.join(folder, 'node_modules/.bin/bayana'), 'serve'],
        },
      });
      try {
        const person = await bayana.signIn();
        const campaign = await bayana.openCampaign(person);
        const donation = await bayana.donate(person, campaign);
        assert.match(
          (
            await ok(person.get(`/donations/${donation.id}/receipt.pdf`))
          ).toString('latin1'),
          /^%PDF.*Inter/s,
        );
        assert.match(
          await ok(bayana.nobody.get(donation.receipt.url)),
          /10,000/,
        );
        assert.ok(
          (await ok(bayana.nobody.get(campaign.shareUrl))).includes(
            campaign.title,
          ),
        );
      } finally {
        await bayana.close();
      }
    });
  }
});
