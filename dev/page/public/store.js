const POLL_MS = 500;
const NOTICE_MS = 3500;

const readIgnored = () => JSON.parse(localStorage.getItem('ignored') ?? '[]');

const view = {
  standIns: null,
  stopped: false,
  appLoaded: false,
  tab: 'logins',
  notice: '',
  ignored: [],
};
let draw;
let noticeTimer;

export function update(changes) {
  draw(Object.assign(view, changes));
}

function announce(notice) {
  clearTimeout(noticeTimer);
  noticeTimer = setTimeout(() => update({ notice: '' }), NOTICE_MS);
  update({ notice });
}

async function refresh() {
  const standIns = await fetch('/state')
    .then(response => response.json())
    .catch(() => null);
  update({
    standIns: standIns ?? view.standIns,
    stopped: !standIns,
    ignored: readIgnored(),
  });
}

export async function watch(drawView) {
  draw = drawView;
  await refresh();
  setInterval(refresh, POLL_MS);
}

const describeCallback = statuses =>
  statuses.length === 0
    ? 'The callback was lost. Bayana will ask about the payment.'
    : `Callback sent. Bayana answered ${statuses.map(status => status || 'nothing').join(', then ')}.`;

export async function act(action, fields = {}) {
  const response = await fetch(`/actions/${action}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(fields),
  });
  const { problem, statuses } = await response.json();
  if (problem || statuses) {
    announce(problem ?? describeCallback(statuses));
  }
  await refresh();
}

export function ignorePrompt(reference) {
  localStorage.setItem(
    'ignored',
    JSON.stringify([...readIgnored(), reference]),
  );
  update({ ignored: readIgnored() });
}

export async function copy(text) {
  await navigator.clipboard.writeText(text);
  announce(`Copied ${text}`);
}
