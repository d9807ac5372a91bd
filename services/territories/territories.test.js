import fc from 'fast-check';

import { createTestContext } from '@/tests/support/testContext';

import { changeTerritoryStatus, createTerritory, deleteTerritory, getTerritory, listTerritories } from '.';

async function listNumbers(context, searchQuery = '') {
  const territories = await listTerritories(context, searchQuery, { offset: 0, limit: 50 });
  return territories.map((territory) => territory.number);
}

test('territories are listed in natural order, and search treats its query as text', async () => {
  const context = await createTestContext();
  for (const number of ['B-10', '10', 'b-2', '2A', '003', '2', '0'])
    await createTerritory(context, { number, name: number === '2A' ? 'São João 100%' : '' });
  expect(await listNumbers(context)).toEqual(['0', '2', '2A', '003', '10', 'b-2', 'B-10']);
  expect(await listNumbers(context, 'JOAO sao')).toEqual(['2A']);
  expect(await listNumbers(context, '%')).toEqual(['2A']);
  expect(await listNumbers(context, "' OR 1")).toEqual([]);
});

test('numeric territory numbers are ordered by value', async () => {
  const context = await createTestContext();
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(fc.oneof(fc.nat(120), fc.maxSafeNat()), { maxLength: 6 }),
      async (values) => {
        const territoryIds = [];
        for (const value of values)
          territoryIds.push(await createTerritory(context, { number: String(value) }));
        expect((await listNumbers(context)).map(Number)).toEqual(
          [...values].sort((left, right) => left - right),
        );
        for (const territoryId of territoryIds) await deleteTerritory(context, territoryId);
      },
    ),
    { numRuns: 15 },
  );
});

test('only a completed check-in sets lastWorkedAt, and a check-out clears checkedInAt', async () => {
  const context = await createTestContext();
  const territoryId = await createTerritory(context, { number: '1' });
  const steps = [
    ['2027-01-15', 'checked_out', '2027-01-15', null, null],
    ['2027-02-01', 'completed', '2027-01-15', '2027-02-01', '2027-02-01'],
    ['2027-03-10', 'checked_out', '2027-03-10', null, '2027-02-01'],
    // The local date has moved backwards.
    ['2027-03-09', 'available', '2027-03-10', '2027-03-10', '2027-02-01'],
  ];
  for (const [currentDate, status, checkedOutAt, checkedInAt, lastWorkedAt] of steps) {
    context.device.currentTime = new Date(`${currentDate}T10:00`);
    await changeTerritoryStatus(context, territoryId, status);
    expect(await getTerritory(context, territoryId)).toMatchObject({
      status,
      checkedOutAt,
      checkedInAt,
      lastWorkedAt,
    });
  }
});

test.each([
  ['number', { number: ' ' }],
  ['number', { number: '1'.repeat(21) }],
  ['lastWorkedAt', { lastWorkedAt: '2027-01-16' }],
  ['lastWorkedAt', { status: 'completed' }],
  ['checkedOutAt', { status: 'checked_out' }],
  ['checkedInAt', { status: 'checked_out', checkedOutAt: '2027-01-01', checkedInAt: '2027-01-02' }],
  ['checkedInAt', { checkedOutAt: '2027-01-02', checkedInAt: '2027-01-01' }],
])('createTerritory rejects %s in %j', async (fieldName, input) => {
  const context = await createTestContext();
  await expect(createTerritory(context, { number: '1', ...input })).rejects.toMatchObject({ fieldName });
  expect(await listNumbers(context)).toEqual([]);
});
