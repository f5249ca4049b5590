import { PARTICLES, STREET_TYPES } from './lexicon';
import { tokenise } from './tokens';

/** Where something stands in a text. */
export interface Span {
  start: number;
  end: number;
}

export const spanOf = ({ index = 0, 0: text }: RegExpMatchArray): Span => ({
  start: index,
  end: index + text.length,
});

const LOOSE_PUNCTUATION = /^[\s,;.:/)\]–-]+|[\s,;:/([–-]+$/g;

function tidy(piece: string): string {
  const text = piece.replace(LOOSE_PUNCTUATION, '');
  const isBalanced = text.split('(').length === text.split(')').length;
  return isBalanced ? text.replace(/^\(([^()]*)\)$/, '$1') : text.replace(/ ?\(|\)/g, ' ').trim();
}

const SMALL_TALK = new Set(
  'estoy estamos esta aqui mi ubicacion posicion coordenadas gps gracias hola 0'.split(' '),
);

/** A lone letter may be a flat; other particles, and the `autovía` before a road's code, say nothing. */
const saysSomething = (piece: string) =>
  tokenise(piece).some(
    ({ text, typed }) =>
      typed === 'a' || !(PARTICLES.has(text) || STREET_TYPES.has(text) || SMALL_TALK.has(text)),
  );

/** What a text says outside some spans, as it was typed: the floor, the direction, the landmark. */
export function leftover(text: string, spans: readonly Span[]): string {
  const pieces: string[] = [];
  let from = 0;
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    if (start > from + 1) pieces.push(text.slice(from, start));
    from = Math.max(from, end);
  }
  pieces.push(text.slice(from));
  return pieces.map(tidy).filter(saysSomething).join(', ');
}
