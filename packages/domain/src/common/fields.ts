import { z } from 'zod';
import type { FieldErrorCode } from './field-errors';
import { hasAtMostDecimals } from './money';
import { toInstant } from './time';

/** Names the field error that a failed `refine` gives. */
export const because = (code: FieldErrorCode, limit?: number) => ({ params: { code, limit }, abort: true });

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const optionalText = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine((value) => !UNSTORABLE.test(value), because('bad_characters'));

export const text = (maxLength: number) => optionalText(maxLength).min(1);

export const Id = z.guid().toLowerCase();

// Wider than zod's own: Java leaves out seconds that are zero, and `strftime` the colon of the offset.
const HOURS = '(?:[01]\\d|2[0-3])';
const ISO_TIME = new RegExp(
  `${z.regexes.date.source.slice(0, -1)}T${HOURS}:[0-5]\\d(?::[0-5]\\d(?:\\.\\d+)?)?(?:Z|[+-]${HOURS}:?[0-5]\\d)$`,
);

export const Timestamp = z
  .stringFormat('date-time', ISO_TIME, { abort: true })
  .refine((value) => value >= '1969' && value < '2200', because('invalid'))
  .overwrite(toInstant);

export const Latitude = z.number().min(-90).max(90);
export const Longitude = z.number().min(-180).max(180);

export const Euros = z
  .number()
  .min(0)
  .max(99_999.99)
  .refine((value) => hasAtMostDecimals(value, 2), because('too_many_decimals', 2));

export const Email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .refine((value) => z.regexes.html5Email.test(value), because('bad_email'));

/** For lists, where nobody would notice that `paco@gmail` was cut short. */
export const WholeEmail = Email.refine((value) => /@.+\./.test(value), because('bad_email'));

const digitCount = (value: string) => value.match(/\d/g)?.length ?? 0;
/** A first look, light enough for any form. The server's `requirePhone` knows each country's lengths. */
export const Phone = text(40).refine((value) => digitCount(value) >= 7, because('bad_phone'));
/** A colleague's may be a short internal number. */
export const OptionalPhone = optionalText(40).refine(
  (value) => value === '' || digitCount(value) >= 3,
  because('bad_phone'),
);

export const CODE_LENGTH = 8;
/** Capitals and digits without the look-alikes 0, O, 1, I and L. */
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

/** A sign-in, invite or link code as people type it: in any case, with stray spaces or dashes. */
export const Code = text(40).overwrite((value) => value.replace(/[\s-]/g, '').toUpperCase());

export const Language = z.enum(['en', 'es']);
export type Language = z.infer<typeof Language>;
