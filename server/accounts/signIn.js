import { logAction } from '../actions/index.js';
import { now } from '../clock.js';
import { newId, write } from '../db/index.js';
import { notify } from '../notifications/index.js';
import { redeemCodes, sendCodes } from './codes.js';
import { presentUser } from './profile.js';
import { issueTokens } from './tokens.js';

export async function sendSignInCode(services, { phone, ip, language }) {
  const account = await services.db('users').where({ phone }).first('language');
  return sendCodes(services, [{ purpose: 'signIn', phone }], {
    ip,
    language: account?.language ?? language,
  });
}

async function addDevice(trx, settings, { phone, deviceName, language }) {
  const createdAt = now();
  const newcomer = { id: newId(), createdAt, phone, language };
  // One statement finds or makes the account and holds its row, so a sign-in cannot slip past a
  // deletion or a move that is signing every device out.
  const [account] = await trx('users')
    .insert(newcomer)
    .onConflict('phone')
    .merge(['phone'])
    .returning('*');

  const userId = account.id;
  const id = newId();
  await trx('devices').insert({
    id,
    createdAt,
    userId,
    name: deviceName,
    lastSeenAt: createdAt,
  });
  await logAction(trx, { actorId: userId, action: 'device.add', targetId: id });
  if (userId !== newcomer.id)
    await notify(trx, [{ userId, type: 'device.added', targetId: id }]);

  return {
    ...(await issueTokens(trx, settings, id)),
    user: presentUser(account),
  };
}

export async function signIn({ db, settings }, { phone, code, ...device }) {
  const outcome = await write(db, async trx => {
    const refused = await redeemCodes(trx, settings, {
      code: { purpose: 'signIn', phone, code },
    });
    return refused ?? addDevice(trx, settings, { phone, ...device });
  });
  if (outcome instanceof Error) throw outcome;
  return outcome;
}
