import { expect, test } from './support/fixtures';

test('acceptance 2: an entry updates Home and survives a reload', async ({ app, page }) => {
  await app.onboard();
  await app.tap('Log activity');
  await app.tap('Increase Hours');
  await app.tap('Decrease Minutes');
  await expect(app.getField('Minutes')).toHaveValue('55');
  await app.getControl('Increase Minutes').click({ clickCount: 7 });
  await expect(app.getField('Minutes')).toHaveValue('30');
  await app.fillFields({ Placements: 2 });
  await app.saveForm();
  await app.expectValues({ Hours: '1 h 30 min', Placements: 2 });
  expect((await app.callDevControl('getState')).events).toContain('Haptic: success');
  await page.reload();
  await app.expectValues({ Hours: '1 h 30 min', Placements: 2 });
});

test('acceptance 3: a day above 1,440 minutes is refused', async ({ app }) => {
  await app.onboard();
  await app.logEntry({ Minutes: 1400 });
  await app.tap('Log activity');
  await app.fillFields({ Minutes: 60 });
  await app.tap('Save');
  await expect(app.getText('over the limit of 24 hours a day')).toBeVisible();
  await expect(app.getField('Minutes')).toHaveValue('60');
});

test('invalid values show a message beside their field and keep the input', async ({ app }) => {
  await app.onboard();
  await app.tap('Log activity');
  await app.fillFields({ Note: 'With Marta' });
  await app.tap('Save');
  await expect(app.getText('Enter a time from 1 minute to 24 hours.')).toBeVisible();
  await app.tap('Increase Hours');
  await expect(app.getText('Enter a time from 1 minute to 24 hours.')).toBeHidden();
  await app.fillFields({ Minutes: 1441, Placements: -1 });
  await expect(app.getText('from 0 to 1,440')).toBeVisible();
  await expect(app.getText('from 0 to 9,999')).toBeVisible();
  await app.tap('Back');
  await app.tap('Keep editing');
  await expect(app.getField('Note')).toHaveValue('With Marta');
  await app.tap('Back');
  await app.tap('Discard');
  await app.expectValues({ Hours: '0 h' });
});

test('a failed write keeps the form, and a double tap on the retry saves once', async ({ app }) => {
  await app.onboard();
  await app.tap('Log activity');
  await app.fillFields({ Hours: 2 });
  await app.callDevControl('updateState', { isDiskFull: true });
  await app.tap('Save');
  await expect(app.getText('out of space')).toBeVisible();
  await app.callDevControl('updateState', { isDiskFull: false });
  await app.getControl('Save').evaluate((button) => [button.click(), button.click()]);
  await app.expectValues({ Hours: '2 h' });
  await expect(app.getControl(/^Today/)).toHaveCount(1);
});

test('an entry is edited and deleted from the month list', async ({ app }) => {
  await app.onboard({ role: 'Regular pioneer' });
  await app.logEntry({ Hours: 1 });
  await app.tap('All entries');
  await app.tap(/^Today/);
  await app.tap('Credit time', 'radio');
  await app.saveForm();
  await app.tap(/^Today Credit time/);
  await app.getControl('Delete entry').dblclick({ delay: 40 });
  await app.tap('Delete');
  await expect(app.getText('No entries in this month')).toBeVisible();
});

test('the timer survives a restart and opens a filled-in entry', async ({ app, page }) => {
  await app.onboard();
  await app.tap('Start timer');
  await expect(app.getText('Timer running')).toBeVisible();
  await app.callDevControl('advanceClock', 75 * 60_000);
  await page.reload();
  await app.tap('Stop and log');
  await expect(app.getField('Minutes')).toHaveValue('15');
  await app.saveForm();
  await app.expectValues({ Hours: '1 h 15 min' });
  await expect(app.getControl('Start timer')).toBeVisible();
});

test('an app left open overnight defaults a new entry to the new day', async ({ app }) => {
  await app.onboard();
  await app.callDevControl('setClock', '2027-01-31T23:59:58');
  await expect(app.getText('February 2027')).toBeVisible();
  await app.tap('Log activity');
  await expect(app.getField('Date')).toHaveValue('2027-02-01');
});
