import { z } from 'zod';
import { Id } from '../common/fields';
import { Day, type Tariff, tariffInForce, TariffTerms } from './tariff';

/** Prices that a provider has set and a company has not agreed to. */
export const TariffChange = z.object({
  tariffId: Id,
  providerOrgId: Id,
  providerName: z.string(),
  assistanceOrgId: Id,
  assistanceName: z.string(),
  startsOn: Day.describe('When it would apply if accepted today, which is never in the past.'),
  terms: TariffTerms,
  agreedTerms: TariffTerms.nullable().describe('What prices that day until then.'),
  declined: z.boolean(),
});
export type TariffChange = z.infer<typeof TariffChange>;

export const MainPrices = TariffTerms.pick({ dayRateEur: true, nightRateEur: true, distanceBasis: true });

export const ProviderPrices = z.object({
  providerOrgId: Id,
  name: z.string(),
  hasAccount: z.boolean(),
  prices: MainPrices.nullable(),
});
export type ProviderPrices = z.infer<typeof ProviderPrices>;

export interface DatedTerms {
  startsOn: string;
  terms: TariffTerms;
}

type Listed = DatedTerms & Pick<Tariff, 'assistanceOrgId' | 'customerId'>;

const inOrder = <T extends DatedTerms>(schedule: readonly T[]) =>
  [...schedule].sort((a, b) => a.startsOn.localeCompare(b.startsOn));

/** Those of a provider's tariffs that would ever price this company's jobs, earliest first. */
export const offeredTo = <T extends Listed>(companyId: string, tariffs: readonly T[]): T[] =>
  inOrder(tariffs.filter((tariff) => tariffInForce(tariffs, companyId, tariff.startsOn) === tariff));

/**
 * Where, from today on, the offered prices are not the agreed ones. Accepting a change makes its terms the
 * agreed ones from `startsOn` until the day before `endsOn`.
 */
export function changesBetween<T extends DatedTerms>(
  offered: readonly T[],
  agreed: readonly DatedTerms[],
  today: string,
) {
  const history = inOrder(agreed);
  const agreedOn = (day: string) => history.findLast(({ startsOn }) => startsOn <= day)?.terms ?? null;
  return offered.flatMap((tariff, index) => {
    const from = tariff.startsOn > today ? tariff.startsOn : today;
    const endsOn = offered[index + 1]?.startsOn ?? null;
    const startsOn = [from, ...history.map((one) => one.startsOn)]
      .filter((day) => day >= from && (endsOn === null || day < endsOn))
      .find((day) => JSON.stringify(agreedOn(day)) !== JSON.stringify(tariff.terms));
    return startsOn === undefined ? [] : [{ tariff, startsOn, endsOn, agreedTerms: agreedOn(startsOn) }];
  });
}
