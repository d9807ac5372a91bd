const FAULT_TITLES = {
  keyUnreadable: 'Your records cannot be unlocked just now',
  keyMissing: 'The key to your records is not on this phone',
  corrupt: 'Your records are damaged',
  corruptAfterOpen: 'Some of your records are damaged',
  diskFull: 'Your phone is out of space',
  newerVersion: 'Please update Sheaf',
  encryptionUnavailable: 'This copy of Sheaf cannot protect your records',
  unknown: 'Your records could not be opened',
};

/** Reopens storage through the retry button where there is one, which is faster than a reload. */
async function reopenWithFault(app, fault) {
  await app.callDevControl('setStorageFault', fault);
  const retryButton = app.getControl(/^(Try again|Open my other records)$/);
  await ((await retryButton.isVisible()) ? retryButton.click() : app.page.reload());
}

export async function walkScreens({ app, isFull, captureScreen }) {
  // The recovery screens do not depend on the data, so each variant walks half of them.
  const faults = Object.entries(FAULT_TITLES).filter((_, index) => index % 2 === Number(isFull));
  for (const [fault, title] of faults) {
    await reopenWithFault(app, fault);
    await app.getControl(title, 'heading').waitFor();
    await captureScreen(fault);
  }

  await reopenWithFault(app, 'deletionIncomplete');
  await app.tap('Settings');
  await app.tap(/^Delete all data/);
  await captureScreen('delete-all');
  await app.tap('Delete everything');
  await app.getControl('Deleting has not finished', 'heading').waitFor();
  await captureScreen('deletionIncomplete');
}
