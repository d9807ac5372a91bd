import { readFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';

test('the year in review shows the year and shares it as a document', async ({ app }) => {
  await app.onboard({ currentTime: '2026-12-31T10:00' });
  await app.logEntry({ Hours: 5, Placements: 3 });
  await app.callDevControl('setClock', '2027-01-01T10:00');
  await app.logEntry({ Hours: 1, Minutes: 30 });
  await app.tap('Goals', 'tab');
  await app.tap(/^Year in review/);

  await expect(app.getText('Best month: December')).toBeVisible();
  await app.expectValues({
    Hours: '6 h 30 min',
    Placements: 3,
    'Active days': 2,
    'Day streak': 2,
    'Month streak': 2,
  });
  await expect(app.getControl('January 2027. Hours: 1 h 30 min')).toBeVisible();
  await expect(app.getControl('First log: Earned on 31 Dec 2026')).toBeVisible();

  const { fileName, filePath } = await app.downloadFile('Share as a PDF');
  expect(fileName).toBe('Year-in-review-2026-27.pdf.html');
  expect(readFileSync(filePath, 'utf8')).toContain('<strong>6 h 30 min</strong>');

  await app.tap('Previous year');
  await expect(app.getText('2025–26')).toBeVisible();
  await expect(app.getText('Nothing recorded')).toBeVisible();
  await expect(app.getControl('Share as a PDF')).toBeHidden();
});
