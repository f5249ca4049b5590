import type { Instant } from '@taxi/domain/common/time';
import { isLinked } from '../../core/organisations';
import type { Transaction } from '../../db/database';
import { type Handover, handOverTariffs, tariffFor } from '../billing';

// In each of these, $1 is the record and $2 the provider.
const COPY_LINK = `insert into provider_links (assistance_org_id, provider_org_id, active, paused, preference)
  select assistance_org_id, $2, true, paused, preference from provider_links where provider_org_id = $1
  on conflict (assistance_org_id, provider_org_id) do update
  set active = true, paused = excluded.paused, preference = excluded.preference where not provider_links.active`;

const MOVE_WAITS = `update link_escalations own set provider_org_id = $2 where provider_org_id = $1
  and not exists (select from link_escalations where provider_org_id = $2 and assistance_org_id = own.assistance_org_id)`;

const AREA = 'base_label, base_lat, base_lng, radius_km';
// With no area, the provider would drop out of the company's ranking.
const LEND_AREA = `insert into provider_profiles (provider_org_id, ${AREA})
  select $2, ${AREA} from provider_profiles where provider_org_id = $1
  on conflict (provider_org_id) do update set (${AREA}) = (${AREA.replace(/\w+/g, 'excluded.$&')})
  where provider_profiles.base_lat is null`;

/** Puts the provider in its record's place in the company's directory. Terms that the two already had stand. */
export async function mergeListing(tx: Transaction, handover: Handover, now: Instant): Promise<void> {
  const { companyId, from, to } = handover;
  const hasPrices = (await isLinked(tx, companyId, to)) && (await tariffFor(tx, to, companyId, now));
  if (!hasPrices) await handOverTariffs(tx, handover);

  for (const statement of [COPY_LINK, MOVE_WAITS, LEND_AREA]) await tx.prepared(statement, [from, to]);
  for (const table of ['linkEscalations', 'providerLinks', 'agreedTariffs', 'tariffs'] as const)
    await tx.sql.deleteFrom(table).where('providerOrgId', '=', from).execute();
  await tx.sql.insertInto('mergedProviders').values({ recordId: from, mergedInto: to }).execute();
}
