import { html } from 'lit-html';
import { act } from './store.js';

export const toggle = (label, action, on) => html`
  <button
    role="switch"
    aria-checked=${on}
    @click=${() => act(action, { on: !on })}
  >
    ${label}
  </button>
`;
