import { html } from 'lit-html';
import { formatPhone } from '#core/phones.js';
import { copy } from './store.js';

const login = ({ displayName, purpose, phone }) => html`
  <li>
    <div><b>${displayName}</b><small>${purpose}</small></div>
    <button
      class="number"
      title="Copy the number"
      @click=${() => copy(formatPhone(phone))}
    >
      ${formatPhone(phone)}
    </button>
  </li>
`;

export const loginsTab = ({ logins }) => html`
  <h3>Test logins</h3>
  <ul class="rows">
    ${logins.map(login)}
  </ul>
  <p class="hint">
    Click a number to copy it. Any other mobile number opens a new account.
  </p>
  <h3>Follow a donation</h3>
  <ol class="steps">
    <li>Sign in as Demo Donor. The code arrives on the payer's phone.</li>
    <li>Open a campaign here, and the same one in a second window.</li>
    <li>Donate, and approve the prompt on the payer's phone.</li>
    <li>Watch both totals move, then open the receipt.</li>
  </ol>
`;
