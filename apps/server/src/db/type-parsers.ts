import pg from 'pg';

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const parseAsDate = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;

/** Sessions run in UTC, so the usual value, `2027-01-06 06:07:17.123456+00`, needs only slicing. */
export function timestampToIso(text: string): string {
  if (text[10] !== ' ' || !text.endsWith('+00')) return parseAsDate(text).toISOString();
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

/** Rows arrive as the API sends them: times as ISO strings, amounts and counts as numbers. */
export const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(TIMESTAMPTZ, timestampToIso);
typeParsers.setTypeParser(DATE, String);
typeParsers.setTypeParser(INT8, Number);
typeParsers.setTypeParser(NUMERIC, Number);
