import { z } from 'zod';
import { Day, Holiday } from '../billing/tariff';
import { endpoint } from './endpoint';

/** Spain's regions, by their ISO 3166-2 codes. */
export const REGIONS = {
  AN: 'Andalucía',
  AR: 'Aragón',
  AS: 'Asturias',
  CN: 'Canarias',
  CB: 'Cantabria',
  CM: 'Castilla-La Mancha',
  CL: 'Castilla y León',
  CT: 'Cataluña',
  CE: 'Ceuta',
  VC: 'Comunitat Valenciana',
  EX: 'Extremadura',
  GA: 'Galicia',
  IB: 'Illes Balears',
  RI: 'La Rioja',
  MD: 'Madrid',
  ML: 'Melilla',
  MC: 'Murcia',
  NC: 'Navarra',
  PV: 'País Vasco',
};
export const Region = z.enum(Object.keys(REGIONS) as (keyof typeof REGIONS)[]);
export type Region = z.infer<typeof Region>;

export const holidaysApi = {
  ofRegion: endpoint({
    method: 'GET',
    path: '/holidays',
    summary: "A Spanish region's usual public holidays, as a tariff lists them",
    permission: 'office',
    query: z.object({
      region: Region,
      from: Day.describe('Days that move are given from here to the end of the next year.'),
    }),
    response: z.array(Holiday),
  }),
};
