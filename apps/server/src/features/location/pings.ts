import { locationApi } from '@taxi/domain/api/location';
import { isShownOutside } from '@taxi/domain/jobs/visibility';
import { isPlausibleFix, type Position, spacedOut } from '@taxi/domain/location/positions';
import { FIXES_TO_JUDGE, withoutWildFixes } from '@taxi/domain/location/wild-fixes';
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

const watchersOf = (providerOrgId: string, position: Position, job: Ride | undefined): string[] =>
  job?.assistanceOrgId && isShownOutside(job, position)
    ? [providerOrgId, job.assistanceOrgId]
    : [providerOrgId];

export function registerPings({ api, db, bus, jobs }: Context): void {
  const rides = createRides({ db, bus });
  const store = createSharedWrite(db, storePings);

  const recent = new LRUCache<string, Position[]>({ max: 120_000 });
  bus.on('position', ({ position }) => {
    const known = recent.get(position.memberId) ?? [];
    if (position.at > (known.at(-1)?.at ?? '')) recent.set(position.memberId, [...known.slice(-1), position]);
  });

  /** A member's newest fix that is neither wild nor overtaken, once for each ride that it was sent for. */
  function worthSharing(memberId: string, fixes: Position[]): Position[] {
    const known = recent.get(memberId) ?? [];
    const fresh = fixes.filter(({ at }) => at >= (known.at(-1)?.at ?? ''));
    // A driver with two rides sends each fix twice, which must not count as bearing it out.
    const byTime = new Map([...known, ...fresh].map((fix) => [fix.at, fix]));
    const all = [...byTime.values()].sort((a, b) => (a.at < b.at ? -1 : 1));
    const believed = withoutWildFixes(all);
    recent.set(memberId, believed.at(-1) === all.at(-1) ? believed.slice(-2) : all.slice(-FIXES_TO_JUDGE));
    return fresh.filter(({ at }) => at === believed.at(-1)?.at);
  }

  const share = (providerOrgId: string, position: Position, job: Ride | undefined) =>
    bus.publish('position', { position, orgIds: watchersOf(providerOrgId, position, job) });

  api.handle(locationApi.ping, async ({ caller, actor, body: { pings }, now }) => {
    const linked = caller.actor?.linkedJobId;
    const jobIds = linked ? [linked] : new Set(pings.flatMap(({ jobId }) => jobId ?? []));
    const heldJobs = await rides.heldBy(actor.id, jobIds);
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
      for (const position of worthSharing(actor.id, positions)) {
        const { jobId } = position;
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
      afterCommit: () =>
        worthSharing(position.memberId, [position]).forEach((fix) => share(job.providerOrgId, fix, job)),
    };
  });
}
