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
  expect(labels(withRecent('C', ['A', 'B'].map(place), ['B', 'C'].map(place)))).toEqual(['A', 'C', 'B']);
});

test('a recent place comes before a guess', () => {
  expect(labels(withRecent('C', [{ ...place('A'), guess: true }], [place('C')]))).toEqual(['C', 'A']);
});

test.each([
  ['Soria', 'Hospital Santa Bárbara, Soria', true],
  ['Medinaceli', 'Medinaceli (41.17220, -2.43310), Soria', true],
  ['A-2 km 150', 'A-2 km 150, sentido Zaragoza', true],
  ['A-2', 'A-2 km 150', true],
  ['calle goya', 'Calle de Goya 48, Madrid', true],
  ['a2 km 150 sentido zar', 'A-2 km 150, sentido Zaragoza', undefined],
  ['goya 48', 'Calle de Goya 48, Madrid', undefined],
  ['taller per', 'Taller Pérez, A-6 km 18', undefined],
  ['a6 km 18', 'Taller Pérez, A-6 km 18', undefined],
])('for "%s", is an earlier job\'s "%s" only a guess? %s', (text, label, guess) =>
  expect(withRecent(text, [], [place(label)])).toEqual([{ ...place(label), guess }]),
);
