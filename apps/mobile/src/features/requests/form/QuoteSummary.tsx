import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { capExcess } from '@taxi/domain/billing/checks';
import { reroutedJob } from '@taxi/domain/billing/rerouted';
import { splitFare } from '@taxi/domain/billing/split';
import { fixedPriceAfter } from '@taxi/domain/jobs/changes/price';
import type { Job } from '@taxi/domain/jobs/model';
import { expectedFareEur } from '@taxi/domain/roads/quote';
import { typedNumber } from '@taxi/domain/common/typed-number';
import { useFormat } from '@/i18n/use-format';
import { ClientsPart } from '@/parts/job/ClientsPart';
import { useTripText } from '@/parts/roads/TripMarks';
import { useMember } from '@/sync';
import { Banner, Column, Row, Text } from '@/ui';
import { useProviderChoice } from './provider-choice';
import { useQuote } from './use-quote';
import type { RequestControl } from './values';

const TypedCap = typedNumber(z.number().nullable(), null).catch(null);

/** What the trip comes to, above the button that orders it. An edited job is priced by its own tariff. */
export function QuoteSummary({ control, job }: { control: RequestControl; job?: Job }) {
  const { t } = useTranslation(['roads', 'billing']);
  const { euros, km } = useFormat();
  const tripText = useTripText();
  const { quote, request, isStale, isLoading } = useQuote(control);
  const providerOrgId = useProviderChoice(control).chosen?.providerOrgId;
  const { orgId } = useMember();
  const [typedEur, typedKm] = useWatch({
    control,
    name: ['capEur', 'capKm'],
  });
  const typedPriceEur = TypedCap.parse(useWatch({ control, name: 'fixedPriceEur' }));
  if (isLoading) return <Text color="textMuted">{t('calculating')}</Text>;
  if (!quote || !request) return null;

  const offer = quote.providers.find((provider) => provider.providerOrgId === (providerOrgId ?? orgId));
  const { stops: _stops, scheduledAt, ...edited } = request;
  const byTariff = job
    ? expectedFareEur(
        reroutedJob(job, { ...edited, scheduledAt: scheduledAt ?? job.scheduledAt }, quote),
        quote,
      )
    : (offer?.fareEur ?? null);
  const priceLapses = job && job.fixedPriceEur !== fixedPriceAfter(job, request);
  const fixedPriceEur = priceLapses ? null : typedPriceEur;
  const fareEur = fixedPriceEur ?? byTariff;
  const cap = { capEur: TypedCap.parse(typedEur), capKm: TypedCap.parse(typedKm) };
  const excess = capExcess(cap, { fareEur: fareEur ?? 0, distanceKm: quote.distanceKm });
  const split = splitFare(
    { ...cap, splitsAtCap: job?.splitsAtCap ?? true },
    { fareEur: fareEur ?? 0, distanceKm: quote.distanceKm },
  );
  const overCap = (over: number | null, limit: number | null, unit: typeof km) =>
    over !== null &&
    limit !== null && (
      <Banner tone="warning" message={t('overCap', { cap: unit(limit), excess: unit(over) })} />
    );
  const color = isStale ? 'textMuted' : 'text';

  return (
    <Column gap="xs" testID="quote" aria-live="polite" aria-busy={isStale}>
      <Row wrap justify="space-between" align="baseline">
        <Text variant="heading" color={color}>
          {tripText(quote)}
        </Text>
        <Text variant={fareEur === null ? 'small' : 'heading'} color={fareEur === null ? 'textMuted' : color}>
          {fareEur === null
            ? (job ?? offer) && t('noTariff')
            : fixedPriceEur === null
              ? t('fare', { fare: euros(fareEur) })
              : t('billing:price.fixedAt', { price: euros(fareEur) })}
        </Text>
      </Row>
      <Text variant="small" color="textMuted">
        {[t(`source.${quote.source}`), quote.hasToll && t('tolls')].filter(Boolean).join(' · ')}
      </Text>
      {split.clientEur > 0 ? (
        <ClientsPart split={split} />
      ) : (
        overCap(excess.eur, cap.capEur, euros) || overCap(excess.km, cap.capKm, km)
      )}
    </Column>
  );
}
