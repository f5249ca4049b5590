import { constants, copyFile } from 'node:fs/promises';
import sqlite from 'node-sqlite3-wasm';
import { EXPECTED_COLUMNS, recogniseHeader, UnknownColumns, type SourceRow } from './columns';
import { withScratchFile } from './scratch-file';

const HEADER_BYTES = 8;
const ENVELOPE_BYTES = [0, 32, 48, 48, 64];
const [POINT, MULTI_POINT] = [1, 4];
/** The EPSG codes of UTM on ETRS89 and WGS 84 end in their zone. */
const UTM_ZONE = /^(?:258|326)(\d\d)$/;

/** The x and y of a GeoPackage geometry: a header, perhaps a box, and then well-known binary. */
function pointIn(geometry: unknown): string[] {
  if (!(geometry instanceof Uint8Array)) return ['', ''];
  const view = new DataView(geometry.buffer, geometry.byteOffset, geometry.byteLength);
  let at = HEADER_BYTES + (ENVELOPE_BYTES[((geometry[3] ?? 0) >> 1) & 7] ?? Infinity);
  const isLittleEndian = () => view.getUint8(at) === 1;
  // With a height or a measure, a type is some thousands more.
  const type = () =>
    at + 21 <= view.byteLength ? view.getUint32(at + 1, isLittleEndian()) % 1000 : undefined;
  if (type() === MULTI_POINT) at += 9;
  return type() === POINT
    ? [5, 13].map((to) => String(view.getFloat64(at + to, isLittleEndian())))
    : ['', ''];
}

const asCell = (value: unknown) =>
  typeof value === 'string' || typeof value === 'number' || typeof value === 'bigint' ? String(value) : '';

function* layerRows(database: sqlite.Database): Generator<SourceRow> {
  const layers = database.all(
    `select table_name, column_name, srs_id from gpkg_geometry_columns
     where upper(geometry_type_name) in ('POINT', 'MULTIPOINT', 'GEOMETRY')`,
  );
  let isRecognised = false;
  for (const layer of layers) {
    const [table, geometry] = [asCell(layer.table_name), asCell(layer.column_name)];
    const columns = database
      .all('select name from pragma_table_info(?)', table)
      .map(({ name }) => asCell(name));
    const header = recogniseHeader(['x', 'y', 'zone', ...columns]);
    if (!header) continue;
    isRecognised = true;
    const zone = UTM_ZONE.exec(asCell(layer.srs_id))?.[1] ?? '';
    const select = database.prepare(`select * from "${table.replaceAll('"', '""')}"`);
    try {
      let number = 0;
      for (const row of select.iterate()) {
        const cells = [...pointIn(row[geometry]), zone, ...columns.map((column) => asCell(row[column]))];
        yield { where: `${table} row ${++number}`, header, cells };
      }
    } finally {
      select.finalize();
    }
  }
  if (!isRecognised) throw new UnknownColumns(`it has no layer of points with ${EXPECTED_COLUMNS}`);
}

/** The points of a GeoPackage, as CartoCiudad's are. SQLite writes beside a file even to read it, so it gets a copy. */
export function geoPackageRows(path: string): AsyncGenerator<SourceRow> {
  return withScratchFile(async function* (copy) {
    await copyFile(path, copy, constants.COPYFILE_FICLONE);
    const database = new sqlite.Database(copy, { fileMustExist: true });
    try {
      // This build of SQLite opens a file in write-ahead mode only so.
      database.exec('pragma locking_mode = exclusive');
      yield* layerRows(database);
    } finally {
      database.close();
    }
  });
}
