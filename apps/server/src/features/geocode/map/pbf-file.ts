import { createReadStream } from 'node:fs';
import { pipeline, type TransformCallback } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { inflateSync } from 'node:zlib';
import { OSMTransform, parse } from 'osm-pbf-parser-node';

export type Tags = Partial<Record<string, string>>;

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}
export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}
export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: OsmObject['type']; ref: number; role: string }[];
  tags?: Tags;
}
export type OsmObject = OsmNode | OsmWay | OsmRelation;

const CHUNK_BYTES = 1 << 20;

/** Cuts a file into its compressed blocks. The library throws on a damaged file, where a stream must call back. */
class BlockSplitter extends OSMTransform {
  constructor() {
    super({ writeRaw: true });
  }

  override _transform(chunk: Buffer, encoding: BufferEncoding, next: TransformCallback): void {
    try {
      super._transform(chunk, encoding, next);
    } catch (error) {
      next(error as Error);
    }
  }
}

/** An OpenStreetMap extract. After the first reading it knows which blocks hold what, and skips the others. */
export class PbfFile {
  private readonly typesByBlock: Set<OsmObject['type']>[] = [];

  constructor(
    private readonly path: string,
    private readonly onProgress: (stage: string, bytesRead: number) => void,
  ) {}

  async isPbf(): Promise<boolean> {
    return (await buffer(createReadStream(this.path, { end: 63 }))).includes('OSMHeader');
  }

  async readAll(visit: (object: OsmObject) => void): Promise<void> {
    const withTags = new OSMTransform({ withTags: true });
    for await (const block of this.blocks('reading')) {
      const types = new Set<OsmObject['type']>();
      let last: OsmObject['type'] | undefined;
      for (const object of parse(inflateSync(block), withTags) as OsmObject[]) {
        if (object.type !== last) types.add((last = object.type));
        visit(object);
      }
      this.typesByBlock.push(types);
    }
  }

  /** The objects of one type again, without their tags. */
  async reread<Type extends OsmObject['type']>(
    type: Type,
    stage: string,
    visit: (object: Extract<OsmObject, { type: Type }>) => void,
  ): Promise<void> {
    const withoutTags = new OSMTransform({ withTags: false });
    let index = 0;
    for await (const block of this.blocks(stage)) {
      if (!this.typesByBlock[index++]?.has(type)) continue;
      for (const object of parse(inflateSync(block), withoutTags) as Extract<OsmObject, { type: Type }>[])
        if (object.type === type) visit(object);
    }
  }

  private async *blocks(stage: string): AsyncGenerator<Buffer> {
    const file = createReadStream(this.path, { highWaterMark: CHUNK_BYTES });
    // A failure surfaces in the loop.
    for await (const block of pipeline(file, new BlockSplitter(), () => undefined)) {
      this.onProgress(stage, file.bytesRead);
      if (Buffer.isBuffer(block)) yield block;
    }
  }
}
