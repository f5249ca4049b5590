import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCalendar } from './calendar';
import { i18n } from './index';
import { readTime } from './typed-date';

const calendarOf = (locale: string) => createCalendar(locale, i18n.getFixedT(locale.slice(0, 2)));
const TODAY = '2027-12-30';

test.each([
  ['6/1/2027', '2027-01-06'],
  [' 06-01-27 ', '2027-01-06'],
  ['6.1.27', '2027-01-06'],
  ['06012027', '2027-01-06'],
  ['2027-01-06', '2027-01-06'],
  ['6 de Enero de 2027', '2027-01-06'],
  ['mar, 5 ene 2027', '2027-01-05'],
  ['2/1', '2028-01-02'],
  ['2812', '2027-12-28'],
  ['29 feb', '2028-02-29'],
  ['Mañana', '2027-12-31'],
  ['31/4/2027', null],
  ['1/13/2027', null],
  ['6/1/202', null],
  ['6/1/2027 10', null],
  ['6 algo 12', null],
  ['6', null],
  ['', null],
])('"%s" is read as %s', (typed, day) => {
  expect(calendarOf('es-ES').read(typed, TODAY)).toBe(day);
});

test.each(['es-ES', 'es-MX', 'en-GB', 'en-US', 'en-AU'])(
  'a day as shown in %s reads as that day',
  (locale) => {
    const calendar = calendarOf(locale);
    const moments = fc.date({
      min: new Date('1990-01-01'),
      max: new Date('2100-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(moments, (moment) => {
        const day = moment.toISOString().slice(0, 10);
        expect(calendar.read(calendar.day(day), TODAY)).toBe(day);
      }),
      { seed: 1 },
    );
  },
);

test.each([
  ['18:30', '18:30'],
  ['18.30 h', '18:30'],
  ['1830', '18:30'],
  ['930', '09:30'],
  ['9', '09:00'],
  ['0:05', '00:05'],
  ['24:00', null],
  ['18:60', null],
  ['18:3', null],
  ['6:30 pm', null],
  ['', null],
])('the time "%s" is read as %s', (typed, time) => {
  expect(readTime(typed)).toBe(time);
});

test('a list of holidays is read whole, and what is no day is handed back', () => {
  expect(calendarOf('es-ES').readHolidays('1/5, 15 de agosto y 29/2; 26/03/2027, 31/02/2027,')).toEqual({
    holidays: ['05-01', '08-15', '02-29', '2027-03-26'],
    unreadable: ['31/02/2027'],
  });
});
