import { randomInt } from 'node:crypto';
import { InvalidArgumentError, program } from 'commander';
import { formatNumber, formatTzs } from '#core/money.js';
import { simulate } from './simulate.js';

function wholeNumber(text) {
  if (!/^[1-9]\d{0,8}$/.test(text))
    throw new InvalidArgumentError('It takes a whole number above 0.');
  return Number(text);
}

const { events, seed = randomInt(1, 1e9) } = program
  .name('npm run simulate --')
  .description(
    'Plays payments that go wrong against the real server. Set TEST_DATABASE_URL for PostgreSQL.',
  )
  .option('--events <count>', 'how many events to play', wholeNumber, 10_000)
  .option(
    '--seed <number>',
    'repeats the stories of an earlier run',
    wholeNumber,
  )
  .parse()
  .opts();

const database = process.env.TEST_DATABASE_URL ? 'PostgreSQL' : 'SQLite';
console.log(
  `Simulating ${formatNumber(events)} events on ${database}, with seed ${seed}.`,
);

try {
  const outcome = await simulate({
    seed,
    events,
    onProgress: played => console.log(`  ${formatNumber(played)} played`),
  });
  for (const [name, count] of Object.entries(outcome.tally).sort()) {
    console.log(`${formatNumber(count).padStart(9)}  ${name}`);
  }
  console.log(
    `Clean after ${Math.round(process.uptime())} s: ${formatNumber(outcome.events)} events, ${formatNumber(outcome.entries)} ledger entries,`,
    `${formatTzs(outcome.raisedTzs)} raised, and ${formatNumber(outcome.exceptions)} exceptions, each with a cause.`,
  );
} catch (error) {
  console.error(`${error.cause?.message ?? ''}\n\n${error.message}`);
  process.exitCode = 1;
}
