import { expect, test } from 'vitest';
import { wordMatcher } from '@taxi/domain/addresses/word-matcher';
import { withRecent } from './recent-matches';

const place = (label: string) => ({ label, lat: 40, lng: -3 });
const labels = (places: { label: string }[]) => places.map(({ label }) => label);
const RECENT = ['Taller Pérez, A-6 km 18', 'Calle de Goya 48, Madrid'].map(place);

test.each([
  ['taller per', ['Taller Pérez, A-6 km 18']],
  ['a6 km 18', ['Taller Pérez, A-6 km 18']],
  ['c/ goya 48', ['Calle de Goya 48, Madrid']],
  ['goya 4', []],
  ['???', []],
])('"%s" recalls %j', (text, expected) => expect(labels(wordMatcher(RECENT)(text))).toEqual(expected));

test('a recent place follows the best suggestion, and is not listed twice', () => {
  expect(labels(withRecent(['A', 'B'].map(place), ['B', 'C'].map(place)))).toEqual(['A', 'C', 'B']);
});

test('a recent place comes before a guess', () => {
  expect(labels(withRecent([{ ...place('A'), guess: true }], [place('C')]))).toEqual(['C', 'A']);
});
