import { describe, expect, test } from 'vitest';
import { palettes, toneColors } from './tokens';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function contrast(one: string, other: string) {
  const both = [luminance(one) + 0.05, luminance(other) + 0.05];
  return Math.max(...both) / Math.min(...both);
}

describe.each(Object.entries(palettes))('the %s theme', (_scheme, colors) => {
  const grounds = ['surface', 'sunken', 'hover', 'selected'] as const;

  test.each(['text', 'textMuted', 'info', 'success', 'warning', 'danger'] as const)(
    '%s reads on every ground',
    (text) => {
      for (const ground of grounds)
        expect(contrast(colors[text], colors[ground]), ground).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(['neutral', 'accent', 'info', 'success', 'warning', 'danger'] as const)(
    'a %s badge reads',
    (tone) => {
      const { text, fill } = toneColors(colors, tone);
      expect(contrast(colors[text], fill)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test('the outline of a control shows on every ground', () => {
    for (const ground of grounds)
      expect(contrast(colors.border, colors[ground]), ground).toBeGreaterThanOrEqual(3);
  });
});
