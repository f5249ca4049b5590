import { fold } from '@taxi/domain/addresses/text/spelling';

/** The headings that each column goes by, best first, without case, accents or punctuation. */
const HEADINGS = {
  lat: 'lat latitude latitud',
  lng: 'lng lon long longitude longitud',
  x: 'utmxetrs coordxetrs89 utmx gisx coordx coordenadax x',
  y: 'utmyetrs coordyetrs89 utmy gisy coordy coordenaday y',
  zone: 'huso zone',
  id: 'id',
  label: 'label direccioncompleta',
  street: 'street vianombreacentos vianombre nombrevia calle direccion address',
  streetType: 'viaclase clasevial tipodecalle tipovia tipovial tipodevia',
  particle: 'viapar',
  number: 'number numero numerofinca num no n',
  numberKind: 'tiponumero claseapp',
  pointKind: 'tipoporpk',
  letter: 'calificador extension',
  town: 'city town municipio localidad poblacion',
  postcode: 'postcode codigopostal codpostal cp',
  name: 'name nombre',
  type: 'type tipo',
  code: 'code',
  road: 'road carretera',
  km: 'km pk',
};

export type Column = keyof typeof HEADINGS;
export type Layout = 'kilometres' | 'doors' | 'labels' | 'places' | 'postcodes';

export interface Header {
  layout: Layout;
  positions: Partial<Record<Column, number>>;
  width: number;
}

export interface SourceRow {
  /** Where to look in the file, such as `row 12`. */
  where: string;
  header: Header;
  cells: string[];
}

export const EXPECTED_COLUMNS =
  'a position (lat and lng, or UTM x and y) and one of: label; street and number; name; road and km';

/** The file is not one of addresses, as opposed to a faulty one. */
export class UnknownColumns extends Error {}

/** GeoNames's postcode files have no header, so their first row shows what they are. */
export function recogniseGeoNames(cells: readonly string[]): Header | undefined {
  const [country = '', postcode = ''] = cells;
  const hasPosition =
    cells.slice(9, 11).filter((cell) => /^[-−]?\d+([.,]\d+)?$/.test(cell.trim())).length === 2;
  if (!/^[A-Z]{2}$/i.test(country.trim()) || !/^\d{4,5}$/.test(postcode.trim()) || !hasPosition)
    return undefined;
  return { layout: 'postcodes', positions: { postcode: 1, name: 2, town: 7, lat: 9, lng: 10 }, width: 12 };
}

function layoutOf(has: (column: Column) => boolean): Layout | undefined {
  if (!(has('lat') && has('lng')) && !(has('x') && has('y'))) return undefined;
  if (has('road') && has('km')) return 'kilometres';
  if (has('label') && has('id')) return 'labels';
  if (has('street') && has('number')) return 'doors';
  if (has('name')) return 'places';
  return has('label') || has('street') ? 'labels' : undefined;
}

/** What kind of file these headings belong to, if any. */
export function recogniseHeader(cells: readonly string[]): Header | undefined {
  const headings = cells.map((cell) => fold(cell).replace(/[^a-z0-9]/g, ''));
  const positions: Header['positions'] = {};
  for (const [column, known] of Object.entries(HEADINGS)) {
    const heading = known.split(' ').find((candidate) => headings.includes(candidate));
    if (heading) positions[column as Column] = headings.indexOf(heading);
  }
  const layout = layoutOf((column) => column in positions);
  return layout && { layout, positions, width: cells.length };
}
