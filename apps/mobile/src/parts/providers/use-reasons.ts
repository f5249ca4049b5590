import { useTranslation } from 'react-i18next';
import { distanceKm } from '@taxi/domain/common/geo';
import { baseOf } from '@taxi/domain/directory/coverage';
import { type Demand, isObstacle, type Shortfall, shortfallsOf } from '@taxi/domain/directory/fit';
import type { Provider } from '@taxi/domain/directory/provider';
import type { ProviderQuote } from '@taxi/domain/directory/ranking';
import { useFormat } from '@/i18n/use-format';

/** What speaks for a provider and what stands in its way, in a few words. One that the ranking left out has no quote. */
export function useReasons() {
  const { t } = useTranslation('directory');
  const { duration, euros, km, percent } = useFormat();
  const inWords = (shortfall: Shortfall) => t(`shortfall.${shortfall}`);

  return (provider: Provider, demand: Demand | null, quote?: ProviderQuote) => {
    const { approachMin = null, fareEur = null, record } = quote ?? {};
    const shortfalls = quote?.shortfalls ?? (demand ? shortfallsOf(provider, demand) : []);
    const base = baseOf(provider);
    const facts = [
      provider.baseLabel,
      approachMin === null
        ? base &&
          demand &&
          t('reason.straight', { distance: km(Math.round(distanceKm(base, demand.pickup))) })
        : t('reason.away', { duration: duration(Math.max(1, approachMin)) }),
      fareEur !== null && euros(fareEur),
      provider.preference !== 'normal' && t(`preference.${provider.preference}`),
      record && t('reason.taken', { taken: record.taken, offered: record.offered }),
      record?.arrived && t('reason.onTime', { share: percent(record.onTime / record.arrived) }),
      ...shortfalls.filter((shortfall) => !isObstacle(shortfall)).map(inWords),
    ];
    return {
      facts: facts.filter(Boolean).join(' · '),
      obstacles: shortfalls.filter(isObstacle).map(inWords),
    };
  };
}
