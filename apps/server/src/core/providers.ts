import { BLANK_PROFILE, OwnProfile, type Provider } from '@taxi/domain/directory/provider';
import type { Executor } from '../db/database';
import { inSlices } from '../runtime/slices';

/** What the ranking needs of a provider, for a query over `PROVIDERS_OF_COMPANY`. Each reads the same as JSON. */
export const CAPACITY_COLUMNS = `link.provider_org_id as "providerOrgId", link.paused, link.preference,
  org.name, org.time_zone as "timeZone", coalesce(profile.hours, '[]') as hours,
  profile.base_lat as "baseLat", profile.base_lng as "baseLng", profile.radius_km as "radiusKm",
  to_char(profile.closed_until at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "closedUntil",
  case when org.listed_by is not null then profile.seats
    else greatest(profile.seats, (select max(seats) from vehicles where org_id = org.id and active)) end as seats,
  case when org.listed_by is not null then coalesce(profile.equipment, '{}')
    else array(select unnest(profile.equipment) union
               select unnest(equipment) from vehicles where org_id = org.id and active order by 1) end as equipment`;

const PROVIDER_COLUMNS = `${CAPACITY_COLUMNS}, org.tax_id as "taxId", org.phone, org.listed_by is null as "hasAccount",
  coalesce(profile.contact_name, '') as "contactName", coalesce(profile.email, '') as email,
  coalesce(profile.language, '${BLANK_PROFILE.language}') as language, coalesce(profile.base_label, '') as "baseLabel"`;

/** `$1` is the company. */
export const PROVIDERS_OF_COMPANY = `provider_links link
  join organisations org on org.id = link.provider_org_id and link.assistance_org_id = $1 and link.active
  left join provider_profiles profile on profile.provider_org_id = org.id`;

const READ_AT_ONCE = 500;
/** Not left to the database, whose collation may put Ávila after Zamora. */
export const BY_NAME = new Intl.Collator('es', { numeric: true });

/** By name. It is read in parts, so that other requests get a turn. */
export async function loadDirectory(executor: Executor, companyId: string): Promise<Provider[]> {
  const [links] = await executor.prepared<{ ids: string[] | null }>(
    'select json_agg(provider_org_id order by provider_org_id) as ids from provider_links where assistance_org_id = $1 and active',
    [companyId],
  );
  const directory: Provider[] = [];
  for await (const ids of inSlices(links?.ids ?? [], READ_AT_ONCE)) {
    const [part] = await executor.prepared<{ providers: Provider[] | null }>(
      `select json_agg(provider) as providers from (
        select ${PROVIDER_COLUMNS} from ${PROVIDERS_OF_COMPANY} where link.provider_org_id between $2 and $3
      ) provider`,
      [companyId, ids[0], ids.at(-1)],
    );
    directory.push(...(part?.providers ?? []));
  }
  return directory.sort(
    (a, b) => BY_NAME.compare(a.name, b.name) || (a.providerOrgId < b.providerOrgId ? -1 : 1),
  );
}

/** Undefined unless the provider is in that company's directory. */
export async function loadProvider(
  executor: Executor,
  companyId: string,
  providerOrgId: string,
): Promise<Provider | undefined> {
  const [provider] = await executor.prepared<Provider>(
    `select ${PROVIDER_COLUMNS} from ${PROVIDERS_OF_COMPANY} where org.id = $2`,
    [companyId, providerOrgId],
  );
  return provider;
}

/** A provider that has said nothing of itself has no row. */
export async function loadProfile({ sql }: Executor, providerOrgId: string): Promise<OwnProfile> {
  const profile = await sql
    .selectFrom('providerProfiles')
    .select(OwnProfile.keyof().options)
    .where('providerOrgId', '=', providerOrgId)
    .executeTakeFirst();
  return profile ?? { ...BLANK_PROFILE, closedUntil: null };
}
