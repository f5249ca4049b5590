import { postcodeEntry, type AddressEntry, type PlaceKind } from '@taxi/domain/addresses/entry';
import type { Door } from '@taxi/domain/addresses/doors';
import { parseRoadQuery, roadCode } from '@taxi/domain/addresses/roads/road-query';
import { COUNTRY_NAMES, STREET_TYPES } from '@taxi/domain/addresses/text/lexicon';
import { fold } from '@taxi/domain/addresses/text/spelling';
import { keyOf, wordsOf } from '@taxi/domain/addresses/text/tokens';
import type { Point } from '@taxi/domain/common/geo';
import {
  cleanCell,
  MAX_KM,
  MAX_TEXT_LENGTH,
  parseDoors,
  parseNumber,
  parsePostcode,
  withCapitals,
} from './cells';
import type { Column, Layout, SourceRow } from './columns';
import { municipalityAt, provinceAt } from './municipalities';
import { positionOf } from './position';
import { isStarterTown } from './starter-towns';

/** What one row says: an entry, or one door or kilometre point of it. */
export type AddressRow = Omit<AddressEntry, 'marks' | 'namesake'> & { mark?: Door };

type Cell = (column: Column) => string;
/** A row before it has its position, or the reason for skipping it. */
type Description =
  (Omit<AddressRow, 'lat' | 'lng' | 'town'> & { town?: string; furtherDoors?: Door[] }) | string;

const DOOR = String.raw`(?:n[º°] ?)?\d{1,4}(?:[ -]?(?:bis|[a-z])|-\d+)?`;
const DOOR_ALONE = new RegExp(`^${DOOR}$`, 'i');
const STREET_AND_DOOR = new RegExp(`^(.+?) (${DOOR})$`, 'i');

/** Official lists write `Escorial, El` or `Escorial (El)`. */
const TOWN_WITH_ARTICLE_LAST = /^(.+?)(?:, | \()(el|l?[ao]s?|les|els)\)?$/i;

const withArticleFirst = (town: string) => town.replace(TOWN_WITH_ARTICLE_LAST, '$2 $1');

const PLACE_KINDS: [RegExp, PlaceKind][] = [
  [/aeropuerto/, 'airport'],
  [/metro/, 'metro'],
  [/estacion|rail|tram/, 'station'],
  [/hospital/, 'hospital'],
];

function kilometrePoint(road: string, km: number): Description {
  const name = roadCode(road);
  if (!name) return 'the road has no code such as A-6';
  if (!(km >= 0 && km <= MAX_KM)) return 'the kilometre is not valid';
  return { kind: 'road', name, town: '', mark: { number: km, letter: '' } };
}

function door(cell: Cell): Description {
  // CartoCiudad lists kilometre posts among its doors.
  if (/^p\.?k\.?$/i.test(cell('type')) || cell('pointKind') === '2')
    return kilometrePoint(cell('street'), parseNumber(cell('number')));
  if (/^k/i.test(cell('numberKind'))) return 'the number is a kilometre, not a door';
  const doors = parseDoors(cell('number'));
  if (!doors) return 'the door number is not valid';
  const [mark, ...furtherDoors] = doors;
  if (!cell('street')) return 'no street';
  const name = [cell('streetType'), cell('particle'), uninverted(cell('street'))].filter(Boolean).join(' ');
  const letter = /^([a-z]|bis)$/i.test(cell('letter')) ? cell('letter').toLowerCase() : undefined;
  return {
    kind: 'street',
    name: withCapitals(name),
    postcode: parsePostcode(cell('postcode')),
    mark: mark ? { number: mark.number, letter: letter ?? mark.letter } : undefined,
    furtherDoors,
  };
}

/** The city files `Calle de las Aguas` as `AGUAS, CALLE, DE LAS`. */
function uninverted(street: string): string {
  if (!street.includes(',')) return street;
  const [name = '', type = '', ...particles] = street.split(',').map((part) => part.trim());
  return STREET_TYPES.has(wordsOf(type)[0] ?? '')
    ? [type, ...particles, name].filter(Boolean).join(' ')
    : street;
}

function place(cell: Cell): Description {
  if (!cell('name')) return 'no name';
  const type = keyOf(cell('type'));
  const kind = PLACE_KINDS.find(([pattern]) => pattern.test(type))?.[1] ?? 'place';
  if (kind === 'airport') return { kind, ...airportNames(cell('name'), cell('code')) };
  return { kind, name: withCapitals(cell('name')) };
}

/** `Albacete Airport / Los Llanos Air Base` is `Albacete`, also found by its other name and its code. */
export function airportNames(names: string, code: string): Pick<AddressRow, 'name' | 'aliases'> {
  const [name = '', ...aliases] = names
    .split(' / ')
    .map((each) => each.replace(/ (International )?Airport\b/g, ''));
  return { name, aliases: /^[A-Z]{3}$/.test(code) ? [...aliases, code] : aliases };
}

/** A whole address in one text, such as `Calle Ejemplo 5, 28001 Madrid, Spain`. */
function labelled(cell: Cell): Description {
  const label = cell('label') || cell('street');
  if (!label) return 'no label';
  const road = parseRoadQuery(label);
  if (road?.saysKm && road.codes[0]) return kilometrePoint(road.codes[0], road.km);

  const [first = '', ...rest] = label.split(/ ?, ?/);
  // The door ends the first part, or is a part of its own: `Calle de Goya, 48`.
  const doorPart = DOOR_ALONE.test(rest[0] ?? '') ? ` ${rest[0]}` : '';
  const [, street = first, number = ''] = STREET_AND_DOOR.exec(first + doorPart) ?? [];
  const mark = parseDoors(number)?.[0];
  const locality = rest.filter((part) => !COUNTRY_NAMES.has(keyOf(part)));
  const [, postcode = '', townAfterPostcode] = /\b(\d{5}),? ?([^,]*)/.exec(locality.join(', ')) ?? [];
  return {
    kind: mark || STREET_TYPES.has(wordsOf(first)[0] ?? '') ? 'street' : 'place',
    name: withCapitals(mark ? street : first),
    town: cell('town') || townAfterPostcode || locality.find((part) => !/\d/.test(part)),
    postcode: parsePostcode(postcode || cell('postcode')),
    record: cell('id') ? { id: cell('id'), label } : undefined,
    mark,
  };
}

/** A row of GeoNames is a postcode, and a village that has it: `Ermida, A (Viana)`. */
function postcodeRows(cell: Cell, position: Point): AddressRow[] | string {
  const postcode = parsePostcode(cell('postcode'));
  if (!postcode) return 'the postcode is not valid';
  const town = municipalityAt(position) || withArticleFirst(cell('town'));
  const code = postcodeEntry(postcode, { town, ...position });
  const name = withCapitals(withArticleFirst(cell('name').replace(/ ?\(.*/, '')).toLowerCase());
  if (!/[a-z]/.test(fold(name)) || isStarterTown([name], position)) return [code];
  return [code, { kind: 'town', name, town: town || name, province: provinceAt(position), ...position }];
}

const DESCRIBE: Record<Exclude<Layout, 'postcodes'>, (cell: Cell) => Description> = {
  kilometres: (cell) => kilometrePoint(cell('road'), parseNumber(cell('km'))),
  doors: door,
  places: place,
  labels: labelled,
};

/** The addresses in a row of any known layout, or the reason for skipping the row. */
export function toAddressRows({ header, cells }: SourceRow): AddressRow[] | string {
  if (cells.slice(header.width).some((extra) => extra.trim())) return 'more cells than the header has';
  if (Object.values(header.positions).some((at) => (cells[at]?.length ?? 0) > MAX_TEXT_LENGTH)) {
    return `a cell is over ${MAX_TEXT_LENGTH} characters`;
  }
  const cell: Cell = (column) => {
    const at = header.positions[column];
    return at === undefined ? '' : cleanCell(cells[at] ?? '');
  };
  const position = positionOf(cell);
  if (typeof position === 'string') return position;
  if (header.layout === 'postcodes') return postcodeRows(cell, position);
  const description = DESCRIBE[header.layout](cell);
  if (typeof description === 'string') return description;
  if (!/[a-z\d]/i.test(fold(description.name))) return 'the name has no Latin letters to search by';
  const town = withArticleFirst(description.town ?? cell('town'));
  const row = Object.assign(description, position, {
    town: description.kind === 'road' ? '' : withCapitals(town) || municipalityAt(position),
  });
  return [row, ...(row.furtherDoors ?? []).map((mark) => ({ ...row, mark }))];
}
