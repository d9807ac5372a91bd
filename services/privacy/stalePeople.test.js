import { getRecentStartDate } from '@/domain/privacy';
import { getMonthTotals, submitReport } from '@/services/reports';
import { listReturnVisits, saveReturnVisit, saveVisit } from '@/services/visits';
import { createTestContext } from '@/tests/support/testContext';

import { eraseStalePeople, listStalePeople } from '.';

let context;
beforeEach(async () => (context = await createTestContext({ currentTime: '2027-01-15T10:00' })));

async function addPerson(label, { createdAt = '2020-01-01T10:00', visits = [], ...fields } = {}) {
  const { currentTime } = context.device;
  context.device.currentTime = new Date(createdAt);
  const returnVisitId = await saveReturnVisit(context, { label, ...fields });
  context.device.currentTime = currentTime;
  for (const visit of visits) await saveVisit(context, returnVisitId, visit);
  return returnVisitId;
}

const getLabels = (people) => people.map((person) => person.label);

test.each([
  ['2027-01-15', 6, '2026-07-16'],
  ['2027-08-31', 6, '2027-03-01'],
  ['2028-02-29', 12, '2027-03-01'],
  ['2026-12-31', 24, '2025-01-01'],
])('getRecentStartDate(%s, %i) is %s', (currentDate, monthCount, expectedDate) => {
  expect(getRecentStartDate(currentDate, monthCount)).toBe(expectedDate);
});

test('each period lists the people whose latest visit is at least that old, least recent first', async () => {
  await addPerson('Under 6', { visits: [{ date: '2021-01-01' }, { date: '2026-07-16' }] });
  await addPerson('Exactly 6', { visits: [{ date: '2026-07-15' }] });
  await addPerson('Exactly 12', { visits: [{ date: '2026-01-15' }] });
  await addPerson('Never');
  expect(getLabels(await listStalePeople(context, 6))).toEqual(['Never', 'Exactly 12', 'Exactly 6']);
  expect(getLabels(await listStalePeople(context, 12))).toEqual(['Never', 'Exactly 12']);
  expect(await listStalePeople(context, 24)).toMatchObject([{ label: 'Never', lastCallDate: null }]);
});

test('a person who was added, attempted or due within the period is not stale', async () => {
  await addPerson('Added before', { createdAt: '2026-07-15T23:59' });
  await addPerson('Added within', { createdAt: '2026-07-16T00:00', visits: [{ date: '2021-01-01' }] });
  await addPerson('Not at home', { visits: [{ date: '2027-01-02', outcome: 'not_at_home' }] });
  await addPerson('Upcoming', { nextVisitDate: '2027-06-01' });
  await addPerson('Recently overdue', { nextVisitDate: '2026-07-16' });
  await addPerson('Long overdue', { nextVisitDate: '2026-07-15' });
  expect(getLabels(await listStalePeople(context, 6))).toEqual(['Long overdue', 'Added before']);
});

test('erasing skips a person visited since the selection, and keeps submitted figures', async () => {
  const ids = [];
  for (const label of ['Ana', 'Ben', 'Cara', 'Dan'])
    ids.push(
      await addPerson(label, { isStudy: true, visits: [{ date: '2025-03-01' }, { date: '2025-04-01' }] }),
    );
  await submitReport(context, '2025-03');
  await saveVisit(context, ids[2], { date: '2027-01-15' });

  expect(await eraseStalePeople(context, 12, ids.slice(0, 3))).toBe(2);
  expect(await eraseStalePeople(context, 12, ids.slice(0, 3))).toBe(0);
  expect(getLabels(await listReturnVisits(context, {}, { offset: 0, limit: 9 }))).toEqual(['Cara', 'Dan']);
  expect(await getMonthTotals(context, '2025-03')).toMatchObject({ studies: 4, returnVisits: 4 });
  expect(await getMonthTotals(context, '2025-04')).toMatchObject({ studies: 2, returnVisits: 2 });
});
