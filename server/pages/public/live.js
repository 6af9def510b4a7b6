// Donations are drawn from the socket's frames. For anything rarer, the page is fetched again.

const ROWS = 8;
const find = selector => document.querySelector(selector);
const findAll = selector => [...document.querySelectorAll(selector)];
const tzs = amount => `TSh ${amount.toLocaleString('en')}`;
const time = new Intl.DateTimeFormat(`${document.documentElement.lang}-TZ`, {
  timeZone: 'Africa/Dar_es_Salaam',
  dateStyle: 'medium',
  timeStyle: 'short',
});

// Frames that come while the page is being fetched may be newer than it, and are shown again.
let framesMeanwhile = null;
let failures = 0;

function showTotals(totals) {
  for (const figure of findAll('[data-total]'))
    figure.textContent = tzs(totals[figure.dataset.total]);
  find('[data-donors]').textContent = totals.donorCount.toLocaleString('en');
  find('[data-hash]').textContent = totals.hash;
  find('progress')?.setAttribute('value', totals.raisedTzs);

  const parts = { ...totals, spentTzs: totals.spentTzs - totals.spentAheadTzs };
  for (const figure of findAll('b[data-part]'))
    figure.textContent = tzs(parts[figure.dataset.part]);
  const wholeTzs = totals.raisedTzs - Math.min(0, totals.availableTzs) || 1;
  let x = 0;
  for (const part of findAll('rect[data-part]')) {
    const width = (Math.max(0, parts[part.dataset.part]) * 100) / wholeTzs;
    part.setAttribute('x', `${x}%`);
    part.setAttribute('width', `${width}%`);
    x += width;
  }
}

function element(tag, ...children) {
  const made = document.createElement(tag);
  made.append(...children);
  return made;
}

function addRow(list, title, detail, amountTzs) {
  const words = element('p', title, element('small', detail));
  const row = element('li', words, element('b', tzs(amountTzs)));
  row.className = 'new';
  list.prepend(row);
  list.children[ROWS]?.remove();
}

function showDonation({ seq, donorName, amountTzs, at }) {
  const [feed, entries] = findAll('#feed, #entries');
  const when = time.format(new Date(at));
  addRow(feed, donorName ?? feed.dataset.anonymous, when, amountTzs);
  addRow(entries, entries.dataset.donation, `#${seq} · ${when}`, amountTzs);
  findAll('.no-donations').forEach(note => note.remove());
}

function show(frame) {
  if (framesMeanwhile?.push(frame) > 100) framesMeanwhile.shift();
  const { type, totals, status, donations = [] } = frame;
  const page = find('main').dataset;
  const added = totals.seq - page.seq;
  // A page that was fetched while its campaign was paused has no feed.
  const fresh = donations.filter(({ seq }) => seq > page.seq && find('#feed'));
  if (added > 0) {
    showTotals(totals);
    fresh.reverse().forEach(showDonation);
    page.seq = totals.seq;
  }
  if (
    (type === 'snapshot' && added > fresh.length) ||
    (added > 0 && fresh.length === 0) ||
    (status && status !== page.status) ||
    ['ledger.changed', 'update.posted'].includes(type)
  )
    refresh();
}

async function refresh() {
  if (framesMeanwhile) return;
  framesMeanwhile = [];
  // A crowd of watchers should not all ask in the same instant.
  await new Promise(resolve => setTimeout(resolve, Math.random() * 2000));
  const frames = (framesMeanwhile = []);
  try {
    const response = await fetch(location.href);
    if (response.status === 404) location.reload();
    const page = new DOMParser().parseFromString(
      await response.text(),
      'text/html',
    );
    if (response.ok) find('main').replaceWith(page.querySelector('main'));
    else setTimeout(refresh, 5000);
  } catch {
    // No signal. The socket's next try asks again.
  }
  framesMeanwhile = null;
  frames.forEach(show);
}

function connect() {
  const url = new URL(find('main').dataset.live, location.href);
  const socket = new WebSocket(url.href.replace('http', 'ws'));
  let silence;
  const retry = () => {
    clearTimeout(silence);
    socket.onclose = socket.onmessage = null;
    socket.close();
    document.body.classList.remove('connected');
    if (failures > 0) refresh();
    failures += 1;
    setTimeout(connect, Math.min(failures, 5) * (1 + Math.random()) * 1000);
  };
  // The server answers any message, so no answer means a dead connection.
  const testLine = () => {
    socket.send('?');
    silence = setTimeout(retry, 15_000);
  };
  socket.onclose = retry;
  socket.onmessage = ({ data }) => {
    failures = 0;
    clearTimeout(silence);
    silence = setTimeout(testLine, 45_000);
    document.body.classList.add('connected');
    show(JSON.parse(data));
  };
}

connect();
