import { LineBreaker } from 'linebreak';
import { LRUCache } from 'lru-cache';
import { embedFont, type EmbeddedFont, fontFor } from './fonts';
import { runsOf } from './text-runs';

/** A line of text at size 1. */
export interface Line {
  width: number;
  /** The PDF operators that draw it. */
  operators: string;
  fonts: EmbeddedFont[];
}

const REMEMBERED_TEXTS = 500;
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
  const wrapped = new LRUCache<string, { width: number; lines: Line[] }>({ max: REMEMBERED_TEXTS });

  function usualGlyph(character: string) {
    if (fontFor(character, usualFile) !== usualFile) return null;
    const [[code = ''], [position]] = usual.encode(character, 'ltr');
    return { code, width: (position?.xAdvance ?? 0) / 1000 };
  }

  function shape(text: string): Line {
    const line: Line = { width: 0, operators: '', fonts: [] };
    for (const run of runsOf(text, usualFile).filter((one) => one.text)) {
      const font = embedded.get(run.file) ?? embedFont(pdf, run.file);
      embedded.set(run.file, font);
      line.fonts.push(font);
      line.operators += `/${font.id} 1 Tf `;
      const [codes, positions] = font.encode(run.text, run.direction);
      for (const [index, { xAdvance, xOffset, yOffset, advanceWidth }] of positions.entries()) {
        const glyph = `[${Math.round(-xOffset)}<${codes[index] ?? ''}>${Math.round(advanceWidth + xOffset - xAdvance)}]TJ `;
        line.operators += yOffset ? `${(yOffset / 1000).toFixed(3)} Ts ${glyph}0 Ts ` : glyph;
        line.width += xAdvance / 1000;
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
