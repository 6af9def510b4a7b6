import { CannotCheck } from './CannotCheck.js';
import { entryOf } from './csvCells.js';
import { entryRowsOf } from './csvRows.js';

/** A saved `ledger.csv` as a source for the check. It is read a row at a time, in flat memory. */
export async function openFile(file) {
  const rows = entryRowsOf(file);
  let next = await rows.next();

  return {
    campaignId: next.done ? null : entryOf(next.value).campaignId,

    async readPage() {
      if (next.done) return { items: [], nextCursor: null };
      const items = [entryOf(next.value)];
      next = await rows.next();
      return { items, nextCursor: next.value?.line };
    },

    /** An entry that is further down was moved, and not dropped. */
    async finish(fault) {
      for (
        ;
        fault?.kind === 'out_of_sequence' && !next.done;
        next = await rows.next()
      ) {
        if (entryOf(next.value).seq === fault.seq)
          throw new CannotCheck(
            `The rows are out of order, as after sorting in a spreadsheet: seq ${fault.seq} is on line ${next.value.line}. Sort them by seq, smallest first.`,
          );
      }
      await rows.return();
      return {
        notes: [
          'Receipt files were not checked: give the campaign’s address for that.',
        ],
      };
    },
  };
}
