import { afterEach, expect, test, vi } from 'vitest';
import { catalogues } from './catalogues';

function flatten(catalogue: object, path = ''): [string, string][] {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );
}

const english = new Map(flatten(catalogues.en));
const spanish = new Map(flatten(catalogues.es));
const placeholdersOf = (text = '') =>
  [...new Set(text.match(/{{\s*\w+/g))].filter((name) => name !== '{{count').sort();

afterEach(() => vi.unstubAllGlobals());

test('Spanish has every English key, and no other', () => {
  expect([...spanish.keys()].sort()).toEqual([...english.keys()].sort());
});

test('no text is empty', () => {
  expect([...english, ...spanish].filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('a translation fills in the same values as its original', () => {
  for (const [key, text] of english)
    expect(placeholdersOf(spanish.get(key)), key).toEqual(placeholdersOf(text));
});

test('no sentence is left in English', () => {
  const untranslated = [...english].filter(
    ([key, text]) => text === spanish.get(key) && /[a-z]{2,} [a-z]{2,} [a-z]{2,}/i.test(text),
  );
  expect(untranslated).toEqual([]);
});

test('every singular has its plural', () => {
  const singulars = [...english.keys()].filter((key) => key.endsWith('_one'));
  expect(singulars.filter((key) => !english.has(key.replace(/_one$/, '_other')))).toEqual([]);
});

test('plurals work without Intl.PluralRules, which phones lack', async () => {
  vi.stubGlobal('Intl', { NumberFormat: Intl.NumberFormat, DateTimeFormat: Intl.DateTimeFormat });
  vi.resetModules();
  const t = (await import('./index')).i18n.getFixedT('es');
  expect([0, 1, 4].map((count) => t('seats', { count }))).toEqual(['0 plazas', '1 plaza', '4 plazas']);
});
