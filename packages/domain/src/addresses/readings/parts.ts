import type { Term } from '../names/terms';
import { ASIDES, COUNTRY_NAMES, UNITS } from '../text/lexicon';

/** Where the part that holds `terms[start]` ends. */
export function endOfPart(terms: readonly Term[], start: number): number {
  const end = terms.findIndex((term, at) => at > start && term.token.part !== terms[start]?.token.part);
  return end < 0 ? terms.length : end;
}

/** Whether a term opens or belongs to something beside the address: a corner, a floor, a remark in brackets. */
export function isAside(term: Term | undefined): boolean {
  return !!term && (ASIDES.has(term.token.text) || UNITS.has(term.token.text) || term.token.inBrackets);
}

export function withoutCountry(terms: readonly Term[]): readonly Term[] {
  return terms.length > 1 && COUNTRY_NAMES.has(terms.at(-1)?.token.text ?? '') ? terms.slice(0, -1) : terms;
}
