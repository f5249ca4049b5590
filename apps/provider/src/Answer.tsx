import type { Job } from '@taxi/domain/jobs/model';
import { useState } from 'preact/hooks';
import { Field, onSubmit, useChange } from './form';
import { useWords } from './words';

export function Answer({ job }: { job: Job }) {
  const { texts } = useWords();
  const { change, isBusy, failure } = useChange(job);
  return (
    <>
      {failure}
      <button
        className="button primary huge"
        disabled={isBusy}
        onClick={() => change('advance', { toStatus: 'accepted' })}
      >
        {texts.accept}
      </button>
      <GiveUp job={job} />
      <p className="muted">{texts.clientOnceAccepted}</p>
    </>
  );
}

/** Rejects the job or, once it is accepted, drops it. Either way the company looks for another taxi. */
export function GiveUp({ job }: { job: Job }) {
  const { texts } = useWords();
  const { change, isBusy, failure, errors } = useChange(job);
  const [reason, setReason] = useState<string>();
  const toStatus = job.status === 'received' ? 'rejected' : 'cancelled';
  const words = texts.giveUp[toStatus];

  if (reason === undefined) {
    return (
      <button className={toStatus === 'rejected' ? 'button' : 'quiet'} onClick={() => setReason('')}>
        {words.open}
      </button>
    );
  }
  return (
    <form className="well" onSubmit={onSubmit(() => change('advance', { toStatus, reason }))}>
      <div className="chips">
        {words.reasons.map((usual) => (
          <button key={usual} type="button" aria-pressed={reason === usual} onClick={() => setReason(usual)}>
            {usual}
          </button>
        ))}
      </div>
      <Field name="reason" label={texts.reason} value={reason} onValue={setReason} errors={errors} />
      {failure}
      <button className="button" disabled={isBusy}>
        {words.confirm}
      </button>
      <button type="button" className="quiet" onClick={() => setReason(undefined)}>
        {texts.back}
      </button>
    </form>
  );
}
