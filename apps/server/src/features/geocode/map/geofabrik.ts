import { keyOf } from '@taxi/domain/addresses/text/tokens';

export const GEOFABRIK_URL = 'https://download.geofabrik.de';

const MAINLAND_AND_BALEARICS = 'europe/spain';
const CANARIES = 'africa/canary-islands';

/** Geofabrik's name for each region, with its provinces and its other names. */
const REGIONS: Record<string, string[]> = {
  andalucia: ['almeria', 'cadiz', 'cordoba', 'granada', 'huelva', 'jaen', 'malaga', 'sevilla', 'andalusia'],
  aragon: ['huesca', 'teruel', 'zaragoza'],
  asturias: ['principado de asturias'],
  cantabria: [],
  'castilla-la-mancha': ['albacete', 'ciudad real', 'cuenca', 'guadalajara', 'toledo'],
  'castilla-y-leon': [
    'avila',
    'burgos',
    'leon',
    'palencia',
    'salamanca',
    'segovia',
    'soria',
    'valladolid',
    'zamora',
  ],
  cataluna: ['barcelona', 'girona', 'lleida', 'tarragona', 'catalunya', 'catalonia'],
  ceuta: [],
  extremadura: ['badajoz', 'caceres'],
  galicia: ['a coruna', 'lugo', 'ourense', 'pontevedra'],
  'islas-baleares': ['baleares', 'illes balears', 'balearic islands'],
  'la-rioja': [],
  madrid: ['comunidad de madrid'],
  melilla: [],
  murcia: ['region de murcia'],
  navarra: ['navarre'],
  'pais-vasco': ['alava', 'bizkaia', 'gipuzkoa', 'euskadi', 'basque country'],
  valencia: ['alicante', 'castellon', 'comunidad valenciana', 'comunitat valenciana'],
};

const CHOICES: [names: string[], extracts: string[]][] = [
  [
    ['spain', 'espana'],
    [MAINLAND_AND_BALEARICS, CANARIES],
  ],
  ...Object.entries(REGIONS).map(([region, others]): [string[], string[]] => [
    [region, ...others],
    [`${MAINLAND_AND_BALEARICS}/${region}`],
  ]),
  [['canarias', 'islas canarias', 'canary islands', 'canaries', 'las palmas', 'tenerife'], [CANARIES]],
  [['portugal'], ['europe/portugal']],
  [['andorra'], ['europe/andorra']],
];

export const REGION_NAMES = CHOICES.map(([[name]]) => name);

/** The paths on Geofabrik's server of the extracts that cover a region, in any case and with or without accents. */
export function extractsOfRegion(region: string): string[] | undefined {
  const [, extracts] = CHOICES.find(([names]) => names.map(keyOf).includes(keyOf(region))) ?? [];
  return extracts?.map((extract) => `${extract}-latest.osm.pbf`);
}

/** The extracts that one makes needless. */
export function coveredBy(name: string): string[] {
  return name === 'spain' ? [name, ...Object.keys(REGIONS)] : [name];
}
