import { toCents, toEuros } from '../common/money';
import type { Job } from '../jobs/model';

export const COVER_FIELDS = ['capEur', 'capKm', 'splitsAtCap'] as const;

/** How much of a ride the client's policy pays for. */
export type Cover = Pick<Job, (typeof COVER_FIELDS)[number]>;

export interface Split {
  companyEur: number;
  clientEur: number;
}

/** A private ride, of which nothing is billed. */
export const isPaidByClient = ({ capEur }: Pick<Cover, 'capEur'>): boolean => capEur === 0;

export const isCapped = ({ capEur, capKm, splitsAtCap }: Cover): boolean =>
  splitsAtCap && (capEur !== null || capKm !== null);

/** The company pays the share of the fare that its kilometres cover, up to its cap in euros. The client pays the rest. */
export function splitFare(
  cover: Cover,
  { fareEur, distanceKm }: { fareEur: number; distanceKm: number },
): Split {
  if (!isCapped(cover)) return { companyEur: fareEur, clientEur: 0 };
  const { capEur, capKm } = cover;
  const fare = toCents(fareEur);
  const share = capKm !== null && distanceKm > capKm ? Math.round((fare * capKm) / distanceKm) : fare;
  const covered = Math.min(share, toCents(capEur ?? fareEur));
  return { companyEur: toEuros(covered), clientEur: toEuros(fare - covered) };
}
