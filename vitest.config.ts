import { defineConfig } from 'vitest/config';
import { findPostgres } from './scripts/find-programs.mjs';

const serverTests = ['apps/server/src/**/*.test.ts', 'apps/server/test/*.test.ts', 'simulation/**/*.test.ts'];
const mobileSource = new URL('apps/mobile/src', import.meta.url).pathname;

export default defineConfig({
  resolve: { alias: { '@': mobileSource } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      // Screens are *.test.tsx, and run under jest-expo.
      {
        name: 'unit',
        include: ['packages/*/src/**/*.test.ts', 'apps/mobile/{src,test,service-worker}/**/*.test.ts'],
      },
      { name: 'embedded', include: serverTests },
      ...(findPostgres()
        ? [{ name: 'postgres', include: serverTests, globalSetup: 'apps/server/test/postgres-setup.ts' }]
        : []),
      // Real processes of the built command.
      { name: 'system', include: ['apps/server/test/system/**/*.test.ts'], testTimeout: 300_000 },
    ].map((test) => ({ extends: true, test })),
  },
});
