@font-face {
  font-family: Inter;
  src: url('/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('/assets/fonts/Inter-SemiBold.ttf');
}

:root {
  --navy: #0a3d62;
  --teal: #15aabf;
  --link: #007c8c;
  --green: #047857;
  --ground: #f4f5f7;
  --border: #e5e7eb;
  --text: #111827;
  --muted: #5b6472;
  --lift: 0 24px 60px #04203655;
  --stage-height: clamp(600px, 100vh - 116px, 864px);
}

* {
  box-sizing: border-box;
  margin: 0;
  scrollbar-width: thin;
}

body {
  min-height: 100vh;
  padding: 0 24px 20px;
  font:
    14px/1.45 Inter,
    sans-serif;
  color: white;
  background:
    radial-gradient(
      circle at 96% 4%,
      transparent 220px,
      #ffffff0d 221px 290px,
      transparent 291px
    ),
    radial-gradient(
      circle at 2% 100%,
      transparent 260px,
      #ffffff0d 261px 340px,
      transparent 341px
    ),
    linear-gradient(165deg, var(--navy) 30%, var(--teal) 125%);
}

h1,
h2,
h3,
b,
strong {
  font-weight: 600;
}
ul,
ol {
  padding: 0;
  list-style: none;
}
small {
  display: block;
  font-size: 12px;
  color: var(--muted);
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  max-width: 1230px;
  min-height: 64px;
  margin: auto;
}
header img {
  width: 32px;
}
header h1 {
  font-size: 22px;
}
header p,
h2 a {
  color: #bfe9f0;
}

.mode {
  margin-left: auto;
  padding: 5px 14px;
  border-radius: 16px;
  font-size: 13px;
  background: #ffffff1a;
}
.mode.stopped {
  color: #92400e;
  background: #fef3c7;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 24px;
}
main h2 {
  display: flex;
  justify-content: space-between;
  padding: 0 16px 10px;
  font-size: 13px;
}
h2 a {
  font-weight: 400;
}

button {
  padding: 6px 12px;
  border: 1px solid var(--border);
  border-radius: 99px;
  font: inherit;
  font-size: 13px;
  color: var(--text);
  background: white;
  cursor: pointer;
}
button:hover {
  filter: brightness(0.96);
}
button:active {
  filter: brightness(0.9);
}
:focus-visible {
  outline: 2px solid var(--teal);
  outline-offset: 1px;
}

output {
  position: fixed;
  top: 14px;
  left: 50%;
  padding: 8px 18px;
  border-radius: 12px;
  background: var(--text);
  box-shadow: var(--lift);
  translate: -50%;
}
