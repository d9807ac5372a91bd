export async function walkScreens({ app, isFull, captureScreen }) {
  await app.tap('Points', 'tab');
  await captureScreen('list');
  await app.tap(isFull ? /^Central Station/ : 'Add a point');
  await captureScreen('editor');
  await app.fillFields({ Name: 'Avenue of the Old Harbour Warehouses, by the northern subway' });
  await app.tap('Add a slot');
  await app
    .getField('Assigned to')
    .last()
    .fill('María de los Ángeles Fernández-Villanueva y Santamaría Ortiz');
  await captureScreen('slot');
  await app.saveForm();
  await captureScreen('long-names');
}
