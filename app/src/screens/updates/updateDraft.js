import { receiptFields, updateFields } from '#core/fields.js';

/** `key` is the idempotency key, kept from the first send until its outcome is known. */
export const EMPTY_DRAFT = { text: '', photos: [], receipts: [], key: null };

/** A receipt's inputs are named after its file, so removing one never shifts another's amount. */
export const inputName = (file, name) => `${name}:${file.id}`;

export const rulesFor = ({ receipts }) => ({
  ...updateFields,
  ...Object.fromEntries(
    receipts.flatMap(file =>
      Object.entries(receiptFields).map(([name, rule]) => [
        inputName(file, name),
        rule,
      ]),
    ),
  ),
});

export const bodyOf = clean => ({
  text: clean.text,
  photoKeys: clean.photos.map(({ key }) => key),
  receipts: clean.receipts.map(file => ({
    fileKey: file.key,
    spentTzs: clean[inputName(file, 'spentTzs')],
    note: clean[inputName(file, 'note')],
  })),
});

/** The server's refusal as sentences under the names of the inputs that they concern. */
export const refusedInputs = ({ code, fields = {}, details }, { receipts }) => {
  if (code === 'receipt_duplicate') {
    const file = receipts.filter(({ key }) => key === details.fileKey).pop();
    return { [inputName(file, 'fileKey')]: details.message };
  }
  return Object.fromEntries(
    Object.entries(fields).map(([path, sentence]) => {
      const [list, at, name] = path.split('.');
      if (name) return [inputName(receipts[at], name), sentence];
      return [list === 'photoKeys' ? 'photos' : list, sentence];
    }),
  );
};
