import { payerOf } from '@taxi/domain/billing/charge';
import { type NewTariff, type Tariff, tariffInForce, type TariffTerms } from '@taxi/domain/billing/tariff';
import { type Instant, wallClock } from '@taxi/domain/common/time';
import type { Amendment } from '../../core/jobs/store';
import type { Executor } from '../../db/database';
import type { Tables } from '../../db/tables';
import { newId } from '../../runtime/secrets';
import './tables';

const SELECT_CANDIDATES = `select assistance_org_id as "assistanceOrgId", customer_id as "customerId", starts_on as "startsOn", terms, time_zone as "timeZone"
  from tariffs join organisations on organisations.id = provider_org_id
  where provider_org_id = $1 and coalesce(assistance_org_id, customer_id, $1) in ($1, $2)`;

/** The terms for a job scheduled at that time; null when the provider has set none that apply. */
export async function tariffFor(
  executor: Executor,
  providerOrgId: string,
  payerId: string | null,
  at: Instant,
): Promise<TariffTerms | null> {
  const candidates = await executor.prepared<Tables['tariffs'] & { timeZone: string }>(SELECT_CANDIDATES, [
    providerOrgId,
    payerId,
  ]);
  const timeZone = candidates[0]?.timeZone;
  if (timeZone === undefined) return null;
  return tariffInForce(candidates, payerId, wallClock(at, timeZone).date)?.terms ?? null;
}

/** A job that moves to another day takes the prices of that day. */
export const repriceMovedJob: Amendment = ({ before, after, patch }, executor) => {
  if (!before || !patch?.scheduledAt) return undefined;
  const [from, to] = [before, after].map(({ scheduledAt }) => wallClock(scheduledAt, after.timeZone).date);
  if (from === to) return undefined;
  return tariffFor(executor, after.providerOrgId, payerOf(after), after.scheduledAt).then((tariff) => ({
    tariff,
  }));
};

export const tariffOf = ({ terms, ...row }: Tables['tariffs']): Tariff => ({
  ...row,
  ...terms,
});

/** Replaces the tariff for the same payer and day, if there is one. */
export async function saveTariff(
  { sql }: Executor,
  providerOrgId: string,
  tariff: NewTariff,
): Promise<Tariff> {
  const { assistanceOrgId, customerId, startsOn, ...terms } = tariff;
  const row = await sql
    .insertInto('tariffs')
    .values({ id: newId(), providerOrgId, assistanceOrgId, customerId, startsOn, terms })
    .onConflict((conflict) => conflict.constraint('tariffs_one_a_day').doUpdateSet({ terms }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return tariffOf(row);
}
