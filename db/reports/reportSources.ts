import { prepareBatchQuery } from '@/db/batchQuery';
import { sql } from '@/db/kysely';
import { prepareQuery } from '@/db/queries';
import type { Database } from '@/db/schema';
import type { Month } from '@/domain/dates';
import { buildMonthTotals, type MonthReport } from '@/domain/reports';

import { buildTotalsQueries, toMonthCounts } from './totals';

const selectReportRows = prepareBatchQuery<{ month: Month }>()((builder, bind) => ({
  ...buildTotalsQueries(builder, bind('month'), bind('month')),
  carryOverChanges: builder
    .selectFrom('carryOverChanges')
    .select(['month', 'isEnabled as value'])
    .orderBy('month'),
  records: builder
    .selectFrom('monthRecords')
    .select(['comment', 'isMarkedParticipated'])
    .where('month', '=', bind('month')),
  submissions: builder
    .selectFrom('submittedReports')
    .select([
      'participated',
      'minutes',
      'carriedOutMinutes',
      'creditMinutes',
      'studies',
      'returnVisits',
      'placements',
      'videos',
      'comment',
      'submittedDate',
    ])
    .where('month', '=', bind('month')),
}));

type SubmissionRow = Awaited<ReturnType<typeof selectReportRows>>['submissions'][number];

function toSubmission({ submittedDate, ...figures }: SubmissionRow): MonthReport['submission'] {
  return { submittedDate, figures: { ...figures, participated: figures.participated === 1 } };
}

/** Reads, in one statement, everything that the report of `month` needs except the minutes carried in. */
export async function selectReportSources(database: Database, month: Month) {
  const { rows, roleChanges, carryOverChanges, records, submissions } = await selectReportRows(database, {
    month,
  });
  return {
    totals: buildMonthTotals([month], rows.map(toMonthCounts), roleChanges)[0],
    roleChanges,
    carryOverChanges,
    comment: records[0]?.comment ?? '',
    isMarkedParticipated: records[0]?.isMarkedParticipated === 1,
    submission: submissions[0] ? toSubmission(submissions[0]) : null,
  };
}

/** `endMonth` is excluded. */
export const selectFieldMinutesSum = prepareQuery<{ startMonth: Month; endMonth: Month }>()((builder, bind) =>
  builder
    .selectFrom('derivedMonthTotals')
    .select(sql<number>`coalesce(sum(fieldMinutes), 0)`.as('fieldMinutes'))
    .where('month', '>=', bind('startMonth'))
    .where('month', '<', bind('endMonth')),
);
