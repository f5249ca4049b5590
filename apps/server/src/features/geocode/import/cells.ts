import { isUtf8 } from 'node:buffer';
import { PARTICLES } from '@taxi/domain/addresses/text/lexicon';
import type { Door } from '@taxi/domain/addresses/doors';
import { windows1252fromString } from '@exodus/bytes/single-byte.js';

export const MAX_TEXT_LENGTH = 300;
export const MAX_KM = 2000;
const MAX_DOOR_RANGE = 40;

const BLANK = /^(null|none|n\/a|na|nan|-+)$/i;
const ALREADY_CLEAN = /^[!-~áéíóúñ]+( [!-~áéíóúñ]+)*$/;
/** Only these are made plain, since NFKC would also turn `1º` into `1o`. */
const FULL_WIDTH = /[\uff01-\uff5e]+/g;
const UTF8_READ_AS_LATIN = /^[ -~\xa0-\xffŒœŠšŸŽžƒˆ˜–—‘’‚“”„†‡•…‰‹›€™\x80-\x9f]*$/;

/** One line of text with single spaces, and blank for the words that stand for nothing. */
export function cleanCell(cell: string): string {
  const text = ALREADY_CLEAN.test(cell)
    ? cell
    : repairAccents(cell.normalize())
        .replace(FULL_WIDTH, (letters) => letters.normalize('NFKC'))
        .replace(/[\s\p{C}]+/gu, ' ')
        .trim();
  return BLANK.test(text) ? '' : text;
}

/** The city publishes some files that were once saved in the wrong encoding: `MALASAÃ‘A`. */
function repairAccents(cell: string): string {
  if (!/[ÃÂ]/.test(cell) || !UTF8_READ_AS_LATIN.test(cell)) return cell;
  const bytes = windows1252fromString(cell.replace(/[\x80\x82-\x8c\x8e\x91-\x9c\x9e\x9f]/g, '?'));
  return isUtf8(bytes) ? Buffer.from(bytes).toString() : cell;
}

/**
 * A number with a decimal point or comma. A lone separator is always decimal, as it is in
 * `km 14,500`; where a file meant thousands, the position is out of range and the row is reported.
 */
export function parseNumber(cell: string): number {
  if (/^-?\d+(\.\d+)?$/.test(cell)) return Number(cell);
  const text = cell
    .normalize('NFKC')
    .replace(/[ '’°]/g, '')
    .replace(/[−–]/, '-')
    // A spreadsheet's accounting formats for a negative number.
    .replace(/^\((.+)\)$|^(.+)-$/, '-$1$2');
  const separators = text.match(/[.,]/g) ?? [];
  const hasDecimals = separators.length === 1 || separators.at(-1) !== separators[0];
  const plain = hasDecimals
    ? text.replace(/[.,](?=.*[.,])/g, '').replace(',', '.')
    : text.replace(/[.,]/g, '');
  return /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i.test(plain) ? Number(plain) : NaN;
}

/** `5`, `5B`, `5 bis` or the first of `5-7`. Null for "no number", undefined for something else. */
function parseDoor(cell: string): Door | null | undefined {
  if (/^(0*|s\.?\/?n\.?)$/i.test(cell)) return null;
  const [, digits, letter = ''] =
    /^(?:n[º°o.]* ?)?0*(\d{1,4})(?:[.,]0+)?(?:[ -]?(bis|[a-z])\b)?(?:$|[ ]?[-/ ])/i.exec(cell) ?? [];
  return digits ? { number: Number(digits), letter: letter.toLowerCase() } : undefined;
}

/** Every door of `36, 42`, `2 y 6` or `36;42`, and both ends of `30-32`. Undefined if there is none and no "s/n". */
export function parseDoors(cell: string): Door[] | undefined {
  const whole = /^\d+[.,]0+$/.test(cell) ? [cell] : cell.split(/ ?[,;] ?| [yi] /);
  const [first, ...rest] = whole.flatMap((part) => {
    const [, from = '', to = ''] = /^(\d+) ?- ?(\d+)$/.exec(part) ?? [];
    // Otherwise the second number is a floor: `8-2`.
    const span = Number(to) - Number(from);
    return span > 0 && span <= MAX_DOOR_RANGE ? [from, to] : [part];
  });
  const door = parseDoor(first ?? '');
  if (!door) return door === null ? [] : undefined;
  return [door, ...rest.flatMap((part) => (/^\d+ ?(bis|[a-z])?$/i.test(part) && parseDoor(part)) || [])];
}

/** A spreadsheet drops the leading zero of `08001`, and may add separators. */
export function parsePostcode(cell: string): number | undefined {
  const digits = cell.replace(/[.,]0{1,2}$/, '').replace(/[., ]/g, '');
  return /^\d{4,5}$/.test(digits) ? Number(digits) : undefined;
}

/** Gives `CALLE DE ALFONSO XII` its usual capitals. A name that has some already is left alone. */
export function withCapitals(name: string): string {
  const lower = name.toLowerCase();
  if (name !== lower && name !== name.toUpperCase()) return name;
  return lower.replace(/\p{L}+/gu, (word, at: number) => {
    if (/^x{0,2}(ix|iv|v?i{0,3})$/.test(word) && word !== 'i') return word.toUpperCase();
    const isParticle = at > 0 && PARTICLES.has(word) && lower[at + word.length] === ' ';
    return isParticle ? word : word.charAt(0).toUpperCase() + word.slice(1);
  });
}
