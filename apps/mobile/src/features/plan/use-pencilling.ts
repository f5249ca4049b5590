import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { jobsApi } from '@taxi/domain/api/jobs';
import type { Job } from '@taxi/domain/jobs/model';
import { type Clash, clashWith } from '@taxi/domain/jobs/plan';
import type { Member } from '@taxi/domain/orgs/model';
import { changeJob, isConflict } from '@/sync';
import { toastError, useShortcut } from '@/ui';
import type { DayPlan, DriverDay } from './use-day-plan';

/** An assigned job has a car too, and moves through its Reassign sheet. */
export const isMovable = (job: Job) => job.status === 'accepted';

const beside = <Item>(items: Item[], current: Item | undefined, by: 1 | -1) =>
  current ? (items[items.indexOf(current) + by] ?? current) : items[0];

/** The booking in hand, the driver that the keyboard is on, and putting the one down on the other. */
export function usePencilling({ slots, waiting }: DayPlan, rows: DriverDay[]) {
  const { t } = useTranslation('plan');
  const [chosenId, choose] = useState<string>();
  const [cursorId, setCursorId] = useState<string>();
  const [question, setQuestion] = useState<{ job: Job; driver: Member; clash: Clash }>();
  const [sending] = useState(() => new Set<string>());
  const slotWith = (id?: string) => slots.find(({ job }) => job.id === id);
  const chosen = slotWith(chosenId);
  const inHand = chosen && isMovable(chosen.job) ? chosen : undefined;
  const cursor = inHand && rows.find(({ driver }) => driver.id === cursorId);

  async function pencil({ id, version, pencilledDriverId }: Job, driverId: string | null) {
    setQuestion(undefined);
    const attempt = `${id} ${version}`;
    if (driverId === pencilledDriverId || sending.has(attempt)) return;
    sending.add(attempt);
    // The keyboard goes on to the next booking, once this one counts towards clashes. A double click must not.
    const index = cursor?.driver.id === driverId ? waiting.findIndex(({ job }) => job.id === id) : -1;
    const next = index === -1 ? undefined : (waiting[index + 1] ?? waiting[index - 1]);
    if (!next) choose(undefined);
    try {
      await changeJob(jobsApi.pencil, { params: { id }, body: { driverId, version } });
      if (next) choose((current) => (current === id ? next.job.id : current));
    } catch (error) {
      if (!isConflict(error)) toastError(error);
    }
    sending.delete(attempt);
  }

  /** Without a row, the booking goes back among those with no driver. */
  function move(jobId: string | undefined, row?: DriverDay) {
    const slot = slotWith(jobId);
    if (!slot || !isMovable(slot.job) || row?.driver.id === slot.job.pencilledDriverId) return;
    const clash = row && clashWith(slot, row.everySlot);
    if (clash) setQuestion({ job: slot.job, driver: row.driver, clash });
    else void pencil(slot.job, row?.driver.id ?? null);
  }

  const stepBooking = (by: 1 | -1) => () => choose(beside(slots, chosen, by)?.job.id);
  const stepDriver = (by: 1 | -1) => () => {
    if (!chosen) choose(waiting[0]?.job.id);
    setCursorId(beside(rows, cursor, by)?.driver.id);
  };
  useShortcut('j', t('nextBooking'), stepBooking(1));
  useShortcut('k', t('previousBooking'), stepBooking(-1));
  useShortcut('ArrowDown', t('nextDriver'), stepDriver(1));
  useShortcut('ArrowUp', t('previousDriver'), stepDriver(-1));
  useShortcut('Backspace', t('rubOut'), () => move(chosenId));
  useShortcut('Escape', t('putDown'), () => choose(undefined), { enabled: !!chosen });

  return {
    chosen,
    inHand,
    cursor,
    choose: (jobId: string | undefined) => {
      choose(jobId);
      setCursorId(undefined);
    },
    move,
    dropCursor: () => setCursorId(undefined),
    question: question && {
      ...question,
      onConfirm: () => void pencil(question.job, question.driver.id),
      onClose: () => setQuestion(undefined),
    },
  };
}
export type Pencilling = ReturnType<typeof usePencilling>;
