import assert from 'node:assert/strict';
import { addDays, eastAfricaDate } from '#core/dates.js';
import * as rules from '#core/fields.js';
import { formatTzs } from '#core/money.js';
import { NETWORK_IDS, suggestNetwork } from '#core/networks.js';
import {
  aggregatorSettings,
  openAggregator,
  webhookSettings,
} from '../adapters/aggregator/index.js';
import { readBy } from '../cli/index.js';
import { newReference, WEBHOOK_PATH } from '../networks/index.js';
import { OperatorError } from '../OperatorError.js';
import { readSettings, setting } from '../settings.js';

const QUOTED_TZS = 10_000;

/* A check resolves to what it saw, or throws. */

const harmlessChecks = aggregator => ({
  async networks() {
    const served = (await aggregator.networks()).filter(({ network }) =>
      NETWORK_IDS.includes(network),
    );
    assert.ok(served.length > 0, `none is named ${NETWORK_IDS.join(', ')}`);
    return served
      .map(({ network, maxTzs }) => `${network} to ${formatTzs(maxTzs)}`)
      .join('; ');
  },
  async quote() {
    const [{ network }] = await aggregator.networks();
    const { feeTzs } = await aggregator.quote({
      network,
      amountTzs: QUOTED_TZS,
    });
    assert.ok(feeTzs < QUOTED_TZS, 'the fee is the whole amount');
    return `${formatTzs(feeTzs)} on ${formatTzs(QUOTED_TZS)}`;
  },
  async findPayment() {
    const { reference } = newReference();
    assert.ok(
      (await aggregator.findPayment({ reference })) === null,
      'it found a payment that was never made',
    );
    return 'a reference that was never sent is not found';
  },
  async statement() {
    const { items } = await aggregator.statement({
      date: addDays(eastAfricaDate(), -1),
    });
    return `${items.length} payments on yesterday's first page`;
  },
  async readWebhook() {
    const { reference } = newReference();
    const forged = {
      kind: 'collection',
      reference,
      providerRef: reference,
      status: 'succeeded',
      amountTzs: QUOTED_TZS,
    };
    const payment = await aggregator.readWebhook({
      headers: {},
      body: Buffer.from(JSON.stringify(forged)),
    });
    assert.ok(payment === null, 'it believed an unsigned webhook');
    return 'an unsigned webhook is refused';
  },
});

const lookUpCheck = (aggregator, wallet) => async () => {
  const { supported, accountName } = await aggregator.lookUp(wallet);
  assert.ok(!supported || accountName, 'it knows no such wallet');
  return supported
    ? accountName
    : `none on ${wallet.network}, so staff will check its wallets`;
};

const sendCheck = (aggregator, method, payment) => async () => {
  const request = { ...newReference(), ...payment };
  const { outcome, reason } = await aggregator[method](request);
  assert.ok(outcome === 'taken', `${outcome}: ${reason}`);
  assert.ok(
    (await aggregator[method](request)).outcome !== 'refused',
    'a repeat of a taken reference reads as refused',
  );
  const found = await aggregator.findPayment({ reference: request.reference });
  assert.ok(
    found?.amountTzs === request.amountTzs,
    `${request.reference} was taken, but is not found with its amount`,
  );
  return `${request.reference} was sent twice; see that it reaches the phone once`;
};

async function checkAdapter({
  phone,
  network = phone && suggestNetwork(phone),
  name,
  collect,
  payOut,
}) {
  const movesMoney = Boolean(collect ?? payOut);
  if ((movesMoney || phone) && !(phone && network))
    throw new OperatorError('Name the wallet with --phone and --network.');
  if (payOut && !name)
    throw new OperatorError("Give the wallet's registered name with --name.");

  const settings = readSettings(process.env, [
    aggregatorSettings,
    webhookSettings,
    () => movesMoney && { PUBLIC_URL: setting.baseUrl() },
  ]);
  const aggregator = await openAggregator(settings, process.env);
  const payment = {
    network,
    phone,
    description: 'Bayana check',
    callbackUrl: settings.PUBLIC_URL + WEBHOOK_PATH,
  };
  const checks = {
    ...harmlessChecks(aggregator),
    lookUp: phone && lookUpCheck(aggregator, { network, phone }),
    collect:
      collect &&
      sendCheck(aggregator, 'collect', { ...payment, amountTzs: collect }),
    payOut:
      payOut &&
      sendCheck(aggregator, 'payOut', {
        ...payment,
        amountTzs: payOut,
        accountName: name,
      }),
  };

  for (const [method, check] of Object.entries(checks)) {
    try {
      console.log(
        check
          ? `ok       ${method}: ${await check()}`
          : `skipped  ${method}: see --help`,
      );
    } catch (error) {
      console.log(`FAILED   ${method}: ${error.message}`);
      process.exitCode = 1;
    }
  }
}

export const checkAdapterCommand = program =>
  program
    .command('check-adapter')
    .description(
      'try the configured aggregator, moving no money unless told to',
    )
    .option(
      '--phone <number>',
      'a wallet of your own, to look up',
      readBy(rules.phone),
    )
    .option(
      '--network <network>',
      'its network, if not the one that the number suggests',
      readBy(rules.network),
    )
    .option(
      '--name <name>',
      'its registered name, for --pay-out',
      readBy(rules.name),
    )
    .option(
      '--collect <amount>',
      'prompt it to pay this much real money',
      readBy(rules.donationFields.amountTzs),
    )
    .option(
      '--pay-out <amount>',
      'send it this much real money',
      readBy(rules.donationFields.amountTzs),
    )
    .action(checkAdapter);
