import type { Generated } from 'kysely';

import type { Row, SqlBoolean } from '@/db/columns';
import type { Member, MemberReport } from '@/domain/congregation';
import type { Month } from '@/domain/dates';

export interface CongregationTables {
  members: Omit<Member, 'absentMonths'> & {
    /** A JSON array. */
    absentMonths: Generated<string>;
    /** The normalized name and group, so it also orders by name. */
    searchText: Generated<string>;
    /** Orders by group, then by name. */
    sortKey: Generated<string>;
  };
  memberReports: Row<MemberReport>;
  closedMonths: {
    month: Month;
    /** `SummaryFigures` as JSON. */
    summary: string;
    closedAt: string;
    /** Whether a report that `summary` counts was corrected after `closedAt`. */
    hasCorrections: Generated<SqlBoolean>;
    /** Whether a member whom `summary` counts was erased after `closedAt`. */
    hasErasedMember: Generated<SqlBoolean>;
  };
  derivedRosterCounts: {
    group: string;
    startMonth: Month;
    endMonth: Month;
    absentMonths: string;
    memberCount: number;
  };
  /** Counts the reports of members on the roster in `month`, by their current group. */
  derivedReceivedCounts: { month: Month; group: string; reportCount: number };
}
