import { MINUTE } from '@taxi/domain/common/time';
import type { FieldProps } from './Field';

export interface DateTimeInputProps extends FieldProps {
  /** `datetime` holds an ISO instant, shown on the device's clock. `date` holds YYYY-MM-DD and `time` HH:MM. */
  mode?: DateTimeMode;
  value: string | null | undefined;
  onChange: (value: string | null) => void;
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
