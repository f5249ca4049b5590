@import '@taxi/passenger/src/styles/base.css';

header .chequer {
  flex: none;
}

.job {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.summary,
.body,
.next {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
  padding: 16px max(16px, 50% - 16rem);
}

.summary {
  --muted: #ababa2;
  gap: 8px;
  padding-top: 8px;
  background: var(--frame);
  color: var(--on-frame);
}

.body {
  flex: 1;
}

.next {
  position: sticky;
  bottom: 0;
  padding-block: 12px calc(12px + env(safe-area-inset-bottom));
  border-top: 1px solid var(--rule);
  background: var(--surface);
}

.figures {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px;
  margin-top: 4px;
}

.figures dt {
  letter-spacing: 0.02em;
}

.figures dd {
  color: var(--accent);
  font: 800 1.375rem var(--heavy);
}

.facts div {
  padding: 8px 0;
  border-bottom: 1px solid var(--rule);
}

.facts dd {
  font-weight: 600;
  white-space: pre-line;
}

.button.huge {
  min-height: 72px;
  font-size: 1.25rem;
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.row > * {
  flex: 1 1 auto;
}

.row > .field {
  flex: 1 1 9rem;
}

.quiet,
.tick {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  cursor: pointer;
}

.quiet {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  text-decoration: underline;
}

.quiet:active {
  opacity: 0.7;
}

.muted {
  color: var(--muted);
}

.warning {
  color: var(--warning);
  font-weight: 600;
}

form,
.well {
  display: grid;
  gap: 12px;
}

.well {
  padding: 12px;
  background: var(--sunken);
}

.field {
  display: grid;
  align-content: start;
  gap: 4px;
}

.field > :first-child,
legend {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}

.field input,
.chips button,
.pad {
  min-width: 0;
  min-height: 48px;
  border: 1px solid #85857e;
  border-radius: 2px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.field input {
  width: 100%;
  padding: 0 12px;
}

.field input[aria-invalid='true'] {
  border: 2px solid var(--warning);
}

.tick input {
  width: 24px;
  height: 24px;
  accent-color: var(--accent);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

fieldset {
  min-width: 0;
  padding: 4px 0 0;
  border: 0;
}

.chips button {
  flex: 1 1 auto;
  padding: 0 12px;
  cursor: pointer;
}

.chips [aria-pressed='true'] {
  background: var(--text);
  color: var(--surface);
}

.pad {
  width: 100%;
  aspect-ratio: 2;
  fill: none;
  stroke: currentColor;
  stroke-width: 4;
  stroke-linecap: round;
  stroke-linejoin: round;
  touch-action: none;
}

.pad.kept {
  pointer-events: none;
}
