import type { JobRecord } from '@taxi/domain/jobs/model';
import { jobAsSeenBy, type Side } from '@taxi/domain/jobs/visibility';

const serialised: Record<Side, WeakMap<JobRecord, Buffer>> = {
  assistance: new WeakMap(),
  provider: new WeakMap(),
};

/** A record never changes, so each side's JSON is made once for all the lists and sockets that show it. */
export function jobJson(side: Side, job: JobRecord): Buffer {
  let json = serialised[side].get(job);
  if (!json) {
    const text = JSON.stringify(jobAsSeenBy(side, job));
    // Not from the shared pool, where one kept job would hold on to its neighbours' memory.
    json = Buffer.allocUnsafeSlow(Buffer.byteLength(text));
    json.write(text);
    serialised[side].set(job, json);
  }
  return json;
}

const COMMA = Buffer.from(',');
const PAGE_START = Buffer.from('{"items":[');

export function jobPageJson(side: Side, jobs: JobRecord[], nextCursor: string | null): Buffer {
  const parts: Buffer[] = [PAGE_START];
  for (const job of jobs) parts.push(jobJson(side, job), COMMA);
  parts[Math.max(1, parts.length - 1)] = Buffer.from(`],"nextCursor":${JSON.stringify(nextCursor)}}`);
  return Buffer.concat(parts);
}
