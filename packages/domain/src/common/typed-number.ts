import { z } from 'zod';
import { because } from './fields';

const UNIT = /^€|(?:€|eur(?:os?)?|kms?|min|%)$/i;
const PLAIN = /^-?(?:\d+(?:[.,]\d*)?|[.,]\d+)$/;
/** Thousands in groups of three, then perhaps decimals after another mark. */
const GROUPED = /^(-?[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** What typed text can mean. Only a lone mark before three digits, as in `1.050`, gives both readings. */
function readingsOf(typed: string): { plain?: number; grouped?: number } {
  // Spaniards also write decimals after an apostrophe: 3'20.
  const text = typed
    .trim()
    .replace(UNIT, '')
    .trim()
    .replace(/\s/g, ' ')
    .replace(/['’´`]/, ',');
  const [, whole, , decimals = ''] = GROUPED.exec(text) ?? [];
  return {
    plain: PLAIN.test(text) ? Number(text.replace(',', '.')) : undefined,
    grouped: whole === undefined ? undefined : Number(`${whole.replace(/[., ]/g, '')}.${decimals}`),
  };
}

/** NaN for what is no number. With `isAmbiguous`, `value` takes the mark to separate thousands. */
function readNumber(typed: string, rule: z.ZodType): { value: number; isAmbiguous?: true } {
  const { plain, grouped } = readingsOf(typed);
  if (plain === undefined || grouped === undefined) return { value: plain ?? grouped ?? NaN };

  const fits = (value: number) => rule.safeParse(value).success;
  if (!fits(grouped)) return { value: plain };
  // Where a field has no third decimal, 1.420 is what any Spaniard means by it. 45.500 may be a slip.
  if (/^\D*\d\.\d/.test(typed) && !fits(Math.trunc(plain) + 0.001)) return { value: grouped };
  return fits(plain) || typed.includes('.') ? { value: grouped, isAmbiguous: true } : { value: plain };
}

/** A number as people type it, checked by the server's own rule. Empty gives `whenEmpty`. */
export const typedNumber = <Output>(rule: z.ZodType<Output>, whenEmpty?: number | null) =>
  z
    .string()
    .transform((typed, context): unknown => {
      if (typed.trim() === '') return whenEmpty;
      const { value, isAmbiguous } = readNumber(typed, rule);
      if (isAmbiguous)
        context.addIssue({ code: 'custom', params: because('ambiguous_number', value).params });
      return value;
    })
    .pipe(rule);

/** A number as its reader would type it: with their decimal mark, and never to be taken for thousands. */
export function asTyped(value: number | null, language: string, decimals?: number): string {
  if (value === null) return '';
  const digits = decimals === undefined ? String(value) : value.toFixed(decimals);
  const text = GROUPED.test(digits) ? `${digits}0` : digits;
  return language === 'es' ? text.replace('.', ',') : text;
}
