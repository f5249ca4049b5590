import { payerOf } from '@taxi/domain/billing/charge';
import { type NewTariff, type Tariff, type TariffTerms } from '@taxi/domain/billing/tariff';
import { type Instant, wallClock } from '@taxi/domain/common/time';
import type { Amendment } from '../../core/jobs/store';
import { asColumns } from '../../db/columns';
import type { Executor } from '../../db/database';
import type { Tables } from '../../db/tables';
import { newId } from '../../runtime/secrets';
import './tables';

// One JSON value, since the embedded database's driver is slow at many rows.
const SELECT_IN_FORCE = `select json_object_agg(provider.id, case
    when exists (select from agreed_tariffs where provider_org_id = provider.id and assistance_org_id = $2)
    then (select terms from agreed_tariffs
      where provider_org_id = provider.id and assistance_org_id = $2 and starts_on <= provider.day
      order by starts_on desc limit 1)
    else (select terms from tariffs
      where provider_org_id = provider.id and starts_on <= provider.day
        and coalesce(assistance_org_id, customer_id, provider.id) in (provider.id, $2)
      order by coalesce(assistance_org_id, customer_id) nulls last, starts_on desc limit 1)
  end) as terms
  from (
    select id, ($3::timestamptz at time zone time_zone)::date as day from organisations where id = any($1::uuid[])
  ) as provider`;

type TermsByProvider = Record<string, TariffTerms | null>;

/** Each provider's terms for this payer's job at that time, in one read; null where none apply. */
export async function tariffsFor(
  executor: Executor,
  providerOrgIds: string[],
  payerId: string | null,
  at: Instant,
): Promise<Map<string, TariffTerms | null>> {
  const [row] = await executor.prepared<{ terms: TermsByProvider | null }>(SELECT_IN_FORCE, [
    providerOrgIds,
    payerId,
    at,
  ]);
  return new Map(Object.entries(row?.terms ?? {}));
}

export async function tariffFor(
  executor: Executor,
  providerOrgId: string,
  payerId: string | null,
  at: Instant,
): Promise<TariffTerms | null> {
  return (await tariffsFor(executor, [providerOrgId], payerId, at)).get(providerOrgId) ?? null;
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

/** Replaces any tariff for the same payer and day, under a new id, so that accepting one never agrees to the other. */
export async function saveTariff(
  { sql }: Executor,
  providerOrgId: string,
  tariff: NewTariff,
): Promise<Tariff> {
  const { assistanceOrgId, customerId, startsOn, ...terms } = tariff;
  await sql
    .deleteFrom('tariffs')
    .where((other) => other.and({ providerOrgId, assistanceOrgId, customerId, startsOn }))
    .execute();
  const row = { id: newId(), providerOrgId, assistanceOrgId, customerId, startsOn, terms };
  await sql.insertInto('tariffs').values(row).execute();
  return tariffOf(row);
}

// Through `listed_by`, so that a record claimed in the meantime is left to its provider.
const GIVEN = `with given as (
    select given.* from json_populate_recordset(null::tariffs, $2) given
    join organisations provider on provider.id = provider_org_id where listed_by = $1
  )`;
const SAVE_LISTED = [
  `${GIVEN} delete from tariffs old using given
    where (old.provider_org_id, old.assistance_org_id, old.starts_on) = (given.provider_org_id, $1, given.starts_on)`,
  `${GIVEN} insert into tariffs (id, provider_org_id, assistance_org_id, starts_on, terms)
    select id, provider_org_id, $1, starts_on, terms from given`,
];

export type ListedTariff = Pick<Tables['tariffs'], 'providerOrgId' | 'startsOn' | 'terms'>;

/** The same for many of a company's providers with no account. */
export async function saveListedTariffs(executor: Executor, companyId: string, tariffs: ListedTariff[]) {
  const rows = JSON.stringify(
    tariffs.map((tariff) => asColumns({ ...tariff, id: newId() }, { keepNulls: false })),
  );
  for (const statement of SAVE_LISTED) await executor.prepared(statement, [companyId, rows]);
}
