import { expect, test } from 'vitest';
import { placeNamedIn } from './rough-place';

const town = (label: string) => ({
  id: label,
  label,
  lat: 40,
  lng: -3,
  precision: 'town' as const,
  guess: false,
});

test('an unknown place points to the town that ends it, and not to one that is only spelt alike', async () => {
  const known: Record<string, string> = { illescas: 'Illescas, Toledo', paco: 'Pazos, Ourense' };
  const search = (text: string) => Promise.resolve(known[text] ? [town(known[text])] : []);
  expect(await placeNamedIn('taller paco en illescas', search)).toEqual(town('Illescas, Toledo'));
  expect(await placeNamedIn('taller paco', search)).toBeNull();
});
