import { z } from 'zod';
import { parseDecimal } from '@taxi/domain/common/money';

/** Feeds a typed amount to the server's schema for it; an empty field is no amount. */
export const optionalDecimal = <Output>(schema: z.ZodType<Output, number | null | undefined>) =>
  z
    .string()
    .transform((typed): number | null | undefined => (typed.trim() === '' ? null : parseDecimal(typed)))
    .pipe(schema);
