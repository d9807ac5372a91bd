import { expect, test } from './support/fixtures';

test('acceptance 1: Simple mode shows three tabs and zero totals', async ({ app, page }) => {
  await app.onboard();
  await expect(page.getByRole('tab')).toContainText(['Activity', 'Bible', 'Goals']);
  await expect(page.getByRole('tab')).toHaveCount(3);
  await app.expectValues({ Hours: '0 h', 'Bible studies': 0, 'Return visits': 0, Placements: 0 });
});

test('Settings is reachable with Activity off and with every module off, and data is kept', async ({
  app,
}) => {
  await app.onboard();
  await app.logEntry({ Hours: 2 });
  for (const moduleName of ['Activity', 'Bible', 'Goals']) {
    await app.tap('Settings');
    await app.tap(moduleName, 'switch');
    await app.tap('Back');
    await expect(app.getControl(moduleName, 'tab')).toBeHidden();
  }
  await app.tap('Settings');
  await app.tap('Activity', 'switch');
  await app.tap('Back');
  await app.expectValues({ Hours: '2 h' });
});

test('the theme persists and colors the root background', async ({ app, page }) => {
  await app.onboard();
  await app.tap('Settings');
  await app.tap('Sepia', 'radio');
  await page.reload();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(247, 236, 217)');
});
