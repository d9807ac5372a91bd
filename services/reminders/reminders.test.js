import { MODULE_NAMES } from '@/domain/settings';
import { saveAssignment } from '@/services/assignments';
import { addMembers } from '@/services/congregation';
import { DATA_TOPICS } from '@/services/context';
import { completeOnboarding } from '@/services/settings';
import { eraseReturnVisits, saveReturnVisit } from '@/services/visits';
import { createTestContext } from '@/tests/support/testContext';

import {
  getPermissionState,
  getReminderPlan,
  setPermissionBannerDismissed,
  startReminderScheduler,
  updateReminderSettings,
} from '.';

let context, device, notifications, errors, stopScheduler;

/** The Node platform resolves every call in a microtask, so one macrotask drains the scheduler. */
const waitForScheduler = () => new Promise(setImmediate);
const listIdentifiers = () => [...device.scheduledNotifications.keys()];
const countPrompts = () => device.events.filter((name) => name === 'requestNotificationPermission').length;

async function startScheduler() {
  stopScheduler = startReminderScheduler(context, (error) => errors.push(error));
  await waitForScheduler();
}

async function savePerson(nextVisitDate, returnVisitId) {
  const id = await saveReturnVisit(context, { label: 'Ana Reis', nextVisitDate }, returnVisitId);
  await waitForScheduler();
  return id;
}

async function returnToForeground() {
  device.appState.emit('background');
  device.appState.emit('active');
  await waitForScheduler();
}

beforeEach(async () => {
  context = await createTestContext();
  ({ device } = context);
  ({ notifications } = context.platform);
  errors = [];
  await completeOnboarding(context, { mode: 'advanced', modules: [...MODULE_NAMES], role: 'publisher' });
  await updateReminderSettings(context, { disabledKinds: ['report', 'missingReports', 'summary'] });
});

afterEach(() => {
  stopScheduler();
  jest.useRealTimers();
  jest.restoreAllMocks();
  expect(errors).toEqual([]);
});

test('a next visit with only a day is scheduled at 09:00, and clearing the date cancels it', async () => {
  await startScheduler();
  const personId = await savePerson('2027-01-20');
  expect(await notifications.listScheduled()).toEqual([
    {
      identifier: `visit:${personId}`,
      title: 'Return visit',
      body: expect.stringMatching(/^You planned a visit for 0?9:00/),
      triggerTimeMs: new Date('2027-01-20T09:00').getTime(),
    },
  ]);
  await savePerson(null, personId);
  expect(listIdentifiers()).toEqual([]);
});

test('turning names on and off rewrites the scheduled notifications', async () => {
  await startScheduler();
  await savePerson('2027-01-20');
  for (const [areNamesShown, title] of [
    [true, 'Visit Ana Reis'],
    [false, 'Return visit'],
  ]) {
    await updateReminderSettings(context, { areNamesShown });
    await waitForScheduler();
    expect(await notifications.listScheduled()).toMatchObject([{ title }]);
  }
});

test('a write schedules only what changed, and a return to the foreground reschedules everything', async () => {
  await startScheduler();
  await savePerson('2027-01-20');
  const schedule = jest.spyOn(notifications, 'schedule');
  await savePerson('2027-01-21');
  expect(schedule).toHaveBeenCalledTimes(1);
  await returnToForeground();
  expect(schedule).toHaveBeenCalledTimes(3);
});

test('a due notification that the system delays is kept, unless its record is erased or an hour passes', async () => {
  await startScheduler();
  const keptId = await savePerson('2027-01-20');
  const erasedId = await savePerson('2027-01-20');
  const schedule = jest.spyOn(notifications, 'schedule');
  device.currentTime = new Date('2027-01-20T09:10');
  await eraseReturnVisits(context, [erasedId]);
  await returnToForeground();
  expect(listIdentifiers()).toEqual([`visit:${keptId}`]);
  device.currentTime = new Date('2027-01-20T10:01');
  await returnToForeground();
  expect(listIdentifiers()).toEqual([]);
  expect(schedule).not.toHaveBeenCalled();
});

test('a failed call is reported, does not block the others, and is retried on return', async () => {
  await savePerson('2027-01-20');
  const laterId = await savePerson('2027-01-21');
  const error = new Error('Failed to schedule notification');
  jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(error);
  await startScheduler();
  expect(errors.splice(0)).toEqual([error]);
  expect(listIdentifiers()).toEqual([`visit:${laterId}`]);
  await returnToForeground();
  expect(listIdentifiers()).toHaveLength(2);
});

test('a write during a reconciliation is reconciled after it', async () => {
  const personId = await savePerson('2027-01-20');
  const { schedule } = notifications;
  jest.spyOn(notifications, 'schedule').mockImplementationOnce(async (notification) => {
    await savePerson(null, personId);
    await schedule(notification);
  });
  await startScheduler();
  await waitForScheduler();
  expect(notifications.schedule).toHaveBeenCalledTimes(1);
  expect(listIdentifiers()).toEqual([]);
});

test('a change of time zone in the foreground moves the reminders while `Date` keeps the old zone', async () => {
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });
  await startScheduler();
  await savePerson('2027-01-20');
  // As on Hermes, only a new formatter sees the change.
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { timeZone: 'Australia/Eucla', ...options }),
    );
  jest.advanceTimersByTime(60_000);
  await waitForScheduler();
  expect(await notifications.listScheduled()).toMatchObject([
    { triggerTimeMs: Date.parse('2027-01-20T09:00+08:45') },
  ]);
});

describe('the permission', () => {
  beforeEach(() => void (device.notificationPermission = 'undetermined'));

  test('is requested for the first appointment, not at launch or for other writes', async () => {
    await updateReminderSettings(context, { disabledKinds: [] });
    await startScheduler();
    await savePerson(null);
    await returnToForeground();
    const [memberId] = await addMembers(context, [{ displayName: 'Mei Chen' }]);
    await waitForScheduler();
    expect([countPrompts(), listIdentifiers()]).toEqual([0, []]);

    const input = { title: 'Talk', memberId, date: '2027-01-21', time: '19:00', reminderMinutes: 0 };
    const assignmentId = await saveAssignment(context, input);
    await waitForScheduler();
    expect(countPrompts()).toBe(1);
    expect(listIdentifiers()).toEqual(
      expect.arrayContaining([`assignment:${assignmentId}`, 'report:2027-01']),
    );
  });

  // After one refusal Android can still prompt, which its adapter reports as `undetermined`.
  test.each(['denied', 'undetermined'])('is requested once when the prompt leaves it %s', async (result) => {
    device.notificationPromptResult = result;
    await startScheduler();
    await savePerson('2027-01-20');
    await savePerson('2027-01-21');
    expect([countPrompts(), listIdentifiers()]).toEqual([1, []]);
    expect(await getPermissionState(context)).toMatchObject({ permission: 'denied' });
    expect(await getReminderPlan(context)).toHaveLength(2);

    device.notificationPermission = 'granted';
    await returnToForeground();
    expect(listIdentifiers()).toHaveLength(2);
  });

  test('has a banner that stays dismissed until a new appointment is saved', async () => {
    device.notificationPermission = 'denied';
    await startScheduler();
    const personId = await savePerson('2027-01-20');
    await setPermissionBannerDismissed(context, true);
    await savePerson('2027-01-20', personId);
    context.changes.emit(DATA_TOPICS);
    await returnToForeground();
    expect(await getPermissionState(context)).toMatchObject({ isBannerDismissed: true });
    await savePerson('2027-01-27', personId);
    expect(await getPermissionState(context)).toMatchObject({ isBannerDismissed: false });
  });
});
