import { sql } from '@/db/kysely';
import { planRosterImport } from '@/domain/roster';
import { addMembers, listMembers } from '@/services/congregation';
import { createTestContext } from '@/tests/support/testContext';

import { importRoster, parseRosterText, pickRosterFile } from '.';

const parseRows = (...rows) => parseRosterText(['Name,Group,Role,Phone', ...rows].join('\n'));
let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function listStatuses(roster) {
  return planRosterImport(roster.members, await listMembers(context)).map(({ status }) => status);
}

test('a second import adds nobody, ignoring case and accents, and stores no other column', async () => {
  expect(
    await importRoster(context, parseRows('José Álvarez,North,RP,555-0100', "Siobhán O'Neill,Süd")),
  ).toBe(2);
  const members = await listMembers(context);
  expect(await importRoster(context, parseRows('JOSE  alvarez,north', 'Siobhan O’Neill,sud,AP'))).toBe(0);
  expect(await listMembers(context)).toEqual(members);
  expect(members[0]).toMatchObject({ role: 'regular_pioneer', membershipStartMonth: '2026-12' });
  expect(JSON.stringify(await context.database.selectFrom('members').selectAll().execute())).not.toContain(
    '555-0100',
  );
});

test('a numbered group matches with and without the word "Group"', async () => {
  await importRoster(context, parseRows('Ana Reis,3'));
  expect(await listStatuses(parseRows('Ana Reis,Group 3'))).toEqual(['existing']);
});

test('a namesake in another group is new only when the list also holds the stored member', async () => {
  await importRoster(context, parseRows('John Smith,North'));
  expect(await listStatuses(parseRows('John Smith,South', 'John Smith,North'))).toEqual(['new', 'existing']);
  expect(await listStatuses(parseRows('John Smith,South'))).toEqual(['ambiguous']);
  expect(await listStatuses(parseRows('"Smith, John",North'))).toEqual(['ambiguous']);
  expect(await listStatuses(parseRosterText('John Smith'))).toEqual(['ambiguous']);
});

test('a repeated row needs an answer, and adds nobody on the second import', async () => {
  const roster = parseRows('John Smith,North', 'John Smith,North');
  await expect(importRoster(context, roster)).rejects.toMatchObject({ fieldName: 'answers' });
  expect(await importRoster(context, roster, { answers: { 1: 'samePerson' } })).toBe(1);
  expect(await importRoster(context, roster, { answers: { 1: 'differentPerson' } })).toBe(1);
  expect(await importRoster(context, roster, { answers: { 1: 'differentPerson' } })).toBe(0);
});

test('a member who left is not added again', async () => {
  await addMembers(context, [
    { displayName: 'Ana Reis', membershipStartMonth: '2025-01', membershipEndMonth: '2026-03' },
  ]);
  expect(await importRoster(context, parseRosterText('Ana Reis'))).toBe(0);
});

test('nobody is added when one row is invalid, or when a write fails after the first batch', async () => {
  await expect(
    importRoster(context, parseRows('Ana Reis,North', 'Mei Chen,North,Chef')),
  ).rejects.toMatchObject({ fieldName: 'roster' });
  await sql`CREATE TRIGGER failInsert BEFORE INSERT ON members WHEN new.displayName = 'Ana 599'
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`.execute(context.database);
  const roster = parseRows(...Array.from({ length: 600 }, (_, index) => `Ana ${index}`));
  await expect(importRoster(context, roster)).rejects.toMatchObject({
    message: expect.stringContaining('disk is full'),
  });
  expect(await listMembers(context)).toEqual([]);
});

test('pickRosterFile refuses a huge file without reading all of it, and deletes the cached copy', async () => {
  expect(await pickRosterFile(context)).toBeNull();
  const file = {
    fileName: 'a.csv',
    sizeBytes: 2 ** 32,
    read: jest.fn(async (_, length) => new Uint8Array(length)),
    dispose: jest.fn(),
  };
  context.device.pickedDocument = file;
  expect((await pickRosterFile(context)).roster.validationErrors[0].message).toMatch(/larger than 5 MB/);
  expect(file.read.mock.calls).toEqual([[0, 5 * 2 ** 20 + 1]]);
  expect(file.dispose).toHaveBeenCalledTimes(1);
});
