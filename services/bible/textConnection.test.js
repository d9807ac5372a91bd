import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { BIBLE_DATABASE_NAME, BIBLE_DATABASE_PREFIX } from '@/constants/bible';
import { createTestContext } from '@/tests/support/testContext';

import { getChapter } from '.';
import { readBibleText } from './textConnection';

const ASSET_BYTES = readFileSync(path.join(__dirname, '../../assets/bible', BIBLE_DATABASE_NAME));
const PAGE_SIZE = 4096;

let context;
let copyPath;
let copySpy;
beforeEach(async () => {
  context = await createTestContext();
  copyPath = path.join(context.rootDirectory, 'documents/SQLite', BIBLE_DATABASE_NAME);
  copySpy = jest.spyOn(context.platform.sql, 'copyBibleAsset');
});

async function expectReadableText(serviceContext = context) {
  expect((await getChapter(serviceContext, { book: 19, chapter: 119 })).verses).toHaveLength(176);
}

test('the asset is copied once, on the first read, and reused after a restart', async () => {
  expect(await context.platform.sql.listDatabases()).not.toContain(BIBLE_DATABASE_NAME);
  await Promise.all([expectReadableText(), expectReadableText()]);
  await expectReadableText({ ...context, platform: { ...context.platform } });
  expect(copySpy).toHaveBeenCalledTimes(1);
});

test.each([0, 50, PAGE_SIZE, 3_000_000, -PAGE_SIZE, -100, -1])(
  'a copy truncated at offset %i is replaced',
  async (offset) => {
    writeFileSync(copyPath, ASSET_BYTES.subarray(0, offset));
    await expectReadableText();
    expect(readFileSync(copyPath).equals(ASSET_BYTES)).toBe(true);
  },
);

test('concurrent reads of a copy with corrupt pages replace it once', async () => {
  writeFileSync(copyPath, Buffer.from(ASSET_BYTES).fill(0, 20 * PAGE_SIZE, ASSET_BYTES.length - PAGE_SIZE));
  await Promise.all([expectReadableText(), expectReadableText(), expectReadableText()]);
  expect(copySpy).toHaveBeenCalledTimes(1);
});

test('a failed copy is retried by the next read', async () => {
  copySpy.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(expectReadableText()).rejects.toThrow('ENOSPC');
  await expectReadableText();
});

test('installing deletes an earlier version and no other database', async () => {
  const expectedNames = [...(await context.platform.sql.listDatabases()), BIBLE_DATABASE_NAME];
  writeFileSync(path.join(path.dirname(copyPath), `${BIBLE_DATABASE_PREFIX}0.db`), '');
  await expectReadableText();
  expect((await context.platform.sql.listDatabases()).sort()).toEqual(expectedNames.sort());
});

test('the connection rejects writes', async () => {
  await expect(
    readBibleText(context.platform, (database) => database.updateTable('verses').set({ text: '' }).execute()),
  ).rejects.toThrow('readonly');
});
