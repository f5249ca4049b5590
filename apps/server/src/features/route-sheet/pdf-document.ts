import { setImmediate } from 'node:timers/promises';
import type { Language } from '@taxi/domain/common/fields';
import { CHEQUER, INK } from '@taxi/domain/route-sheet/look';
import PDFDocument from 'pdfkit';
import { MAY_BREAK, openFont } from './fonts';

export type Pdf = PDFKit.PDFDocument;

/** A4 in points. */
export const PAGE = { left: 42, right: 553, width: 511, top: 37, bottom: 790 } as const;
const PAGE_HEIGHT = 841.89;
const MARK_SIZE = 37;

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

/** Fonts draw a box for a control character. */
export const oneLine = (text: string) => text.replace(/\p{Cc}+/gu, ' ');

/**
 * pdfkit cuts a word that is too long by measuring it again for each letter, which takes seconds for a long one.
 * So long runs get places to break, and a letter keeps no more accents than any language puts on it.
 */
const breakable = (text: string) =>
  text
    .replace(/(\p{M}{4})\p{M}+/gu, '$1')
    .replace(/( {40}) +/g, '$1')
    .replace(/[^ \n]{40}(?=[^ \n]{20})/gu, `$&${MAY_BREAK}`)
    // Even after a space, a line may not start with punctuation such as "!".
    .replace(/[^\n\u200b]{100} +/gu, `$&${MAY_BREAK}`);

const printable = (text: string, { keepsLines }: TextStyle) =>
  breakable(keepsLines ? text.split(/\r?\n/).map(oneLine).join('\n') : oneLine(text)) || ' ';

const styled = (pdf: Pdf, { size, bold }: TextStyle) => pdf.font(bold ? 'bold' : 'regular').fontSize(size);

/** The font's own leading is too loose for a form. */
const layout = (width: number, { size, align }: TextStyle) => ({ width, align, lineGap: -0.22 * size });

export const heightOf = (pdf: Pdf, text: string, width: number, style: TextStyle): number =>
  styled(pdf, style).heightOfString(printable(text, style), layout(width, style));

/** Wraps the text, on to further pages if need be, and answers where it ends. */
export function write(pdf: Pdf, text: string, { x, y, width }: Box, style: TextStyle): number {
  styled(pdf, style)
    .fillColor(style.muted ? INK.muted : INK.text)
    .text(printable(text, style), x, y, layout(width, style));
  return pdf.y;
}

export function rule(pdf: Pdf, { x, y, width }: Box, weight: 'hairline' | 'heavy' = 'hairline'): void {
  pdf
    .moveTo(x, y)
    .lineTo(x + width, y)
    .lineWidth(weight === 'heavy' ? 1.4 : 0.5)
    .stroke(weight === 'heavy' ? INK.text : INK.rule);
}

export const fullWidth = (y: number): Box => ({ x: PAGE.left, y, width: PAGE.width });

/** Where something this high can start: at `y`, or at the top of a new page. */
export function roomFor(pdf: Pdf, y: number, height: number): number {
  if (y + height + 4 <= PAGE.bottom) return y;
  pdf.addPage();
  return PAGE.top;
}

export interface Letterhead {
  title: string;
  subtitle: string;
  label: string;
  value: string;
}

/** Starts a page, and answers where its content can begin. */
export function letterhead(pdf: Pdf, { title, subtitle, label, value }: Letterhead): number {
  pdf.addPage().rect(PAGE.left, PAGE.top, MARK_SIZE, MARK_SIZE).fill(INK.text);
  const square = MARK_SIZE / 3;
  for (const [column, row] of CHEQUER)
    pdf.rect(PAGE.left + column * square, PAGE.top + row * square, square, square);
  pdf.fill(INK.accent);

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
  const y = PAGE.bottom + 10;
  styled(pdf, { size: 7.5 }).fillColor(INK.muted).text(left, PAGE.left, y, { lineBreak: false });
  pdf.text(right, PAGE.right - pdf.widthOfString(right), y, { lineBreak: false });
}

/**
 * The bytes of a document that `draw` fills, yielding after each piece. At each yield the finished pages
 * leave and other requests get a turn, so neither memory nor waiting grows with the document.
 */
export async function* pdfBytes(
  { title, language }: { title: string; language: Language },
  draw: (pdf: Pdf) => AsyncIterator<void>,
): AsyncGenerator<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margins: { top: PAGE.top, left: PAGE.left, right: PAGE.left, bottom: PAGE_HEIGHT - PAGE.bottom },
    autoFirstPage: false,
    lang: language,
    displayTitle: true,
    info: { Title: title },
  });
  // pdfkit takes a fontkit font here, though its types do not say so.
  for (const weight of ['regular', 'bold'] as const)
    pdf.registerFont(weight, openFont(weight) as unknown as Buffer);

  const pieces = draw(pdf);
  while (!(await pieces.next()).done) {
    let finished: Buffer | string | null;
    while ((finished = pdf.read() as Buffer | null)) yield finished;
    await setImmediate();
  }
  pdf.end();
  yield* pdf as AsyncIterable<Buffer>;
}
