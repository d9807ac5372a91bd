import { chooseMapFiles, createMapFile, readVisibleMap } from '../support/territories';

export async function walkScreens({ app, isFull, captureScreen }) {
  await app.tap('Territories', 'tab');
  await captureScreen('list');
  await app.tap('Add a territory');
  await app.fillFields({ Number: '1A', Name: 'Saint Bartholomew’s Crescent and the Old Harbour Warehouses' });
  await chooseMapFiles(app, [
    await createMapFile(app),
    { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('text') },
  ]);
  await readVisibleMap(app);
  await app.getControl('Attach maps').scrollIntoViewIfNeeded();
  await captureScreen('new');
  await app.saveForm();
  await app.tap(isFull ? /^1 · / : /^1A · /);
  if (!isFull) await app.tap('Check out');
  await captureScreen('detail');
  await app.tap('Check in');
  await captureScreen('check-in');
  await app.tap('Close');
  await app.getText(isFull ? 'Evenings are best' : /^Last worked$/).scrollIntoViewIfNeeded();
  await captureScreen('dates');
  await app.tap('Open the map');
  await app.tap('Zoom in');
  await captureScreen('map');
  await app.tap('Back');
  await app.tap('Edit territory');
  await captureScreen('editor');
}
