import { z } from 'zod';
import { Id } from '../common/fields';
import { isObstacle, Shortfall } from './fit';
import { Preference } from './provider';

export const RECORD_JOBS = 20;

export const ProviderRecord = z
  .object({ offered: z.int(), taken: z.int(), arrived: z.int(), onTime: z.int() })
  .describe(`Its last ${RECORD_JOBS} ended jobs for this company.`);
export type ProviderRecord = z.infer<typeof ProviderRecord>;

export const ProviderQuote = z.object({
  providerOrgId: Id,
  name: z.string(),
  approachKm: z.number().nullable().describe("From the provider's base to the pickup."),
  approachMin: z.int().nullable(),
  fareEur: z.number().nullable().describe('With no waiting or tolls. Null without a tariff.'),
  preference: Preference,
  record: ProviderRecord.nullable().describe('Null with no jobs yet, and beyond the first dozen providers.'),
  shortfalls: z.array(Shortfall).describe('Empty when it covers the pickup, is open and has the car.'),
});
export type ProviderQuote = z.infer<typeof ProviderQuote>;

/** `place` is in the company's own order, if it has one there. */
export type Contender = ProviderQuote & { place: number | null };

/** What each thing is worth, in minutes of the client's wait. */
const WORTH = { tenthDearer: 5, preferred: 15, perPlace: 3, takesNone: 30, alwaysLate: 20 };
const PLACES_THAT_COUNT = 3;
/** Nobody waits while a booked taxi drives over, but a near one is still the safer bet. */
const BOOKED_APPROACH_SHARE = 0.25;
/** Every record starts with this many good jobs, so that one rejection does not sink a newcomer. */
const BENEFIT_OF_DOUBT = 3;

export const isFit = ({ shortfalls }: ProviderQuote): boolean => !shortfalls.some(isObstacle);
export const hasNoArea = ({ shortfalls }: ProviderQuote): boolean => shortfalls.includes('no_area');

function tierOf(quote: ProviderQuote): number {
  const lastResort = quote.preference === 'last_resort' ? 1 : 0;
  if (!isFit(quote)) return hasNoArea(quote) ? 7 : 6;
  if (hasNoArea(quote)) return 4 + lastResort;
  return (quote.shortfalls.length > 0 ? 2 : 0) + lastResort;
}

const recordCost = ({ offered, taken, arrived, onTime }: ProviderRecord) =>
  (WORTH.takesNone * (offered - taken)) / (offered + BENEFIT_OF_DOUBT) +
  (WORTH.alwaysLate * (arrived - onTime)) / (arrived + BENEFIT_OF_DOUBT);

/** Best first. docs/directory.md gives the rule in words. */
export function rank<C extends Contender>(contenders: readonly C[], isBooking: boolean): C[] {
  const dearestEur = Math.max(1, ...contenders.map(({ fareEur }) => fareEur ?? 0));
  const firstPlaces = contenders
    .flatMap((contender) => (isFit(contender) && !hasNoArea(contender) ? (contender.place ?? []) : []))
    .sort((a, b) => a - b)
    .slice(0, PLACES_THAT_COUNT);

  function costOf({ approachMin, fareEur, preference, record, place }: Contender): number {
    const placesBehind = firstPlaces.filter((other) => place === null || other < place).length;
    return (
      (approachMin ?? 0) * (isBooking ? BOOKED_APPROACH_SHARE : 1) +
      (WORTH.tenthDearer * Math.log(Math.max(1, fareEur ?? dearestEur + 0.01))) / Math.log(1.1) +
      (preference === 'preferred' ? -WORTH.preferred : 0) +
      placesBehind * WORTH.perPlace +
      (record ? recordCost(record) : 0)
    );
  }

  return contenders
    .map((contender) => ({
      contender,
      tier: tierOf(contender),
      // With no base to measure from, the company's order decides.
      order: hasNoArea(contender) ? (contender.place ?? Number.MAX_SAFE_INTEGER) : 0,
      cost: costOf(contender),
    }))
    .sort(
      (a, b) =>
        a.tier - b.tier ||
        a.order - b.order ||
        a.cost - b.cost ||
        a.contender.name.localeCompare(b.contender.name),
    )
    .map(({ contender }) => contender);
}

/** Who gets a job when no person chooses. */
export const firstChoice = <Q extends ProviderQuote>(
  ranked: readonly Q[],
  { mayLackArea = false } = {},
): Q | undefined => ranked.find((quote) => isFit(quote) && (mayLackArea || !hasNoArea(quote)));
