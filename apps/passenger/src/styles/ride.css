.ride {
  display: grid;
  flex: 1;
  grid-template: auto minmax(240px, 1fr) auto / minmax(0, 1fr);
}

@media (min-width: 768px) {
  .ride {
    grid-template: auto 1fr / 400px 1fr;
  }

  .ride .map {
    grid-area: 1 / 2 / 3;
  }
}

.progress {
  --muted: #ababa2;
  --figure: var(--accent);
  display: grid;
  gap: 12px;
  padding: 16px 16px 20px;
  background: var(--frame);
  color: var(--on-frame);
}

.progress.on_site {
  --figure: var(--frame);
  background: var(--accent);
  color: var(--frame);
}

.arrival .label {
  display: block;
}

.arrival time {
  margin-right: 12px;
  color: var(--figure);
  font: 800 2.75rem/1.1 var(--heavy);
}

.steps {
  display: flex;
  gap: 4px;
}

.steps span {
  flex: 1;
  height: 6px;
  background: #80807855;
}

.steps .reached {
  background: var(--figure);
}

.details {
  display: grid;
  align-content: start;
  gap: 16px;
  padding: 16px 16px calc(24px + env(safe-area-inset-bottom));
}

.to-pay {
  padding: 12px;
  background: var(--sunken);
}

.to-pay.expected {
  color: var(--warning);
  font-weight: 600;
}

.taxi-facts {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 12px 24px;
}

.taxi-facts dd {
  margin-top: 4px;
  font: 800 1.5rem/40px var(--heavy);
}

.plate {
  width: fit-content;
  padding: 0 12px 0 24px;
  border: 2px solid #111110;
  border-radius: 4px;
  background: linear-gradient(90deg, #1747b5 14px, #fff 0);
  color: #111110;
  letter-spacing: 0.04em;
}

.actions {
  display: grid;
  gap: 8px;
}

.sending {
  color: var(--warning);
  font-weight: 600;
}

.sending:empty {
  margin-top: -8px;
}

.sending.locating {
  color: var(--muted);
}

.sending.sent {
  color: var(--success);
}

.route div {
  position: relative;
  padding-left: 28px;
}

.route div::before {
  content: '';
  position: absolute;
  top: 2px;
  left: 0;
  width: 8px;
  height: 8px;
  border: 3px solid;
}

.route .destination::before {
  background: currentColor;
}

.route div:not(.destination) {
  padding-bottom: 12px;
}

.route div:not(.destination)::after {
  content: '';
  position: absolute;
  inset: 16px auto -2px 6px;
  border-left: 2px solid;
}
