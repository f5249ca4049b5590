import { isInSpain } from '@taxi/domain/addresses/pasted';
import { findCoordinates } from '@taxi/domain/addresses/positions/coordinates';
import { fold } from '@taxi/domain/addresses/text/spelling';
import { TariffTerms } from '@taxi/domain/billing/tariff';
import { WholeEmail } from '@taxi/domain/common/fields';
import { isSamePhone, phoneNumbers } from '@taxi/domain/common/phone';
import { typedNumber } from '@taxi/domain/common/typed-number';
import type { RowFault } from '@taxi/domain/directory/import-report';
import { type NewProvider, type ProviderChanges, ProviderDetails } from '@taxi/domain/directory/provider';
import { readHours } from '@taxi/domain/directory/typed-hours';
import { Equipment, MAX_SEATS } from '@taxi/domain/orgs/model';
import type { z } from 'zod';
import { nearestStarterTown, parseNumber, parsePostcode } from '../../geocode';
import type { Column } from './columns';
import { PRICE_COLUMNS, type Prices } from './prices';
import type { TableRow } from './read-table';
import { findTown } from './towns';

const MAX_QUOTED_LENGTH = 80;
const RULES = ProviderDetails.shape;

/** Answers undefined for a cell that it cannot read. */
type Reader<T> = (cell: string) => T | undefined;

const by =
  <T>(rule: z.ZodType<T>): Reader<T> =>
  (cell) =>
    rule.safeParse(cell).data;
const oneOf =
  <const T>(...meanings: [RegExp, T][]): Reader<T> =>
  (cell) =>
    meanings.find(([words]) => words.test(fold(cell)))?.[1];

/** What an office types where it has nothing to put. */
const NOTHING =
  /^(no( tiene| hay| consta| dispone| disponible| usa)?|sin (e-?mail|correo|movil|telefono|datos)|ninguno|pendiente|none|0|\?+)\.?$/;
const MAY_SAY_NOTHING: Column[] = ['phone', 'email', 'taxId', 'dayRateEur', 'nightRateEur'];

const YES = /^(si|s|x|yes|y|1|true|verdadero)$/;
const NO = /^(no|n|0|false|falso|ninguno)$/;
const yesOrNo = oneOf([YES, true], [NO, false]);
const isInactive = oneOf(
  [YES, false],
  [NO, true],
  [/^(activ|alta)/, false],
  [/inactiv|baja|paus|suspend/, true],
);
const language = oneOf([/^(es|cast|spa)/, 'es'], [/^(en|ing)/, 'en']);
const preference = oneOf(
  [/^(prefer|alta|high)/, 'preferred'],
  [YES, 'preferred'],
  [/^(normal|medi)/, 'normal'],
  [NO, 'normal'],
  [/^(ultim|baja|reserva|last|low)/, 'last_resort'],
);
const radius = by(typedNumber(RULES.radiusKm));
const PRICE_READERS = PRICE_COLUMNS.map(
  (column) => [column, by(typedNumber(TariffTerms.shape[column]))] as const,
);

/** The largest of `4 y 7` or `8+1`. A van sold as a nine-seater counts its driver. */
function seats(cell: string) {
  const counts = cell.replace(/\+ ?1\b|plazas|pax|seats/gi, '').split(/[,/-]| (?:y|o|a|and|or) /i);
  const largest = Math.max(...counts.map(Number));
  return RULES.seats.safeParse(largest === MAX_SEATS + 1 ? MAX_SEATS : largest).data;
}

// Only a whole address may be followed by a space: in `taxi paco@example.com` the space is a slip.
const firstEmail: Reader<string> = (cell) => by(WholeEmail)(cell.split(/ ?[;,/] ?|(?<=@\S+\.\w+) /)[0] ?? '');

function phone(cell: string): string | undefined {
  // A spreadsheet that took it for a number may have given it decimals, or rounded it to `6,00E+08`.
  const typed = cell.replace(/^(\d{9,})[.,]0+$/, '$1');
  return !/\de\+?\d/i.test(typed) && by(RULES.phone)(typed) && phoneNumbers(typed).length > 0
    ? typed
    : undefined;
}

/** The numbers of several columns, as many as fit, since it may be the second that takes a text. */
function joinPhones(phones: string[]): string | undefined {
  const [first, ...others] = phones;
  return (
    first &&
    others.reduce(
      (all, next) => (isSamePhone(all, next) ? all : (by(RULES.phone)(`${all}, ${next}`) ?? all)),
      first,
    )
  );
}

const EQUIPMENT_WORDS: Record<Equipment, RegExp> = {
  wheelchair: /ruedas|adaptad|pmr|eurotaxi|wheelchair/,
  child_seat: /infantil|bebe|nin[oa]|sillita|sri|child|baby/,
  pet: /mascota|animal|perro|\bpets?\b/,
};

function equipmentList(cell: string): Equipment[] | undefined {
  const offered = fold(cell)
    .split(/[,;/.]/)
    .filter((part) => !/\b(no|sin|ninguno)\b/.test(part));
  const items = Equipment.options.filter((item) => offered.some((part) => EQUIPMENT_WORDS[item].test(part)));
  return items.length > 0 || offered.length === 0 ? items : undefined;
}

type Base = Pick<ProviderChanges, 'baseLabel' | 'baseLat' | 'baseLng'>;

function baseAtPosition(lat: string, lng: string, both: string, town: string): Base | RowFault {
  const value = lat || lng ? `${lat}; ${lng}` : both;
  const plain = { lat: parseNumber(lat), lng: parseNumber(lng) };
  const point = Number.isNaN(plain.lat + plain.lng) ? findCoordinates(value)?.point : plain;
  if (!point || point.lat === 0 || Math.abs(point.lat) > 90 || Math.abs(point.lng) > 180)
    return { code: 'bad_position', value };
  if (isInSpain({ lat: point.lng, lng: point.lat })) return { code: 'swapped_position', value };
  const baseLabel = by(RULES.baseLabel)(town) || (nearestStarterTown(point)?.town ?? '');
  return { baseLabel, baseLat: point.lat, baseLng: point.lng };
}

async function baseIn(cell: (column: Column) => string): Promise<Base | RowFault> {
  if (cell('lat') || cell('lng') || cell('position'))
    return baseAtPosition(cell('lat'), cell('lng'), cell('position'), cell('town'));
  const value = cell('town') || cell('address');
  if (!value) return {};
  const town = await findTown(value, cell('province'), parsePostcode(cell('postcode')));
  return typeof town === 'string'
    ? { code: town, value }
    : { baseLabel: town.label, baseLat: town.lat, baseLng: town.lng };
}

export type ReadRow = { name: string } & (
  { fault: RowFault } | { provider: NewProvider; prices: Prices; warnings: RowFault[] }
);

/**
 * What a row says, without its blank cells. A bad contact or area spoils the row, since jobs would go astray.
 * Any other bad cell is left out with a warning.
 */
export async function readProvider({ header, cells, isSplit }: TableRow): Promise<ReadRow> {
  const faults: RowFault[] = [];
  const warnings: RowFault[] = [];
  const textAt = (place = -1) => cells[place] ?? '';
  const placesOf = (column: Column) =>
    (header.places[column] ?? []).filter(
      (place) => textAt(place) && !(MAY_SAY_NOTHING.includes(column) && NOTHING.test(fold(textAt(place)))),
    );
  const cell = (column: Column) => textAt(placesOf(column)[0]);

  function read<T>(
    column: Column,
    reader: Reader<T>,
    problems: RowFault[],
    place = placesOf(column)[0],
  ): T | undefined {
    if (place === undefined) return undefined;
    const value = reader(textAt(place));
    if (value === undefined) {
      problems.push({
        code: column === 'phone' ? 'bad_phone' : 'unreadable',
        column: header.headings[place],
        value: textAt(place).slice(0, MAX_QUOTED_LENGTH),
      });
    }
    return value;
  }

  /** All or none: a tariff that lacks one of its prices would give wrong fares. */
  function prices(): Prices {
    const given = PRICE_READERS.filter(([column]) => cell(column)).map(
      ([column, reader]) => [column, read(column, reader, warnings)] as const,
    );
    if (given.every(([, price]) => price !== undefined)) return Object.fromEntries(given);
    warnings.push({ code: 'prices_left_out' });
    return {};
  }

  function equipment(): Equipment[] | undefined {
    const listed = read('equipment', equipmentList, warnings);
    const answers = Equipment.options.map((item) => read(item, yesOrNo, warnings) ?? listed?.includes(item));
    return answers.some((answer) => answer !== undefined)
      ? Equipment.options.filter((_, at) => answers[at])
      : undefined;
  }

  const name = read('name', by(RULES.name), faults);
  if (!name) return { name: '', fault: faults[0] ?? { code: 'no_name' } };
  if (isSplit) return { name, fault: { code: 'split_cell' } };
  const details: ProviderChanges = {
    phone: joinPhones(
      placesOf('phone').flatMap(
        (place, turn) => read('phone', phone, turn === 0 ? faults : warnings, place) ?? [],
      ),
    ),
    email: read('email', firstEmail, faults),
    radiusKm: read('radiusKm', radius, faults),
    taxId: read('taxId', by(RULES.taxId), warnings),
    contactName: read('contactName', by(RULES.contactName), warnings),
    language: read('language', language, warnings),
    seats: read('seats', seats, warnings),
    hours: read('hours', (typed) => readHours(typed) ?? undefined, warnings),
    equipment: equipment(),
    preference: read('preference', preference, warnings),
    paused: read('paused', yesOrNo, warnings) ?? read('active', isInactive, warnings),
  };
  if (faults[0]) return { name, fault: faults[0] };
  const base = await baseIn(cell);
  if ('code' in base) return { name, fault: { ...base, value: base.value?.slice(0, MAX_QUOTED_LENGTH) } };

  const given = Object.entries<unknown>(details).filter(([, value]) => value !== undefined);
  return { name, provider: { ...Object.fromEntries(given), ...base, name }, prices: prices(), warnings };
}
