// Takes away what Hermes lacks, so that code relying on it fails here as it would on a phone.
const INTL_IN_HERMES = [
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'getCanonicalLocales',
];

for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!INTL_IN_HERMES.includes(name)) {
    delete Intl[name];
  }
}
delete globalThis.structuredClone;
delete Crypto.prototype.subtle;
delete Array.prototype.toSorted;
