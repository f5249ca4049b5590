import type { Region } from '@taxi/domain/api/holidays';

/** A holiday on the same date every year is given once, without its year. */
export async function holidaysOf({ region, from }: { region: Region; from: string }): Promise<string[]> {
  // It holds every country's calendar, and few servers are ever asked.
  const { default: Holidays } = await import('date-holidays');
  const calendar = new Holidays('ES', region, { types: ['public'] });
  const year = Number(from.slice(0, 4));
  const days = [year, year + 1]
    .flatMap((one) => calendar.getHolidays(one))
    .filter(({ date }) => date >= from)
    .map(({ rule, date }) => (/^\d\d-\d\d$/.test(rule) ? rule : date.slice(0, 10)));
  return [...new Set(days)];
}
