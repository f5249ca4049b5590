import { toCents, toEuros } from '../common/money';
import { addMs, DAY, type Instant, wallClock, type WallClock } from '../common/time';
import type { Job } from '../jobs/model';
import type { BaseLegs } from './base-legs';
import type { Supplement, TariffTerms } from './tariff';

/** Every band but `day` is charged at the night's prices. */
export type Band = 'day' | 'night' | 'weekend' | 'holiday';

/** What the driver declares. */
export interface Measures {
  distanceKm: number;
  waitingMin: number;
  /** The names of those that were ticked. */
  supplements?: readonly string[];
}

export interface Ride extends Pick<Measures, 'distanceKm' | 'waitingMin'> {
  baseLegs?: Omit<BaseLegs, 'base'> | null;
  supplements?: readonly Supplement[];
}

/** A fare with the parts that add up to it. */
export interface FareQuote extends Required<Omit<Ride, 'waitingMin'>> {
  terms: TariffTerms;
  band: Band;
  prices: ReturnType<typeof pricesAt>;
  chargedWaitingMin: number;
  distanceEur: number;
  fromBaseEur: number;
  backToBaseEur: number;
  waitingEur: number;
  /** What raises a short ride to the minimum. Supplements come on top. */
  topUpEur: number;
  fareEur: number;
}

const isAmong = (days: string[], date: string) => days.some((day) => date.endsWith(day));

function isNight({ nightFrom, nightTo }: TariffTerms, time: string): boolean {
  return nightFrom <= nightTo ? time >= nightFrom && time < nightTo : time >= nightFrom || time < nightTo;
}

function isWeekend({ weekendDays, weekendFrom = '00:00' }: TariffTerms, { weekday, time }: WallClock) {
  return weekendDays.includes(weekday) && (time >= weekendFrom || weekendDays.includes(weekday - 1 || 7));
}

export function bandAt(terms: TariffTerms, at: Instant, timeZone: string): Band {
  const clock = wallClock(at, timeZone);
  if (isAmong(terms.holidays, clock.date)) return 'holiday';
  if (isWeekend(terms, clock)) return 'weekend';
  return isNight(terms, clock.time) ? 'night' : 'day';
}

export function pricesAt(terms: TariffTerms, band: Band) {
  const { startEur, minimumEur, waitingRateEur } = terms;
  if (band === 'day') return { startEur, minimumEur, waitingRateEur, rateEur: terms.dayRateEur };
  return {
    startEur: terms.nightStartEur ?? startEur,
    minimumEur: terms.nightMinimumEur ?? minimumEur,
    waitingRateEur: terms.nightWaitingRateEur ?? waitingRateEur,
    rateEur: terms.nightRateEur,
  };
}

const isTickedByHand = ({ fromPassengers, nights }: Supplement) => !fromPassengers && !nights;

export const supplementsToTick = (job: Pick<PricedJob, 'tariff' | 'fixedPriceEur'>): Supplement[] =>
  (job.fixedPriceEur == null && job.tariff?.supplements?.filter(isTickedByHand)) || [];

/** The day on whose evening this night began; null by day. */
function nightOf(terms: TariffTerms, { date, time }: WallClock): string | null {
  if (!isNight(terms, time)) return null;
  return time < '12:00' ? addMs(date, -DAY).slice(0, 10) : date;
}

export function quoteAtBand(terms: TariffTerms, band: Band, ride: Ride): FareQuote {
  const { distanceKm, waitingMin, baseLegs = null, supplements = [] } = ride;
  const prices = pricesAt(terms, band);
  const block = terms.waitingBlockMin ?? 1;
  const chargedWaitingMin = Math.ceil(Math.max(0, waitingMin - terms.freeWaitingMin) / block) * block;

  // Whole metres times whole ten-thousandths of a euro, so that half a cent is exactly a half.
  const centsFor = (km = 0, times = 1) =>
    Math.round((Math.round(km * 1000) * times * Math.round(prices.rateEur * 10_000)) / 100_000);
  const distance = centsFor(distanceKm, terms.distanceBasis === 'out_and_back' ? 2 : 1);
  const fromBase = centsFor(baseLegs?.fromBaseKm);
  const backToBase = centsFor(baseLegs?.backToBaseKm);
  const waiting = Math.round((chargedWaitingMin * toCents(prices.waitingRateEur)) / 60);
  const sum = toCents(prices.startEur) + fromBase + distance + backToBase + waiting;
  const topUp = Math.max(0, toCents(prices.minimumEur) - sum);
  const extra = supplements.reduce((cents, { amountEur }) => cents + toCents(amountEur), 0);

  return {
    terms,
    band,
    prices,
    distanceKm,
    baseLegs,
    supplements,
    chargedWaitingMin,
    distanceEur: toEuros(distance),
    fromBaseEur: toEuros(fromBase),
    backToBaseEur: toEuros(backToBase),
    waitingEur: toEuros(waiting),
    topUpEur: toEuros(topUp),
    fareEur: toEuros(sum + topUp + extra),
  };
}

export type PricedJob = Pick<Job, 'tariff' | 'boardedAt' | 'timeZone' | 'passengers' | 'baseLegs'> &
  Partial<Pick<Job, 'fixedPriceEur'>>;

/** Null for a job with a fixed price or without a tariff, and until the passenger boards. */
export function quoteJob(job: PricedJob, measures: Measures): FareQuote | null {
  const { tariff, boardedAt, timeZone, passengers, baseLegs, fixedPriceEur = null } = job;
  if (!tariff || !boardedAt || fixedPriceEur !== null) return null;
  const { distanceKm, waitingMin, supplements: ticked = [] } = measures;
  const supplements = tariff.supplements?.filter((supplement) => {
    if (isTickedByHand(supplement)) return ticked.includes(supplement.name);
    const { fromPassengers = 1, nights } = supplement;
    const isItsNight = !nights || isAmong(nights, nightOf(tariff, wallClock(boardedAt, timeZone)) ?? '');
    return passengers >= fromPassengers && isItsNight;
  });
  const band = bandAt(tariff, boardedAt, timeZone);
  return quoteAtBand(tariff, band, { distanceKm, waitingMin, baseLegs, supplements });
}
