export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** An ISO 8601 time in UTC with milliseconds, so that two of them compare as strings. */
export type Instant = string;

export const toInstant = (time: number | string | Date): Instant => new Date(time).toISOString();
export const addMs = (at: Instant, ms: number): Instant => toInstant(Date.parse(at) + ms);
export const msBetween = (from: Instant, to: Instant): number => Date.parse(to) - Date.parse(from);
export const later = (a: Instant, b: Instant): Instant => (a > b ? a : b);
export const startOfMinute = (at: Instant): Instant => addMs(at, -(Date.parse(at) % MINUTE));

export interface WallClock {
  /** YYYY-MM-DD */
  date: string;
  /** HH:MM */
  time: string;
  /** 1 is Monday, 7 is Sunday. */
  weekday: number;
}

const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    const twoDigits = '2-digit';
    formatter = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: twoDigits,
      day: twoDigits,
      hour: twoDigits,
      minute: twoDigits,
    });
    formatters.set(timeZone, formatter);
  }
  return formatter;
}

const QUARTER_HOUR = 15 * MINUTE;
const MAX_KEPT_OFFSETS = 20_000;
const offsets = new Map<string, number>();

/** Intl is slow, and clocks change only on a quarter of an hour, so it is asked once for each. */
function offsetAt(ms: number, timeZone: string): number {
  const start = Math.floor(ms / QUARTER_HOUR) * QUARTER_HOUR;
  const key = `${start} ${timeZone}`;
  let offset = offsets.get(key);
  if (offset === undefined) {
    const parts = formatterFor(timeZone).formatToParts(start);
    const part = (type: string) => parts.find((candidate) => candidate.type === type)?.value;
    offset =
      Date.parse(`${part('year')}-${part('month')}-${part('day')}T${part('hour')}:${part('minute')}Z`) -
      start;
    if (offsets.size >= MAX_KEPT_OFFSETS) offsets.clear();
    offsets.set(key, offset);
  }
  return offset;
}

/** What a clock on the wall shows at that instant in that zone. */
export function wallClock(at: Instant, timeZone: string): WallClock {
  const ms = Date.parse(at);
  const shown = new Date(ms + offsetAt(ms, timeZone));
  const text = shown.toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16), weekday: shown.getUTCDay() || 7 };
}

/** The instant at which that zone's clocks show that date and time. */
export function fromWallClock(date: string, time: string, timeZone: string): Instant {
  const asUtc = Date.parse(`${date}T${time}:00Z`);
  // The first guess may fall on the other side of a clock change.
  return toInstant(asUtc - offsetAt(asUtc - offsetAt(asUtc, timeZone), timeZone));
}

export function isTimeZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-GB', { timeZone: name }));
  } catch {
    return false;
  }
}
