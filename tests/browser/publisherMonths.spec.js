import { expect, test } from './support/fixtures';

test('a new publisher logs, sends and corrects three months across a year end', async ({ app, page }) => {
  test.slow();

  async function sendReport(expectedLines) {
    await app.tap('Share');
    expect((await app.readSharedText()).split('\n')).toEqual(expectedLines);
    await app.tap('Mark submitted');
    await expect(app.getText(/^Submitted on/)).toBeVisible();
    await app.tap('Back');
    await expect(app.getControl(/report is due/)).toBeHidden();
  }

  await app.open({ currentTime: '2026-11-10T10:00' });
  await app.tap('Get started');
  await app.tap('Goals', 'switch');
  await app.tap('Finish');
  await app.tap('Log activity');
  await app.fillFields({ Hours: 1, Minutes: 40 });
  await app.tap('Choose people');
  await app.fillFields({ 'Search people': 'Ana Reis' });
  await app.tap('Add a person');
  await app.tap('Bible study', 'switch');
  await app.fillFields({ 'Next visit': '2027-01-09' });
  await app.tap('Save');
  await expect(app.getText('Ana Reis')).toBeVisible();
  await app.saveForm();
  await app.expectValues({ Hours: '1 h 40 min', 'Bible studies': 1 });

  await app.callDevControl('setClock', '2026-12-01T08:00');
  await app.expectValues({ Hours: '0 h', 'Bible studies': 0 });
  await app.tap(/^Your November report is due/);
  await app.tap('Carry minutes over', 'switch');
  await sendReport([
    'Ministry report: November 2026',
    'Shared in the ministry: Yes',
    'Hours: 1 (40 min carried over)',
    'Bible studies: 1',
    'Return visits: 1',
  ]);

  await app.callDevControl('setClock', '2027-01-09T08:00');
  await page.reload();
  await app.tap('Report');
  await app.tap('I shared in the ministry');
  await sendReport(['Ministry report: December 2026', 'Shared in the ministry: Yes', 'Bible studies: 0']);
  await app.tap('Record a visit: Ana Reis');
  await app.tap('Visited');
  await app.tap('Log activity');
  await app.fillFields({ Minutes: 30, Placements: 2 });
  await app.tap('Choose people');
  await app.tap(/^Ana Reis/, 'checkbox');
  await app.tap('Done');
  await app.saveForm();

  await app.callDevControl('setClock', '2027-02-02T08:00');
  await app.tap(/^Your January report is due/);
  await sendReport([
    'Ministry report: January 2027',
    'Shared in the ministry: Yes',
    'Hours: 1 (10 min carried over)',
    'Bible studies: 1',
    'Return visits: 1',
    'Placements: 2',
  ]);
  await app.logEntry({ Date: '2027-01-30', Minutes: 50 });
  await expect(app.getText('Entry saved in January 2027')).toBeVisible();
  await app.tap('Report');
  await app.tap('Previous month');
  await expect(app.getText('Hours: sent 1 (10 min carried over), now 2')).toBeVisible();
});
