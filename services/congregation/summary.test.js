import fc from 'fast-check';

import { selectMemberReports, selectSummaryTotals } from '@/db/congregation';
import {
  buildReturnChanges,
  calculateCongregationSummary,
  calculateMemberStatus,
  listFigureChanges,
  toSummaryFigures,
} from '@/domain/congregation';
import { listMonths } from '@/domain/dates';
import { ROLES } from '@/domain/roles';
import { ValidationError } from '@/domain/validation';
import { createTestContext } from '@/tests/support/testContext';

import {
  addMembers,
  closeMonth,
  eraseMember,
  getCongregationDashboard,
  getCongregationSummary,
  getFiguresAfterErasure,
  getMemberRecord,
  getStatusEndMonth,
  listLateReports,
  listMembers,
  listMembersWithStatus,
  listSummaryTrend,
  recordReports,
  removeReport,
  reopenMonth,
  requireMember,
  updateMember,
  updateReport,
} from '.';

let context;
beforeEach(async () => {
  context = await createTestContext({ currentTime: '2027-03-10T10:00' });
});

const getFigures = async (month) => (await getCongregationSummary(context, month)).figures;
const getReportCount = async (month) => (await getFigures(month)).totals.reportCount;
const recordShared = (memberIds, month) =>
  recordReports(
    context,
    memberIds.map((memberId) => ({ memberId, month })),
  );

function addRoster(memberCount, fields) {
  const inputs = Array.from({ length: memberCount }, (_, index) => ({
    displayName: `Member ${index}`,
    group: 'A',
    membershipStartMonth: '2026-09',
    ...fields,
  }));
  return addMembers(context, inputs);
}

test('late reports count in the next open month, and stay there after reopening', async () => {
  const memberIds = await addRoster(120);
  await recordShared(memberIds.slice(3), '2026-09');
  await closeMonth(context, '2026-09');
  await recordShared(memberIds.slice(0, 3), '2026-09');
  await recordShared(memberIds, '2026-10');

  expect(await getReportCount('2026-09')).toBe(117);
  expect((await getCongregationDashboard(context, '2026-09')).activePublisherCount).toBe(117);
  expect(await getFigures('2026-10')).toMatchObject({
    totals: { reportCount: 123 },
    activePublisherCount: 120,
    lateReportCount: 3,
  });
  for (const memberId of memberIds.slice(0, 3)) {
    const { entries } = await getMemberRecord(context, memberId, '2026-09');
    expect(entries[0]).toMatchObject({
      month: '2026-09',
      report: { participated: true, countedMonth: '2026-10' },
    });
  }

  await closeMonth(context, '2026-10');
  await reopenMonth(context, '2026-09');
  await recordShared(memberIds.slice(0, 1), '2026-09');
  const trend = await listSummaryTrend(context, '2026-11');
  expect(trend.map(({ totalsByRole }) => totalsByRole.publisher.reportCount)).toEqual([
    ...Array(9).fill(0),
    117,
    123,
    0,
  ]);
});

test('reportsWithoutHours gives the member and month of each report in missingHoursCount', async () => {
  const memberIds = await addRoster(4, { role: 'regular_pioneer' });
  await recordShared([memberIds[0]], '2026-09');
  await closeMonth(context, '2026-09');
  await recordShared([memberIds[1]], '2026-09');
  const fieldsByMember = [{}, { hours: 0 }, { participated: false }, { role: 'special_pioneer' }];
  await recordReports(
    context,
    memberIds.map((memberId, index) => ({ memberId, month: '2026-10', ...fieldsByMember[index] })),
  );
  expect(await getCongregationSummary(context, '2026-10')).toMatchObject({
    figures: { missingHoursCount: 2 },
    reportsWithoutHours: [
      { displayName: 'Member 1', month: '2026-09' },
      { displayName: 'Member 0', month: '2026-10' },
    ],
  });
});

test('closing counts a report that is more than six months late', async () => {
  const memberIds = await addRoster(1, { membershipStartMonth: '2026-01' });
  for (const month of listMonths('2026-01', '2026-09')) await closeMonth(context, month);
  await recordShared(memberIds, '2026-01');
  await closeMonth(context, '2026-10');
  expect(await getReportCount('2026-10')).toBe(1);
});

test('history from before the membership changes no summary and is not late', async () => {
  await recordShared(await addRoster(2), '2026-09');
  await closeMonth(context, '2026-09');
  const [memberId] = await addRoster(1, { membershipStartMonth: '2026-11' });
  await recordShared([memberId], '2026-11');
  const months = listMonths('2026-05', '2026-12');
  const expectedFigures = await Promise.all(months.map(getFigures));

  for (const month of listMonths('2026-05', '2026-10')) await recordShared([memberId], month);

  expect(await Promise.all(months.map(getFigures))).toEqual(expectedFigures);
  for (const month of months) expect(await listLateReports(context, month)).toEqual([]);
  expect((await getMemberRecord(context, memberId, '2025-09')).totals.participatedMonthCount).toBe(4);
});

test('moving a member to another group keeps earlier totals by group', async () => {
  const memberIds = await addRoster(1);
  await recordShared(memberIds, '2027-01');
  await closeMonth(context, '2027-01');
  await recordShared(memberIds, '2027-02');
  await updateMember(context, memberIds[0], { group: 'B' });
  await recordShared(memberIds, '2027-02');
  await recordShared(memberIds, '2027-03');
  const figures = await Promise.all(listMonths('2027-01', '2027-03').map(getFigures));
  expect(figures.map(({ totalsByGroup }) => totalsByGroup)).toEqual(
    ['A', 'A', 'B'].map((group) => [{ group, reportCount: 1, studies: 0, hours: 0 }]),
  );
});

test('a closed summary identifies no member and keeps its totals after an erasure', async () => {
  const memberIds = await addRoster(3);
  await recordShared(memberIds.slice(0, 2), '2026-09');
  await closeMonth(context, '2026-09');
  const expectedSummary = await getCongregationSummary(context, '2026-09');
  const handleChange = jest.fn();
  context.changes.subscribe(handleChange);

  await eraseMember(context, memberIds[0]);

  expect(handleChange).toHaveBeenCalledWith(
    expect.arrayContaining(['members', 'memberReports', 'assignments']),
  );
  expect(await getCongregationSummary(context, '2026-09')).toEqual(expectedSummary);
  const storedText = JSON.stringify(await context.database.selectFrom('closedMonths').selectAll().execute());
  for (const identifier of ['Member ', ...memberIds]) expect(storedText).not.toContain(identifier);
});

test('getFiguresAfterErasure gives the lower figures of each closed month that counted the member', async () => {
  const [memberId] = await addRoster(1, { membershipStartMonth: '2026-10', membershipEndMonth: '2026-11' });
  await recordShared([memberId], '2026-10');
  for (const month of listMonths('2026-09', '2026-11')) await closeMonth(context, month);
  await recordShared([memberId], '2026-11');
  await closeMonth(context, '2026-12');

  await eraseMember(context, memberId);

  const listChanges = async (month) =>
    listFigureChanges(await getFigures(month), await getFiguresAfterErasure(context, month));
  expect(await getFiguresAfterErasure(context, '2026-09')).toBeNull();
  expect(await listChanges('2026-11')).toEqual(['Active publishers: from 1 to 0']);
  expect(await listChanges('2026-12')).toEqual(['Reports: from 1 to 0']);
  await closeMonth(context, '2026-12');
  expect(await getFiguresAfterErasure(context, '2026-12')).toBeNull();
});

test('a correction leaves a closed summary unchanged until it is updated', async () => {
  const [memberId] = await addRoster(1);
  const key = { memberId, month: '2026-09' };
  await updateReport(context, key, { studies: 1 });
  await closeMonth(context, key.month);

  await updateReport(context, key, { studies: 4 });
  await expect(removeReport(context, key)).rejects.toThrow('September 2026, which is closed');
  expect(await getCongregationSummary(context, key.month)).toMatchObject({
    figures: { totals: { studies: 1 } },
    correctedTotals: { totals: { studies: 4 } },
  });
  expect(await getReportCount('2026-10')).toBe(0);

  await closeMonth(context, key.month);
  expect(await getCongregationSummary(context, key.month)).toMatchObject({
    figures: { totals: { studies: 4 } },
    correctedTotals: null,
  });
});

describe('after any sequence of operations', () => {
  const MEMBER_COUNT = 3;
  const MONTHS = listMonths('2026-11', '2027-02');
  const SUMMARY_MONTHS = [...MONTHS, '2027-03'];

  function createOperationsArbitrary(kinds) {
    const operation = fc.record({
      kind: fc.constantFrom('record', 'record', 'record', 'remove', 'close', 'reopen', ...kinds),
      memberIndex: fc.nat(MEMBER_COUNT - 1),
      month: fc.constantFrom(...MONTHS),
      participated: fc.constantFrom(true, true, false),
      role: fc.constantFrom(...ROLES),
      hours: fc.option(fc.nat(120)),
    });
    return fc.array(operation, { maxLength: 30, size: 'max' });
  }

  /** Gives each member a group of their own, so that totals by group show whose reports a summary counts. */
  async function resetRoster() {
    await context.database.deleteFrom('members').execute();
    await context.database.deleteFrom('closedMonths').execute();
    const inputs = Array.from({ length: MEMBER_COUNT }, (_, index) => ({
      displayName: `Member ${index}`,
      group: String(index),
      membershipStartMonth: MONTHS[index % 2],
    }));
    return addMembers(context, inputs);
  }

  /** Resolves to false if the service refuses the operation. */
  async function applyOperation(memberIds, { kind, memberIndex, month, participated, role, hours }) {
    const memberId = memberIds[memberIndex];
    const operations = {
      record: () =>
        updateReport(
          context,
          { memberId, month },
          { participated, role, hours, studies: getMonthBit(month) },
        ),
      remove: () => removeReport(context, { memberId, month }),
      close: () => closeMonth(context, month),
      reopen: () => reopenMonth(context, month),
      move: () => updateMember(context, memberId, { group: role, role }),
      join: () => updateMember(context, memberId, { membershipStartMonth: month, membershipEndMonth: null }),
      leave: () => updateMember(context, memberId, { membershipEndMonth: month }),
      rejoin: async () =>
        updateMember(
          context,
          memberId,
          buildReturnChanges(await requireMember(context.database, memberId), month),
        ),
      erase: () => (participated ? null : eraseMember(context, memberId)),
    };
    try {
      await operations[kind]();
      return true;
    } catch (error) {
      if (error instanceof ValidationError) return false;
      throw error;
    }
  }

  /** A report's studies encode its month, so that a sum of studies identifies the reports in it. */
  function getMonthBit(month) {
    return 1 << MONTHS.indexOf(month);
  }

  test('a report is counted in at most one summary, and in exactly one when it counts', async () => {
    const property = fc.asyncProperty(createOperationsArbitrary(['join']), async (operations) => {
      const memberIds = await resetRoster();
      const closedMonths = new Set();
      const expectedReports = new Map();
      const startMonths = memberIds.map((_, index) => MONTHS[index % 2]);
      const listCountedMonths = (memberIndex, month) =>
        month < startMonths[memberIndex]
          ? []
          : [SUMMARY_MONTHS.find((other) => other >= month && !closedMonths.has(other))];
      const recalculateClosedTotals = () =>
        Promise.all([...closedMonths].map((month) => selectSummaryTotals(context.database, month)));
      for (const operation of operations) {
        const { kind, memberIndex, month } = operation;
        const expectedClosedTotals = kind === 'join' && (await recalculateClosedTotals());
        if (!(await applyOperation(memberIds, operation))) continue;
        if (kind === 'join') {
          expect(await recalculateClosedTotals()).toEqual(expectedClosedTotals);
          startMonths[memberIndex] = month;
          for (const reportMonth of MONTHS) {
            const report = expectedReports.get(`${memberIndex} ${reportMonth}`);
            const countedMonth = report?.countedMonths[0];
            if (report && !closedMonths.has(countedMonth) && (!countedMonth || reportMonth < month))
              report.countedMonths = listCountedMonths(memberIndex, reportMonth);
          }
        }
        const key = `${memberIndex} ${month}`;
        if (kind === 'close') closedMonths.add(month);
        if (kind === 'reopen') closedMonths.delete(month);
        if (kind === 'remove') expectedReports.delete(key);
        if (kind !== 'record') continue;
        expectedReports.set(key, {
          countedMonths: listCountedMonths(memberIndex, month),
          ...expectedReports.get(key),
          isCounted: operation.participated && operation.role !== 'special_pioneer',
        });
      }

      async function checkReports(checkMonths) {
        const figures = await Promise.all(SUMMARY_MONTHS.map(getFigures));
        for (const memberIndex of memberIds.keys()) {
          const studySums = figures.map(
            ({ totalsByGroup }) => totalsByGroup.find(({ group }) => group === String(memberIndex))?.studies,
          );
          for (const month of MONTHS) {
            const actualMonths = SUMMARY_MONTHS.filter((_, index) => studySums[index] & getMonthBit(month));
            checkMonths(actualMonths, expectedReports.get(`${memberIndex} ${month}`));
          }
        }
      }

      await checkReports((actualMonths) => expect(actualMonths.length).toBeLessThanOrEqual(1));
      for (const month of closedMonths)
        if ((await getCongregationSummary(context, month)).correctedTotals) await closeMonth(context, month);
      await checkReports((actualMonths, expected) =>
        expect(actualMonths).toEqual(expected?.isCounted ? expected.countedMonths : []),
      );
    });
    await fc.assert(property, { numRuns: 40 });
  }, 60_000);

  test('the figures and statuses from SQL equal those of the pure functions', async () => {
    const operationsArbitrary = createOperationsArbitrary([
      'move',
      'join',
      'leave',
      'leave',
      'rejoin',
      'erase',
    ]);
    const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
      const memberIds = await resetRoster();
      for (const operation of operations) await applyOperation(memberIds, operation);
      const members = await listMembers(context);
      const reports = await selectMemberReports(context.database, {
        startMonth: MONTHS[0],
        endMonth: MONTHS.at(-1),
      });

      const endMonth = await getStatusEndMonth(context);
      const page = { offset: 0, limit: MEMBER_COUNT };
      for (const member of await listMembersWithStatus(context, { category: 'current' }, page))
        expect(member.status).toBe(calculateMemberStatus({ member, reports, endMonth }));

      for (const month of SUMMARY_MONTHS) {
        await reopenMonth(context, month);
        expect(await getFigures(month)).toEqual(
          toSummaryFigures(calculateCongregationSummary({ month, members, reports })),
        );
      }
    });
    await fc.assert(property, { numRuns: 40 });
  }, 60_000);
});
