import { closeSync, openSync, writeSync } from 'node:fs';
import { deflateSync } from 'node:zlib';
import type { Point } from '@taxi/domain/common/geo';
import { PbfWriter } from 'pbf';

export type Tags = Record<string, string>;
type Write = (pbf: PbfWriter) => void;

const OBJECTS_PER_BLOCK = 8000;
const WAY_MEMBER = 1;

function bytesOf(write: Write): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

const nest = (pbf: PbfWriter, field: number, write: Write) => pbf.writeMessage(field, () => write(pbf), null);
const deltas = (values: number[]) => values.map((value, at) => value - (values[at - 1] ?? 0));

/** Writes an OpenStreetMap extract, as fileformat.proto and osmformat.proto define it. Nodes first, then ways. */
export class OsmWriter {
  objects = 0;
  private readonly file: number;
  private strings = new Map<string, number>([['', 0]]);
  private dense = { ids: [] as number[], lats: [] as number[], lngs: [] as number[], tags: [] as number[] };
  private others: Write[] = [];

  constructor(path: string) {
    this.file = openSync(path, 'w');
    this.writeBlob('OSMHeader', (pbf) => {
      for (const feature of ['OsmSchema-V0.6', 'DenseNodes']) pbf.writeStringField(4, feature);
    });
  }

  node(id: number, { lat, lng }: Point, tags?: Tags): void {
    const { dense } = this;
    dense.ids.push(id);
    dense.lats.push(Math.round(lat * 1e7));
    dense.lngs.push(Math.round(lng * 1e7));
    if (tags) dense.tags.push(...this.numbersOf(Object.entries(tags).flat()));
    dense.tags.push(0);
    this.count();
  }

  way(id: number, nodeIds: number[], tags: Tags = {}): void {
    this.add(3, id, tags, (pbf) => pbf.writePackedSVarint(8, deltas(nodeIds)));
  }

  relation(id: number, outerWayIds: number[], tags: Tags): void {
    const roles = this.numbersOf(outerWayIds.map(() => 'outer'));
    const types = outerWayIds.map(() => WAY_MEMBER);
    this.add(4, id, tags, (pbf) => {
      pbf.writePackedVarint(8, roles);
      pbf.writePackedSVarint(9, deltas(outerWayIds));
      pbf.writePackedVarint(10, types);
    });
  }

  /** Ends the block. Call it between nodes, ways and relations. */
  flush(): void {
    const { strings, dense, others } = this;
    if (dense.ids.length + others.length === 0) return;
    this.writeBlob('OSMData', (pbf) => {
      nest(pbf, 1, () => strings.forEach((_, text) => pbf.writeStringField(1, text)));
      nest(pbf, 2, () => {
        if (dense.ids.length === 0) return others.forEach((write) => write(pbf));
        nest(pbf, 2, () => {
          pbf.writePackedSVarint(1, deltas(dense.ids));
          pbf.writePackedSVarint(8, deltas(dense.lats));
          pbf.writePackedSVarint(9, deltas(dense.lngs));
          pbf.writePackedVarint(10, dense.tags);
        });
      });
    });
    this.strings = new Map([['', 0]]);
    this.dense = { ids: [], lats: [], lngs: [], tags: [] };
    this.others = [];
  }

  close(): void {
    this.flush();
    closeSync(this.file);
  }

  private add(field: number, id: number, tags: Tags, writeMembers: Write): void {
    const [keys, values] = [this.numbersOf(Object.keys(tags)), this.numbersOf(Object.values(tags))];
    this.others.push((pbf) =>
      nest(pbf, field, () => {
        pbf.writeVarintField(1, id);
        pbf.writePackedVarint(2, keys);
        pbf.writePackedVarint(3, values);
        writeMembers(pbf);
      }),
    );
    this.count();
  }

  private count(): void {
    if (++this.objects % OBJECTS_PER_BLOCK === 0) this.flush();
  }

  private numbersOf(texts: string[]): number[] {
    return texts.map((text) => this.strings.get(text) ?? this.strings.set(text, this.strings.size).size - 1);
  }

  private writeBlob(type: string, write: Write): void {
    const content = bytesOf(write);
    const blob = bytesOf((pbf) => {
      pbf.writeVarintField(2, content.length);
      pbf.writeBytesField(3, deflateSync(content, { level: 1 }));
    });
    const header = bytesOf((pbf) => {
      pbf.writeStringField(1, type);
      pbf.writeVarintField(3, blob.length);
    });
    const length = Buffer.alloc(4);
    length.writeUInt32BE(header.length);
    writeSync(this.file, Buffer.concat([length, header, blob]));
  }
}
