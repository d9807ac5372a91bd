import { doubleTap } from './support/doubleTap';
import { expect, test } from './support/fixtures';
import {
  addTerritoryWithMap,
  chooseMapFiles,
  createMapFile,
  getVisibleMap,
  readTerritoryMap,
} from './support/territories';

const GPS_MARKER = 'SECRET-LOCATION';

/** Inserts an EXIF segment with orientation 6 (a quarter turn), a latitude of 51° 30′ 26″ and `GPS_MARKER`. */
function addExifSegment(jpeg) {
  const latitude = Buffer.from('00000033000000010000001e000000010000001a00000001', 'hex');
  const directories = [
    '4d4d 002a 00000008', // TIFF header
    '0002 0112 0003 00000001 00060000', // IFD0: Orientation
    '8825 0004 00000001 00000026 00000000', // IFD0: offset of the GPS IFD
    '0003 0001 0002 00000002 4e000000', // GPSLatitudeRef
    '0002 0005 00000003 00000050', // GPSLatitude
    '0012 0002 00000010 00000068 00000000', // GPSMapDatum
  ];
  const payload = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(directories.join('').replaceAll(' ', ''), 'hex'),
    latitude,
    Buffer.from(`${GPS_MARKER}\0`),
  ]);
  const header = Buffer.from([0xff, 0xe1, 0, payload.length + 2]);
  return { latitude, buffer: Buffer.concat([jpeg.subarray(0, 2), header, payload, jpeg.subarray(2)]) };
}

function countImageFiles(page) {
  return page.evaluate(
    async () => (await window.sheafDev.platform.files.listDirectory('documents/images')).length,
  );
}

test('a JPEG is stored upright, at most 3,000 px long and without its EXIF location', async ({
  app,
  page,
}) => {
  await app.onboard({ mode: 'Advanced' });
  const file = await createMapFile(app, { width: 3600, height: 600, mimeType: 'image/jpeg' });
  const { buffer, latitude } = addExifSegment(file.buffer);
  await addTerritoryWithMap(app, { file: { ...file, buffer } });
  await page.reload();

  const { bytes, width, height } = await readTerritoryMap(app);
  // The rotation also shows that the decoder accepted the EXIF segment.
  expect({ width, height }).toEqual({ width: 500, height: 3000 });
  for (const metadata of ['Exif\0\0', GPS_MARKER, latitude]) {
    expect(buffer.includes(metadata)).toBe(true);
    expect(bytes.includes(metadata)).toBe(false);
  }
});

test('a territory is checked out and in, refuses bad maps, and is deleted with its files', async ({
  app,
  page,
}) => {
  await app.onboard({ mode: 'Advanced' });
  const expectedMap = await addTerritoryWithMap(app, { number: '10', notes: 'Entry phone' });
  expect(await readTerritoryMap(app, '10')).toEqual(expectedMap);

  await app.fillFields({ 'Search territories': 'river' });
  await app.tap('Add a territory');
  await chooseMapFiles(app, [await createMapFile(app)]);
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tap('Remove this map');
  await app.fillFields({ Number: '2', Name: 'Old Town' });
  await app.saveForm();
  const getRowTop = async (name) => (await app.getControl(name).boundingBox()).y;
  await expect.poll(async () => (await getRowTop(/^2 · /)) < (await getRowTop(/^10 · /))).toBe(true);

  await app.tap(/^10 · Riverside.*Available/);
  await expect(app.getText('Entry phone')).toBeVisible();
  await app.tap('Check out');
  await app.expectValues({ 'Checked out on': '15 Jan 2027' });
  await app.callDevControl('setClock', '2027-02-03T10:00');
  await app.tap('Check in');
  await app.tap(/^Yes, it is completed/);
  await app.expectValues({ 'Checked in on': '3 Feb 2027', 'Last worked': '3 Feb 2027' });
  await app.tap('Undo');
  await app.expectValues({ 'Checked in on': 'Not yet', 'Last worked': 'Not yet' });
  await app.tap('Check in');
  await doubleTap(app, /^Not this time/);
  await expect(app.getControl('Check out')).toBeEnabled();
  await app.expectValues({ 'Checked out on': '15 Jan 2027', 'Checked in on': '3 Feb 2027' });
  await app.tap('Edit territory');
  await app.fillFields({ 'Last worked': '2026-06-01' });
  await app.saveForm();
  await app.expectValues({ 'Last worked': '1 Jun 2026' });

  await app.callDevControl('updateState', { hasPhotoAccess: false });
  await app.tap('Attach maps');
  await expect(app.getText('Allow photo access to attach maps')).toBeVisible();
  await app.callDevControl('updateState', { hasPhotoAccess: true });
  const file = await createMapFile(app);
  await chooseMapFiles(app, [{ ...file, buffer: Buffer.from('not an image') }, file, file]);
  await expect(app.getText(/it is not an image/)).toBeVisible();
  await expect(app.getText('Map 2 of 3')).toBeVisible();
  await expect(app.getControl('Attach maps')).toBeEnabled();
  await app.tap('Remove this map');
  await app.tap('Remove');
  await expect.poll(() => countImageFiles(page)).toBe(2);

  await app.tap('Delete territory');
  await app.tap('Delete');
  await expect(app.getControl(/^2 · /)).toBeVisible();
  await expect(app.getControl(/^10 · /)).toBeHidden();
  expect(await countImageFiles(page)).toBe(0);
});

test('a transparent map is drawn on white, and zooms by button, double tap and pinch', async ({
  app,
  page,
  context,
}) => {
  await app.onboard({ mode: 'Advanced', theme: 'dark' });
  await addTerritoryWithMap(app);
  await context.setOffline(true);
  await app.tap('Open the map of territory 12');
  const map = getVisibleMap(app);
  await expect(page.locator('[data-expoimage]').filter({ visible: true })).toHaveCSS(
    'background-color',
    'rgb(255, 255, 255)',
  );
  const cornerAlpha = await map.evaluate(async (image) => {
    await image.decode();
    const drawingContext = new OffscreenCanvas(1, 1).getContext('2d');
    drawingContext.drawImage(image, 0, 0);
    return drawingContext.getImageData(0, 0, 1, 1).data[3];
  });
  expect(cornerAlpha).toBe(0);

  const fittedBox = await map.boundingBox();
  const center = { x: fittedBox.x + fittedBox.width / 2, y: fittedBox.y + fittedBox.height / 2 };
  const getScale = async () => (await map.boundingBox()).width / fittedBox.width;
  await app.tap('Zoom in');
  await expect.poll(getScale).toBeCloseTo(2);

  await page.mouse.move(20, center.y);
  await page.mouse.down();
  await page.mouse.move(fittedBox.width - 20, center.y, { steps: 10 });
  await page.mouse.up();
  await expect.poll(async () => (await map.boundingBox()).x).toBeCloseTo(fittedBox.x, 0);

  for (const expectedScale of [1, 3, 1]) {
    await page.mouse.dblclick(center.x, center.y);
    await expect.poll(getScale).toBeCloseTo(expectedScale);
    await expect(app.getText(`${expectedScale * 100} %`)).toBeVisible();
  }

  const session = await context.newCDPSession(page);
  for (let distance = 30; distance <= 150; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((direction, id) => ({ id, x: center.x + direction * distance, y: center.y })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(getScale).toBeGreaterThan(2);
  await expect(app.getControl('Zoom out')).toBeEnabled();
});
