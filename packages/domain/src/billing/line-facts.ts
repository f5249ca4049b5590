import type { Job } from '../jobs/model';
import { CHARGE_FIELDS, type Charge, type ChargedJob, payerOf, wholeFareEur } from './charge';
import { checkCompletion, type Warning } from './checks';
import { tripWarnings } from './trip-checks';
import type { Entry } from './ledger';

const PARTY_FIELDS = ['providerName', 'providerTaxId', 'customerName', 'customerTaxId'] as const;
export type Parties = Pick<Job, (typeof PARTY_FIELDS)[number]>;

/** The fields of a job that its lines are made from. */
export const BILLED_FIELDS = [
  ...CHARGE_FIELDS,
  ...PARTY_FIELDS,
  'providerOrgId',
  'assistanceOrgId',
  'customerId',
  'caseRef',
  'clientName',
  'clientPhone',
  'pickupAddress',
  'destAddress',
  'destProvisional',
  'stops',
  'pickupLat',
  'pickupLng',
  'destLat',
  'destLng',
  'quote',
  'scheduledAt',
  'driverId',
  'driverName',
  'vehiclePlate',
  'fixedPriceEur',
  'tariff',
  'baseLegs',
  'passengers',
  'enRouteAt',
  'onSiteAt',
  'boardedAt',
  'writtenAfterwards',
  'lateAcceptedAt',
  'version',
] as const;

export type BilledJob = ChargedJob &
  Pick<Job, (typeof BILLED_FIELDS)[number]> & {
    /** Its driver had another job's passenger on board at the same time. */
    overlaps: boolean;
  };

/** What could change after a month is closed, and so is stored with its entries. None of it is about the client. */
export interface LineFacts {
  /** The job's, from which its notes as they were can be told. */
  version: number;
  parties: Partial<Parties>;
  times: Pick<Job, 'enRouteAt' | 'onSiteAt' | 'boardedAt'>;
  gpsKm: number | null;
  gpsEstimated: boolean;
  tariffFareEur: number | null;
  warnings: Warning[];
}

type Checks = Pick<LineFacts, 'gpsKm' | 'gpsEstimated' | 'tariffFareEur' | 'warnings'>;
export const UNCHECKED: Checks = { gpsKm: null, gpsEstimated: false, tariffFareEur: null, warnings: [] };

function checksOf(entry: Entry, job: BilledJob): Checks {
  const { kind, at, distanceKm, waitingMin, tollsEur } = entry;
  const fareEur = wholeFareEur(entry);
  if (kind === 'no_show' && job.tariff) {
    const tariffFareEur = job.tariff.noShowFeeEur;
    return { ...UNCHECKED, tariffFareEur, warnings: fareEur > tariffFareEur ? ['fare_differs'] : [] };
  }
  if (distanceKm === null || waitingMin === null) return UNCHECKED;

  const gpsKm = job.completion?.gpsKm ?? null;
  const supplements = job.completion?.supplements;
  const { quote, warnings } = checkCompletion(job, { distanceKm, waitingMin, supplements, fareEur, gpsKm });
  warnings.push(...tripWarnings(job, { distanceKm, waitingMin, tollsEur, dropoffAt: at }));
  if (job.overlaps) warnings.push('overlaps');
  if (job.writtenAfterwards) warnings.push('written_afterwards');
  const gpsEstimated = job.completion?.gpsEstimated ?? false;
  return { gpsKm, gpsEstimated, tariffFareEur: quote?.fareEur ?? null, warnings };
}

export function factsOf(entry: Entry, job: BilledJob, parties: Parties): LineFacts {
  const { providerName, providerTaxId, customerName, customerTaxId } = parties;
  const { enRouteAt, onSiteAt, boardedAt } = job;
  // Whoever phoned without being a saved customer may be the client, and must stay erasable.
  const customer = payerOf(job) === null ? {} : { customerName, customerTaxId };
  const checks = checksOf(entry, job);
  return {
    version: job.version,
    parties: { providerName, providerTaxId, ...customer },
    times: { enRouteAt, onSiteAt, boardedAt },
    ...checks,
    warnings: job.lateAcceptedAt ? [...checks.warnings, 'late_report'] : checks.warnings,
  };
}

/** The job as a statement's route sheet shows it: with the figures of its line, whatever has changed since. */
export function jobAsBilled<Sheet extends Job>(job: Sheet, charge: Charge, facts: LineFacts): Sheet {
  const { kind, at, distanceKm, waitingMin, tollsEur } = charge;
  const fareEur = wholeFareEur(charge);
  const asStated = { ...job, ...facts.parties, ...facts.times };
  if (kind !== 'ride')
    return { ...asStated, completion: null, cancelOutcome: kind, cancelChargeEur: fareEur };
  const figures = { dropoffAt: at, distanceKm, waitingMin, fareEur, tollsEur };
  return { ...asStated, completion: { ...job.completion, ...figures } };
}
