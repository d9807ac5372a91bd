import { buildRosterCondition } from '@/db/congregation';
import { sql } from '@/db/kysely';
import { prepareQuery } from '@/db/queries';
import type { Database } from '@/db/schema';
import { createSettingStore } from '@/db/settings';
import type { LocalDateTime, Month } from '@/domain/dates';
import {
  listReminderMonths,
  MAX_REMINDER_COUNT,
  type MonthProgress,
  permissionHistorySchema,
  type ReminderRecords,
  reminderSettingsSchema,
} from '@/domain/reminders';

export const reminderSettingsStore = createSettingStore('settings', 'reminders', reminderSettingsSchema);
export const permissionHistoryStore = createSettingStore(
  'deviceSettings',
  'notificationPermission',
  permissionHistorySchema,
);

/** One more than can be scheduled, so that the planner detects an overflow. */
const ROW_LIMIT = MAX_REMINDER_COUNT + 1;

const selectNextVisits = prepareQuery<{ currentDateTime: LocalDateTime }>()((builder, bind) =>
  builder
    .selectFrom('returnVisits')
    .select(['id', 'label', 'addressText', 'nextVisitAt'])
    .where('nextVisitAt', '>', bind('currentDateTime'))
    .orderBy('nextVisitAt')
    .orderBy('id')
    .limit(ROW_LIMIT),
);

const selectNextAssignments = prepareQuery<{ currentDateTime: LocalDateTime }>()((builder, bind) => {
  // This expression and the literal in the `done` condition must match the index assignmentsByReminder.
  const reminderSeconds = sql<number>`unixepoch(dueAt) - reminderMinutes * 60`;
  return builder
    .selectFrom('assignments')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['assignments.id', 'title', 'dueAt', 'reminderMinutes', 'displayName as memberName'])
    .where('done', '=', sql.lit(0))
    .where(reminderSeconds, '>', sql<number>`unixepoch(${bind('currentDateTime')})`)
    .orderBy(reminderSeconds)
    .orderBy('assignments.id')
    .limit(ROW_LIMIT);
});

const selectMonthFlags = prepareQuery<{ month: Month }>()((builder, bind) => {
  const month = bind('month');
  const roster = builder.selectFrom('members').select('id').where(buildRosterCondition(month));
  const missingMembers = roster.where(({ not, exists, selectFrom }) =>
    not(
      exists(
        selectFrom('memberReports')
          .select('month')
          .where('month', '=', month)
          .whereRef('memberId', '=', 'members.id'),
      ),
    ),
  );
  const selectMonth = (table: 'submittedReports' | 'closedMonths') =>
    builder.selectFrom(table).select('month').where('month', '=', month);
  return builder.selectNoFrom(({ exists }) => [
    exists(selectMonth('submittedReports')).as('isSubmitted'),
    exists(selectMonth('closedMonths')).as('isClosed'),
    exists(roster).as('hasMembers'),
    exists(missingMembers).as('hasMissingReports'),
  ]);
});

async function selectMonthProgress(database: Database, month: Month): Promise<MonthProgress> {
  const [flags] = await selectMonthFlags(database, { month });
  return {
    month,
    isSubmitted: Boolean(flags.isSubmitted),
    isClosed: Boolean(flags.isClosed),
    hasMembers: Boolean(flags.hasMembers),
    hasMissingReports: Boolean(flags.hasMissingReports),
  };
}

/** Returns the records that can appear in the plan at `currentDateTime`. Their number is bounded. */
export async function selectReminderRecords(
  database: Database,
  currentDateTime: LocalDateTime,
): Promise<ReminderRecords> {
  const assignments = await selectNextAssignments(database, { currentDateTime });
  return {
    assignments: assignments.map((assignment) => ({ ...assignment, done: false })),
    returnVisits: await selectNextVisits(database, { currentDateTime }),
    months: await Promise.all(
      listReminderMonths(currentDateTime).map((month) => selectMonthProgress(database, month)),
    ),
  };
}
