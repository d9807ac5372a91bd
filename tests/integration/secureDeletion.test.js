import { sql } from '@/db/kysely';
import { insertRows } from '@/db/queries';
import { commitChange } from '@/services/context';
import { eraseReturnVisits, saveReturnVisit, saveVisit } from '@/services/visits';
import { launchStorage } from '@/tests/support/installation';
import { decryptDatabasePages } from '@/tests/support/storageFiles';
import { createTestPlatform } from '@/tests/support/testContext';

let installation;
let controller;
let context;

beforeEach(async () => {
  jest.useFakeTimers();
  installation = createTestPlatform();
  controller = await launchStorage(installation.platform);
  context = controller.getState().context;
});
afterEach(() => jest.useRealTimers());

async function listStoredMarkers() {
  const plaintext = (await decryptDatabasePages(installation)).toString('latin1');
  return [...new Set(plaintext.match(/marker-\w+?-end/g))].sort();
}

test('an erased person is gone from the decrypted pages as soon as the call resolves', async () => {
  await saveReturnVisit(context, { label: 'marker-kept-end' });
  const description = `${'x'.repeat(6000)} marker-overflow-end`;
  const returnVisitId = await saveReturnVisit(context, { label: 'marker-label-end', description });
  await saveVisit(context, returnVisitId, { date: '2027-01-10', note: 'marker-note-end' });
  expect(await listStoredMarkers()).toHaveLength(4);

  await eraseReturnVisits(context, [returnVisitId]);
  expect(await listStoredMarkers()).toEqual(['marker-kept-end']);
});

test('text overwritten by an edit is gone once the connection is idle', async () => {
  const returnVisitId = await saveReturnVisit(context, {
    label: 'Ana',
    description: 'marker-overwritten-end',
  });
  await saveReturnVisit(context, { label: 'Ana', description: 'marker-kept-end' }, returnVisitId);
  expect(await listStoredMarkers()).toHaveLength(2);

  await jest.advanceTimersByTimeAsync(1000);
  expect(await listStoredMarkers()).toEqual(['marker-kept-end']);
});

/** Uses its own table, so that the page layout does not depend on the app's schema. */
function editAndDeleteScatteredRows() {
  const ids = Array.from({ length: 600 }, (_, index) => (index * 7919) % 10_007);
  const isErased = (id) => id % 2 === 0;
  const createNote = (id, paddingLength) =>
    `marker-${isErased(id) ? 'erased' : 'kept'}-end ${'x'.repeat(paddingLength)}`;
  return commitChange(context, ['settings'], async (transaction) => {
    await sql`CREATE TABLE notes (id INTEGER PRIMARY KEY, note TEXT)`.execute(transaction);
    // `notes` has no trigger of its own, so deleting a record makes the VACUUM pending.
    await insertRows(transaction, 'settings', [{ key: 'unused', value: '{}' }]);
    await transaction.deleteFrom('settings').execute();
    await insertRows(
      transaction,
      'notes',
      ids.map((id) => ({ id, note: createNote(id, (id * id) % 307) })),
    );
    for (const id of ids)
      await transaction
        .updateTable('notes')
        .set({ note: createNote(id, (id * id) % 911) })
        .where('id', '=', id)
        .execute();
    for (const id of ids.filter(isErased))
      await transaction.deleteFrom('notes').where('id', '=', id).execute();
  });
}

test.each([
  ['the app enters the background', () => installation.device.appState.emit('background')],
  ['nothing has changed for two minutes', () => jest.advanceTimersByTimeAsync(120_000)],
  [
    'the next launch has been idle for a minute',
    async () => {
      await controller.stop();
      controller = await launchStorage(installation.platform);
      await jest.advanceTimersByTimeAsync(60_000);
    },
  ],
])('copies left by b-tree rebalancing are gone when %s', async (_description, triggerVacuum) => {
  await editAndDeleteScatteredRows();
  // The control: `secure_delete` alone does not remove them.
  expect(await listStoredMarkers()).toEqual(['marker-erased-end', 'marker-kept-end']);

  await triggerVacuum();
  await controller.stop();
  expect(await listStoredMarkers()).toEqual(['marker-kept-end']);
});
