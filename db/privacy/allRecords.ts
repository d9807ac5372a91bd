import type { Selectable } from 'kysely';

import { selectGoalBadges } from '@/db/badges';
import { goalSettings, selectGoals } from '@/db/goals';
import { sql } from '@/db/kysely';
import { reminderSettingsStore } from '@/db/reminders';
import { reportTemplateStore } from '@/db/reports';
import type { Database, Schema } from '@/db/schema';
import { generalSettings } from '@/db/settings';

export type AllRecords = Awaited<ReturnType<typeof selectAllRecords>>;

/** Reads every record in display order. `transaction` keeps the references between them consistent. */
export async function selectAllRecords(transaction: Database) {
  async function selectRows<Table extends keyof Schema>(
    table: Table,
    ...sortColumns: (keyof Schema[Table] & string)[]
  ) {
    const query = sql<Selectable<Schema[Table]>>`
      select * from ${sql.table(table)} order by ${sql.join(sortColumns.map((column) => sql.ref(column)))}`;
    return (await query.execute(transaction)).rows;
  }

  return {
    entries: await selectRows('activityEntries', 'date', 'createdAt'),
    people: await selectRows('returnVisits', 'searchText'),
    visits: await selectRows('visits', 'date'),
    monthTotals: await selectRows('derivedMonthTotals', 'month'),
    monthRecords: await selectRows('monthRecords', 'month'),
    submittedReports: await selectRows('submittedReports', 'month'),
    roleChanges: await selectRows('roleChanges', 'month'),
    carryOverChanges: await selectRows('carryOverChanges', 'month'),
    highlights: await selectRows('highlights', 'book', 'chapter', 'verse'),
    bookmarks: await selectRows('bookmarks', 'book', 'chapter', 'verse'),
    verseNotes: await selectRows('verseNotes', 'book', 'chapter', 'verse'),
    goals: await selectGoals(transaction),
    awayPeriods: await selectRows('awayPeriods', 'startDate'),
    badges: await selectRows('badges', 'earnedDate'),
    goalBadges: await selectGoalBadges(transaction, '0000-01'),
    territories: await selectRows('territories', 'sortKey'),
    maps: await selectRows('territoryImages', 'territoryId'),
    witnessPoints: await selectRows('witnessPoints', 'sortKey'),
    witnessSlots: await selectRows('witnessSlots', 'weekday', 'startTime'),
    members: await selectRows('members', 'searchText'),
    memberReports: await selectRows('memberReports', 'month'),
    closedMonths: await selectRows('closedMonths', 'month'),
    assignments: await selectRows('assignments', 'dueAt'),
    settings: {
      ...(await generalSettings.read(transaction)),
      ...(await reportTemplateStore.read(transaction)),
      ...(await goalSettings.read(transaction)),
      ...(await reminderSettingsStore.read(transaction)),
    },
  };
}
