// Writes sw.js into a finished web export, with the list of every file that it is to keep.
import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

const [exportFolder] = process.argv.slice(2);
if (!exportFolder) throw new Error('Name the folder of the web export.');

const NOT_FOR_BROWSERS = /^(sw\.js|metadata\.json)$|\.(map|br|gz)$/;
/** These cannot change under their name, so the browser's own copy will do and they download once. */
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

const files = readdirSync(exportFolder, { recursive: true, withFileTypes: true })
  .filter((entry) => entry.isFile() && !NOT_FOR_BROWSERS.test(entry.name))
  .map((entry) => join(entry.parentPath, entry.name))
  .sort()
  .map((path) => {
    const url = relative(exportFolder, path).replaceAll(sep, '/');
    const hash = () => createHash('sha256').update(readFileSync(path)).digest('hex').slice(0, 16);
    return { url, revision: NAMED_BY_CONTENT.test(url) ? null : hash() };
  });

await build({
  entryPoints: [join(import.meta.dirname, 'worker.mts')],
  outfile: join(exportFolder, 'sw.js'),
  bundle: true,
  minify: true,
  target: 'es2020',
  define: { APP_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
});
