import { html } from 'lit-html';
import { formatTzs } from '#core/money.js';
import { formatPhone } from '#core/phones.js';
import { act } from './store.js';
import { toggle } from './toggle.js';

const STRAY_TZS = 25_000;

export const countArmed = ({ armed, aggregatorDown, smsDown, nextCallback }) =>
  [...armed, aggregatorDown, smsDown, nextCallback !== 'once'].filter(Boolean)
    .length;

const choice = (label, chosen, onClick) =>
  html`<button aria-pressed=${chosen} @click=${onClick}>${label}</button>`;

const group = (title, buttons) =>
  html`<h3>${title}</h3>
    <div class="choices">${buttons}</div>`;

function callChoice({ call, how, label }, armed) {
  const chosen = armed.some(entry => entry.call === call && entry.how === how);
  return choice(label, chosen, () =>
    act('misbehave', { call, how: chosen ? null : how }),
  );
}

export const misbehaveTab = standIns => html`
  ${toggle('The aggregator is down', 'setAggregatorDown', standIns.aggregatorDown)}
  ${toggle('The SMS gateway is down', 'setSmsDown', standIns.smsDown)}
  ${standIns.callMisbehaviours.map(({ title, choices }) =>
    group(
      title,
      choices.map(each => callChoice(each, standIns.armed)),
    ),
  )}
  ${group(
    'The next callback that you cause',
    Object.entries(standIns.callbackChoices).map(([callback, label]) =>
      choice(label, callback === standIns.nextCallback, () =>
        act('setNextCallback', { callback }),
      ),
    ),
  )}
  ${group(
    'Now',
    html`<button @click=${() => act('collectStray', { amountTzs: STRAY_TZS })}>
      Collect ${formatTzs(STRAY_TZS)} under an unknown reference
    </button>`,
  )}
  <p class="hint">
    Late successes, double charges and reversals are under Payments and Payouts.
    HaloPesa has no name lookup and takes at most
    ${formatTzs(standIns.limits.halopesa.maxTzs)}. No wallet has the number
    ${formatPhone(standIns.phoneWithoutWallet)}.
  </p>
`;
