import { z } from 'zod';
import { Id, Timestamp } from '../common/fields';
import { toCents, toEuros } from '../common/money';
import { wallClock } from '../common/time';
import { wholeFareEur } from './charge';
import { chargeAt, type Entry, EntryKind, isAdjustment, sumOf } from './ledger';
import type { Ledger } from './lines';
import { Month } from './month';

const Takings = z.object({
  distanceKm: z.number(),
  takingsEur: z.number().describe('What was billed and what was collected, with VAT and without tolls.'),
  tollsEur: z.number(),
  collectedEur: z.number().describe('The part of the takings that clients paid to the driver.'),
});

/** A statement's line without the client or the customer. */
export const DriverLine = Takings.extend({
  id: z.string(),
  jobId: Id,
  kind: EntryKind,
  at: Timestamp,
  date: z.string(),
  time: z.string(),
  caseRef: z.string(),
  pickupAddress: z.string(),
  destAddress: z.string(),
});
export type DriverLine = z.infer<typeof DriverLine>;

export const DriverMonth = Takings.extend({
  driverId: Id,
  name: z.string(),
  rides: z.int(),
  sharePercent: z.number().nullable(),
  shareEur: z.number().nullable(),
  balanceEur: z.number().nullable().describe('The share less what the driver already collected.'),
  lines: z.array(DriverLine).describe('Empty unless one driver was asked for.'),
});
export type DriverMonth = z.infer<typeof DriverMonth>;

export const DriverMonths = z.object({ month: Month, closed: z.boolean(), drivers: z.array(DriverMonth) });
export type DriverMonths = z.infer<typeof DriverMonths>;

const metresOf = (km: number | null) => Math.round((km ?? 0) * 1000);

export function driverLineOf({ job, entries }: Ledger, entry: Entry): DriverLine {
  const { id, kind, at, tollsEur, collectedEur } = entry;
  const { date, time } = wallClock(at, job.timeZone);
  const metresAt = (one: Entry | undefined) => (one ? metresOf(chargeAt(one, entries).distanceKm) : 0);
  const metres = isAdjustment(entry) ? 0 : metresAt(entry) - metresAt(entries[entries.indexOf(entry) - 1]);
  const { caseRef, pickupAddress, destAddress } = job;
  return {
    ...{ id, jobId: job.id, kind, at, date, time, caseRef, pickupAddress, destAddress, tollsEur },
    distanceKm: metres / 1000,
    takingsEur: wholeFareEur(entry),
    collectedEur,
  };
}

/** The share is rounded once, on the month's takings. */
export function driverMonthOf(
  driver: Pick<DriverMonth, 'driverId' | 'name' | 'sharePercent'>,
  lines: DriverLine[],
): DriverMonth {
  const takingsEur = sumOf(lines, (line) => line.takingsEur);
  const collectedEur = sumOf(lines, (line) => line.collectedEur);
  const { sharePercent } = driver;
  const share =
    sharePercent === null ? null : Math.round((toCents(takingsEur) * toCents(sharePercent)) / 10_000);
  return {
    ...driver,
    rides: lines.filter(({ kind }) => kind === 'ride').length,
    distanceKm: lines.reduce((metres, line) => metres + metresOf(line.distanceKm), 0) / 1000,
    takingsEur,
    tollsEur: sumOf(lines, (line) => line.tollsEur),
    collectedEur,
    shareEur: share === null ? null : toEuros(share),
    balanceEur: share === null ? null : toEuros(share - toCents(collectedEur)),
    lines,
  };
}
