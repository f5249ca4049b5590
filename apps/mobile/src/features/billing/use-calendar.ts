import { useFormat } from '@/i18n/use-format';

function createCalendar(locale: string) {
  function formatter(options: Intl.DateTimeFormatOptions) {
    const format = new Intl.DateTimeFormat(locale, { timeZone: 'UTC', ...options });
    return (day: string) => format.format(new Date(day));
  }
  const shortDay = formatter({ day: 'numeric', month: 'short' });
  const day = formatter({ day: 'numeric', month: 'short', year: 'numeric' });
  const weekday = formatter({ weekday: 'short' });
  return {
    day,
    shortDay,
    holiday: (holiday: string) => (holiday.length === 5 ? shortDay(`2000-${holiday}`) : day(holiday)),
    // 2024 began on a Monday.
    weekday: (isoWeekday: number) => weekday(`2024-01-0${isoWeekday}`),
  };
}

const calendars = new Map<string, ReturnType<typeof createCalendar>>();

/** Formats `YYYY-MM-DD` days, which no time zone may shift. */
export function useCalendar() {
  const { locale } = useFormat();
  return calendarFor(locale);
}

function calendarFor(locale: string) {
  const calendar = calendars.get(locale) ?? createCalendar(locale);
  calendars.set(locale, calendar);
  return calendar;
}
