import path from 'node:path';

import { expect, test } from './support/fixtures';
import { chooseRosterFile, openRosterImport, previewRosterLines } from './support/imports';

const getFixturePath = (fileName) => path.join(__dirname, '../fixtures/roster', fileName);

test('a roster is imported once, and only after its problems and questions are settled', async ({ app }) => {
  await app.onboard({ mode: 'Advanced' });
  await openRosterImport(app);
  await chooseRosterFile(app, getFixturePath('windows-1252.csv'));
  await expect(app.getText(/not UTF-8/)).toBeVisible();
  await chooseRosterFile(app, getFixturePath('excel-semicolons.xlsx'));
  await expect(app.getText('South · Auxiliary pioneer')).toBeVisible();
  await app.getControl('Add 5 members').dblclick();
  await expect(app.getText('5 members added')).toBeVisible();

  await openRosterImport(app);
  await chooseRosterFile(app, getFixturePath('clean.csv'));
  await app.expectValues({ New: 0, Existing: 5 });
  await app.tap('Change');
  const lines = ['Name,Group,Role', 'Mei Chen,South', 'Ana Reis,North,Chef'];
  await previewRosterLines(app, lines);
  await expect(app.getText('Row 3')).toBeVisible();
  await expect(app.getControl(/^Add \d/)).toBeHidden();
  await app.tap('Edit the list');
  await expect(app.getField('Names or spreadsheet cells')).toHaveValue(lines.join('\n'));

  await previewRosterLines(app, [...lines.slice(0, 2), 'Ana Reis,North,RP']);
  await expect(app.getControl('1 question to answer')).toBeDisabled();
  await app.tap('Add as new', 'radio');
  for (const exitLabel of ['Back', 'Change']) {
    await app.tap(exitLabel);
    await app.tap('Keep editing');
  }
  await app.tap('Add 2 members');
  await expect(app.getText('0 of 7')).toBeVisible();
});

test('a roster of 5000 rows renders only the visible ones', async ({ app }) => {
  await app.onboard({ mode: 'Advanced' });
  await openRosterImport(app);
  const text = Array.from({ length: 5000 }, (_, index) => `Ana Reis ${index}`).join('\n');
  await chooseRosterFile(app, { name: 'large.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
  await expect(app.getText('Ana Reis 0')).toBeVisible();
  expect(await app.getText(/^Ana Reis/).count()).toBeLessThan(60);
  await app.tap('Add 5,000 members');
  await expect(app.getText('0 of 5,000')).toBeVisible();
});
