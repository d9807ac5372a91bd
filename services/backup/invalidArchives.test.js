import fc from 'fast-check';

import { MIGRATIONS } from '@/db/migrations';
import { insertRows } from '@/db/queries';
import { ARCHIVE_LIMITS } from '@/domain/backup';
import {
  createArchive,
  createBackupContext,
  createByteSource,
  dumpData,
  editEntries,
  editPlaintext,
  PASSPHRASE,
  restoreBytes,
} from '@/tests/support/backup';

import { describeBackupError, pickArchiveFile, restoreArchive } from '.';

const ENTRIES_NAME = 'tables/activityEntries.jsonl';

let source, target, archive, expectedData, openSpy;

beforeEach(async () => {
  source = await createBackupContext('Ana');
  target = await createBackupContext('Earlier');
  archive = await createArchive(source);
  expectedData = await dumpData(target);
  openSpy = jest.spyOn(target.platform.sql, 'openEncrypted');
});

afterEach(() => jest.restoreAllMocks());

function getErrorCode(bytes, options) {
  return restoreBytes(target, bytes, options).then(
    () => 'restored',
    (error) => error.code ?? String(error),
  );
}

async function expectTargetUnchanged() {
  expect(await dumpData(target)).toEqual(expectedData);
  expect(await target.platform.sql.listDatabases()).toHaveLength(1);
  expect(await target.platform.files.listDirectory('documents/images')).toHaveLength(1);
}

function editBytes(bytes, edit) {
  const copy = Buffer.from(bytes);
  edit(copy);
  return copy;
}

function setDeclaredSize(bytes, entryName, sizeBytes) {
  return editPlaintext(bytes, (zip) =>
    editBytes(zip, (copy) => copy.writeUInt32LE(sizeBytes, copy.lastIndexOf(entryName) - 46 + 24)),
  );
}

test('1000 corruptions and truncations are each refused before a staging database exists', async () => {
  const offsetArbitrary = fc.oneof(fc.nat(39), fc.nat(archive.length - 1), fc.nat(archive.length - 1));
  const corruptionArbitrary = fc.oneof(
    fc
      .tuple(offsetArbitrary, fc.integer({ min: 1, max: 255 }))
      .map(([offset, mask]) => editBytes(archive, (copy) => (copy[offset] ^= mask))),
    offsetArbitrary.map((offset) => archive.subarray(0, offset)),
    offsetArbitrary.map((offset) =>
      Buffer.concat([archive.subarray(0, offset), archive.subarray(offset + 1)]),
    ),
    fc.uint8Array({ minLength: 1 }).map((suffix) => Buffer.concat([archive, suffix])),
  );
  await fc.assert(
    fc.asyncProperty(corruptionArbitrary, async (bytes) => {
      expect(await getErrorCode(bytes)).toMatch(/^(notBackup|newerVersion|invalidContent|cannotDecrypt)$/);
    }),
    { numRuns: 1000 },
  );
  expect(openSpy).not.toHaveBeenCalled();
  await expectTargetUnchanged();
});

test('a wrong passphrase shows "Cannot decrypt" with the hint about the sign-in password', async () => {
  const error = await restoreBytes(target, archive, { passphrase: `${PASSPHRASE} ` }).catch((cause) => cause);
  expect(describeBackupError(error)).toEqual({
    title: 'Cannot decrypt',
    message: expect.stringContaining('not your sign-in password'),
  });
  await expectTargetUnchanged();
});

test('an invalid header is refused by name, before key derivation', async () => {
  const deriveSpy = jest.spyOn(target.platform.cryptography, 'deriveKey');
  const cases = [
    ['notBackup', (bytes) => bytes.write('%PDF-')],
    ['newerVersion', (bytes) => bytes.writeUInt8(2, 5)],
    ['newerVersion', (bytes) => bytes.writeUInt16BE(MIGRATIONS.length + 1, 6)],
    ['invalidContent', (bytes) => bytes.writeUInt16BE(0, 6)],
    ['invalidContent', (bytes) => bytes.writeUInt32BE(199_999, 8)],
    ['invalidContent', (bytes) => bytes.writeUInt32BE(2_000_001, 8)],
  ];
  for (const [expectedCode, edit] of cases)
    expect(await getErrorCode(editBytes(archive, edit))).toBe(expectedCode);
  expect(deriveSpy).not.toHaveBeenCalled();
});

test('authentic archives with invalid content are refused and leave no staging files', async () => {
  const findImageName = (texts) => Object.keys(texts).find((name) => name.startsWith('images/'));
  const editRow = (changes) => (texts) =>
    (texts[ENTRIES_NAME] = JSON.stringify({ ...JSON.parse(texts[ENTRIES_NAME]), ...changes }));
  const addRow = (tableName, row) => (texts) => {
    texts[`tables/${tableName}.jsonl`] = JSON.stringify(row);
    texts['manifest.json'] = texts['manifest.json'].replace(`"${tableName}":0`, `"${tableName}":1`);
  };
  const visit = {
    id: 'v',
    date: '2027-01-01',
    outcome: 'visited',
    isStudy: 0,
    note: '',
    entryId: null,
    isEntryOnly: 0,
  };
  const edits = {
    checkConstraint: editRow({ minutes: 1441 }),
    wrongType: editRow({ videos: 'many' }),
    nestedValue: editRow({ note: {} }),
    unknownColumn: editRow({ 'x") values (1); --': 1 }),
    missingColumn: editRow({ note: undefined }),
    foreignKey: addRow('visits', { ...visit, returnVisitId: 'absent' }),
    invalidSettings: addRow('settings', { key: 'general', value: '{"mode":7}' }),
    invalidJson: (texts) => (texts[ENTRIES_NAME] += '{'),
    missingRow: (texts) => (texts[ENTRIES_NAME] = ''),
    missingTable: (texts) => delete texts[ENTRIES_NAME],
    missingManifest: (texts) => delete texts['manifest.json'],
    missingImage: (texts) => delete texts[findImageName(texts)],
    wrongImageSize: (texts) => (texts[findImageName(texts)] += 'x'),
    imageWithoutRow: (texts) => (texts['images/../../outside.png'] = 'x'),
    deviceTable: (texts) => (texts['tables/deviceSettings.jsonl'] = ''),
  };
  for (const [name, edit] of Object.entries(edits))
    expect([name, await getErrorCode(editEntries(archive, edit))]).toEqual([name, 'invalidContent']);
  expect(await getErrorCode(editPlaintext(archive, () => Buffer.from('not a ZIP')))).toBe('invalidContent');
  await expectTargetUnchanged();
  expect(await target.platform.files.listDirectory('')).toEqual(['documents']);
  expect(await getErrorCode(editEntries(archive, editRow({ minutes: 1440 })))).toBe('restored');
});

test('an archive that changes between the two passes is refused', async () => {
  const onProgress = ({ step, ratio }) => {
    if (step === 'unpacking' && ratio === 0) archive[archive.length - 20] ^= 1;
  };
  expect(await getErrorCode(archive, { onProgress })).toBe('cannotDecrypt');
  await expectTargetUnchanged();
});

test('a file over 500 MB is refused after reading its header, and the picked copy is deleted', async () => {
  const file = { sizeBytes: 500_000_001, read: jest.fn(createByteSource(archive).read), dispose: jest.fn() };
  target.device.pickedDocument = file;
  const expectedError = { code: 'tooLargeToRestore' };
  await expect(pickArchiveFile(target.platform)).rejects.toMatchObject(expectedError);
  await expect(restoreArchive(target, file, PASSPHRASE, {})).rejects.toMatchObject(expectedError);
  expect(file.read.mock.calls).toEqual(Array(2).fill([0, 40]));
  expect(file.dispose).toHaveBeenCalledTimes(1);
});

test('declared sizes and entry counts past a limit are refused before unpacking', async () => {
  const archives = [
    setDeclaredSize(archive, ENTRIES_NAME, 200_000_001),
    setDeclaredSize(archive, 'images/', 500_000_001),
    editPlaintext(archive, (zip) => editBytes(zip, (copy) => copy.writeUInt16LE(10_001, copy.length - 12))),
  ];
  for (const bytes of archives) expect(await getErrorCode(bytes)).toBe('tooLargeToRestore');
  expect(openSpy).not.toHaveBeenCalled();
});

test('insufficient free space is refused with the missing amount, before anything is written', async () => {
  const largeArchive = setDeclaredSize(archive, 'images/', 30_000_000);
  target.platform.files.getFreeBytes = async () => 20_000_000;
  const error = await restoreBytes(target, largeArchive).catch((cause) => cause);
  expect(describeBackupError(error).message).toMatch(/^Free at least 21 MB/);
  expect(openSpy).not.toHaveBeenCalled();
});

test('an entry that unpacks past its declared size is refused before its content is parsed', async () => {
  const inflatedArchive = editEntries(archive, (texts) => (texts[ENTRIES_NAME] = '\n'.repeat(200_000)));
  await expect(restoreBytes(target, setDeclaredSize(inflatedArchive, ENTRIES_NAME, 100))).rejects.toThrow(
    'does not unpack to 100 bytes',
  );
  await expectTargetUnchanged();
});

test.each([
  ['archiveBytes', 1, 500_000_000],
  ['entryCount', 10_000, 1],
])('writeArchive refuses %s past the limit before reading an image', async (limitName, length, sizeBytes) => {
  const rows = Array.from({ length }, (_, index) => ({
    id: String(index),
    mimeType: 'image/png',
    sizeBytes,
  }));
  await insertRows(source.database, 'images', rows);
  await expect(createArchive(source)).rejects.toThrow(new RegExp(`^${limitName} \\d+ exceeds`));
  expect(await source.platform.files.listDirectory('cache')).toEqual([]);
});

test.each([
  ['archiveBytes', 1000],
  ['tableBytes', 700],
])('the writer and the reader apply the same %s limit', async (limitName, limit) => {
  jest.replaceProperty(ARCHIVE_LIMITS, limitName, limit);
  await expect(createArchive(source)).rejects.toMatchObject({ code: 'tooLargeToBackUp' });
  expect(await getErrorCode(archive)).toBe('tooLargeToRestore');
});
