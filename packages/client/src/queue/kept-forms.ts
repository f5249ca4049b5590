import { BaseLegs } from '@taxi/domain/billing/base-legs';
import type { TariffTerms } from '@taxi/domain/billing/tariff';
import { Trip } from '@taxi/domain/roads/trip';
import { z } from 'zod';
import type { DeviceStorage } from '../storage/types';
import { storedList } from '../stored-list';
import { TappedJob } from './action';

/** As much of a job as its completion form needs, so that the form outlives the job. */
const FormJob = TappedJob.extend({
  version: z.number(),
  clientName: z.string(),
  timeZone: z.string(),
  boardedAt: z.string().nullable(),
  tariff: z.custom<TariffTerms | null>(),
  baseLegs: BaseLegs.nullish().catch(null),
  passengers: z.number().catch(1),
  capEur: z.number().nullable(),
  capKm: z.number().nullable(),
  splitsAtCap: z.boolean().catch(false),
  fixedPriceEur: z.number().nullable().catch(null),
  quote: Trip.nullable().catch(null),
});
export type FormJob = z.infer<typeof FormJob>;

/** A completion form that has not been sent. Like the queue, this is a format on people's phones. */
const KeptForm = z.object({
  job: FormJob,
  /** Every field as it is shown. A cleared time is null. */
  values: z.record(z.string(), z.string().nullable()),
  measure: z.object({ km: z.number(), isEstimate: z.boolean() }).nullable(),
  /** When the distance and the drop-off time were taken. */
  takenAt: z.string(),
  /** Something was typed or signed; otherwise it holds only what the phone filled in. */
  isTouched: z.boolean(),
  /** Kept since boarding and not opened yet, so that the ride can be entered if the job is taken away. */
  isSpare: z.boolean().optional(),
});
export type KeptForm = z.infer<typeof KeptForm>;

/** One user's unsent completion forms. They stay, through a sign-out too, until they are sent or deleted. */
export function createKeptForms(
  storage: DeviceStorage,
  userId: string,
  onChange: (forms: KeptForm[]) => void,
) {
  const key = `forms:${userId}`;
  const stored = storedList(storage, key, KeptForm);
  const load = async () => onChange(await stored.read());
  const replace = async (isOld: (form: KeptForm) => boolean, ...added: KeptForm[]) =>
    onChange(await stored.update((forms) => [...forms.filter((form) => !isOld(form)), ...added]));

  return {
    load,
    keep: (form: KeptForm) => replace(({ job }) => job.id === form.job.id, KeptForm.parse(form)),
    keepSpare: async (form: KeptForm) =>
      onChange(
        await stored.update((forms) =>
          forms.some(({ job, isSpare }) => job.id === form.job.id && !isSpare)
            ? forms
            : [
                ...forms.filter(({ job }) => job.id !== form.job.id),
                KeptForm.parse({ ...form, isSpare: true }),
              ],
        ),
      ),
    remove: (jobId: string) => replace(({ job }) => job.id === jobId),
    removeUntouched: (jobId: string) => replace(({ job, isTouched }) => job.id === jobId && !isTouched),
    erase: stored.erase,
    stop: storage.onChangeElsewhere(key, () => void load()),
  };
}
