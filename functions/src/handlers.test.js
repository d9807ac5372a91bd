import { createArchiveBytes } from '@/tests/support/archiveBytes';

import { createArchiveRepository } from './archiveRepository';
import { handlers } from './handlers';
import { MAX_ARCHIVE_BYTES, PART_BYTES, UPLOAD_EXPIRY_MS } from './limits';

const FULL_PART = createArchiveBytes(PART_BYTES);
const MAX_PART_COUNT = Math.ceil(MAX_ARCHIVE_BYTES / PART_BYTES);

let objects;
let currentTimeMs;

beforeEach(() => {
  objects = new Map();
  currentTimeMs = Date.parse('2027-01-15T10:00Z');
});

// Objects share FULL_PART by reference, so a gigabyte costs 8 MiB.
const listKeys = (prefix) => [...objects.keys()].filter((key) => key.startsWith(prefix));
const storage = {
  writeObject: async (key, bytes) => void objects.set(key, bytes),
  readObject: async (key) => objects.get(key) ?? null,
  listObjects: async (prefix) => listKeys(prefix).map((key) => ({ key, sizeBytes: objects.get(key).length })),
  deleteObjects: async (prefix) => listKeys(prefix).forEach((key) => objects.delete(key)),
};

const callHandler = (name, query = {}, body = undefined) =>
  handlers[name](createArchiveRepository(storage, 'ruth', new Date(currentTimeMs)), query, body);
const putArchive = () => callHandler('backupPut', { name: 'small', partCount: '1' }, createArchiveBytes());
const startUpload = (name, partCount) =>
  callHandler('backupPut', { name, partCount: `${partCount}` }, FULL_PART);
const putPart = (fileHandle, partIndex, sizeBytes = PART_BYTES) =>
  callHandler('backupPut', { fileHandle, partIndex: `${partIndex}` }, FULL_PART.subarray(0, sizeBytes));
const expectStatus = (promise, status) => expect(promise).rejects.toMatchObject({ status });

test('backupList orders records by the server clock, newest first', async () => {
  await putArchive();
  currentTimeMs += 1000;
  await putArchive();
  const { records } = await callHandler('backupList');
  expect(records.map((record) => record.createdAt)).toEqual([
    '2027-01-15T10:00:01.000Z',
    '2027-01-15T10:00:00.000Z',
  ]);
});

test('an archive holds exactly 500 MB, and an account exactly 1 GB', async () => {
  const lastIndex = MAX_PART_COUNT - 1;
  const lastPartBytes = MAX_ARCHIVE_BYTES % PART_BYTES;
  await expectStatus(startUpload('oversized', MAX_PART_COUNT + 1), 413);
  for (const name of ['first', 'second']) {
    const { fileHandle } = await startUpload(name, MAX_PART_COUNT);
    for (let index = 1; index < lastIndex; index++) await putPart(fileHandle, index);
    await expectStatus(putPart(fileHandle, lastIndex, lastPartBytes + 1), 413);
    expect((await putPart(fileHandle, lastIndex, lastPartBytes)).record.sizeBytes).toBe(500_000_000);
  }
  await expectStatus(putArchive(), 409);
});

test('parts must be in order and full, and a repeated part changes nothing', async () => {
  const { fileHandle } = await startUpload('backup', 3);
  await expectStatus(putPart(fileHandle, 2), 400);
  await expectStatus(putPart(fileHandle, 1, PART_BYTES - 1), 400);
  await expectStatus(callHandler('backupGet', { fileHandle, partIndex: '0' }), 404);
  const expectedStatus = { fileHandle, nextPartIndex: 2 };
  expect(await putPart(fileHandle, 1)).toEqual(expectedStatus);
  expect(await putPart(fileHandle, 1)).toEqual(expectedStatus);
  expect(await startUpload('backup', 3)).toEqual(expectedStatus);
  const { record } = await putPart(fileHandle, 2, 7);
  expect(await putPart(fileHandle, 2, 9000)).toEqual({ record });
  await expectStatus(putPart(fileHandle, 3), 400);
});

test('an unfinished upload expires after a day, and a complete archive never does', async () => {
  const { record } = await putArchive();
  const completeKeys = listKeys('');
  const { fileHandle } = await startUpload('abandoned', 3);
  currentTimeMs += UPLOAD_EXPIRY_MS;
  await putPart(fileHandle, 1);
  currentTimeMs += 1;
  await expectStatus(putPart(fileHandle, 2), 404);
  expect(await callHandler('backupList')).toEqual({ records: [record] });
  expect(listKeys('')).toEqual(completeKeys);
});

test('concurrent uploads cannot share the last slot, and a refusal leaves no object', async () => {
  for (let index = 0; index < 9; index++) await putArchive();
  const results = await Promise.allSettled([putArchive(), putArchive(), putArchive()]);
  const acceptedCount = results.filter((result) => result.status === 'fulfilled').length;
  expect(acceptedCount).toBeLessThanOrEqual(1);
  expect(objects.size).toBe(2 * (9 + acceptedCount));
});
