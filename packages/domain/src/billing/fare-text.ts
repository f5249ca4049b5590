import type { Language } from '../common/fields';
import type { FareQuote } from './fare';
import { PRINT_FORMAT } from './print-format';

const en = {
  start: 'Starting charge',
  band: { day: 'Day rate', night: 'Night rate', weekend: 'Weekend rate', holiday: 'Holiday rate' },
  outAndBack: 'out and back',
  fromBase: 'From the base',
  backToBase: 'Back to the base',
  estimated: 'estimated',
  waiting: 'Waiting',
  blocks: (minutes: number) => `in blocks of ${minutes}`,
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
  fromBase: 'Desde la base',
  backToBase: 'Regreso a la base',
  estimated: 'estimados',
  waiting: 'Espera',
  blocks: (minutes) => `en fracciones de ${minutes}`,
  free: (minutes) => `tras ${minutes} de cortesía`,
  minimum: 'Hasta el mínimo',
};

export interface FarePart {
  label: string;
  /** How the amount comes about, such as `60 km × €1.60`. */
  working: string;
  amountEur: number;
}

function inBrackets(...remarks: (string | false)[]): string {
  const said = remarks.filter(Boolean).join(', ');
  return said && ` (${said})`;
}

/** The parts of a fare in words, for the screen and for paper. They add up to `quote.fareEur`. */
export function describeFare(quote: FareQuote, language: Language): FarePart[] {
  const words = { en, es }[language];
  const { euros, rate, km } = PRINT_FORMAT[language];
  const { terms, prices, baseLegs } = quote;
  const { freeWaitingMin, waitingBlockMin = 1 } = terms;
  const back = terms.distanceBasis === 'out_and_back' ? ` × 2 (${words.outAndBack})` : '';
  const counted = inBrackets(
    freeWaitingMin > 0 && words.free(freeWaitingMin),
    waitingBlockMin > 1 && words.blocks(waitingBlockMin),
  );
  const emptyLeg = (legKm = 0) =>
    `${km(legKm)}${inBrackets(baseLegs?.source === 'estimate' && words.estimated)} × ${rate(prices.rateEur)}`;

  const distance = {
    label: words.band[quote.band],
    working: `${km(quote.distanceKm)}${back} × ${rate(prices.rateEur)}`,
    amountEur: quote.distanceEur,
  };
  return [
    { label: words.start, working: '', amountEur: prices.startEur },
    { label: words.fromBase, working: emptyLeg(baseLegs?.fromBaseKm), amountEur: quote.fromBaseEur },
    distance,
    { label: words.backToBase, working: emptyLeg(baseLegs?.backToBaseKm), amountEur: quote.backToBaseEur },
    {
      label: words.waiting,
      working: `${quote.chargedWaitingMin} min${counted} × ${euros(prices.waitingRateEur)}/h`,
      amountEur: quote.waitingEur,
    },
    { label: words.minimum, working: euros(prices.minimumEur), amountEur: quote.topUpEur },
    ...quote.supplements.map(({ name, amountEur }) => ({ label: name, working: '', amountEur })),
  ].filter((part) => part === distance || part.amountEur > 0);
}
