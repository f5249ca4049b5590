import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { entryId, postcodeEntry, type AddressEntry } from '@taxi/domain/addresses/entry';
import type { Point } from '@taxi/domain/common/geo';
import { hasErrorCode, messageOf, OperatorError } from '../../../operator-error';
import { provinceAt } from '../import/municipalities';
import { isStarterTown } from '../import/starter-towns';
import { Localities } from './localities';
import { PbfFile } from './pbf-file';
import { inTenths, type Report } from './progress';
import { roadEntries } from './road-entries';
import { streetEntries } from './street-entries';
import { Survey } from './survey';

/** Places of one name within about this many degrees are one, mapped as a point and as a building. */
const NAMESAKE_CELL_DEGREES = 0.002;
const CELLS_PER_ROW = 200_000;

/**
 * Tells namesakes apart by where they are, so that overlapping extracts give one thing one id, and none that an
 * address file's entry has.
 */
function namesakeAt({ lat, lng }: Point): number {
  const cell = (degrees: number) => Math.round(degrees / NAMESAKE_CELL_DEGREES);
  return cell(lat + 91) * CELLS_PER_ROW + cell(lng + 180);
}

function* placeEntries({ places, shapes }: Survey, localities: Localities): Generator<AddressEntry> {
  for (const { shape, ...place } of places) {
    const point = shapes.centreOf(shape);
    if (!point) continue;
    const town = localities.townAt(point);
    if (place.kind !== 'town') yield { ...place, town, ...point };
    else if (!isStarterTown([place.name, ...(place.aliases ?? [])], point))
      yield { ...place, town: town || place.name, province: provinceAt(point), ...point };
  }
}

/** Each postcode lies at the middle one of its streets, which a mistyped code far away does not move. */
class Postcodes {
  private readonly streetsByCode = new Map<number, (Point & { town: string })[]>();

  note({ postcode, marks, town, lat, lng }: AddressEntry): void {
    for (const code of new Set(marks?.postcodes ?? [postcode])) {
      if (!code) continue;
      const streets = this.streetsByCode.get(code) ?? [];
      this.streetsByCode.set(code, streets);
      streets.push({ town, lat, lng });
    }
  }

  *entries(): Generator<AddressEntry> {
    const middleHalf = <Item>(items: Item[]) =>
      items.slice(items.length >> 2, items.length - (items.length >> 2));
    for (const [code, streets] of this.streetsByCode) {
      const central = middleHalf(streets.sort((a, b) => a.lat - b.lat)).sort((a, b) => a.lng - b.lng);
      const middle = central[central.length >> 1];
      if (middle) yield postcodeEntry(code, middle);
    }
  }
}

function* entriesOf(survey: Survey, onProgress: (share: number) => void): Generator<AddressEntry> {
  const localities = new Localities(survey);
  const distinct = function* (entries: Iterable<AddressEntry>) {
    const ids = new Set<string>();
    for (const entry of entries) {
      entry.namesake = namesakeAt(entry);
      if (!entry.aliases?.length) entry.aliases = undefined;
      const id = entryId(entry);
      if (!ids.has(id)) yield entry;
      ids.add(id);
    }
  };
  yield* distinct(placeEntries(survey, localities));
  yield* distinct(roadEntries(survey.roadPoints));
  const postcodes = new Postcodes();
  for (const sightings of survey.streets(onProgress)) {
    for (const street of distinct(streetEntries(sightings, survey.shapes, localities))) {
      postcodes.note(street);
      yield street;
    }
  }
  yield* distinct(postcodes.entries());
}

/** The streets, doors, villages, places, postcodes, posts and exits of an OpenStreetMap extract. */
export async function readExtract(path: string, report: Report): Promise<Iterable<AddressEntry>> {
  const progress = inTenths(report);
  try {
    const { size } = await stat(path);
    const file = new PbfFile(path, (stage, bytes) => progress(`${basename(path)}: ${stage}`, bytes / size));
    if (!(await file.isPbf())) throw new OperatorError('it is not an OpenStreetMap extract (.osm.pbf)');
    return entriesOf(await Survey.of(file), (share) => progress(`${basename(path)}: sorting`, share));
  } catch (error) {
    throw new OperatorError(`Nothing was imported, because of ${path}: ${causeOf(error)}.`, { cause: error });
  }
}

function causeOf(error: unknown): string {
  if (hasErrorCode(error, 'ENOENT')) return 'there is no such file';
  const isPlain = error instanceof OperatorError || (error instanceof Error && 'syscall' in error);
  return isPlain ? messageOf(error) : `it is damaged or cut short (${messageOf(error)})`;
}
