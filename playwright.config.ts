import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/journeys/support/devices.ts';

export default defineConfig({
  testDir: 'test/journeys',
  testMatch: '*.journey.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
});
