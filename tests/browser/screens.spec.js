// Walks every screen and audits each with axe. With SHEAF_SCREENSHOT_DIRECTORY set, it
// also saves screenshots. SHEAF_VARIANTS selects `<data>-<theme>-<layout>` combinations.
import { readdirSync } from 'node:fs';
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';

const LAYOUTS = {
  phone: { viewport: { width: 390, height: 844 }, textScale: 1 },
  small: { viewport: { width: 360, height: 640 }, textScale: 1.3 },
  tablet: { viewport: { width: 820, height: 1180 }, textScale: 1 },
};
/** These reach further screens on a fresh install, so by default they also run empty. */
const EMPTY_TOUR_NAMES = ['backup', 'goals', 'reminders', 'storage', 'territories', 'witnessing'];
const SCREENSHOT_DIRECTORY = process.env.SHEAF_SCREENSHOT_DIRECTORY;
const TOUR_DIRECTORY = path.join(__dirname, 'tours');

/** Runs in the page. Scales the text rules that react-native-web inserts, as the phone's text size setting does. */
function installTextScale(textScale) {
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    return insertRule.call(
      this,
      rule.replace(
        /(font-size|line-height):([\d.]+)px/g,
        (_, property, size) => `${property}:${size * textScale}px`,
      ),
      index,
    );
  };
}

for (const fileName of readdirSync(TOUR_DIRECTORY)) {
  const { walkScreens } = require(path.join(TOUR_DIRECTORY, fileName));
  const tourName = path.parse(fileName).name;

  const defaultVariants = [
    'full-dark-phone',
    ...(EMPTY_TOUR_NAMES.includes(tourName) ? ['empty-light-phone'] : []),
  ];

  for (const variant of process.env.SHEAF_VARIANTS?.split(',') ?? defaultVariants) {
    const [data, theme, layoutName] = variant.split('-');

    test(`screens: ${tourName} ${variant}`, async ({ app, page }) => {
      test.slow();
      await page.setViewportSize(LAYOUTS[layoutName].viewport);
      await page.addInitScript(installTextScale, LAYOUTS[layoutName].textScale);
      let screenCount = 0;

      async function captureScreen(screenName) {
        await expect(app.getControl('Loading', 'progressbar')).toHaveCount(0);
        screenCount += 1;
        if (SCREENSHOT_DIRECTORY) {
          await page.waitForTimeout(400);
          await page.screenshot({
            path: path.join(
              SCREENSHOT_DIRECTORY,
              `${tourName}-${variant}-${String(screenCount).padStart(2, '0')}-${screenName}.png`,
            ),
          });
        }
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .options({ resultTypes: ['violations'] })
          .analyze();
        const findings = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
        expect.soft(findings, screenName).toEqual([]);
      }

      const isFull = data === 'full';
      if (isFull) await app.open({ theme, sampleName: 'year' });
      else if (tourName === 'onboarding') await app.open({ theme });
      else await app.onboard({ theme, mode: 'Advanced' });
      await walkScreens({ app, page, isFull, captureScreen });
      expect(screenCount).toBeGreaterThan(0);
    });
  }
}
