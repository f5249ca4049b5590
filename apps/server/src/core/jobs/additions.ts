import { found } from '@taxi/domain/common/refusals';
import type { JobRecord } from '@taxi/domain/jobs/model';
import type { Readership } from '@taxi/domain/messages/rules';
import type { Transaction } from '../../db/database';
import { loadJob } from './queries';

declare module '../../runtime/bus' {
  interface BusMessages {
    /** Only those who may read a message learn that there is one. */
    messages: { job: JobRecord; readership: Readership };
    photos: JobRecord;
  }
}

/** For adding a message or a photo. The lock keeps it from slipping past an erasure, or past the job's limit. */
export async function loadJobToAddTo(tx: Transaction, id: string): Promise<JobRecord> {
  await tx.prepared('select from jobs where id = $1 for no key update', [id]);
  return found(await loadJob(tx, id));
}
