import type { z } from 'zod';
import type { Dice } from './dice';

export type Schema = z.core.JSONSchema.JSONSchema;
/** Values that only the running server knows, such as a job's id and version, by field name. */
export type Known = (field: string) => unknown;

/** JSON that `JSON.stringify` cannot produce is carried as marked text until the body is written. */
const raw = (json: string) => `<raw>${json}</raw>`;
export const toJson = (value: unknown) =>
  JSON.stringify(value)?.replace(/"<raw>(.*?)<\/raw>"/g, (_, json) => JSON.parse(`"${json}"`));

const base64 = (value: unknown) => Buffer.from(toJson(value)).toString('base64url');
const NUMBERS = [
  0,
  -1,
  0.001,
  0.1 + 0.2,
  1e-320,
  32_768,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 53,
  1e21,
  1e308,
  raw('1e999'),
  raw('-0'),
];
const DATES = [
  '2027-02-30',
  '0000-01-01',
  '0001-01-01',
  '1969-01-01',
  '2199-12-31',
  '9999-12-31',
  '2027-13-01',
  '+275760-09-13',
];
const CLOCKS = [
  'T00:00:00Z',
  'T24:00:00Z',
  'T23:59:60Z',
  'T23:59:59.9999999999-23:59',
  'T00:00:00+23:59',
  'T10:00',
  '',
];
const TIMES = [
  ...DATES.flatMap((date) => CLOCKS.map((clock) => date + clock)),
  '0000-00',
  '0000-01',
  '9999-12',
  'infinity',
  'now',
];
const FRAGMENTS = [
  '\0',
  '\ud800',
  '\udfff',
  '\uffff',
  '\u202e',
  '\r\nBcc: x',
  "'; --",
  '\\',
  '%',
  '_',
  '"{,}',
  '<b>',
  '$&',
  '${0}',
  '=1+1',
  'İ😀ﷺ',
  '(?<',
  ':*!|',
  ' ',
];
const WORDS = [
  '',
  '__proto__',
  'constructor',
  'null',
  'NaN',
  '00000000-0000-0000-0000-000000000000',
  'x'.repeat(5000),
];
const CURSORS = [
  null,
  [],
  {},
  [null, null],
  ['\0', '\0'],
  [1e30, 'x', 'y'],
  ...TIMES.slice(0, 14).map((time) => [time, WORDS[5]]),
].map(base64);
const SHAPES = [
  null,
  true,
  [],
  {},
  [null],
  [[]],
  raw('{"__proto__":{"isAdmin":true}}'),
  raw('['.repeat(3000) + ']'.repeat(3000)),
];

const variantOf = (schema: Schema, dice: Dice): Schema => {
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return variantOf(dice.pick(variants), dice);
  return Array.isArray(schema.type) ? { ...schema, type: dice.pick(schema.type) } : schema;
};

/** A value that the schema allows, and that the server's rules are likely to allow too. */
export function validValue(choice: Schema, field: string, known: Known, dice: Dice): unknown {
  const schema = variantOf(choice, dice);
  if (schema.type === 'null') return null;
  if (schema.enum || 'const' in schema) return dice.pick(schema.enum ?? [schema.const]);
  const knownValue = known(field);
  if (knownValue !== undefined) return knownValue;
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([name]) => schema.required?.includes(name) || dice.chance(0.4))
          .map(([name, property]) => [name, validValue(property as Schema, name, known, dice)]),
      );
    case 'array':
      return Array.from({ length: dice.pick([1, 1, 2]) }, () =>
        validValue(schema.items as Schema, field, known, dice),
      );
    case 'integer':
    case 'number':
      return Math.min(Math.max(dice.pick([1, 2, 4]), schema.minimum ?? 0), schema.maximum ?? Infinity);
    case 'boolean':
      return dice.chance(0.7);
    default:
      if (schema.format === 'date-time') return new Date(Date.now() + 30_000).toISOString();
      if (schema.format === 'date') return new Date().toISOString().slice(0, 10);
      return String(100_000_000 + Math.floor(dice.fraction() * 1e8));
  }
}

/** The same value with one part made hostile: past a limit, right at it, of the wrong type, or missing. */
export function spoil(value: unknown, choice: Schema, dice: Dice): unknown {
  const schema = variantOf(choice, dice);
  if (dice.chance(0.12)) return dice.pick([...SHAPES, undefined, dice.pick(NUMBERS), dice.pick(WORDS)]);
  if (Array.isArray(value)) {
    if (dice.chance(0.1))
      return Array(Math.min(schema.maxItems ?? 50, 1000) + dice.pick([0, 1])).fill(value[0]);
    return [spoil(value[0], (schema.items ?? {}) as Schema, dice), ...value.slice(1)];
  }
  if (typeof value === 'object' && value !== null) {
    const [name, property] = dice.pick(Object.entries(schema.properties ?? {})) ?? ['extra', {}];
    return { ...value, [name]: spoil((value as Record<string, unknown>)[name], property as Schema, dice) };
  }
  if (schema.type === 'integer' || schema.type === 'number') {
    const { minimum = 0, maximum = 0 } = schema;
    return dice.pick([dice.pick(NUMBERS), dice.pick(NUMBERS), minimum, maximum, minimum - 1, maximum + 1]);
  }
  if (schema.format === 'base64url') return dice.pick(CURSORS);
  if (schema.format?.startsWith('date') || /^\d{4}-\d\d/.test(String(value))) return dice.pick(TIMES);
  const fragment = dice.pick(FRAGMENTS);
  // Only ever appended, so that a URL keeps pointing at the test's own receiver.
  const text = typeof value === 'string' ? value : 'a';
  const atTheLimit = text.padEnd((schema.maxLength ?? 300) + dice.pick([0, 1]), fragment);
  return dice.pick([text + fragment, `${text}${fragment}z`, fragment, atTheLimit, dice.pick(WORDS)]);
}
