import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { gzipSync } from 'node:zlib';
import * as esbuild from 'esbuild';
import * as rolldown from 'rolldown';

const root = import.meta.dirname;
const outdir = resolve(root, 'dist');
const target = ['es2020', 'safari15'];
const options = { absWorkingDir: root, outdir, target, bundle: true, minify: true };
await rm(outdir, { recursive: true, force: true });

// Rolldown leaves out the parts of zod that nothing uses. With esbuild they alone would outweigh the page.
await rolldown.build({
  cwd: root,
  input: { page: 'src/main.tsx' },
  transform: { target },
  output: { dir: outdir, minify: true },
});
await esbuild.build({
  ...options,
  entryPoints: { index: 'src/index.html', style: 'src/style.css' },
  loader: { '.html': 'copy', '.woff2': 'file' },
});

const assets = (await readdir(outdir)).filter((name) => name !== 'index.html');
await esbuild.build({
  ...options,
  entryPoints: { worker: 'service-worker/index.ts' },
  define: { ASSETS: JSON.stringify(assets.map((name) => `assets/${name}`)) },
});

for (const name of assets.filter((asset) => /\.(js|css)$/.test(asset))) {
  const file = resolve(outdir, name);
  await writeFile(`${file}.gz`, gzipSync(await readFile(file), { level: 9 }));
}
