import { fulfilledAppointmentStore } from '@/db/visits';
import { hasChangedSinceSubmission } from '@/domain/reports';
import { getMonthReport, getMonthTotals, listMonthTotals, submitReport } from '@/services/reports';
import { createTestContext } from '@/tests/support/testContext';

import {
  deleteVisit,
  eraseReturnVisits,
  getReturnVisit,
  listDueReturnVisits,
  listReturnVisits,
  listVisitHistory,
  saveReturnVisit,
  saveVisit,
  undoVisit,
} from '.';

const FIRST_PAGE = { offset: 0, limit: 50 };
let context;
beforeEach(async () => (context = await createTestContext()));

async function createVisitedStudy() {
  const returnVisitId = await saveReturnVisit(context, { label: 'Ana', isStudy: true });
  const decemberVisitId = await saveVisit(context, returnVisitId, { date: '2026-12-05' });
  await saveVisit(context, returnVisitId, { date: '2027-01-05' });
  await submitReport(context, '2026-12');
  return { returnVisitId, decemberVisitId };
}

const listLabels = async (filter) =>
  (await listReturnVisits(context, filter, FIRST_PAGE)).map((person) => person.label);

test('one study visited three times and another not at home count as 1 study and 3 return visits', async () => {
  const visitedId = await saveReturnVisit(context, { label: 'Ana', isStudy: true });
  for (const date of ['2027-01-02', '2027-01-09', '2027-01-14'])
    await saveVisit(context, visitedId, { date });
  await saveVisit(context, await saveReturnVisit(context, { label: 'Ben', isStudy: true }), {
    date: '2027-01-03',
    outcome: 'not_at_home',
  });
  expect(await getMonthTotals(context, '2027-01')).toMatchObject({
    studies: 1,
    returnVisits: 3,
    participated: true,
  });
});

test('changing the study flag updates only months that are not submitted', async () => {
  const { returnVisitId } = await createVisitedStudy();
  await saveReturnVisit(context, { label: 'Ana', isStudy: false }, returnVisitId);
  expect(await listMonthTotals(context, '2026-12', '2027-01')).toMatchObject([
    { studies: 1 },
    { studies: 0 },
  ]);
});

test('erasing a person removes their visits and keeps the counts of submitted months', async () => {
  const { returnVisitId } = await createVisitedStudy();
  await eraseReturnVisits(context, [returnVisitId]);
  expect(await listVisitHistory(context, returnVisitId, FIRST_PAGE)).toEqual([]);
  expect(await listMonthTotals(context, '2026-12', '2027-01')).toMatchObject([
    { studies: 1, returnVisits: 1 },
    { studies: 0, returnVisits: 0 },
  ]);
  expect(hasChangedSinceSubmission(await getMonthReport(context, '2026-12'))).toBe(false);
});

test('deleting one visit lowers a submitted month', async () => {
  await deleteVisit(context, (await createVisitedStudy()).decemberVisitId);
  expect(await getMonthReport(context, '2026-12')).toMatchObject({
    figures: { studies: 0 },
    submission: { figures: { studies: 1 } },
  });
});

test('only a completed visit clears a due appointment, and undo restores it', async () => {
  const id = await saveReturnVisit(context, { label: 'Ana', nextVisitDate: '2027-01-15' });
  await saveVisit(context, id, { date: '2027-01-15', outcome: 'not_at_home' });
  const person = await getReturnVisit(context, id);
  expect(person).toMatchObject({ nextVisitAt: '2027-01-15T09:00', lastVisitDate: null });
  const visitId = await saveVisit(context, id, { date: '2027-01-15' });
  expect(await getReturnVisit(context, id)).toMatchObject({ nextVisitAt: null, lastVisitDate: '2027-01-15' });
  await undoVisit(context, visitId, person);
  expect(await getReturnVisit(context, id)).toEqual(person);
});

describe('after a visit has cleared an appointment', () => {
  const date = '2027-01-14';
  let id;
  let visitId;
  const getNextVisitAt = async () => (await getReturnVisit(context, id)).nextVisitAt;
  beforeEach(async () => {
    id = await saveReturnVisit(context, { label: 'Ana', nextVisitDate: date });
    visitId = await saveVisit(context, id, { date });
  });

  test('changing the outcome or deleting the visit restores it', async () => {
    await saveVisit(context, id, { date, outcome: 'not_at_home' }, visitId);
    expect(await getNextVisitAt()).toBe(`${date}T09:00`);
    await saveVisit(context, id, { date }, visitId);
    expect(await getNextVisitAt()).toBeNull();
    await deleteVisit(context, visitId);
    expect(await getNextVisitAt()).toBe(`${date}T09:00`);
  });

  test('it stays cleared while a later visit fulfils it', async () => {
    await saveVisit(context, id, { date: '2027-01-15' });
    await deleteVisit(context, visitId);
    expect(await getNextVisitAt()).toBeNull();
  });

  test('a newer appointment on the same day survives editing and deleting the visit', async () => {
    await saveReturnVisit(context, { label: 'Ana', nextVisitDate: date, nextVisitTime: '19:00' }, id);
    await saveVisit(context, id, { date, note: 'Psalm 37' }, visitId);
    expect(await getNextVisitAt()).toBe(`${date}T19:00`);
    await deleteVisit(context, visitId);
    expect(await getNextVisitAt()).toBe(`${date}T19:00`);
  });

  test('erasing the person erases it', async () => {
    await eraseReturnVisits(context, [id]);
    expect(await fulfilledAppointmentStore.read(context.database)).toEqual({ appointments: [] });
  });
});

test('the list orders by next visit, and search ignores case, accents and SQL wildcards', async () => {
  await saveReturnVisit(context, { label: 'zoe', addressText: '3 Søndergade' });
  await saveReturnVisit(context, { label: 'Émile' });
  await saveReturnVisit(context, { label: 'Yara', nextVisitDate: '2027-02-01', topic: '100%' });
  expect(await listLabels({})).toEqual(['Yara', 'Émile', 'zoe']);
  expect(await listLabels({ searchQuery: 'EMILE' })).toEqual(['Émile']);
  expect(await listLabels({ searchQuery: 'sonder ZOË' })).toEqual(['zoe']);
  expect(await listLabels({ searchQuery: '%' })).toEqual(['Yara']);
});

test('listDueReturnVisits returns the latest day first, each day by time, up to the limit', async () => {
  for (const [label, nextVisitDate, nextVisitTime] of [
    ['Oldest', '2027-01-16', '09:00'],
    ['Evening', '2027-02-01', '18:00'],
    ['Overdue', '2027-01-31', '09:00'],
    ['Morning', '2027-02-01', '09:00'],
    ['Future', '2027-02-02', '00:00'],
  ])
    await saveReturnVisit(context, { label, nextVisitDate, nextVisitTime });
  const people = await listDueReturnVisits(context, '2027-02-01', 3);
  expect(people.map((person) => person.label)).toEqual(['Morning', 'Evening', 'Overdue']);
});

test.each([
  [{ label: ' ' }, 'label'],
  [{ lat: 91, lng: 0 }, 'lat'],
  [{ lat: 0, lng: 'east' }, 'lng'],
  [{ lat: '52,5' }, 'lng'],
])('saveReturnVisit rejects %j on field %s', async (fields, fieldName) => {
  await expect(saveReturnVisit(context, { label: 'Ana', ...fields })).rejects.toMatchObject({ fieldName });
});
