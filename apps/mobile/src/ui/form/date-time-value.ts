import { fromWallClock, MINUTE, toInstant, wallClock as clockIn } from '@taxi/domain/common/time';
import type { Ref } from 'react';
import type { FieldProps } from './Field';
import type { InputHandle } from './Input';

export interface DateTimeInputProps extends FieldProps {
  /** `datetime` holds an ISO instant, shown on the device's clock. `date` holds YYYY-MM-DD and `time` HH:MM. */
  mode?: DateTimeMode;
  /** Another clock for a `datetime`. It is named when it differs from the device's. */
  timeZone?: string;
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  /** Where a form puts the cursor when the value is refused. A phone's picker has none. */
  ref?: Ref<InputHandle>;
}

export type DateTimeMode = 'datetime' | 'date' | 'time';

/** YYYY-MM-DDTHH:MM as the device's clock shows that moment. */
export function wallClock(moment: Date) {
  return new Date(moment.getTime() - moment.getTimezoneOffset() * MINUTE).toISOString().slice(0, 16);
}

export function valueOf(moment: Date, mode: DateTimeMode) {
  if (mode === 'datetime') return moment.toISOString();
  return mode === 'date' ? wallClock(moment).slice(0, 10) : wallClock(moment).slice(11);
}

export function momentOf(value: string, mode: DateTimeMode) {
  if (mode === 'datetime') return new Date(value);
  return new Date(mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`);
}

/** A value as its two typed fields hold it: YYYY-MM-DD and HH:MM. */
export type Parts = Record<'day' | 'time', string | null>;

export function partsOf(value: string | null | undefined, mode: DateTimeMode, timeZone?: string): Parts {
  const moment = value ? momentOf(value, mode) : null;
  // A day from a URL may be anything.
  if (!moment || Number.isNaN(moment.getTime())) return { day: null, time: null };
  if (timeZone) {
    const { date, time } = clockIn(toInstant(moment), timeZone);
    return { day: date, time };
  }
  return { day: valueOf(moment, 'date'), time: valueOf(moment, 'time') };
}

export function valueOfParts({ day, time }: Parts, mode: DateTimeMode, timeZone?: string) {
  if (mode !== 'datetime') return mode === 'date' ? day : time;
  if (!day || !time) return null;
  return timeZone ? fromWallClock(day, time, timeZone) : toInstant(`${day}T${time}`);
}
