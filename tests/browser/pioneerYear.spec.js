import { openBackupFile, reduceKeyDerivationCost, saveBackupFile } from './support/backup';
import { expect, test } from './support/fixtures';

test('a regular pioneer completes a service year, and moves to a new phone by backup', async ({ app }) => {
  test.slow();
  const setDate = (date) => app.callDevControl('setClock', `${date}T09:00`);
  const expectGoalProgress = (percentage) => app.expectValues({ '600 hours a year': `${percentage}%` });

  /** Submits the previous month's report on the 1st of `dueMonth`, after typing in `totals`. */
  async function submitReport(dueMonth, totals, expectedValues) {
    await setDate(`${dueMonth}-01`);
    await app.tap(/report is due/);
    await app.tap(/^Type in totals/);
    await app.fillFields(totals);
    await app.saveForm();
    await app.expectValues(expectedValues);
    await app.tap('Mark submitted');
    await expect(app.getText(/^Submitted on 1 /)).toBeVisible();
    await app.tap('Back');
  }

  await reduceKeyDerivationCost(app);
  await app.onboard({ role: 'Regular pioneer', currentTime: '2026-09-01T09:00' });
  await app.tap('Goals', 'tab');
  await app.tap('Add: 600 hours a service year');
  await app.tap('Activity', 'tab');
  await app.logEntry({ Hours: 6, Minutes: 40 });
  await expectGoalProgress(1);
  await app.tap('Report');
  await app.tap('Carry minutes over', 'switch');
  await app.tap('Previous month');
  await app.tap('Your role Publisher');
  await expect(app.getText('later roles, such as Regular pioneer from September 2026')).toBeVisible();
  await app.tap('Back');
  await app.tap('Back');
  await submitReport('2026-10', { Hours: 43 }, { Hours: '49 (40 min carried over)' });
  await app.logEntry({ Hours: 2, Minutes: 30 });
  await submitReport('2026-11', { Hours: 48 }, { Hours: '51 (10 min carried over)' });

  await app.tap('Log activity');
  await app.tap('Credit time', 'radio');
  await app.fillFields({ Hours: 23 });
  await app.saveForm();
  await submitReport('2026-12', { Hours: 40 }, { Hours: '40 (10 min carried over)', Credit: 23 });
  // November counts as 55 h, so the total is 155:10. Uncapped credit would make it 27%.
  await expectGoalProgress(25);
  for (const dueMonth of ['2027-01', '2027-02', '2027-03'])
    await submitReport(dueMonth, { Hours: 50 }, { Hours: '50 (10 min carried over)' });

  await app.tap(/^Keep your records safe/);
  const { filePath } = await saveBackupFile(app);
  await app.callDevControl('reinstall', 'empty');
  await openBackupFile(app, filePath);
  await app.expectValues({ 'Submitted reports': 'Backup 6, Phone 0', Goals: 'Backup 1, Phone 0' });
  await app.tap('Restore my records');
  await app.tap('Not now');
  await expectGoalProgress(50);
  await expect(app.getControl(/Latest badge · 1 Mar 2027$/)).toBeVisible();
  await expect(app.getControl(/report is due|^Keep your records safe|fresh backup/)).toBeHidden();

  // February's 10 carried minutes complete the hour.
  await app.logEntry({ Hours: 1, Minutes: 50 });
  await submitReport('2027-04', { Hours: 48 }, { Hours: 50 });
  await expect(app.getControl(/^Time for a fresh backup/)).toBeVisible();
  for (const dueMonth of ['2027-05', '2027-06', '2027-07'])
    await submitReport(dueMonth, { Hours: 60 }, { Hours: 60 });
  await submitReport('2027-08', { Hours: 58 }, { Hours: 58 });
  await expectGoalProgress(98);
  await app.logEntry({ Hours: 7, Minutes: 20 });
  await expectGoalProgress(100);
  await submitReport('2027-09', { Hours: 20 }, { Hours: '27 (and 20 min)' });
  await expectGoalProgress(0);

  await app.tap(/Latest badge/);
  await app.expectValues({
    'First log': 'Earned on 1 Sept 2026',
    '6 on-time reports': 'Earned on 1 Mar 2027',
    'Goal met': 'Earned on 1 Aug 2027',
    '12 months in a row': 'Earned on 1 Aug 2027',
    '12 reports submitted': 'Earned on 1 Sept 2027',
  });
});
