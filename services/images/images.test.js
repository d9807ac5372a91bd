import { readFileSync, truncateSync, unlinkSync } from 'node:fs';

import { selectTotalImageBytes } from '@/db/images';
import { decryptDatabasePages, flipByte } from '@/tests/support/storageFiles';
import { createTestContext } from '@/tests/support/testContext';

import {
  createImageBatch,
  deleteImage,
  deleteUnreferencedImageFiles,
  ImageUnreadableError,
  listImages,
  readImage,
  saveImage,
  streamImage,
} from '.';

const MEBIBYTE = 1024 * 1024;
const CONTENT = Buffer.alloc(2.5 * MEBIBYTE, 'IMAGE-MARKER!');

let context;
beforeEach(async () => (context = await createTestContext()));

const saveContent = (bytes = CONTENT, insertReference = async () => {}) =>
  saveImage(context, { mimeType: 'image/jpeg', bytes }, [], insertReference);
const listFileNames = () => context.platform.files.listDirectory('documents/images');
const getFirstFilePath = async () =>
  `${context.rootDirectory}/documents/images/${(await listFileNames())[0]}`;

test('an image is encrypted on disk and reads back whole or in bounded chunks', async () => {
  const imageId = await saveContent();
  expect(readFileSync(await getFirstFilePath()).includes('IMAGE-MARKER')).toBe(false);
  expect(CONTENT.equals((await readImage(context, imageId)).bytes)).toBe(true);

  const chunks = [];
  await streamImage(context, imageId, (chunk) => chunks.push(chunk));
  expect(chunks.map((chunk) => chunk.length / MEBIBYTE)).toEqual([1, 1, 0.5]);
  expect(CONTENT.equals(Buffer.concat(chunks))).toBe(true);
  expect(await listImages(context)).toEqual([
    { id: imageId, mimeType: 'image/jpeg', sizeBytes: CONTENT.length },
  ]);
});

test('deleteImage removes the file and its key, and keeps other images', async () => {
  expect(await selectTotalImageBytes(context.database)).toBe(0);
  const imageId = await saveContent();
  const { keyHex } = await context.database.selectFrom('deviceImageFiles').selectAll().executeTakeFirst();
  await saveContent(Uint8Array.of(1, 2, 3));
  expect(await selectTotalImageBytes(context.database)).toBe(CONTENT.length + 3);
  expect((await decryptDatabasePages(context)).includes(keyHex)).toBe(true);

  await deleteImage(context, imageId, []);
  expect(await selectTotalImageBytes(context.database)).toBe(3);
  expect(await listFileNames()).toHaveLength(1);
  expect((await decryptDatabasePages(context)).includes(keyHex)).toBe(false);
  await expect(readImage(context, imageId)).rejects.toThrow(ImageUnreadableError);
});

test.each([
  ['modified', (filePath) => flipByte(filePath, 5)],
  ['truncated', (filePath) => truncateSync(filePath, 100)],
  ['missing', unlinkSync],
])('a %s file is rejected', async (_description, corruptFile) => {
  const imageId = await saveContent();
  corruptFile(await getFirstFilePath());
  await expect(readImage(context, imageId)).rejects.toThrow(ImageUnreadableError);
});

test('a failed write or transaction leaves no file and no row', async () => {
  jest.spyOn(context.platform.files, 'appendFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(saveContent()).rejects.toThrow('ENOSPC');
  await expect(saveContent(CONTENT, () => Promise.reject(new Error('FOREIGN KEY')))).rejects.toThrow(
    'FOREIGN KEY',
  );
  expect(await listFileNames()).toEqual([]);
  expect(await listImages(context)).toEqual([]);
});

test('a batch replaces an image only when its rows commit, and survives a concurrent clean-up', async () => {
  const imageId = await saveContent(Uint8Array.of(1));
  const batch = createImageBatch(context.platform);
  const writer = await batch.createWriter(imageId);
  await writer.write(Uint8Array.of(7));
  await writer.write(Uint8Array.of(8));
  const sizeBytes = await writer.finalize();
  await deleteUnreferencedImageFiles(context);
  expect((await readImage(context, imageId)).bytes).toEqual(Uint8Array.of(1));

  await context.database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('images').execute();
    await transaction
      .insertInto('images')
      .values({ id: imageId, mimeType: 'image/png', sizeBytes })
      .execute();
    await batch.insertFileRows(transaction);
  });
  batch.markCommitted();
  await batch.discard();
  await deleteUnreferencedImageFiles(context);
  expect(await readImage(context, imageId)).toEqual({ mimeType: 'image/png', bytes: Uint8Array.of(7, 8) });
  expect(await listFileNames()).toHaveLength(1);
});
