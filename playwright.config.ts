import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE } from './testing/chromium';

export default defineConfig({
  testDir: 'testing/browser',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'dot',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  // Every test runs on a phone set to UTC−5, so that a time in the device's zone cannot pass.
  use: { ...PHONE, timezoneId: 'America/Panama', launchOptions: chromiumOptions, actionTimeout: 15_000 },
});
