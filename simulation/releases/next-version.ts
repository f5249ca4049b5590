import { mkdirSync, readFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { build } from 'esbuild';

const root = fileURLToPath(new URL('../..', import.meta.url));

const ADD_COLUMN = "alter table jobs add column flight_number text not null default ''";

/** A flight number on a request, with its column, and an event and an alert of its own: by file, what to replace. */
const EDITS: Record<string, [from: RegExp, to: string][]> = {
  'jobs/inputs.ts': [[/const RequestDetails = z\s*\.object\(\{/, '$& flightNumber: z.string().optional(),']],
  'jobs/model.ts': [
    [/const Job = z\.object\(\{/, '$& flightNumber: z.string(),'],
    [/'erasure',/, "$& 'flight_change',"],
  ],
  'jobs/fields.ts': [
    [
      / {2}caseRef: \{/,
      "flightNumber: { blank: '', seenBy: 'both', editedBy: 'requester', personal: 'trip' }, $&",
    ],
  ],
  'jobs/changes/edit.ts': [[/eventOf\(act, 'edit'/, "eventOf(act, 'flight_change'"]],
  'jobs/alerts.ts': [
    [
      /const KINDS = \{/,
      "$& flight_changed: { to: ['driver'], en: 'Flight changed', es: 'Cambio de vuelo' },",
    ],
    [/const KINDS_BY_EVENT.* = \{/, "$& flight_change: ['flight_changed'],"],
  ],
  'db/migrations/index.ts': [[/\n\];/, `{ name: '999-flights', sql: "${ADD_COLUMN}" }];`]],
};

function edited(path: string): string | undefined {
  const [, edits] = Object.entries(EDITS).find(([file]) => path.endsWith(`/src/${file}`)) ?? [];
  return edits?.reduce(
    (source, [from, to]) => {
      if (!from.test(source)) throw new Error(`${path} no longer has ${String(from)}.`);
      return source.replace(from, to);
    },
    readFileSync(path, 'utf8'),
  );
}

const ENTRY = `export { startTestServer } from './apps/server/test/server';
  export { readConfig } from './apps/server/src/config';
  export { openMigratedDriver } from './apps/server/src/db/open';`;

type Server = typeof import('../../apps/server/test/server') &
  typeof import('../../apps/server/src/config') &
  typeof import('../../apps/server/src/db/open');

/** Builds this server with those edits, and starts it on a database, which it migrates. */
export async function startNextVersion(DATABASE_URL: string) {
  mkdirSync(`${root}.cache`, { recursive: true });
  const outfile = `${root}.cache/next-version.mjs`;
  await build({
    stdin: { contents: ENTRY, resolveDir: root },
    outfile,
    bundle: true,
    format: 'esm',
    platform: 'node',
    plugins: [
      {
        name: 'next version',
        setup(bundler) {
          bundler.onResolve({ filter: /^[^./]/ }, ({ path }) =>
            path.startsWith('@taxi/') ? undefined : { external: true },
          );
          bundler.onLoad({ filter: /\.ts$/ }, ({ path }) => {
            const source = edited(path) ?? readFileSync(path, 'utf8');
            const url = JSON.stringify(pathToFileURL(path).href);
            return { contents: source.replaceAll('import.meta.url', url), loader: 'ts' };
          });
        },
      },
    ],
  });
  const next = (await import(outfile)) as Server;
  return next.startTestServer({ driver: await next.openMigratedDriver(next.readConfig({ DATABASE_URL })) });
}
