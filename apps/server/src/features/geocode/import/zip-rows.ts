import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { openPromise } from 'yauzl';
import { messageOf } from '../../../operator-error';
import { UnknownColumns, type SourceRow } from './columns';
import { withScratchFile } from './scratch-file';

const DATA_FILE = /(^|\/)[^./][^/]*\.(csv|tsv|txt|gpkg|json|jsonl|geojson)$/i;

/** The rows of every address file in a zip. The notes and licences that publishers pack beside them are passed over. */
export async function* zipRows(
  path: string,
  maxBytes: number,
  rowsOf: (path: string) => AsyncIterable<SourceRow>,
): AsyncGenerator<SourceRow> {
  const zip = await openPromise(path).catch((error: unknown) => {
    throw new Error(`it is a damaged zip (${messageOf(error)})`, { cause: error });
  });
  let bytes = 0;
  let problem: string | undefined = 'it holds no CSV, JSON or GeoPackage file';
  for await (const entry of zip.eachEntry()) {
    if (!DATA_FILE.test(entry.fileName)) continue;
    bytes += entry.uncompressedSize;
    if (bytes > maxBytes) throw new Error(`it unpacks to over ${maxBytes / 1e9} GB; split it`);
    try {
      yield* withScratchFile(async function* (unpacked) {
        await pipeline(await zip.openReadStreamPromise(entry), createWriteStream(unpacked));
        for await (const row of rowsOf(unpacked)) yield { ...row, where: `${entry.fileName}, ${row.where}` };
      });
      problem = undefined;
    } catch (error) {
      const cause = `${entry.fileName}: ${messageOf(error)}`;
      if (!(error instanceof UnknownColumns)) throw new Error(cause, { cause: error });
      problem &&= cause;
    }
  }
  if (problem) throw new Error(problem);
}
