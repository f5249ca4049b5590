import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

export type Direction = 'ltr' | 'rtl';

export const SOURCE_SANS = {
  regular: 'source-sans/TTF/SourceSans3-Regular.ttf',
  bold: 'source-sans/TTF/SourceSans3-Bold.ttf',
};

const noto = (family: string, subset = family) =>
  `@fontsource/noto-sans-${family}/files/noto-sans-${family}-${subset}-400-normal.woff`;

/** For what Source Sans lacks, tried in order. The last is coarse, but has every living script. */
const FALLBACKS = [
  ...['arabic', 'hebrew', 'devanagari', 'bengali', 'tamil', 'thai'].map((script) => noto(script)),
  noto('sc', 'chinese-simplified'),
  '@openfonts/noto-sans-kr_korean/files/noto-sans-kr-korean-400.woff',
  '@fontsource/unifontex/files/unifontex-latin-400-normal.woff',
];

const loaded = new Map<string, { bytes: Buffer; font: Font }>();

function load(file: string) {
  let known = loaded.get(file);
  if (!known) {
    const bytes = readFileSync(createRequire(import.meta.url).resolve(file));
    loaded.set(file, (known = { bytes, font: create(bytes) as Font }));
  }
  return known;
}

/** The first font file that has the character, starting with those preferred. */
export const fontFor = (character: string, ...preferred: string[]): string | undefined =>
  [...preferred, ...FALLBACKS].find((file) =>
    load(file).font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  );

/** A form needs neither ligatures nor kerning, and their tables cost a tenth of a second for each document. */
function layOutPlainly(font: Font, text: string, direction: Direction) {
  const glyphs = font.glyphsForString(text);
  if (direction === 'rtl') glyphs.reverse();
  return {
    glyphs,
    positions: glyphs.map(({ advanceWidth }) => ({ xAdvance: advanceWidth, xOffset: 0, yOffset: 0 })),
  };
}

/** In thousandths of the font's size. */
type GlyphPosition = Record<'xAdvance' | 'xOffset' | 'yOffset' | 'advanceWidth', number>;

/** pdfkit's `EmbeddedFont`, which its types leave out. */
export interface EmbeddedFont {
  id: string;
  ref(): PDFKit.PDFKitReference;
  /** Adds the glyphs to the document, and gives their codes from left to right. */
  encode(text: string, direction: Direction): [string[], GlyphPosition[]];
  /** Writes the glyphs that were used into the document, which its end would otherwise do. */
  finalize(): void;
}

/**
 * Each document needs glyphs of its own: embedding a font makes fontkit forget which letters some stand for.
 * The tables, which are slow to unpack and to read, are shared, as fontkit does between a font's variations.
 */
function copyOf(file: string): Font {
  const { bytes, font } = load(file);
  const caches = font as { _tables?: object; _inflated?: object };
  return Object.assign(create(bytes) as Font, {
    _tables: caches._tables,
    _inflated: (caches._inflated ??= {}),
  });
}

export function embedFont(pdf: PDFKit.PDFDocument, file: string): EmbeddedFont {
  const font = copyOf(file);
  const shape = font.layout.bind(font);
  // pdfkit hands the second argument of `encode` on to this.
  const layout = (text: string, direction: Direction) =>
    FALLBACKS.includes(file)
      ? shape(text, [], undefined, undefined, direction)
      : layOutPlainly(font, text, direction);
  // It also takes a fontkit font here, though its types do not say so.
  pdf.registerFont(file, Object.assign(font, { layout }) as unknown as Buffer).font(file);
  return (pdf as unknown as { _font: EmbeddedFont })._font;
}
