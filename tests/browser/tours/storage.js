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

export async function walkScreens({ app, page, isFull, captureScreen }) {
  // The recovery screens do not depend on the data, so each variant walks half of them.
  const faults = Object.entries(FAULT_TITLES).filter((_, index) => index % 2 === Number(isFull));
  for (const [fault, title] of faults) {
    await app.callDevControl('setStorageFault', fault);
    await page.reload();
    await app.getControl(title, 'heading').waitFor();
    await captureScreen(fault);
  }

  await app.callDevControl('setStorageFault', 'deletionIncomplete');
  await page.reload();
  await app.tap('Settings');
  await app.tap(/^Delete all data/);
  await captureScreen('delete-all');
  await app.tap('Delete everything');
  await app.getControl('Deleting has not finished', 'heading').waitFor();
  await captureScreen('deletionIncomplete');
}
