import { randomBytes } from 'node:crypto';
import { addDays, eastAfricaDate, startOfDate } from '#core/dates.js';
import { openSavedState } from '../support/savedState.js';
import { collectionFee, defaultLimits, payoutFee } from './tariff.js';

const DEFAULT_ACCOUNT_NAME = 'DEMO ACCOUNT HOLDER';

const now = () => new Date().toISOString();

const newProviderRef = () =>
  `MM${randomBytes(7).toString('hex').toUpperCase()}`;

/** A record cut down to the protocol's payment. */
export function asPayment(record) {
  const { kind, reference, providerRef, status } = record;
  const { amountTzs, feeTzs, reason, at } = record;
  return {
    kind,
    reference,
    providerRef,
    status,
    amountTzs,
    feeTzs,
    reason,
    at,
  };
}

/**
 * The stand-in's truthful record: the payments it took, and every movement of
 * money, whatever it went on to tell the server about them.
 */
export function openBook(stateFile) {
  const { state, save } = openSavedState(stateFile, {
    payments: [],
    movements: [],
    limits: defaultLimits(),
    accountNames: {},
  });
  const byReference = new Map(state.payments.map(p => [p.reference, p]));
  const charges = new Map(state.movements.map(m => [m.providerRef, m]));

  function get(reference) {
    const record = byReference.get(reference);
    if (!record) {
      throw new Error(`The aggregator never took a payment ${reference}`);
    }
    return record;
  }

  function move(record, movement) {
    state.movements.push(movement);
    charges.set(movement.providerRef, movement);
    // A second charge is a movement of its own and leaves the payment as it was.
    if ([null, movement.providerRef].includes(record.providerRef)) {
      Object.assign(record, movement, { reason: undefined });
    }
    save();
    return { ...movement };
  }

  function charge(record, { amountTzs = record.amountTzs, ...options }) {
    const feeOf = record.kind === 'payout' ? payoutFee : collectionFee;
    return move(record, {
      kind: record.kind,
      reference: record.reference,
      providerRef: newProviderRef(),
      status: 'succeeded',
      amountTzs,
      feeTzs: options.feeTzs ?? feeOf(amountTzs),
      at: options.at ?? now(),
    });
  }

  function expectStatus(record, ...statuses) {
    if (!statuses.includes(record.status)) {
      throw new Error(`Payment ${record.reference} is ${record.status}`);
    }
    return record;
  }

  return {
    state,
    get,
    find: reference => byReference.get(reference),

    take(kind, request) {
      const at = now();
      const record = {
        ...request,
        kind,
        requestedTzs: request.amountTzs,
        providerRef: null,
        status: 'pending',
        takenAt: at,
        at,
      };
      state.payments.push(record);
      byReference.set(record.reference, record);
      save();
      return record;
    },

    succeed: (reference, options) =>
      charge(expectStatus(get(reference), 'pending', 'failed'), options),

    chargeAgain: (reference, options) =>
      charge(expectStatus(get(reference), 'succeeded'), options),

    fail(reference, reason) {
      const record = expectStatus(get(reference), 'pending');
      Object.assign(record, { status: 'failed', reason, at: now() });
      save();
      return asPayment(record);
    },

    reverse(reference, { providerRef, at = now() }) {
      const record = get(reference);
      const moved = charges.get(providerRef ?? record.providerRef);
      if (moved?.reference !== reference) {
        throw new Error(`Payment ${reference} has no such charge to reverse`);
      }
      expectStatus(moved, 'succeeded');
      return move(record, { ...moved, status: 'reversed', at });
    },

    /** A line for each charge that moved on that day, as it stood at its close. */
    statement(date = eastAfricaDate()) {
      const [from, to] = [date, addDays(date, 1)].map(startOfDate);
      const ofDay = state.movements.filter(({ at }) => at >= from && at < to);
      return [...new Map(ofDay.map(m => [m.providerRef, m])).values()];
    },

    /** Null when no wallet has this number. */
    accountName: phone =>
      Object.hasOwn(state.accountNames, phone)
        ? state.accountNames[phone]
        : DEFAULT_ACCOUNT_NAME,

    setWallet(phone, accountName) {
      state.accountNames[phone] = accountName;
      save();
    },

    setLimits(network, limits) {
      Object.assign(state.limits[network], limits);
      save();
    },
  };
}
