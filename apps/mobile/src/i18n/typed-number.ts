import { parseDecimal } from '@taxi/domain/common/money';
import { z } from 'zod';

/** A number as typed, with a comma or a point, checked by the server's own rule. Empty gives `whenEmpty`. */
export const typedNumber = <Output>(rule: z.ZodType<Output>, whenEmpty?: number | null) =>
  z
    .string()
    .transform((typed): unknown => (typed.trim() === '' ? whenEmpty : parseDecimal(typed)))
    .pipe(rule);

/** A number as its reader would type it: with their decimal mark, and no thousands separator. */
export function asTyped(value: number | null, language: string, decimals?: number): string {
  if (value === null) return '';
  const text = decimals === undefined ? String(value) : value.toFixed(decimals);
  return language === 'es' ? text.replace('.', ',') : text;
}
