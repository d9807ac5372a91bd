import type { Updateable } from 'kysely';

import { toSqlBoolean } from '@/db/columns';
import { prepareQuery } from '@/db/queries';
import type { Database } from '@/db/schema';
import { createSettingStore } from '@/db/settings';
import type { Day, Month } from '@/domain/dates';
import { type ReportFigures, reportTemplateSchema } from '@/domain/reports';

import type { ReportTables } from './tables';

export const reportTemplateStore = createSettingStore('settings', 'reportTemplate', reportTemplateSchema);

export const selectMonthRecord = prepareQuery<{ month: Month }>()((builder, bind) =>
  builder.selectFrom('monthRecords').selectAll().where('month', '=', bind('month')),
);

export async function upsertMonthRecord(
  database: Database,
  month: Month,
  changes: Updateable<ReportTables['monthRecords']>,
): Promise<void> {
  await database
    .insertInto('monthRecords')
    .values({ ...changes, month })
    .onConflict((conflict) => conflict.doUpdateSet(changes))
    .execute();
}

/** Updating a submission keeps its first `submittedDate`, so a correction does not make it late. */
export async function upsertSubmission(
  database: Database,
  submission: { month: Month; figures: ReportFigures; submittedAt: string; submittedDate: Day },
): Promise<void> {
  const { month, figures, submittedAt, submittedDate } = submission;
  const fields = { ...figures, participated: toSqlBoolean(figures.participated), submittedAt };
  await database
    .insertInto('submittedReports')
    .values({ ...fields, month, submittedDate })
    .onConflict((conflict) => conflict.doUpdateSet(fields))
    .execute();
}

export async function deleteSubmission(database: Database, month: Month): Promise<void> {
  await database.deleteFrom('submittedReports').where('month', '=', month).execute();
}
