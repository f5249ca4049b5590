import type { Job } from '@taxi/domain/jobs/model';
import { hasCode, isRefusal } from '@taxi/client/http/api-error';
import { newId } from '@/sync/new-id';
import type { Unanswered } from './form/values';

export interface Ordering<Body> {
  send: (body: Body, key: string) => Promise<Job>;
  unanswered: Unanswered | null;
  /** Stores it with the draft, so that it outlives a reload. */
  remember: (unanswered: Unanswered | null) => Promise<unknown>;
}

const isAnothersKey = (error: unknown) => hasCode(error, 'idempotency_key_reused');

/** Only the try that arrived is answered again under its key. */
async function findArrived<Body>({ send }: Ordering<Body>, { key, bodies }: Unanswered) {
  for (const body of bodies) {
    try {
      return { job: await send(JSON.parse(body) as Body, key), sent: JSON.parse(body) as Body };
    } catch (error) {
      if (!isAnothersKey(error)) throw error;
    }
  }
  return null;
}

/**
 * Every try of one form goes under one key, whatever was retyped, so the server makes one job at most.
 * `sent` is the earlier wording, when that is what the job was made from.
 */
export async function orderOnce<Body>(
  ordering: Ordering<Body>,
  body: Body,
): Promise<{ job: Job; sent?: Body }> {
  const { send, unanswered, remember } = ordering;
  const key = unanswered?.key ?? newId();
  await remember({ key, bodies: [...new Set([...(unanswered?.bodies ?? []), JSON.stringify(body)])] });
  try {
    return { job: await send(body, key) };
  } catch (error) {
    if (isRefusal(error)) await remember(unanswered);
    const arrived = unanswered && isAnothersKey(error) && (await findArrived(ordering, unanswered));
    if (!arrived) throw error;
    return arrived;
  }
}
