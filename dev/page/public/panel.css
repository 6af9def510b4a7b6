.controls {
  flex: 1 1 360px;
  max-width: 472px;
}

.panel {
  display: flex;
  flex-direction: column;
  max-height: var(--stage-height);
  min-height: 600px;
  overflow: hidden;
  border-radius: 20px;
  color: var(--text);
  background: white;
  box-shadow: var(--lift);
}
.panel h3 {
  margin: 18px 0 8px;
  font-size: 14px;
}

[role='tablist'] {
  display: flex;
  flex-wrap: wrap;
  gap: 2px;
  padding: 12px;
  border-bottom: 1px solid var(--border);
}
[role='tab'] {
  flex: auto;
  padding: 9px 10px;
  border: 0;
  font-weight: 600;
  color: var(--muted);
}
[role='tabpanel'] {
  padding: 0 20px 20px;
  overflow-y: auto;
}
[aria-selected='true'],
[aria-pressed='true'] {
  border-color: var(--navy);
  color: white;
  background: var(--navy);
}

[role='switch'] {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  padding: 12px 0;
  border-width: 0 0 1px;
  border-radius: 0;
  font-size: 14px;
}
[role='switch']:hover {
  filter: none;
}
[role='switch']::after {
  content: '';
  width: 40px;
  height: 24px;
  border-radius: 12px;
  background: radial-gradient(circle, white 8.5px, transparent 9.5px) left /
    24px no-repeat #8b94a3;
  transition: background 0.15s;
}
[aria-checked='true']::after {
  background-color: var(--navy);
  background-position: right;
}

.rows li {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 8px 12px;
  padding: 10px 0;
  border-bottom: 1px solid var(--border);
}
.choices {
  display: flex;
  flex-wrap: wrap;
  grid-column: span 2;
  gap: 6px;
}
.number {
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  color: var(--link);
}
.hint {
  margin-top: 12px;
  font-size: 13px;
  color: var(--muted);
}

.badge,
.chip {
  padding: 2px 8px;
  border-radius: 99px;
  font-size: 12px;
  font-weight: 600;
  color: #374151;
  background: var(--border);
}
.badge,
.chip.pending {
  color: #92400e;
  background: #fef3c7;
}
.chip.succeeded {
  color: #166534;
  background: #dcfce7;
}
.chip.failed {
  color: #991b1b;
  background: #fee2e2;
}

.steps li {
  display: flex;
  align-items: baseline;
  gap: 12px;
  padding: 5px 0;
  counter-increment: step;
}
.steps li::before {
  content: counter(step);
  flex: 0 0 24px;
  border-radius: 50%;
  font-size: 12px;
  font-weight: 600;
  line-height: 24px;
  text-align: center;
  color: var(--navy);
  background: #e3f6f9;
}
