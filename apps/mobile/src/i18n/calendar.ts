import type { TFunction } from 'i18next';
import { NEARBY_DAYS } from './formats';
import { readDay, readHolidays, type DayWords } from './typed-date';

/** Writes and reads `YYYY-MM-DD` days, which no time zone may shift. */
export function createCalendar(locale: string, t: TFunction) {
  function formatter(options: Intl.DateTimeFormatOptions) {
    const format = new Intl.DateTimeFormat(locale, { timeZone: 'UTC', ...options });
    return (day: string | number) => format.format(new Date(day));
  }
  const shortDay = formatter({ day: 'numeric', month: 'short' });
  const day = formatter({ day: 'numeric', month: 'short', year: 'numeric' });
  const weekday = formatter({ weekday: 'short' });
  const monthName = formatter({ month: 'long' });
  const words: DayWords = {
    months: Array.from({ length: 12 }, (_, month) => monthName(Date.UTC(2000, month)).toLowerCase()),
    nearby: new Map([...NEARBY_DAYS].map(([days, name]) => [t(`time.${name}`).toLowerCase(), days])),
  };
  return {
    day,
    shortDay,
    holiday: (holiday: string) => (holiday.length === 5 ? shortDay(`2000-${holiday}`) : day(holiday)),
    // 2024 began on a Monday.
    weekday: (isoWeekday: number) => weekday(`2024-01-0${isoWeekday}`),
    readHolidays: (typed: string) => readHolidays(typed, words),
    read: (typed: string, today: string) => readDay(typed, today, words),
  };
}

export type Calendar = ReturnType<typeof createCalendar>;
