import fc from 'fast-check';

import { addDays, addMonths } from '@/domain/dates';
import { buildMonthTotals } from '@/domain/reports';

import { BADGE_DEFINITIONS, buildBadgeOverview, evaluateBadges, pickFeaturedStatuses } from '.';

const START_MONTH = '2024-01';
const MONTHLY_GOAL = { id: 'goal', metric: 'hours', period: 'month', target: 10, startMonth: START_MONTH };

function createHistory(records) {
  const emptyLists = { entryDates: [], activeDates: [], monthlyTotals: [], submissions: [], goals: [] };
  return { currentDate: '2027-01-15', firstStudyDate: null, awardedBadges: [], ...emptyLists, ...records };
}

const createList = (length, createItem) => Array.from({ length }, (_, index) => createItem(index));
const createTotals = (month, counts) => ({ ...buildMonthTotals([month], [], [])[0], ...counts });
const createMonths = (count, counts) =>
  createList(count, (index) => createTotals(addMonths(START_MONTH, index), counts));
const createDates = (count, stepDays) =>
  createList(count, (index) => addDays('2024-01-01', index * stepDays));
const createSubmissions = (count, dayOfMonth) =>
  createList(count, (index) => ({
    month: addMonths(START_MONTH, index),
    submittedDate: `${addMonths(START_MONTH, index + 1)}-${dayOfMonth}`,
  }));
const listCodes = (records) => evaluateBadges(createHistory(records)).map(({ code }) => code);

const RECORD_FACTORIES = {
  first_log: (count) => ({ entryDates: createDates(count, 1) }),
  first_study: (count) => ({ firstStudyDate: count ? '2024-01-01' : null }),
  day_streak: (count) => ({ entryDates: createDates(count, 1) }),
  week_streak: (count) => ({ activeDates: createDates(count, 7) }),
  month_streak: (count) => ({ monthlyTotals: createMonths(count, { participated: true }) }),
  reports_submitted: (count) => ({ submissions: createSubmissions(count, '25') }),
  on_time_reports: (count) => ({ submissions: createSubmissions(count, '06') }),
  goal_met: (count) => ({
    goals: [MONTHLY_GOAL],
    monthlyTotals: createMonths(1, { fieldMinutes: 599 + count }),
  }),
  goal_streak: (count) => ({
    goals: [MONTHLY_GOAL],
    monthlyTotals: createMonths(count, { fieldMinutes: 600 }),
  }),
  return_visits: (count) => ({
    monthlyTotals: [
      createTotals('2024-01', { returnVisits: 5 }),
      createTotals('2026-03', { returnVisits: count - 5 }),
    ],
  }),
};

test('the 25 stored badge codes are stable', () => {
  const expectedCodes = [
    ...['first_log', 'first_study', 'day_streak', 'reports_submitted', 'goal_met'],
    ...[3, 6, 12, 24].map((count) => `month_streak_${count}`),
    ...[4, 12, 26, 52].map((count) => `week_streak_${count}`),
    ...[3, 6, 12, 24].map((count) => `on_time_reports_${count}`),
    ...[3, 6, 12, 24].map((count) => `goal_streak_${count}`),
    ...[10, 50, 250, 1000].map((count) => `return_visits_${count}`),
  ];
  expect(BADGE_DEFINITIONS.map(({ code }) => code)).toEqual(expectedCodes);
});

test.each(BADGE_DEFINITIONS)(
  '$code is earned at $threshold and not below it',
  ({ code, family, threshold }) => {
    expect(listCodes(RECORD_FACTORIES[family](threshold - 1))).not.toContain(code);
    expect(listCodes(RECORD_FACTORIES[family](threshold))).toContain(code);
  },
);

test('reports submitted on the 7th count as submitted but not as on time', () => {
  expect(evaluateBadges(createHistory({ submissions: createSubmissions(13, '07') }))).toEqual([
    { code: 'reports_submitted', earnedDate: '2025-01-07' },
  ]);
});

test('earnedDate is the day on which the records completed the badge', () => {
  const badges = evaluateBadges(
    createHistory({
      entryDates: createDates(9, 1),
      goals: [{ ...MONTHLY_GOAL, period: 'year', target: 20 }],
      monthlyTotals: createMonths(4, { fieldMinutes: 600, participated: true }),
    }),
  );
  expect(Object.fromEntries(badges.map(({ code, earnedDate }) => [code, earnedDate]))).toEqual({
    first_log: '2024-01-01',
    day_streak: '2024-01-07',
    goal_met: '2024-02-29',
    month_streak_3: '2024-03-31',
  });
});

test('goal_met counts credit only up to the cap', () => {
  const monthlyTotals = createMonths(1, { role: 'regular_pioneer', fieldMinutes: 1800, creditMinutes: 2400 });
  expect(listCodes({ monthlyTotals, goals: [{ ...MONTHLY_GOAL, target: 55 }] })).toEqual(['goal_met']);
  expect(listCodes({ monthlyTotals, goals: [{ ...MONTHLY_GOAL, target: 56 }] })).toEqual([]);
});

test('goal_met is earned once per metric and period', () => {
  const goals = [{}, { target: 5 }, { metric: 'placements' }, { period: 'year' }].map((fields, index) => ({
    ...MONTHLY_GOAL,
    ...fields,
    id: `goal-${index}`,
  }));
  const monthlyTotals = createMonths(1, { fieldMinutes: 600, placements: 10 });
  const badges = evaluateBadges(createHistory({ goals, monthlyTotals }));
  expect(badges.map(({ goalPeriod }) => goalPeriod.goalId)).toEqual(['goal-1', 'goal-2', 'goal-3']);
});

test('the order of the records changes neither the badges nor their dates', () => {
  const dates = createDates(60, 1);
  const submissions = createSubmissions(14, '03');
  const shuffleMost = (items) => fc.shuffledSubarray(items, { minLength: items.length - 10 });
  fc.assert(
    fc.property(shuffleMost(dates), shuffleMost(submissions), (shuffledDates, shuffledSubmissions) => {
      const evaluateRecords = (entryDates, records) =>
        evaluateBadges(createHistory({ entryDates, activeDates: entryDates, submissions: records }));
      const orderedSubmissions = submissions.filter((submission) => shuffledSubmissions.includes(submission));
      expect(evaluateRecords(shuffledDates, shuffledSubmissions)).toEqual(
        evaluateRecords([...shuffledDates].sort(), orderedSubmissions),
      );
    }),
  );
});

test('a month streak that spans the open month earns nothing until that month is shared', () => {
  const monthlyTotals = ['2026-10', '2026-11', '2027-01'].map((month) =>
    createTotals(month, { participated: true }),
  );
  const { statuses, streaks, openStreakMonth } = buildBadgeOverview(createHistory({ monthlyTotals }));
  expect(listCodes({ monthlyTotals })).toEqual([]);
  expect(streaks.month.currentLength).toBe(3);
  expect(openStreakMonth).toBe('2026-12');
  expect(statuses.find(({ definition }) => definition.code === 'month_streak_3').progress).toEqual({
    value: 2,
    target: 3,
  });
});

test('pickFeaturedStatuses returns the latest badge of each family, then the closest unearned ones', () => {
  const history = createHistory({
    monthlyTotals: createMonths(1, { returnVisits: 200 }),
    entryDates: ['2027-01-15'],
  });
  const awardedBadges = evaluateBadges(history).map((badge) => ({
    ...badge,
    earnedAt: '2027-01-15T09:00:00.000Z',
  }));
  const { statuses } = buildBadgeOverview({ ...history, awardedBadges });
  expect(pickFeaturedStatuses(statuses, 4).map(({ definition }) => definition.code)).toEqual([
    'first_log',
    'return_visits_50',
    'return_visits_250',
    'day_streak',
  ]);
});
