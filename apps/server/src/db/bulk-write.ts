import { asColumns, snakeCase } from './columns';
import type { Executor } from './database';
import type { Tables } from './tables';

/** Whole rows by table; column defaults do not apply. */
export type Rows = { [Table in keyof Tables]?: Tables[Table][] };

/** One data-changing step of a statement, reading its input as JSON from the parameter that it is given. */
export interface Step {
  sql(parameter: string): string;
  input: unknown[];
  /** The whole statement fails unless the step returns this many rows. */
  mustReturn?: number;
}

const replacing = (...columns: string[]) =>
  `on conflict (job_id) do update set ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`;

const ON_CONFLICT: Partial<Record<keyof Tables, string>> = {
  completions: replacing(
    'dropoff_at',
    'distance_km',
    'waiting_min',
    'tolls_eur',
    'fare_eur',
    'signed_by',
    'notes',
  ),
  jobSearch: replacing('terms'),
  locationPings: 'on conflict do nothing',
};

function insertSteps(rowSets: Rows[]): Step[] {
  const byTable = new Map<keyof Tables, object[]>();
  for (const rows of rowSets) {
    for (const table of Object.keys(rows) as (keyof Tables)[]) {
      for (const row of rows[table] ?? []) {
        if (!byTable.has(table)) byTable.set(table, []);
        byTable.get(table)?.push(asColumns(row, { keepNulls: false }));
      }
    }
  }
  return [...byTable]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([table, input]) => ({
      input,
      sql: (parameter) =>
        `insert into ${snakeCase(table)} select * from json_populate_recordset(null::${snakeCase(table)}, ${parameter}) ${ON_CONFLICT[table] ?? ''}`,
    }));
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
