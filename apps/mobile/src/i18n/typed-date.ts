import { addMs, DAY } from '@taxi/domain/common/time';
import { z } from 'zod';

/** What the language of the screen calls things, in lower case. */
export interface DayWords {
  /** January first. Three letters are enough to tell each. */
  months: string[];
  /** Such as "tomorrow", each with its distance in days. */
  nearby: Map<string, number>;
}

/** A year that is still being typed, such as 0020, is no day yet. */
export const Day = z.iso.date().refine((day) => day >= '1970' && day < '2199');
const Time = z.iso.time({ precision: -1 });

const twoDigits = (figure: string) => figure.padStart(2, '0');

export const addDays = (day: string, days: number) => addMs(day, days * DAY).slice(0, 10);

function figuresOf(text: string, { months }: DayWords) {
  const [, ...runTogether] = /^(\d\d)(\d\d)(\d\d|\d{4})?$/.exec(text) ?? [];
  if (runTogether.length > 0) return runTogether.filter(Boolean);
  const figures = [...(text.match(/\d+/g) ?? [])];
  const words = text.match(/\p{L}+/gu) ?? [];
  if (words.length === 0) return figures[0]?.length === 4 ? figures.reverse() : figures;
  // The last, because Spanish shortens both Tuesday and March to "mar".
  const month = words
    .map((word) => months.findIndex((name) => word.length >= 3 && name.startsWith(word)))
    .findLast((index) => index >= 0);
  return month === undefined ? [] : [figures[0] ?? '', String(month + 1), ...figures.slice(1)];
}

/**
 * Reads 6/1/27, 060127, 6 Jan 2027, 2027-01-06 or "tomorrow" as YYYY-MM-DD. In figures the day comes before
 * the month, and a day without a year is the one nearest to today.
 */
export function readDay(typed: string, today: string, words: DayWords): string | null {
  const text = typed.trim().toLowerCase();
  const daysAway = words.nearby.get(text);
  if (daysAway !== undefined) return addDays(today, daysAway);

  const [day, month, year, ...excess] = figuresOf(text, words);
  if (!day || !month || excess.length > 0) return null;
  const years = year
    ? [year.length === 2 ? `20${year}` : year]
    : [0, 1, -1].map((offset) => Number(today.slice(0, 4)) + offset);
  const distance = (candidate: string) => Math.abs(Date.parse(candidate) - Date.parse(today));
  const [nearest] = years
    .map((candidate) => `${candidate}-${twoDigits(month)}-${twoDigits(day)}`)
    .filter((candidate) => Day.safeParse(candidate).success)
    .sort((a, b) => distance(a) - distance(b));
  return nearest ?? null;
}

/** Reads a list such as `1/5, 15 Aug, 26/3/2027`. A day without a year comes back every year, as MM-DD. */
export function readHolidays(typed: string, { months }: DayWords) {
  const words = { months, nearby: new Map<string, number>() };
  const holidays: string[] = [];
  const unreadable: string[] = [];
  for (const item of typed.split(/[,;\n]|\s(?:and|y)\s/).map((part) => part.trim())) {
    // Read in two leap years, a day comes out the same only if it names its own year.
    const [day, inAnotherYear] = ['2004-07-01', '2096-07-01'].map((today) => readDay(item, today, words));
    if (day && day >= '2000') holidays.push(day === inAnotherYear ? day : day.slice(5));
    else if (item !== '') unreadable.push(item);
  }
  return { holidays, unreadable };
}

/** Reads 18:30, 18.30, 1830, 930 or 9, on the 24-hour clock, as HH:MM. */
export function readTime(typed: string): string | null {
  const [, hour, minute = '00'] = /^(\d{1,2})(?:[:.,h ]?(\d\d))?\s*h?$/i.exec(typed.trim()) ?? [];
  return hour ? (Time.safeParse(`${twoDigits(hour)}:${minute}`).data ?? null) : null;
}
