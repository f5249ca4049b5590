import { payerOf } from '@taxi/domain/billing/charge';
import { billedTo } from '@taxi/domain/billing/customer';
import { tariffInForce } from '@taxi/domain/billing/tariff';
import { type Instant, wallClock } from '@taxi/domain/common/time';
import { useCustomers, useOrganisationDay, useTariffs, useTariffsWith } from './queries';

/** The tariff that a phone-in job would take, for that customer and at that time, or today. */
export function usePhoneInPrices(customerId: string | null, at: Instant | null, enabled = true) {
  const { timeZone, today } = useOrganisationDay();
  const customer = useCustomers().data?.find(({ id }) => id === customerId);
  const [own, agreed] = [useTariffs(enabled), useTariffsWith(customer?.assistanceOrgId)];
  const tariffs = (customer?.assistanceOrgId ? agreed : own).data ?? [];
  const day = at ? wallClock(at, timeZone).date : today;
  return {
    timeZone,
    passengers: 1,
    baseLegs: null,
    tariff: tariffInForce(tariffs, customer ? payerOf(billedTo(customer)) : null, day) ?? null,
  };
}
