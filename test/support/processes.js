import { execFile, spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const COMMAND = path.join(
  import.meta.dirname,
  '../../server/cli/bayana.js',
);
const ERROR_LEVEL = 50;

/** Runs `bayana` with only these settings. Resolves to `{code, stdout, stderr}`. */
export const runCommand = (args, env = {}) =>
  new Promise(resolve => {
    execFile(
      process.execPath,
      [COMMAND, ...args],
      { env, maxBuffer: 2 ** 28 },
      (error, stdout, stderr) =>
        resolve({ code: error ? error.code : 0, stdout, stderr }),
    );
  });

/** Runs `bayana serve` as a process of its own. `stop(signal)` resolves to its exit code. */
export async function spawnServer(env, { command = [COMMAND, 'serve'] } = {}) {
  const logLevel =
    env.LOG_LEVEL === 'debug' || env.LOG_LEVEL === 'trace'
      ? env.LOG_LEVEL
      : 'info';
  const child = spawn(process.execPath, command, {
    env: { ...env, LOG_LEVEL: logLevel },
  });
  // So that a run which dies leaves no server behind.
  const kill = () => child.kill('SIGKILL');
  process.on('exit', kill);
  const exited = once(child, 'close').finally(() => process.off('exit', kill));
  const output = [];
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stderr).on('line', line => output.push(line));
    createInterface(child.stdout).on('line', line => {
      output.push(line);
      const logged = JSON.parse(line);
      if (logged.msg === 'listening') resolve(logged.url);
      if (logged.level >= ERROR_LEVEL && env.LOG_LEVEL !== 'silent')
        console.error(line);
    });
    exited.then(() => reject(new Error(output.join('\n'))), reject);
  });
  return {
    url,
    pid: child.pid,
    output: () => output.join('\n'),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/**
 * A server must know its address before it listens, and keep it over a restart. These ports lie
 * below those that the system hands out, so only another test can hold one.
 */
export async function onFreePort(start) {
  for (let triesLeft = 5; ; triesLeft -= 1) {
    try {
      return await start(randomInt(11_000, 32_000));
    } catch (error) {
      if (triesLeft === 0 || !error.message.includes('EADDRINUSE')) throw error;
    }
  }
}
