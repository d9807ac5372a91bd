import { getElapsedMs } from '@/domain/activity';
import { getMonthTotals } from '@/services/reports';
import { getReturnVisit, listDayVisits, saveReturnVisit, saveVisit, undoVisit } from '@/services/visits';
import { createTestContext } from '@/tests/support/testContext';

import { deleteEntry, getEntry, getTimer, pauseTimer, saveEntry, startTimer } from '.';

const date = '2027-01-10';
let context;
beforeEach(async () => (context = await createTestContext()));

test.each([
  [{ minutes: 0 }, 'minutes'],
  [{ minutes: 1441 }, 'minutes'],
  [{ hours: 24, minutes: 1 }, 'minutes'],
  [{ hours: '1.5' }, 'hours'],
  [{ placements: -1 }, 'placements'],
  [{ videos: 'two' }, 'videos'],
  [{ date: '2027-01-16' }, 'date'],
  [{ date: '2026-02-30' }, 'date'],
])('saveEntry rejects %j on field %s', async (fields, fieldName) => {
  await expect(saveEntry(context, { date, minutes: 30, ...fields })).rejects.toMatchObject({ fieldName });
  expect((await getMonthTotals(context, '2027-01')).fieldMinutes).toBe(0);
});

test('the daily limit counts other entries and excludes the edited one', async () => {
  const entryId = await saveEntry(context, { date, minutes: 1400 });
  await expect(saveEntry(context, { date, minutes: 60, kind: 'credit' })).rejects.toThrow(
    'limit of 24 hours',
  );
  await saveEntry(context, { date, minutes: 1440 }, { entryId });
  expect((await getEntry(context, entryId)).minutes).toBe(1440);
});

test('concurrent saves cannot exceed the daily limit together', async () => {
  const results = await Promise.allSettled([1, 2].map(() => saveEntry(context, { date, minutes: 1000 })));
  expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected']);
});

test('linked visits follow the date of their entry and outlive it', async () => {
  const returnVisitIds = [await saveReturnVisit(context, { label: 'Ana' })];
  const entryId = await saveEntry(context, { date, minutes: 30, returnVisitIds });
  await saveEntry(context, { date: '2026-12-31', minutes: 30, returnVisitIds }, { entryId });
  await deleteEntry(context, entryId);
  expect(await listDayVisits(context, date)).toEqual([]);
  expect(await listDayVisits(context, '2026-12-31')).toMatchObject([{ label: 'Ana', entryId: null }]);
});

test.each(['', 'Psalm 37'])(
  'a visit with note %j that precedes its entry counts once and survives deselection',
  async (note) => {
    const returnVisitId = await saveReturnVisit(context, { label: 'Ana' });
    await saveVisit(context, returnVisitId, { date, note });
    const entryId = await saveEntry(context, { date, minutes: 30, returnVisitIds: [returnVisitId] });
    expect(await listDayVisits(context, date)).toMatchObject([{ note, entryId }]);
    await saveEntry(context, { date, minutes: 30 }, { entryId });
    expect(await listDayVisits(context, date)).toMatchObject([{ note, entryId: null }]);
  },
);

test('a visit recorded after its entry counts once, and a further one counts again', async () => {
  const returnVisitId = await saveReturnVisit(context, { label: 'Ana' });
  const entryId = await saveEntry(context, { date, minutes: 30, returnVisitIds: [returnVisitId] });
  await saveVisit(context, returnVisitId, { date, note: 'Psalm 37' });
  expect(await listDayVisits(context, date)).toMatchObject([{ note: 'Psalm 37', entryId }]);
  await saveVisit(context, returnVisitId, { date });
  expect(await listDayVisits(context, date)).toHaveLength(2);
});

test('a visit created by an entry survives undoVisit and is deleted by deselection', async () => {
  const returnVisitId = await saveReturnVisit(context, { label: 'Ana' });
  const entryId = await saveEntry(context, { date, minutes: 30, returnVisitIds: [returnVisitId] });
  const visitId = await saveVisit(context, returnVisitId, { date });
  await undoVisit(context, visitId, { id: returnVisitId, nextVisitAt: null });
  expect(await listDayVisits(context, date)).toMatchObject([{ entryId }]);
  await saveEntry(context, { date, minutes: 30 }, { entryId });
  expect(await listDayVisits(context, date)).toEqual([]);
});

test('deselecting a person, or moving the entry before their appointment, restores the appointment', async () => {
  const returnVisitIds = [
    await saveReturnVisit(context, { label: 'Ana', nextVisitDate: date, nextVisitTime: '18:30' }),
  ];
  const getNextVisitAt = async () => (await getReturnVisit(context, returnVisitIds[0])).nextVisitAt;
  const entryId = await saveEntry(context, { date, minutes: 30, returnVisitIds });
  expect(await getNextVisitAt()).toBeNull();
  for (const [fields, expectedNextVisitAt] of [
    [{ returnVisitIds: [] }, `${date}T18:30`],
    [{}, null],
    [{ date: '2027-01-09' }, `${date}T18:30`],
    [{}, null],
  ]) {
    await saveEntry(context, { date, minutes: 30, returnVisitIds, ...fields }, { entryId });
    expect(await getNextVisitAt()).toBe(expectedNextVisitAt);
  }
});

test('an entry that moves to the day of a recorded visit counts that visit once', async () => {
  const returnVisitIds = [await saveReturnVisit(context, { label: 'Ana' })];
  await saveVisit(context, returnVisitIds[0], { date, note: 'Psalm 37' });
  const entryId = await saveEntry(context, { date: '2027-01-11', minutes: 30, returnVisitIds });
  await saveEntry(context, { date, minutes: 30, returnVisitIds }, { entryId });
  expect(await listDayVisits(context, date)).toMatchObject([{ note: 'Psalm 37', entryId }]);
  expect((await getMonthTotals(context, '2027-01')).returnVisits).toBe(1);
});

test('the timer excludes pauses, keeps its start day, and resets when its entry is saved', async () => {
  for (const [time, changeTimer] of [
    ['15T23:00', startTimer],
    ['15T23:20', pauseTimer],
    ['15T23:50', startTimer],
    ['16T00:15', pauseTimer],
  ]) {
    context.device.currentTime = new Date(`2027-01-${time}`);
    await changeTimer(context);
  }
  const timer = await getTimer(context);
  expect([timer.date, getElapsedMs(timer, 0)]).toEqual(['2027-01-15', 45 * 60_000]);
  await saveEntry(context, { date, minutes: 45 }, { isFromTimer: true });
  expect((await getTimer(context)).date).toBeNull();
});
