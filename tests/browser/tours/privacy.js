export async function walkScreens({ app, isFull, captureScreen }) {
  await app.tap('Settings');
  await app.tap(/^Privacy/);
  await captureScreen('overview');
  await app.getText('Your phone’s own backup').scrollIntoViewIfNeeded();
  await captureScreen('outgoing');
  await app.tap(/^Export to Excel/);
  await captureScreen('export');
  await app.tap('Cancel');
  await app.tap(/^People not visited/);
  await captureScreen('stale-people');
  if (!isFull) return;
  await app.tap('Select all');
  await app.tap(/^Erase \d+/);
  await captureScreen('erase');
}
