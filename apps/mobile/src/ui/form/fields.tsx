import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { fieldErrorText } from '@/i18n/error-text';
import { ChipGroup, type ChipGroupProps } from '../controls/Chip';
import { SwitchRow } from '../controls/rows';
import type { DateTimeMode } from './date-time-value';
import { DateTimeInput } from './DateTimeInput';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';
import { Select } from './Select';

/** Ties a control to one value of a react-hook-form form. */
interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function useBinding<Values extends FieldValues, Output>(bound: Bound<Values, Output>) {
  const { field, fieldState } = useController(bound);
  return { ...field, error: fieldState.error && fieldErrorText(fieldState.error.message) };
}

export function TextField<Values extends FieldValues, Output>(props: Bound<Values, Output> & InputProps) {
  const { control, name, ...input } = props;
  const { ref, value, error, onChange, onBlur } = useBinding({ control, name });
  return (
    <Input ref={ref} value={value ?? ''} error={error} onChangeText={onChange} onBlur={onBlur} {...input} />
  );
}

export function DateTimeField<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & FieldProps & { mode?: DateTimeMode; timeZone?: string },
) {
  const { control, name, ...input } = props;
  const { ref, value, error, onChange } = useBinding({ control, name });
  return <DateTimeInput ref={ref} value={value} error={error} onChange={onChange} {...input} />;
}

const MOST_CHIPS = 8;

/** Chips while the options are few, a list in a sheet when they are many. */
export function ChoiceField<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & FieldProps & Pick<ChipGroupProps<unknown>, 'options' | 'layout'>,
) {
  const { control, name, options, layout, ...field } = props;
  const { value, error, onChange } = useBinding({ control, name });
  const choice = { options, value, onChange };
  if (options.length > MOST_CHIPS) return <Select error={error} {...field} {...choice} />;
  return (
    <Field error={error} {...field}>
      <ChipGroup label={field.label} layout={layout} {...choice} />
    </Field>
  );
}

export function SwitchField<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & Pick<FieldProps, 'label' | 'hint'>,
) {
  const { control, name, label, hint } = props;
  const { value, onChange } = useBinding({ control, name });
  return <SwitchRow ruled={false} title={label} subtitle={hint} value={!!value} onChange={onChange} />;
}
