import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type FieldErrors, get } from 'react-hook-form';
import type { z } from 'zod';
import type { Point } from '@taxi/domain/common/geo';
import { type Instant, startOfMinute } from '@taxi/domain/common/time';
import type { RequestDetails } from '@taxi/domain/jobs/inputs';
import type { Job } from '@taxi/domain/jobs/model';
import { requestErrors } from '@taxi/domain/jobs/request-checks';
import { useFormat } from '@/i18n/use-format';
import { useKeepDraft, type Draft } from '@/parts/drafts';
import { isConflict, now } from '@/sync';
import { showSaveError, useZodForm } from '@/ui';
import type { PastTime } from './PastTimeSheet';
import { useQuestion } from './use-question';
import type { AddressListHandle } from '@/features/addresses';
import type { Pin } from './PlaceField';
import {
  fieldOf,
  pickupZoneOf,
  pointOf,
  sameClockTime,
  stopsIn,
  type RequestValues,
  type Stop,
  type Unanswered,
} from './values';

/** The form's memory of sends that got no answer. */
export interface Tries {
  unanswered: Unanswered | null;
  remember: (unanswered: Unanswered | null) => Promise<unknown>;
}

export type RequestFormOptions<Output> = {
  schema: z.ZodType<Output, RequestValues>;
  /** What the form holds when there is no draft. */
  initial: RequestValues;
  draft: Draft<RequestValues>;
  /** Throws when the server refuses. Resolves to the function that leaves the screen, or to null to stay. */
  save: (details: Output, tries: Tries) => Promise<(() => void) | null>;
  editing?: { job: Job; isPickupLocked: boolean };
};

export function useRequestForm<Output extends RequestDetails>({
  schema,
  initial,
  draft,
  save,
  editing,
}: RequestFormOptions<Output>) {
  const form = useZodForm(schema, { ...initial, ...draft.query.data });
  const keptDraft = useKeepDraft(form, draft, initial);
  const [pinning, setPinning] = useState<{ stop: Stop; thenSave: boolean } | null>(null);
  const pastTime = useQuestion<PastTime, Instant>();
  const deviceZone = useFormat().timeZone;
  const usualZone = editing?.job.timeZone ?? deviceZone;
  const zoneNow = () => pickupZoneOf(form.getValues(), usualZone);

  function setPin(stop: Stop, { lat, lng, precision, doubt }: Pin) {
    const zoneBefore = zoneNow();
    form.setValue(fieldOf(stop, 'Lat'), lat);
    form.setValue(fieldOf(stop, 'Lng'), lng);
    form.setValue(fieldOf(stop, 'Precision'), precision);
    form.setValue(fieldOf(stop, 'Doubt'), doubt);
    // 08:30 typed before the pickup was chosen still means 08:30 there.
    for (const time of ['scheduledAt', 'boardedAt'] as const) {
      const at = form.getValues(time);
      if (at && zoneNow() !== zoneBefore) form.setValue(time, sameClockTime(at, zoneBefore, zoneNow()));
    }
  }

  // Once the driver is there, a changed pickup must not hold up the other changes.
  const [unusedPickup, setUnusedPickup] = useState<string | null>(null);
  const isPickupLocked = editing?.isPickupLocked;
  const [wasPickupLocked, setWasPickupLocked] = useState(isPickupLocked);
  if (isPickupLocked !== wasPickupLocked) {
    setWasPickupLocked(isPickupLocked);
    const typed = form.getValues();
    const fields = ['pickupAddress', 'pickupLat', 'pickupLng'] as const;
    const isUnused = isPickupLocked && fields.some((field) => typed[field] !== initial[field]);
    setUnusedPickup(isUnused ? typed.pickupAddress : null);
    if (isUnused) setPinning(null);
  }
  const putPickupBack = useEffectEvent(() => {
    setPin('pickup', {
      lat: initial.pickupLat,
      lng: initial.pickupLng,
      precision: initial.pickupPrecision,
      doubt: null,
    });
    form.setValue('pickupAddress', initial.pickupAddress);
  });
  useEffect(() => {
    if (unusedPickup !== null) putPickupBack();
  }, [unusedPickup]);

  function remember(unanswered: Unanswered | null) {
    form.setValue('unanswered', unanswered);
    // A full disk must not stop a taxi being ordered.
    return draft.write(form.getValues(), initial).catch(console.warn);
  }

  async function withAgreedTime(details: Output): Promise<Output | null> {
    const at = details.scheduledAt;
    if (!at || at === initial.scheduledAt || at >= startOfMinute(now())) return details;
    const scheduledAt = await pastTime.ask({ at, timeZone: zoneNow() });
    if (!scheduledAt) return null;
    form.setValue('scheduledAt', scheduledAt);
    return { ...details, scheduledAt };
  }

  async function checkAndSave(typed: Output) {
    const errors = requestErrors(typed, now(), editing?.job);
    // A position has no field of its own, so its error goes beside the address.
    const shown = errors.map((error) => ({
      ...error,
      field: error.field.replace('Lat', 'Address').replace('.lat', '.address'),
    }));
    if (errors.length > 0) {
      showSaveError(form, { errors: shown });
      return;
    }

    const details = await withAgreedTime(typed);
    const leave = details && (await save(details, { unanswered: form.getValues('unanswered'), remember }));
    if (!leave) return;
    await draft.erase();
    leave();
  }

  async function saveIfPinsAreSure(details: Output) {
    const doubtful = stopsIn(form.getValues()).find((stop) => form.getValues(fieldOf(stop, 'Doubt')));
    // Nobody is sent to the pins of a ride that is over.
    if (doubtful !== undefined && !form.getValues('isFinished')) {
      setPinning({ stop: doubtful, thenSave: true });
      return;
    }
    try {
      await checkAndSave(details);
    } catch (error) {
      if (!isConflict(error)) showSaveError(form, error);
    }
  }

  // Coordinates have no field of their own for the form to scroll to.
  function showMissingPin(errors: FieldErrors<RequestValues>) {
    const unpinned = stopsIn(form.getValues()).find(
      (stop) => get(errors, fieldOf(stop, 'Lat')) && !get(errors, fieldOf(stop, 'Address')),
    );
    if (unpinned !== undefined) form.setFocus(fieldOf(unpinned, 'Address'));
  }

  const submit = form.handleSubmit(saveIfPinsAreSure, showMissingPin);

  const lists = useRef<Partial<Record<Stop, AddressListHandle | null>>>({});
  const isTaking = useRef(false);
  /** Ctrl+Enter in an address field first takes its highlighted suggestion. */
  async function takeAndSubmit() {
    if (isTaking.current) return;
    const taking = Object.values(lists.current)
      .map((list) => list?.takeHighlighted())
      .find(Boolean);
    if (taking) {
      isTaking.current = true;
      await taking;
      isTaking.current = false;
    }
    await submit();
  }

  return {
    form,
    submit: () => void takeAndSubmit(),
    keepList: (stop: Stop, list: AddressListHandle | null) => void (lists.current[stop] = list),
    setPin,
    pinnedStop: pinning?.stop,
    openMap: (stop: Stop) => setPinning({ stop, thenSave: false }),
    closeMap: () => setPinning(null),
    confirmPin: (stop: Stop, point: Point) => {
      const before = pointOf(form.getValues(), stop);
      // Confirming a town's centre where it lies does not make it the spot.
      const isUnmoved = before?.lat === point.lat && before.lng === point.lng;
      setPin(stop, {
        ...point,
        precision: isUnmoved ? form.getValues(fieldOf(stop, 'Precision')) : null,
        doubt: null,
      });
      setPinning(null);
      if (pinning?.thenSave) void submit();
    },
    keptDraft,
    usualZone,
    unusedPickup,
    pastTime: pastTime.open,
  };
}
