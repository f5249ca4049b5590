import { parseDecimal } from '@taxi/domain/common/money';
import { z } from 'zod';

/** A number as typed, with a comma or a point, checked by the server's own rule. Empty gives `whenEmpty`. */
export const typedNumber = <Output>(rule: z.ZodType<Output, number | undefined>, whenEmpty?: number) =>
  z
    .string()
    .transform((typed) => (typed.trim() === '' ? whenEmpty : parseDecimal(typed)))
    .pipe(rule);
