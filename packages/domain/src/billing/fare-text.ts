import type { Language } from '../common/fields';
import type { FareQuote } from './fare';
import { PRINT_FORMAT } from './print-format';

const en = {
  start: 'Starting charge',
  band: { day: 'Day rate', night: 'Night rate', weekend: 'Weekend rate', holiday: 'Holiday rate' },
  outAndBack: 'out and back',
  waiting: 'Waiting',
  free: (minutes: number) => `after ${minutes} free`,
  minimum: 'Up to the minimum',
};

const es: typeof en = {
  start: 'Bajada de bandera',
  band: {
    day: 'Tarifa diurna',
    night: 'Tarifa nocturna',
    weekend: 'Tarifa de fin de semana',
    holiday: 'Tarifa de festivo',
  },
  outAndBack: 'ida y vuelta',
  waiting: 'Espera',
  free: (minutes) => `tras ${minutes} de cortesía`,
  minimum: 'Hasta el mínimo',
};

export interface FarePart {
  label: string;
  /** How the amount comes about, such as `60 km × €1.60`. */
  working: string;
  amountEur: number;
}

/** The parts of a fare in words, for the screen and for paper. They add up to `quote.fareEur`. */
export function describeFare(quote: FareQuote, language: Language): FarePart[] {
  const words = { en, es }[language];
  const { euros, rate, km } = PRINT_FORMAT[language];
  const { terms } = quote;
  const back = terms.distanceBasis === 'out_and_back' ? ` × 2 (${words.outAndBack})` : '';
  const free = terms.freeWaitingMin > 0 ? ` (${words.free(terms.freeWaitingMin)})` : '';

  const distance = {
    label: words.band[quote.band],
    working: `${km(quote.distanceKm)}${back} × ${rate(quote.rateEur)}`,
    amountEur: quote.distanceEur,
  };
  return [
    { label: words.start, working: '', amountEur: terms.startEur },
    distance,
    {
      label: words.waiting,
      working: `${quote.chargedWaitingMin} min${free} × ${euros(terms.waitingRateEur)}/h`,
      amountEur: quote.waitingEur,
    },
    { label: words.minimum, working: euros(terms.minimumEur), amountEur: quote.topUpEur },
  ].filter((part) => part === distance || part.amountEur > 0);
}
