export async function walkScreens({ app, captureScreen }) {
  await app.tap('Settings');
  await captureScreen('settings');
  await app.tap(/^Year starts in/);
  await captureScreen('year-start');
  await app.tap('Close');
  await app.getText('World English Bible').scrollIntoViewIfNeeded();
  await captureScreen('settings-end');
}
