import { useState, type ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ConfirmSheet } from './ConfirmSheet';
import { Sheet } from './Sheet';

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
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control });
  const [isAsking, setAsking] = useState(false);
  return (
    <Sheet
      {...sheet}
      dismissible={!isDirty}
      onClose={isDirty ? () => setAsking(true) : onClose}
      footer={<Button variant="primary" label={submitLabel} loading={isSubmitting} onPress={onSubmit} />}
    >
      {children}
      <ConfirmSheet
        destructive
        open={isAsking}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        onConfirm={onClose}
        onClose={() => setAsking(false)}
      />
    </Sheet>
  );
}
