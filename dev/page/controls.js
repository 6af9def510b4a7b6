import { LOGINS, PHONE_WITHOUT_WALLET } from '../logins.js';
import { codeIn } from '../sms/index.js';
import { CALL_MISBEHAVIOURS, CALLBACK_CHOICES } from './misbehaviours.js';

const ROWS_SHOWN = 40;
const SHORTFALL_TZS = 100;
const UNQUOTED_FEE_TZS = 12_000;

const newestFirst = records => records.slice(-ROWS_SHOWN).reverse();

/** What the page shows of the stand-ins, and what its buttons do to them. */
export function createControls({ aggregator, sms }) {
  let nextCallback = 'once';
  let payoutsQueued = false;
  aggregator.autoApprove('payout');

  function takeDelivery(reference) {
    const callback = nextCallback;
    nextCallback = 'once';
    return callback === 'otherAmount'
      ? { amountTzs: aggregator.payment(reference).amountTzs - SHORTFALL_TZS }
      : { callback };
  }

  /** The providerRef of a second charge that has not been refunded. */
  function secondChargeOf({ reference, providerRef }) {
    const latest = new Map(
      aggregator.movements({ reference }).map(m => [m.providerRef, m.status]),
    );
    latest.delete(providerRef);
    return [...latest.keys()].find(ref => latest.get(ref) === 'succeeded');
  }

  const paymentsOf = kind =>
    newestFirst(aggregator.payments({ kind })).map(payment => ({
      ...payment,
      secondCharge: secondChargeOf(payment),
    }));

  const snapshot = () => ({
    logins: Object.values(LOGINS),
    phoneWithoutWallet: PHONE_WITHOUT_WALLET,
    messages: newestFirst(sms.messages()).map(message => ({
      ...message,
      code: codeIn(message.text),
    })),
    collections: paymentsOf('collection'),
    payouts: paymentsOf('payout'),
    limits: aggregator.limits(),
    callMisbehaviours: CALL_MISBEHAVIOURS,
    armed: aggregator.misbehaviours(),
    callbackChoices: CALLBACK_CHOICES,
    nextCallback,
    aggregatorDown: aggregator.isDown(),
    smsDown: sms.isDown(),
    payoutsQueued,
  });

  const actions = {
    approve: ({ reference }) =>
      aggregator.approve(reference, takeDelivery(reference)),
    approveAtOtherFee: ({ reference }) =>
      aggregator.approve(reference, {
        ...takeDelivery(reference),
        feeTzs: UNQUOTED_FEE_TZS,
      }),
    decline: ({ reference, reason }) =>
      aggregator.decline(reference, reason, takeDelivery(reference)),
    reverse: ({ reference, providerRef }) =>
      aggregator.reverse(reference, {
        ...takeDelivery(reference),
        providerRef,
      }),
    chargeAgain: ({ reference }) =>
      aggregator.chargeAgain(reference, takeDelivery(reference)),
    resend: ({ reference }) =>
      aggregator.resend(reference, takeDelivery(reference)),
    collectStray: ({ amountTzs }) => aggregator.collectStray(amountTzs),
    misbehave({ call, how }) {
      aggregator.behave(call);
      if (how) {
        aggregator.misbehave(call, how);
      }
    },
    setNextCallback({ callback }) {
      nextCallback = callback;
    },
    setAggregatorDown: ({ on }) => aggregator.setDown(on),
    setSmsDown: ({ on }) => sms.setDown(on),
    setPayoutsQueued({ on }) {
      payoutsQueued = on;
      aggregator.autoApprove(...(on ? [] : ['payout']));
    },
  };

  return { snapshot, actions };
}
