import { html } from 'lit-html';
import { formatTzs } from '#core/money.js';
import { NETWORKS } from '#core/networks.js';
import { formatPhone } from '#core/phones.js';
import { act, copy, ignorePrompt } from './store.js';

const clock = new Intl.DateTimeFormat('en-GB', {
  timeStyle: 'short',
  timeZone: 'Africa/Dar_es_Salaam',
});

const textMessage = ({ to, text, at, code }) => html`
  <li>
    <small
      >To ${formatPhone(to)} <time>${clock.format(new Date(at))}</time></small
    >
    <p>${text}</p>
    ${code ? html`<button class="code" @click=${() => copy(code)}><b>${code}</b> Copy</button>` : ''}
  </li>
`;

const emptyInbox = html`
  <div class="empty">
    <svg viewBox="0 0 48 48" aria-hidden="true">
      <path
        d="M12 9h24a6 6 0 0 1 6 6v13a6 6 0 0 1-6 6H21l-9 7v-7a6 6 0 0 1-6-6V15a6 6 0 0 1 6-6zM15 18h18M15 25h11"
      />
    </svg>
    <b>No messages yet</b>
    <p>
      Sign-in codes and payment prompts arrive here, whichever number they are
      for.
    </p>
  </div>
`;

function prompt({ reference, network, phone, amountTzs, description }) {
  const decline = reason => () => act('decline', { reference, reason });
  return html`
    <div class="scrim">
      <div class="prompt" role="dialog" aria-label="Payment prompt">
        <small>${NETWORKS[network].name} · ${formatPhone(phone)}</small>
        <strong>Pay ${formatTzs(amountTzs)}?</strong>
        <p>${description}<br />Reference ${reference}</p>
        <button class="primary" @click=${() => act('approve', { reference })}>
          Approve
        </button>
        <button @click=${decline('declined')}>Decline</button>
        <button @click=${() => ignorePrompt(reference)}>Ignore</button>
        <button class="quiet" @click=${decline('wrong_pin')}>Wrong PIN</button>
        <button class="quiet" @click=${decline('insufficient_funds')}>
          No funds
        </button>
      </div>
    </div>
  `;
}

export function payerPhone({ standIns: { messages, collections }, ignored }) {
  const waiting = collections.find(
    ({ status, reference }) =>
      status === 'pending' && !ignored.includes(reference),
  );
  return html`
    <div class="screen">
      <div class="status-bar">
        <time>${clock.format(new Date())}</time>
        <svg viewBox="0 0 46 12" aria-hidden="true">
          <path
            d="M0 8h3v4H0zM5 5h3v7H5zM10 3h3v9h-3zM15 0h3v12h-3zM24 1h19v11H24zM44 4h2v5h-2z"
          />
        </svg>
      </div>
      <h3>Messages</h3>
      ${
        messages.length > 0
          ? html`<ul class="messages" tabindex="0" aria-label="Messages">
              ${messages.map(textMessage)}
            </ul>`
          : emptyInbox
      }
      ${waiting ? prompt(waiting) : ''}
    </div>
  `;
}
