import {
  chooseBackupFile,
  fillNewPassphrase,
  openBackupFile,
  openBackupScreen,
  PASSPHRASE,
  reduceKeyDerivationCost,
  saveBackupFile,
  signIn,
  submitPassphrase,
} from './support/backup';
import { addVerseNote, getVerse, pickVerse, runVerseAction } from './support/bible';
import { connectEmulators } from './support/emulators';
import { expect, test } from './support/fixtures';
import { answerPrompt } from './support/lock';
import { addTerritoryWithMap, readTerritoryMap } from './support/territories';

const MARKER = 'PLAINTEXT-MARKER';

test('acceptance 9: entries, highlights, notes and maps return from the account after "Delete all data"', async ({
  app,
  page,
}) => {
  const login = await connectEmulators(app);
  const requestTexts = [];
  page.on('request', (request) =>
    requestTexts.push(
      request.url() + JSON.stringify(request.headers()) + request.postDataBuffer()?.toString('latin1'),
    ),
  );
  await app.onboard({ mode: 'Advanced' });
  await app.logEntry({ Hours: 2 });
  await app.tap('Bible', 'tab');
  await pickVerse(app, 'Genesis', 1, 1);
  await runVerseAction(app, 1, 'Green', 'radio');
  await addVerseNote(app, 1, MARKER);
  await page.reload();
  const map = await addTerritoryWithMap(app, { name: MARKER });

  await openBackupScreen(app);
  await signIn(app, login);
  await app.tap('Back up now');
  await fillNewPassphrase(app);
  await app.tap('Encrypt and upload');
  await expect(app.getControl(/^Restore the backup from/)).toBeVisible();
  await expect(app.getControl(/^Last backup: Today, 10:0/, 'group')).toBeVisible();
  await app.tap('Back');
  await app.tap(/^Delete all data/);
  await app.tap('Delete everything');

  await app.tap(/^Restore a backup/);
  await expect(app.getText('Sign in to see the backups')).toBeVisible();
  await signIn(app, login);
  await app.tap(/^Restore the backup from/);
  await submitPassphrase(app);
  await app.expectValues({ Highlights: 'Backup 1, Phone 0', Maps: 'Backup 1, Phone 0' });
  await app.tap('Restore my records');
  await app.tap('Turn on the lock');
  await answerPrompt(app, 'Succeed');

  await app.expectValues({ Hours: '2 h' });
  expect(await readTerritoryMap(app)).toEqual(map);
  await app.tap('Settings');
  await expect(app.getControl('App lock', 'switch')).toBeChecked();
  await app.tap('Back');
  await app.tap('Bible', 'tab');
  await pickVerse(app, 'Genesis', 1, 1);
  await expect(getVerse(app, 1)).toHaveAccessibleName(/Green highlight/);
  await expect(getVerse(app, 1)).toContainText(MARKER);

  expect(requestTexts.filter((text) => /backupPut.*SHEAF/.test(text))).toHaveLength(1);
  expect(requestTexts.filter((text) => text.includes(PASSPHRASE) || text.includes(MARKER))).toEqual([]);
});

test('acceptance 10: a wrong passphrase changes nothing, and neither do server faults or deleting the account', async ({
  app,
}) => {
  const { email, password } = await connectEmulators(app);
  const updateState = (changes) => app.callDevControl('updateState', changes);
  await reduceKeyDerivationCost(app);
  await app.onboard();
  await openBackupScreen(app);
  await app.tap('Create an account');
  await app.fillFields({ 'E-mail address': `new-${email}`, Password: password });
  await app.tap('Create an account');
  await expect(app.getText('No backups in this account yet.')).toBeVisible();

  await app.tap('Back up now');
  await fillNewPassphrase(app, 'different');
  await app.tap('Encrypt and upload');
  await expect(app.getText('The two passphrases are not the same.')).toBeVisible();
  await fillNewPassphrase(app);
  await updateState({ backupStoreMode: 'slow', backupStoreDelayMs: 60_000 });
  await app.tap('Encrypt and upload');
  await expect(app.getControl('Uploading your backup', 'progressbar')).toBeVisible();
  await app.tap('Cancel');
  await updateState({ backupStoreMode: 'refuse500' });
  await app.tap('Encrypt and upload');
  await expect(app.getText('The server has a problem')).toBeVisible();
  await updateState({ backupStoreMode: 'normal' });
  await app.tap('Try again');
  await expect(app.getControl(/^Restore the backup from/)).toHaveCount(1);

  await updateState({ isOnline: false });
  await expect(app.getText('No connection')).toBeVisible();
  for (const name of [
    'Back up now',
    /^Restore the backup/,
    /^Delete the backup/,
    'Sign out',
    'Delete account',
  ])
    await expect(app.getControl(name)).toBeDisabled();
  await app.tap('Back');
  await app.tap('Back');
  await app.logEntry({ Hours: 3 });

  await updateState({ isOnline: true, backupStoreMode: 'refuse401' });
  await openBackupScreen(app);
  await expect(app.getText('Please sign in again')).toBeVisible();
  await updateState({ backupStoreMode: 'normal' });
  await app.tap('Sign out');
  await signIn(app, { email: `new-${email}`, password });
  await app.tap(/^Restore the backup from/);
  await submitPassphrase(app, password);
  await expect(app.getText('Cannot decrypt')).toBeVisible();

  // The stored session causes no request until Backup opens.
  const externalUrls = [];
  app.page.on('request', (request) => {
    const url = request.url();
    if (url.startsWith('http') && !url.startsWith(app.baseUrl)) externalUrls.push(url);
  });
  await app.page.reload();
  await app.expectValues({ Hours: '3 h' });
  expect(externalUrls).toEqual([]);
  await openBackupScreen(app);
  await app.tap(/^Delete the backup from/);
  expect(externalUrls).not.toEqual([]);
  await app.tap('Delete');
  await expect(app.getText('No backups in this account yet.')).toBeVisible();
  await app.tap('Delete account');
  await app.fillFields({ Password: password });
  await app.tap('Delete account and backups');
  await app.tap('Sign in');
  await app.tap('Forgot your password?');
  await app.fillFields({ 'E-mail address': email });
  await app.tap('Send the link');
  await expect(app.getText('a link is on its way')).toBeVisible();
  await app.page.reload();
  await app.expectValues({ Hours: '3 h' });
});

test('the Home card leads to an offline file backup, which restores records, theme and reminders', async ({
  app,
  page,
}) => {
  const readTheme = () =>
    page.evaluate(() => JSON.parse(localStorage['preferences:sheaf.preferences']).theme);
  const countReminders = async () => (await app.callDevControl('getState')).scheduledNotifications.length;
  await reduceKeyDerivationCost(app);
  await app.onboard({ theme: 'sepia', devState: { isOnline: false } });
  await app.logEntry({ Hours: 2 });
  const reminderCard = app.getControl(/^Keep your records safe/);
  await expect(reminderCard).toBeHidden();
  await app.callDevControl('setClock', '2027-01-22T10:00');
  await reminderCard.click();
  await app.tap('Back up without an account');
  await fillNewPassphrase(app);
  await app.tap('Encrypt and save');
  await app.tap('Not yet');
  await app.tap('Back');
  await app.expectValues({ 'Last backup': 'None yet' });
  const { fileName, filePath } = await saveBackupFile(app);
  expect(fileName).toBe('Sheaf-backup-2027-01-22.sheaf');
  await app.tap('Back');
  await expect(reminderCard).toBeHidden();

  await app.logEntry({ Hours: 1 });
  await app.tap('Settings');
  await app.tap('Dark', 'radio');
  await app.tap('Activity', 'switch');
  await expect.poll(countReminders).toBe(0);
  await app.tap(/^Backup/);
  await expect(app.getText('You have made changes since then.')).toBeVisible();
  await app.tap(/^Restore from a file/);
  await chooseBackupFile(app, { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('text') });
  await expect(app.getText('This is not a Sheaf backup')).toBeVisible();
  await chooseBackupFile(app, filePath);
  await submitPassphrase(app);
  await app.expectValues({ 'Activity entries': 'Backup 1, Phone 2' });
  await app.tap('Cancel');
  await app.tap('Open backup');
  await app.expectValues({ 'Activity entries': 'Backup 1, Phone 2' });
  await app.tap('Replace my records');
  await app.tap('Activity', 'tab');
  await app.expectValues({ Hours: '2 h' });
  expect(await readTheme()).toBe('sepia');
  await expect.poll(countReminders).toBeGreaterThan(0);
});

/** Starts and ends on the recovery screen of a full disk. */
async function expectRefusalWithoutSpace(app) {
  await app.callDevControl('updateState', { isDiskFull: true });
  await app.tap(/^Restore a backup/);
  await app.tap(/^Restore from a file/);
  await app.tap('Choose a backup file');
  await expect(app.getText('Free at least 11 MB on this phone')).toBeVisible();
  await app.tap('Back');
  await app.tap('Back');
  await expect(app.getControl(/^Start empty/)).toBeHidden();
  await app.callDevControl('updateState', { isDiskFull: false });
}

test('every recovery screen that can replace the data restores a backup', async ({ app, page }) => {
  await reduceKeyDerivationCost(app);
  await app.onboard();
  await app.logEntry({ Hours: 2 });
  await openBackupScreen(app);
  const { filePath } = await saveBackupFile(app);
  await app.tap('Back');
  await app.tap('Back');
  await app.logEntry({ Hours: 1 });

  for (const fault of ['diskFull', 'keyMissing', 'corrupt', 'corruptAfterOpen', 'keyUnreadable', 'unknown']) {
    await app.callDevControl('setStorageFault', fault);
    await page.reload();
    if (fault === 'diskFull') await expectRefusalWithoutSpace(app);
    await openBackupFile(app, filePath);
    const isUnreadable = /^(keyMissing|corrupt)/.test(fault);
    await expect(app.getText(isUnreadable ? 'cannot open will be deleted' : 'probably intact')).toBeVisible();
    await app.tap('Replace my records');
    await app.tap('Not now');
    await app.expectValues({ Hours: '2 h' });
  }
});
