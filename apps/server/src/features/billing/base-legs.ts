import { isDeepStrictEqual } from 'node:util';
import { chargesBaseLegs } from '@taxi/domain/billing/base-legs';
import type { Point } from '@taxi/domain/common/geo';
import type { JobChange } from '@taxi/domain/jobs/changes/change';
import { destinationOf, type JobRecord, pickupOf } from '@taxi/domain/jobs/model';
import { isRerouted } from '@taxi/domain/jobs/stops';
import type { Amendment } from '../../core/jobs/store';
import { PATIENCE_MS, type Roads } from '../../core/roads';
import type { Executor } from '../../db/database';

const SELECT_BASE = `select base_lat as lat, base_lng as lng from provider_profiles
  where provider_org_id = $1 and base_lat is not null`;

function needsMeasuring({ before, after, patch }: JobChange): boolean {
  if (!chargesBaseLegs(after.tariff) && !after.baseLegs) return false;
  if (!before) return true;
  if (!patch) return false;
  // A router that was too slow for the order has usually answered by the time that the provider does.
  const isSecondTry =
    after.baseLegs?.source === 'estimate' && !before.acceptedAt && after.acceptedAt !== null;
  return isSecondTry || isRerouted(before, after) || !isDeepStrictEqual(before.tariff, after.tariff);
}

/** A job keeps the base that it was first measured from, so moving the base changes no ordered price. */
export function keepBaseLegs(roads: Roads): Amendment {
  async function measure(job: JobRecord, executor: Executor) {
    const base = job.baseLegs?.base ?? (await executor.prepared<Point>(SELECT_BASE, [job.providerOrgId]))[0];
    if (!base) return {};
    const ends = { base, pickup: pickupOf(job), destination: destinationOf(job) };
    return { baseLegs: await roads.baseLegs(job.tariff, ends, PATIENCE_MS.write) };
  }
  return (change, executor) => (needsMeasuring(change) ? measure(change.after, executor) : undefined);
}
