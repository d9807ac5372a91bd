import { listDraftMonths, parseChatReports, reviewDrafts } from '@/domain/chatReports';
import { addMembers, listMembers, listMonthReports, recordReports } from '@/services/congregation';
import { createTestContext } from '@/tests/support/testContext';

import { listStoredReports, recordChatReports } from '.';

let context;
let members;

beforeEach(async () => {
  context = await createTestContext();
  await addMembers(context, [
    { displayName: 'Ana Reis', role: 'regular_pioneer' },
    { displayName: 'Mei Chen' },
    { displayName: 'Tom Baker', membershipStartMonth: '2026-01', membershipEndMonth: '2026-10' },
  ]);
  members = await listMembers(context);
});

const parseLines = (...lines) =>
  parseChatReports({ text: lines.join('\n'), members, currentDate: '2027-01-15' });
const getDecemberReport = async (member) =>
  (await listMonthReports(context, '2026-12')).find(({ memberId }) => memberId === member.id);

async function listStatuses(drafts) {
  return reviewDrafts(drafts, members, await listStoredReports(context, listDraftMonths(drafts))).map(
    ({ status }) => status,
  );
}

test('records only the drafts without an open question, and none of their text', async () => {
  const drafts = parseLines(
    'Ana Reis Dec: shared, 2 studies, 52 hrs despite a sprained ankle',
    'Zoe Park Dec shared',
    'Mei Chen shared',
    'Tom Baker Dec shared',
    'Ana Reis Nov 900 hrs',
  );
  expect(await listStatuses(drafts)).toEqual([
    'ready',
    'needsMember',
    'needsMonth',
    'notOnRoster',
    'needsCheck',
  ]);
  expect(await recordChatReports(context, drafts)).toEqual({ recordedCount: 1, questionCount: 4 });
  const rows = await context.database.selectFrom('memberReports').selectAll().execute();
  expect(rows).toMatchObject([
    { month: '2026-12', studies: 2, hours: 52, receivedAt: context.device.currentTime.toISOString() },
  ]);
  expect(JSON.stringify(rows)).not.toContain('ankle');
  expect((await listStatuses(drafts))[0]).toBe('recorded');
});

test('reviewDrafts counts a report for a closed month in the next open month', () => {
  const [{ report }] = reviewDrafts(parseLines('Mei Chen Dec shared'), members, [], new Set(['2026-12']));
  expect(report.countedMonth).toBe('2027-01');
});

test('replaces a report only with consent for that very report', async () => {
  const [ana] = members;
  const [draft] = parseLines('Ana Reis Dec 52 hrs');
  await recordReports(context, [{ memberId: ana.id, month: '2026-12', hours: 40 }]);
  expect(await recordChatReports(context, [draft])).toEqual({ recordedCount: 0, questionCount: 1 });

  const staleDraft = { ...draft, replacedReport: await getDecemberReport(ana) };
  await recordReports(context, [{ memberId: ana.id, month: '2026-12', hours: 45 }]);
  await recordChatReports(context, [staleDraft]);
  expect((await getDecemberReport(ana)).hours).toBe(45);

  await recordChatReports(context, [{ ...draft, replacedReport: await getDecemberReport(ana) }]);
  expect((await getDecemberReport(ana)).hours).toBe(52);
});

test('a repeated message counts once, and differing messages are a question until one is left out', async () => {
  expect(await listStatuses(parseLines('Mei Chen Dec shared', 'Mei Chen December: yes'))).toEqual([
    'ready',
    'repeated',
  ]);
  const [firstDraft, secondDraft] = parseLines('Ana Reis Dec 50 hrs', 'Ana Reis Dec 52 hrs');
  expect(await listStatuses([firstDraft, secondDraft])).toEqual([
    'conflictsWithPasted',
    'conflictsWithPasted',
  ]);
  expect(await listStatuses([{ ...firstDraft, isSkipped: true }, secondDraft])).toEqual(['skipped', 'ready']);
});

test('a publisher who reports as an auxiliary pioneer has that role for the month only', async () => {
  await recordChatReports(context, parseLines('Mei Chen Dec aux pioneer 30 hrs'));
  expect(await getDecemberReport(members[1])).toMatchObject({ role: 'auxiliary_pioneer', hours: 30 });
  expect(await listMembers(context)).toEqual(members);
});
