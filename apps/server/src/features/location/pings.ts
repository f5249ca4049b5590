import { locationApi } from '@taxi/domain/api/location';
import { canSeeDriverPosition } from '@taxi/domain/jobs/visibility';
import { isPlausibleFix, newerPosition, type Position, spacedOut } from '@taxi/domain/location/positions';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { createSharedWrite } from '../../db/shared-statement';
import { createRides, type Ride } from './rides';
import { storePings } from './store-pings';

declare module '../../runtime/bus' {
  interface BusMessages {
    /** For the office of each of these organisations. */
    position: { position: Position; orgIds: string[] };
  }
}

/** The company follows only the present driver of its own job, and only from when they set off. */
function watchersOf(providerOrgId: string, position: Position, job: Ride | undefined): string[] {
  const companyId = job?.assistanceOrgId;
  const isFollowed =
    companyId &&
    job.driverId === position.memberId &&
    job.enRouteAt !== null &&
    position.at >= job.enRouteAt &&
    canSeeDriverPosition({ id: null, orgId: companyId, role: 'operator' }, job);
  return isFollowed ? [providerOrgId, companyId] : [providerOrgId];
}

/** The newest fix, once for each ride that it was sent for. */
function newestByJob(positions: Position[]): Map<string | null, Position> {
  const { at } = positions.reduce(newerPosition);
  return new Map(positions.filter((fix) => fix.at === at).map((fix) => [fix.jobId, fix]));
}

export function registerPings({ api, db, bus, jobs }: Context): void {
  const rides = createRides({ db, bus });
  const store = createSharedWrite(db, storePings);

  const newestSent = new LRUCache<string, string>({ max: 120_000 });
  bus.on('position', ({ position }) => newestSent.set(position.memberId, position.at));

  function share(providerOrgId: string, position: Position, job: Ride | undefined) {
    if (position.at < (newestSent.get(position.memberId) ?? '')) return;
    bus.publish('position', { position, orgIds: watchersOf(providerOrgId, position, job) });
  }

  api.handle(locationApi.ping, async ({ actor, body: { pings }, now }) => {
    const heldJobs = await rides.heldBy(actor.id, new Set(pings.flatMap(({ jobId }) => jobId ?? [])));
    const fixes = pings
      .filter((ping) => isPlausibleFix(ping, now) && (ping.jobId ? heldJobs.has(ping.jobId) : actor.onDuty))
      .map(({ jobId = null, lat, lng, accuracyM = null, at }) => ({
        memberId: actor.id,
        jobId,
        lat,
        lng,
        accuracyM: accuracyM && Math.round(accuracyM),
        at,
      }));
    const positions = spacedOut(fixes);
    if (positions.length > 0) {
      await store(positions);
      for (const [jobId, position] of newestByJob(positions)) {
        // The job may have ended while the pings were being stored.
        share(actor.orgId, position, jobId ? (rides.known(jobId) ?? heldJobs.get(jobId)) : undefined);
      }
    }
    return { accepted: positions.length, ignored: pings.length - positions.length };
  });

  // The position of a driver's own tap counts as a fix.
  jobs.addEffect(({ after: job, events }) => {
    const tap = events.find(
      ({ actorId, lat }) => lat !== null && actorId !== null && actorId === job.driverId,
    );
    if (!tap?.actorId || tap.lat === null || tap.lng === null) return undefined;
    const position = {
      memberId: tap.actorId,
      jobId: job.id,
      lat: tap.lat,
      lng: tap.lng,
      accuracyM: null,
      at: tap.at,
    };
    if (!isPlausibleFix(position, tap.receivedAt)) return undefined;
    return {
      rows: { locationPings: [{ ...position, isTap: true }] },
      afterCommit: () => share(job.providerOrgId, position, job),
    };
  });
}
