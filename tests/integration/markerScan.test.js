import { gzipSync, strToU8, zipSync } from 'fflate';
import { inspect } from 'node:util';

import { selectTableNames } from '@/db/backup';
import { sql } from '@/db/kysely';
import { backUpToAccount, backUpToFile, downloadArchive, restoreArchive } from '@/services/backup';
import { exportRecordCards, exportSummary } from '@/services/congregation/documents';
import { getLockController } from '@/services/lock';
import { exportRecords } from '@/services/privacy/export';
import { reconcileReminders, updateReminderSettings } from '@/services/reminders';
import { shareReport } from '@/services/reports';
import { deleteExpiredSharedFiles } from '@/services/sharing/temporaryFiles';
import { shareYearReview } from '@/services/yearReview';
import { launchStorage } from '@/tests/support/installation';
import { saveMarkerRecords, TEXT_MARKERS, UNSTORED_MARKERS } from '@/tests/support/markerRecords';
import { findMarkers, scanInstallation } from '@/tests/support/markerScan';
import { createTestPlatform } from '@/tests/support/testContext';

const PASSPHRASE = 'Zqpassphraseqz';
const PASSWORD = 'Zqpasswordqz';
const MARKERS = [...Object.values(TEXT_MARKERS), ...Object.values(UNSTORED_MARKERS), PASSPHRASE, PASSWORD];

/** A UUID, a month, a day, a time or an instant. */
const STRUCTURED_VALUE_PATTERN = /^([\da-f-]{36}|\d[\d:.TZ-]{4,})$/;

/** Text columns that hold nothing that a user types, although neither their values nor a CHECK show it. */
const EXEMPT_COLUMNS = [
  'badges.code',
  'derivedRosterCounts.absentMonths',
  'deviceImageFiles.keyHex',
  'deviceSettings.key',
  'deviceSettings.value',
  'members.absentMonths',
  'settings.key',
];

let installation;
let controller;
let context;
/** Console output, and the bytes written to each file outside `cache/shared` even if it is deleted later. */
let transientContents;

beforeEach(() => {
  installation = createTestPlatform();
  transientContents = {};
  const { files, sharing } = installation.platform;
  const appendContent = (location, content) =>
    (transientContents[location] = Buffer.concat(
      [transientContents[location] ?? '', content].map((part) => Buffer.from(part)),
    ));
  for (const methodName of ['debug', 'info', 'log', 'warn', 'error'])
    jest
      .spyOn(console, methodName)
      .mockImplementation((...args) => appendContent('console', inspect(args, { depth: null })));
  for (const methodName of ['writeFile', 'appendFile']) {
    const writeBytes = files[methodName];
    files[methodName] = (filePath, bytes) => {
      if (!filePath.startsWith('cache/shared/')) appendContent(`written:${filePath}`, bytes);
      return writeBytes(filePath, bytes);
    };
  }
  sharing.sharePdf = (filePath, html) => files.writeFile(filePath, strToU8(html));
});
afterEach(() => jest.restoreAllMocks());

const scanForMarkers = () => scanInstallation(installation, MARKERS, transientContents);

async function launchWithMarkers() {
  controller = await launchStorage(installation.platform);
  context = controller.getState().context;
  await getLockController(installation.platform).saveSetting(true);
  await saveMarkerRecords(context);
}

async function shareDocuments() {
  await shareReport(context, '2026-12', 'file');
  await shareYearReview(context, '2026-09');
  for (const format of ['pdf', 'xlsx']) {
    await exportSummary(context, '2026-12', format);
    await exportRecordCards(context, {}, '2026-09', format);
  }
  await exportRecords(context);
}

/** Returns the empty tables, and the text columns that have neither a marker nor a fixed format. */
async function listUncoveredNames(database) {
  const uncoveredNames = [];
  for (const tableName of await selectTableNames(database)) {
    const rows = await database.selectFrom(tableName).selectAll().execute();
    if (rows.length === 0) uncoveredNames.push(tableName);
    const { rows: columns } = await sql`
      select info.name from pragma_table_info(${tableName}) as info, sqlite_schema as definition
      where definition.name = ${tableName} and info.type not in ('INTEGER', 'REAL')
        and definition.sql not glob '*CHECK (' || info.name || ' IN (*'
        and definition.sql not glob '*CHECK (' || info.name || ' IS [a-z]*'`.execute(database);
    for (const { name } of columns) {
      const values = rows.map((row) => row[name]).filter(Boolean);
      const isStructured = values.length > 0 && values.every((value) => STRUCTURED_VALUE_PATTERN.test(value));
      if (!isStructured && findMarkers(values.join(), MARKERS).length === 0)
        uncoveredNames.push(`${tableName}.${name}`);
    }
  }
  return uncoveredNames.sort();
}

test.each([
  [
    '10 minutes later',
    () => {
      installation.device.currentTime = new Date('2027-01-15T10:10');
      return deleteExpiredSharedFiles(installation.platform);
    },
  ],
  ['after the next launch', () => controller.stop().then(() => launchStorage(installation.platform))],
])('only shared files contain a marker, and nothing does %s', async (_description, cleanUp) => {
  await launchWithMarkers();
  await shareDocuments();
  expect(installation.device.scheduledNotifications.size).toBeGreaterThan(1);
  expect(Object.keys(scanForMarkers())).toEqual(Array(7).fill(expect.stringMatching(/^cache\/shared\//)));

  await cleanUp();
  expect(scanForMarkers()).toEqual({});
});

test('a backup file, the server’s copy and a restore in progress contain no marker', async () => {
  await launchWithMarkers();
  const { account, store } = installation.platform.backup;
  const input = { passphrase: PASSPHRASE, confirmation: PASSPHRASE };
  await backUpToFile(context, input, { confirmSaved: async () => true });
  await account.createAccount('ana@example.org', PASSWORD);
  await backUpToAccount(context, input, { waitForUser: ({ error }) => Promise.reject(error) });
  const archive = await downloadArchive(installation.platform, (await store.list())[0].fileHandle);
  const findings = [];
  await restoreArchive(context, archive, PASSPHRASE, {
    waitForUser: async () => findings.push(scanForMarkers()),
  });
  expect([...findings, scanForMarkers()]).toEqual([{}, {}]);
});

test('the control run, with encryption off, finds every stored marker and the image bytes', async () => {
  const { sql: sqlProvider, cryptography } = installation.platform;
  const { openEncrypted } = sqlProvider;
  sqlProvider.openEncrypted = async (...args) => {
    const connection = await openEncrypted(...args);
    await connection.executeScript("PRAGMA rekey = ''");
    return connection;
  };
  cryptography.createEncryptor = () => ({ update: (bytes) => bytes, finalize: () => new Uint8Array(16) });
  cryptography.createDecryptor = () => ({ update: (bytes) => bytes, verifyTag: () => true });
  await launchWithMarkers();
  expect(new Set(Object.values(scanForMarkers()).flat())).toEqual(
    new Set([...Object.values(TEXT_MARKERS), UNSTORED_MARKERS.imageBytes]),
  );
});

test('the scan reports a leak in each location and encoding', async () => {
  await launchWithMarkers();
  const { files, preferences, secrets } = installation.platform;
  const { label } = TEXT_MARKERS;
  const toBase64 = (content) => Buffer.from(content).toString('base64');
  const zipBytes = zipSync({ entry: Uint8Array.from(strToU8(label.repeat(9))) });
  await updateReminderSettings(context, { areNamesShown: true });
  await reconcileReminders(context);
  await preferences.setItem('leak', `x${toBase64(`y${label}`)}`);
  await secrets.setItem('leak', toBase64(zipBytes));
  await files.writeFile('cache/utf16', Buffer.from(label.toUpperCase(), 'utf16le'));
  await files.writeFile(`cache/${label}`, new Uint8Array(0));
  await files.writeFile('cache/gzip', gzipSync(strToU8(label.repeat(9))));
  await files.deletePath('cache/gzip');
  console.warn(new Error('Save failed', { cause: { label } }));
  expect(Object.keys(scanForMarkers()).sort()).toEqual([
    'cache/utf16',
    'console',
    'notifications',
    'paths',
    'preferences',
    'secureStore',
    'written:cache/gzip',
    'written:cache/utf16',
  ]);
});

test('saveMarkerRecords covers every table and free-text column, and an added one is reported', async () => {
  await launchWithMarkers();
  const { database } = context;
  expect(await listUncoveredNames(database)).toEqual(EXEMPT_COLUMNS);

  await sql`create table wishes (id INTEGER PRIMARY KEY) strict`.execute(database);
  await sql`alter table visits add column phone TEXT NOT NULL DEFAULT ''`.execute(database);
  expect(await listUncoveredNames(database)).toEqual([...EXEMPT_COLUMNS, 'visits.phone', 'wishes']);
});
