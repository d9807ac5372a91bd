const { defineConfig } = require('@playwright/test');

const { getLaunchOptions } = require('./dev/chromium');
const { getBasePort, getEmulatorUrls } = require('./dev/firebase/settings');

const port = Number(process.env.SHEAF_PORT ?? 8090);

const emulatorServer = {
  // The tsx command would kill the script before it has stopped the emulators.
  command: 'node --import tsx dev/scripts/serveEmulators.ts',
  url: `${getEmulatorUrls(getBasePort('test')).functionsUrl}/backupList`,
  timeout: 180_000,
  gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
};

// Only the backup tests need the emulators, so a direct `playwright test` starts them only on request.
const hasEmulators =
  process.env.npm_lifecycle_event === 'test:browser' || 'SHEAF_EMULATOR_PORT' in process.env;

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
  webServer: [
    { command: `tsx dev/scripts/serveWebBuild.ts ${port}`, port },
    ...(hasEmulators ? [emulatorServer] : []),
  ],
});
