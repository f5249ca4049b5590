import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { asTyped } from '@taxi/domain/common/typed-number';
import { now, type FormJob } from '@/sync';
import { useZodForm } from '@/ui';
import { completionFormSchema, figuresOf, type FormValues } from '@taxi/client/completion/typed-completion';

/** The form's state. Its fare follows the tariff for as long as nobody types another. */
export function useCompletionForm(job: FormJob, startValues: FormValues) {
  const { language } = useTranslation().i18n;
  const form = useZodForm(completionFormSchema(job, now), startValues);

  useEffect(() => {
    let tariffFare = figuresOf(job, form.getValues()).quote?.fareEur ?? null;
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const { quote, fareEur } = figuresOf(job, values);
        const previous = tariffFare;
        tariffFare = quote?.fareEur ?? null;
        const isTariffs = values.fareEur === '' || (fareEur !== null && fareEur === previous);
        if (tariffFare === previous || !isTariffs) return;
        form.setValue('fareEur', asTyped(tariffFare, language, 2), {
          shouldValidate: form.getFieldState('fareEur').invalid,
        });
      },
    });
  }, [form, job, language]);

  return form;
}

export type CompletionForm = ReturnType<typeof useCompletionForm>;
