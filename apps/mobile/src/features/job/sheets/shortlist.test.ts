import { expect, test } from 'vitest';
import { matching, shortlist } from './shortlist';

const drivers = ['Ana Gil', 'Inés Roca', 'Luis Peña', 'Raúl Vega'].map((id) => ({ id }));

function list(query: string, selectedId?: string) {
  const { shown, hiddenCount } = shortlist(drivers, {
    query,
    selectedId,
    limit: 2,
    searchText: ({ id }) => id,
  });
  return [shown.map(({ id }) => id), hiddenCount];
}

test('the first few show, and the chosen one with them', () => {
  expect(list('')).toEqual([['Ana Gil', 'Inés Roca'], 2]);
  expect(list('', 'Raúl Vega')).toEqual([['Raúl Vega', 'Ana Gil', 'Inés Roca'], 1]);
});

test('a search ignores case, accents and spaces', () => {
  expect(list(' INES r')).toEqual([['Inés Roca'], 0]);
});

test('the name that was typed comes before those that only contain it', () => {
  expect(matching(['Mariana Roca', 'Ana Gil', 'Ana'], 'ana', String)).toEqual([
    'Ana',
    'Ana Gil',
    'Mariana Roca',
  ]);
});
