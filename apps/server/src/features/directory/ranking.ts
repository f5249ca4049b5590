import { estimateBaseLegs } from '@taxi/domain/billing/base-legs';
import type { Instant } from '@taxi/domain/common/time';
import { baseOf } from '@taxi/domain/directory/coverage';
import { type Capacity, type Demand, shortfallsOf } from '@taxi/domain/directory/fit';
import { type Contender, type ProviderQuote, rank, RECORD_JOBS } from '@taxi/domain/directory/ranking';
import { CONDUCT_FIELDS, type JudgedJob, recordOf } from '@taxi/domain/directory/record';
import { isBooking } from '@taxi/domain/jobs/attention';
import { expectedFareEur } from '@taxi/domain/roads/quote';
import { estimateTrip, type Trip } from '@taxi/domain/roads/trip';
import type { Context } from '../../context';
import { CAPACITY_COLUMNS, PROVIDERS_OF_COMPANY } from '../../core/providers';
import { snakeCase } from '../../db/columns';
import { groupBy } from '../../runtime/slices';
import { tariffsFor } from '../billing';

/** Only the best few are worth a search of the roads and of their past jobs. */
const FINALISTS = 12;
const PRICED_BY_ROAD = 3;
const ROADS_PATIENCE_MS = 50;

type Candidate = Capacity & Pick<Contender, 'providerOrgId' | 'name' | 'preference' | 'place'>;

// A degree of latitude is over 110 km, which rules out most of a national directory before it is read.
// One JSON value is several times quicker to fetch than a thousand rows.
const SELECT_CANDIDATES = `select coalesce(json_agg(candidate), '[]') as candidates from (
  select ${CAPACITY_COLUMNS},
    (select place from link_escalations where assistance_org_id = $1 and provider_org_id = org.id) as place,
    case when profile.base_lat is null and org.area_lat is not null
      then json_build_object('lat', org.area_lat, 'lng', org.area_lng) end as "usualPickup"
  from ${PROVIDERS_OF_COMPANY}
  where org.id = $3
    or not link.paused and (profile.base_lat is null or abs(profile.base_lat - $2) * 110 <= profile.radius_km)
) candidate`;

const SELECT_ENDED_JOBS = `select job.* from unnest($2::uuid[]) provider (id), lateral (
  select ${CONDUCT_FIELDS.map((field) => `${snakeCase(field)} as "${field}"`).join(', ')} from jobs
  where provider_org_id = provider.id and stage = 'done' and assistance_org_id = $1
    and closed_at > $3::timestamptz - interval '90 days'
  order by closed_at desc limit ${RECORD_JOBS}) job`;

const approachOf = (trip: Trip | null | undefined) => ({
  approachKm: trip?.distanceKm ?? null,
  approachMin: trip?.durationMin ?? null,
});

/** The one ranking, for quotes and for forwarding. It leaves out the paused, and those whose area misses the pickup. */
export async function rankProviders(
  { db, roads }: Pick<Context, 'db' | 'roads'>,
  companyId: string,
  demand: Demand & { including?: string },
  findingTrip: Trip | Promise<Trip>,
  now: Instant,
): Promise<ProviderQuote[]> {
  const { pickup, destination, passengers, at: scheduledAt } = demand;
  const [found] = await db.prepared<{ candidates: Candidate[] }>(SELECT_CANDIDATES, [
    companyId,
    pickup.lat,
    demand.including ?? null,
  ]);
  const candidates = (found?.candidates ?? [])
    .map((provider) => ({ provider, shortfalls: shortfallsOf(provider, demand) }))
    .filter(
      ({ provider, shortfalls }) =>
        provider.providerOrgId === demand.including || !shortfalls.includes('out_of_area'),
    );
  const tariffs = await tariffsFor(
    db,
    candidates.map(({ provider }) => provider.providerOrgId),
    companyId,
    scheduledAt,
  );
  const trip = await findingTrip;
  const isBooked = isBooking({ createdAt: now, scheduledAt });

  const estimated = rank(
    candidates.map(({ provider, shortfalls }) => {
      const { providerOrgId, name, preference, place, timeZone } = provider;
      const base = baseOf(provider);
      const terms = { tariff: tariffs.get(providerOrgId) ?? null, scheduledAt, timeZone, passengers };
      const baseLegs = base && estimateBaseLegs(terms.tariff, { base, pickup, destination });
      const fareEur = expectedFareEur({ ...terms, baseLegs }, trip);
      const approach = approachOf(base && estimateTrip([base, pickup]));
      return {
        providerOrgId,
        name,
        ...approach,
        fareEur,
        preference,
        record: null,
        shortfalls,
        place,
        base,
        terms,
      };
    }),
    isBooked,
  );

  const finalists = estimated.slice(0, FINALISTS);
  const bases = finalists.flatMap(({ base }) => base ?? []);
  const [approaches, legs, endedJobs] = await Promise.all([
    roads.approaches(bases, pickup, ROADS_PATIENCE_MS),
    Promise.all(
      finalists
        .slice(0, PRICED_BY_ROAD)
        .map(
          async ({ base, terms }) =>
            base && roads.baseLegs(terms.tariff, { base, pickup, destination }, ROADS_PATIENCE_MS),
        ),
    ),
    db.prepared<JudgedJob>(SELECT_ENDED_JOBS, [
      companyId,
      finalists.map(({ providerOrgId }) => providerOrgId),
      now,
    ]),
  ]);
  const jobsOf = groupBy(endedJobs, (job) => job.providerOrgId);
  const examined = finalists.map((finalist, at) => ({
    ...finalist,
    ...approachOf(finalist.base && approaches[bases.indexOf(finalist.base)]),
    ...(legs[at] && { fareEur: expectedFareEur({ ...finalist.terms, baseLegs: legs[at] }, trip) }),
    record: recordOf(jobsOf.get(finalist.providerOrgId) ?? []),
  }));
  return [...rank(examined, isBooked), ...estimated.slice(FINALISTS)].map(
    ({ place, base, terms, ...quote }) => quote,
  );
}
