import { customAlphabet } from 'nanoid';

const letter = customAlphabet('abcdefghijklmnopqrstuvwxyz', 1);
const lettersAndDigits = customAlphabet(
  'abcdefghijklmnopqrstuvwxyz0123456789',
  23,
);

/** Starts with a letter, so that no spreadsheet reads it as a number or a formula. */
export const newId = () => letter() + lettersAndDigits();

/** For reading aloud: no characters that look alike, and no vowels to spell a word by chance. */
export const newCode = customAlphabet('23456789BCDFGHJKMNPQRSTVWXYZ');
