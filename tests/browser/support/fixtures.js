import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

export { expect };

/** Every test fails on a console error, an uncaught exception, or a request outside `app.allowedOrigins`. */
export const test = baseTest.extend({
  app: [
    async ({ page, context, baseURL }, runTest) => {
      const app = new AppDriver(page, baseURL);
      const problems = [];
      page.on('pageerror', (error) => problems.push(`Uncaught: ${error.stack}`));
      page.on('console', (message) => {
        const isExpected = app.expectedConsoleErrors.some((pattern) => pattern.test(message.text()));
        if (message.type() === 'error' && !isExpected) problems.push(`Console: ${message.text()}`);
      });
      context.on('request', (request) => {
        const url = new URL(request.url());
        if (url.protocol !== 'data:' && !app.allowedOrigins.has(url.origin)) problems.push(`Request: ${url}`);
      });
      await runTest(app);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});
