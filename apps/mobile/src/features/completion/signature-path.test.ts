import { NewCompletion } from '@taxi/domain/jobs/inputs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { extendStroke, inSignatureBox, startStroke } from './signature-path';

test('a stroke on a narrow pad is scaled to the box, without its tremor', () => {
  const at = (x: number, y: number) => inSignatureBox({ x, y }, 300);
  const path = [at(10.4, 20), at(50, 60), at(400, -5)].reduce(extendStroke, startStroke('', at(10, 20)));
  expect(path).toBe('M 20 40 L 20 40 L 100 120 L 600 0');
});

test('no scribble, however long or far outside the pad, makes a signature that the server refuses', () => {
  const coordinate = fc.double({ min: -500, max: 1500, noNaN: true });
  const touches = fc.array(fc.record({ x: coordinate, y: coordinate, lifts: fc.boolean() }), {
    maxLength: 3000,
    size: 'max',
  });
  fc.assert(
    fc.property(touches, fc.integer({ min: 200, max: 900 }), (scribble, padWidth) => {
      const path = scribble.reduce(
        (drawn, touch) => (touch.lifts ? startStroke : extendStroke)(drawn, inSignatureBox(touch, padWidth)),
        '',
      );
      expect(NewCompletion.shape.signature.safeParse(path).success).toBe(true);
    }),
    { seed: 6, numRuns: 20 },
  );
});
