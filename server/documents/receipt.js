import { findOwnDonation, presentDonation } from '../donations/index.js';
import { errors } from '../http/index.js';
import { print } from './printer.js';

/** A donor's receipt. It is made to be shared, so it has no phone number and keeps anonymity. */
export async function printReceipt(services, { donationId, user, language }) {
  const { db, settings } = services;
  const row = await findOwnDonation(db, donationId, user);
  const { receipt, amountTzs, network, reference, settledAt, supportContact } =
    presentDonation(settings, row);
  if (!receipt) throw errors.wrongState();

  const donor = await db('users')
    .where({ id: row.donorId })
    .first('displayName', 'language');
  const pdf = await print(services, 'receipt', {
    language: language ?? donor.language,
    title: row.title,
    donorName: row.anonymous ? null : donor.displayName,
    reversedAt: row.reversedAt,
    receipt,
    amountTzs,
    network,
    reference,
    settledAt,
    supportContact,
  });
  return { number: receipt.number, pdf };
}
