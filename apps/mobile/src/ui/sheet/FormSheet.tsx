import type { ComponentProps } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { MainButton } from '../controls/MainButton';
import { GuardedSheet } from './GuardedSheet';

interface FormSheetProps<Values extends FieldValues, Output> extends Pick<
  ComponentProps<typeof GuardedSheet>,
  'title' | 'subtitle' | 'width' | 'onClose' | 'children'
> {
  control: Control<Values, unknown, Output>;
  submitLabel: string;
  onSubmit: () => void;
}

/** A sheet around a form, which asks before it drops what was typed. Mount it only while it is open. */
export function FormSheet<Values extends FieldValues, Output>(props: FormSheetProps<Values, Output>) {
  const { control, submitLabel, onSubmit, onClose, children, ...sheet } = props;
  const { isDirty, isSubmitting } = useFormState({ control });
  return (
    <GuardedSheet
      {...sheet}
      hasTypedText={isDirty}
      onClose={onClose}
      footer={<MainButton label={submitLabel} loading={isSubmitting} onPress={onSubmit} />}
    >
      {children}
    </GuardedSheet>
  );
}
