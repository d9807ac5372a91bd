export async function walkScreens({ app, isFull, captureScreen }) {
  if (isFull) await app.tap('Start timer');
  await captureScreen('home');
  await app.getControl('All entries').evaluate((element) => element.scrollIntoView());
  await captureScreen('home-end');
  await app.tap('All entries');
  await captureScreen('entries');
  await app.tap('Log activity');
  await captureScreen('entry');
  await app.tap('Choose people');
  await captureScreen('people');
  await app.tap('Done');
  await app.fillFields({ Note: 'With Marta' });
  await app.tap('Save');
  await app.tap('Back');
  await captureScreen('discard');
}
