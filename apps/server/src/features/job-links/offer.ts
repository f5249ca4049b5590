import { expectedPriceEur, expectedSplit } from '@taxi/domain/billing/expected-split';
import type { Offer } from '@taxi/domain/job-links/view';
import { destinationOf, type Job, pickupOf } from '@taxi/domain/jobs/model';
import { type NamedPlace, stopsOf } from '@taxi/domain/jobs/stops';
import { ERASED } from '@taxi/domain/privacy/erased';
import { townWithoutClient } from '@taxi/domain/privacy/provider-copy';
import { tripOf } from '@taxi/domain/roads/quote';
import { townOfPlace } from '../geocode';

/** An address often ends in its province, so its last words count only where no town is known, as abroad. */
const townAt = (place: NamedPlace, job: Job): string =>
  townOfPlace(place) ?? townWithoutClient(place.address, job).replaceAll(ERASED, '').trim();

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
