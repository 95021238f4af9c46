import { test as base, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

/** Every test starts on a new install, and fails on a console error or a request to anywhere but the preview. */
export const test = base.extend<{ app: AppDriver }>({
  app: [
    async ({ page, locale, baseURL }, run) => {
      const faults = [];
      page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
      page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
      page.on('request', (request) => {
        if (request.url().startsWith('http') && !request.url().startsWith(baseURL)) {
          faults.push(`Request to ${request.url()}`);
        }
      });
      await run(new AppDriver(page, locale, faults));
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
