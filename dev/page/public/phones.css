.handset {
  padding: 10px;
  border-radius: 36px;
  background: #0b1520;
  box-shadow:
    var(--lift),
    inset 0 0 0 1.5px #ffffff2e;
}
.app {
  width: min(410px, 100%);
}
.app .handset {
  height: var(--stage-height);
}
.payer .handset {
  width: 300px;
  height: 600px;
}

.handset > * {
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 26px;
  background: var(--ground);
}

.handset > .launching {
  background: url('/assets/mark.svg') center / 72px no-repeat var(--navy);
}

.screen {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  color: var(--text);
}
.screen h3 {
  padding: 4px 18px 10px;
  font-size: 22px;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 12px 18px 6px;
  font-size: 12px;
  font-weight: 600;
}
.status-bar svg {
  width: 38px;
}

.messages {
  display: grid;
  gap: 10px;
  padding: 0 12px 14px;
  overflow-y: auto;
}
.messages li {
  padding: 10px 12px;
  border-radius: 16px 16px 16px 4px;
  font-size: 13px;
  overflow-wrap: anywhere;
  background: white;
}
.messages li:first-child {
  box-shadow: inset 0 0 0 1.5px var(--teal);
}
.messages small {
  display: flex;
  justify-content: space-between;
  margin-bottom: 4px;
}

.code {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  margin-top: 8px;
  border: 0;
  border-radius: 10px;
  color: var(--navy);
  background: #e3f6f9;
}
.code b {
  font-size: 20px;
  letter-spacing: 3px;
}

.empty {
  display: grid;
  gap: 6px;
  justify-items: center;
  margin: auto;
  padding: 0 28px 60px;
  text-align: center;
}
.empty p {
  font-size: 13px;
  color: var(--muted);
}
.empty svg {
  width: 56px;
  fill: none;
  stroke: var(--teal);
  stroke-width: 2.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.scrim {
  position: absolute;
  inset: 0;
  display: grid;
  align-items: center;
  padding: 14px;
  background: #0b1520b3;
}

.prompt {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  padding: 20px 16px 8px;
  border-radius: 18px;
  text-align: center;
  background: white;
}
.prompt > :is(small, strong, p, .primary) {
  grid-column: span 2;
}
.prompt strong {
  font-size: 22px;
}
.prompt p {
  margin-bottom: 8px;
  font-size: 12px;
  overflow-wrap: anywhere;
  color: var(--muted);
}
.prompt button {
  height: 44px;
  border-radius: 12px;
  font-size: 14px;
  font-weight: 600;
}
.prompt .primary {
  border: 0;
  color: white;
  background: var(--green);
}
.prompt .quiet {
  border: 0;
  font-size: 13px;
  font-weight: 400;
  color: var(--link);
}
