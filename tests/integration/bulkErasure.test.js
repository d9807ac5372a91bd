import { cpSync } from 'node:fs';

import { insertRows } from '@/db/queries';
import { toReturnVisitRow, upsertReturnVisit } from '@/db/visits';
import { eraseStalePeople } from '@/services/privacy';
import { launchStorage, listPersonLabels } from '@/tests/support/installation';
import { observeSql } from '@/tests/support/observeSql';
import { decryptDatabasePages } from '@/tests/support/storageFiles';
import { createTestPlatform } from '@/tests/support/testContext';

const ERASED_MARKER = 'zqerasedqz';
const PERSON_NUMBERS = Array.from({ length: 600 }, (_, index) => (index * 7919) % 10_007);
const ERASED_IDS = PERSON_NUMBERS.filter((number) => number % 2 === 0).map(String);

let installation;
let context;
let onSqlExecuted;

function createPerson(number, maxPaddingLength) {
  return {
    id: String(number),
    label: `${number} ${number % 2 === 0 ? ERASED_MARKER : 'kept'}`,
    description: 'x'.repeat((number * number) % maxPaddingLength),
    addressText: '',
    topic: '',
    isStudy: false,
    createdAt: '2020-01-01T00:00:00.000Z',
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  installation = createTestPlatform();
  onSqlExecuted = () => {};
  observeSql(installation.platform, (source) => onSqlExecuted(source));
  jest.spyOn(installation.platform.sql, 'openEncrypted');
  context = (await launchStorage(installation.platform)).getState().context;
  // Growing the rows rebalances the b-trees. Without `commitChange`, no VACUUM is pending beforehand.
  await context.database.transaction().execute(async (transaction) => {
    const rows = PERSON_NUMBERS.map((number) => toReturnVisitRow(createPerson(number, 107)));
    await insertRows(transaction, 'returnVisits', rows);
    for (const number of PERSON_NUMBERS) await upsertReturnVisit(transaction, createPerson(number, 411));
  });
});
afterEach(() => jest.useRealTimers());

const hasErasedMarker = async (target) => (await decryptDatabasePages(target)).includes(ERASED_MARKER);

test('erased people are gone from the decrypted pages as soon as eraseStalePeople resolves', async () => {
  expect(await hasErasedMarker(installation)).toBe(true);
  expect(await eraseStalePeople(context, 24, ERASED_IDS)).toBe(ERASED_IDS.length);
  expect(await hasErasedMarker(installation)).toBe(false);
});

test('a process killed after any statement erases nobody, or leaves no copy after the next launch', async () => {
  const snapshots = [];
  onSqlExecuted = (source) => {
    // The files of an open connection are what a killed process leaves.
    const snapshot = { ...createTestPlatform(), source };
    cpSync(installation.rootDirectory, snapshot.rootDirectory, { recursive: true });
    for (const [key, value] of installation.device.secrets) snapshot.device.secrets.set(key, value);
    snapshots.push(snapshot);
  };
  await eraseStalePeople(context, 24, ERASED_IDS);
  onSqlExecuted = () => {};
  const findSnapshotIndex = (source) => snapshots.findIndex((snapshot) => snapshot.source === source);
  // The control: `secure_delete` and the truncated WAL leave copies.
  expect(await hasErasedMarker(snapshots[findSnapshotIndex('VACUUM') - 1])).toBe(true);

  for (const [index, snapshot] of snapshots.entries()) {
    const controller = await launchStorage(snapshot.platform);
    const personCount = (await listPersonLabels(controller)).length;
    await jest.advanceTimersByTimeAsync(60_000);
    const isCommitted = index >= findSnapshotIndex('COMMIT');
    expect({ source: snapshot.source, personCount, hasMarker: await hasErasedMarker(snapshot) }).toEqual({
      source: snapshot.source,
      personCount: PERSON_NUMBERS.length - (isCommitted ? ERASED_IDS.length : 0),
      hasMarker: !isCommitted,
    });
    await controller.stop();
  }
});

test('a failed VACUUM does not reject the erasure, and is retried', async () => {
  const connection = await installation.platform.sql.openEncrypted.mock.results[0].value;
  const { prepare } = connection;
  connection.prepare = (source) =>
    source === 'VACUUM' ? Promise.reject(new Error('database or disk is full')) : prepare(source);
  expect(await eraseStalePeople(context, 24, ERASED_IDS)).toBe(ERASED_IDS.length);
  expect(await hasErasedMarker(installation)).toBe(true);

  connection.prepare = prepare;
  onSqlExecuted = jest.fn();
  await jest.advanceTimersByTimeAsync(300_000);
  expect(onSqlExecuted.mock.calls.filter(([source]) => source === 'VACUUM')).toHaveLength(1);
  expect(await hasErasedMarker(installation)).toBe(false);
});
