import { type CollectionFilter, selectCollectionEntries, selectCollectionProgress } from '@/db/congregation';
import type { Page } from '@/db/queries';
import {
  buildMissingListText,
  type CollectionCounts,
  type CollectionEntry,
  findNextOpenMonth,
} from '@/domain/congregation';
import type { Month } from '@/domain/dates';
import type { ServiceContext } from '@/services/context';

/** SQLite treats a negative LIMIT as no limit. */
const ALL_ROWS: Page = { offset: 0, limit: -1 };

export interface CollectionProgress extends CollectionCounts {
  month: Month;
  /** The month that would count a report recorded now. It differs from `month` when that is closed. */
  nextOpenMonth: Month;
  groups: (CollectionCounts & { group: string })[];
}

export async function getCollectionProgress(
  { database }: ServiceContext,
  month: Month,
): Promise<CollectionProgress> {
  const { groups, closedMonths } = await selectCollectionProgress(database, month);
  return {
    month,
    nextOpenMonth: findNextOpenMonth(month, closedMonths),
    memberCount: groups.reduce((count, group) => count + group.memberCount, 0),
    receivedCount: groups.reduce((count, group) => count + group.receivedCount, 0),
    groups,
  };
}

export function listCollectionEntries(
  { database }: ServiceContext,
  filter: CollectionFilter,
  page: Page,
): Promise<CollectionEntry[]> {
  return selectCollectionEntries(database, filter, page);
}

/** Shares the names without a report for `month`, in `group` or in every group. */
export async function shareMissingList(context: ServiceContext, month: Month, group?: string): Promise<void> {
  const entries = await listCollectionEntries(context, { month, status: 'missing' }, ALL_ROWS);
  const members = entries.filter((entry) => group === undefined || entry.group === group);
  await context.platform.sharing.shareText(buildMissingListText(month, members));
}
