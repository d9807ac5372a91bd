import { addDays } from '@/domain/dates';
import { deleteEntry, saveEntry } from '@/services/activity';
import { DATA_TOPICS } from '@/services/context';
import { deleteGoal, saveGoal } from '@/services/goals';
import { markParticipation, submitReport } from '@/services/reports';
import { saveReturnVisit, saveVisit } from '@/services/visits';
import { createTestContext } from '@/tests/support/testContext';
import { createEmitter } from '@/utils/emitter';

import { awardBadges, getBadgeOverview, getLatestBadge, watchBadges } from '.';

const GOAL_INPUT = { metric: 'hours', period: 'month', target: 10, startMonth: '2027-01' };
let context;
beforeEach(async () => (context = await createTestContext()));

const awardCodes = async () => (await awardBadges(context)).map(({ code }) => code);
const logMinutes = (date, minutes = 30, entryId) => saveEntry(context, { date, minutes }, { entryId });

async function countAwards(code) {
  return (await getBadgeOverview(context)).statuses.find(({ definition }) => definition.code === code).awards
    .length;
}

async function createMetGoal() {
  const goalId = await saveGoal(context, GOAL_INPUT);
  const entryId = await logMinutes('2027-01-10', 600);
  expect(await awardCodes()).toEqual(['first_log', 'goal_met']);
  return { goalId, entryId };
}

function waitForBadgeChange() {
  return new Promise((resolve) =>
    context.changes.subscribe((topics) => topics.join() === 'badges' && setImmediate(resolve)),
  );
}

test('a back-dated entry that fills a gap earns the streak, which outlives the entry', async () => {
  for (const offset of [0, 1, 2, 4, 5, 6]) await logMinutes(addDays('2026-12-28', offset));
  expect(await awardCodes()).toEqual(['first_log']);
  const entryId = await logMinutes('2026-12-31');
  expect(await awardBadges(context)).toMatchObject([{ code: 'day_streak', earnedDate: '2027-01-03' }]);
  expect((await getBadgeOverview(context)).streaks.day).toEqual({ currentLength: 0, bestLength: 7 });

  await deleteEntry(context, entryId);
  await awardBadges(context);
  expect(await countAwards('day_streak')).toBe(1);
});

test('a publisher who logs no time earns month and report badges', async () => {
  for (const [month, submittedDate] of [
    ['2026-10', '2026-11-01'],
    ['2026-11', '2026-11-30'],
    ['2026-12', '2027-01-06'],
  ]) {
    context.device.currentTime = new Date(`${submittedDate}T23:59`);
    await markParticipation(context, month, true);
    await submitReport(context, month);
  }
  expect(await awardCodes()).toEqual(['month_streak_3', 'on_time_reports_3']);
});

test('"not at home" extends the week streak, but is neither a study nor a logged day', async () => {
  const returnVisitId = await saveReturnVisit(context, { label: 'Ana', isStudy: true });
  for (let offset = 0; offset < 22; offset++)
    await saveVisit(context, returnVisitId, { date: addDays('2026-12-07', offset), outcome: 'not_at_home' });
  expect(await awardCodes()).toEqual(['week_streak_4']);
  await saveVisit(context, returnVisitId, { date: '2027-01-12' });
  expect(await awardBadges(context)).toMatchObject([{ code: 'first_study', earnedDate: '2027-01-12' }]);
});

describe('goal_met', () => {
  test('is withdrawn when an edit takes the running period below its target, and can be earned again', async () => {
    const { entryId } = await createMetGoal();
    expect((await getLatestBadge(context)).definition.code).toBe('goal_met');
    await logMinutes('2027-01-10', 599, entryId);
    await awardBadges(context);
    expect((await getLatestBadge(context)).definition.code).toBe('first_log');
    await logMinutes('2027-01-11', 1);
    expect(await awardCodes()).toEqual(['goal_met']);
  });

  test('is withdrawn when the running target is raised above the total', async () => {
    const { goalId } = await createMetGoal();
    await saveGoal(context, { ...GOAL_INPUT, target: 11 }, goalId);
    await awardBadges(context);
    expect(await countAwards('goal_met')).toBe(0);
  });

  test.each(['2027-02-01T00:00', '2026-12-31T23:00'])(
    'is kept at %s, outside its period',
    async (currentTime) => {
      const { entryId } = await createMetGoal();
      context.device.currentTime = new Date(currentTime);
      await deleteEntry(context, entryId);
      await awardBadges(context);
      expect(await countAwards('goal_met')).toBe(1);
    },
  );

  test('is neither lost nor repeated when the goal is deleted and recreated', async () => {
    await deleteGoal(context, (await createMetGoal()).goalId);
    await awardBadges(context);
    await saveGoal(context, GOAL_INPUT);
    expect(await awardCodes()).toEqual([]);
    expect(await countAwards('goal_met')).toBe(1);
  });

  test('is held to its awarded target after the goal is deleted', async () => {
    const { goalId, entryId } = await createMetGoal();
    await deleteGoal(context, goalId);
    await deleteEntry(context, entryId);
    await awardBadges(context);
    expect(await countAwards('goal_met')).toBe(0);
  });

  test('counts toward the goal streak after the goal is replaced', async () => {
    await deleteGoal(context, (await createMetGoal()).goalId);
    context.device.currentTime = new Date('2027-03-10T10:00');
    await saveGoal(context, { ...GOAL_INPUT, target: 1, startMonth: '2027-02' });
    for (const date of ['2027-02-10', '2027-03-10']) await logMinutes(date, 60);
    expect(await awardCodes()).toContain('goal_streak_3');
  });
});

test('concurrent calls of awardBadges award a badge once', async () => {
  await logMinutes('2027-01-10');
  expect((await Promise.all([awardCodes(), awardCodes()])).flat()).toEqual(['first_log']);
});

test('watchBadges awards silently at launch and after a restore, and reports the badges of a save together', async () => {
  const unwatchedContext = { ...context, changes: createEmitter() };
  const handleEarned = jest.fn();
  await logMinutes('2027-01-01');
  await saveGoal(context, GOAL_INPUT);
  const stopWatching = watchBadges(context, handleEarned);
  await waitForBadgeChange();

  for (const month of ['2026-11', '2026-12']) await markParticipation(unwatchedContext, month, true);
  for (let offset = 1; offset < 6; offset++)
    await saveEntry(unwatchedContext, { date: addDays('2027-01-01', offset), minutes: 5 });
  context.changes.emit(DATA_TOPICS);
  await waitForBadgeChange();
  expect([await countAwards('first_log'), await countAwards('month_streak_3')]).toEqual([1, 1]);
  expect(handleEarned).not.toHaveBeenCalled();

  await Promise.all([waitForBadgeChange(), logMinutes('2027-01-07', 600)]);
  stopWatching();
  expect(handleEarned.mock.calls).toMatchObject([[[{ code: 'day_streak' }, { code: 'goal_met' }]]]);
});

test('watchBadges reports the badge of a save that commits during the launch update', async () => {
  const handleEarned = jest.fn();
  const stopWatching = watchBadges(context, handleEarned);
  await Promise.all([waitForBadgeChange(), logMinutes('2027-01-07')]);
  stopWatching();
  expect(handleEarned.mock.calls).toMatchObject([[[{ code: 'first_log' }]]]);
});
