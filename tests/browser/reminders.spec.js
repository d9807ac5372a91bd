import { expect, test } from './support/fixtures';
import { answerPrompt, enableLock } from './support/lock';
import { getNotification, pollScheduledTimes } from './support/reminders';

async function setPermission(app, notificationPermission) {
  await app.callDevControl('updateState', { notificationPermission });
  await app.callDevControl('simulateBackground', 1000);
}

test('acceptance 12: with the permission denied, a next visit is saved and the banner shows', async ({
  app,
}) => {
  await app.onboard({ devState: { notificationPermission: 'denied' } });
  const banner = app.getControl('Open system settings');
  await app.addPerson('Mei Chen');
  await expect(banner).toBeHidden();

  await app.addPerson('Ana Reis', { 'Next visit': '2027-01-16' });
  await expect(app.getText('Notifications are off')).toBeInViewport();
  await pollScheduledTimes(app).toEqual([]);
  await banner.click();
  expect((await app.callDevControl('getState')).events.join()).toContain('Opened system settings');
  await app.tap('Not now');
  await expect(banner).toBeHidden();

  await app.tap('Reminders');
  await expect(app.getControl(/^Visit Ana Reis/)).toBeVisible();
  await expect(banner).toBeVisible();
  await setPermission(app, 'granted');
  await expect(banner).toBeHidden();
  await pollScheduledTimes(app, 'visit').toEqual(['2027-01-16 09:00:00']);

  await app.tap(/^Visit Ana Reis/);
  await app.tap('Edit');
  await app.tap('Clear Next visit');
  await app.saveForm();
  await pollScheduledTimes(app, 'visit').toEqual([]);
  await app.tap('Back');
  await app.tap('Back');
  await app.tap('All people');
  await expect(app.page.getByRole('heading', { level: 2 })).toHaveText(['No date']);
});

test('a publisher without visits is offered the report reminder, which opens its month', async ({ app }) => {
  await app.onboard({ devState: { notificationPermission: 'undetermined' } });
  await expect(app.getControl('All people')).toBeVisible();
  await expect(app.getControl('Turn on reminders')).toBeHidden();
  await app.logEntry({ Hours: 1 });
  await app.tap('Turn on reminders');
  await app.tap('Allow');
  const reportTimes = ['02', '03', '04'].map((month) => `2027-${month}-01 09:00:00`);
  await pollScheduledTimes(app).toEqual(reportTimes);

  await app.tap('Settings');
  await app.tap('Report reminder', 'switch');
  await pollScheduledTimes(app).toEqual([]);
  await app.tap('Report reminder', 'switch');
  await pollScheduledTimes(app).toEqual(reportTimes);
  await app.tap(/^Get reminders on time/);
  expect((await app.callDevControl('getState')).events.join()).toContain('Opened exact alarm settings');

  await app.callDevControl('setClock', '2027-02-01T09:00');
  await getNotification(app).filter({ hasText: 'Your report for January' }).click();
  await expect(app.getControl('Mark submitted')).toBeVisible();
  await expect(app.getText('January 2027').first()).toBeVisible();
});

test('a notification tapped while locked shows the lock first, also at a cold start', async ({
  app,
  page,
}) => {
  await app.onboard();
  await app.addPerson('Ana Reis', { 'Next visit': '2027-01-16', Address: '12 Mill Lane' });
  await app.addPerson('Mei Chen', { 'Next visit': '2027-01-17', Address: '3 Orchard Road' });
  await enableLock(app);

  for (const [day, address, isColdStart] of [
    ['2027-01-16', '12 Mill Lane', false],
    ['2027-01-17', '3 Orchard Road', true],
  ]) {
    await app.callDevControl('setAppState', 'background');
    if (isColdStart) await page.reload();
    else await app.callDevControl('advanceClock', 120_000);
    await answerPrompt(app, 'Cancel');
    await app.callDevControl('setClock', `${day}T09:00`);
    await expect(getNotification(app)).toHaveText(/^Return visit\sYou planned a visit for 0?9:00\.$/);
    await getNotification(app).click();
    await expect(app.getControl('Sheaf is locked', 'heading')).toBeVisible();
    // The last screen stays mounted under the lock, transparent, so a text locator would still match it.
    expect(await page.locator('body').ariaSnapshot()).not.toMatch(/Ana Reis|Mei Chen/);
    await expect(page.getByText('Visit history')).toHaveCount(0);

    await app.tap('Unlock');
    await answerPrompt(app, 'Succeed');
    await expect(app.getControl('Return visit', 'heading')).toBeVisible();
    await expect(app.getText(address)).toBeVisible();
  }
});

test('a keeper’s reminders open their month, and "Delete all data" cancels every reminder', async ({
  app,
}) => {
  await app.open({ sampleName: 'year', currentTime: '2027-01-06T08:00' });
  await pollScheduledTimes(app, 'missingReports').toContain('2027-01-06 09:00:00');
  await app.callDevControl('setClock', '2027-01-06T09:00');
  await getNotification(app).filter({ hasText: 'Collect the missing reports' }).click();
  await expect(app.getControl(/^Dec.* reports$/, 'heading')).toBeVisible();
  await app.tap('Back');

  await app.callDevControl('setClock', '2027-01-18T08:00');
  await app.tap(/^Reminders: \d+ today/);
  await app.tap(/^Send the summary The totals for December/);
  await expect(app.getControl('Summary', 'heading')).toBeVisible();
  await expect(app.getText('December 2026').first()).toBeVisible();
  await app.tap('Back');
  await app.tap('Back');

  await app.tap('Settings');
  await pollScheduledTimes(app).not.toEqual([]);
  await app.tap(/^Delete all data/);
  await app.tap('Delete everything');
  await expect(app.getControl('Get started')).toBeVisible();
  await pollScheduledTimes(app).toEqual([]);
  await expect(getNotification(app)).toHaveCount(0);
});
