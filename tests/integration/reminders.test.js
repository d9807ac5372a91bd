import fc from 'fast-check';

import { MIGRATIONS } from '@/db/migrations';
import { insertRows } from '@/db/queries';
import { isOnRoster } from '@/domain/congregation';
import { addDays, addMonths, getDayOf, getMonthOf, toLocalDateTime } from '@/domain/dates';
import { formatReminder, listReminderMonths, planReminders, REMINDER_KINDS } from '@/domain/reminders';
import { MODULE_NAMES } from '@/domain/settings';
import { ValidationError } from '@/domain/validation';
import { deleteAssignment, saveAssignment, setAssignmentsDone } from '@/services/assignments';
import {
  addMembers,
  closeMonth,
  eraseMember,
  listMembers,
  recordReports,
  reopenMonth,
  updateMember,
} from '@/services/congregation';
import { getToday } from '@/services/context';
import { getReminderSettings, startReminderScheduler, updateReminderSettings } from '@/services/reminders';
import { submitReport, unsubmitReport } from '@/services/reports';
import { completeOnboarding, getSettings, updateSettings } from '@/services/settings';
import { createStagingDatabase, createStorageController } from '@/services/storage';
import { eraseReturnVisits, saveReturnVisit, saveVisit } from '@/services/visits';
import { createTestContext, createTestPlatform } from '@/tests/support/testContext';
import { createEmitter } from '@/utils/emitter';

/** The Node platform's SQL and notification calls resolve in microtasks, so one macrotask drains the scheduler. */
const waitForScheduler = () => new Promise(setImmediate);

/** Completes onboarding with every module on, and returns the id of a new member. */
async function setUpKeeper(context) {
  await completeOnboarding(context, { mode: 'advanced', modules: [...MODULE_NAMES], role: 'publisher' });
  return (await addMembers(context, [{ displayName: 'Mei Chen' }]))[0];
}

/** Runs `action` while a scheduler is running, and returns the scheduler's errors. */
async function runWithScheduler(context, action) {
  const errors = [];
  const stopScheduler = startReminderScheduler(context, (error) => errors.push(error));
  await waitForScheduler().then(action).finally(stopScheduler);
  return errors;
}

/** Plans from whole tables and converts with `Date`, independently of the service's queries and time zone. */
async function buildExpectedNotifications(context) {
  if (context.device.notificationPermission !== 'granted') return new Map();
  const [returnVisits, assignments, members, memberReports, submittedReports, closedMonths] =
    await Promise.all(
      ['returnVisits', 'assignments', 'members', 'memberReports', 'submittedReports', 'closedMonths'].map(
        (table) => context.database.selectFrom(table).selectAll().execute(),
      ),
    );
  const { disabledKinds, areNamesShown } = await getReminderSettings(context);
  const currentDateTime = toLocalDateTime(context.device.currentTime);
  const plan = planReminders({
    ...(await getSettings(context)),
    disabledKinds,
    currentDateTime,
    returnVisits,
    assignments: assignments.map((assignment) => ({
      ...assignment,
      memberName: members.find(({ id }) => id === assignment.memberId).displayName,
    })),
    months: listReminderMonths(currentDateTime).map((month) => {
      const roster = members.filter((member) => isOnRoster(member, month));
      const reporterIds = memberReports.filter((row) => row.month === month).map(({ memberId }) => memberId);
      return {
        month,
        isSubmitted: submittedReports.some((row) => row.month === month),
        isClosed: closedMonths.some((row) => row.month === month),
        hasMembers: roster.length > 0,
        hasMissingReports: roster.some(({ id }) => !reporterIds.includes(id)),
      };
    }),
  });
  return new Map(
    plan.map((reminder) => {
      const { identifier, remindAt } = reminder;
      const text = formatReminder(reminder, { areNamesShown, currentDate: getDayOf(remindAt) });
      return [identifier, { identifier, ...text, triggerTimeMs: new Date(remindAt).getTime() }];
    }),
  );
}

const EDITS = {
  savePerson: (context, { id, date, time }) =>
    saveReturnVisit(context, { label: `Person ${time}`, nextVisitDate: date, nextVisitTime: time }, id),
  clearNextVisit: (context, { id }) => saveReturnVisit(context, { label: 'Person' }, id),
  async recordVisit(context, { id }) {
    await EDITS.savePerson(context, { id, date: getToday(context), time: '23:59' });
    await saveVisit(context, id, { date: getToday(context) });
  },
  erasePerson: (context, { id }) => eraseReturnVisits(context, [id]),
  saveAssignment: (context, { id, ...input }) => saveAssignment(context, { ...input, title: 'Talk' }, id),
  setDone: (context, { id, flag }) => setAssignmentsDone(context, [id], flag),
  deleteAssignment: (context, { id }) => deleteAssignment(context, id),
  addMember: (context, { id }) => addMembers(context, [{ displayName: `Member ${id}` }]),
  renameMember: (context, { memberId, time }) => updateMember(context, memberId, { displayName: time }),
  archiveMember: (context, { memberId, month }) =>
    updateMember(context, memberId, { membershipEndMonth: month }),
  eraseMember: (context, { memberId }) => eraseMember(context, memberId),
  recordReport: (context, { memberId, month }) => recordReports(context, [{ memberId, month }]),
  setMonthClosed: (context, { month, flag }) => (flag ? closeMonth : reopenMonth)(context, month),
  setSubmitted: (context, { month, flag }) => (flag ? submitReport : unsubmitReport)(context, month),
  setModules: (context, { modules }) => updateSettings(context, { modules }),
  setKinds: (context, { disabledKinds }) => updateReminderSettings(context, { disabledKinds }),
  setNamesShown: (context, { flag }) => updateReminderSettings(context, { areNamesShown: flag }),
  async setPermission({ device }, { flag }) {
    device.notificationPermission = flag ? 'granted' : 'denied';
    device.appState.emit('active');
  },
  async advanceClock({ device }, { hourCount }) {
    device.currentTime = new Date(device.currentTime.getTime() + hourCount * 3_600_000);
    for (const [identifier, { triggerTimeMs }] of device.scheduledNotifications)
      if (triggerTimeMs <= device.currentTime.getTime()) device.scheduledNotifications.delete(identifier);
    device.appState.emit('active');
  },
};

const editArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS), 'savePerson', 'saveAssignment', 'saveAssignment'),
  id: fc.constantFrom('0', '1', '2'),
  dayOffset: fc.integer({ min: -2, max: 12 }),
  monthOffset: fc.constantFrom(-1, 0),
  time: fc.constantFrom('09:00', '10:00', '10:01', '19:30'),
  reminderMinutes: fc.constantFrom(null, 0, 1, 90, 1440, 10_080),
  flag: fc.constantFrom(true, true, false),
  modules: fc.constantFrom([...MODULE_NAMES], ['activity'], ['congregation']),
  disabledKinds: fc.subarray([...REMINDER_KINDS], { maxLength: 2 }),
  hourCount: fc.integer({ min: 1, max: 300 }),
});

async function applyEdit(context, edit) {
  const members = await listMembers(context);
  const today = getToday(context);
  await EDITS[edit.name](context, {
    ...edit,
    date: addDays(today, edit.dayOffset),
    month: addMonths(getMonthOf(today), edit.monthOffset),
    memberId: members[edit.id % members.length]?.id ?? 'erased',
  }).catch((error) => {
    if (!(error instanceof ValidationError)) throw error;
  });
}

test('after any sequence of edits the scheduled notifications equal the plan', async () => {
  // The edits of one batch overlap the reconciliation that the first of them starts.
  const batchesArbitrary = fc.array(fc.array(editArbitrary, { minLength: 1, maxLength: 3 }), {
    minLength: 12,
    maxLength: 20,
  });
  const scheduledCounts = new Set();
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(0, 0, 64), batchesArbitrary, async (initialCount, batches) => {
      const context = await createTestContext({ currentTime: '2027-01-03T10:00' });
      const memberId = await setUpKeeper(context);
      for (let index = 0; index < initialCount; index++) {
        const input = { id: String(index), date: addDays('2027-01-08', index % 9), time: '10:00', memberId };
        await EDITS.savePerson(context, input);
        await EDITS.saveAssignment(context, { ...input, reminderMinutes: (index % 4) * 1440 });
      }
      const errors = await runWithScheduler(context, async () => {
        for (const batch of batches) {
          for (const edit of batch) await applyEdit(context, edit);
          await waitForScheduler();
          expect(context.device.scheduledNotifications).toEqual(await buildExpectedNotifications(context));
          scheduledCounts.add(context.device.scheduledNotifications.size);
        }
      });
      expect(errors).toEqual([]);
    }),
    { numRuns: 15, examples: [[64, [[]]]] },
  );
  expect(Math.max(...scheduledCounts)).toBe(61);
});

test('after a restore, only future assignments that are not done are scheduled', async () => {
  const { platform, device } = createTestPlatform();
  await platform.notifications.schedule({ identifier: 'visit:replaced', triggerTimeMs: 2e12 });
  const staging = await createStagingDatabase(platform, MIGRATIONS.length);
  const memberId = await setUpKeeper({ database: staging.database, platform, changes: createEmitter() });
  const assignments = [
    { id: 'past', dueAt: '2027-01-07T19:00', done: 0 },
    { id: 'reminderPassed', dueAt: '2027-01-15T10:30', done: 0 },
    { id: 'done', dueAt: '2027-01-21T19:00', done: 1 },
    { id: 'future', dueAt: '2027-01-21T19:00', done: 0 },
  ].map((fields) => ({ ...fields, memberId, title: 'Talk', reminderMinutes: 60 }));
  await insertRows(staging.database, 'assignments', assignments);
  await staging.promote();

  const storage = createStorageController(platform);
  await storage.reopenStorage();
  const schedule = jest.spyOn(platform.notifications, 'schedule');
  expect(await runWithScheduler(storage.getState().context, storage.stop)).toEqual([]);
  const identifiers = [...device.scheduledNotifications.keys()];
  expect(identifiers.filter((identifier) => /^(visit|assignment):/.test(identifier))).toEqual([
    'assignment:future',
  ]);
  for (const [, localDateTime] of schedule.mock.calls) expect(localDateTime >= '2027-01-18T09:00').toBe(true);
});

test('"Delete all data" during a reconciliation leaves no notification', async () => {
  const { platform, device } = createTestPlatform();
  const storage = createStorageController(platform);
  await storage.reopenStorage();
  const { context } = storage.getState();
  await setUpKeeper(context);

  // The second call is still in flight when the deletion starts.
  const { schedule } = platform.notifications;
  jest
    .spyOn(platform.notifications, 'schedule')
    .mockImplementationOnce(schedule)
    .mockImplementationOnce(async (notification) => {
      await new Promise((resolve) => setTimeout(resolve, 200));
      await schedule(notification);
    });
  await runWithScheduler(context, async () => {
    expect(device.scheduledNotifications.size).toBe(1);
    await storage.deleteAllData();
    await platform.notifications.schedule.mock.results[1].value;
    device.appState.emit('active');
    await waitForScheduler();
  });
  await storage.stop();
  expect(platform.notifications.schedule).toHaveBeenCalledTimes(2);
  expect(device.scheduledNotifications.size).toBe(0);
});
