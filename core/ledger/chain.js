import { applyEntry, ENTRY_TYPES } from './totals.js';

/**
 * @typedef {object} Entry
 * @property {string} campaignId
 * @property {number} seq counts from 1, with no gaps
 * @property {string} type a key of ENTRY_TYPES
 * @property {number} amountTzs
 * @property {string} ref the id of its donation, withdrawal or receipt
 * @property {string} at
 * @property {?string} fileSha256 the digest of the file, on a receipt
 * @property {string} prevHash
 * @property {string} hash
 *
 * @typedef {(text: string) => string} Sha256 lower-case hex; the phone and the server bring their own
 */

export const ENTRY_FIELDS = [
  'campaignId',
  'seq',
  'type',
  'amountTzs',
  'ref',
  'at',
  'fileSha256',
  'prevHash',
  'hash',
];

const KNOWN_TYPES = new Set(Object.keys(ENTRY_TYPES));

export function hashEntry(entry, sha256) {
  const { prevHash, campaignId, seq, type, amountTzs, ref, at, fileSha256 } =
    entry;
  return sha256(
    `${prevHash}|${campaignId}|${seq}|${type}|${amountTzs}|${ref}|${at}|${fileSha256 ?? ''}`,
  );
}

/** The entry that records a movement on top of a head. */
export function nextEntry(
  head,
  { campaignId, type, amountTzs, ref, at, fileSha256 = null },
  sha256,
) {
  const entry = {
    campaignId,
    seq: head.seq + 1,
    type,
    amountTzs,
    ref,
    at,
    fileSha256,
    prevHash: head.hash,
  };
  entry.hash = hashEntry(entry, sha256);
  return entry;
}

function faultIn(entry, head, campaignId, sha256) {
  if (entry.seq !== head.seq + 1) return 'out_of_sequence';
  if (entry.campaignId !== campaignId) return 'other_campaign';
  if (
    !KNOWN_TYPES.has(entry.type) ||
    !Number.isSafeInteger(entry.amountTzs) ||
    entry.amountTzs <= 0
  ) {
    return 'malformed';
  }
  if (entry.prevHash !== head.hash) return 'broken_link';
  if (entry.hash !== hashEntry(entry, sha256)) return 'altered';
  return null;
}

/**
 * Checks entries, oldest first, on top of a head, so a long ledger can be fed page by page.
 *
 * @returns {{head: object, fault: ?{kind: string, seq: number}}} the last sound head, and the
 *   first fault with the seq that should have come next
 */
export function replay(start, entries, { campaignId, sha256 }) {
  let head = start;
  for (const entry of entries) {
    const kind = faultIn(entry, head, campaignId, sha256);
    if (kind) return { head, fault: { kind, seq: head.seq + 1 } };
    head = applyEntry(head, entry);
  }
  return { head, fault: null };
}
