import type { ActivityEntry } from '@/domain/activity';

export interface ActivityTables {
  activityEntries: ActivityEntry;
}
