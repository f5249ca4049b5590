import fc from 'fast-check';
import { expect, test } from 'vitest';
import { labelsOf, loadScenery } from './scenery';
import { createViewport } from './viewport';

const SIZE = { width: 328, height: 340 };
const MADRID = { lat: 40.4168, lng: -3.7038 };
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });

test('a pin is drawn where the finger was, at any zoom from the Canaries to the Pyrenees', () => {
  const centre = fc.record({ lat: between(27, 44), lng: between(-19, 5) });
  const finger = fc.record({ x: between(0, SIZE.width), y: between(0, SIZE.height) });
  fc.assert(
    fc.property(centre, between(0.01, 24), finger, (centre, span, { x, y }) => {
      const viewport = createViewport(centre, span, SIZE);
      expect(viewport.toPixel(viewport.toPoint({ x, y }))).toEqual({
        x: expect.closeTo(x),
        y: expect.closeTo(y),
      });
    }),
    { seed: 1 },
  );
});

test('north is up and east is right, and a town hides its smaller neighbours until there is room', () => {
  const { places } = loadScenery();
  const named = (span: number) =>
    Object.fromEntries(
      labelsOf(places, createViewport(MADRID, span, SIZE)).map((label) => [label.name, label]),
    );
  const country = named(12);
  expect(country.Barcelona!.x).toBeGreaterThan(country.Madrid!.x);
  expect(country.Sevilla!.y).toBeGreaterThan(country.Madrid!.y);
  expect(country).not.toHaveProperty('Móstoles');
  expect(named(0.5)).toHaveProperty('Móstoles');
});
