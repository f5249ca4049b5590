import type { Charge } from '@taxi/domain/billing/charge';
import { chargeAt, isAdjustment } from '@taxi/domain/billing/ledger';
import { jobAsBilled, type LineFacts } from '@taxi/domain/billing/line-facts';
import { factsIn } from '@taxi/domain/billing/lines';
import type { Statement } from '@taxi/domain/billing/statement';
import type { Side } from '@taxi/domain/jobs/visibility';
import type { SheetJob } from '@taxi/domain/route-sheet/template';
import type { Executor } from '../../../db/database';
import { atVersions, sheetJobs } from '../../route-sheet';
import type { Visitor } from '../statements';

/** Notes each job's figures while its statement is read, so that its route sheet agrees with its line. */
export function collectSheets(executor: Executor, side: Side) {
  const billed = new Map<string, [Charge, LineFacts]>();

  const visit: Visitor = (entry, ledger) =>
    isAdjustment(entry) || billed.set(entry.jobId, [chargeAt(entry, ledger.entries), factsIn(ledger, entry)]);

  async function* asBilled(jobs: AsyncIterable<SheetJob>) {
    for await (const job of jobs) {
      const figures = billed.get(job.id);
      if (figures) yield jobAsBilled(job, ...figures);
    }
  }

  function of({ lines }: Statement): AsyncIterable<SheetJob> {
    const jobIds = new Set(lines.map(({ jobId }) => jobId).filter((id) => billed.has(id)));
    const asClosed = atVersions((id) => billed.get(id)?.[1].version);
    return asBilled(sheetJobs(executor, side, [...jobIds], asClosed));
  }

  return { visit, of };
}
