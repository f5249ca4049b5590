import { useTranslation } from 'react-i18next';
import { EVERY_DAY, type OpenSpan } from '@taxi/domain/directory/hours';
import type { ProviderProfile } from '@taxi/domain/directory/provider';
import { useCalendar } from '@/i18n/use-calendar';
import { useFormat } from '@/i18n/use-format';

export const joined = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');

export function useProfileText() {
  const { t } = useTranslation(['directory', 'common', 'job']);
  const { weekday } = useCalendar();
  const { km } = useFormat();

  function daysText(given: number[]) {
    const days = EVERY_DAY.filter((day) => given.includes(day));
    const [first, last] = [Math.min(...days), Math.max(...days)];
    return days.length > 2 && last - first + 1 === days.length
      ? `${weekday(first)}–${weekday(last)}`
      : days.map(weekday).join(', ');
  }

  function spanText({ days, from, to }: OpenSpan) {
    const times = from === to && from === '00:00' ? t('hours.always') : `${from}–${to}`;
    return new Set(days).size === EVERY_DAY.length ? times : `${daysText(days)} ${times}`;
  }

  return {
    area: ({ baseLabel, radiusKm }: Pick<ProviderProfile, 'baseLabel' | 'radiusKm'>) =>
      radiusKm === null ? t('shortfall.no_area') : joined(baseLabel, km(radiusKm).replace(' ', '\u00a0')),
    hours: ({ hours }: ProviderProfile) => hours.map(spanText).join('; ') || t('hours.always'),
    car: ({ seats, equipment }: ProviderProfile) =>
      joined(
        seats !== null && t('common:seats', { count: seats }),
        ...equipment.map((item) => t(`job:need.${item}`)),
      ),
  };
}
