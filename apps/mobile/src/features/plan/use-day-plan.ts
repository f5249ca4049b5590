import { useMemo } from 'react';
import type { Job } from '@taxi/domain/jobs/model';
import { type PlannedSlot, planOf } from '@taxi/domain/jobs/plan';
import type { Member } from '@taxi/domain/orgs/model';
import { hoursToShow, spanOf, touches } from './time-scale';

export interface DriverDay {
  driver: Member;
  slots: PlannedSlot[];
  /** Those of other days too, since last night's long trip can clash with this morning's. */
  everySlot: PlannedSlot[];
}

const NAMES = new Intl.Collator();

export function useDayPlan(jobs: Job[], members: Member[], day: string, timeZone: string) {
  const byName = useMemo(
    () => [...members].sort((a, b) => NAMES.compare(a.displayName, b.displayName)),
    [members],
  );
  return useMemo(() => {
    const plan = planOf(jobs);
    const span = spanOf(day, timeZone);
    const rows = byName.flatMap((driver): DriverDay | [] => {
      const everySlot = plan.get(driver.id) ?? [];
      const slots = everySlot.filter((slot) => touches(slot, span));
      // Whoever has left keeps a row until their jobs have been moved.
      return (driver.active && driver.drives) || slots.length > 0 ? { driver, slots, everySlot } : [];
    });
    const waiting = (plan.get(null) ?? []).filter(({ start }) => start >= span.start && start < span.end);
    const slots = [...waiting, ...rows.flatMap((row) => row.slots)];
    return { rows, waiting, slots, hours: hoursToShow(span, spanOf(day, timeZone, '07:00', '21:00'), slots) };
  }, [jobs, byName, day, timeZone]);
}
export type DayPlan = ReturnType<typeof useDayPlan>;
