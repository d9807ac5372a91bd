import { readFileSync } from 'node:fs';

import readExcelFile from 'read-excel-file/node';

import { expect, test } from './support/fixtures';
import { importRosterRows, previewMessages } from './support/imports';
import { addMember, getNotification, pollScheduledTimes } from './support/reminders';

const FIRST_NAMES = 'Ana Bruno Clara Daniel Elena Felix Greta Hugo Inês Jonas Keiko Lucas'.split(' ');
const LAST_NAMES = 'Reis Chen Novak Berg Costa Haddad Larsen Mensah Okafor Tanaka'.split(' ');

/** Ten groups of twelve. Each group shares a last name, and its Ana is a regular pioneer. */
const ROSTER = LAST_NAMES.flatMap((lastName, groupIndex) =>
  FIRST_NAMES.map((firstName) => ({
    name: `${firstName} ${lastName}`,
    group: `Group ${groupIndex + 1}`,
    isPioneer: firstName === 'Ana',
  })),
);

async function importRoster(app, page, members) {
  const rows = members.map(({ name, group, isPioneer }) => `${name},${group},${isPioneer ? 'RP' : ''}`);
  await app.onboard({ mode: 'Advanced' });
  await app.tap('Congregation', 'tab');
  await app.tap('Import a roster');
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap('Choose a file')]);
  await fileChooser.setFiles({
    name: 'roster.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(['Name,Group,Role', ...rows].join('\n')),
  });
  await app.tap(`Add ${members.length} members`);
  await app.expectValues({ 'Reports received': `0 of ${members.length}` });
}

test('a keeper imports 120 members, collects and closes two months, takes a late report and exports', async ({
  app,
  page,
}) => {
  await importRoster(app, page, ROSTER);
  await app.tap('Collect reports');

  await app.fillFields({ 'Hours: Ana Reis': 52, 'Studies: Ana Reis': 2 });
  await app.tap('Bruno Reis, Missing');
  await app.tap('Options: Clara Reis');
  await app.tap('Auxiliary pioneer', 'radio');
  await app.fillFields({ 'Studies: Daniel Reis': 1, 'Hours: Clara Reis': 30 });
  await expect(app.getControl('Daniel Reis, Shared')).toBeVisible();
  await app.fillFields({ 'Studies: Daniel Reis': 100 });
  await app.tap('Options: Daniel Reis');
  await app.tap('Did not share', 'radio');
  await expect(app.getField('Studies: Daniel Reis')).toHaveValue('');
  await expect(app.getControl('Received 4', 'radio')).toBeVisible();

  const messages = ROSTER.slice(5).map(
    ({ name, isPioneer }) => `${name} December: shared${isPioneer ? ', 1 study, 50 hrs' : ''}`,
  );
  await app.tap('Paste reports');
  await previewMessages(app, messages);
  await app.tap('Record 115 reports');
  await expect(app.getControl('Missing 1', 'radio')).toBeVisible();
  await app.tap('Share the missing list: Group 1');
  expect(await app.readSharedText()).toBe('Reports still missing for December 2026\n\nGroup 1\n• Elena Reis');

  await app.tap('Summary');
  await app.expectValues({
    'Active publishers': 118,
    Publishers: 'Reports 107, Studies 0',
    'Auxiliary pioneers': 'Reports 1, Studies 0, Hours 30',
    'Group 1': 'Reports 10, Studies 2, Hours 82',
  });
  await app.tap('Share');
  expect(await app.readSharedText()).toContain('Regular pioneers\nReports: 10\nHours: 502\nStudies: 11');
  await app.tap('Close month');
  await app.tap('Close anyway');

  await app.tap('Missing at closing: 1');
  await app.tap('Elena Reis, Missing');
  await expect(app.getControl('Elena Reis, Shared, late')).toBeVisible();
  await app.tap('All 120', 'radio');
  await app.fillFields({ 'Hours: Ana Reis': 54 });
  await app.tap('Back');
  await expect(app.getControl('Update the totals')).toBeVisible();
  await app.expectValues({ Total: 'Reports 118, Studies 11, Hours 532' });
  await app.tap('Update the totals');
  await app.expectValues({ Total: 'Reports 118, Studies 11, Hours 534' });

  const workbook = await app.downloadFile('Export as Excel');
  expect(workbook.fileName).toBe('Congregation-report-December-2026.xlsx');
  const sheets = await readExcelFile(workbook.filePath);
  expect(sheets.find(({ sheet }) => sheet === 'By group').data.at(-1)).toEqual(['Total', 118, 11, 534]);

  await app.tap('Next month');
  await app.expectValues({ 'Reports counted': 1 });
  await expect(app.getControl(/Elena Reis.*December report, counted in January/)).toBeVisible();

  await app.tap('Back');
  await app.tap('Back');
  await app.expectValues({ 'Reports received': '120 of 120' });
  await expect(app.getControl(/Daniel Reis.*Irregular/)).toBeVisible();
  await app.tap(/^Export record cards/);
  const cards = await app.downloadFile('Export as PDF');
  expect(readFileSync(cards.filePath, 'utf8').match(/<section/g)).toHaveLength(120);
  await app.tap('Back');

  await app.callDevControl('setClock', '2027-02-06T09:00');
  await getNotification(app).filter({ hasText: 'Collect the missing reports' }).click();
  await expect(app.getControl('Missing 120', 'radio')).toBeChecked();
  await app.tap('Paste reports');
  await previewMessages(app, [
    ...ROSTER.map(
      ({ name, isPioneer }) =>
        `[02/02/2027, 09:14] ${name}: ${isPioneer ? 'Jan 45 hours, 1 study' : 'I shared'}`,
    ),
    '[02/02/2027, 18:30] Ana Reis: Sorry, 54 hours',
  ]);
  await app.expectValues({ Ready: 10, 'To answer': 110 });
  await app.tap('Use January 2027 for all');
  await app.tap('Record 120 reports');
  await expect(app.getText('Every report is in')).toBeVisible();
  await app.tap('Summary');
  await app.tap('Close month');
  await pollScheduledTimes(app, 'summary:2027-01').toEqual([]);

  await app.tap(/Elena Reis.*December report/);
  await app.tap('Erase member');
  await app.tap('Delete');
  await app.tap('Reopen');
  await expect(app.getText('Reports: from 121 to 119')).toBeVisible();
  await app.tap('Cancel');
  await app.expectValues({ 'Active publishers': 120, Total: 'Reports 121, Studies 10, Hours 459' });

  await app.tap('Previous month');
  await app.tap(/^Missing at closing/);
  await app.tap('All 119', 'radio');
  await app.fillFields({ 'Hours: Ana Reis': 55 });
  await app.tap('Back');
  await app.tap('Update the totals');
  await expect(app.getText('Active publishers: from 119 to 118')).toBeVisible();
  await app.tap('Update anyway');
  await app.expectValues({ 'Active publishers': 118, Total: 'Reports 118, Studies 11, Hours 535' });

  // January is closed, so these three start in February.
  await app.tap('Back');
  await app.tap('Back');
  await addMember(app, 'Zoe Park');
  await importRosterRows(app, ['Ida Voss,Group 1', 'Ezra Voss,Group 1']);
  await app.expectValues({ Members: 122, 'Reports received': '119 of 119' });
});

test('rows stay in place, refuse invalid figures, and keep typed figures when recycled', async ({
  app,
  page,
}) => {
  await importRoster(app, page, ROSTER.slice(0, 60));
  await app.tap('Missing reports: 60');

  const nextRow = app.getControl('Clara Reis, Missing');
  await nextRow.hover();
  const expectedBounds = await nextRow.boundingBox();
  await app.tap('Bruno Reis, Missing');
  await expect(app.getControl('Bruno Reis, Shared')).toBeVisible();
  expect(await nextRow.boundingBox()).toEqual(expectedBounds);
  await app.tap('Undo');
  await expect(app.getControl('Bruno Reis, Missing')).toBeVisible();

  // react-native-web selects the text in a timer after focus, and that would select any digit typed before it.
  await app.getField('Hours: Ana Reis').focus();
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  await page.keyboard.type('80');
  await expect(app.getControl('Received 1', 'radio')).toBeVisible();
  await page.keyboard.type('0');
  await expect(app.getText('Enter a whole number from 0 to 744.')).toBeVisible();
  await expect(app.getControl('Received 0', 'radio')).toBeVisible();
  await page.keyboard.press('Backspace');

  // The input still has focus while its row scrolls out of the list.
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.getControl('Lucas Costa, Missing')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(app.getField('Hours: Ana Reis')).toHaveCount(0);
  await expect(page.locator('input:focus')).toHaveCount(0);
  await app.tap('Received 1', 'radio');
  await expect(app.getField('Hours: Ana Reis')).toHaveValue('80');
});

test('a member joins with earlier months, leaves, returns and is erased', async ({ app }) => {
  await app.onboard({ mode: 'Advanced' });
  await app.tap('Congregation', 'tab');
  await app.tap('Add a member');
  await app.fillFields({ Name: '<b>Ana</b>', Group: 'North' });
  await app.tap('Regular pioneer', 'radio');
  await app.saveForm();
  await app.tap('Members: 1');
  await app.tap(/<b>Ana<\/b>/);

  await app.tap('Edit card');
  await app.tap('Options: November');
  await app.tap('Add credit hours');
  await app.fillFields({ 'Credit: November': 40, 'Hours: November': 30 });
  await app.tap('Done');
  await app.expectValues({
    'Hours for the year': '55 of 500 h',
    November: 'Shared Yes, Studies 0, Hours 30, 40 h credit · On this card only',
  });

  await app.tap(/^Mark as left/);
  await app.tap('Archive member');
  await expect(app.getControl(/^Return to the roster/)).toBeVisible();
  await app.callDevControl('setClock', '2027-03-05T10:00');
  await app.tap(/^Return to the roster/);
  await app.tap('Return member');
  await app.expectValues({
    'Hours for the year': '55 of 450 h',
    January: 'Not on the roster',
    February: 'Shared Missing',
  });
  await app.tap(/^Mark as left/);
  await app.tap('Archive member');
  await app.tap('Back');
  await app.tap('Archived', 'radio');
  await app.tap(/<b>Ana<\/b>/);
  await app.tap('Erase member');
  await app.tap('Delete');
  await expect(app.getText('Nobody has left')).toBeVisible();
});
