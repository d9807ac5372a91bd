import { getAssignmentStatus } from '@/domain/assignments';
import { addMembers } from '@/services/congregation';
import { createTestContext } from '@/tests/support/testContext';

import {
  completeOverdueAssignments,
  countOverdueAssignments,
  getAssignment,
  getAssignmentSuggestions,
  listAssignableMembers,
  listAssignments,
  listConflicts,
  saveAssignment,
  setAssignmentsDone,
  shareAssignmentSlip,
} from '.';

let context, anaId, meiId, zoeId;

beforeEach(async () => {
  context = await createTestContext();
  [anaId, meiId, zoeId] = await addMembers(
    context,
    ['Ana Reis', 'Mei Chen', 'Zoë Berg'].map((displayName) => ({ displayName })),
  );
});

function saveTalk(overrides, assignmentId) {
  const input = { title: 'Talk', memberId: anaId, date: '2027-01-21', time: '19:30', reminderMinutes: 60 };
  return saveAssignment(context, { ...input, ...overrides }, assignmentId);
}

async function listTitles(filter) {
  return (await listAssignments(context, filter, { offset: 0, limit: 50 })).map(({ title }) => title);
}

test('assignments at 10:00 and 19:30 on one day do not conflict', async () => {
  await saveTalk({ time: '10:00' });
  const assignment = await getAssignment(context, await saveTalk());
  expect(await listConflicts(context, assignment)).toEqual([]);
});

test('two assignments for one person at one time are saved, with a conflict in either part', async () => {
  await saveTalk({ title: 'Following up', assistantId: meiId });
  const saveAndListConflicts = async (overrides) =>
    listConflicts(context, await getAssignment(context, await saveTalk(overrides, 'second')));
  expect(await saveAndListConflicts({ memberId: zoeId })).toEqual([]);
  expect(await saveAndListConflicts({ memberId: meiId })).toEqual([
    { name: 'Mei Chen', title: 'Following up' },
  ]);
  expect(await saveAndListConflicts({ memberId: zoeId, assistantId: anaId })).toEqual([
    { name: 'Ana Reis', title: 'Following up' },
  ]);
});

test('invalid input is rejected with its field name, and nothing is saved', async () => {
  for (const [fieldName, value] of [
    ['title', '  '],
    ['memberId', ''],
    ['memberId', 'erased'],
    ['assistantId', 'erased'],
    ['assistantId', anaId],
    ['date', null],
    ['date', '2027-02-30'],
    ['time', '24:00'],
    ...[-1, 1.5, NaN, 60 * 1440 + 1].map((minutes) => ['reminderMinutes', minutes]),
  ]) {
    await expect(saveTalk({ [fieldName]: value })).rejects.toMatchObject({
      fieldName,
      userMessage: expect.stringMatching(/^(Please|Choose|Enter|This member)/),
    });
  }
  expect(await listTitles({})).toEqual([]);
});

test('an assignment that is past and not done is overdue, and all of those can be completed', async () => {
  await saveTalk({ title: 'Future' });
  await saveTalk({ title: 'Current', date: '2027-01-15', time: '10:00' });
  const overdueId = await saveTalk({ title: 'Past', date: '2027-01-15', time: '09:59' });
  const assignments = await listAssignments(context, { done: false }, { offset: 0, limit: 50 });
  expect(assignments.map((item) => [item.title, getAssignmentStatus(item, '2027-01-15T10:00')])).toEqual([
    ['Past', 'overdue'],
    ['Current', 'upcoming'],
    ['Future', 'upcoming'],
  ]);
  expect(await countOverdueAssignments(context)).toBe(1);
  expect(await completeOverdueAssignments(context)).toEqual([overdueId]);
  expect(await listTitles({ done: true })).toEqual(['Past']);
  expect(await countOverdueAssignments(context)).toBe(0);
});

test('an edit keeps an assignment done unless it moves to a future time', async () => {
  const assignmentId = await saveTalk({ date: '2027-01-07' });
  await setAssignmentsDone(context, [assignmentId], true);
  await saveTalk({ title: 'Corrected', date: '2027-01-14' }, assignmentId);
  expect(await listTitles({ done: true })).toEqual(['Corrected']);
  await saveTalk({ title: 'Postponed' }, assignmentId);
  expect(await listTitles({ done: false })).toEqual(['Postponed']);
});

test('members are offered by the longest time without an assignment in either part', async () => {
  await addMembers(context, [
    { displayName: 'Yusuf Kim' },
    { displayName: 'Olga Novak', membershipStartMonth: '2026-01', membershipEndMonth: '2026-06' },
  ]);
  await saveTalk({ memberId: meiId, date: '2026-10-01' });
  await saveTalk({ memberId: zoeId, date: '2026-11-05' });
  await saveTalk({ assistantId: meiId, date: '2026-12-03' });
  await saveTalk();
  expect((await listAssignableMembers(context)).map((item) => [item.displayName, item.latestDueAt])).toEqual([
    ['Yusuf Kim', null],
    ['Zoë Berg', '2026-11-05T19:30'],
    ['Mei Chen', '2026-12-03T19:30'],
    ['Ana Reis', '2027-01-21T19:30'],
  ]);
});

test('suggestions have distinct recent titles, and the time and offset of the latest assignment', async () => {
  expect(await getAssignmentSuggestions(context)).toEqual({
    titles: [],
    time: '19:00',
    reminderMinutes: 1440,
  });
  for (const title of ['bible reading', 'Talk', 'Bible reading']) await saveTalk({ title });
  expect(await getAssignmentSuggestions(context)).toEqual({
    titles: ['Bible reading', 'Talk'],
    time: '19:30',
    reminderMinutes: 60,
  });
});

test('erasing a member deletes their assignments and removes them as an assistant', async () => {
  await saveTalk({ title: 'Own', date: '2027-01-28' });
  const assistedId = await saveTalk({ title: 'Assisted', memberId: meiId, assistantId: anaId });
  await saveTalk({ title: 'Unrelated', memberId: zoeId });
  expect(await listTitles({ personIds: [anaId] })).toEqual(['Own', 'Assisted']);
  await context.database.deleteFrom('members').where('id', '=', anaId).execute();
  expect(await listTitles({ done: false })).toEqual(['Assisted', 'Unrelated']);
  expect(await getAssignment(context, assistedId)).toMatchObject({ assistantId: null, assistantName: null });
});

test('a slip has the typed text unchanged, and an assistant line only when there is one', async () => {
  for (const overrides of [{ title: '<b>Q&A</b>', assistantId: zoeId }, {}])
    await shareAssignmentSlip(context, await getAssignment(context, await saveTalk(overrides)));
  const [withAssistant, withoutAssistant] = context.device.shares.map(({ text }) => text);
  expect(withAssistant).toMatch(
    /^Assignment: <b>Q&A<\/b>\nName: Ana Reis\nAssistant: Zoë Berg\nDate: Thursday, .*21.*2027\nTime: (19|7):30/,
  );
  expect(withoutAssistant).toMatch(/^Assignment: Talk\nName: Ana Reis\nDate: /);
});
