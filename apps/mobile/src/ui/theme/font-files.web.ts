import regular from '@fontsource/archivo/files/archivo-latin-400-normal.woff2';
import strong from '@fontsource/archivo/files/archivo-latin-600-normal.woff2';
import heavy from '@fontsource/archivo/files/archivo-latin-800-normal.woff2';
import regularExtended from '@fontsource/archivo/files/archivo-latin-ext-400-normal.woff2';
import strongExtended from '@fontsource/archivo/files/archivo-latin-ext-600-normal.woff2';
import heavyExtended from '@fontsource/archivo/files/archivo-latin-ext-800-normal.woff2';
import { fonts } from './tokens';

export const fontFiles = { [fonts.regular]: regular, [fonts.strong]: strong, [fonts.heavy]: heavy };

// Letters such as the Š of Škoda are in files of their own, which a browser fetches only on meeting one.
const extendedFiles = {
  [fonts.regular]: regularExtended,
  [fonts.strong]: strongExtended,
  [fonts.heavy]: heavyExtended,
};
for (const [font, url] of Object.entries(extendedFiles)) {
  document.fonts.add(
    new FontFace(`${font}-Extended`, `url("${url}")`, {
      unicodeRange: 'U+0100-02FF, U+1E00-1EFF',
      display: 'swap',
    }),
  );
}

export const fontStack = (font: string) => `${font}, ${font}-Extended, system-ui, sans-serif`;
