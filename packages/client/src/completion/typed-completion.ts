import { capExcess } from '@taxi/domain/billing/checks';
import { quoteJob } from '@taxi/domain/billing/fare';
import { splitFare } from '@taxi/domain/billing/split';
import { because } from '@taxi/domain/common/fields';
import { toCents, toEuros } from '@taxi/domain/common/money';
import type { Instant } from '@taxi/domain/common/time';
import { CompletionData, CompletionEdit } from '@taxi/domain/jobs/inputs';
import type { Job } from '@taxi/domain/jobs/model';
import { dropoffError } from '@taxi/domain/jobs/timing';
import { z } from 'zod';
import { asTyped, typedNumber } from '@taxi/domain/common/typed-number';
import type { TypedCompletion } from '../queue/action';
import type { FormJob, KeptForm } from '../queue/kept-forms';

const { shape } = CompletionData;

const Figures = z.object({
  distanceKm: typedNumber(shape.distanceKm),
  waitingMin: typedNumber(shape.waitingMin, 0),
  tollsEur: typedNumber(shape.tollsEur, 0),
  fareEur: typedNumber(shape.fareEur),
});

/** A form holds only text, so the ticked supplements are one name to a line. */
export const tickedIn = (text = ''): string[] => text.split('\n').filter(Boolean);
export const asTicked = (names: readonly string[] = []): string => names.join('\n');

/** The server's rules for a completion, applied to what is typed into the form. */
export const completionFormSchema = (job: Pick<Job, 'boardedAt'>, now: () => Instant) =>
  Figures.extend({
    dropoffAt: shape.dropoffAt.superRefine((at, context) => {
      const error = dropoffError(at, job, now());
      if (error) context.addIssue({ code: 'custom', params: because(error.code, error.limit).params });
    }),
    supplements: z.string().transform(tickedIn).optional(),
    signedBy: shape.signedBy,
    notes: shape.notes,
    signature: z.string(),
    reason: CompletionEdit.shape.reason,
  });

export type FormValues = z.input<ReturnType<typeof completionFormSchema>>;
export type FormResult = z.output<ReturnType<typeof completionFormSchema>>;

/** Every field is text, but for a cleared time, which is null. */
export const CompletionDraft = z.record(z.string(), z.string().catch(''));

interface Known extends Record<keyof typeof Figures.shape, number | null> {
  dropoffAt: Instant;
  supplements?: string[];
  signedBy: string;
  notes?: string;
  signature?: string | null;
}

export const toFormValues = (known: Known, language: string): FormValues => ({
  dropoffAt: known.dropoffAt,
  distanceKm: asTyped(known.distanceKm, language),
  waitingMin: asTyped(known.waitingMin, language),
  tollsEur: asTyped(known.tollsEur || null, language, 2),
  fareEur: asTyped(known.fareEur, language, 2),
  supplements: asTicked(known.supplements),
  signedBy: known.signedBy,
  notes: known.notes ?? '',
  signature: known.signature ?? '',
  reason: '',
});

export const toCompletion = (
  { reason: _reason, signature, ...figures }: FormResult,
  measure: KeptForm['measure'],
): TypedCompletion => ({
  ...figures,
  gpsKm: measure?.km ?? null,
  gpsEstimated: measure?.isEstimate,
  signature: signature || null,
});

/** What follows from the figures typed so far. Each part is null while a figure that it needs is not valid. */
export function figuresOf(job: FormJob, values: Partial<FormValues>) {
  const read = (name: keyof typeof Figures.shape) => Figures.shape[name].safeParse(values[name]).data ?? null;
  const [distanceKm, waitingMin, tollsEur, fareEur] = [
    read('distanceKm'),
    read('waitingMin'),
    read('tollsEur'),
    read('fareEur'),
  ];
  return {
    fareEur,
    quote:
      distanceKm === null || waitingMin === null
        ? null
        : quoteJob(job, { distanceKm, waitingMin, supplements: tickedIn(values.supplements) }),
    totalEur: fareEur === null || tollsEur === null ? null : toEuros(toCents(fareEur) + toCents(tollsEur)),
    split: splitFare(job, { fareEur: fareEur ?? 0, distanceKm: distanceKm ?? 0 }),
    excess: capExcess(job, { fareEur: fareEur ?? 0, distanceKm: distanceKm ?? 0 }),
  };
}
