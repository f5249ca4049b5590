import { checkCompletion } from '@taxi/domain/billing/checks';
import { splitFare } from '@taxi/domain/billing/split';
import { tripWarnings } from '@taxi/domain/billing/trip-checks';
import type { Job } from '@taxi/domain/jobs/model';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { Banner, Column, Fact, Row } from '@/ui';
import { DeclaredFigures, WarningBadge } from './DeclaredFigures';
import { FactGrid } from './FactGrid';
import { FareSum } from '@/parts/job/FareSum';

/** A completed job's figures, the same for both sides. Nothing before completion. */
export function CompletionFigures({ job }: { job: Job }) {
  const { t } = useTranslation('billing');
  const { dateTime, duration, euros, km } = useFormat();
  const { completion } = job;
  if (!completion) return null;

  const { quote, excess, warnings } = checkCompletion(job, completion);
  const { companyEur, clientEur } = splitFare(job, completion);
  const capWarning = (over: number | null, cap: number | null, unit: typeof km) =>
    over !== null &&
    cap !== null && (
      <Banner tone="warning" message={t('figures.overCap', { excess: unit(over), cap: unit(cap) })} />
    );

  return (
    <Column gap="md">
      <DeclaredFigures
        {...completion}
        fixedPriceEur={job.fixedPriceEur}
        tariffFareEur={quote?.fareEur ?? null}
        warnings={warnings}
      />
      <Row wrap gap="xs">
        {tripWarnings(job, completion).map((warning) => (
          <WarningBadge key={warning} warning={warning} />
        ))}
      </Row>
      {capWarning(excess.eur, job.capEur, euros)}
      {capWarning(excess.km, job.capKm, km)}
      {clientEur > 0 && (
        <FactGrid
          variant="title"
          facts={[
            [t('price.paidByCompany'), euros(companyEur)],
            [t('price.paidByClient'), euros(clientEur)],
          ]}
        />
      )}
      {quote && <FareSum quote={quote} />}
      <FactGrid
        facts={[
          [t('figures.waiting'), duration(completion.waitingMin)],
          [t('figures.tolls'), euros(completion.tollsEur)],
          [t('figures.dropoff'), dateTime(completion.dropoffAt)],
          [t('figures.signedBy'), completion.signedBy],
        ]}
      />
      {!!completion.notes && <Fact label={t('figures.notes')}>{completion.notes}</Fact>}
    </Column>
  );
}
