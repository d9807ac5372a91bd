import { createUniqueLogin } from '@/dev/firebase/authApi';
import { MAX_ACCOUNT_ARCHIVE_COUNT, MAX_ARCHIVE_BYTES, PART_BYTES } from '@/functions/src/limits';

import { createArchiveBytes, hashChunks, toByteSource } from './archiveBytes';

export function expectStoreError(promise, code) {
  return expect(promise).rejects.toMatchObject({ name: 'BackupStoreError', code });
}

/** `createBackup` returns a signed-out `{ account, store }`. */
export function defineBackupStoreContract(createBackup) {
  let account;
  let store;

  async function switchToNewAccount() {
    const { email, password } = createUniqueLogin();
    await account.createAccount(email, password);
  }

  const putArchive = (bytes = createArchiveBytes(), options = {}) =>
    store.put('backup', toByteSource(bytes), options);

  function createOptionsThatCancelAfterFirstPart() {
    const controller = new AbortController();
    return { signal: controller.signal, onProgress: (byteCount) => byteCount > 0 && controller.abort() };
  }

  beforeEach(async () => {
    ({ account, store } = createBackup());
    await switchToNewAccount();
  });

  test.each([56, PART_BYTES, PART_BYTES + 1])(
    'get returns the %i bytes that put stored',
    async (sizeBytes) => {
      const bytes = createArchiveBytes(sizeBytes, 258);
      const record = await putArchive(bytes);
      expect(record).toEqual({
        fileHandle: expect.any(String),
        createdAt: new Date(record.createdAt).toISOString(),
        sizeBytes,
        schemaVersion: 258,
      });
      expect(await store.list()).toEqual([record]);
      expect(await hashChunks(store.get(record.fileHandle))).toBe(await hashChunks([bytes]));
    },
  );

  test('put and get report progress per part, and get can be cancelled between parts', async () => {
    const sizeBytes = 2 * PART_BYTES + 5;
    const expectedCalls = [0, PART_BYTES, 2 * PART_BYTES, sizeBytes].map((byteCount) => [
      byteCount,
      sizeBytes,
    ]);
    const onProgress = jest.fn();
    const { fileHandle } = await putArchive(createArchiveBytes(sizeBytes), { onProgress });
    await hashChunks(store.get(fileHandle, { onProgress }));
    expect(onProgress.mock.calls).toEqual([...expectedCalls, ...expectedCalls]);
    await expectStoreError(
      hashChunks(store.get(fileHandle, createOptionsThatCancelAfterFirstPart())),
      'cancelled',
    );
  });

  test('put is idempotent, and never replaces another archive of the same name', async () => {
    const bytes = createArchiveBytes();
    const record = await putArchive(bytes);
    expect(await putArchive(bytes)).toEqual(record);
    await putArchive();
    expect(await store.list()).toHaveLength(2);
    expect(await hashChunks(store.get(record.fileHandle))).toBe(await hashChunks([bytes]));
  });

  test('a name is never interpreted as a path or a query', async () => {
    const record = await store.put('../Zoë&partCount=9#', toByteSource(createArchiveBytes()));
    expect(await store.list()).toEqual([record]);
  });

  test('a cancelled upload is not listed, and a retry completes it', async () => {
    const bytes = createArchiveBytes(PART_BYTES + 1);
    await expectStoreError(putArchive(bytes, createOptionsThatCancelAfterFirstPart()), 'cancelled');
    expect(await store.list()).toEqual([]);
    const { fileHandle } = await putArchive(bytes);
    await putArchive();
    expect(await hashChunks(store.get(fileHandle))).toBe(await hashChunks([bytes]));
  });

  test('delete removes only the named archive', async () => {
    const remainingRecord = await putArchive();
    const { fileHandle } = await putArchive();
    await store.delete(fileHandle);
    expect(await store.list()).toEqual([remainingRecord]);
    await expectStoreError(store.delete(fileHandle), 'notFound');
    await expectStoreError(hashChunks(store.get(fileHandle)), 'notFound');
  });

  test('put refuses bytes that are not an archive, and an oversized source without reading it', async () => {
    for (const bytes of [Buffer.alloc(0), Buffer.alloc(100), createArchiveBytes(55)])
      await expectStoreError(putArchive(bytes), 'invalidArchive');
    const read = jest.fn();
    await expectStoreError(store.put('backup', { sizeBytes: MAX_ARCHIVE_BYTES + 1, read }), 'invalidArchive');
    expect(read).not.toHaveBeenCalled();
  });

  test('a full quota refuses uploads until a deletion, and a cancelled upload does not hold a slot', async () => {
    const options = createOptionsThatCancelAfterFirstPart();
    await expectStoreError(putArchive(createArchiveBytes(PART_BYTES + 1), options), 'cancelled');
    for (let index = 0; index < MAX_ACCOUNT_ARCHIVE_COUNT; index++) await putArchive();
    await expectStoreError(putArchive(), 'quotaExceeded');
    const records = await store.list();
    expect(records).toHaveLength(10);
    await store.delete(records.at(-1).fileHandle);
    await putArchive();
    expect(await store.list()).toHaveLength(10);
  });

  test("an account cannot reach another account's archives", async () => {
    const { fileHandle } = await putArchive();
    await switchToNewAccount();
    expect(await store.list()).toEqual([]);
    await expectStoreError(hashChunks(store.get(fileHandle)), 'notFound');
    await expectStoreError(store.delete(fileHandle), 'notFound');
  });

  test('every call is unauthorised after sign-out', async () => {
    const { fileHandle } = await putArchive();
    await account.signOut();
    await expectStoreError(store.list(), 'unauthorised');
    await expectStoreError(putArchive(), 'unauthorised');
    await expectStoreError(hashChunks(store.get(fileHandle)), 'unauthorised');
    await expectStoreError(store.delete(fileHandle), 'unauthorised');
  });
}
