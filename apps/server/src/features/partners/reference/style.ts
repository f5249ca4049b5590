export const REFERENCE_STYLE = `
:root { color-scheme: light dark; --surface: #fff; --sunken: #f3f3f0; --text: #111110; --muted: #5a5a54; --rule: #dfdfda }
@media (prefers-color-scheme: dark) {
  :root { --surface: #171716; --sunken: #222220; --text: #f5f5f0; --muted: #ababa2; --rule: #33332f }
}
* { box-sizing: border-box; margin: 0 }
body { display: grid; background: var(--surface); color: var(--text); font: 15px/1.5 system-ui, sans-serif }
nav { display: flex; flex-wrap: wrap; gap: 0 16px; padding: 16px; background: #0b0b0a; color: #f5f5f0 }
nav b { width: 100%; margin-top: 12px; color: #ffcb05; font-size: 11px; letter-spacing: .08em; text-transform: uppercase }
nav a { padding: 2px 0; text-decoration: none }
nav a:hover { text-decoration: underline }
main { min-width: 0; max-width: 980px; padding: 24px 16px 96px; overflow-wrap: anywhere }
@media (min-width: 900px) {
  body { grid-template-columns: 220px 1fr }
  nav { position: sticky; top: 0; flex-flow: column; height: 100vh; padding: 16px 24px; overflow: auto }
  main { padding-inline: 48px }
}
a { color: inherit }
h1 { font-size: 32px; font-weight: 800; line-height: 1.15 }
h2 { margin: 40px 0 8px; padding-top: 8px; border-top: 2px solid; font-size: 20px; font-weight: 800 }
h3 { margin: 16px 0 4px; color: var(--muted); font-size: 11px; letter-spacing: .08em; text-transform: uppercase }
main > p, section > p { margin: 8px 0; max-width: 72ch }
code { font: .9em ui-monospace, Menlo, Consolas, monospace }
pre { padding: 12px 16px; background: var(--sunken); white-space: pre-wrap }
details, tr { border-bottom: 1px solid var(--rule) }
details > div { padding: 0 8px 16px }
summary { display: flex; flex-wrap: wrap; gap: 2px 12px; align-items: baseline; padding: 10px 8px; cursor: pointer }
summary:hover, [open] > summary { background: var(--sunken) }
summary b { width: 60px; border: 1px solid; font-size: 11px; text-align: center; text-transform: uppercase }
summary b:not(.get) { border-color: #ffcb05; background: #ffcb05; color: #111110 }
summary code, .field { font-weight: 700 }
summary span, .type { color: var(--muted); font-size: 14px }
.fields { margin-top: 4px; padding: 0 0 0 12px; border-left: 2px solid var(--rule); list-style: none }
.fields li { padding: 3px 0 }
table { width: 100%; border-collapse: collapse; text-align: left }
td, th { padding: 6px 12px 6px 0; vertical-align: top }
td:first-child, th:first-child { white-space: nowrap }`;
