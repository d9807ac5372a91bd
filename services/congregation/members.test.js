import { buildReturnChanges } from '@/domain/congregation';
import { listMonths } from '@/domain/dates';
import { createTestContext } from '@/tests/support/testContext';

import {
  addMembers,
  closeMonth,
  eraseMember,
  getCollectionProgress,
  getCongregationDashboard,
  getCongregationSummary,
  getMember,
  getMemberRecord,
  listCollectionEntries,
  listGroups,
  listMembers,
  listMembersWithStatus,
  recordReports,
  renameGroup,
  updateMember,
} from '.';

let context;
beforeEach(async () => {
  context = await createTestContext({ currentTime: '2027-01-15T10:00' });
});

async function listStatuses(filter) {
  const members = await listMembersWithStatus(context, filter, { offset: 0, limit: 50 });
  return members.map(({ displayName, status }) => `${displayName}: ${status}`);
}

const recordMonths = (memberId, startMonth, endMonth) =>
  recordReports(
    context,
    listMonths(startMonth, endMonth).map((month) => ({ memberId, month })),
  );

test('addMembers accepts equal names, reuses a group’s spelling and starts in the reporting month', async () => {
  await addMembers(context, [
    { displayName: 'Inês Reis', group: 'São João' },
    { displayName: ' Inês Reis ', group: 'sao joao' },
  ]);
  const expectedMember = { displayName: 'Inês Reis', group: 'São João', membershipStartMonth: '2026-12' };
  expect(await listMembers(context)).toMatchObject([expectedMember, expectedMember]);
  expect(await listStatuses({ category: 'current', searchQuery: 'JOAO ines' })).toHaveLength(2);
  expect(await listStatuses({ category: 'current', searchQuery: "%'" })).toEqual([]);
});

test('"3" and "Group 3" are one group, and a search finds it by its displayed name', async () => {
  await addMembers(context, [
    { displayName: 'Ana', group: '3' },
    { displayName: 'Ben', group: 'Group 3' },
  ]);
  expect(await listGroups(context)).toEqual(['3']);
  expect(await listStatuses({ category: 'current', searchQuery: 'group 3' })).toHaveLength(2);
});

test('addMembers adds nobody if one input is invalid', async () => {
  await expect(addMembers(context, [{ displayName: 'Ana' }, { displayName: ' ' }])).rejects.toThrow(
    'displayName',
  );
  expect(await listMembers(context)).toEqual([]);
});

test('leaving archives a member and keeps earlier totals', async () => {
  const [memberId] = await addMembers(context, [{ displayName: 'Ana', membershipStartMonth: '2026-10' }]);
  await recordMonths(memberId, '2026-10', '2026-11');
  const setEndMonth = (membershipEndMonth) => updateMember(context, memberId, { membershipEndMonth });
  await expect(setEndMonth('2026-09')).rejects.toThrow('before the first month');
  await expect(setEndMonth('2026-10')).rejects.toThrow('There is a report for November 2026');
  await setEndMonth('2026-11');

  expect(await listStatuses({ category: 'current' })).toEqual([]);
  expect(await listStatuses({ category: 'archived' })).toHaveLength(1);
  expect((await getCongregationSummary(context, '2026-11')).figures.totals.reportCount).toBe(1);
  expect((await getCollectionProgress(context, '2026-12')).memberCount).toBe(0);
  await expect(recordMonths(memberId, '2026-12', '2026-12')).rejects.toThrow('Ana left before December 2026');
});

test('changing the start month moves reports into and out of open months only', async () => {
  const [memberId] = await addMembers(context, [{ displayName: 'Ana', membershipStartMonth: '2026-11' }]);
  await closeMonth(context, '2026-09');
  await recordMonths(memberId, '2026-09', '2026-11');
  await closeMonth(context, '2026-11');

  async function setStartMonth(membershipStartMonth) {
    await updateMember(context, memberId, { membershipStartMonth });
    const { entries } = await getMemberRecord(context, memberId, '2026-09');
    return entries.slice(0, 3).map(({ report }) => report.countedMonth);
  }

  expect(await setStartMonth('2026-09')).toEqual(['2026-10', '2026-10', '2026-11']);
  expect(await setStartMonth('2026-12')).toEqual([null, null, '2026-11']);
});

test('a late report counts again when a wrong start month is changed back', async () => {
  const [memberId] = await addMembers(context, [{ displayName: 'Ana', membershipStartMonth: '2026-11' }]);
  await closeMonth(context, '2026-11');
  await recordMonths(memberId, '2026-11', '2026-11');
  for (const membershipStartMonth of ['2026-12', '2026-11'])
    await updateMember(context, memberId, { membershipStartMonth });
  expect((await getCongregationSummary(context, '2026-12')).figures.lateReportCount).toBe(1);
});

test('the months between leaving and returning are not missing, and their reports are history', async () => {
  const [memberId] = await addMembers(context, [{ displayName: 'Ana', membershipStartMonth: '2026-06' }]);
  for (const [endMonth, returnMonth] of [
    ['2026-06', '2026-08'],
    ['2026-08', '2026-12'],
  ]) {
    await recordMonths(memberId, endMonth, endMonth);
    await updateMember(context, memberId, { membershipEndMonth: endMonth });
    await updateMember(
      context,
      memberId,
      buildReturnChanges(await getMember(context, memberId), returnMonth),
    );
  }
  await recordMonths(memberId, '2026-10', '2026-10');

  expect(await listStatuses({ category: 'current' })).toEqual(['Ana: regular']);
  expect((await getMemberRecord(context, memberId, '2026-09')).status).toBe('regular');
  for (const month of ['2026-07', '2026-09', '2026-10', '2026-11']) {
    expect(await listCollectionEntries(context, { month, status: 'all' }, { offset: 0, limit: 1 })).toEqual(
      [],
    );
    expect((await getCongregationSummary(context, month)).figures).toMatchObject({
      totals: { reportCount: 0 },
      activePublisherCount: 0,
      missingReportCount: 0,
    });
  }
  expect(await getCollectionProgress(context, '2026-12')).toMatchObject({ memberCount: 1, receivedCount: 0 });
});

test('the reporting month affects a status once it is closed or past its deadline', async () => {
  const inputs = ['Ana', 'Ben'].map((displayName) => ({ displayName, membershipStartMonth: '2026-01' }));
  const [memberId] = await addMembers(context, inputs);
  await recordMonths(memberId, '2026-06', '2026-11');
  expect(await listStatuses({ category: 'notRegular' })).toEqual(['Ben: inactive']);

  context.device.currentTime = new Date('2027-01-21T00:00');
  expect(await listStatuses({ category: 'notRegular' })).toEqual(['Ana: irregular', 'Ben: inactive']);

  context.device.currentTime = new Date('2027-01-20T23:59');
  expect((await getMemberRecord(context, memberId, '2024-09')).status).toBe('regular');
  await closeMonth(context, '2026-12');
  expect(await getCongregationDashboard(context, '2026-12')).toMatchObject({
    currentMemberCount: 2,
    activePublisherCount: 1,
    overdueMonth: '2026-11',
    notRegularMembers: [{ status: 'irregular' }, { status: 'inactive' }],
  });

  await updateMember(context, memberId, { membershipEndMonth: '2026-12' });
  expect(await getCongregationDashboard(context, '2026-12')).toMatchObject({
    currentMemberCount: 1,
    archivedMemberCount: 1,
  });
});

test('renameGroup merges into an existing group and leaves closed months unchanged', async () => {
  const inputs = ['North', 'South'].map((group) => ({
    displayName: 'Ana',
    group,
    membershipStartMonth: '2026-11',
  }));
  for (const memberId of await addMembers(context, inputs))
    await recordMonths(memberId, '2026-11', '2026-12');
  await closeMonth(context, '2026-11');

  await renameGroup(context, 'North', { name: 'south' });

  expect(await listGroups(context)).toEqual(['South']);
  const getGroupTotals = async (month) =>
    (await getCongregationSummary(context, month)).figures.totalsByGroup;
  expect(await getGroupTotals('2026-11')).toMatchObject([{ group: 'North' }, { group: 'South' }]);
  expect(await getGroupTotals('2026-12')).toMatchObject([{ group: 'South', reportCount: 2 }]);
});

test('erasing the last member leaves no report and no derived count', async () => {
  const [memberId] = await addMembers(context, [{ displayName: 'Ana', group: 'North' }]);
  await recordMonths(memberId, '2026-11', '2026-12');
  await eraseMember(context, memberId);
  expect(await getMemberRecord(context, memberId, '2026-09')).toBeNull();
  for (const table of ['memberReports', 'derivedRosterCounts', 'derivedReceivedCounts'])
    expect(await context.database.selectFrom(table).selectAll().execute()).toEqual([]);
});
