import type { Suggestion } from '@taxi/domain/addresses/suggestion';
import { PARTICLES } from '@taxi/domain/addresses/text/lexicon';
import { slipsOf, soundOf } from '@taxi/domain/addresses/text/spelling';
import { wordsOf } from '@taxi/domain/addresses/text/tokens';

/** Up to this many words may all be another name of the town, as `gerona` is. */
const LONGEST_OTHER_NAME = 2;
const LONGEST_TOWN_NAME = 4;

const piecesOf = (text: string) => text.trim().split(/\s+/);
const meaningfulWords = (text: string) => wordsOf(text).filter((word) => !PARTICLES.has(word));

function isWordOf(town: string, word: string) {
  return wordsOf(town).some(
    (own) =>
      own.startsWith(word) ||
      soundOf(own) === soundOf(word) ||
      (own.length > 4 && slipsOf(own).includes(word)),
  );
}

/** When only its town is known, the street or the garage that was typed must still reach the driver. */
export function keepingTyped(text: string, found: Suggestion): Suggestion {
  if (found.precision !== 'town') return found;
  const namesTown = (word: string) => isWordOf(found.label, word);
  const words = meaningfulWords(text);
  if (words.every(namesTown) || (words.length <= LONGEST_OTHER_NAME && !words.some(namesTown))) return found;

  const pieces = piecesOf(text);
  const detailEnd = pieces.findLastIndex((piece) => !meaningfulWords(piece).every(namesTown)) + 1;
  const detail = pieces.slice(0, detailEnd).join(' ').replace(/[,;]$/, '');
  const hasTown = detailEnd === pieces.length && words.some(namesTown);
  const label = hasTown ? detail : `${detail}, ${found.label}`;
  return { ...found, label: label.charAt(0).toUpperCase() + label.slice(1) };
}

/** Where a text points, roughly: its best match or, failing that, the town that it ends in. */
export async function placeNamedIn(text: string, search: (text: string) => Promise<Suggestion[]>) {
  const [best] = await search(text);
  if (best) return best;
  const pieces = piecesOf(text);
  for (let start = Math.max(1, pieces.length - LONGEST_TOWN_NAME); start < pieces.length; start++) {
    const ending = pieces.slice(start).join(' ');
    const lastWord = wordsOf(ending).at(-1) ?? '';
    const town = (await search(ending)).find(
      ({ precision, label }) => precision === 'town' && wordsOf(label).includes(lastWord),
    );
    if (town) return town;
  }
  return null;
}
