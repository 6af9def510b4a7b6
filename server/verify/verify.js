import { checkLedger } from '#core/ledger/check.js';
import { totalsOf } from '#core/ledger/totals.js';
import { describeFault, NOT_PROVED, TOTAL_WORDS } from '#core/ledger/words.js';
import { formatNumber, formatTzs } from '#core/money.js';
import { showProgress } from '../cli/index.js';
import { sha256 } from '../sha256.js';
import { CannotCheck } from './CannotCheck.js';
import { openFile } from './fromFile.js';
import { openServer } from './fromServer.js';

export const EXIT = { sound: 0, faulty: 1, unchecked: 2 };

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

async function check(address, options) {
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
    return {
      exitCode: EXIT.faulty,
      report: `FAULT${place}: ${describeFault(fault, 'en')}`,
    };
  }

  const history =
    marks.length > 0
      ? 'The hash seen earlier is still in the ledger.'
      : 'Keep that hash: given as --head later, it exposes a ledger that was rewritten whole.';
  return {
    exitCode: EXIT.sound,
    report: describeSound(chain.head, [history, ...notes]),
  };
}

/** Checks the ledger at an address or in a file, and gives `{exitCode, report}`. */
export const verify = (source, options = {}) =>
  check(source.trim(), options).catch(error => {
    if (!(error instanceof CannotCheck)) throw error;
    return {
      exitCode: EXIT.unchecked,
      report: `Not checked. ${error.message}`,
    };
  });
