import type { FieldError } from '@taxi/domain/common/field-errors';
import type { Job } from '@taxi/domain/jobs/model';
import type { InputHTMLAttributes } from 'preact';
import { useState } from 'preact/hooks';
import { changeJob, type Setback } from './link';
import { useWords } from './words';

interface FieldProps extends Pick<
  InputHTMLAttributes,
  'inputMode' | 'type' | 'autoComplete' | 'autoCapitalize'
> {
  name: string;
  label: string;
  value: string;
  onValue: (value: string) => void;
  /** Of the whole form. */
  errors?: FieldError[];
}

export function Field({ name, label, onValue, errors, ...input }: FieldProps) {
  const { fieldError } = useWords().texts;
  const error = errors?.find(({ field }) => field === name);
  return (
    <div className="field">
      <label htmlFor={name}>{label}</label>
      <input
        autoComplete="off"
        {...input}
        id={name}
        aria-invalid={Boolean(error)}
        aria-describedby={error && `${name}-error`}
        onInput={(event) => onValue(event.currentTarget.value)}
      />
      {error && (
        <p id={`${name}-error`} className="warning" role="alert">
          {(fieldError[error.code] ?? fieldError.invalid).replace('{limit}', String(error.limit))}
        </p>
      )}
    </div>
  );
}

/** A change that needs a connection, and the words for why it failed. */
export function useChange(job: Job) {
  const { texts } = useWords();
  const [isBusy, setBusy] = useState(false);
  const [setback, setSetback] = useState<Setback>();

  async function change(route: string, body: object = {}): Promise<boolean> {
    setBusy(true);
    const met = await changeJob(job, route, body);
    setSetback(met);
    setBusy(false);
    return !met;
  }

  const code = setback?.code;
  const failure = setback && !setback.errors?.length && (
    <p className="warning" role="alert">
      {texts.setback[code === 'offline' || code === 'version_conflict' ? code : 'other']}
    </p>
  );
  return { change, isBusy, failure, errors: setback?.errors };
}

export const onSubmit = (submit: () => unknown) => (event: Event) => {
  event.preventDefault();
  submit();
};
