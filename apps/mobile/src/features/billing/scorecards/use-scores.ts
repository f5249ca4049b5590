import type { Score } from '@taxi/domain/api/scorecards';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { useSecondsText } from '../overview/use-measures';

export interface ScoreColumn {
  title: string;
  /** What it is sorted by. */
  figureOf: (score: Score) => number | null;
  textOf: (score: Score) => string;
  /** The counts behind a share. */
  detailOf?: (score: Score) => string;
}

/** The figures that providers are compared by, and those that only a provider's own card adds. */
export function useScores(): { compared: ScoreColumn[]; more: ScoreColumn[] } {
  const { t } = useTranslation('billing', { keyPrefix: 'scorecards' });
  const { euros, km, number, percent } = useFormat();
  const seconds = useSecondsText();

  const column = (
    key: Exclude<keyof Score, 'arrived' | 'fareEur'>,
    format: (value: number) => string = number,
    figureOf = (score: Score) => score[key],
  ): ScoreColumn => ({
    title: t(key),
    figureOf,
    textOf(score) {
      const value = figureOf(score);
      return value === null ? '—' : format(value);
    },
  });
  const share = (key: 'answered' | 'onTime', whole: 'offered' | 'arrived'): ScoreColumn => ({
    ...column(key, percent, (score) => (score[whole] > 0 ? score[key] / score[whole] : null)),
    detailOf: (score) => t('outOf', { part: number(score[key]), whole: number(score[whole]) }),
  });

  return {
    compared: [
      column('offered'),
      share('answered', 'offered'),
      column('rejected'),
      column('ignored'),
      column('acceptSeconds', seconds),
      share('onTime', 'arrived'),
      column('dropped'),
      column('disputes'),
      column('costPerKmEur', euros),
    ],
    more: [column('rides'), column('distanceKm', km), column('calledOff')],
  };
}
