import { readFileSync } from 'node:fs';

import {
  chooseBackupFile,
  fillNewPassphrase,
  openBackupScreen,
  reduceKeyDerivationCost,
  submitPassphrase,
} from '../support/backup';

/** Runs in the page. A scripted account lets the tour run without the emulators. */
function installScriptedAccount() {
  const { account, store } = window.sheafDev.platform.backup;
  account.getCurrentUser = async () => ({ email: 'anastasia.papadopoulos@example.com' });
  store.list = async () => [
    { fileHandle: '2', createdAt: '2027-01-02T18:40:00Z', sizeBytes: 12_400_000 },
    { fileHandle: '1', createdAt: '2026-11-30T08:05:00Z', sizeBytes: 840_000 },
  ];
  window.sheafDev.updateState({ backupStoreMode: 'slow', backupStoreDelayMs: 60_000 });
}

async function walkSignedOutScreens({ app, captureScreen }) {
  await openBackupScreen(app);
  await app.getControl('Sign in').waitFor();
  await captureScreen('signed-out');
  await app.tap('Create an account');
  await captureScreen('create-account');
  await app.tap('Back');
  await app.tap('Sign in');
  await captureScreen('sign-in');
  await app.tap('Forgot your password?');
  await captureScreen('reset-password');
  await app.callDevControl('updateState', { isOnline: false });
  await app.callDevControl('reinstall', 'empty');
  await app.tap(/^Restore a backup/);
  await captureScreen('source-offline');
  await app.tap(/^Restore from a file/);
  await captureScreen('choose-file');
}

async function walkSignedInScreens({ app, page, captureScreen }) {
  await page.evaluate(installScriptedAccount);
  await reduceKeyDerivationCost(app);
  await app.tap(/^Keep your records safe/);
  await app.tap('Back up now');
  await captureScreen('passphrase');
  await fillNewPassphrase(app);
  await app.tap('Encrypt and upload');
  await app.getControl('Uploading your backup', 'progressbar').waitFor();
  await captureScreen('progress');
  await app.tap('Cancel');
  await app.callDevControl('updateState', { backupStoreMode: 'refuse500' });
  await app.tap('Encrypt and upload');
  await app.getControl('Try again').waitFor();
  await captureScreen('upload-failed');
  await app.tap('Back');

  await app.tap(/^Save a backup file/);
  await fillNewPassphrase(app);
  const { fileName, filePath } = await app.downloadFile('Encrypt and save');
  await app.tap('Yes, it is saved');
  await app.getControl(/^Last backup: Today/, 'group').scrollIntoViewIfNeeded();
  await captureScreen('signed-in');
  await app.tap('Delete account');
  await captureScreen('delete-account');
  await app.tap('Back');

  await app.tap(/^Restore from a file/);
  await chooseBackupFile(app, {
    name: fileName,
    mimeType: 'application/octet-stream',
    buffer: readFileSync(filePath),
  });
  await submitPassphrase(app, 'wrong');
  await app.getText('Cannot decrypt').waitFor();
  await captureScreen('cannot-decrypt');
  await submitPassphrase(app);
  await app.getControl('Replace my records').waitFor();
  await captureScreen('preview');
}

export function walkScreens(tour) {
  return tour.isFull ? walkSignedInScreens(tour) : walkSignedOutScreens(tour);
}
