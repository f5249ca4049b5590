import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

// pdfkit's own fonts have no Ł and no Cyrillic.
const fontFile = (weight: string) =>
  readFileSync(createRequire(import.meta.url).resolve(`source-sans/TTF/SourceSans3-${weight}.ttf`));

const FILES = { regular: fontFile('Regular'), bold: fontFile('Bold') };

/** A zero-width space: a line may break there, and nothing is drawn. */
export const MAY_BREAK = '\u200b';

/**
 * A font for one document. It sets a glyph for each character: a form needs neither ligatures nor kerning,
 * and their tables cost a tenth of a second for each document and most of the time of each page.
 */
export function openFont(weight: keyof typeof FILES) {
  const font = create(FILES[weight]) as Font;
  return Object.assign(font, {
    layout(text: string) {
      const glyphs = font.glyphsForString(text.replaceAll(MAY_BREAK, '').normalize());
      const positions = glyphs.map(({ advanceWidth }) => ({
        xAdvance: advanceWidth,
        yAdvance: 0,
        xOffset: 0,
        yOffset: 0,
      }));
      return {
        glyphs,
        positions,
        // pdfkit scales the positions before it asks for this.
        get advanceWidth() {
          return positions.reduce((width, { xAdvance }) => width + xAdvance, 0);
        },
      };
    },
  });
}
