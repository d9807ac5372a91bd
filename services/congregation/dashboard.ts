import {
  countActivePublishers,
  countMembers,
  type MemberWithStatus,
  selectClosedSummaries,
} from '@/db/congregation';
import { addMonths, type Month } from '@/domain/dates';
import type { ServiceContext } from '@/services/context';

import { type CollectionProgress, getCollectionProgress } from './collection';
import { listMembersWithStatus } from './members';

const LISTED_MEMBER_COUNT = 8;

export interface CongregationDashboard {
  progress: CollectionProgress;
  currentMemberCount: number;
  archivedMemberCount: number;
  /** Equals the summary's figure, which is the stored one once the month is closed. */
  activePublisherCount: number;
  /** The month before the reporting month, if it has reports and is still open. */
  overdueMonth: Month | null;
  /** The first irregular and inactive members by name. */
  notRegularMembers: MemberWithStatus[];
}

export async function getCongregationDashboard(
  context: ServiceContext,
  month: Month,
): Promise<CongregationDashboard> {
  const previous = await getCollectionProgress(context, addMonths(month, -1));
  const isOverdue = previous.receivedCount > 0 && previous.nextOpenMonth === previous.month;
  const closed = (await selectClosedSummaries(context.database, [month])).at(0);
  return {
    ...(await countMembers(context.database)),
    progress: await getCollectionProgress(context, month),
    activePublisherCount:
      closed?.figures.activePublisherCount ?? (await countActivePublishers(context.database, month)),
    overdueMonth: isOverdue ? previous.month : null,
    notRegularMembers: await listMembersWithStatus(
      context,
      { category: 'notRegular' },
      { offset: 0, limit: LISTED_MEMBER_COUNT },
    ),
  };
}
