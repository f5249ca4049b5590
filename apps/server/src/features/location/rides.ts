import type { JobRecord } from '@taxi/domain/jobs/model';
import { onceHeld } from '@taxi/domain/jobs/visibility';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { createSharedLookup } from '../../db/shared-statement';
import { selectList } from '../../core/jobs/queries';

const FIELDS = [
  'id',
  'version',
  'status',
  'assistanceOrgId',
  'providerOrgId',
  'driverId',
  'formerDriverIds',
  'enRouteAt',
] as const;

/** As much of a job as a ping needs. It is small, so a whole country's rides fit in memory. */
export type Ride = Pick<JobRecord, (typeof FIELDS)[number]>;

const MAX_RIDES = 120_000;
/** Bounds how long a change that this instance never heard of can go unnoticed. */
const KEPT_MS = 120_000;
const SELECT_RIDES = `select ${selectList(FIELDS)} from jobs where id = any($1::uuid[])`;

export function createRides({ db, bus }: Pick<Context, 'db' | 'bus'>) {
  const rides = new LRUCache<string, Ride>({ max: MAX_RIDES, ttl: KEPT_MS, ttlResolution: 1000 });

  function remember(ride: Ride): Ride {
    const known = rides.get(ride.id);
    if (known && known.version > ride.version) return known;
    rides.set(ride.id, ride);
    return ride;
  }
  bus.on(
    'job',
    ({ id, version, status, assistanceOrgId, providerOrgId, driverId, formerDriverIds, enRouteAt }) => {
      if (driverId)
        remember({
          id,
          version,
          status,
          assistanceOrgId,
          providerOrgId,
          driverId,
          formerDriverIds,
          enRouteAt,
        });
    },
  );
  bus.on('gap', () => rides.clear());

  const load = createSharedLookup(async (ids) => {
    const loaded = await db.prepared<Ride>(SELECT_RIDES, [ids]);
    return new Map(loaded.map((ride) => [ride.id, remember(ride)]));
  });
  const known = (jobId: string) => (bus.isCurrent ? rides.get(jobId) : undefined);

  return {
    /** The newest that this instance knows, with no wait. */
    known,

    /** Those of the jobs that this member holds or once held. */
    async heldBy(memberId: string, jobIds: Iterable<string>): Promise<Map<string, Ride>> {
      const held = new Map<string, Ride>();
      const keep = (ride: Ride | undefined) => ride && onceHeld(memberId, ride) && held.set(ride.id, ride);
      const unknown = [...jobIds].filter((jobId) => !keep(known(jobId)));
      if (unknown.length > 0) (await Promise.all(unknown.map(load))).forEach(keep);
      return held;
    },
  };
}
