import type { Review } from '@taxi/domain/billing/lines';
import type { StatementLine } from '@taxi/domain/billing/statement';
import type { Instant } from '@taxi/domain/common/time';
import { asColumns } from '../../db/columns';
import type { Executor } from '../../db/database';
import type { Tables } from '../../db/tables';
import { inSlices } from '../../runtime/slices';

export type Verdict = Pick<Review, 'state' | 'reason'> & { reviewedBy: string; reviewedAt: Instant };

const VERDICT = ['state', 'reason', 'fare_eur', 'tolls_eur', 'job_entries', 'reviewed_by', 'reviewed_at'];
const COLUMNS = ['job_id', 'entry_id', ...VERDICT].join(', ');

const SAVE = `insert into statement_reviews as old (${COLUMNS})
  select ${COLUMNS} from json_populate_recordset(null::statement_reviews, $1)
  on conflict (job_id, entry_id) do update
  set ${VERDICT.map((column) => `${column} = excluded.${column}`).join(', ')}
  where $2 or old.state <> 'disputed' and (old.fare_eur, old.tolls_eur) <> (excluded.fare_eur, excluded.tolls_eur)
  returning 1`;

/** Answers how many lines took the verdict. Without `overrule`, one that a colleague just reviewed keeps theirs. */
export async function saveReviews(
  executor: Executor,
  lines: readonly StatementLine[],
  verdict: Verdict,
  { overrule, jobEntries }: { overrule: boolean; jobEntries: Map<string, number> },
): Promise<number> {
  let saved = 0;
  for await (const batch of inSlices(lines)) {
    const rows = batch.map(({ id, jobId, fareEur, tollsEur }) => {
      const row: Tables['statementReviews'] = {
        jobId,
        entryId: id,
        fareEur,
        tollsEur,
        jobEntries: jobEntries.get(jobId) ?? null,
        ...verdict,
      };
      return asColumns(row, { keepNulls: false });
    });
    saved += (await executor.prepared(SAVE, [JSON.stringify(rows), overrule])).length;
  }
  return saved;
}
