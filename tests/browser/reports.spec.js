import { readFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';

test('acceptance 4: two studies are reported, shared in two taps and submitted in a third', async ({
  app,
}) => {
  await app.onboard();
  await app.addPerson('Ana Reis', { isStudy: true });
  await app.addPerson('Ben Okafor', { isStudy: true });
  await app.tap('Log activity');
  await app.fillFields({ Hours: 3 });
  await app.tap('Choose people');
  await app.tap(/^Ana Reis/, 'checkbox');
  await app.tap(/^Ben Okafor/, 'checkbox');
  await app.tap('Done');
  await app.saveForm();

  await app.tap('Report');
  await app.expectValues({ 'Bible studies': 2, 'Return visits': 2 });
  await app.tap('Share');
  expect(await app.readSharedText()).toBe(
    'Ministry report: January 2027\nShared in the ministry: Yes\nHours: 3\nBible studies: 2\nReturn visits: 2',
  );
  await app.tap('Mark submitted');
  await expect(app.getText('Submitted on 15 Jan 2027')).toBeVisible();
});

test('a publisher marks last month as shared, submits it and corrects it', async ({ app }) => {
  await app.onboard();
  await app.callDevControl('setClock', '2027-02-01T08:00');
  await expect(app.getControl('I shared in February')).toBeVisible();
  await app.tap(/^Your January report is due/);
  await app.tap('I shared in the ministry');
  await app.expectValues({ 'Shared in the ministry': 'Yes' });
  await app.tap('Mark submitted');
  await app.tap(/^Type in totals/);
  await app.fillFields({ 'Bible studies': 1 });
  await app.saveForm();
  await expect(app.getText('Bible studies: sent 0, now 1')).toBeVisible();
  await app.tap('Update submitted');
  await expect(app.getText('Changed since you submitted it')).toBeHidden();
  const { fileName, filePath } = await app.downloadFile('Share as a text file');
  expect(fileName).toBe('Ministry-report-2027-01.txt');
  expect(readFileSync(filePath, 'utf8')).toContain('Bible studies: 1');
});
