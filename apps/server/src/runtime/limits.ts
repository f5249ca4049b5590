import { Refusal } from '@taxi/domain/common/refusals';
import { addMs, type Instant, MINUTE, msBetween, SECOND } from '@taxi/domain/common/time';
import ipaddr from 'ipaddr.js';
import { LRUCache } from 'lru-cache';
import type { Executor } from '../db/database';
import { hashSecret } from './secrets';

export interface Limit {
  name: string;
  max: number;
  perMs: number;
}

const tooMany = (waitMs: number) =>
  new Refusal('rate_limited', { retryAfterSeconds: Math.max(1, Math.ceil(waitMs / SECOND)) });

const COUNT = `insert into rate_counters as counter (key, count, resets_at)
  select key, count(*), $3::timestamptz from unnest($1::text[]) key group by key order by key
  on conflict (key) do update set
    count = case when counter.resets_at <= $2 then 0 else counter.count end + excluded.count,
    resets_at = case when counter.resets_at <= $2 then $3 else counter.resets_at end
  returning count, resets_at as "resetsAt"`;

const keyOf = ({ name }: Limit, subject: string) => hashSecret(`${name}:${subject}`);

/** Counts one use for each entry of `subjects`. It counts in the database, so the limit holds over instances and restarts. */
export async function spendEach(
  executor: Executor,
  limit: Limit,
  subjects: string[],
  now: Instant,
): Promise<void> {
  const counters = await executor.prepared<{ count: number; resetsAt: Instant }>(COUNT, [
    subjects.map((subject) => keyOf(limit, subject)),
    now,
    addMs(now, limit.perMs),
  ]);
  const spent = counters.find(({ count }) => count > limit.max);
  if (spent) throw tooMany(msBetween(now, spent.resetsAt));
}

export const spend = (executor: Executor, limit: Limit, subject: string, now: Instant): Promise<void> =>
  spendEach(executor, limit, [subject], now);

export const resetLimit = ({ sql }: Executor, limit: Limit, subject: string) =>
  sql.deleteFrom('rateCounters').where('key', '=', keyOf(limit, subject)).execute();

/** Who is calling, for a limit. One IPv6 subscriber has a whole /64 to pick addresses from. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}

/** Counts in this instance's memory, which every request can afford. 0 turns it off. */
export function perMinuteLimiter(max: number): (subject: string) => void {
  if (max === 0) return () => undefined;
  const windows = new LRUCache<string, { count: number; endsAt: number }>({ max: 100_000 });
  return (subject) => {
    const now = performance.now();
    let window = windows.get(subject);
    if (!window || window.endsAt <= now) windows.set(subject, (window = { count: 0, endsAt: now + MINUTE }));
    if (++window.count > max) throw tooMany(window.endsAt - now);
  };
}
