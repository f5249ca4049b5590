import { asColumns, snakeCase } from './columns';
import type { Executor } from './database';
import type { Tables } from './tables';

/** Rows by table. Every key must be a column; a column left out takes its default. */
export type Rows = { [Table in keyof Tables]?: Tables[Table][] };

/** One data-changing step of a statement, reading its input as JSON from the parameter that it is given. */
export interface Step {
  sql(parameter: string): string;
  input: unknown[];
  /** The whole statement fails unless the step returns this many rows. */
  mustReturn?: number;
}

/** A job's later row replaces its earlier one, but for the columns kept. */
const replacing =
  (...kept: string[]) =>
  (columns: string[]) =>
    `on conflict (job_id) do update set ${columns
      .filter((column) => column !== 'job_id' && !kept.includes(column))
      .map((column) => `${column} = excluded.${column}`)
      .join(', ')}`;

const ON_CONFLICT: Partial<Record<keyof Tables, (columns: string[]) => string>> = {
  completions: replacing('signature'),
  jobSearch: replacing(),
  lateCharges: replacing(),
  rideSpans: replacing(),
  locationPings: () => 'on conflict do nothing',
};

const insertsByShape = new Map<string, string>();

/** Names its columns, so that one added by a newer version takes its default. `$` stands for the parameter. */
function insertOf(table: keyof Tables, row: object): string {
  const fields = Object.keys(row).filter((field) => (row as Record<string, unknown>)[field] !== undefined);
  const shape = `${table} ${fields.join()}`;
  let text = insertsByShape.get(shape);
  if (!text) {
    const name = snakeCase(table);
    const columns = fields.map(snakeCase).sort();
    const list = columns.map((column) => `"${column}"`).join(', ');
    text = `insert into ${name} (${list}) select ${list} from json_populate_recordset(null::${name}, $) ${ON_CONFLICT[table]?.(columns) ?? ''}`;
    insertsByShape.set(shape, text);
  }
  return text;
}

function insertSteps(rowSets: Rows[]): Step[] {
  const inputs = new Map<string, object[]>();
  for (const rows of rowSets) {
    for (const table of Object.keys(rows) as (keyof Tables)[]) {
      for (const row of rows[table] ?? []) {
        const text = insertOf(table, row);
        if (!inputs.has(text)) inputs.set(text, []);
        inputs.get(text)?.push(asColumns(row, { keepNulls: false }));
      }
    }
  }
  return [...inputs]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([text, input]) => ({ input, sql: (parameter) => text.replace('$', () => parameter) }));
}

/** Writes to any number of tables in one prepared statement: atomic, with no transaction around it. */
export async function bulkWrite(executor: Executor, rowSets: Rows[], guarded?: Step): Promise<void> {
  const steps = [...(guarded ? [guarded] : []), ...insertSteps(rowSets)];
  if (steps.length === 0) return;

  const values: unknown[] = steps.map(({ input }) => JSON.stringify(input));
  const clauses = steps.map((step, index) => `step${index} as (${step.sql(`$${index + 1}`)})`);
  const check = guarded ? `require_current(count(*) = $${values.push(guarded.mustReturn)}) from step0` : '';
  await executor.prepared(`with ${clauses.join(', ')} select ${check}`, values);
}

/** True for the error of a step that returned too few rows, or lost a deadlock over them. */
export const isStale = (error: unknown): boolean =>
  /^40(001|P01)$/.test((error as { code?: string }).code ?? '');
