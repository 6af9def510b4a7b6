import { newCode } from '../db/index.js';

const CODE_LENGTH = 6;

/** Never all digits, which a phone would offer as a sign-in code when it came in a text. */
export function newCampaignCode() {
  const code = newCode(CODE_LENGTH);
  return /\D/.test(code) ? code : newCampaignCode();
}

export const findCampaignByCode = async (db, code) =>
  code.length === CODE_LENGTH
    ? db('campaigns').where({ code: code.toUpperCase() }).first()
    : undefined;
