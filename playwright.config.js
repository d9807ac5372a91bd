const { defineConfig } = require('@playwright/test');

const { getLaunchOptions } = require('./dev/chromium');

const port = Number(process.env.SHEAF_PORT ?? 8090);

module.exports = defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  maxFailures: process.env.CI ? 0 : 4,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  webServer: { command: `tsx dev/scripts/serveWebBuild.ts ${port}`, port },
});
