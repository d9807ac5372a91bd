import { selectLatestAwards } from '@/db/badges';
import { type BadgeAwards, type BadgeOverview, buildBadgeOverview, groupAwards } from '@/domain/badges';
import { getToday, type ServiceContext } from '@/services/context';

import { readActivityHistory } from './activityHistory';

export async function getBadgeOverview(context: ServiceContext): Promise<BadgeOverview> {
  return buildBadgeOverview(await readActivityHistory(context.database, getToday(context)));
}

export async function getLatestBadge({ database }: ServiceContext): Promise<BadgeAwards | null> {
  return groupAwards(await selectLatestAwards(database))[0] ?? null;
}
