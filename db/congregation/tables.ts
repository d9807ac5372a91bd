import type { Row } from '@/db/columns';
import type { Member, MemberReport } from '@/domain/congregation';
import type { Month } from '@/domain/dates';

export interface CongregationTables {
  members: Member;
  memberReports: Row<MemberReport>;
  closedMonths: { month: Month; summary: string; closedAt: string };
}
