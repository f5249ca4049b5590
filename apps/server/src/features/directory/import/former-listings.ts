import type { Provider } from '@taxi/domain/directory/provider';
import type { Executor } from '../../../db/database';

type Listing = Pick<Provider, 'providerOrgId' | 'name' | 'phone' | 'taxId' | 'email' | 'baseLat' | 'baseLng'>;

const SELECT_MERGED = `select merged_into as "providerOrgId", name, phone, tax_id as "taxId", email,
    base_lat as "baseLat", base_lng as "baseLng"
  from merged_providers join organisations on id = record_id join provider_profiles on provider_org_id = record_id
  where listed_by = $1`;

/** Providers that have claimed a record, under that record's details, which the company's spreadsheet still has. */
export async function asFormerlyListed(
  executor: Executor,
  companyId: string,
  directory: Provider[],
): Promise<Provider[]> {
  const byId = new Map(directory.map((provider) => [provider.providerOrgId, provider]));
  return (await executor.prepared<Listing>(SELECT_MERGED, [companyId])).flatMap((listing) => {
    const provider = byId.get(listing.providerOrgId);
    return provider ? { ...provider, ...listing } : [];
  });
}
