import { expectedPriceEur, expectedSplit } from '@taxi/domain/billing/expected-split';
import type { Offer } from '@taxi/domain/job-links/view';
import { destinationOf, type Job, pickupOf } from '@taxi/domain/jobs/model';
import { type NamedPlace, stopsOf } from '@taxi/domain/jobs/stops';
import { ERASED } from '@taxi/domain/privacy/erased';
import { townWithoutClient } from '@taxi/domain/privacy/provider-copy';
import { tripOf } from '@taxi/domain/roads/quote';
import { nearestStarterTown } from '../geocode';

/** "A-4 km 32" names no town, but its pin lies near one. */
function townAt(place: NamedPlace, job: Job): string {
  const typed = townWithoutClient(place.address, job);
  return typed.includes(ERASED) ? (nearestStarterTown(place)?.name ?? '') : typed;
}

export function offerOf(job: Job): Offer {
  const places = [
    { address: job.pickupAddress, ...pickupOf(job) },
    ...stopsOf(job),
    { address: job.destAddress, ...destinationOf(job) },
  ];
  return {
    towns: places.map((place) => townAt(place, job)),
    trip: tripOf(job),
    priceEur: expectedPriceEur(job),
    collectEur: expectedSplit(job)?.clientEur ?? null,
  };
}
