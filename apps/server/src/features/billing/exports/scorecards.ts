import { Score, type Scorecard, type Scorecards } from '@taxi/domain/api/scorecards';
import type { Language } from '@taxi/domain/common/fields';
import { columnsOf, type Table } from './tables';
import { WORDS } from './words';

const TITLES: Record<Language, Record<keyof Score | 'table', string>> = {
  en: {
    table: 'Scorecards',
    offered: 'Requests',
    answered: 'Answered',
    rejected: 'Rejected',
    ignored: 'Ignored',
    acceptSeconds: 'Seconds to accept',
    arrived: 'Arrivals',
    onTime: 'On time',
    dropped: 'Cancelled by the provider',
    calledOff: 'Other cancellations',
    rides: 'Rides',
    disputes: 'Disputes',
    distanceKm: 'Km',
    fareEur: 'Fares',
    costPerKmEur: 'Cost per km',
  },
  es: {
    table: 'Rendimiento',
    offered: 'Solicitudes',
    answered: 'Respondidas',
    rejected: 'Rechazadas',
    ignored: 'Ignoradas',
    acceptSeconds: 'Segundos en aceptar',
    arrived: 'Llegadas',
    onTime: 'Puntuales',
    dropped: 'Canceladas por el proveedor',
    calledOff: 'Otras cancelaciones',
    rides: 'Viajes',
    disputes: 'Líneas reclamadas',
    distanceKm: 'Km',
    fareEur: 'Importes',
    costPerKmEur: 'Coste por km',
  },
};

export function scorecardsTable({ providers, totals }: Scorecards, language: Language): Table<Scorecard> {
  const [titles, words, column] = [TITLES[language], WORDS[language], columnsOf<Scorecard>()];
  const figure = (key: keyof Score) =>
    column(
      key.endsWith('Eur') ? 'money' : 'number',
      titles[key],
      Math.max(12, titles[key].length + 2),
      (card) => card[key],
      totals[key],
    );
  return {
    name: titles.table,
    rows: providers,
    columns: [
      column('text', words.provider, 30, ({ name }) => name, words.total),
      ...Score.keyof().options.map(figure),
    ],
  };
}
