import { parseArgs } from 'node:util';
import { installMissing } from './install.js';

const USAGE = `Usage: npm run dev -- [--empty] [--reset] [--port N] [--data DIR]

  --empty     Start with no demo data, in a data folder of its own
  --reset     Delete the data first, and start afresh
  --port N    The page's port, 4000 by default; the app takes the next one
  --data DIR  Keep the data under DIR instead of dev/data`;

function readFlags() {
  try {
    const { values } = parseArgs({
      options: {
        empty: { type: 'boolean' },
        reset: { type: 'boolean' },
        port: { type: 'string', default: '4000' },
        data: { type: 'string', default: `${import.meta.dirname}/data` },
        help: { type: 'boolean', short: 'h' },
      },
    });
    const port = Number(values.port);
    if (!Number.isInteger(port) || port < 1024 || port > 65_000) {
      throw new Error('--port takes a number from 1024 to 65000.');
    }
    return { ...values, port };
  } catch (error) {
    console.error(`${error.message}\n\n${USAGE}`);
    return process.exit(1);
  }
}

const flags = readFlags();
if (flags.help) {
  console.log(USAGE);
} else {
  installMissing();
  // Imported late, because it needs the packages that were just installed.
  const { runStack } = await import('./stack.js');
  await runStack(flags);
}
