import { useId } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';
import { useControlStyles } from './control-styles';
import { wallClock, type DateTimeInputProps } from './date-time-value';
import { Field } from './Field';

/** The browser's own picker, which can also be typed into. */
export function DateTimeInput({ mode = 'datetime', value, onChange, ...field }: DateTimeInputProps) {
  const control = useControlStyles();
  const noteId = useId();
  const isInstant = mode === 'datetime';

  function handleChange({ target }: { target: HTMLInputElement }) {
    if (!target.value) onChange(null);
    else onChange(isInstant ? new Date(target.value).toISOString() : target.value);
  }

  return (
    <Field {...field} noteId={noteId}>
      {createElement('input', {
        type: isInstant ? 'datetime-local' : mode,
        // Without a limit, browsers take years of six digits and never move on to the hour.
        max: { datetime: '9999-12-31T23:59', date: '9999-12-31', time: undefined }[mode],
        value: value && isInstant ? wallClock(new Date(value)) : (value ?? ''),
        onChange: handleChange,
        'aria-label': field.label,
        'aria-invalid': !!field.error,
        'aria-describedby': field.error || field.hint ? noteId : undefined,
        style: [
          control.box,
          control.text,
          { borderStyle: 'solid', boxSizing: 'border-box', width: '100%' },
          !!field.error && control.invalid,
        ],
      })}
    </Field>
  );
}
