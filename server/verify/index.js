import { checkLedger } from '#core/ledger/check.js';
import { totalsOf } from '#core/ledger/totals.js';
import { describeFault, NOT_PROVED, TOTAL_WORDS } from '#core/ledger/words.js';
import { formatNumber, formatTzs } from '#core/money.js';
import { showProgress } from '../cli/index.js';
import { sha256 } from '../sha256.js';
import { CannotCheck } from './CannotCheck.js';
import { openFile } from './fromFile.js';
import { openServer } from './fromServer.js';

const EXIT = { sound: 0, faulty: 1, unchecked: 2 };

/** A hash as it is copied: from a receipt's two lines, or with the address of its QR code. */
function markOf(head) {
  const [, hash] =
    /(?:^|\/r\/)([\da-f]{64})(?:\?|$)/.exec(
      head.replace(/\s/g, '').toLowerCase(),
    ) ?? [];
  if (!hash)
    throw new CannotCheck('--head takes a hash of 64 hexadecimal digits.');
  return { hash };
}

function describeSound(head, notes) {
  const totals = totalsOf(head);
  return [
    `OK: ${formatNumber(head.seq)} ${head.seq === 1 ? 'entry' : 'entries'} checked.`,
    ...Object.entries(TOTAL_WORDS).map(
      ([field, { en }]) => `  ${en.padEnd(22)}${formatTzs(totals[field])}`,
    ),
    `Newest hash: ${head.hash}`,
    ...notes,
    NOT_PROVED.en,
  ].join('\n');
}

async function verify(address, options) {
  const seen = options.head === undefined ? [] : [markOf(options.head)];
  const source = await (/^https?:\/\//i.test(address) ? openServer : openFile)(
    address,
  );
  const marks = [...seen, ...(source.marks ?? [])];

  const advance = showProgress('entries');
  const chain = await checkLedger({
    ...source,
    marks,
    sha256,
    async readPage(after) {
      const page = await source.readPage(after);
      advance(page.items.length);
      return page;
    },
  });
  const { fault = chain.fault, notes } = await source.finish(chain.fault);
  if (fault) {
    const place = fault.seq === null ? '' : ` at seq ${fault.seq}`;
    console.log(`FAULT${place}: ${describeFault(fault, 'en')}`);
    return EXIT.faulty;
  }

  const history =
    marks.length > 0
      ? 'The hash seen earlier is still in the ledger.'
      : 'Keep that hash: given as --head later, it exposes a ledger that was rewritten whole.';
  console.log(describeSound(chain.head, [history, ...notes]));
  return EXIT.sound;
}

export const commands = [
  program =>
    program
      .command('verify')
      .description(
        'check a ledger as an outsider, with no settings or database',
      )
      .argument(
        '<source>',
        "a campaign's share or API address, a receipt's address, or a saved ledger.csv",
      )
      .option('--head <hash>', 'a hash seen earlier, which must still be in it')
      .addHelpText(
        'after',
        '\nExits 0 if the ledger is sound, 1 on a fault, and 2 if it could not be checked.',
      )
      .action(async (source, options) => {
        process.exitCode = await verify(source.trim(), options).catch(error => {
          if (!(error instanceof CannotCheck)) throw error;
          console.error(`Not checked. ${error.message}`);
          return EXIT.unchecked;
        });
      }),
];
