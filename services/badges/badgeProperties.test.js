import fc from 'fast-check';

import { getBadgeKey } from '@/domain/badges';
import { addDays, addMonths, listMonths } from '@/domain/dates';
import { GOAL_METRICS, PERIOD_UNITS } from '@/domain/goals';
import { saveEntry } from '@/services/activity';
import { saveGoal } from '@/services/goals';
import { markParticipation, saveManualTotals, submitReport } from '@/services/reports';
import { saveReturnVisit, saveVisit } from '@/services/visits';
import { createTestContext } from '@/tests/support/testContext';

import { awardBadges, createBadgeUpdater, getBadgeOverview } from '.';

const dateArbitrary = fc
  .oneof(fc.nat(7), fc.nat(45), fc.nat(700))
  .map((offset) => addDays('2027-01-15', -offset));
const monthArbitrary = fc.nat(24).map((offset) => addMonths('2027-01', -offset));

const WRITERS = {
  entry: saveEntry,
  goal: saveGoal,
  participation: (context, month) => markParticipation(context, month, true),
  submission: submitReport,
  manualTotals: saveManualTotals,
  visit: async (context, { date, isStudy }) =>
    saveVisit(context, await saveReturnVisit(context, { label: 'Ana', isStudy }), { date }),
};

function createWritesArbitrary(kind, inputArbitrary, maxLength) {
  return fc.array(fc.tuple(fc.constant(kind), inputArbitrary), { minLength: maxLength / 2, maxLength });
}

const entryArbitrary = fc.record({
  date: dateArbitrary,
  minutes: fc.integer({ min: 20, max: 45 }),
  placements: fc.nat(2),
});
const goalArbitrary = fc.record({
  metric: fc.constantFrom(...GOAL_METRICS),
  period: fc.constantFrom(...PERIOD_UNITS),
  target: fc.integer({ min: 1, max: 3 }),
  startMonth: monthArbitrary,
});

/** Two orders of the same writes. */
const writeOrdersArbitrary = fc
  .tuple(
    createWritesArbitrary('goal', goalArbitrary, 4),
    createWritesArbitrary('participation', monthArbitrary, 4),
    createWritesArbitrary('submission', monthArbitrary, 4),
    createWritesArbitrary('entry', entryArbitrary, 30),
    createWritesArbitrary('visit', fc.record({ date: dateArbitrary, isStudy: fc.boolean() }), 12),
  )
  .map((groups) => groups.flat())
  .chain((writes) =>
    fc.tuple(fc.constant(writes), fc.shuffledSubarray(writes, { minLength: writes.length })),
  );

/** Completes the families that read every month, so later updates read only the changed periods. */
const LONG_HISTORY_WRITES = [
  ['goal', { metric: 'return_visits', period: 'month', target: 2, startMonth: '2020-01' }],
  [
    'manualTotals',
    Object.fromEntries(listMonths('2020-01', '2021-12').map((month) => [month, { returnVisits: 50 }])),
  ],
];

/** Updates the badges after each write, as the app does. */
async function applyWrites(writes) {
  const context = await createTestContext();
  const updateBadges = createBadgeUpdater(context);
  const awardedKeys = [];
  let changedTopics;
  context.changes.subscribe((topics) => (changedTopics = topics));
  for (const [kind, input] of writes) {
    await WRITERS[kind](context, input);
    awardedKeys.push(...(await updateBadges(changedTopics)).map(getBadgeKey));
  }
  return { context, awardedKeys: awardedKeys.sort() };
}

describe.each([
  ['an empty history', []],
  ['a long history', LONG_HISTORY_WRITES],
])('after %s', (_name, initialWrites) => {
  const assertProperty = (checkOrders) =>
    fc.assert(fc.asyncProperty(writeOrdersArbitrary, checkOrders), { numRuns: 5, endOnFailure: true });

  test('the order of entry does not change the badges', () =>
    assertProperty(async ([writes, shuffledWrites]) => {
      const { awardedKeys } = await applyWrites([...initialWrites, ...writes]);
      expect(awardedKeys).toContain('first_log');
      expect((await applyWrites([...initialWrites, ...shuffledWrites])).awardedKeys).toEqual(awardedKeys);
    }));

  test('no badge is awarded twice, and a full evaluation finds nothing that the updates missed', () =>
    assertProperty(async ([writes]) => {
      const { context, awardedKeys } = await applyWrites([...initialWrites, ...writes]);
      expect(await awardBadges(context)).toEqual([]);
      const { statuses } = await getBadgeOverview(context);
      expect(statuses.flatMap(({ awards }) => awards.map(getBadgeKey)).sort()).toEqual(awardedKeys);
    }));
});
