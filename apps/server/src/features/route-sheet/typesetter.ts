import { LineBreaker } from 'linebreak';
import { LRUCache } from 'lru-cache';
import { type Direction, embedFont, type EmbeddedFont, fontFor } from './fonts';
import { runsOf } from './text-runs';

/** A line of text at size 1. */
export interface Line {
  width: number;
  /** The PDF operators that draw it. */
  operators: string;
  fonts: EmbeddedFont[];
}

type Word = Omit<Line, 'fonts'>;

const WORD_OR_SPACE = / \p{M}*|[^ ]+/gu;
const OTHER_SCRIPT = /[^\p{Script=Latin}\p{Script=Common}]|\p{So}/u;
const REMEMBERED_TEXTS = 500;
const REMEMBERED_WORDS = 2000;
/** No line of a page holds more, so a longer text is not tried on one. */
const MOST_LETTERS_IN_A_LINE = 200;

/** Fonts draw a box for a control character. */
export const oneLine = (text: string) => text.replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ');

/** A letter keeps no more accents than any language puts on it. */
const printable = (text: string) =>
  oneLine(text)
    .normalize()
    .replace(/(\p{M}{4})\p{M}+/gu, '$1');

/**
 * Sets one document's text in one weight. pdfkit's own `text` knows neither fallback fonts nor right-to-left
 * scripts, and takes several times as long.
 */
export function createTypesetter(pdf: PDFKit.PDFDocument, usualFile: string) {
  const usual = embedFont(pdf, usualFile);
  const embedded = new Map([[usualFile, usual]]);
  const usualGlyphs = new Map<string, { code: string; width: number } | null>();
  const shaped = new LRUCache<string, Word>({ max: REMEMBERED_WORDS });
  const wrapped = new LRUCache<string, { width: number; lines: Line[] }>({ max: REMEMBERED_TEXTS });

  function usualGlyph(character: string) {
    if (fontFor(character, usualFile) !== usualFile) return null;
    const [[code = ''], [position]] = usual.encode(character, 'ltr');
    return { code, width: (position?.xAdvance ?? 0) / 1000 };
  }

  function fontIn(file: string): EmbeddedFont {
    const font = embedded.get(file) ?? embedFont(pdf, file);
    embedded.set(file, font);
    return font;
  }

  function shapeWord(font: EmbeddedFont, text: string, direction: Direction): Word {
    const key = `${font.id} ${direction} ${text}`;
    const known = shaped.get(key);
    if (known) return known;
    const word = { width: 0, operators: '' };
    const [codes, positions] = font.encode(text, direction);
    for (const [index, { xAdvance, xOffset, yOffset, advanceWidth }] of positions.entries()) {
      const glyph = `[${Math.round(-xOffset)}<${codes[index] ?? ''}>${Math.round(advanceWidth + xOffset - xAdvance)}]TJ `;
      word.operators += yOffset ? `${(yOffset / 1000).toFixed(3)} Ts ${glyph}0 Ts ` : glyph;
      word.width += xAdvance / 1000;
    }
    shaped.set(key, word);
    return word;
  }

  function shape(text: string): Line {
    const line: Line = { width: 0, operators: '', fonts: [] };
    for (const run of runsOf(text, usualFile).filter((one) => one.text)) {
      const font = fontIn(run.file);
      line.fonts.push(font);
      line.operators += `/${font.id} 1 Tf `;
      const words = Array.from(run.text.matchAll(WORD_OR_SPACE), ([word]) =>
        shapeWord(font, word, run.direction),
      );
      for (const { width, operators } of run.direction === 'rtl' ? words.reverse() : words) {
        line.operators += operators;
        line.width += width;
      }
    }
    return line;
  }

  function set(text: string): Line {
    let [width, codes] = [0, ''];
    for (const character of text) {
      let glyph = usualGlyphs.get(character);
      if (glyph === undefined) usualGlyphs.set(character, (glyph = usualGlyph(character)));
      if (!glyph) return shape(text);
      width += glyph.width;
      codes += glyph.code;
    }
    return { width, operators: `/${usual.id} 1 Tf <${codes}>Tj `, fonts: [usual] };
  }

  /** Too long a word is cut between its letters. */
  function* piecesOf(text: string, width: number) {
    const measured = (piece: string) => ({ piece, inkWidth: set(piece.trimEnd()).width });
    for (const { substring } of new LineBreaker(text)) {
      const word = substring.length <= MOST_LETTERS_IN_A_LINE && measured(substring);
      if (word && word.inkWidth <= width) yield word;
      else for (const [letter] of substring.matchAll(/.\p{M}*/gu)) yield measured(letter);
    }
  }

  function* flow(paragraph: string, width: number): Generator<Line> {
    const text = printable(paragraph);
    const whole = text.length <= MOST_LETTERS_IN_A_LINE && set(text);
    if (whole && whole.width <= width) {
      yield whole;
      return;
    }
    let [line, used] = ['', 0];
    for (const { piece, inkWidth } of piecesOf(text, width)) {
      if (line && inkWidth > 0 && used + inkWidth > width) {
        yield set(line.trimEnd());
        [line, used] = ['', 0];
      }
      line += piece;
      used += piece === piece.trimEnd() ? inkWidth : set(piece).width;
    }
    yield set(line.trimEnd());
  }

  return {
    /** Opens the fonts that a text needs and shapes its words, with a pause after each. Setting it is then quick. */
    *prepare(paragraph: string): Generator<void> {
      if (!OTHER_SCRIPT.test(paragraph)) return;
      const text = printable(paragraph);
      for (const character of new Set(text)) {
        fontIn(fontFor(character, usualFile) ?? usualFile);
        yield;
      }
      for (const word of text.split(' ')) {
        if (word.length <= MOST_LETTERS_IN_A_LINE) set(word);
        yield;
      }
    },
    /** Writes the fonts into the document, with a pause after each. Nothing can be set afterwards. */
    *finish(): Generator<void> {
      for (const font of embedded.values()) {
        font.finalize();
        yield;
      }
    },
    /** A paragraph in lines no wider than that at size 1, each set when it is asked for. */
    flow,
    /** The same all at once, and remembered. */
    wrap(paragraph: string, width: number): Line[] {
      let known = wrapped.get(paragraph);
      if (known?.width !== width)
        wrapped.set(paragraph, (known = { width, lines: [...flow(paragraph, width)] }));
      return known.lines;
    },
  };
}

export type Typesetter = ReturnType<typeof createTypesetter>;
