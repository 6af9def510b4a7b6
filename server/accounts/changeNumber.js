import { logAction } from '../actions/index.js';
import { now } from '../clock.js';
import { isUniqueViolation, write } from '../db/index.js';
import { holdAccount, invalid, refusal } from '../http/index.js';
import { notify } from '../notifications/index.js';
import { redeemCodes, sendCodes } from './codes.js';
import { findAccount, presentUser } from './profile.js';

const phoneTaken = refusal(409, 'phone_taken', {
  en: 'The new number already has a Bayana account. Sign in with it and delete that account first.',
  sw: 'Namba mpya tayari ina akaunti ya Bayana. Ingia kwa namba hiyo na uifute akaunti hiyo kwanza.',
});

/** Both codes agree to this one move, of this account. */
function challengesOf(account, phone) {
  const subject = [account.id, account.phone, phone].join();
  return {
    oldCode: { purpose: 'leaveNumber', phone: account.phone, subject },
    code: { purpose: 'takeNumber', phone, subject },
  };
}

/** Whether the new number has an account is told only to someone who proves that they hold it. */
export async function askToChangeNumber(services, user, { phone, ip }) {
  const account = await findAccount(services.db, user);
  if (phone === account.phone) throw invalid({ phone: { code: 'phone_same' } });
  return sendCodes(services, Object.values(challengesOf(account, phone)), {
    ip,
    language: account.language,
  });
}

export async function setNumber(trx, { id }, phone, { actorId, action }) {
  const [account] = await trx('users')
    .where({ id })
    .update({ phone, phoneChangedAt: now() })
    .returning('*');
  await logAction(trx, { actorId, action, targetId: id });
  await notify(trx, [{ userId: id, type: 'phone.changed', targetId: id }]);
  return account;
}

export async function changeNumber(
  { db, settings },
  user,
  { phone, code, oldCode },
) {
  const outcome = await write(db, async trx => {
    const challenges = challengesOf(await holdAccount(trx, user), phone);
    const refused = await redeemCodes(trx, settings, {
      oldCode: { ...challenges.oldCode, code: oldCode },
      code: { ...challenges.code, code },
    });
    return (
      refused ??
      setNumber(trx, user, phone, {
        actorId: user.id,
        action: 'account.change_number',
      })
    );
  }).catch(error => (isUniqueViolation(error) ? phoneTaken() : error));

  if (outcome instanceof Error) throw outcome;
  return presentUser(outcome);
}
