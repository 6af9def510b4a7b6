import { execFile, execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { LOOPBACK, serveOnLoopback } from '../../dev/support/loopback.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

// Debian keeps the server's programs off the PATH.
const searchPath = () => {
  const versions = fs.existsSync(DEBIAN_VERSIONS)
    ? fs.readdirSync(DEBIAN_VERSIONS)
    : [];
  const folders = versions
    .sort((a, b) => b - a)
    .map(version => path.join(DEBIAN_VERSIONS, version, 'bin'));
  return [...folders, process.env.PATH].join(path.delimiter);
};

// PostgreSQL refuses to run as root.
const unprivilegedUser = () => {
  const id = flag => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? { uid: id('-u'), gid: id('-g') } : null;
};

const freePort = async () => {
  const { url, close } = await serveOnLoopback();
  await close();
  return new URL(url).port;
};

/**
 * Starts a PostgreSQL of its own in a temporary folder. `stop` and `start` keep
 * its data and address; `close` removes it.
 */
export async function startPostgres() {
  const dir = fs.mkdtempSync(path.join(os.tmpdir(), 'bayana-postgres-'));
  const user = unprivilegedUser();
  if (user) {
    fs.chownSync(dir, user.uid, user.gid);
  }
  const env = { PATH: searchPath(), PGDATA: path.join(dir, 'data') };
  const run = (program, ...args) =>
    promisify(execFile)(program, args, { ...user, env, cwd: dir });

  await run(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  const port = await freePort();
  const options = `-h ${LOOPBACK} -p ${port} -k ${dir} -c max_connections=300`;

  const start = () =>
    run('pg_ctl', 'start', '--log=server.log', `--options=${options}`);
  const stop = () => run('pg_ctl', 'stop', '--mode=fast');
  await start();

  return {
    url: `postgres://postgres@${LOOPBACK}:${port}/postgres`,
    start,
    stop,
    async restart() {
      await stop();
      await start();
    },
    async close() {
      if (fs.existsSync(path.join(env.PGDATA, 'postmaster.pid'))) {
        await run('pg_ctl', 'stop', '--mode=immediate');
      }
      fs.rmSync(dir, { recursive: true, force: true });
    },
  };
}
