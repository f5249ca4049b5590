import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Button } from '../Button';
import { GuardedSheet } from './GuardedSheet';

interface FormSheetProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  title: string;
  subtitle?: string;
  submitLabel: string;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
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
      footer={<Button variant="primary" label={submitLabel} loading={isSubmitting} onPress={onSubmit} />}
    >
      {children}
    </GuardedSheet>
  );
}
