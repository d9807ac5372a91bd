import { readFileSync } from 'node:fs';

import { findMarkers } from '../support/markerScan';
import { expect, test } from './support/fixtures';
import { answerPrompt, enableLock } from './support/lock';

test('the Privacy screen counts the records and exports them after the prompt', async ({ app, page }) => {
  await app.onboard();
  await app.addPerson('Ana Reis');
  await enableLock(app);
  await app.tap('Settings');
  await app.tap('Activity', 'switch');
  await app.tap(/^Privacy/);
  await app.expectValues({ 'People you call on': 1 });
  await expect(app.getText('Turned off, but its records are kept')).toBeVisible();
  await expect(app.getText('No names or addresses')).toBeVisible();

  await app.tap(/^Export to Excel/);
  await app.tap('Export');
  await answerPrompt(app, 'Fail');
  await expect(app.getText(/^Nothing was exported/)).toBeVisible();

  await app.tap(/^Export to Excel/);
  await app.tap('Export');
  await expect(app.getText('Preparing your workbook…')).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), answerPrompt(app, 'Succeed')]);
  expect(download.suggestedFilename()).toBe('Sheaf-records-2027-01-15.xlsx');
  expect(findMarkers(readFileSync(await download.path()), ['Ana Reis'])).toEqual(['Ana Reis']);
});

test('several people not visited are erased at once, after a confirmation', async ({ app, page }) => {
  await app.onboard({ currentTime: '2025-06-01T10:00' });
  for (const name of ['Ana Reis', 'Ben Okafor']) await app.addPerson(name);
  await app.callDevControl('setClock', '2026-06-01T10:00');
  await app.addPerson('Cara Diaz');
  await app.callDevControl('setClock', '2027-01-15T10:00');
  await app.tap('Settings');
  await app.tap(/^Privacy/);
  await app.tap(/^People not visited/);
  await expect(app.getControl('Choose people to erase')).toBeDisabled();

  await app.tap('6 months', 'radio');
  await app.tap(/^Cara Diaz/, 'checkbox');
  await app.tap('Erase 1 person');
  await expect(app.getText('Erase Cara Diaz?')).toBeVisible();
  await app.tap('Cancel');
  await app.tap('Select all');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);

  await app.tap('12 months', 'radio');
  await app.tap('Erase 2 people');
  await app.tap('Erase');
  await expect(app.getText('2 people erased')).toBeVisible();
  await expect(app.getText('Nothing to tidy up')).toBeVisible();
  await app.tap('Back');
  await app.expectValues({ 'People you call on': 1 });
});
