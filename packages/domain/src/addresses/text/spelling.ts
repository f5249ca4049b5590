/** Lower case without accents: `Peñalver` and `penalver` are one word. */
export function fold(text: string): string {
  const lower = text.toLowerCase();
  return /[^ -~]/.test(lower) ? lower.normalize('NFD').replace(/[\u0300-\u036f]/g, '') : lower;
}

const SOUNDS: Record<string, string> = {
  ch: 'x',
  tx: 'x',
  ll: 'i',
  y: 'i',
  qu: 'k',
  q: 'k',
  gue: 'ge',
  gui: 'gi',
  ge: 'je',
  gi: 'ji',
  ce: 'se',
  ci: 'si',
  c: 'k',
  z: 's',
  v: 'b',
  w: 'b',
  nb: 'mb',
  nv: 'mb',
  np: 'mp',
  h: '',
};
const SPELLINGS = new RegExp(Object.keys(SOUNDS).join('|'), 'g');

/** How a folded word sounds in Spanish: `vallecas`, `bayecas` and `ballekas` come out alike. */
export function soundOf(word: string): string {
  const sound = word.replace(SPELLINGS, (spelling) => SOUNDS[spelling] ?? spelling);
  return sound.replace(/([a-z])\1/g, '$1') || word;
}

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

/** Every spelling one slip away: a letter dropped, added, changed or swapped. */
export function slipsOf(word: string): string[] {
  const slips: string[] = [];
  for (let at = 0; at <= word.length; at++) {
    const before = word.slice(0, at);
    const from = word.slice(at);
    const after = word.slice(at + 1);
    for (const letter of ALPHABET) {
      slips.push(before + letter + from);
      if (from) slips.push(before + letter + after);
    }
    if (from) slips.push(before + after);
    if (after) slips.push(before + after.charAt(0) + from.charAt(0) + after.slice(1));
  }
  return slips;
}

/** Whether `short` could abbreviate `word`, as `fdez` does `fernandez`. */
export function isContraction(short: string, word: string): boolean {
  if (short[0] !== word[0]) return false;
  let matched = 0;
  for (let at = 0; at < word.length; at++) if (word[at] === short[matched]) matched++;
  return matched === short.length;
}
