import { fold } from '../addresses/text/spelling';
import { EVERY_DAY, Hours, type OpenSpan } from './hours';

const DAY_NAMES = [
  'l|lu|lun|lunes|mon|monday',
  'm|ma|mar|martes|tue|tuesday',
  'x|mi|mie|miercoles|wed|wednesday',
  'j|ju|jue|jueves|thu|thursday',
  'v|vi|vie|viernes|fri|friday',
  's|sa|sab|sabado|sabados|sat|saturday',
  'd|do|dom|domingo|domingos|sun|sunday',
].map((names) => names.split('|'));

const PHRASES: [RegExp, string][] = [
  [
    /(?<!(?:\d\s?h?\s?(?:-|a|a las|to)\s?|[\d:.]))24 ?(?:[/x] ?(?:7|365)|(?:horas|hours|hrs?|h)\b)|siempre|always/g,
    ' 0-24 ',
  ],
  [/laborables|entre semana|weekdays/g, 'l-v'],
  [/fin(?:es)? de semana|weekends?/g, 's-d'],
  [/todos los dias|every day|diario|daily|365(?: dias)?/g, 'l-d'],
];
const THROUGH = ['-', 'a', 'al', 'to'];
const FILLERS = ['de', 'desde', 'las', 'los', 'y', 'solo', 'from', 'and', 'h', 'hrs', 'horas'];
const TIME = String.raw`(\d{1,2})(?:[:.h](\d\d))?`;
const TOKEN = new RegExp(String.raw`${TIME} ?h? ?(?:-|a|hasta|to)(?: las)? ?${TIME}|[a-z]+|\d+|-`, 'g');
const ALL_DAY = { from: '00:00', to: '00:00' };

const timeOf = (hour = '', minute = '00') => `${hour === '24' ? '00' : hour.padStart(2, '0')}:${minute}`;

/** Hours as an office writes them: `24h`, `8-20`, `L-V 8:00-14:00 y 16-20; S 9-14`. Null for anything else. */
export function readHours(typed: string): Hours | null {
  const text = PHRASES.reduce(
    (words, [phrase, meaning]) => words.replace(phrase, meaning),
    fold(typed).replace(/[–—]/g, '-'),
  );
  let group = { days: [] as number[], times: [] as Omit<OpenSpan, 'days'>[] };
  const groups = [group];
  let previous: 'days' | 'times' | undefined;
  let isRange = false;

  for (const [word, fromHour, fromMinute, toHour, toMinute] of text.matchAll(TOKEN)) {
    if (THROUGH.includes(word)) isRange = previous === 'days';
    if (THROUGH.includes(word) || FILLERS.includes(word)) continue;
    const day = DAY_NAMES.findIndex((names) => names.includes(word)) + 1;
    if (!day && !fromHour) return null;

    // Days may stand before their times or after them, so a group ends when either kind comes round again.
    const kind = day ? 'days' : 'times';
    if (kind !== previous && group[kind].length > 0) groups.push((group = { days: [], times: [] }));
    if (!day) group.times.push({ from: timeOf(fromHour, fromMinute), to: timeOf(toHour, toMinute) });
    else if (!isRange) group.days.push(day);
    else while (group.days.at(-1) !== day) group.days.push(((group.days.at(-1) ?? 0) % 7) + 1);
    [previous, isRange] = [kind, false];
  }
  if (!previous) return null;

  const spans = groups.flatMap(({ days, times }) =>
    (times.length > 0 ? times : [ALL_DAY]).map((time) => ({
      days: EVERY_DAY.filter((day) => days.length === 0 || days.includes(day)),
      ...time,
    })),
  );
  const isAlways = spans.every(({ days, from, to }) => days.length === 7 && from === to);
  return Hours.safeParse(spans).success ? (isAlways ? [] : spans) : null;
}
