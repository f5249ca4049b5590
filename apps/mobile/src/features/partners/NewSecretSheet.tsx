import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { Button, type InputProps, Sheet, showSaveError, TextField } from '@/ui';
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
  const submit = form.handleSubmit((values) => {
    if (!creation.isPending) creation.mutate(values, { onError: (error) => showSaveError(form, error) });
  });

  if (creation.data) return <SecretSheet title={labels.secret} secret={creation.data} onClose={onClose} />;
  return (
    <Sheet
      title={labels.title}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={labels.submit}
          loading={creation.isPending}
          onPress={() => submit()}
        />
      }
    >
      <TextField autoFocus control={form.control} onSubmitEditing={() => submit()} {...field} />
    </Sheet>
  );
}
