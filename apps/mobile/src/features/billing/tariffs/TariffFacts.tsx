import { PRINT_FORMAT } from '@taxi/domain/billing/print-format';
import type { TariffTerms } from '@taxi/domain/billing/tariff';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useLayout } from '@/ui';
import { FactGrid } from '../FactGrid';
import { useCalendar } from '@/i18n/use-calendar';
import { useLanguage } from '@/i18n/use-language';

export function TariffFacts({ terms }: { terms: TariffTerms }) {
  const { t } = useTranslation('billing');
  const { euros, number } = useFormat();
  const { rate } = PRINT_FORMAT[useLanguage()];
  const calendar = useCalendar();
  const list = (items: string[]) => items.join(', ') || '—';
  const hasNight = terms.nightFrom !== terms.nightTo;
  return (
    <FactGrid
      columns={useLayout().isWide ? 4 : 2}
      facts={[
        [t('tariffs.dayRateEur'), `${rate(terms.dayRateEur)}/km`],
        [t('tariffs.nightRateEur'), `${rate(terms.nightRateEur)}/km`],
        [t('tariffs.startEur'), euros(terms.startEur)],
        [t('tariffs.minimumEur'), euros(terms.minimumEur)],
        [t('tariffs.waitingRateEur'), `${euros(terms.waitingRateEur)}/h`],
        [t('tariffs.freeWaitingMin'), `${terms.freeWaitingMin} min`],
        [t('tariffs.distanceBasis'), t(`tariffs.basis.${terms.distanceBasis}`)],
        [t('tariffs.noShowFeeEur'), euros(terms.noShowFeeEur)],
        [t('tariffs.nightHours'), hasNight ? `${terms.nightFrom}–${terms.nightTo}` : '—'],
        [t('tariffs.weekendDays'), list(terms.weekendDays.map(calendar.weekday))],
        [t('tariffs.holidays'), list(terms.holidays.map(calendar.holiday))],
        [t('tariffs.vatPercent'), `${number(terms.vatPercent)} %`],
      ]}
    />
  );
}
