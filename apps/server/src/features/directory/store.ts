import { fieldError } from '@taxi/domain/common/field-errors';
import { requirePhone } from '@taxi/domain/common/phone';
import { badFields, Refusal } from '@taxi/domain/common/refusals';
import type { Instant } from '@taxi/domain/common/time';
import { timeZoneAt } from '@taxi/domain/common/zones';
import {
  BLANK_PROFILE,
  BLANK_PROVIDER,
  DEFAULT_RADIUS_KM,
  MAX_PROVIDERS,
  type NewProvider,
  type OwnProfile,
  type ProviderChanges,
  type ProviderDetails,
  type ProviderProfile,
  type Provider,
  type Standing,
} from '@taxi/domain/directory/provider';
import { DEFAULT_TIME_ZONE } from '@taxi/domain/orgs/model';
import type { Organisations } from '../../core/organisations';
import { bulkWrite } from '../../db/bulk-write';
import { asColumns, snakeCase } from '../../db/columns';
import type { Transaction } from '../../db/database';
import { newCode, newId } from '../../runtime/secrets';

/** A base has both coordinates and a radius, or none of them. */
export function withWholeArea<P extends ProviderProfile>(profile: P): P {
  const { baseLat, baseLng, radiusKm } = profile;
  if ((baseLat === null) !== (baseLng === null))
    throw badFields(fieldError(baseLat === null ? 'baseLat' : 'baseLng', 'required'));
  if (baseLat === 0 && baseLng === 0) throw badFields(fieldError('baseLat', 'no_place'));
  return { ...profile, radiusKm: baseLat === null ? null : (radiusKm ?? DEFAULT_RADIUS_KM) };
}

export function changed<P extends ProviderDetails>(provider: P, changes: ProviderChanges): P {
  if (changes.phone) requirePhone('phone', changes.phone);
  return withWholeArea({ ...provider, ...changes });
}

export const detailsOf = (provider: NewProvider): ProviderDetails => changed(BLANK_PROVIDER, provider);

export const zoneOf = ({ baseLat: lat, baseLng: lng }: ProviderProfile) =>
  (lat === null || lng === null ? null : timeZoneAt({ lat, lng })) ?? DEFAULT_TIME_ZONE;

export function requireRoom(providers: number): void {
  if (providers > MAX_PROVIDERS)
    throw new Refusal('limit_reached', { detail: `A directory holds at most ${MAX_PROVIDERS} providers.` });
}

export async function countProviders(tx: Transaction, companyId: string): Promise<number> {
  const [links] = await tx.prepared<{ count: number }>(
    'select count(*)::int from provider_links where assistance_org_id = $1 and active',
    [companyId],
  );
  return links?.count ?? 0;
}

/** Lists providers with no account, and answers with their ids. The caller holds the company's lock. */
export async function addProviders(
  tx: Transaction,
  companyId: string,
  providers: ProviderDetails[],
  now: Instant,
): Promise<string[]> {
  requireRoom((await countProviders(tx, companyId)) + providers.length);

  const added = providers.map((provider) => ({ ...provider, id: newId() }));
  await bulkWrite(
    tx,
    added.map(({ id, name, taxId, phone, preference, paused, ...profile }) => ({
      organisations: [
        {
          id,
          type: 'provider',
          name,
          taxId,
          phone,
          timeZone: zoneOf(profile),
          linkCode: newCode(),
          areaLat: profile.baseLat,
          areaLng: profile.baseLng,
          listedBy: companyId,
          createdAt: now,
        },
      ],
      providerProfiles: [{ ...profile, providerOrgId: id, closedUntil: null }],
      providerLinks: [{ assistanceOrgId: companyId, providerOrgId: id, active: true, preference, paused }],
    })),
  );
  return added.map(({ id }) => id);
}

export async function saveProfile({ sql }: Transaction, providerOrgId: string, profile: OwnProfile) {
  // The driver would send a list as an SQL array.
  const row = { ...profile, hours: JSON.stringify(profile.hours) as never };
  await sql
    .insertInto('providerProfiles')
    .values({ ...row, providerOrgId })
    .onConflict((conflict) => conflict.column('providerOrgId').doUpdateSet(row))
    .execute();
}

const PROFILE_COLUMNS = Object.keys(BLANK_PROFILE).map(snakeCase);

// Through `listed`, so that a record claimed in the meantime is left to its provider.
const UPDATE_LISTED = `with listed as (
    update organisations org set name = given.name, tax_id = given.tax_id, phone = given.phone, time_zone = given.time_zone
    from json_populate_recordset(null::organisations, $2) given where org.id = given.id and org.listed_by = $1 returning org.id
  ), profiles as (
    update provider_profiles profile set ${PROFILE_COLUMNS.map((column) => `${column} = given.${column}`).join(', ')}
    from json_populate_recordset(null::provider_profiles, $2) given
    where profile.provider_org_id = given.provider_org_id and given.provider_org_id = any (array(select id from listed))
  )
  update provider_links link set paused = given.paused, preference = given.preference
  from json_populate_recordset(null::provider_links, $2) given
  where link.assistance_org_id = $1 and link.provider_org_id = given.provider_org_id
    and given.provider_org_id = any (array(select id from listed))`;

/** Stores everything about providers that have no account. */
export async function saveListed(
  tx: Transaction,
  organisations: Organisations,
  companyId: string,
  providers: Provider[],
) {
  const rows = providers.map((provider) => ({
    ...provider,
    id: provider.providerOrgId,
    timeZone: zoneOf(provider),
  }));
  await tx.prepared(UPDATE_LISTED, [
    companyId,
    JSON.stringify(rows.map((row) => asColumns(row, { keepNulls: false }))),
  ]);
  await organisations.invalidate(tx, ...rows.map(({ id }) => id));
}

export async function saveStanding(
  { sql }: Transaction,
  assistanceOrgId: string,
  providerOrgId: string,
  { preference, paused }: Standing,
) {
  await sql
    .updateTable('providerLinks')
    .set({ preference, paused })
    .where((row) => row.and({ assistanceOrgId, providerOrgId }))
    .execute();
}
