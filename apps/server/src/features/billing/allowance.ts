import { MAX_STATEMENT_LINES } from '@taxi/domain/api/billing';
import { Refusal } from '@taxi/domain/common/refusals';

const MOST_JOBS_HELD = 2 * MAX_STATEMENT_LINES;
/** A small firm's month always gets through, whatever others are reading. */
const SMALL_STATEMENT = 1000;

/** A statement stays in memory until it is sent, so this bounds how many jobs an instance holds at once. */
export function createAllowance() {
  let held = 0;
  /** Answers the function that gives the jobs back. */
  return function take(jobs: number): () => void {
    if (jobs > SMALL_STATEMENT && held + jobs > MOST_JOBS_HELD) {
      throw new Refusal('rate_limited', { retryAfterSeconds: 10 });
    }
    held += jobs;
    return () => void (held -= jobs);
  };
}
