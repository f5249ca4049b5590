import type { Review, StatementLine } from '@taxi/domain/billing/statement';
import type { Instant } from '@taxi/domain/common/time';
import { asColumns } from '../../db/columns';
import type { Executor, Transaction } from '../../db/database';
import type { Tables } from '../../db/tables';
import { inSlices } from '../../runtime/slices';

export type Verdict = Pick<Review, 'state' | 'reason'> & { reviewedBy: string; reviewedAt: Instant };

const SAVE = `insert into statement_reviews as old
  select * from json_populate_recordset(null::statement_reviews, $1)
  on conflict (job_id, entry_id) do update
  set (state, reason, fare_eur, tolls_eur, reviewed_by, reviewed_at) =
    (excluded.state, excluded.reason, excluded.fare_eur, excluded.tolls_eur, excluded.reviewed_by, excluded.reviewed_at)
  where $2 or (old.fare_eur, old.tolls_eur) <> (excluded.fare_eur, excluded.tolls_eur)
  returning 1`;

/** Answers how many lines took the verdict. Without `overrule`, one that a colleague just reviewed keeps theirs. */
export async function saveReviews(
  executor: Executor,
  lines: readonly StatementLine[],
  verdict: Verdict,
  { overrule }: { overrule: boolean },
): Promise<number> {
  let saved = 0;
  for await (const batch of inSlices(lines)) {
    const rows = batch.map(({ id, jobId, fareEur, tollsEur }) => {
      const row: Tables['statementReviews'] = { jobId, entryId: id, fareEur, tollsEur, ...verdict };
      return asColumns(row, { keepNulls: false });
    });
    saved += (await executor.prepared(SAVE, [JSON.stringify(rows), overrule])).length;
  }
  return saved;
}

export const settleDispute = ({ sql }: Transaction, { id, jobId }: Pick<StatementLine, 'id' | 'jobId'>) =>
  sql
    .updateTable('statementReviews')
    .set({ state: 'settled' })
    .where((review) => review.and({ jobId, entryId: id, state: 'disputed' }))
    .execute();
