import fc from 'fast-check';
import { unzipSync } from 'fflate';

import { sql } from '@/db/kysely';
import { MIGRATIONS } from '@/db/migrations';
import { insertRows } from '@/db/queries';
import { insertSampleData } from '@/dev/sampleData';
import { addDays } from '@/domain/dates';
import { DATA_TOPICS } from '@/services/context';
import { readPreferences, writePreferences } from '@/services/preferences';
import {
  addImage,
  createArchive,
  createBackupContext,
  decryptArchive,
  dumpData,
  restoreBytes,
} from '@/tests/support/backup';

const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x01\x02', 'PK\x05\x06', 'PK\x07\x08'].map((text) =>
  Buffer.from(text),
);

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom("'); DROP TABLE visits; --", 'a\nb\r\n"\\', '\ufeff\u2028\0', '007', '🌾'.repeat(5000)),
);
const dayArbitrary = fc.nat(90).map((dayOffset) => addDays('2026-10-01', dayOffset));
const createCoordinateArbitrary = (limit) => fc.option(fc.double({ min: -limit, max: limit, noNaN: true }));
const dataArbitrary = fc.record({
  entries: fc.array(
    fc.record({
      date: dayArbitrary,
      kind: fc.constantFrom('field', 'credit'),
      minutes: fc.integer({ min: 1, max: 1440 }),
      placements: fc.nat(9999),
      videos: fc.nat(9999),
      note: textArbitrary,
    }),
  ),
  people: fc.array(
    fc.record({
      description: textArbitrary,
      lat: createCoordinateArbitrary(90),
      lng: createCoordinateArbitrary(180),
      visits: fc.array(
        fc.record({
          date: dayArbitrary,
          outcome: fc.constantFrom('visited', 'not_at_home'),
          isStudy: fc.nat(1),
        }),
      ),
    }),
  ),
  images: fc.array(
    fc.array(fc.oneof(fc.uint8Array({ minLength: 40 }), fc.constantFrom(...ZIP_SIGNATURES)), {
      minLength: 1,
    }),
    { maxLength: 3 },
  ),
});

async function insertGeneratedData(context, { entries, people, images }) {
  const { createUuid } = context.platform.cryptography;
  const entryRows = entries.map((entry) => ({ ...entry, id: createUuid(), createdAt: '', updatedAt: '' }));
  const defaults = { label: 'Ana', addressText: '', topic: '', isStudy: 0, searchText: '', createdAt: '' };
  await context.database.transaction().execute(async (transaction) => {
    await insertRows(transaction, 'activityEntries', entryRows);
    for (const { visits, ...person } of people) {
      const returnVisitId = createUuid();
      const visitRows = visits.map((visit, index) => ({
        ...visit,
        id: createUuid(),
        returnVisitId,
        note: '',
        entryId: entryRows[index]?.id ?? null,
      }));
      await insertRows(transaction, 'returnVisits', [{ ...defaults, ...person, id: returnVisitId }]);
      await insertRows(transaction, 'visits', visitRows);
    }
  });
  for (const chunks of images) await addImage(context, Buffer.concat(chunks));
}

test('restoreArchive reproduces any generated rows, derived tables and images over earlier data', async () => {
  const target = await createBackupContext('Earlier');
  await fc.assert(
    fc.asyncProperty(dataArbitrary, async (data) => {
      const source = await createBackupContext();
      await insertGeneratedData(source, data);
      await restoreBytes(target, await createArchive(source));
      expect(await dumpData(target)).toEqual(await dumpData(source));
      expect(await target.platform.files.listDirectory('documents/images')).toHaveLength(data.images.length);
    }),
    { numRuns: 20 },
  );
});

test('restoreArchive reproduces every feature, a multi-chunk image and the preferences', async () => {
  const [source, target] = [await createBackupContext(), await createBackupContext()];
  await insertSampleData(source, 'year', 1);
  await insertSampleData(target, 'year', 2);
  await addImage(source, Buffer.alloc(3_500_000, 'abcdefg'));
  const preferences = { ...(await readPreferences(source.platform)), theme: 'sepia', bibleTextSize: 24 };
  await writePreferences(source.platform, preferences);
  const handleChange = jest.fn();
  target.changes.subscribe(handleChange);

  expect(await restoreBytes(target, await createArchive(source))).toEqual(preferences);
  expect(await dumpData(target)).toEqual(await dumpData(source));
  expect(handleChange.mock.calls).toEqual([[DATA_TOPICS]]);
  expect((await target.platform.sql.listDatabases()).filter((name) => /^records/.test(name))).toHaveLength(1);
});

test.each(['Ruth’s barley', "Ruth's barley"])(
  'a passphrase with a curly apostrophe opens an archive keyed with %s',
  async (archivePassphrase) => {
    const source = await createBackupContext('Ana');
    const target = await createBackupContext();
    await restoreBytes(target, await createArchive(source, archivePassphrase), {
      passphrase: 'Ruth’s barley',
    });
    expect(await dumpData(target)).toEqual(await dumpData(source));
  },
);

test('an archive omits derived tables, device tables and keys, and a restore keeps device settings', async () => {
  const context = await createBackupContext('Ana');
  await insertRows(context.database, 'deviceSettings', [{ key: 'local', value: '{}' }]);
  const archive = await createArchive(context);
  const entries = unzipSync(decryptArchive(archive));
  expect(Object.keys(entries).slice(0, 2)).toEqual(['manifest.json', 'preferences.json']);
  for (const name of Object.keys(entries).slice(2))
    expect(name).toMatch(/^(tables\/(?!derived|device)\w+\.jsonl|images\/[\w-]+\.jpeg)$/);
  expect(Buffer.concat(Object.values(entries)).toString()).not.toMatch(/[0-9a-f]{64}/);

  await restoreBytes(context, archive);
  const rows = await context.database.selectFrom('deviceSettings').select('key').execute();
  expect(rows).toContainEqual({ key: 'local' });
});

test('tables that this code does not know are restored, with cyclic references and default rows', async () => {
  const statements = [
    'CREATE TABLE carts (id INTEGER PRIMARY KEY, "order" TEXT, shiftId TEXT REFERENCES shifts, idText TEXT AS (id)) STRICT',
    'CREATE TABLE shifts (id TEXT PRIMARY KEY, cartId INTEGER NOT NULL REFERENCES carts) STRICT',
    "INSERT INTO carts VALUES (1, 'default', NULL)",
  ];
  const [source, target] = [await createBackupContext(), await createBackupContext()];
  for (const { database } of [source, target])
    for (const statement of statements) await sql.raw(statement).execute(database);
  await insertRows(source.database, 'shifts', [{ id: 'early', cartId: 1 }]);
  const carts = Array.from({ length: 499 }, (_, index) => ({ id: index * 2 + 2, shiftId: 'early' }));
  await insertRows(source.database, 'carts', carts);

  const migrations = MIGRATIONS.with(-1, [MIGRATIONS.at(-1), ...statements].join(';'));
  await restoreBytes(target, await createArchive(source), { migrations });
  expect(await dumpData(target)).toEqual(await dumpData(source));
});

test('an archive from an older schema is loaded at its own version and then migrated', async () => {
  const renameStatement = 'ALTER TABLE returnVisits RENAME COLUMN topic TO subject';
  const migration = `${renameStatement}; UPDATE returnVisits SET subject = upper(label); DELETE FROM activityEntries`;
  const target = await createBackupContext('Earlier');
  await sql.raw(renameStatement).execute(target.database);

  const archive = await createArchive(await createBackupContext('Ana'));
  await restoreBytes(target, archive, { migrations: [...MIGRATIONS, migration] });
  expect(await dumpData(target)).toMatchObject({
    returnVisits: [{ label: 'Ana', subject: 'ANA' }],
    activityEntries: [],
  });
});

test('a write that starts during a backup waits, so the archive is one snapshot', async () => {
  const context = await createBackupContext('Ana');
  const expectedData = await dumpData(context);
  const { files } = context.platform;
  const { appendFile } = files;
  let deletion;
  files.appendFile = (...args) => {
    deletion ??= context.database.deleteFrom('returnVisits').execute();
    return appendFile(...args);
  };
  const archive = await createArchive(context);
  await deletion;
  expect((await dumpData(context)).returnVisits).toEqual([]);
  await restoreBytes(context, archive);
  expect(await dumpData(context)).toEqual(expectedData);
});
