import { amount, withdrawalFields } from '#core/fields.js';
import { LIMITS } from '#core/limits.js';

export const MIN_WITHDRAWAL_TZS = LIMITS.withdrawalTzs.min;

/** Why no withdrawal of any amount can be asked for now, or null. */
export const obstacleTo = (
  { status, held, hidden },
  { availableTzs, pendingTzs },
) => {
  if (held || hidden) return 'stopped';
  if (availableTzs < 0) return 'overdrawn';
  if (pendingTzs > 0) return 'open';
  if (availableTzs === 0) return 'empty';
  if (availableTzs >= MIN_WITHDRAWAL_TZS) return null;
  return status === 'ended' ? 'remainder' : 'tooLittle';
};

/** `maxTzs` is the most that the wallet's network moves at once, when that is known. */
export const withdrawalRules = ({
  availableTzs,
  maxTzs = LIMITS.withdrawalTzs.max,
}) => ({
  ...withdrawalFields,
  amountTzs: input =>
    withdrawalFields.amountTzs(input).value > availableTzs
      ? { problem: { code: 'amount_over_balance', availableTzs } }
      : amount({ min: MIN_WITHDRAWAL_TZS, max: maxTzs })(input),
});

/**
 * When an amount would leave too little to withdraw later: that `remainderTzs`, and the
 * `betterTzs` that leaves either nothing or enough, if there is one.
 */
export const strandedBy = ({ amountTzs, maxTzs }, availableTzs) => {
  const remainderTzs = availableTzs - amountTzs;
  if (remainderTzs <= 0 || remainderTzs >= MIN_WITHDRAWAL_TZS) return null;
  const betterTzs =
    availableTzs <= maxTzs ? availableTzs : availableTzs - MIN_WITHDRAWAL_TZS;
  return {
    remainderTzs,
    betterTzs: betterTzs >= MIN_WITHDRAWAL_TZS ? betterTzs : null,
  };
};
