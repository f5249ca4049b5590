import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/browser';
import { findHeadlessShell } from './scripts/find-programs.mjs';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: './e2e/support/set-up.ts',
  // Each worker starts a server of its own, and each test founds its own companies there.
  workers: Math.min(availableParallelism(), 6),
  fullyParallel: true,
  forbidOnly: process.env.CI === 'true',
  timeout: 240_000,
  expect: { timeout: 45_000, toPass: { timeout: 45_000 } },
  reporter: 'list',
  use: {
    launchOptions: { ...launchOptions, executablePath: findHeadlessShell() ?? launchOptions.executablePath },
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
