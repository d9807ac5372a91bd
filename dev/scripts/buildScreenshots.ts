// Writes the README's screenshots to docs/images, from the sample year.
import type { AddressInfo } from 'node:net';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '@/dev/chromium';
import { buildWeb, serveWebBuild } from '@/dev/webBuild';
import { AppDriver } from '@/tests/browser/support/AppDriver';

const SETTLE_MS = 1500;

const SCREENSHOTS: { name: string; theme: string; tabName: string; buttonName?: RegExp }[] = [
  { name: 'home', theme: 'light', tabName: 'Activity' },
  { name: 'goals', theme: 'dark', tabName: 'Goals' },
  { name: 'congregation', theme: 'light', tabName: 'Congregation', buttonName: /^Collect/ },
  { name: 'bible', theme: 'sepia', tabName: 'Bible', buttonName: /^Continue/ },
];

async function buildScreenshots(): Promise<void> {
  buildWeb('ignore');
  const server = await serveWebBuild(0);
  const browser = await chromium.launch(getLaunchOptions());
  try {
    for (const { name, theme, tabName, buttonName } of SCREENSHOTS) {
      const page = await browser.newPage({
        viewport: { width: 390, height: 844 },
        deviceScaleFactor: 1.5,
        locale: 'en-GB',
      });
      const app = new AppDriver(page, `http://localhost:${(server.address() as AddressInfo).port}`);
      await app.open({ sampleName: 'year', theme });
      await app.tap(tabName, 'tab');
      if (buttonName) await app.tap(buttonName);
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `docs/images/${name}.png` });
    }
  } finally {
    await browser.close();
    server.close();
  }
}

void buildScreenshots();
