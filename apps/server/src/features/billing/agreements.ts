// A provider's own list prices a company's jobs until the provider first changes that list. What the company had
// is then copied to `agreed_tariffs`, which from then on only the company's acceptance writes to.
import { changesBetween, offeredTo } from '@taxi/domain/billing/agreement';
import { type Instant, wallClock } from '@taxi/domain/common/time';
import { lockOrganisation } from '../../core/organisations';
import { bulkWrite } from '../../db/bulk-write';
import type { Executor, Transaction } from '../../db/database';
import type { Tables } from '../../db/tables';
import { newId } from '../../runtime/secrets';
import { inSlices } from '../../runtime/slices';
import { columns } from './ledger-queries';

const COMPANIES_WITH_NO_COPY = `select assistance_org_id as id from provider_links as link
  where provider_org_id = $1 and not exists (
    select from agreed_tariffs where provider_org_id = $1 and assistance_org_id = link.assistance_org_id
  )`;

/** Call it before a provider changes its list, so that no company's prices change with it. */
export async function holdAgreedTariffs(tx: Transaction, providerOrgId: string): Promise<void> {
  await lockOrganisation(tx, providerOrgId);
  const tariffs = await tx.sql
    .selectFrom('tariffs')
    .selectAll()
    .where('providerOrgId', '=', providerOrgId)
    .execute();
  const companies = await tx.prepared<{ id: string }>(COMPANIES_WITH_NO_COPY, [providerOrgId]);
  const agreedTariffs = companies.flatMap(({ id: assistanceOrgId }) =>
    offeredTo(assistanceOrgId, tariffs).map(({ startsOn, terms }) => ({
      id: newId(),
      providerOrgId,
      assistanceOrgId,
      startsOn,
      terms,
    })),
  );
  await bulkWrite(tx, [{ agreedTariffs }]);
}

const listOf = (table: string, fields: string[], where: string) => `(
  select coalesce(json_agg(item), '[]') from (
    select ${columns(table, fields)} from ${table} where provider_org_id = provider.id and ${where}
  ) as item
)`;

const SELECT_PAIRS = `select json_agg(pair) as pairs from (
  select provider.id as "providerOrgId", provider.name as "providerName", provider.time_zone as "timeZone",
    company.id as "assistanceOrgId", company.name as "assistanceName",
    ${listOf('tariffs', ['id', 'assistanceOrgId', 'customerId', 'startsOn', 'terms'], 'coalesce(assistance_org_id, customer_id, company.id) = company.id')} as listed,
    ${listOf('agreed_tariffs', ['startsOn', 'terms'], 'assistance_org_id = company.id')} as agreed,
    array(
      select id from tariffs join declined_tariffs as declined on tariff_id = id
      where provider_org_id = provider.id and declined.assistance_org_id = company.id
    ) as "declinedIds"
  from json_to_recordset($1) as link ("providerOrgId" uuid, "assistanceOrgId" uuid)
    join organisations as provider on provider.id = link."providerOrgId"
    join organisations as company on company.id = link."assistanceOrgId"
) as pair`;

type Parties = Pick<Tables['agreedTariffs'], 'providerOrgId' | 'assistanceOrgId'>;

interface Pair extends Parties {
  providerName: string;
  assistanceName: string;
  timeZone: string;
  listed: Tables['tariffs'][];
  agreed: Tables['agreedTariffs'][];
  declinedIds: string[];
}

const changesOf = ({ listed, agreed, declinedIds, timeZone, ...firms }: Pair, now: Instant) =>
  changesBetween(offeredTo(firms.assistanceOrgId, listed), agreed, wallClock(now, timeZone).date).map(
    ({ tariff: { id, terms }, ...change }) => ({
      ...firms,
      ...change,
      tariffId: id,
      terms,
      declined: declinedIds.includes(id),
    }),
  );

export type OpenChange = ReturnType<typeof changesOf>[number];

/** The prices that are offered and not agreed, over the active links of a provider, of a company or of both. */
export async function loadChanges(
  executor: Executor,
  parties: Partial<Parties>,
  now: Instant,
): Promise<OpenChange[]> {
  const links = await executor.sql
    .selectFrom('providerLinks as link')
    .select(['providerOrgId', 'assistanceOrgId'])
    .where((link) => link.and({ ...parties, active: true }))
    .where((link) =>
      link.exists(
        link
          .selectFrom('agreedTariffs')
          .select('startsOn')
          .whereRef('providerOrgId', '=', 'link.providerOrgId')
          .whereRef('assistanceOrgId', '=', 'link.assistanceOrgId'),
      ),
    )
    .execute();
  const changes: OpenChange[] = [];
  for await (const slice of inSlices(links)) {
    const [row] = await executor.prepared<{ pairs: Pair[] }>(SELECT_PAIRS, [JSON.stringify(slice)]);
    for (const pair of row?.pairs ?? []) changes.push(...changesOf(pair, now));
  }
  return changes;
}

export async function agreeTo({ sql }: Transaction, change: OpenChange): Promise<void> {
  const { tariffId, providerOrgId, assistanceOrgId, startsOn, endsOn, terms } = change;
  await sql
    .deleteFrom('agreedTariffs')
    .where((row) => row.and({ providerOrgId, assistanceOrgId }))
    .where('startsOn', '>=', startsOn)
    .where('startsOn', '<', endsOn ?? 'infinity')
    .execute();
  await sql
    .insertInto('agreedTariffs')
    .values({ id: newId(), providerOrgId, assistanceOrgId, startsOn, terms })
    .execute();
  await sql
    .deleteFrom('declinedTariffs')
    .where((row) => row.and({ tariffId, assistanceOrgId }))
    .execute();
}
