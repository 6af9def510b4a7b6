import { html } from 'lit-html';
import { formatTzs } from '#core/money.js';
import { NETWORKS } from '#core/networks.js';
import { formatPhone } from '#core/phones.js';
import { act } from './store.js';
import { toggle } from './toggle.js';

const RESEND = ['Resend callback', 'resend'];
const REVERSE = ['Reverse', 'reverse'];

/** For each kind and status, the buttons as `[label, action, fields]`. */
const MOVES = {
  collection: {
    pending: [
      ['Approve', 'approve'],
      ['Decline', 'decline'],
    ],
    succeeded: [RESEND, ['Charge again', 'chargeAgain'], REVERSE],
    failed: [RESEND, ['Succeed after all', 'approve']],
    reversed: [RESEND],
  },
  payout: {
    pending: [
      ['Pay', 'approve'],
      ['Pay at another fee', 'approveAtOtherFee'],
      ['Fail', 'decline', { reason: 'limit_exceeded' }],
    ],
    succeeded: [RESEND, REVERSE],
    failed: [RESEND, ['Pay after all', 'approve']],
    reversed: [RESEND],
  },
};

function paymentRow({
  kind,
  reference,
  status,
  amountTzs,
  network,
  phone,
  secondCharge,
}) {
  const refund = [
    'Refund second charge',
    'reverse',
    { providerRef: secondCharge },
  ];
  const moves = [...MOVES[kind][status], ...(secondCharge ? [refund] : [])];
  return html`
    <li>
      <div>
        <b>${formatTzs(amountTzs)}</b>
        <small
          >${phone ? `${NETWORKS[network].name} · ${formatPhone(phone)} · ` : ''}${reference}</small
        >
      </div>
      <span class="chip ${status}">${status}</span>
      <div class="choices">
        ${moves.map(([label, action, fields]) => html`<button @click=${() => act(action, { reference, ...fields })}>${label}</button>`)}
      </div>
    </li>
  `;
}

const paymentList = (payments, whenEmpty) =>
  payments.length > 0
    ? html`<ul class="rows">
        ${payments.map(paymentRow)}
      </ul>`
    : html`<p class="hint">${whenEmpty}</p>`;

export const collectionsTab = ({ collections }) => html`
  <h3>What the aggregator was asked to collect</h3>
  ${paymentList(collections, 'Nothing yet. Make a donation in the app.')}
`;

export const payoutsTab = ({ payouts, payoutsQueued }) => html`
  ${toggle('Hold new payouts in a queue', 'setPayoutsQueued', payoutsQueued)}
  <h3>What the aggregator was asked to pay out</h3>
  ${paymentList(payouts, 'Nothing yet. A payout is sent once staff approve a withdrawal.')}
`;
