import { expect, test } from './support/fixtures';

const getCelebration = (app) => app.getControl(/^Well done!/, 'group');
const getConfetti = (app) => getCelebration(app).locator('[style*="translateX"]');

async function countHaptics(app) {
  const { events } = await app.callDevControl('getState');
  return events.filter((event) => /haptic/i.test(event)).length;
}

/** Runs in the page. Compares the element's markup, inline styles included, across ten frames. */
async function detectAnimation(element) {
  const initialMarkup = element.outerHTML;
  for (let frame = 0; frame < 10; frame++) await new Promise(requestAnimationFrame);
  return element.outerHTML !== initialMarkup;
}

test('a badge is celebrated once without blocking taps, and streaks cross a daylight-saving change', async ({
  app,
  page,
}) => {
  await app.onboard({ currentTime: '2027-03-27T23:50' });
  await app.logEntry({ Hours: 1 });
  const celebration = getCelebration(app);
  await expect(getConfetti(app)).not.toHaveCount(0);
  await expect(celebration).toHaveCSS('pointer-events', 'none');
  await expect(celebration).toHaveAccessibleName('Well done! A new badge: First log');
  await expect(celebration).toBeHidden();
  // One confirms the save, and one belongs to the celebration.
  expect(await countHaptics(app)).toBe(2);

  await page.reload();
  await expect(app.getControl('First log Latest badge · 27 Mar 2027')).toBeVisible();
  for (const currentTime of ['2027-03-28T23:50', '2027-03-29T00:10']) {
    await app.callDevControl('setClock', currentTime);
    await app.logEntry({ Minutes: 10 });
  }
  await app.tap('Goals', 'tab');
  await app.expectValues({
    'Day streak': '3. Best 3',
    'Week streak': '2. Best 2',
    'Month streak': '1. Best 1',
  });
  await app.tap('7-day streak: 3 of 7');
  await expect(app.getText('Log activity on 7 days in a row.')).toBeVisible();
  expect(await countHaptics(app)).toBe(2);
});

test('a publisher keeps a month streak, and reduced motion leaves the celebration still', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.setViewportSize({ width: 360, height: 640 });
  await app.onboard({ currentTime: '2026-11-15T10:00' });
  await app.tap('I shared in the ministry');
  await expect(app.getText('Shared this month')).toBeVisible();
  await app.callDevControl('setClock', '2027-01-10T10:00');
  await app.tap('I shared in January');
  await app.tap('Goals', 'tab');
  await app.tap('Open the December report');
  await app.tap('I shared in the ministry');

  const celebration = getCelebration(app);
  expect(await celebration.evaluate(detectAnimation)).toBe(false);
  expect(await getConfetti(app).count()).toBe(0);
  await expect(celebration).toContainText('3 months in a row');
  const { y, height } = await celebration.boundingBox();
  expect(y + height).toBeLessThan((await app.getControl('Mark submitted').boundingBox()).y);
});

test('with the Goals module off, a badge is earned silently', async ({ app }) => {
  async function toggleGoals() {
    await app.tap('Settings');
    await app.tap('Goals', 'switch');
    await app.tap('Back');
  }

  await app.onboard();
  await toggleGoals();
  await app.logEntry({ Hours: 1 });
  await toggleGoals();
  await app.tap(/Latest badge/);
  await expect(app.getText('1 of 25 earned')).toBeVisible();
  await app.tap('First log: Earned on 15 Jan 2027');
  await app.tap('Close');
  expect(await countHaptics(app)).toBe(1);
});
