import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { expect, test } from 'vitest';
import { mapPalettes } from '../palette';
import { outlineData } from './outline-data';
import { outlineStyle } from './outline-style';

test.each(['light', 'dark'] as const)('the %s outline is a valid MapLibre style', (scheme) => {
  expect(validateStyleMin(outlineStyle(mapPalettes[scheme], 'Credit', '/outline'))).toEqual([]);
});

test('a town is labelled inside its own area, in the Canaries too', () => {
  const labelOf = (name: string) =>
    outlineData.towns.features.find(({ properties }) => properties.name === name)?.geometry.coordinates;
  expect(labelOf('Getafe')).toEqual([expect.closeTo(-3.68, 1), expect.closeTo(40.3, 1)]);
  expect(labelOf('Arrecife')).toEqual([expect.closeTo(-13.55, 1), expect.closeTo(28.98, 1)]);
});
