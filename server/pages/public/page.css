:root {
  --navy: #0a3d62;
  --link: #007c8c;
  --money: #047857;
  --muted: #5b6472;
  --border: #e5e7eb;
  --page: #f4f5f7;
  --side: max(1rem, 50vw - 36rem);
  /* Everything grows with a projector's width. */
  font:
    max(100%, 1.25vw) / 1.45 Inter,
    -apple-system,
    Roboto,
    'Segoe UI',
    Arial,
    sans-serif;
}
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  min-width: 0;
}
body {
  background: var(--page);
  color: #111827;
  overflow-wrap: anywhere;
}
a {
  color: var(--link);
}
a:active {
  opacity: 0.7;
}
header {
  display: flex;
  justify-content: space-between;
  padding: 0.25rem var(--side);
  background: var(--navy);
}
header > * {
  display: flex;
  align-items: center;
  gap: 0.25rem;
  min-height: 2.75rem;
  color: #fff;
}
header b {
  font-size: 1.25rem;
}
header img {
  width: 2.25rem;
  margin-left: -0.5rem;
}
footer {
  padding: 1.5rem 1rem 2rem;
  text-align: center;
}
footer,
small {
  display: block;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 400;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.25;
}
h1 a {
  color: inherit;
  text-decoration: none;
}
h2 {
  display: flex;
  justify-content: space-between;
  align-items: center;
  font-size: 1.0625rem;
}
code {
  display: block;
  margin-top: 0.25rem;
  padding: 0.5rem 0.75rem;
  border-radius: 0.5rem;
  background: var(--page);
  color: #111827;
}
li {
  position: relative;
  display: grid;
  grid-template-columns: minmax(6rem, 1fr) auto;
  align-items: baseline;
  gap: 0 0.75rem;
  padding: 0.625rem 0;
  font-size: 0.9375rem;
  border-top: 1px solid var(--border);
}
li p {
  display: contents;
}
li p small {
  grid-column: 1 / -1;
}
li > :last-child {
  grid-area: 1 / 2;
  text-align: right;
  font-variant-numeric: tabular-nums;
}
li a::after {
  content: '';
  position: absolute;
  inset: 0;
}
.top {
  padding: 0.75rem var(--side) 3.5rem;
  color: #fff;
  background:
    radial-gradient(circle at 100% 100%, #0000 5rem, #fff1 0 7rem, #0000 0),
    linear-gradient(var(--navy) 10%, #0a3d6200),
    linear-gradient(100deg, var(--navy) 40%, #15aabf 110%);
}
.cards {
  display: grid;
  gap: 1rem;
  margin-top: -2.5rem;
  padding: 0 var(--side);
}
.narrow {
  --side: max(1rem, 50vw - 17rem);
}
section {
  display: grid;
  gap: 0.75rem;
  padding: 1rem;
  border-radius: 1rem;
  background: #fff;
  box-shadow: 0 2px 10px #0a3d6214;
}
.amount {
  font-size: min(2.25rem, 8.5vw);
  font-weight: 700;
  line-height: 1.1;
  font-variant-numeric: tabular-nums;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}
.actions a {
  flex: auto;
  padding: 0.75rem;
  border: 1px solid var(--border);
  border-radius: 0.75rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.actions .main {
  border-color: var(--money);
  background: var(--money);
  color: #fff;
}
.verdict {
  display: grid;
  justify-items: center;
  gap: 0.5rem;
  padding: 1.25rem 0.5rem;
  border-radius: 0.75rem;
  background: #dcfce7;
  color: #166534;
  text-align: center;
}
.verdict svg {
  width: 3rem;
  border-radius: 50%;
  background: currentColor;
  fill: none;
  stroke: #fff;
  stroke-width: 2;
  stroke-linecap: round;
}
.verdict.undone {
  background: #fee2e2;
}
.undone {
  color: #991b1b;
}
