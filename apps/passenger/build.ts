import { readFile, rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';

const outdir = resolve(import.meta.dirname, 'dist');
await rm(outdir, { recursive: true, force: true });

const { metafile } = await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: {
    index: 'src/index.html',
    page: 'src/main.tsx',
    style: 'src/style.css',
    'map-worker': 'maplibre-gl/dist/maplibre-gl-worker.mjs',
  },
  loader: { '.html': 'copy', '.woff2': 'file' },
  outdir,
  bundle: true,
  // Keeps the street map out of the page until it is wanted.
  splitting: true,
  format: 'esm',
  target: ['es2020', 'safari15'],
  minify: true,
  metafile: true,
});

for (const output of Object.keys(metafile.outputs).filter((name) => /\.(js|css)$/.test(name))) {
  const file = resolve(import.meta.dirname, output);
  await writeFile(`${file}.gz`, gzipSync(await readFile(file), { level: 9 }));
}
