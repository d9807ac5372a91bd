import { expect, test } from './support/fixtures';
import { importRosterRows, previewMessages } from './support/imports';

test('pasted reports are recorded as their questions are answered, and replace nothing unasked', async ({
  app,
}) => {
  await app.onboard({ mode: 'Advanced' });
  await importRosterRows(app, [
    'Ana Reis,North,RP',
    'Mei Chen,North',
    'Tom Baker,North',
    'John Smith,North',
    'John Smith,South',
  ]);
  await app.tap(/^Paste reports/);
  await app.tap('Preview');
  await expect(app.getText('Paste at least one message first.')).toBeVisible();
  await previewMessages(app, [
    'Ana Reis Dec: shared, 2 studies, 52 hrs',
    '[02/01/2027, 09:14] John Smith: December: shared',
    '[02/01/2027, 09:15] Mei Chen: Shared, 1 study',
    '[02/01/2027, 09:16] +44 7700 900123: I shared',
  ]);
  await app.expectValues({ Ready: 1, 'To answer': 3 });
  await app.tap('Record 1 report');
  await app.expectValues({ Ready: 0, 'To answer': 3 });

  await app.tap('John Smith · South');
  await app.tap('Use December 2026 for all');
  for (const exitLabel of ['Back', 'Edit the text']) {
    await app.tap(exitLabel);
    await app.tap('Keep editing');
  }
  await app.tap('Choose a member');
  await app.tap(/^Tom Baker/, 'radio');
  await app.tap(/^Mei Chen/);
  await app.tap('Auxiliary pioneer', 'radio');
  await app.fillFields({ Hours: 900 });
  await app.tap('Done');
  await expect(app.getText(/from 0 to 744/)).toBeVisible();
  await app.fillFields({ Hours: 30 });
  await app.tap('Done');
  await expect(app.getText('Dec 2026 · Shared · 1 study · 30 h')).toBeVisible();
  await app.tap('Record 3 reports');
  await expect(app.getText('4 of 5')).toBeVisible();

  await app.tap(/^Paste reports/);
  const lines = ['Ana Reis Dec 55 hrs', 'Mei Chen Dec did not share'];
  await previewMessages(app, lines);
  await expect(app.getControl('2 questions to answer')).toBeDisabled();
  await expect(app.getText('Recorded: Shared · 2 studies · 52 h')).toBeVisible();
  await app.getControl('Replace').first().click();
  await app.tap('Keep recorded');
  await app.tap('Record 1 report');

  await app.tap(/^Paste reports/);
  await previewMessages(app, lines);
  await app.expectValues({ Ready: 0, 'To answer': 1 });
  await expect(app.getText('Recorded: Shared · 1 study · 30 h')).toBeVisible();
  await app.tap('Edit the text');
  await expect(app.getField('Messages')).toHaveValue(lines.join('\n'));
});
