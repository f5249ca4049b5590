import { toNestErrors } from '@hookform/resolvers';
import { checkFields, type FieldError } from '@taxi/domain/common/field-errors';
import type { RefusalCode } from '@taxi/domain/common/refusals';
import {
  get,
  useForm,
  useFormState,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { errorText, fieldErrorText } from '@/i18n/error-text';
import { toastError } from '../feedback/toast-error';

const inWords = ({ code, limit }: FieldError) => ({ type: code, message: fieldErrorText(code, limit) });

/** A form checked exactly as the server checks it. Errors show on submit, then follow the typing. */
export function useZodForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
) {
  return useForm<Values, unknown, Output>({
    defaultValues,
    resolver(values, _context, options) {
      const checked = checkFields(schema, values);
      if (!checked.errors) return { values: checked.value, errors: {} };
      const byField = Object.fromEntries(checked.errors.map((error) => [error.field, inWords(error)]));
      return { values: {}, errors: toNestErrors(byField, options) };
    },
  });
}

/** Puts the server's field errors beside their fields. Any other failure becomes a toast. */
export function showSaveError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
) {
  const fieldErrors = (error as { errors?: FieldError[] }).errors ?? [];
  const inThisForm = fieldErrors.filter(({ field }) => get(form.getValues(), field) !== undefined);
  inThisForm.forEach((fieldError, index) =>
    form.setError(fieldError.field as FieldPath<Values>, inWords(fieldError), { shouldFocus: index === 0 }),
  );
  if (inThisForm.length === 0) toastError(error);
}

/** Wires a form's main button: checks the fields, saves once however often it is pressed, and shows what failed. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
  /** The refusals that are about one field, to show beside it. */
  fieldOf: Partial<Record<RefusalCode, FieldPath<Values>>> = {},
) {
  const { isSubmitting } = useFormState({ control: form.control });

  function showFailure(error: unknown) {
    const name = fieldOf[(error as { code: RefusalCode }).code];
    if (name) form.setError(name, { message: errorText(error) }, { shouldFocus: true });
    else showSaveError(form, error);
  }

  function submit() {
    if (!isSubmitting) void form.handleSubmit((values) => save(values).catch(showFailure))();
  }

  /** Spread on a TextField: ties it to this form, and lets Enter submit. */
  const field = (name: FieldPath<Values>) => ({ control: form.control, name, onSubmitEditing: submit });

  return { submit, isSubmitting, field };
}
