// Runs before anything is installed, so it imports only Node's own modules.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const thisFile = fileURLToPath(import.meta.url);
const root = path.resolve(thisFile, '../..');

const PACKAGES = [
  {
    dir: root,
    notice:
      "Installing the server's packages. SQLite may compile for a few minutes.",
  },
  { dir: path.join(root, 'app'), notice: "Installing the app's packages." },
];

const readJson = file =>
  fs.existsSync(file) ? JSON.parse(fs.readFileSync(file, 'utf8')) : null;

/** Whether each package that the lockfile requires is there at its version. */
function isUpToDate(dir) {
  const { packages } = readJson(path.join(dir, 'package-lock.json'));
  // npm writes this record last, so an interrupted install has none.
  const installed = readJson(path.join(dir, 'node_modules/.package-lock.json'));
  return Object.entries(packages).every(
    ([place, { version, optional }]) =>
      place === '' ||
      (installed?.packages[place]
        ? installed.packages[place].version === version
        : optional),
  );
}

function install({ dir, notice }) {
  console.log(notice);
  // `npm ci` starts by deleting node_modules, so an existing one is updated.
  const verb = fs.existsSync(path.join(dir, 'node_modules/.package-lock.json'))
    ? 'install --no-save'
    : 'ci';
  const command = `npm ${verb} --include=dev --no-audit --no-fund`;
  const { status } = spawnSync(command, {
    cwd: dir,
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) {
    console.error(`"${command}" failed in ${dir}. Its output is above.`);
    process.exit(1);
  }
}

/** Installs what the server and the app lack, and leaves the rest alone. */
export function installMissing() {
  PACKAGES.filter(({ dir }) => !isUpToDate(dir)).forEach(install);
}

if (process.argv[1] && fs.realpathSync(process.argv[1]) === thisFile) {
  installMissing();
}
