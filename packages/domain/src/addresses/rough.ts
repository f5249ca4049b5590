import type { Precision } from './suggestion';

const ROUGH = ['kilometre', 'approximate', 'street', 'town'] as const;

/** Whether a pin may be too far from its place for a driver to see it. */
export function isRough(precision: Precision | null | undefined): precision is (typeof ROUGH)[number] {
  return ROUGH.some((rough) => rough === precision);
}
