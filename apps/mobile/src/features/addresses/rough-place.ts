import type { Suggestion } from '@taxi/domain/addresses/suggestion';
import { wordsOf } from '@taxi/domain/addresses/text/tokens';

const LONGEST_TOWN_NAME = 4;

/** Where a text points, roughly: a sure match or, failing that, the town that it ends in. */
export async function placeNamedIn(text: string, search: (text: string) => Promise<Suggestion[]>) {
  const [best] = await search(text);
  if (best && !best.guess) return best;
  const pieces = text.trim().split(/\s+/);
  for (let start = Math.max(1, pieces.length - LONGEST_TOWN_NAME); start < pieces.length; start++) {
    const ending = pieces.slice(start).join(' ');
    const lastWord = wordsOf(ending).at(-1) ?? '';
    const town = (await search(ending)).find(
      ({ precision, label, guess }) => precision === 'town' && !guess && wordsOf(label).includes(lastWord),
    );
    if (town) return town;
  }
  return null;
}
