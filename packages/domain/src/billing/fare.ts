import { toCents, toEuros } from '../common/money';
import { type Instant, wallClock } from '../common/time';
import type { Job } from '../jobs/model';
import type { TariffTerms } from './tariff';

/** Every band but `day` is charged at the night rate. */
export type Band = 'day' | 'night' | 'weekend' | 'holiday';

export interface Measures {
  distanceKm: number;
  waitingMin: number;
}

/** A fare with the parts that add up to it. */
export interface FareQuote {
  terms: TariffTerms;
  band: Band;
  rateEur: number;
  distanceKm: number;
  chargedWaitingMin: number;
  distanceEur: number;
  waitingEur: number;
  /** What raises a short ride to the minimum. */
  topUpEur: number;
  fareEur: number;
}

function isNight({ nightFrom, nightTo }: TariffTerms, time: string): boolean {
  return nightFrom <= nightTo ? time >= nightFrom && time < nightTo : time >= nightFrom || time < nightTo;
}

export function bandAt(terms: TariffTerms, at: Instant, timeZone: string): Band {
  const { date, time, weekday } = wallClock(at, timeZone);
  if (terms.holidays.some((holiday) => date.endsWith(holiday))) return 'holiday';
  if (terms.weekendDays.includes(weekday)) return 'weekend';
  return isNight(terms, time) ? 'night' : 'day';
}

export function quoteAtBand(terms: TariffTerms, band: Band, { distanceKm, waitingMin }: Measures): FareQuote {
  const rateEur = band === 'day' ? terms.dayRateEur : terms.nightRateEur;
  const metres = Math.round(distanceKm * 1000) * (terms.distanceBasis === 'out_and_back' ? 2 : 1);
  const chargedWaitingMin = Math.max(0, waitingMin - terms.freeWaitingMin);

  // Whole metres times whole ten-thousandths of a euro, so that half a cent is exactly a half.
  const distance = Math.round((metres * Math.round(rateEur * 10_000)) / 100_000);
  const waiting = Math.round((chargedWaitingMin * toCents(terms.waitingRateEur)) / 60);
  const sum = toCents(terms.startEur) + distance + waiting;
  const topUp = Math.max(0, toCents(terms.minimumEur) - sum);

  return {
    terms,
    band,
    rateEur,
    distanceKm,
    chargedWaitingMin,
    distanceEur: toEuros(distance),
    waitingEur: toEuros(waiting),
    topUpEur: toEuros(topUp),
    fareEur: toEuros(sum + topUp),
  };
}

export type PricedJob = Pick<Job, 'tariff' | 'boardedAt' | 'timeZone'>;

/** Null for a job without a tariff, and until the passenger boards. */
export function quoteJob({ tariff, boardedAt, timeZone }: PricedJob, measures: Measures): FareQuote | null {
  return tariff && boardedAt ? quoteAtBand(tariff, bandAt(tariff, boardedAt, timeZone), measures) : null;
}
