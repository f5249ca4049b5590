import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import type { z } from 'zod';
import type { Point } from '@taxi/domain/common/geo';
import type { RequestDetails } from '@taxi/domain/jobs/inputs';
import { useKeepDraft, type Draft } from '@/parts/drafts';
import { isConflict } from '@/sync';
import { showSaveError, useZodForm } from '@/ui';
import type { Pin } from './PlaceField';
import { STOPS, type RequestValues, type Stop } from './values';

export type RequestFormOptions<Output> = {
  schema: z.ZodType<Output, RequestValues>;
  /** What the form holds when there is no draft. */
  initial: RequestValues;
  draft: Draft<RequestValues>;
  /** Throws when the server refuses. Resolves to the function that leaves the screen. */
  save: (details: Output) => Promise<() => void>;
};

export function useRequestForm<Output extends RequestDetails>({
  schema,
  initial,
  draft,
  save,
}: RequestFormOptions<Output>) {
  const form = useZodForm(schema, { ...initial, ...draft.query.data });
  const keptDraft = useKeepDraft(form, draft, initial);
  const [pinning, setPinning] = useState<{ stop: Stop; thenSave: boolean } | null>(null);

  function setPin(stop: Stop, { lat, lng, doubt }: Pin) {
    form.setValue(`${stop}Lat`, lat);
    form.setValue(`${stop}Lng`, lng);
    form.setValue(`${stop}Doubt`, doubt);
  }

  async function saveIfPinsAreSure(details: Output) {
    const doubtful = STOPS.find((stop) => form.getValues(`${stop}Doubt`));
    if (doubtful) {
      setPinning({ stop: doubtful, thenSave: true });
      return;
    }
    try {
      const leave = await save(details);
      await draft.erase();
      leave();
    } catch (error) {
      if (!isConflict(error)) showSaveError(form, error);
    }
  }

  // Coordinates have no field of their own for the form to scroll to.
  function showMissingPin(errors: FieldErrors<RequestValues>) {
    const unpinned = STOPS.find((stop) => errors[`${stop}Lat`] && !errors[`${stop}Address`]);
    if (unpinned) form.setFocus(`${unpinned}Address`);
  }

  const submit = form.handleSubmit(saveIfPinsAreSure, showMissingPin);

  return {
    form,
    submit: () => void submit(),
    setPin,
    pinnedStop: pinning?.stop,
    openMap: (stop: Stop) => setPinning({ stop, thenSave: false }),
    closeMap: () => setPinning(null),
    confirmPin: (stop: Stop, point: Point) => {
      setPin(stop, { ...point, doubt: null });
      setPinning(null);
      if (pinning?.thenSave) void submit();
    },
    keptDraft,
  };
}
