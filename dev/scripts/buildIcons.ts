// Renders the brand mark to the PNG files that the app config names.
import { chromium } from '@playwright/test';

import { BAND_PATH, STALK_PATH, STALK_TRANSFORMS } from '@/constants/brandMark';
import { BRAND_COLORS } from '@/constants/theme';
import { getLaunchOptions } from '@/dev/chromium';

const ICONS = [
  {
    name: 'icon',
    size: 1024,
    margin: 16,
    color: BRAND_COLORS.gold,
    background: `linear-gradient(${BRAND_COLORS.headerGradient.join()})`,
  },
  { name: 'adaptive-icon', size: 1024, margin: 36, color: BRAND_COLORS.gold, background: 'none' },
  { name: 'splash', size: 512, margin: 8, color: BRAND_COLORS.gold, background: 'none' },
  { name: 'notification-icon', size: 96, margin: 0, color: 'white', background: 'none' },
];

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const paths = `${STALK_TRANSFORMS.map((transform) => `<path d="${STALK_PATH}" transform="${transform}"/>`).join('')}<path d="${BAND_PATH}"/>`;
  for (const { name, size, margin, color, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const viewBox = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
    await page.setContent(
      `<svg viewBox="${viewBox}" fill="${color}" style="position:fixed;inset:0;background:${background}">${paths}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: background === 'none' });
  }
  await browser.close();
}

void buildIcons();
