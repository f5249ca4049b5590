import type { Language } from '@taxi/domain/common/fields';
import { SIGNATURE_BOX } from '@taxi/domain/jobs/inputs';
import {
  type RouteSheet,
  routeSheetOf,
  type SheetField,
  type SheetJob,
} from '@taxi/domain/route-sheet/template';
import {
  type Box,
  footer,
  fullWidth,
  heightOf,
  letterhead,
  PAGE,
  type Pdf,
  penStrokes,
  prepare,
  roomFor,
  rule,
  widthOf,
  write,
  writeLong,
} from './pdf-document';

const HEADING_HEIGHT = 25;
const SIGNATURE_HEIGHT = 62;
/** The signature with a long name. */
const CLOSING_HEIGHT = 130;
/** With room for some rows to wrap. */
const SUM_ROW_HEIGHT = 21;
const AMOUNT_WIDTH = 48;
const LABEL = { size: 7.5, muted: true };
const LABEL_HEIGHT = 11;
const GAP = 6;

function heading(pdf: Pdf, title: string, box: Box): number {
  write(pdf, title, { ...box, y: box.y + 9 }, { size: 10.5, bold: true });
  rule(pdf, { ...box, y: box.y + HEADING_HEIGHT }, 'heavy');
  return box.y + HEADING_HEIGHT;
}

export const sectionHeading = (pdf: Pdf, title: string, y: number): number =>
  heading(pdf, title, fullWidth(roomFor(pdf, y, 2.5 * HEADING_HEIGHT)));

export function fieldRow(pdf: Pdf, fields: readonly SheetField[], from: number): number {
  const unit = PAGE.width / fields.reduce((spans, { span }) => spans + span, 0);
  const styleOf = ({ strong }: SheetField) => ({ size: strong ? 12 : 10.5, bold: strong });
  const valueHeight = (field: SheetField) =>
    field.value === '' ? 20 : heightOf(pdf, field.value, field.span * unit - GAP, styleOf(field));
  const height = LABEL_HEIGHT + Math.max(...fields.map(valueHeight)) + 5;

  const y = roomFor(pdf, from, height);
  let x: number = PAGE.left;
  let end = y + height;
  for (const field of fields) {
    const width = field.span * unit - GAP;
    write(pdf, field.label, { x, y: y + 2, width }, LABEL);
    end = Math.max(end, write(pdf, field.value, { x, y: y + LABEL_HEIGHT, width }, styleOf(field)));
    x += field.span * unit;
  }
  rule(pdf, fullWidth(end));
  return end;
}

function drawSum(pdf: Pdf, { title, rows }: RouteSheet['sum'], box: Box): number {
  let y = heading(pdf, title, box);
  for (const row of rows) {
    const style = { size: 9.5, bold: row === rows.at(-1) };
    const line = { ...box, y: y + 2 };
    write(pdf, row.amount, line, { ...style, align: 'right' });
    const labelEnd = write(pdf, row.label, { ...line, width: box.width - AMOUNT_WIDTH }, style);
    const indent = widthOf(pdf, row.label, style) + GAP;
    const working = { ...line, x: box.x + indent, width: box.width - indent - AMOUNT_WIDTH };
    y = Math.max(labelEnd, write(pdf, row.working, working, { ...style, muted: true })) + 4;
    rule(pdf, { ...box, y });
  }
  return y;
}

/** An SVG path as PDF operators. It came from a client, so only whole commands of sane numbers are drawn. */
function strokesOf(path: string): string {
  let strokes = '';
  for (const [command] of path.matchAll(/[MLQ][^MLQ]*/g)) {
    const numbers = command.match(/-?\d*\.?\d+/g) ?? [];
    if (numbers.some((number) => number.length > 20 || Math.abs(Number(number)) > 30_000)) continue;
    // `v` is the nearest that PDF has to a quadratic curve.
    const [count, operator] = command.startsWith('Q') ? [4, 'v'] : [2, 'l'];
    for (let at = 0; at + count <= numbers.length; at += count) {
      const isMove = at === 0 && command.startsWith('M');
      if (isMove || strokes)
        strokes += `${numbers.slice(at, at + count).join(' ')} ${isMove ? 'm' : operator} `;
    }
  }
  return strokes;
}

function drawSignature(pdf: Pdf, { title, path, name }: RouteSheet['signature'], box: Box): number {
  const top = heading(pdf, title, box);
  const strokes = strokesOf(path ?? '');
  const width = (SIGNATURE_BOX.width * SIGNATURE_HEIGHT) / SIGNATURE_BOX.height;
  if (strokes) penStrokes(pdf, strokes, { x: box.x + (box.width - width) / 2, y: top, width }, SIGNATURE_BOX);
  rule(pdf, { ...box, y: top + SIGNATURE_HEIGHT });
  return write(pdf, name, { ...box, y: top + SIGNATURE_HEIGHT + 2 }, { size: 9.5 });
}

function drawClosing(pdf: Pdf, { sum, signature }: RouteSheet, from: number): number {
  const y = roomFor(pdf, from, Math.max(CLOSING_HEIGHT, HEADING_HEIGHT + sum.rows.length * SUM_ROW_HEIGHT));
  if (sum.rows.length === 0) return drawSignature(pdf, signature, fullWidth(y));
  return Math.max(
    drawSum(pdf, sum, { x: PAGE.left, y, width: 295 }),
    drawSignature(pdf, signature, { x: PAGE.right - 196, y, width: 196 }),
  );
}

function* drawSheet(pdf: Pdf, sheet: RouteSheet) {
  const values = sheet.sections.flatMap(({ rows }) => rows.flat().map(({ value }) => value));
  yield* prepare(pdf, [sheet.providerName, sheet.caseRef.value, sheet.signature.name, ...values]);
  let y = letterhead(pdf, { title: sheet.title, subtitle: sheet.providerName, ...sheet.caseRef });
  footer(pdf, sheet.footer.text, sheet.footer.jobId);
  for (const { title, rows } of sheet.sections) {
    y = sectionHeading(pdf, title, y);
    for (const row of rows) {
      y = fieldRow(pdf, row, y);
      yield;
    }
  }
  y = drawClosing(pdf, sheet, y);
  for (const { title, text } of sheet.notes) {
    y = yield* writeLong(pdf, text, fullWidth(sectionHeading(pdf, title, y) + 3), { size: sheet.noteSize });
  }
}

export async function* drawSheets(pdf: Pdf, jobs: AsyncIterable<SheetJob> | SheetJob[], language: Language) {
  for await (const job of jobs) {
    yield* drawSheet(pdf, routeSheetOf(job, language));
  }
}
