import { setImmediate } from 'node:timers/promises';
import type { Language } from '@taxi/domain/common/fields';
import { CHEQUER, INK } from '@taxi/domain/route-sheet/look';
import PDFDocument from 'pdfkit';
import { SOURCE_SANS } from './fonts';
import { createTypesetter, type Line, type Typesetter } from './typesetter';

export type Pdf = PDFKit.PDFDocument & {
  typesetters: Record<keyof typeof SOURCE_SANS, Typesetter>;
  /** What is drawn on the open page. */
  operators: string[];
};

/** A4 in points. */
export const PAGE = { left: 42, right: 553, width: 511, top: 37, bottom: 790 } as const;
/** In font sizes: from the top of a line to its baseline, and to the next line. */
const BASELINE = 1;
const LEADING = 1.11;
const MARK_SIZE = 37;
const TURN_MS = 5;

export interface TextStyle {
  size: number;
  bold?: boolean;
  muted?: boolean;
  align?: 'right';
  /** Otherwise line breaks count as spaces, as they do in HTML. */
  keepsLines?: boolean;
}

export interface Box {
  x: number;
  y: number;
  width: number;
}

const colour = (hex: string) =>
  [...Buffer.from(hex.slice(1), 'hex')].map((part) => (part / 255).toFixed(3)).join(' ');
const FILL = { text: `${colour(INK.text)} rg`, muted: `${colour(INK.muted)} rg` };
const STROKE = { hairline: `0.5 w ${colour(INK.rule)} RG`, heavy: `1.4 w ${colour(INK.text)} RG` };

const point = (x: number, y: number) => `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;

const markSquare = (column: number, row: number, side: number) =>
  `${point(PAGE.left + column * side, PAGE.top + row * side)} ${point(side, side)} re`;
const MARK = `${FILL.text} ${markSquare(0, 0, MARK_SIZE)} f
${colour(INK.accent)} rg ${CHEQUER.map(([column, row]) => markSquare(column, row, MARK_SIZE / 3)).join(' ')} f`;

const paint = (pdf: Pdf, operators: string) => void pdf.operators.push(operators);

/** A pen's path, given as PDF operators inside a box of that size, and cut to it. */
export function penStrokes(
  pdf: Pdf,
  path: string,
  { x, y, width }: Box,
  size: { width: number; height: number },
): void {
  const scale = (width / size.width).toFixed(3);
  const frame = `${scale} 0 0 ${scale} ${point(x, y)} cm 0 0 ${size.width} ${size.height} re W n`;
  paint(pdf, `q ${frame} ${STROKE.heavy} 4 w 1 J 1 j ${path} S Q`);
}

const typesetterOf = ({ typesetters }: Pdf, { bold }: TextStyle) => typesetters[bold ? 'bold' : 'regular'];

/** Call it before writing what users typed: it does the slow part of other scripts a little at a time. */
export function* prepare(pdf: Pdf, texts: string[]): Generator<void> {
  for (const text of texts) yield* pdf.typesetters.regular.prepare(text);
}

function linesOf(pdf: Pdf, text: string, width: number, style: TextStyle): Line[] {
  const wrap = (paragraph: string) => typesetterOf(pdf, style).wrap(paragraph, width / style.size);
  return style.keepsLines && text.includes('\n') ? text.split('\n').flatMap(wrap) : wrap(text);
}

function drawLine(pdf: Pdf, line: Line, { x, y, width }: Box, { size, muted, align }: TextStyle): void {
  const pageFonts = pdf.page.fonts as Record<string, PDFKit.PDFKitReference>;
  for (const font of line.fonts) pageFonts[font.id] = font.ref();
  const start = point(align ? x + width - line.width * size : x, y + BASELINE * size);
  // pdfkit turns the page upside down so that y runs downwards, and the text is turned back.
  paint(pdf, `BT ${muted ? FILL.muted : FILL.text} ${size} 0 0 ${-size} ${start} Tm ${line.operators}ET`);
}

export const widthOf = (pdf: Pdf, text: string, style: TextStyle): number =>
  (linesOf(pdf, text, Infinity, style)[0]?.width ?? 0) * style.size;

export const heightOf = (pdf: Pdf, text: string, width: number, style: TextStyle): number =>
  linesOf(pdf, text, width, style).length * LEADING * style.size;

function nextLine(pdf: Pdf, line: Line, { x, y, width }: Box, style: TextStyle): number {
  const height = LEADING * style.size;
  const top = y + height > PAGE.bottom ? newPage(pdf) : y;
  drawLine(pdf, line, { x, y: top, width }, style);
  return top + height;
}

/** Wraps the text, on to further pages if need be, and answers where it ends. */
export const write = (pdf: Pdf, text: string, { x, y, width }: Box, style: TextStyle): number =>
  linesOf(pdf, text, width, style).reduce((top, line) => nextLine(pdf, line, { x, y: top, width }, style), y);

/** The same for a long text, with a pause after each line: some scripts are slow to shape. */
export function* writeLong(
  pdf: Pdf,
  text: string,
  { x, y, width }: Box,
  style: TextStyle,
): Generator<void, number> {
  yield* typesetterOf(pdf, style).prepare(text);
  for (const paragraph of text.split('\n')) {
    for (const line of typesetterOf(pdf, style).flow(paragraph, width / style.size)) {
      y = nextLine(pdf, line, { x, y, width }, style);
      yield;
    }
  }
  return y;
}

export function rule(pdf: Pdf, { x, y, width }: Box, weight: keyof typeof STROKE = 'hairline'): void {
  paint(pdf, `${STROKE[weight]} ${point(x, y)} m ${point(x + width, y)} l S`);
}

/** pdfkit takes a page's operators several times faster at once than one by one. */
function finishPage(pdf: Pdf): void {
  if (pdf.operators.length > 0)
    pdf.page.content.write(Buffer.from(pdf.operators.splice(0).join('\n'), 'latin1'));
}

function newPage(pdf: Pdf): number {
  finishPage(pdf);
  pdf.addPage();
  return PAGE.top;
}

export const fullWidth = (y: number): Box => ({ x: PAGE.left, y, width: PAGE.width });

/** Where something this high can start: at `y`, or at the top of a new page. */
export function roomFor(pdf: Pdf, y: number, height: number): number {
  return y + height + 4 <= PAGE.bottom ? y : newPage(pdf);
}

export interface Letterhead {
  title: string;
  subtitle: string;
  label: string;
  value: string;
}

/** Starts a page, and answers where its content can begin. */
export function letterhead(pdf: Pdf, { title, subtitle, label, value }: Letterhead): number {
  newPage(pdf);
  paint(pdf, MARK);

  const left = { x: PAGE.left + MARK_SIZE + 11, width: 240 };
  const right = { x: PAGE.right - 215, width: 215 };
  write(pdf, title, { ...left, y: PAGE.top - 6 }, { size: 22, bold: true });
  write(pdf, label, { ...right, y: PAGE.top + 2 }, { size: 8, muted: true, align: 'right' });
  return (
    6 +
    Math.max(
      write(pdf, subtitle, { ...left, y: PAGE.top + 22 }, { size: 11 }),
      write(pdf, value, { ...right, y: PAGE.top + 12 }, { size: 17, bold: true, align: 'right' }),
    )
  );
}

/** Sits in the bottom margin, so that it never starts a page of its own. */
export function footer(pdf: Pdf, left: string, right: string): void {
  for (const [text, align] of [[left], [right, 'right']] as const) {
    const style = { size: 7.5, muted: true, align };
    for (const line of linesOf(pdf, text, Infinity, style))
      drawLine(pdf, line, fullWidth(PAGE.bottom + 10), style);
  }
}

/**
 * The bytes of a document that `draw` fills, yielding after each piece. Between pieces the finished pages
 * leave and other requests get a turn, so neither memory nor waiting grows with the document.
 */
export async function* pdfBytes(
  { title, language }: { title: string; language: Language },
  draw: (pdf: Pdf) => AsyncIterable<void>,
): AsyncGenerator<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    autoFirstPage: false,
    lang: language,
    displayTitle: true,
    info: { Title: title },
  });
  const pdf = Object.assign(document, {
    operators: [],
    typesetters: {
      regular: createTypesetter(document, SOURCE_SANS.regular),
      bold: createTypesetter(document, SOURCE_SANS.bold),
    },
  });

  const pieces = (async function* () {
    yield* draw(pdf);
    for (const typesetter of Object.values(pdf.typesetters)) yield* typesetter.finish();
  })();
  let turnEnds = performance.now() + TURN_MS;
  while (!(await pieces.next()).done) {
    if (performance.now() < turnEnds) continue;
    let finished: Buffer | string | null;
    while ((finished = pdf.read() as Buffer | null)) yield finished;
    await setImmediate();
    turnEnds = performance.now() + TURN_MS;
  }
  finishPage(pdf);
  pdf.end();
  yield* pdf as AsyncIterable<Buffer>;
}
