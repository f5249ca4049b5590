import type { Door } from '@taxi/domain/addresses/doors';
import { append } from '@taxi/domain/addresses/names/vocabulary';
import { keyOf } from '@taxi/domain/addresses/text/tokens';
import { MAX_KM, parseDoors, parsePostcode } from '../import/cells';
import type { OsmNode, OsmRelation, OsmWay, PbfFile, Tags } from './pbf-file';
import { Shapes, type Shape } from './shapes';
import {
  kilometreIn,
  nameIn,
  otherNames,
  placeIn,
  roadIn,
  settlementIn,
  streetName,
  type Named,
} from './tags';

/** A way of a street, or one of its doors. */
export interface Sighting {
  shape: Shape;
  name: string;
  aliases: string[];
  door?: Door;
  postcode: number;
}

export interface RoadPoint extends Door {
  kind: 'post' | 'exit';
  road: string | undefined;
  lat: number;
  lng: number;
}

export interface Boundary {
  name: string;
  ways: Shape[];
}

const NODES_OF_A_STREET = 5;
const NODES_OF_A_BUILDING = 4;
const FIELDS_OF_A_SIGHTING = 5;
const NO_DOOR = -1;
const MUNICIPAL_LEVEL = '8';

/** Texts by number, so that millions of doors need no object each. */
class Texts {
  readonly all: string[] = [];
  private readonly numbers = new Map<string, number>();

  numberOf(text: string): number {
    let number = this.numbers.get(text);
    if (number === undefined) this.numbers.set(text, (number = this.all.push(text) - 1));
    return number;
  }
}

/** Everything in one extract that a taxi may be sent to. */
export class Survey {
  readonly shapes = new Shapes();
  readonly places: (Named & { shape: Shape })[] = [];
  readonly roadPoints: RoadPoint[] = [];
  readonly boundaries: Boundary[] = [];
  private readonly texts = new Texts();
  private readonly sightingsByKey = new Map<string, number[]>();
  private readonly sightingsByName = new Map<string, number[]>();
  /** Exits, and some posts, say which road they are on only by being a node of it. */
  private readonly awaitingRoad = new Map<number, RoadPoint>();
  private readonly awaitingWay = new Map<number, ((nodeIds: number[]) => void)[]>();

  static async of(file: PbfFile): Promise<Survey> {
    const survey = new Survey();
    await file.readAll((object) => {
      if (!object.tags) return;
      if (object.type === 'node') survey.takeNode(object, object.tags);
      else if (object.type === 'way') survey.takeWay(object, object.tags);
      else survey.takeRelation(object, object.tags);
    });
    await file.reread('way', 'outlining', ({ id, refs }) =>
      survey.awaitingWay.get(id)?.forEach((take) => take(refs)),
    );
    survey.awaitingWay.clear();
    survey.sightingsByName.clear();
    await survey.shapes.placeFrom(file);
    return survey;
  }

  /** For each street name, in any spelling, all that was seen of it in any town. */
  *streets(onProgress: (share: number) => void): Generator<Sighting[]> {
    const whole = [...this.sightingsByKey.values()].reduce((sum, { length }) => sum + length, 0);
    let done = 0;
    const text = (number = 0) => this.texts.all[number] ?? '';
    for (const [key, fields] of this.sightingsByKey) {
      const sightings: Sighting[] = [];
      for (let at = 0; at < fields.length; at += FIELDS_OF_A_SIGHTING) {
        const [shape = 0, name, number = NO_DOOR, detail, postcode = 0] = fields.slice(
          at,
          at + FIELDS_OF_A_SIGHTING,
        );
        const door = number === NO_DOOR ? undefined : { number, letter: text(detail) };
        const aliases = door || !text(detail) ? [] : text(detail).split('\n');
        sightings.push({ shape, name: text(name), aliases, door, postcode });
      }
      this.sightingsByKey.delete(key);
      yield sightings;
      done += fields.length;
      onProgress(done / whole);
    }
  }

  private takeNode({ id, lat, lon: lng }: OsmNode, tags: Tags): void {
    const notePoint = (point: RoadPoint) => {
      this.roadPoints.push(point);
      if (!point.road) this.awaitingRoad.set(id, point);
    };
    if (tags.highway === 'milestone') {
      const number = kilometreIn(tags);
      if (number >= 0 && number <= MAX_KM)
        notePoint({ kind: 'post', road: roadIn(tags), number, letter: '', lat, lng });
    } else if (tags.highway === 'motorway_junction') {
      const [, digits, letter = ''] = /^(\d{1,4})[ -]?([a-z]*)/.exec(tags.ref?.toLowerCase() ?? '') ?? [];
      if (digits) notePoint({ kind: 'exit', road: undefined, number: Number(digits), letter, lat, lng });
    }
    const settlement = settlementIn(tags);
    if (settlement) this.places.push({ ...settlement, shape: this.shapes.add([id]) });
    this.takeSite(tags)?.([id]);
  }

  private takeWay({ refs }: OsmWay, tags: Tags): void {
    const road = tags.highway && !tags.highway.endsWith('_link') && roadIn(tags);
    if (road) {
      for (const id of refs) {
        const point = this.awaitingRoad.get(id);
        if (point) point.road ??= road;
      }
    }
    this.takeStreet(tags)?.(refs);
    this.takeSite(tags)?.(refs);
  }

  private takeRelation({ members }: OsmRelation, tags: Tags): void {
    const ways = members.filter(({ type }) => type === 'way');
    const name = nameIn(tags.name);
    if (tags.boundary === 'administrative' && tags.admin_level === MUNICIPAL_LEVEL && name) {
      const boundary: Boundary = { name, ways: [] };
      this.boundaries.push(boundary);
      for (const { ref } of ways)
        append(this.awaitingWay, ref, (nodeIds) => void boundary.ways.push(this.shapes.add(nodeIds)));
    } else if (tags.type === 'multipolygon' || tags.type === 'building') {
      const outline = ways.find(({ role }) => role !== 'inner');
      for (const take of [this.takeStreet(tags), this.takeSite(tags)])
        if (outline && take) append(this.awaitingWay, outline.ref, take);
    }
  }

  /** If the tags describe a street, gives the function that notes it once its nodes are known. */
  private takeStreet(tags: Tags): ((nodeIds: number[]) => void) | undefined {
    const name = streetName(tags);
    if (!name) return undefined;
    const aliases = otherNames(tags, name).join('\n');
    return (nodeIds) => this.sight(this.shapes.add(nodeIds, NODES_OF_A_STREET), name, NO_DOOR, aliases, 0);
  }

  /** The same for doors and named places. */
  private takeSite(tags: Tags): ((nodeIds: number[]) => void) | undefined {
    const numbers = tags['addr:housenumber'];
    const street = numbers && nameIn(tags['addr:street'] ?? tags['addr:place']);
    const place = placeIn(tags);
    if (!street && !place) return undefined;
    return (nodeIds) => {
      const isRing = nodeIds.length > 1 && nodeIds[0] === nodeIds.at(-1);
      const shape = this.shapes.add(isRing ? nodeIds.slice(1) : nodeIds, NODES_OF_A_BUILDING);
      if (place) this.places.push({ ...place, shape });
      if (!street) return;
      const postcode = parsePostcode(tags['addr:postcode'] ?? '') ?? 0;
      for (const { number, letter } of parseDoors(numbers) ?? [])
        this.sight(shape, street, number, letter, postcode);
    };
  }

  private sight(shape: Shape, name: string, number: number, detail: string, postcode: number): void {
    let fields = this.sightingsByName.get(name);
    if (!fields) {
      const key = keyOf(name);
      fields = this.sightingsByKey.get(key) ?? [];
      this.sightingsByKey.set(key, fields);
      this.sightingsByName.set(name, fields);
    }
    fields.push(shape, this.texts.numberOf(name), number, this.texts.numberOf(detail), postcode);
  }
}
