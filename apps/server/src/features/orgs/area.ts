import { HOUR } from '@taxi/domain/common/time';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';

const RECENT_JOBS = 200;

// To about a kilometre, since the median of a few pickups is one client's door.
const updateArea = (column: string) => `update organisations set (area_lat, area_lng) = (
    select round((percentile_disc(0.5) within group (order by pickup_lat))::numeric, 2),
      round((percentile_disc(0.5) within group (order by pickup_lng))::numeric, 2)
    from (select pickup_lat, pickup_lng from jobs where ${column} = $1 order by created_at desc limit ${RECENT_JOBS}) recent
  ) where id = $1`;

/** Keeps each organisation's area at the median of its recent pickups, at most an hour behind. */
export function registerArea({ db, jobs, organisations, background }: Context): void {
  const recentlyUpdated = new LRUCache<string, true>({ max: 10_000, ttl: HOUR });

  function refresh(column: string, orgId: string | null) {
    if (!orgId || recentlyUpdated.has(orgId)) return;
    recentlyUpdated.set(orgId, true);
    background.start("update an organisation's area", () =>
      db.transaction(async (tx) => {
        await tx.prepared(updateArea(column), [orgId]);
        await organisations.invalidate(tx, orgId);
      }),
    );
  }

  jobs.addEffect(({ before, after }) => {
    if (before) return undefined;
    return {
      afterCommit() {
        refresh('provider_org_id', after.providerOrgId);
        refresh('assistance_org_id', after.assistanceOrgId);
      },
    };
  });
}
