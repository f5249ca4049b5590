import type { JobChange } from '@taxi/domain/jobs/changes/change';
import { JOB_FIELDS } from '@taxi/domain/jobs/fields';
import { stageOf, STEP_TIME } from '@taxi/domain/jobs/status';
import { bulkWrite, type Rows, type Step } from '../../db/bulk-write';
import { asColumns, snakeCase } from '../../db/columns';
import type { Executor } from '../../db/database';
import { newId } from '../../runtime/secrets';
import { JOB_COLUMNS } from './queries';

/** A change, and the rows of other tables that must commit with it. */
export interface JobWrite {
  change: JobChange;
  rows: Rows[];
}

const columnsOf = (fields: string[]) => [...fields, 'stage'].map(snakeCase);
const EDITABLE = columnsOf(JOB_COLUMNS.filter((field) => JOB_FIELDS[field].editedBy !== 'nobody'));
/** Most changes are drivers' steps, and a statement costs more for each column that it sets. */
const OF_A_STEP = columnsOf(['version', 'updatedAt', 'status', 'statusAt', ...Object.values(STEP_TIME)]);

// The last condition adds nothing, but keeps the plan on the primary key however few jobs there were at first.
const updateJobs = (columns: string) => (parameter: string) => `update jobs
  set (${columns}) = (select ${columns} from jsonb_populate_record(jobs, change.patch))
  from jsonb_to_recordset(${parameter}) as change (job_id uuid, from_version int, patch jsonb)
  where jobs.id = change.job_id and jobs.version = change.from_version
    and jobs.id = any(array(select (entry ->> 'job_id')::uuid from jsonb_array_elements(${parameter}) entry))
  returning 1`;

function ownRows({ before, after, patch, events, signature = null }: JobChange): Rows {
  const rows: Rows = {
    jobEvents: events.map((event) => ({ ...event, id: newId(), jobId: after.id, jobVersion: after.version })),
  };
  if (!before) {
    const { completion: _inItsOwnTable, ...job } = after;
    rows.jobs = [{ ...job, stage: stageOf(after.status) }];
  }
  if (after.completion && (!before || patch?.completion))
    rows.completions = [{ ...after.completion, signature }];
  return rows;
}

/** One statement. It fails whole, as `isStale`, if any of the jobs has moved on from the version decided on. */
export function writeJobs(executor: Executor, writes: JobWrite[]): Promise<void> {
  const updates: unknown[] = [];
  const rowSets: Rows[] = [];
  let columns = OF_A_STEP;
  for (const { change, rows } of writes) {
    rowSets.push(ownRows(change), ...rows);
    if (!change.before || !change.patch) continue;
    const patch = asColumns(change.patch, { keepNulls: true });
    patch.stage = stageOf(change.after.status);
    if (Object.keys(patch).some((column) => !OF_A_STEP.includes(column))) columns = EDITABLE;
    updates.push({ job_id: change.before.id, from_version: change.before.version, patch });
  }
  const update: Step = { sql: updateJobs(columns.join()), input: updates, mustReturn: updates.length };
  return bulkWrite(executor, rowSets, updates.length > 0 ? update : undefined);
}
