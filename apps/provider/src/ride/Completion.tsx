import {
  asTicked,
  completionFormSchema,
  figuresOf,
  type FormValues,
  tickedIn,
  toCompletion,
} from '@taxi/client/completion/typed-completion';
import type { QueuedAction } from '@taxi/client/queue/action';
import type { FormJob, KeptForm } from '@taxi/client/queue/kept-forms';
import { supplementsToTick } from '@taxi/domain/billing/fare';
import { checkFields } from '@taxi/domain/common/field-errors';
import type { Point } from '@taxi/domain/common/geo';
import { fromWallClock, wallClock } from '@taxi/domain/common/time';
import { asTyped } from '@taxi/domain/common/typed-number';
import { useState } from 'preact/hooks';
import { Field, onSubmit } from '../form';
import { useWords } from '../words';
import { clock, queuesOf } from './device';
import { SignaturePad } from './SignaturePad';
import { Unsent } from './Unsent';

interface Props {
  job: FormJob;
  opening: () => KeptForm;
  /** A completion that the server turned down, to be corrected. */
  refused?: QueuedAction;
  here?: () => Point | undefined;
  onBack: () => void;
}

type TypedField = 'distanceKm' | 'waitingMin' | 'tollsEur' | 'fareEur' | 'signedBy';

function priceOf(job: FormJob, values: FormValues) {
  const { quote, fareEur, split } = figuresOf(job, values);
  return { fareEur, split, agreedEur: job.fixedPriceEur ?? quote?.fareEur ?? null };
}

export function Completion({ job, opening, refused, here, onBack }: Props) {
  const { texts, language, euros } = useWords();
  const queues = queuesOf(job.id);
  const { isStorageBroken } = queues.state.use();
  const [form, setForm] = useState(opening);
  const [errors, setErrors] = useState(refused?.state.is === 'refused' ? refused.state.errors : undefined);
  const values = form.values as FormValues;
  const { agreedEur, fareEur, split } = priceOf(job, values);

  /** The fare follows the agreed price for as long as nobody types another. */
  function set(changes: Partial<FormValues>) {
    const next = { ...values, ...changes };
    const nextAgreedEur = priceOf(job, next).agreedEur;
    if (nextAgreedEur !== agreedEur && fareEur === agreedEur)
      next.fareEur = asTyped(nextAgreedEur, language, 2);
    const typed = { ...form, values: next as KeptForm['values'], isTouched: true };
    setForm(typed);
    setErrors(errors?.filter(({ field }) => typed.values[field] === form.values[field]));
    queues.forms.keep(typed).catch(console.warn);
  }

  async function submit() {
    const checked = checkFields(completionFormSchema(job, clock.now), values);
    setErrors(checked.errors);
    if (!checked.value) return document.getElementById(checked.errors[0]?.field ?? '')?.focus();
    const completion = toCompletion(checked.value, null);
    if (await queues.tap(job, { kind: 'completion', completion }, here?.()))
      await queues.forms.remove(job.id);
  }

  const field = (name: TypedField, inputMode?: 'decimal' | 'numeric') => (
    <Field
      name={name}
      label={texts.completion[name]}
      inputMode={inputMode}
      value={values[name]}
      onValue={(value) => set({ [name]: value })}
      errors={errors}
    />
  );
  const ticked = tickedIn(values.supplements);
  const toggle = (name: string) =>
    set({
      supplements: asTicked(
        ticked.includes(name) ? ticked.filter((other) => other !== name) : [...ticked, name],
      ),
    });
  const dropoff = values.dropoffAt && wallClock(values.dropoffAt, job.timeZone);

  return (
    <form onSubmit={onSubmit(submit)}>
      <h1>{texts.completion.title}</h1>
      <div className="row">
        {field('distanceKm', 'decimal')}
        {field('waitingMin', 'numeric')}
      </div>
      <div className="row">
        {field('fareEur', 'decimal')}
        {field('tollsEur', 'decimal')}
      </div>
      {supplementsToTick(job).map(({ name, amountEur }) => (
        <label key={name} className="tick">
          <input type="checkbox" checked={ticked.includes(name)} onChange={() => toggle(name)} />
          {name} · {euros(amountEur)}
        </label>
      ))}
      {agreedEur !== null && fareEur !== agreedEur && (
        <button
          type="button"
          className="quiet"
          onClick={() => set({ fareEur: asTyped(agreedEur, language, 2) })}
        >
          {texts.completion.agreedFare(euros(agreedEur))}
        </button>
      )}
      {split && split.clientEur > 0 && (
        <strong className="well">{texts.collect(euros(split.clientEur))}</strong>
      )}
      <Field
        name="dropoffAt"
        type="datetime-local"
        label={texts.completion.dropoffAt}
        value={dropoff && `${dropoff.date}T${dropoff.time}`}
        onValue={(at) =>
          set({ dropoffAt: at && fromWallClock(at.slice(0, 10), at.slice(11, 16), job.timeZone) })
        }
        errors={errors}
      />
      <Field
        name="notes"
        label={texts.notes}
        value={values.notes ?? ''}
        onValue={(notes) => set({ notes })}
        errors={errors}
      />
      {field('signedBy')}
      <SignaturePad value={values.signature} onValue={(signature) => set({ signature })} />
      {isStorageBroken && <Unsent jobId={job.id} />}
      <button className="button primary huge">{texts.completion.submit}</button>
      {!refused && (
        <button type="button" className="quiet" onClick={onBack}>
          {texts.back}
        </button>
      )}
    </form>
  );
}
