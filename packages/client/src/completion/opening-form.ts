import { draftCompletion } from '@taxi/domain/billing/completion-draft';
import type { Instant } from '@taxi/domain/common/time';
import type { Job } from '@taxi/domain/jobs/model';
import { toFormValues } from './typed-completion';
import type { TypedCompletion } from '../queue/action';
import type { KeptForm } from '../queue/kept-forms';

interface Sources {
  now: Instant;
  language: string;
  measure: KeptForm['measure'];
  kept?: KeptForm;
  refused?: TypedCompletion;
  /** What release 0.1.0 stored of this form: only the fields that were changed. */
  draft?: Partial<KeptForm['values']> | null;
}

/**
 * What the completion form opens with. The distance, the fare and the drop-off are taken together, the first time
 * that it opens, so that coming back to it after driving on changes none of them.
 */
export function openingForm(job: Job, { now, language, measure, kept, refused, draft }: Sources): KeptForm {
  // A slow device's clock can put the form before the very boarding that it was opened on.
  const hasBoardedSince =
    kept && job.boardedAt !== null && job.boardedAt !== kept.job.boardedAt && job.boardedAt > kept.takenAt;
  if (kept && !kept.isSpare && !hasBoardedSince) return { ...kept, job };

  if (refused) {
    const { gpsKm: km, gpsEstimated: isEstimate = false } = refused;
    const values = toFormValues(refused, language) as KeptForm['values'];
    return { job, values, measure: km ? { km, isEstimate } : null, takenAt: now, isTouched: false };
  }

  const fresh = toFormValues(draftCompletion(job, { now, gpsKm: measure?.km ?? null }), language);
  const typed = kept?.isTouched ? pickUnmeasured(kept.values) : draft;
  return {
    job,
    values: { ...fresh, ...typed } as KeptForm['values'],
    measure,
    takenAt: now,
    isTouched: Boolean(typed),
  };
}

/** A kept form whose job has ended or changed hands. A spare one takes its drop-off time now. */
export const orphanedForm = ({ isSpare, ...kept }: KeptForm, now: Instant): KeptForm =>
  isSpare ? { ...kept, takenAt: now, values: { ...kept.values, dropoffAt: now } } : kept;

const pickUnmeasured = ({ tollsEur, signedBy, notes, signature }: KeptForm['values']) => ({
  tollsEur,
  signedBy,
  notes,
  signature,
});
