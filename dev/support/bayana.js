import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';
import { until } from './until.js';

const BAYANA = path.resolve(import.meta.dirname, '../../server/cli/bayana.js');

export const runBayana = (args, env) =>
  promisify(execFile)(process.execPath, [BAYANA, ...args], { env });

/** Starts the real `bayana serve`, with its log on this terminal. */
export function serveBayana(env) {
  const url = `http://${env.HOST}:${env.PORT}`;
  const child = spawn(process.execPath, [BAYANA, 'serve'], {
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exited = once(child, 'exit');
  const isHealthy = () =>
    fetch(`${url}/health`).then(
      response => response.ok,
      () => false,
    );
  return {
    url,
    exited,
    healthy: () => until('the server to answer', isHealthy),
    async close() {
      child.kill('SIGTERM');
      await exited;
    },
  };
}
