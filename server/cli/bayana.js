#!/usr/bin/env node
import { program } from 'commander';
import { commands } from '../features.js';
import { description, version } from '../operations/index.js';
import { OperatorError } from '../OperatorError.js';
import { startServer } from '../serve.js';

async function serve() {
  const stopSignal = new Promise(resolve => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
  const { url, services, stop } = await startServer(process.env);
  services.log.info({ url }, 'listening');
  services.log.info({ signal: await stopSignal }, 'stopping');
  await stop();
  // An operator's adapter may hold a connection open, and has no way to be closed.
  process.exit(0);
}

program
  .name('bayana')
  .description(description)
  .version(version)
  .showHelpAfterError();
program
  .command('serve')
  .description('migrate the database, then serve the API and run the jobs')
  .action(serve);
commands.forEach(addCommand => addCommand(program));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
