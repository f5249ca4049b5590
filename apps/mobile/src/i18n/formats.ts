import { DAY, MINUTE, wallClock } from '@taxi/domain/common/time';
import type { TFunction } from 'i18next';

/** An ISO string, epoch milliseconds or a Date. */
type Moment = string | number | Date;

export const NEARBY_DAYS = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

/** `zoneNote` names the zone, for times that are not on the device's clock. */
export function createFormats(locale: string, timeZone: string, t: TFunction, zoneNote?: string) {
  const noted = (text: string) => (zoneNote ? `${text} (${zoneNote})` : text);

  function dates(options: Intl.DateTimeFormatOptions) {
    const formatter = new Intl.DateTimeFormat(locale, { timeZone, ...options });
    return (moment: Moment) => formatter.format(new Date(moment));
  }
  function numbers(options: Intl.NumberFormatOptions) {
    const formatter = new Intl.NumberFormat(locale, options);
    return (value: number) => formatter.format(value);
  }

  // Dispatch runs on the 24-hour clock, whatever the region.
  const time = dates({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
  const date = dates({ day: 'numeric', month: 'short', year: 'numeric' });
  const weekday = dates({ weekday: 'short', day: 'numeric', month: 'short' });
  const year = dates({ year: 'numeric' });
  const monthOf = dates({ month: 'long', year: 'numeric', timeZone: 'UTC' });
  const month = (yearAndMonth: string) => monthOf(`${yearAndMonth}-01T00:00:00Z`);
  const number = numbers({ maximumFractionDigits: 2 });
  const tenths = numbers({ maximumFractionDigits: 1 });

  /** Counts calendar days rather than 24-hour spans, which the clock change would upset. */
  const dayNumber = (moment: Moment) =>
    Date.parse(wallClock(new Date(moment).toISOString(), timeZone).date) / DAY;

  /** "Today", "Tomorrow", "Yesterday", "Mon 4 Jan", or with the year when it is another one. */
  function day(moment: Moment, now: Moment) {
    const nearby = NEARBY_DAYS.get(dayNumber(moment) - dayNumber(now));
    if (nearby) return t(`time.${nearby}`);
    return year(moment) === year(now) ? weekday(moment) : date(moment);
  }

  /** "45 min", "2 h 5 min", "3 d". */
  function duration(minutes: number) {
    const whole = Math.max(0, Math.round(minutes));
    const hours = Math.floor(whole / 60);
    if (hours >= 48) return `${Math.floor(hours / 24)} d`;
    if (hours === 0) return `${whole} min`;
    return whole % 60 === 0 ? `${hours} h` : `${hours} h ${whole % 60} min`;
  }

  const isToday = (moment: Moment, now: Moment) => dayNumber(moment) === dayNumber(now);

  return {
    locale,
    timeZone,
    zoneNote,
    time,
    zonedTime: (moment: Moment) => noted(time(moment)),
    date,
    day,
    duration,
    isToday,
    number,
    dateTime: (moment: Moment) => noted(`${date(moment)}, ${time(moment)}`),
    /** The time alone for today, otherwise with its day. */
    when: (moment: Moment, now: Moment) =>
      noted(isToday(moment, now) ? time(moment) : `${day(moment, now)} ${time(moment)}`),
    ago(moment: Moment, now: Moment) {
      const minutes = Math.floor((new Date(now).getTime() - new Date(moment).getTime()) / MINUTE);
      return minutes < 1 ? t('time.justNow') : t('time.ago', { duration: duration(minutes) });
    },
    /** Takes YYYY-MM. */
    month,
    /** With the capital that Spanish gives a month only at the start of a line. */
    monthTitle: (yearAndMonth: string) =>
      month(yearAndMonth)
        .replace(' de ', ' ')
        .replace(/^./, (first) => first.toUpperCase()),
    euros: numbers({ style: 'currency', currency: 'EUR' }),
    /** Takes a share between 0 and 1. */
    percent: numbers({ style: 'percent' }),
    km: (kilometres: number) => `${tenths(kilometres)} km`,
  };
}

export type Formats = ReturnType<typeof createFormats>;
