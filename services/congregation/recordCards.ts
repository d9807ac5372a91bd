import { selectMember, selectMemberReports, selectMembers } from '@/db/congregation';
import {
  buildRecordCard,
  calculateMemberStatus,
  compareGroups,
  getActivityWindowStart,
  isArchived,
  isOnRoster,
  type MemberStatus,
  type RecordCard,
} from '@/domain/congregation';
import { addMonths, type Month } from '@/domain/dates';
import type { ServiceContext } from '@/services/context';
import { groupItems } from '@/utils/groupItems';

import { getStatusEndMonth } from './members';

/** Selects one member, one group, or everyone when it is empty. */
export interface RecordCardScope {
  memberId?: string;
  group?: string;
}

export interface MemberRecord extends RecordCard {
  /** The member's status today, whichever year the card shows. */
  status: MemberStatus | 'archived';
}

/** Orders by group, then by name. Unless asked for by id, a member with no part in the year is left out. */
export async function listMemberRecords(
  context: ServiceContext,
  { memberId, group }: RecordCardScope,
  yearStartMonth: Month,
): Promise<MemberRecord[]> {
  const { database } = context;
  const loadReports = async (startMonth: Month, endMonth: Month) =>
    groupItems(await selectMemberReports(database, { startMonth, endMonth, memberId }), (report) => [
      report.memberId,
    ]);
  const endMonth = await getStatusEndMonth(context);
  const members = memberId ? [await selectMember(database, memberId)] : await selectMembers(database);
  const yearReports = await loadReports(yearStartMonth, addMonths(yearStartMonth, 11));
  const recentReports = await loadReports(getActivityWindowStart(endMonth), endMonth);
  return members
    .filter((member) => member !== null)
    .filter((member) => group === undefined || member.group === group)
    .sort((left, right) => compareGroups(left.group, right.group))
    .map((member): MemberRecord => ({
      ...buildRecordCard(member, yearReports.get(member.id) ?? [], yearStartMonth),
      status: isArchived(member)
        ? 'archived'
        : calculateMemberStatus({ member, reports: recentReports.get(member.id) ?? [], endMonth }),
    }))
    .filter(
      ({ member, entries }) =>
        memberId || entries.some(({ month, report }) => report || isOnRoster(member, month)),
    );
}

export async function getMemberRecord(
  context: ServiceContext,
  memberId: string,
  yearStartMonth: Month,
): Promise<MemberRecord | null> {
  return (await listMemberRecords(context, { memberId }, yearStartMonth)).at(0) ?? null;
}
