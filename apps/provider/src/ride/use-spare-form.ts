import { openingForm } from '@taxi/client/completion/opening-form';
import type { Job } from '@taxi/domain/jobs/model';
import { useEffect } from 'preact/hooks';
import { useWords } from '../words';
import { clock, queuesOf } from './device';

/** Keeps a form from boarding on, since a job that the company cancels goes out of the link's sight. */
export function useSpareForm(job: Job): void {
  const { language } = useWords();
  const { forms, state } = queuesOf(job.id);
  const { form, isLoaded } = state.use();
  useEffect(() => {
    if (job.status === 'passenger_on_board') {
      const isStale = !form || (form.isSpare && form.job.version < job.version);
      if (isLoaded && isStale)
        forms.keepSpare(openingForm(job, { now: clock.now(), language, measure: null })).catch(console.warn);
    } else if (form?.isSpare && job.status !== 'cancelled') forms.remove(job.id).catch(console.warn);
  });
}
