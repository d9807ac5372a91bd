import { readFileSync } from 'node:fs';
import path from 'node:path';

import { insertRows } from '@/db/queries';
import { MAX_TOTAL_IMAGE_BYTES, MAX_TOTAL_IMAGE_COUNT } from '@/domain/territories';
import { hashFiles } from '@/tests/support/storageFiles';
import { createTestContext } from '@/tests/support/testContext';

import {
  attachMaps,
  createTerritory,
  deleteTerritory,
  getTerritory,
  listTerritories,
  pickMaps,
  readMapUri,
  removeMap,
} from '.';

const BACKUP_LIMIT_ERROR = { userMessage: expect.stringContaining('backup would pass its size limit') };

const createMap = (content) => ({ mimeType: 'image/png', bytes: Buffer.from(content), width: 4, height: 3 });
const listImageFiles = ({ platform }) => platform.files.listDirectory('documents/images');

function createPhoto({ width = 4000, height = 3000, pngSizeBytes = 10, ...overrides } = {}) {
  return {
    sizeBytes: 1000,
    mimeType: 'image/jpeg',
    encode: jest.fn(async ({ mimeType, getOutputSize }) => ({
      ...getOutputSize({ width, height }),
      mimeType,
      bytes: new Uint8Array(mimeType === 'image/png' ? pngSizeBytes : 10),
    })),
    dispose: jest.fn(async () => {}),
    ...overrides,
  };
}

let context;
beforeEach(async () => {
  context = await createTestContext();
});

test('maps keep their order, are encrypted on disk, and are deleted with their territory only', async () => {
  const territoryId = await createTerritory(
    context,
    { number: '1' },
    ['MAP-MARKER-1', 'MAP-MARKER-2'].map(createMap),
  );
  const otherId = await createTerritory(context, { number: '2' }, [createMap('MAP-MARKER-4')]);
  await removeMap(context, (await getTerritory(context, territoryId)).maps[0].imageId);
  await attachMaps(context, territoryId, [createMap('MAP-MARKER-3')]);

  async function readContents(id) {
    const { maps } = await getTerritory(context, id);
    const uris = await Promise.all(maps.map(({ imageId }) => readMapUri(context, imageId)));
    return uris.map((uri) => atob(uri.replace('data:image/png;base64,', '')));
  }
  expect(await readContents(territoryId)).toEqual(['MAP-MARKER-2', 'MAP-MARKER-3']);
  expect(await listImageFiles(context)).toHaveLength(3);
  for (const fileName of Object.keys(hashFiles(context.rootDirectory)))
    expect(readFileSync(path.join(context.rootDirectory, fileName)).includes('MAP-MARKER')).toBe(false);

  await deleteTerritory(context, territoryId);
  expect(await getTerritory(context, territoryId)).toBeNull();
  expect(await listImageFiles(context)).toHaveLength(1);
  expect(await readContents(otherId)).toEqual(['MAP-MARKER-4']);
});

test('a map past the total size limit is rejected, and leaves no file or new territory', async () => {
  await insertRows(context.database, 'images', [
    { id: 'large', mimeType: 'image/png', sizeBytes: MAX_TOTAL_IMAGE_BYTES - 4 },
  ]);
  await expect(createTerritory(context, { number: '1' }, ['1234', '5'].map(createMap))).rejects.toMatchObject(
    BACKUP_LIMIT_ERROR,
  );
  expect(await listTerritories(context, '', { offset: 0, limit: 1 })).toEqual([]);
  expect(await listImageFiles(context)).toEqual([]);

  await createTerritory(context, { number: '1' }, [createMap('1234')]);
  expect(await listImageFiles(context)).toHaveLength(1);
});

test('a map past the archive entry limit is rejected', async () => {
  const territoryId = await createTerritory(context, { number: '1' });
  const imageIds = Array.from({ length: MAX_TOTAL_IMAGE_COUNT - 1 }, (_, index) => String(index));
  await insertRows(
    context.database,
    'images',
    imageIds.map((id) => ({ id, mimeType: 'image/png', sizeBytes: 1 })),
  );
  await insertRows(
    context.database,
    'territoryImages',
    imageIds.map((imageId, sortOrder) => ({ imageId, territoryId, sortOrder, width: 1, height: 1 })),
  );
  await expect(attachMaps(context, territoryId, ['last', 'excess'].map(createMap))).rejects.toMatchObject(
    BACKUP_LIMIT_ERROR,
  );
  expect(await listImageFiles(context)).toHaveLength(1);
});

test.each([
  [{ mimeType: 'image/heic' }, { mimeType: 'image/jpeg', width: 3000, height: 2250 }],
  [
    { width: 1, height: 9000 },
    { mimeType: 'image/jpeg', width: 1, height: 3000 },
  ],
  [
    { mimeType: 'image/png', width: 800, height: 600 },
    { mimeType: 'image/png', width: 800, height: 600 },
  ],
  [{ mimeType: '' }, { mimeType: 'image/png' }],
  [{ mimeType: 'image/png', pngSizeBytes: 4_000_001 }, { mimeType: 'image/webp' }],
])('pickMaps encodes %j as %j', async (source, expectedMap) => {
  context.device.pickedPhotos = [createPhoto(source)];
  expect(await pickMaps(context, 0)).toMatchObject({ maps: [expectedMap], refusals: [] });
});

test('pickMaps keeps the valid photos, reports each refusal and disposes every copy', async () => {
  const photos = [
    createPhoto({ sizeBytes: 50_000_001 }),
    createPhoto({ encode: async () => null }),
    createPhoto({ sizeBytes: 50_000_000 }),
    createPhoto(),
  ];
  context.device.pickedPhotos = photos;
  const { maps, refusals } = await pickMaps(context, 9);
  expect(maps).toHaveLength(1);
  expect(refusals).toEqual(['tooLarge', 'notImage', 'tooMany']);
  expect(photos[0].encode).not.toHaveBeenCalled();
  for (const photo of photos) expect(photo.dispose).toHaveBeenCalledTimes(1);
});

test('pickMaps disposes every copy when encoding fails', async () => {
  const photos = [createPhoto({ encode: () => Promise.reject(new Error('ENOSPC')) }), createPhoto()];
  context.device.pickedPhotos = photos;
  await expect(pickMaps(context, 0)).rejects.toThrow('ENOSPC');
  for (const photo of photos) expect(photo.dispose).toHaveBeenCalledTimes(1);
});

test('pickMaps distinguishes a cancellation, a denial and a full territory', async () => {
  expect(await pickMaps(context, 0)).toEqual({ maps: [], refusals: [] });
  context.device.pickedPhotos = 'denied';
  expect(await pickMaps(context, 0)).toEqual({ maps: [], refusals: ['denied'] });
  expect(await pickMaps(context, 10)).toEqual({ maps: [], refusals: ['tooMany'] });
});
