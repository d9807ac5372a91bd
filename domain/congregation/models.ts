import type { Month } from '@/domain/dates';
import type { Role } from '@/domain/roles';

export interface Member {
  id: string;
  displayName: string;
  group: string;
  role: Role;
  membershipStartMonth: Month;
  /** The last month on the roster, or null. */
  membershipEndMonth: Month | null;
  /** The months off the roster between leaving and returning. */
  absentMonths?: Month[];
}

export interface MemberReport {
  month: Month;
  memberId: string;
  participated: boolean;
  studies: number;
  hours: number | null;
  creditHours: number | null;
  role: Role;
  group: string;
  /** The month whose summary counts this report. Null for history from before the membership. */
  countedMonth: Month | null;
  receivedAt: string;
}

export type ReportKey = Pick<MemberReport, 'memberId' | 'month'>;

/** One member's month, as a row of the collection list or of the record card. */
export interface ReportEntry extends ReportKey {
  /** The report's role, or the member's while `report` is null. */
  role: Role;
  report: Pick<MemberReport, 'participated' | 'studies' | 'hours' | 'creditHours' | 'countedMonth'> | null;
}

export interface CollectionEntry extends ReportEntry, Pick<Member, 'displayName' | 'group'> {}

export interface CollectionCounts {
  memberCount: number;
  receivedCount: number;
}
