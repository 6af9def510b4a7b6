import { html, render } from 'lit-html';
import { loginsTab } from './loginsTab.js';
import { countArmed, misbehaveTab } from './misbehaveTab.js';
import { payerPhone } from './payerPhone.js';
import { collectionsTab, payoutsTab } from './paymentsTabs.js';
import { update, watch } from './store.js';

const countPending = payments =>
  payments.filter(({ status }) => status === 'pending').length;

const TABS = {
  logins: { title: 'Logins', draw: loginsTab, count: () => 0 },
  collections: {
    title: 'Payments',
    draw: collectionsTab,
    count: s => countPending(s.collections),
  },
  payouts: {
    title: 'Payouts',
    draw: payoutsTab,
    count: s => countPending(s.payouts),
  },
  misbehave: { title: 'Misbehave', draw: misbehaveTab, count: countArmed },
};

function tabButton(name, { tab, standIns }) {
  const count = TABS[name].count(standIns);
  return html`<button
    role="tab"
    aria-selected=${name === tab}
    @click=${() => update({ tab: name })}
  >
    ${TABS[name].title}
    ${count > 0 ? html`<span class="badge">${count}</span>` : ''}
  </button>`;
}

function openAtPhoneSize(event) {
  event.preventDefault();
  window.open(event.currentTarget.href, '_blank', 'popup,width=390,height=780');
}

const page = view => html`
  <header>
    <img src="/assets/mark.svg" alt="" />
    <h1>Bayana</h1>
    <p lang="sw">Kila shilingi, bayana</p>
    ${
      view.stopped
        ? html`<span class="mode stopped"
            >Stopped. Run <code>npm run dev</code> to carry on.</span
          >`
        : html`<span class="mode"
            >Development: no real money moves and no text is sent</span
          >`
    }
  </header>
  <main>
    <section class="app">
      <h2>
        The app
        <a href=${view.standIns.appUrl} @click=${openAtPhoneSize}
          >Open a second window</a
        >
      </h2>
      <div class="handset">
        <iframe
          title="Bayana"
          class=${view.appLoaded ? '' : 'launching'}
          @load=${() => update({ appLoaded: true })}
          src=${view.standIns.appUrl}
          allow="clipboard-read; clipboard-write"
        ></iframe>
      </div>
    </section>
    <section class="payer">
      <h2>The payer's phone</h2>
      <div class="handset">${payerPhone(view)}</div>
    </section>
    <section class="controls">
      <h2>Behind the scenes</h2>
      <div class="panel">
        <div role="tablist">
          ${Object.keys(TABS).map(name => tabButton(name, view))}
        </div>
        <div role="tabpanel">${TABS[view.tab].draw(view.standIns)}</div>
      </div>
    </section>
  </main>
  <output ?hidden=${!view.notice}>${view.notice}</output>
`;

watch(view => view.standIns && render(page(view), document.body));
