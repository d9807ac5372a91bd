import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 360, height: 640 } });

test('acceptance 7: a 10-hour goal with 10 hours logged shows 100 % and its badge', async ({ app }) => {
  await app.onboard();
  await app.tap('Set a goal');
  await app.tap(/^Your own goal/);
  await app.tap('Save');
  for (const [target, message] of [
    ['', 'Enter a whole number, 1 or more.'],
    [745, 'A month has at most 744 hours.'],
    [0, 'Enter a whole number, 1 or more.'],
    [9999, 'A month has at most 744 hours.'],
    [-3, 'Enter a whole number, 1 or more.'],
  ]) {
    await app.fillFields({ 'Target for the month': target });
    await expect(app.getText(message)).toBeVisible();
  }
  await app.fillFields({ 'Target for the month': 10 });
  await app.saveForm();

  await app.tap('Activity', 'tab');
  await app.logEntry({ Hours: 9, Minutes: 59 });
  await app.expectValues({ '10 hours a month': '99%' });
  await app.logEntry({ Minutes: 1 });
  await app.expectValues({ '10 hours a month': '100%' });
  await app.tap('Goals', 'tab');
  await app.expectValues({ Progress: '100%' });
  await expect(app.getControl(/^Goal met.*Earned/)).toBeVisible();
});

test('a pioneer starts mid-year, plans a week and adds days away', async ({ app, page }) => {
  await app.onboard({ role: 'Regular pioneer', currentTime: '2027-01-01T10:00' });
  await app.tap('Goals', 'tab');
  await expect(app.getControl('Add: 400 hours by August')).toBeVisible();
  await app.tap('Add: 600 hours a service year');
  await app.tap('Add earlier months');
  await app.fillFields({ 'September 2026: Hours': 100, 'December 2026: Hours': 800 });
  await app.tap('Save');
  await expect(app.getText('from 0 to 744')).toBeVisible();
  await app.fillFields({ 'December 2026: Hours': 80 });
  await app.saveForm();
  await app.expectValues({ Pace: '20 h behind', 'Each month': '52 h 30 min', 'Each week': '12 h 6 min' });

  await app.tap('Weekly plan');
  await app.getControl('Increase Tuesday').click({ clickCount: 4 });
  await app.getControl('Increase Saturday').click({ clickCount: 4 });
  await expect(app.getText('Your plan brings you to 320 h. Add 8 h 4 min a week')).toBeVisible();
  await app.tap('Fit my plan to this goal');
  await app.expectValues({ Tuesday: '6 h', Saturday: '6 h' });
  await expect(app.getText('600 h (goal met on 31 Aug).')).toBeVisible();
  await app.tap(/^Add days away/);
  await app.fillFields({ 'First day': '2027-03-01', 'Last day': '2027-03-07' });
  await app.tap('Add');
  await expect(app.getText('Your plan brings you to 588 h')).toBeVisible();
  await app.tap('Remove 1 Mar to 7 Mar 2027');
  await app.saveForm();
  await page.reload();
  await expect(app.getText('12 h 6 min a week gets you to 600 hours.')).toBeVisible();
  await app.tap('600 hours a year: 30%');
  await expect(app.getText('600 h (goal met on 31 Aug).')).toBeVisible();
});

test('charts show a tapped value for any metric and period, and the calendar opens a day', async ({
  app,
}) => {
  await app.onboard();
  await app.logEntry({ Date: '2026-12-05', Hours: 3, Placements: 7, Note: 'Market' });
  await app.tap('Goals', 'tab');
  await expect(app.getText('You have shared in 1 month of 2026–27.')).toBeVisible();
  await app.tap('December 2026. Field time: 3 h');
  await expect(app.getControl('Hours by month', 'group')).toContainText('December 20263 h');
  await app.tap('Earlier: Hours by month');
  await expect(app.getControl('Hours by month', 'group')).toContainText('November 20260 h');

  await app.tap('Placements', 'radio');
  await app.tap('Year', 'radio');
  await app.tap('End of Dec 2026. So far: 7');
  await expect(app.getControl('Placements: running total', 'group')).toContainText('End of Dec 20267');
  await app.getControl('Previous year').first().click();
  await expect(app.getControl('December 2025. Placements: 0')).toBeVisible();
  await app.tap('Previous month');
  await app.tap(/^Sat,? 5 Dec: 7$/);
  await expect(app.getText('Market')).toBeVisible();
});

test('the goal on Home can be chosen, edited, ended and deleted', async ({ app }) => {
  await app.open({ sampleName: 'year' });
  await app.tap('Choose the goal on Home');
  await app.tap(/^10 return visits a month/, 'radio');
  for (const name of ['Log activity', 'Report'])
    await expect(app.getControl(name)).toBeInViewport({ ratio: 1 });
  await app.tap(/^10 return visits a month: /);
  await app.tap('Edit goal');
  await app.fillFields({ 'Target for the month': 12 });
  await app.saveForm();
  await expect(app.getControl('12 return visits a month', 'heading')).toBeVisible();

  await app.tap('End goal');
  await app.getControl('End this goal?', 'alertdialog').getByRole('button', { name: 'End goal' }).click();
  await expect(app.getText('This goal has ended.')).toBeVisible();
  await expect(app.getText(/^Met in \d+ of 15$/)).toBeVisible();
  await expect(app.getText(/^\d+ of 10$/).first()).toBeVisible();
  await app.tap('Delete goal');
  await app.tap('Delete');
  await expect(app.getControl(/^50 hours a month: /)).toBeVisible();
});
