export async function walkScreens({ app, isFull, captureScreen }) {
  if (!isFull) await app.tap('I shared in the ministry');
  await app.tap('Goals', 'tab');
  await app.tap(/^Year in review/);
  await captureScreen('current');
  await app.tap('Previous year');
  if (isFull) await app.getControl(/^First log:/).scrollIntoViewIfNeeded();
  await captureScreen('previous');
}
