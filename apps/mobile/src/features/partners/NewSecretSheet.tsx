import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { FormSheet, type InputProps, TextField, useSubmit } from '@/ui';
import { useIntegrationChange } from './queries';
import { SecretSheet } from './SecretSheet';

interface NewSecretSheetProps<Values extends FieldValues> {
  form: UseFormReturn<Values, unknown, Values>;
  field: InputProps & { name: FieldPath<Values> };
  labels: { title: string; submit: string; secret: string };
  /** Answers with the secret. */
  create: (values: Values) => Promise<string>;
  onClose: () => void;
}

/** Asks for the one thing that a key or a webhook needs, then shows its secret. */
export function NewSecretSheet<Values extends FieldValues>(props: NewSecretSheetProps<Values>) {
  const { form, field, labels, create, onClose } = props;
  const creation = useIntegrationChange(create);
  const { submit } = useSubmit(form, creation.mutateAsync);

  if (creation.data) return <SecretSheet title={labels.secret} secret={creation.data} onClose={onClose} />;
  return (
    <FormSheet
      control={form.control}
      title={labels.title}
      submitLabel={labels.submit}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField autoFocus control={form.control} onSubmitEditing={submit} {...field} />
    </FormSheet>
  );
}
