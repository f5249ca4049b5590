import { type NewTariff, type Tariff, tariffInForce, type TariffTerms } from '@taxi/domain/billing/tariff';
import { type Instant, wallClock } from '@taxi/domain/common/time';
import type { Executor } from '../../db/database';
import type { Tables } from '../../db/tables';
import { newId } from '../../runtime/secrets';
import './tables';

const SELECT_CANDIDATES = `select assistance_org_id as "assistanceOrgId", starts_on as "startsOn", terms, time_zone as "timeZone"
  from tariffs join organisations on organisations.id = provider_org_id
  where provider_org_id = $1 and (assistance_org_id is null or assistance_org_id = $2)`;

/** The terms for a job scheduled at that time; null when the provider has set none that apply. */
export async function tariffFor(
  executor: Executor,
  providerOrgId: string,
  assistanceOrgId: string | null,
  at: Instant,
): Promise<TariffTerms | null> {
  const candidates = await executor.prepared<Tables['tariffs'] & { timeZone: string }>(SELECT_CANDIDATES, [
    providerOrgId,
    assistanceOrgId,
  ]);
  const timeZone = candidates[0]?.timeZone;
  if (timeZone === undefined) return null;
  return tariffInForce(candidates, assistanceOrgId, wallClock(at, timeZone).date)?.terms ?? null;
}

export const tariffOf = ({ terms, customerId: _unused, ...row }: Tables['tariffs']): Tariff => ({
  ...row,
  ...terms,
});

/** Replaces the tariff for the same company and day, if there is one. */
export async function saveTariff(
  { sql }: Executor,
  providerOrgId: string,
  tariff: NewTariff,
): Promise<Tariff> {
  const { assistanceOrgId, startsOn, ...terms } = tariff;
  const row = await sql
    .insertInto('tariffs')
    .values({ id: newId(), providerOrgId, assistanceOrgId, startsOn, terms })
    .onConflict((conflict) => conflict.constraint('tariffs_one_a_day').doUpdateSet({ terms }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return tariffOf(row);
}
