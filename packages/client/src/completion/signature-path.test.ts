import { NewCompletion, SIGNATURE_BOX } from '@taxi/domain/jobs/inputs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addInk, fittedPath, type InkPoint } from './signature-path';

const signed = (touches: InkPoint[]) => fittedPath(touches.reduce(addInk, []));

test('a tall stroke is shrunk into the box in proportion, without its tremor', () => {
  const touches = [
    { x: 20, y: 0, startsStroke: true },
    { x: 21, y: 0 },
    { x: 220, y: 376 },
  ];
  expect(signed(touches)).toBe('M 250 6 L 250 6 L 350 194');
});

test('neither a stray tap nor an empty pad is a signature', () => {
  expect(signed([{ x: 7, y: 9, startsStroke: true }])).toBe('');
  expect(signed([])).toBe('');
});

test('any scribble, however long or far off the pad, fits the box and is taken by the server', () => {
  const coordinate = fc.double({ min: -500, max: 1500, noNaN: true });
  const touch = fc.record({ x: coordinate, y: coordinate, startsStroke: fc.boolean() });
  fc.assert(
    fc.property(fc.array(touch, { maxLength: 3000, size: 'max' }), (touches) => {
      const path = signed(touches);
      expect(NewCompletion.shape.signature.safeParse(path).success).toBe(true);
      const outside = [...path.matchAll(/[ML] (\S+) (\S+)/g)].filter(
        ([, x, y]) => Math.min(+x!, +y!) < 0 || +x! > SIGNATURE_BOX.width || +y! > SIGNATURE_BOX.height,
      );
      expect(outside).toEqual([]);
    }),
    { seed: 6, numRuns: 20 },
  );
});
