import { insertRows, prepareQuery } from '@/db/queries';
import type { Database } from '@/db/schema';
import type { AwardedBadge, MetGoalPeriod } from '@/domain/badges';
import type { Month } from '@/domain/dates';

import type { BadgeTables } from './tables';

function toGoalBadge({ earnedDate, earnedAt, ...goalPeriod }: BadgeTables['goalBadges']): AwardedBadge {
  return { code: 'goal_met', earnedDate, earnedAt, goalPeriod };
}

/** Returns every awarded badge except `goal_met`. */
export const selectThresholdBadges = prepareQuery()((builder) => builder.selectFrom('badges').selectAll());

const selectGoalBadgeRows = prepareQuery<{ startMonth: Month }>()((builder, bind) =>
  builder.selectFrom('goalBadges').selectAll().where('endMonth', '>=', bind('startMonth')),
);

/** Returns the `goal_met` badges of the periods that end in or after `startMonth`. */
export async function selectGoalBadges(database: Database, startMonth: Month): Promise<AwardedBadge[]> {
  return (await selectGoalBadgeRows(database, { startMonth })).map(toGoalBadge);
}

const selectLatestGoalBadgeRow = prepareQuery()((builder) =>
  builder
    .selectFrom('goalBadges')
    .selectAll()
    .orderBy('earnedAt', 'desc')
    .orderBy('earnedDate', 'desc')
    .limit(1),
);

/** Returns the latest award of each badge. */
export async function selectLatestAwards(database: Database): Promise<AwardedBadge[]> {
  const goalBadges = (await selectLatestGoalBadgeRow(database)).map(toGoalBadge);
  return [...(await selectThresholdBadges(database)), ...goalBadges];
}

export async function insertBadges(database: Database, badges: AwardedBadge[]): Promise<void> {
  const thresholdBadges = badges.filter(({ goalPeriod }) => !goalPeriod);
  const goalBadgeRows = badges.flatMap(({ goalPeriod, earnedDate, earnedAt }) =>
    goalPeriod ? [{ ...goalPeriod, earnedDate, earnedAt }] : [],
  );
  await insertRows(database, 'badges', thresholdBadges);
  await insertRows(database, 'goalBadges', goalBadgeRows);
}

export async function deleteGoalBadge(
  database: Database,
  { endMonth, period, metric }: MetGoalPeriod,
): Promise<void> {
  await database
    .deleteFrom('goalBadges')
    .where((expression) => expression.and({ endMonth, period, metric }))
    .execute();
}
