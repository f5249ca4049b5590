import { z } from 'zod';
import type { Point } from '../common/geo';
import { estimateTrip, type Trip, TripSource } from '../roads/trip';
import type { TariffTerms } from './tariff';

/** The km that the taxi drives empty, as far as its tariff charges them. */
export const BaseLegs = z.object({
  base: z.object({ lat: z.number(), lng: z.number() }).describe('Where it was when the job was ordered.'),
  fromBaseKm: z.number(),
  backToBaseKm: z.number(),
  source: TripSource,
});
export type BaseLegs = z.infer<typeof BaseLegs>;

export const chargesBaseLegs = (terms: TariffTerms | null): terms is TariffTerms =>
  terms?.chargesFromBase === true || terms?.chargesBackToBase === true;

export interface Ends {
  base: Point;
  pickup: Point;
  destination: Point;
}

/** The way from the base and the way back, each null if it is not charged. Out and back already returns to the pickup. */
export const chargedLegs = (terms: TariffTerms, { base, pickup, destination }: Ends): (Point[] | null)[] => [
  terms.chargesFromBase ? [base, pickup] : null,
  terms.chargesBackToBase ? [terms.distanceBasis === 'out_and_back' ? pickup : destination, base] : null,
];

/** From the trips of `chargedLegs`. */
export const baseLegsOf = ({ lat, lng }: Point, trips: (Trip | null)[]): BaseLegs => ({
  base: { lat, lng },
  fromBaseKm: trips[0]?.distanceKm ?? 0,
  backToBaseKm: trips[1]?.distanceKm ?? 0,
  source: trips.some((trip) => trip?.source === 'estimate') ? 'estimate' : 'roads',
});

/** With no router, for pricing many providers at once. */
export const estimateBaseLegs = (terms: TariffTerms | null, ends: Ends): BaseLegs | null =>
  chargesBaseLegs(terms)
    ? baseLegsOf(
        ends.base,
        chargedLegs(terms, ends).map((leg) => leg && estimateTrip(leg)),
      )
    : null;
