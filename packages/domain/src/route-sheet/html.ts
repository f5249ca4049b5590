import type { Language } from '../common/fields';
import { SIGNATURE_BOX } from '../jobs/inputs';
import { CHEQUER, INK } from './look';
import { type RouteSheet, routeSheetOf, type SheetField, type SheetJob, type SheetSection } from './template';
import { SHEET_WORDS } from './words';

const STYLE = `
@page { size: A4; margin: 13mm 15mm }
* { box-sizing: border-box; margin: 0 }
body { font: 10.5pt/1.2 'Source Sans 3', system-ui, 'Helvetica Neue', Arial, sans-serif; color: ${INK.text};
  background: #fff; overflow-wrap: anywhere; font-variant-numeric: tabular-nums }
article + article { break-before: page }
header { display: flex; gap: 4mm; align-items: center }
header svg { width: 13mm; flex: none }
header div { flex: 1 }
header div + div { text-align: right }
h1 { font-size: 21pt; line-height: 1.05 }
header b { font-size: 16pt }
h2 { font-size: 10pt; margin-top: 3.6mm; padding-bottom: 1mm; border-bottom: 1.4pt solid; break-after: avoid }
dl { display: flex; border-bottom: 0.5pt solid ${INK.rule}; break-inside: avoid }
dl div { min-width: 0; padding: 1.1mm 0 }
dt, dd { padding-right: 2mm }
dt, header span { font-size: 7.5pt; color: ${INK.muted} }
dd { min-height: 1.2em; font-size: 10pt }
dd:empty { min-height: 1.7em }
.strong { font-weight: 700; font-size: 11.5pt; line-height: 1.05 }
.close { display: flex; gap: 8mm; break-inside: avoid }
.close section { flex: 1; min-width: 0 }
.close .sum { flex: 1.4 }
table { width: 100%; border-collapse: collapse; font-size: 9pt }
td { padding: 1mm 0; border-bottom: 0.5pt solid ${INK.rule}; vertical-align: top }
td span { color: ${INK.muted} }
td + td { padding-left: 3mm; text-align: right; white-space: nowrap }
tr:last-child { font-weight: 700 }
.signature { display: block; width: 100%; height: 22mm; border-bottom: 0.5pt solid ${INK.rule} }
.close p { font-size: 9pt; padding-top: 1mm }
.note { padding-top: 1.2mm; white-space: pre-wrap }
footer { display: flex; justify-content: space-between; gap: 4mm; margin-top: 4mm; font-size: 7pt;
  color: ${INK.muted}; break-before: avoid }
@media screen { article { max-width: 210mm; margin: auto; padding: 13mm 15mm } }`;

const escape = (text: string) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
const each = <T>(items: readonly T[], render: (item: T) => string) => items.map(render).join('');

const MARK = `<svg viewBox="0 0 3 3" aria-hidden="true"><rect width="3" height="3" fill="${INK.text}"/>${each(
  CHEQUER,
  ([x, y]) => `<rect x="${x}" y="${y}" width="1" height="1" fill="${INK.accent}"/>`,
)}</svg>`;

const fieldHtml = ({ label, value, span, strong }: SheetField) =>
  `<div style="flex:${span}"><dt>${escape(label)}</dt><dd${strong ? ' class="strong"' : ''}>${escape(value)}</dd></div>`;

const sectionHtml = ({ title, rows }: SheetSection) =>
  `<section><h2>${escape(title)}</h2>${each(rows, (row) => `<dl>${each(row, fieldHtml)}</dl>`)}</section>`;

function sumHtml({ title, rows }: RouteSheet['sum']): string {
  if (rows.length === 0) return '';
  const body = each(
    rows,
    ({ label, working, amount }) =>
      `<tr><td>${escape(label)} <span>${escape(working)}</span></td><td>${escape(amount)}</td></tr>`,
  );
  return `<section class="sum"><h2>${escape(title)}</h2><table>${body}</table></section>`;
}

function signatureHtml({ title, path, name }: RouteSheet['signature']): string {
  const strokes = path
    ? `<path d="${escape(path)}" fill="none" stroke="${INK.text}" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>`
    : '';
  return `<section><h2>${escape(title)}</h2>
<svg class="signature" viewBox="0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}" aria-hidden="true">${strokes}</svg>
<p>${escape(name)}</p></section>`;
}

/** One job's page, to go between `documentStart` and `DOCUMENT_END`. */
export function sheetHtml(job: SheetJob, language: Language): string {
  const sheet = routeSheetOf(job, language);
  const notes = each(
    sheet.notes,
    ({ title, text }) =>
      `<h2>${escape(title)}</h2><p class="note" style="font-size:${sheet.noteSize}pt">${escape(text)}</p>`,
  );
  return `<article>
<header>${MARK}<div><h1>${escape(sheet.title)}</h1>${escape(sheet.providerName)}</div>
<div><span>${escape(sheet.caseRef.label)}</span><br><b>${escape(sheet.caseRef.value)}</b></div></header>
${each(sheet.sections, sectionHtml)}
<div class="close">${sumHtml(sheet.sum)}${signatureHtml(sheet.signature)}</div>${notes}
<footer><span>${escape(sheet.footer.text)}</span><span>${escape(sheet.footer.jobId)}</span></footer>
</article>`;
}

export const documentStart = (language: Language): string =>
  `<!doctype html><html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${SHEET_WORDS[language].title}</title><style>${STYLE}</style></head><body>`;

export const DOCUMENT_END = '</body></html>';

/** A printable document with a page for each job. It loads nothing, so it works offline. */
export const renderRouteSheets = (jobs: readonly SheetJob[], language: Language): string =>
  documentStart(language) + each(jobs, (job) => sheetHtml(job, language)) + DOCUMENT_END;
