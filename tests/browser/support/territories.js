import { expect } from '@playwright/test';

/** Draws a street grid in the page, and returns it as a file for `chooseMapFiles`. A PNG has a transparent background. */
export async function createMapFile(app, { width = 600, height = 400, mimeType = 'image/png' } = {}) {
  const dataUri = await app.page.evaluate(
    ({ mimeType, ...size }) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const drawingContext = canvas.getContext('2d');
      drawingContext.fillStyle = 'white';
      if (mimeType !== 'image/png') drawingContext.fillRect(0, 0, size.width, size.height);
      drawingContext.fillStyle = 'black';
      drawingContext.font = '14px sans-serif';
      for (let left = 20; left < size.width; left += 145) {
        for (let top = 30; top < size.height; top += 125) {
          drawingContext.strokeRect(left, top, 125, 100);
          drawingContext.fillText('Mill Lane', left + 30, top - 8);
        }
      }
      return canvas.toDataURL(mimeType);
    },
    { width, height, mimeType },
  );
  return { name: mimeType.replace('image/', 'map.'), mimeType, buffer: decodeDataUri(dataUri) };
}

function decodeDataUri(dataUri) {
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

/** `files` are paths, or `{ name, mimeType, buffer }` objects. */
export async function chooseMapFiles(app, files) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap('Attach maps')]);
  await chooser.setFiles(files);
}

export function getVisibleMap(app) {
  return app.page.getByAltText(/^Map \d+$/).filter({ visible: true });
}

/** Returns `{ bytes, width, height }` of the map on screen, once it has decoded. */
export async function readVisibleMap(app) {
  const { dataUri, ...size } = await getVisibleMap(app).evaluate(async (image) => {
    await image.decode();
    return { dataUri: image.src, width: image.naturalWidth, height: image.naturalHeight };
  });
  return { ...size, bytes: decodeDataUri(dataUri) };
}

/** Starts on any tab with Territories on, and ends on that tab. Returns the map as `readTerritoryMap` should find it. */
export async function addTerritoryWithMap(app, { number = '12', name = 'Riverside', notes = '', file } = {}) {
  await app.tap('Territories', 'tab');
  await app.tap('Add a territory');
  await app.fillFields({ Number: number, Name: name, Notes: notes });
  await chooseMapFiles(app, [file ?? (await createMapFile(app))]);
  const map = await readVisibleMap(app);
  await app.saveForm();
  await expect(app.getControl(`Open the map of territory ${number}`)).toBeVisible();
  return map;
}

/** Starts on any tab, reads the territory's first stored map, and ends on the Territories tab. */
export async function readTerritoryMap(app, number = '12') {
  await app.tap('Territories', 'tab');
  await app.tap(`Open the map of territory ${number}`);
  const map = await readVisibleMap(app);
  await app.tap('Back');
  return map;
}
