import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';
import { findPostgres } from './scripts/find-programs.mjs';

const serverTests = ['apps/server/src/**/*.test.ts', 'apps/server/test/*.test.ts', 'simulation/**/*.test.ts'];
/** Tests named so are about one kind of database. Every other server test runs on both. */
const onlyOn = (database: string) => [`**/${database}.test.ts`, `**/*.${database}.test.ts`];

const projects = [
  // Screens are *.test.tsx, and run under jest-expo.
  {
    name: 'unit',
    include: ['{packages/*,apps/mobile,apps/passenger}/{src,test,service-worker}/**/*.test.ts'],
  },
  // Each file has a server and a database of its own, so files can share the loaded modules.
  { name: 'embedded', include: serverTests, exclude: onlyOn('postgres'), isolate: false },
  {
    name: 'postgres',
    include: serverTests,
    exclude: onlyOn('embedded'),
    isolate: false,
    globalSetup: 'apps/server/test/postgres-setup.ts',
  },
  // Real processes of the built command.
  {
    name: 'system',
    include: ['apps/server/test/system/*.test.ts'],
    globalSetup: 'apps/server/test/system/build-setup.ts',
    testTimeout: process.env.FAULTS === 'long' ? 3_600_000 : 600_000,
  },
  // It downloads every library twice, so `npm test` leaves it to `npm run test:package`.
  { name: 'package', include: ['apps/server/test/package/*.test.ts'], testTimeout: 900_000 },
];

/** The system tests are the longest, and would leave cores idle if they came last. */
class SystemFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    const rank = ({ project }: TestSpecification) => Number(project.name !== 'system');
    return (await super.sort(files)).sort((a, b) => rank(a) - rank(b));
  }
}

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    sequence: { sequencer: SystemFirst },
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000 } },
    projects: projects
      .filter(({ name }) => name !== 'postgres' || findPostgres())
      .map((test) => ({ extends: true, test })),
  },
});
