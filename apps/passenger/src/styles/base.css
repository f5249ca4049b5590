@font-face {
  font-family: Archivo;
  font-weight: 800;
  font-display: swap;
  src: url('@fontsource/archivo/files/archivo-latin-800-normal.woff2');
}

:root {
  color-scheme: light dark;
  --accent: #ffcb05;
  --frame: #0b0b0a;
  --on-frame: #f5f5f0;
  --surface: #fff;
  --sunken: #f3f3f0;
  --text: #111110;
  --muted: #5a5a54;
  --rule: #dfdfda;
  --success: #136334;
  --warning: #934000;
  --heavy: Archivo, system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --surface: #171716;
    --sunken: #222220;
    --text: #f5f5f0;
    --muted: #ababa2;
    --rule: #33332f;
    --success: #7dd99b;
    --warning: #ffb26b;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--surface);
  color: var(--text);
  font:
    1rem/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font: 800 1.75rem/1.1 var(--heavy);
  letter-spacing: -0.01em;
}

dt,
.label {
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 4px 4px 4px 16px;
  background: var(--frame);
  color: var(--on-frame);
}

header strong {
  flex: 1;
  font: 800 1rem var(--heavy);
}

header button,
header select {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  background: var(--frame);
  color: inherit;
  font: inherit;
  text-decoration: underline;
  cursor: pointer;
}

header select {
  margin-right: 8px;
  padding: 0 4px;
  text-align: right;
  text-decoration: none;
}

.chequer {
  width: 24px;
  height: 24px;
  background: repeating-conic-gradient(var(--frame) 0 25%, var(--accent) 0 50%) 0 0 / 66.67% 66.67%;
}

.offline {
  padding: 8px 16px;
  background: var(--sunken);
  color: var(--warning);
  font-weight: 600;
}

.notice {
  display: grid;
  gap: 16px;
  max-width: 28rem;
  margin: 20vh auto 0;
  padding: 16px;
}

.notice .chequer {
  width: 60px;
  height: 60px;
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 16px;
  border: 2px solid;
  border-radius: 2px;
  background: none;
  color: inherit;
  font: 800 1rem var(--heavy);
  text-decoration: none;
  cursor: pointer;
}

.button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--frame);
}

.button:active,
.button:disabled {
  opacity: 0.7;
}
