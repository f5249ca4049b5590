import { orphanedForm } from '@taxi/client/completion/opening-form';
import { useState } from 'preact/hooks';
import { useWords } from '../words';
import { Completion } from './Completion';
import { clock, queuesOf } from './device';

/** The company ended the job with the passenger on board. The ride's figures still reach it, as a report. */
export function LateRide({ jobId }: { jobId: string }) {
  const { texts } = useWords();
  const { form } = queuesOf(jobId).state.use();
  const [isOpen, setOpen] = useState(false);
  if (!form) return null;
  return isOpen ? (
    <Completion
      job={form.job}
      opening={() => orphanedForm(form, clock.now())}
      onBack={() => setOpen(false)}
    />
  ) : (
    <button className="button primary" onClick={() => setOpen(true)}>
      {texts.lateRide}
    </button>
  );
}
