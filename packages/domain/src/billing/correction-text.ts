import type { Language } from '../common/fields';
import { PRINT_FORMAT } from './print-format';
import type { StatementLine } from './statement';

const WORDS = {
  en: {
    fareEur: 'Fare',
    collectedEur: 'Paid by the client',
    tollsEur: 'Tolls',
    distanceKm: 'Distance',
    waitingMin: 'Waiting',
    credited: 'Already credited',
    creditRestored: 'Credit that applies again',
  },
  es: {
    fareEur: 'Importe',
    collectedEur: 'Pagado por el cliente',
    tollsEur: 'Peajes',
    distanceKm: 'Distancia',
    waitingMin: 'Espera',
    credited: 'Ya abonado',
    creditRestored: 'Abono que vuelve a aplicarse',
  },
};

/** What a correction changed, for the screen and for paper. Empty for any other line. */
export function describeCorrection(
  { changes, alreadyCreditedEur: credited }: Pick<StatementLine, 'changes' | 'alreadyCreditedEur'>,
  language: Language,
): string {
  const words = WORDS[language];
  const { euros, km } = PRINT_FORMAT[language];
  const formats = {
    fareEur: euros,
    collectedEur: euros,
    tollsEur: euros,
    distanceKm: km,
    waitingMin: (min: number) => `${min} min`,
  };
  const parts = changes.map(({ field, from, to }) => {
    const values = [from, to].map((value) => (value === null ? '—' : formats[field](value)));
    return `${words[field]}: ${values.join(' → ')}`;
  });
  if (credited !== 0)
    parts.push(`${credited > 0 ? words.credited : words.creditRestored}: ${euros(Math.abs(credited))}`);
  return parts.join(' · ');
}
