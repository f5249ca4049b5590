import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { capExcess } from '@taxi/domain/billing/checks';
import { expectedPriceEur } from '@taxi/domain/billing/expected-split';
import type { Job } from '@taxi/domain/jobs/model';
import { tripOf } from '@taxi/domain/roads/quote';
import { useFormat } from '@/i18n/use-format';
import { Badge, Column, Row, Text } from '@/ui';
import { useTripText } from '../roads/TripMarks';

/** What a job would come to on another trip, beside what it comes to now and against its caps. */
export function NewPrice({ job, rerouted }: { job: Job; rerouted: Job }) {
  const { t } = useTranslation(['trips', 'roads']);
  const { euros, km } = useFormat();
  const tripText = useTripText();

  function priceOf(priced: Job) {
    const eur = expectedPriceEur(priced);
    return eur === null
      ? t('roads:noTariff')
      : t(priced.fixedPriceEur === null ? 'roads:fare' : 'price.fixed', { fare: euros(eur) });
  }

  const fareEur = expectedPriceEur(rerouted);
  const excess = capExcess(job, { fareEur: fareEur ?? 0, distanceKm: tripOf(rerouted).distanceKm });
  const against = (cap: number | null, over: number | null, unit: typeof km) =>
    cap !== null &&
    (over === null ? (
      <Badge tone="success" icon={Check} label={t('price.withinCap', { cap: unit(cap) })} />
    ) : (
      <Badge
        tone="danger"
        icon={TriangleAlert}
        label={t('price.overCap', { cap: unit(cap), excess: unit(over) })}
      />
    ));

  return (
    <Column gap="xs" testID="new-price" aria-live="polite">
      <Row wrap align="baseline">
        <Text variant="heading">{priceOf(rerouted)}</Text>
        <Text variant="small">{tripText(tripOf(rerouted))}</Text>
      </Row>
      <Row wrap gap="xs">
        {fareEur !== null && against(job.capEur, excess.eur, euros)}
        {against(job.capKm, excess.km, km)}
      </Row>
      {rerouted !== job && (
        <Text variant="small" color="textMuted">
          {t('price.was', { price: priceOf(job), trip: tripText(tripOf(job)) })}
        </Text>
      )}
    </Column>
  );
}
