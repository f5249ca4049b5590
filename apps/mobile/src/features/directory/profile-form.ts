import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { because } from '@taxi/domain/common/fields';
import { asTyped, typedNumber } from '@taxi/domain/common/typed-number';
import { BLANK_PROVIDER, DEFAULT_RADIUS_KM, ProviderDetails } from '@taxi/domain/directory/provider';

export const ProviderForm = z
  .object({ ...ProviderDetails.shape, radiusKm: typedNumber(ProviderDetails.shape.radiusKm, null) })
  .refine(({ baseLabel, baseLat }) => baseLabel === '' || baseLat !== null, {
    ...because('invalid'),
    path: ['baseLabel'],
  });

type Values = z.input<typeof ProviderForm>;
export type ProviderControl = Control<Values, unknown, ProviderDetails>;

export const valuesOf = (known: Partial<ProviderDetails> | undefined, language: string): Values => ({
  ...BLANK_PROVIDER,
  ...known,
  radiusKm: asTyped(known?.radiusKm ?? DEFAULT_RADIUS_KM, language),
});
