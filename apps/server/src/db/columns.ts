import { sql } from 'kysely';

const snakeCases = new Map<string, string>();

export function snakeCase(name: string): string {
  let snake = snakeCases.get(name);
  if (!snake)
    snakeCases.set(name, (snake = name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`)));
  return snake;
}

/** An object keyed by column names, as `json_populate_record` reads it. */
export function asColumns(fields: object, { keepNulls }: { keepNulls: boolean }): Record<string, unknown> {
  const row: Record<string, unknown> = {};
  for (const name in fields) {
    const value = (fields as Record<string, unknown>)[name];
    if (keepNulls || value !== null) row[snakeCase(name)] = value;
  }
  return row;
}

/** For `column = anyOf(values)`: one parameter however long the list, and it may be empty. */
export const anyOf = <Value>(values: readonly Value[]) => sql<Value>`any(${values})`;
