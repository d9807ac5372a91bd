import fc from 'fast-check';

import { addDays, getMonthOf, listMonths } from '@/domain/dates';
import {
  buildCumulativeSeries,
  buildMonthBars,
  calculateUndatedValue,
  findPeriodActivity,
  GOAL_METRICS,
  getUncappedValue,
  PERIOD_MONTH_COUNTS,
  PERIOD_UNITS,
  summarizeGoal,
} from '@/domain/goals';
import { saveEntry } from '@/services/activity';
import { getGoalOverview, getPeriodActivity } from '@/services/goals';
import { getMonthReport, getMonthTotals, saveManualTotals, setCarryOver, setRole } from '@/services/reports';
import { saveReturnVisit, saveVisit } from '@/services/visits';
import { createTestContext } from '@/tests/support/testContext';

const CURRENT_MONTH = '2027-01';
const MONTHS = listMonths('2026-12', CURRENT_MONTH);
const START_MONTHS = { month: CURRENT_MONTH, year: '2026-09' };
const STUDY_FLAGS = [true, true, false];

const dateArbitrary = fc.nat(45).map((dayOffset) => addDays('2027-01-15', -dayOffset));
const historyArbitrary = fc.record({
  role: fc.constantFrom('regular_pioneer', 'special_pioneer'),
  isCarryOverEnabled: fc.boolean(),
  manualTotals: fc.record({ hours: fc.nat(20), creditHours: fc.nat(40), studies: fc.nat(2) }),
  entries: fc.uniqueArray(
    fc.record({
      date: dateArbitrary,
      kind: fc.constantFrom('field', 'credit'),
      minutes: fc.integer({ min: 1, max: 1440 }),
      placements: fc.nat(5),
    }),
    { selector: ({ date }) => date, maxLength: 14, size: 'max' },
  ),
  visits: fc.array(
    fc.record({
      date: dateArbitrary,
      personIndex: fc.nat(2),
      outcome: fc.constantFrom('visited', 'not_at_home'),
    }),
  ),
});

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** Calculates a month from the raw records, independently of the database's totals. */
function calculateExpectedMonth({ role, manualTotals, entries, visits }, month) {
  const manual = month === CURRENT_MONTH ? manualTotals : { hours: 0, creditHours: 0, studies: 0 };
  const monthEntries = entries.filter(({ date }) => getMonthOf(date) === month);
  const monthVisits = visits.filter(
    ({ date, outcome }) => getMonthOf(date) === month && outcome === 'visited',
  );
  const sumMinutes = (kind) =>
    sumValues(monthEntries.map((entry) => (entry.kind === kind ? entry.minutes : 0)));
  const field = sumMinutes('field') + manual.hours * 60;
  const credit = sumMinutes('credit') + manual.creditHours * 60;
  const studyIndexes = monthVisits
    .map(({ personIndex }) => personIndex)
    .filter((index) => STUDY_FLAGS[index]);
  return {
    field,
    credit,
    hours: role === 'special_pioneer' ? field + credit : Math.max(field, Math.min(55 * 60, field + credit)),
    studies: new Set(studyIndexes).size + manual.studies,
    return_visits: monthVisits.length,
    placements: sumValues(monthEntries.map(({ placements }) => placements)),
  };
}

async function saveHistory({ role, isCarryOverEnabled, manualTotals, entries, visits }) {
  const context = await createTestContext();
  await setRole(context, { role, month: '2026-09' });
  await setCarryOver(context, '2026-09', isCarryOverEnabled);
  await saveManualTotals(context, { [CURRENT_MONTH]: manualTotals });
  for (const entry of entries) await saveEntry(context, entry);
  const personIds = await Promise.all(
    STUDY_FLAGS.map((isStudy) => saveReturnVisit(context, { label: 'Ana', isStudy })),
  );
  for (const { personIndex, ...visit } of visits) await saveVisit(context, personIds[personIndex], visit);
  return context;
}

async function assertAgreement(history) {
  const context = await saveHistory(history);
  const expectedMonths = MONTHS.map((month) => calculateExpectedMonth(history, month));
  const expected = expectedMonths.at(-1);
  const expectedCounts = {
    creditMinutes: expected.credit,
    studies: expected.studies,
    returnVisits: expected.return_visits,
    placements: expected.placements,
  };
  expect(await getMonthTotals(context, CURRENT_MONTH)).toMatchObject({
    ...expectedCounts,
    fieldMinutes: expected.field,
  });
  const carriedInMinutes = history.isCarryOverEnabled ? expectedMonths[0].field % 60 : 0;
  expect((await getMonthReport(context, CURRENT_MONTH)).figures).toMatchObject({
    ...expectedCounts,
    minutes: expected.field + carriedInMinutes,
  });

  const overview = await getGoalOverview(context);
  const { monthlyTotals } = findPeriodActivity(overview, '2025-09', 24);
  for (const metric of GOAL_METRICS) {
    const bars = buildMonthBars({ metric, monthlyTotals, goals: [], currentMonth: CURRENT_MONTH });
    const barIndex = bars.months.indexOf(CURRENT_MONTH);
    expect([bars.values[barIndex], bars.creditValues[barIndex]]).toEqual(
      metric === 'hours' ? [expected.field, expected.credit] : [expected[metric], 0],
    );

    for (const period of PERIOD_UNITS) {
      const goal = { metric, period, target: 50, startMonth: START_MONTHS[period] };
      const { progress, forecast } = summarizeGoal(goal, overview);
      const periodMonths = period === 'year' ? expectedMonths : [expected];
      expect(progress.actualValue).toBe(sumValues(periodMonths.map((month) => month[metric])));

      const activity = await getPeriodActivity(context, goal.startMonth, PERIOD_MONTH_COUNTS[period]);
      expect(findPeriodActivity(overview, goal.startMonth, PERIOD_MONTH_COUNTS[period])).toEqual(activity);
      const series = buildCumulativeSeries({ metric, activity, goals: [goal], context: overview });
      const actualValues = series.actualValues.slice(0, series.lastIndex + 1);
      expect(actualValues.at(-1)).toBe(progress.actualValue);
      expect(actualValues.every((value, index) => value >= (actualValues[index - 1] ?? 0))).toBe(true);
      expect(series.pace.values[series.lastIndex]).toBeCloseTo(progress.expectedValue);
      expect(series.forecastValues?.at(-1)).toBe(forecast?.totalValue);
    }
  }

  const activity = await getPeriodActivity(context, CURRENT_MONTH, 1);
  const { hours, creditHours, studies } = history.manualTotals;
  expect(activity.days.map((day) => getUncappedValue(day, 'hours'))).toEqual(
    activity.days.map((day) => history.entries.find(({ date }) => date === day.date)?.minutes ?? 0),
  );
  expect(GOAL_METRICS.map((metric) => calculateUndatedValue(activity, metric))).toEqual([
    (hours + creditHours) * 60,
    studies,
    0,
    0,
  ]);
}

test('Home, the report, the goals and the charts agree on any history', async () => {
  await fc.assert(fc.asyncProperty(historyArbitrary, assertAgreement), { numRuns: 25 });
});
