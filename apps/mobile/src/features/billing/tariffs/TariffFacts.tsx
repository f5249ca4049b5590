import { PRINT_FORMAT } from '@taxi/domain/billing/print-format';
import type { TariffTerms } from '@taxi/domain/billing/tariff';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { Column, GhostFacts, GhostHeading, GhostText, makeStyles, Skeleton, useLayout } from '@/ui';
import { FactGrid } from '../FactGrid';
import { useCalendar } from '@/i18n/use-calendar';
import { useLanguage } from '@/i18n/use-language';

const useColumns = () => (useLayout().isDesk ? 4 : 2);

export function TariffFacts({ terms }: { terms: TariffTerms }) {
  const { t } = useTranslation('billing');
  const styles = useStyles();
  const { euros, number } = useFormat();
  const { rate } = PRINT_FORMAT[useLanguage()];
  const calendar = useCalendar();
  const list = (items: string[]) => items.join(', ') || '—';
  const hasNight = terms.nightFrom !== terms.nightTo;
  const columns = useColumns();
  // A day must not be parted from its month at the end of a line.
  const holidays = terms.holidays.map((day) => calendar.holiday(day).replaceAll(' ', '\u00a0'));
  return (
    <Column gap="lg">
      <Column style={styles.prices}>
        <FactGrid
          variant="title"
          columns={columns}
          facts={[
            [t('tariffs.dayRateEur'), `${rate(terms.dayRateEur)}/km`],
            [t('tariffs.nightRateEur'), `${rate(terms.nightRateEur)}/km`],
            [t('tariffs.startEur'), euros(terms.startEur)],
            [t('tariffs.minimumEur'), euros(terms.minimumEur)],
          ]}
        />
      </Column>
      <Column style={styles.terms}>
        <FactGrid
          columns={columns}
          facts={[
            [t('tariffs.waitingRateEur'), `${euros(terms.waitingRateEur)}/h`],
            [t('tariffs.freeWaitingMin'), `${terms.freeWaitingMin} min`],
            [t('tariffs.distanceBasis'), t(`tariffs.basis.${terms.distanceBasis}`)],
            [t('tariffs.noShowFeeEur'), euros(terms.noShowFeeEur)],
            [t('tariffs.nightHours'), hasNight ? `${terms.nightFrom}–${terms.nightTo}` : '—'],
            [t('tariffs.weekendDays'), list(terms.weekendDays.map(calendar.weekday))],
            [t('tariffs.holidays'), list(holidays)],
            [t('tariffs.vatPercent'), `${number(terms.vatPercent)} %`],
          ]}
        />
      </Column>
    </Column>
  );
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
