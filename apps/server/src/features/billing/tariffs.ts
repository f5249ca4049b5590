import type { TariffTerms } from '@taxi/domain/billing/tariff';
import type { Executor } from '../../db/database';

export function tariffFor(
  _executor: Executor,
  _providerOrgId: string,
  _assistanceOrgId: string | null,
  _at: string,
): Promise<TariffTerms | null> {
  return Promise.resolve(null);
}
