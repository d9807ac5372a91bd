import fc from 'fast-check';

import { createTestContext } from '@/tests/support/testContext';
import { deleteEntry, saveEntry } from '@/services/activity';
import { deleteVisit, eraseReturnVisits, saveReturnVisit, saveVisit } from '@/services/visits';

import { selectMonthTotals } from '.';

const operationArbitrary = fc.record({
  name: fc.constantFrom(
    'saveEntry',
    'saveEntry',
    'deleteEntry',
    'saveVisit',
    'saveVisit',
    'saveVisit',
    'deleteVisit',
    'savePerson',
    'savePerson',
    'erasePerson',
  ),
  index: fc.nat(5),
  date: fc.constantFrom('2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01'),
  minutes: fc.integer({ min: 1, max: 20 }),
  kind: fc.constantFrom('field', 'credit'),
  outcome: fc.constantFrom('visited', 'visited', 'not_at_home'),
  isStudy: fc.boolean(),
});

function readTables({ database }) {
  return Promise.all(
    ['activityEntries', 'returnVisits', 'visits'].map((table) =>
      database.selectFrom(table).selectAll().execute(),
    ),
  );
}

async function applyOperation(context, { name, index, ...fields }) {
  const [entries, people, visits] = await readTables(context);
  const personId = people[index % people.length]?.id;
  if (name === 'saveEntry')
    await saveEntry(
      context,
      { ...fields, placements: index, returnVisitIds: personId && fields.isStudy ? [personId] : [] },
      { entryId: entries[index]?.id },
    );
  if (name === 'deleteEntry' && entries[index]) await deleteEntry(context, entries[index].id);
  if (name === 'saveVisit' && personId)
    await saveVisit(context, personId, fields, fields.isStudy ? visits[index]?.id : undefined);
  if (name === 'deleteVisit' && visits[index]) await deleteVisit(context, visits[index].id);
  if (name === 'savePerson')
    await saveReturnVisit(context, { ...fields, label: 'Ana' }, people[index % 3]?.id);
  if (name === 'erasePerson' && people[index]) await eraseReturnVisits(context, [personId]);
}

const sumColumn = (rows, column) => rows.reduce((total, row) => total + row[column], 0);

test('trigger-maintained totals equal a recount after any sequence of writes', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(operationArbitrary, { minLength: 30, maxLength: 60 }), async (operations) => {
      const context = await createTestContext();
      for (const operation of operations) await applyOperation(context, operation);
      const [entries, , visits] = await readTables(context);

      for (const totals of await selectMonthTotals(context.database, '2026-11', '2027-01')) {
        const monthEntries = entries.filter((entry) => entry.date.startsWith(totals.month));
        const monthVisits = visits.filter((visit) => visit.date.startsWith(totals.month));
        const completedVisits = monthVisits.filter((visit) => visit.outcome === 'visited');
        const fieldMinutes = sumColumn(
          monthEntries.filter((entry) => entry.kind === 'field'),
          'minutes',
        );
        expect(totals).toMatchObject({
          fieldMinutes,
          creditMinutes: sumColumn(monthEntries, 'minutes') - fieldMinutes,
          placements: sumColumn(monthEntries, 'placements'),
          returnVisits: completedVisits.length,
          studies: new Set(
            completedVisits.filter((visit) => visit.isStudy).map((visit) => visit.returnVisitId),
          ).size,
          participated: fieldMinutes + monthVisits.length > 0,
        });
      }
      const dayRows = await context.database.selectFrom('derivedDayTotals').select('date').execute();
      expect(new Set(dayRows.map((row) => row.date))).toEqual(
        new Set([...entries, ...visits].map((row) => row.date)),
      );
    }),
    { numRuns: 30 },
  );
});
