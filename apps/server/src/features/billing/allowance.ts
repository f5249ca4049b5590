import { MAX_STATEMENT_LINES } from '@taxi/domain/api/billing';
import { Refusal } from '@taxi/domain/common/refusals';

const MOST_JOBS_HELD = 2 * MAX_STATEMENT_LINES;
/** A small firm's month always gets through, whatever others are reading. */
const SMALL_STATEMENT = 1000;

/**
 * A statement stays in memory until it is sent, so this bounds how many jobs an instance holds at once.
 * One organisation gets at most half, so it cannot shut the others out.
 */
export function createAllowance() {
  const held = new Set<{ orgId: string; jobs: number }>();
  const total = (statements: { jobs: number }[]) => statements.reduce((sum, { jobs }) => sum + jobs, 0);

  /** Answers the function that gives the jobs back. */
  return function take(orgId: string, jobs: number): () => void {
    const statement = { orgId, jobs };
    const all = [...held, statement];
    const own = all.filter((other) => other.orgId === orgId);
    if (jobs > SMALL_STATEMENT && (total(all) > MOST_JOBS_HELD || total(own) > MOST_JOBS_HELD / 2)) {
      throw new Refusal('rate_limited', { retryAfterSeconds: 10 });
    }
    held.add(statement);
    return () => void held.delete(statement);
  };
}
