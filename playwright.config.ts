import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './e2e/support/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // A toast lasts six seconds, which a stalled machine can miss. A retried test is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: { command: `sirv dist/preview --single --dev --quiet --host 127.0.0.1 --port ${port}`, port },
});
