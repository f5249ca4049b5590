import type { Door } from '../doors';
import type { Term } from '../names/terms';
import type { Span } from '../text/leftover';
import { UNITS } from '../text/lexicon';
import type { Token } from '../text/tokens';
import { isAside } from './parts';

export interface TypedDoor extends Door {
  span: Span;
}

/** A number that may be the door, and the terms that it takes up. */
export interface DoorCandidate {
  /** Missing for `0`, which offices write for "no number". */
  door?: TypedDoor;
  start: number;
  end: number;
}

const MAX_CANDIDATES = 3;

export function doorCandidates(terms: readonly Term[]): DoorCandidate[] {
  const candidates: DoorCandidate[] = [];
  let previous: Token | undefined;
  for (const [at, term] of terms.entries()) {
    const opensAside = isAside(term) && term.token.part !== previous?.part;
    if ((opensAside && candidates.length > 0) || candidates.length === MAX_CANDIDATES) break;
    const isFloor = UNITS.has(previous?.text ?? '');
    if (term.token.kind === 'number' && !isFloor && !term.token.inBrackets)
      candidates.push(doorAt(terms, at));
    previous = term.token;
  }
  return candidates;
}

/** `5`, `5 B` or `5 bis`; but in `5 C/ Goya` the letter is the street type. */
function doorAt(terms: readonly Term[], start: number): DoorCandidate {
  const [own, next] = [terms[start]?.token, terms[start + 1]?.token];
  const number = Number(own?.text);
  const follower = next?.part === own?.part ? (next?.typed ?? '') : '';
  const letter = /^([a-h]|bis)$/.test(follower) && (start > 0 || follower !== 'c') ? follower : '';
  const span = { start: own?.start ?? 0, end: (letter ? next : own)?.end ?? 0 };
  return { door: number > 0 ? { number, letter, span } : undefined, start, end: start + (letter ? 2 : 1) };
}
