import { sha256 as digest } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { checkLedger } from '#core/ledger/check.js';
import { readLedger } from '../../services/ledgerService';
import { ownReceipts } from '../../store/ownReceipts';
import { userStorage } from '../../store/userStorage';

const FETCHED_AT_ONCE = 500;
// Few enough for a cheap phone to hash between two redraws.
const HASHED_AT_ONCE = 50;

const nameFor = campaignId => `ledger-check:${campaignId}`;

const sha256 = text => bytesToHex(digest(utf8ToBytes(text)));

const letScreenRespond = () => new Promise(resolve => setTimeout(resolve, 0));

/** Fetches in large pages, which saves requests, and hands them to the checker in small ones. */
const pageReader = (campaignId, signal) => {
  let fetched = { items: [] };
  return async after => {
    if (signal?.aborted) throw new Error('The check was stopped.');
    if (fetched.items.length === 0) {
      const limit = FETCHED_AT_ONCE;
      fetched = await readLedger(campaignId, { after, limit, signal });
    }
    const items = fetched.items.splice(0, HASHED_AT_ONCE);
    const hasMore = fetched.items.length > 0 || Boolean(fetched.nextCursor);
    return {
      items,
      totals: fetched.totals,
      nextCursor: hasMore ? 'more' : null,
    };
  };
};

/**
 * What this phone knows of a ledger: the checker's `remembered`, and the `verdict` of the last
 * check that ran to its end, as `{at, fault, seq, hash, fromSeq, receiptCount}`.
 */
export const lastCheck = async campaignId =>
  (await userStorage.get(nameFor(campaignId))) ?? {};

/** Holds a ledger against the last check, the user's receipts and the `totals` on screen. */
export const runCheck = async (campaignId, { totals, signal, onProgress }) => {
  const before = await lastCheck(campaignId);
  const marks = await ownReceipts(campaignId, signal);
  const fromSeq = before.remembered?.head.seq ?? 0;
  const known = { ...before };

  try {
    const { head, fault, remembered } = await checkLedger({
      campaignId,
      sha256,
      readPage: pageReader(campaignId, signal),
      remembered: before.remembered,
      marks,
      claims: [totals],
      onProgress: progress => {
        known.remembered = progress.remembered;
        onProgress?.(progress);
        return letScreenRespond();
      },
    });
    known.remembered = remembered;
    known.verdict = {
      at: Date.now(),
      fault,
      seq: head.seq,
      hash: head.hash,
      fromSeq,
      receiptCount: marks.length,
    };
    return known;
  } finally {
    // A check that is stopped, or loses its signal, goes on from where it was.
    await userStorage.set(nameFor(campaignId), known);
  }
};
