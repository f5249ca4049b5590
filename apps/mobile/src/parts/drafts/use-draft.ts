import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useId, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useMember } from '@/sync';
import { toastError } from '@/ui';
import { storedDraft, type DraftPlace } from './stored-draft';

/** Reads a form's draft, once. Mount the form when `query` has its data. */
export function useDraft<Values extends object>(place: DraftPlace<Values>) {
  const draft = storedDraft(useMember().id, place);
  const query = useQuery({
    queryKey: ['draft', useId(), place.slot, place.origin],
    queryFn: () => draft.read(),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });
  return { ...draft, query };
}

export type Draft<Values extends object> = ReturnType<typeof useDraft<Values>>;

/** Stores each change to the form, so that it outlives a wrong tap on Back or a restart. */
export function useKeepDraft<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  draft: Draft<Values>,
  initial: Values,
) {
  const [isRestored, setRestored] = useState(Boolean(draft.query.data));
  const keep = useEffectEvent(() => void draft.write(form.getValues(), initial).catch(toastError));
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // Only an edit names a field: submitting and resetting must not bring the draft back.
        callback: ({ name }) => name && keep(),
      }),
    [form],
  );

  function discard() {
    form.reset(initial);
    setRestored(false);
    void draft.erase();
  }
  return { isRestored, discard };
}
