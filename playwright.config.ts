import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  // Each worker starts a server of its own, and each test founds its own companies there.
  workers: 2,
  forbidOnly: process.env.CI === 'true',
  timeout: 240_000,
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: { launchOptions, actionTimeout: 60_000, screenshot: 'only-on-failure' },
});
