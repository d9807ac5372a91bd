export async function walkScreens({ app, isFull, captureScreen }) {
  await app.tap('All people');
  await captureScreen('list');
  if (!isFull) await app.addPerson('María de los Ángeles Fernández-Villanueva y Santamaría Ortiz');
  await app
    .getControl(/^Record a visit:/)
    .first()
    .click();
  await captureScreen('quick-visit');
  await app.tap('Close');
  await app
    .getControl(/Last visit|Not visited yet/)
    .first()
    .click();
  await captureScreen('detail');
  await app.tap('Edit');
  await captureScreen('editor');
  await app.tap('Back');
  await app.tap('Record a visit');
  await captureScreen('visit');
  await app.saveForm();
  await app.tap(/^Today/);
  await captureScreen('visit-editor');
}
