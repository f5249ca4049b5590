import { z } from 'zod';

export const Precision = z.enum([
  'door',
  'coordinates',
  'interpolated',
  'corner',
  'kilometre',
  'place',
  'approximate',
  'street',
  'town',
]);
export type Precision = z.infer<typeof Precision>;

export const Suggestion = z.object({
  id: z.string(),
  label: z.string(),
  lat: z.number(),
  lng: z.number(),
  precision: Precision,
  guess: z
    .boolean()
    .describe('Its name is not the one typed, or others have it too, and nothing else bears it out.'),
  address: z
    .string()
    .optional()
    .describe(
      'The label with the other words that were typed, such as a floor or a direction, if there were any.',
    ),
});
export type Suggestion = z.infer<typeof Suggestion>;

export const MAX_SUGGESTIONS = 6;
/** Long enough for a pasted map link. */
export const MAX_QUERY_LENGTH = 2000;

export function needsPinConfirmation(precision: Precision): boolean {
  return precision !== 'door' && precision !== 'coordinates';
}
