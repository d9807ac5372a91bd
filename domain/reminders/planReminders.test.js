import { addDays } from '@/domain/dates';
import { MODULE_NAMES } from '@/domain/settings';

import { formatReminder, hasNewAppointment, listReminderMonths, planReminders, REMINDER_KINDS } from '.';

const CURRENT_DATE_TIME = '2027-01-15T10:00';

function buildPlan(overrides) {
  return planReminders({
    currentDateTime: CURRENT_DATE_TIME,
    onboardedDate: '2026-01-01',
    modules: MODULE_NAMES,
    disabledKinds: [],
    returnVisits: [],
    assignments: [],
    months: [],
    ...overrides,
  });
}

const getTimes = (plan) => plan.map(({ identifier, remindAt }) => [identifier, remindAt]);
const getKinds = (plan) => [...new Set(plan.map(({ kind }) => kind))].sort();
const createVisit = (id, nextVisitAt) => ({
  id,
  nextVisitAt,
  label: 'Ana Reis',
  addressText: '12 Mill Lane',
});
const createVisits = (length) =>
  Array.from({ length }, (_, index) => createVisit(`v${index}`, `${addDays('2027-01-16', index)}T09:00`));

function createAssignment(id, dueAt, overrides) {
  return {
    id,
    dueAt,
    title: 'Talk by Mei',
    memberName: 'Mei Chen',
    reminderMinutes: 60,
    done: false,
    ...overrides,
  };
}

function createMonth(month, overrides) {
  return {
    month,
    isSubmitted: false,
    isClosed: false,
    hasMembers: true,
    hasMissingReports: true,
    ...overrides,
  };
}

const RECORDS_OF_EVERY_KIND = {
  returnVisits: createVisits(1),
  assignments: [createAssignment('a', '2027-01-21T19:00', { reminderMinutes: 1440 })],
  months: [createMonth('2027-01')],
};

test('only appointments whose reminder time is in the future are planned, in time order', () => {
  const plan = buildPlan({
    returnVisits: [
      createVisit('future', '2027-01-16T09:00'),
      createVisit('current', CURRENT_DATE_TIME),
      createVisit('undated', null),
    ],
    assignments: [
      createAssignment('future', '2027-01-15T10:02', { reminderMinutes: 1 }),
      createAssignment('offsetPassed', '2027-01-15T10:30'),
      createAssignment('done', '2027-01-20T10:00', { done: true }),
      createAssignment('noReminder', '2027-01-20T10:00', { reminderMinutes: null }),
      createAssignment('zeroOffset', '2027-01-20T10:00', { reminderMinutes: 0 }),
    ],
  });
  expect(getTimes(plan)).toEqual([
    ['assignment:future', '2027-01-15T10:01'],
    ['visit:future', '2027-01-16T09:00'],
    ['assignment:zeroOffset', '2027-01-20T10:00'],
  ]);
});

test('a month has reminders on the 1st, the 6th and the 18th of the next month', () => {
  expect(getTimes(buildPlan({ months: [createMonth('2026-12'), createMonth('2027-01')] }))).toEqual([
    ['summary:2026-12', '2027-01-18T09:00'],
    ['report:2027-01', '2027-02-01T09:00'],
    ['missingReports:2027-01', '2027-02-06T09:00'],
    ['summary:2027-01', '2027-02-18T09:00'],
  ]);
});

test.each([
  [{ isSubmitted: true }, ['missingReports', 'summary']],
  [{ isClosed: true }, ['report']],
  [{ hasMissingReports: false }, ['report', 'summary']],
  [{ hasMissingReports: false, hasMembers: false }, ['report']],
])('a month with %j keeps the kinds %j', (progress, expectedKinds) => {
  expect(getKinds(buildPlan({ months: [createMonth('2027-01', progress)] }))).toEqual(expectedKinds);
});

test('a month that ended before onboarding has no report reminder', () => {
  const input = {
    currentDateTime: '2027-02-01T08:00',
    modules: ['activity'],
    months: [createMonth('2027-01')],
  };
  expect(buildPlan({ ...input, onboardedDate: '2027-02-01' })).toEqual([]);
  expect(buildPlan({ ...input, onboardedDate: '2027-01-31' })).toHaveLength(1);
});

test.each(REMINDER_KINDS)('disabling %s removes only that kind', (kind) => {
  expect(getKinds(buildPlan({ ...RECORDS_OF_EVERY_KIND, disabledKinds: [kind] }))).toEqual(
    REMINDER_KINDS.filter((otherKind) => otherKind !== kind).sort(),
  );
});

test.each([
  [['activity'], ['report', 'visit']],
  [['congregation'], ['assignment', 'missingReports', 'summary']],
  [['bible', 'goals'], []],
])('the modules %j plan the kinds %j', (modules, expectedKinds) => {
  expect(getKinds(buildPlan({ ...RECORDS_OF_EVERY_KIND, modules }))).toEqual(expectedKinds);
});

test('the soonest 60 are planned, and an overflow reminder replaces the rest', () => {
  const fullPlan = buildPlan({ returnVisits: createVisits(60) });
  expect(fullPlan).toHaveLength(60);
  expect(getTimes(buildPlan({ returnVisits: createVisits(75).reverse() }))).toEqual([
    ...getTimes(fullPlan),
    ['overflow', '2027-03-17T09:00'],
  ]);
});

test('monthly reminders cover over two months, even behind 100 earlier appointments', () => {
  const currentDateTime = '2027-01-31T10:00';
  const plan = buildPlan({
    currentDateTime,
    months: listReminderMonths(currentDateTime).map((month) => createMonth(month)),
    returnVisits: Array.from({ length: 100 }, (_, index) => createVisit(index, '2027-01-31T15:00')),
  });
  expect(plan).toHaveLength(61);
  expect(plan.slice(-9).map(({ remindAt }) => remindAt.slice(5, 10))).toEqual(
    ['02', '03', '04'].flatMap((month) => [`${month}-01`, `${month}-06`, `${month}-18`]),
  );
});

test('a notification contains typed text only when names are turned on', () => {
  const formatPlan = (areNamesShown) =>
    JSON.stringify(
      buildPlan(RECORDS_OF_EVERY_KIND).map((reminder) =>
        formatReminder(reminder, { areNamesShown, currentDate: '2027-01-20' }),
      ),
    );
  expect(formatPlan(false)).not.toMatch(/Ana|Mill Lane|Mei/);
  expect(formatPlan(false)).toContain('Due: Tomorrow');
  expect(formatPlan(true)).toMatch(/Visit Ana Reis.*12 Mill Lane.*Talk by Mei.*Mei Chen/);
});

test('hasNewAppointment detects an added or moved appointment, but not one that was beyond the limit', () => {
  const planVisits = (returnVisits) => buildPlan({ returnVisits });
  const plan = planVisits(createVisits(1));
  expect(hasNewAppointment(plan, plan)).toBe(false);
  expect(hasNewAppointment(plan, planVisits(createVisits(2)))).toBe(true);
  expect(hasNewAppointment(plan, planVisits([createVisit('v0', '2027-02-01T09:00')]))).toBe(true);
  expect(hasNewAppointment(planVisits(createVisits(70)), planVisits(createVisits(70).slice(1)))).toBe(false);
});
