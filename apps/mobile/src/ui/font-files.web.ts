import regular from '@fontsource/archivo/files/archivo-latin-400-normal.woff2';
import strong from '@fontsource/archivo/files/archivo-latin-600-normal.woff2';
import heavy from '@fontsource/archivo/files/archivo-latin-800-normal.woff2';
import { fonts } from './tokens';

export const fontFiles = { [fonts.regular]: regular, [fonts.strong]: strong, [fonts.heavy]: heavy };

/** The web files hold Western European letters only; other names are drawn by the system's font. */
export const fontStack = (font: string) => `${font}, system-ui, sans-serif`;
