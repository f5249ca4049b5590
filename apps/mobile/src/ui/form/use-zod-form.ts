import { zodResolver } from '@hookform/resolvers/zod';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { toastError } from '../toast';

/** A form checked by the same schema as the server's. Errors show on submit, then follow the typing. */
export function useZodForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
) {
  return useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
}

/** Puts the server's field errors beside their fields. Any other failure becomes a toast. */
export function showSaveError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
) {
  const fieldErrors = (error as { errors?: { field: string; code: string }[] }).errors ?? [];
  const inThisForm = fieldErrors.filter(({ field }) => get(form.getValues(), field) !== undefined);
  inThisForm.forEach(({ field, code }, index) =>
    form.setError(field as FieldPath<Values>, { message: code }, { shouldFocus: index === 0 }),
  );
  if (inThisForm.length === 0) toastError(error);
}
