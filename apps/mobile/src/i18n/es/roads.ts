import type { roads as english } from '../en/roads';
import type { Translation } from '../translation';

export const roads: Translation<typeof english> = {
  trip: { roads: '{{distance}} · {{duration}}', estimate: 'Unos {{distance}} · {{duration}}' },
  source: { roads: 'Por carretera', estimate: 'Estimado a partir de la línea recta' },
  tolls: 'Con peajes',
  fare: 'Unos {{fare}}',
  noTariff: 'Sin tarifa',
  calculating: 'Calculando el trayecto…',
  overCap: 'Supera el límite de {{cap}} en unos {{excess}}.',
  arrival: {
    pickup: 'Llega a la recogida hacia las {{time}}',
    destination: 'Llega al destino hacia las {{time}}',
  },
  left: { roads: 'faltan {{distance}} por carretera', estimate: 'faltan unos {{distance}}, estimados' },
  expected: 'Previsto a las {{time}}',
  willBeLate: 'Llegará tarde: {{time}}',
  byRoad: '{{duration}} por carretera',
  offered: 'Sin medida del GPS. Por carretera son {{distance}}.',
};
