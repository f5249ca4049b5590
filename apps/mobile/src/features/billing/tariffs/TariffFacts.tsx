import { PRINT_FORMAT } from '@taxi/domain/billing/print-format';
import type { Supplement, TariffTerms } from '@taxi/domain/billing/tariff';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { Column, GhostFacts, GhostHeading, GhostText, makeStyles, Skeleton, useLayout } from '@/ui';
import { FactGrid } from '../FactGrid';
import { useCalendar } from '@/i18n/use-calendar';
import { useLanguage } from '@/i18n/use-language';

const useColumns = () => (useLayout().isDesk ? 4 : 2);

type Facts = [label: string, value: string][];
type RareTerm =
  'nightStartEur' | 'nightMinimumEur' | 'nightWaitingRateEur' | 'waitingBlockMin' | 'weekendFrom';

/** Every term must be here, since a company accepts a change by the facts that differ. */
function useFactsOf() {
  const { t } = useTranslation('billing');
  const { euros, number } = useFormat();
  const { rate } = PRINT_FORMAT[useLanguage()];
  const calendar = useCalendar();
  const list = (items: string[]) => items.join(', ') || '—';
  // A day must not be parted from its month at the end of a line.
  const days = (holidays: string[]) =>
    list(holidays.map((day) => calendar.holiday(day).replaceAll(' ', '\u00a0')));

  function supplementFact({ name, amountEur, fromPassengers, nights }: Supplement): Facts[number] {
    const conditions = [
      fromPassengers && t('supplements.passengers', { least: fromPassengers }),
      nights && days(nights),
    ];
    return [`+ ${name}`, [euros(amountEur), ...conditions].filter(Boolean).join(' · ')];
  }

  /** Most tariffs have none of these. */
  function rareFacts(terms: TariffTerms): Facts {
    const fact = <Key extends RareTerm>(
      key: Key,
      format: (value: NonNullable<TariffTerms[Key]>) => string,
    ): Facts => (terms[key] === undefined ? [] : [[t(`tariffs.${key}`), format(terms[key])]]);
    return [
      ...fact('nightStartEur', euros),
      ...fact('nightMinimumEur', euros),
      ...fact('nightWaitingRateEur', (price) => `${euros(price)}/h`),
      ...fact('waitingBlockMin', (minutes) => `${minutes} min`),
      ...fact('weekendFrom', String),
      ...(terms.supplements ?? []).map(supplementFact),
    ];
  }

  return (terms: TariffTerms): { main: Facts; others: Facts } => {
    const legs = (['chargesFromBase', 'chargesBackToBase'] as const)
      .filter((leg) => terms[leg])
      .map((leg) => t(`tariffs.${leg}`));
    return {
      main: [
        [t('tariffs.dayRateEur'), `${rate(terms.dayRateEur)}/km`],
        [t('tariffs.nightRateEur'), `${rate(terms.nightRateEur)}/km`],
        [t('tariffs.startEur'), euros(terms.startEur)],
        [t('tariffs.minimumEur'), euros(terms.minimumEur)],
      ],
      others: [
        [t('tariffs.waitingRateEur'), `${euros(terms.waitingRateEur)}/h`],
        [t('tariffs.freeWaitingMin'), `${terms.freeWaitingMin} min`],
        [t('tariffs.distanceBasis'), [t(`tariffs.basis.${terms.distanceBasis}`), ...legs].join(' + ')],
        [t('tariffs.noShowFeeEur'), euros(terms.noShowFeeEur)],
        [
          t('tariffs.nightHours'),
          terms.nightFrom !== terms.nightTo ? `${terms.nightFrom}–${terms.nightTo}` : '—',
        ],
        [t('tariffs.weekendDays'), list(terms.weekendDays.map(calendar.weekday))],
        [t('tariffs.holidays'), days(terms.holidays)],
        [t('tariffs.vatPercent'), `${number(terms.vatPercent)} %`],
        ...rareFacts(terms),
      ],
    };
  };
}

export function TariffFacts({ terms }: { terms: TariffTerms }) {
  const styles = useStyles();
  const columns = useColumns();
  const { main, others } = useFactsOf()(terms);
  return (
    <Column gap="lg">
      <Column style={styles.prices}>
        <FactGrid variant="title" columns={columns} facts={main} />
      </Column>
      <Column style={styles.terms}>
        <FactGrid columns={columns} facts={others} />
      </Column>
    </Column>
  );
}

export function TariffDifferences({ from, to }: { from: TariffTerms | null; to: TariffTerms }) {
  const factsOf = useFactsOf();
  const byLabel = (terms: TariffTerms | null) => new Map(terms && Object.values(factsOf(terms)).flat());
  const [before, after] = [byLabel(from), byLabel(to)];
  const facts = [...new Set([...after.keys(), ...before.keys()])]
    .filter((label) => before.get(label) !== after.get(label))
    .map((label) => [label, `${before.get(label) ?? '—'} → ${after.get(label) ?? '—'}`] as const);
  return facts.length > 0 ? <FactGrid columns={1} facts={facts} /> : <TariffFacts terms={to} />;
}

export function TariffSkeleton() {
  const styles = useStyles();
  const columns = useColumns();
  return (
    <Skeleton gap="lg">
      <GhostHeading />
      <GhostText width={200} />
      <Column style={styles.prices}>
        <GhostFacts count={4} columns={columns} />
      </Column>
      <Column style={styles.terms}>
        <GhostFacts count={8} columns={columns} />
      </Column>
    </Skeleton>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => {
  const inset = size === 'phone' ? space.md : space.lg;
  return {
    prices: { padding: inset, backgroundColor: colors.sunken, borderRadius: radius },
    terms: { paddingHorizontal: inset },
  };
});
