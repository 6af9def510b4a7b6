import { replay } from './chain.js';
import { differingTotals, EMPTY_HEAD, ZERO_HASH } from './totals.js';

/**
 * @typedef {{hash: string, seq?: number, amountTzs?: number}} Mark an entry seen earlier, such as
 *   the one on a donor's receipt, which the ledger must still hold
 * @typedef {{kind: string, seq: ?number}} Fault `describeFault` words it
 * @typedef {{head: object, confirmed: string[]}} Remembered where a check ended, and the hashes of
 *   the marks that it found on the way
 */

const NOTHING_REMEMBERED = { head: EMPTY_HEAD, confirmed: [] };

function faultInClaim(head, claim) {
  if (claim.hash !== head.hash) return { kind: 'rewritten', seq: head.seq };
  const [difference] = differingTotals(head, claim);
  return difference && { kind: 'totals_differ', seq: head.seq, ...difference };
}

function faultInMark({ seq, hash, amountTzs }, mark) {
  if (mark.hash !== hash) return { kind: 'rewritten', seq };
  const isAsSeen =
    (mark.seq ?? seq) === seq && (mark.amountTzs ?? amountTzs) === amountTzs;
  return isAsSeen ? null : { kind: 'receipt_differs', seq };
}

/** A replay that ticks off each mark and claim as it passes. Both steps return the first fault. */
function startReplay(start, marks, chain) {
  const unseen = new Set(marks);
  const claims = new Set();
  let head = start;

  function tickOff(waiting, isDue, faultIn) {
    for (const item of waiting) {
      const fault = isDue(item) && waiting.delete(item) && faultIn(item);
      if (fault) return fault;
    }
    return null;
  }

  const faultInClaims = () =>
    tickOff(
      claims,
      claim => claim.seq === head.seq,
      claim => faultInClaim(head, claim),
    );

  const faultInMarks = entry =>
    tickOff(
      unseen,
      mark => mark.seq === entry.seq || mark.hash === entry.hash,
      mark => faultInMark(entry, mark),
    );

  return {
    head: () => head,
    hasSeen: mark => !unseen.has(mark),
    expect: claim => claims.add(claim),

    add(entries) {
      let fault = faultInClaims();
      for (const entry of entries) {
        if (fault) break;
        ({ head, fault } = replay(head, [entry], chain));
        fault = fault ?? faultInMarks(entry) ?? faultInClaims();
      }
      return fault;
    },

    finish() {
      const missed = [...unseen, ...claims];
      if (missed.some(({ seq }) => seq > head.seq))
        return { kind: 'cut_short', seq: head.seq + 1 };
      return missed.length > 0 ? { kind: 'hash_absent', seq: null } : null;
    },
  };
}

/** Goes on from the remembered head, unless something that must be compared lies behind it. */
function planCheck({ head, confirmed }, marks, claims) {
  const newMarks = marks.filter(
    ({ hash }) => hash !== ZERO_HASH && !confirmed.includes(hash),
  );
  const mustGoBack =
    newMarks.some(({ seq }) => seq <= head.seq) ||
    claims.some(({ seq }) => seq < head.seq);
  return mustGoBack
    ? { start: EMPTY_HEAD, toFind: [...newMarks, head] }
    : { start: head, toFind: newMarks };
}

/**
 * Checks a ledger as an outsider, for the phone and `bayana verify` alike.
 *
 * @param {object} check
 * @param {(afterSeq: number) => Promise<{items: object[], nextCursor: ?string, totals?: object}>}
 *   check.readPage gives the entries that follow, as the ledger route does
 * @param {?Remembered} [check.remembered] from the last check, so that only what is new is read
 * @param {Mark[]} [check.marks]
 * @param {object[]} [check.claims] totals that were shown, each with its `seq` and `hash`
 * @param {(progress: {seq: number, lastSeq: number, remembered: Remembered}) => any}
 *   [check.onProgress] awaited after each sound page. A stopped check can go on from `remembered`
 * @returns {Promise<{head: object, fault: ?Fault, remembered: Remembered}>} a fault leaves
 *   `remembered` as it was, since that is the evidence
 */
export async function checkLedger({
  campaignId,
  sha256,
  readPage,
  remembered,
  marks = [],
  claims = [],
  onProgress,
}) {
  const before = remembered ?? NOTHING_REMEMBERED;
  const { start, toFind } = planCheck(before, marks, claims);
  const run = startReplay(start, toFind, { campaignId, sha256 });
  const failed = fault => ({ head: run.head(), fault, remembered: before });
  const soFar = () => {
    const head = run.head();
    const confirmed = marks.filter(run.hasSeen).map(({ hash }) => hash);
    return head.seq < before.head.seq ? before : { head, confirmed };
  };

  let page = await readPage(start.seq);
  // A busy ledger keeps growing, so the check ends where the ledger did when it began.
  const lastSeq = page.totals?.seq ?? Infinity;
  if (lastSeq < start.seq)
    return failed({ kind: 'cut_short', seq: lastSeq + 1 });
  [...claims, page.totals].filter(Boolean).forEach(run.expect);

  for (;;) {
    const fault = run.add(page.items);
    if (fault) return failed(fault);
    const { seq } = run.head();
    await onProgress?.({
      seq: Math.min(seq, lastSeq),
      lastSeq,
      remembered: soFar(),
    });
    if (!page.nextCursor || page.items.length === 0 || seq >= lastSeq) break;
    page = await readPage(seq);
  }

  const fault = run.finish();
  return fault
    ? failed(fault)
    : { head: run.head(), fault, remembered: soFar() };
}
