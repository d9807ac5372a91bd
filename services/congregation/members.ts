import { t } from '@/constants/text';
import {
  deleteMemberRow,
  markMemberErased,
  type MemberFilter,
  type MemberWithStatus,
  renameOpenReportsGroup,
  selectClosedMonths,
  selectGroups,
  selectMember,
  selectMemberHistory,
  selectMemberPage,
  selectMembers,
  toMemberRow,
  updateMemberRow,
  upsertMemberReport,
} from '@/db/congregation';
import { insertRows, type Page } from '@/db/queries';
import type { Database } from '@/db/schema';
import {
  type GroupInput,
  groupSchema,
  type Member,
  type MemberInput,
  memberSchema,
  type NewMemberInput,
  normalizeGroup,
  reclassifyCountedMonth,
} from '@/domain/congregation';
import { addMonths, formatMonth, getReportingMonth, type Month } from '@/domain/dates';
import { parseInput, ValidationError } from '@/domain/validation';
import { commitChange, getToday, type ServiceContext } from '@/services/context';

/** Returns a function that maps a group name to its first spelling, so that "north" joins "North". */
function createGroupResolver(groups: string[]): (group: string) => string {
  const groupsByKey = new Map(groups.map((group) => [normalizeGroup(group), group]));
  return (group) => {
    const key = normalizeGroup(group);
    const resolvedGroup = groupsByKey.get(key) ?? group;
    groupsByKey.set(key, resolvedGroup);
    return resolvedGroup;
  };
}

/** Adds all of `inputs` or none, and returns their ids in the same order. */
export async function addMembers(context: ServiceContext, inputs: NewMemberInput[]): Promise<string[]> {
  const reportingMonth = getReportingMonth(getToday(context));
  const members = inputs.map(({ membershipStartMonth = reportingMonth, ...input }) => ({
    ...parseInput(memberSchema, { ...input, membershipStartMonth }),
    id: context.platform.cryptography.createUuid(),
  }));
  await commitChange(context, ['members'], async (transaction) => {
    const resolveGroup = createGroupResolver(await selectGroups(transaction));
    const rows = members.map((member) => toMemberRow({ ...member, group: resolveGroup(member.group) }));
    await insertRows(transaction, 'members', rows);
  });
  return members.map(({ id }) => id);
}

export async function requireMember(database: Database, memberId: string): Promise<Member> {
  const member = await selectMember(database, memberId);
  if (!member) throw new ValidationError('memberId', t('congregation.errors.memberErased'));
  return member;
}

/** Existing reports keep their role and group. Setting `membershipEndMonth` archives the member. */
export function updateMember(
  context: ServiceContext,
  memberId: string,
  changes: Partial<MemberInput>,
): Promise<void> {
  return commitChange(context, ['members', 'memberReports'], async (transaction) => {
    const previous = await requireMember(transaction, memberId);
    const fields = parseInput(memberSchema, { ...previous, ...changes });
    const reports = await selectMemberHistory(transaction, memberId);
    const lastReportMonth = reports.at(-1)?.month;
    if (fields.membershipEndMonth && lastReportMonth && lastReportMonth > fields.membershipEndMonth)
      throw new ValidationError(
        'membershipEndMonth',
        t('congregation.errors.reportAfterEnd', { month: formatMonth(lastReportMonth) }),
      );
    const resolveGroup = createGroupResolver(await selectGroups(transaction));
    const member = { ...fields, id: memberId, group: resolveGroup(fields.group) };
    await updateMemberRow(transaction, member);
    if (reports.length === 0) return;
    const closedMonths = await selectClosedMonths(transaction, reports[0].month);
    for (const report of reports) {
      const countedMonth = reclassifyCountedMonth(report, member, closedMonths);
      if (countedMonth !== report.countedMonth)
        await upsertMemberReport(transaction, { ...report, countedMonth });
    }
  });
}

/** Erases the member with their reports and assignments. Closed summaries keep their totals. */
export function eraseMember(context: ServiceContext, memberId: string): Promise<void> {
  return commitChange(context, ['members', 'memberReports', 'assignments'], async (transaction) => {
    await markMemberErased(transaction, memberId);
    await deleteMemberRow(transaction, memberId);
  });
}

/** Merges the two groups if the new name is in use. Closed months keep the old name. */
export async function renameGroup(context: ServiceContext, group: string, input: GroupInput): Promise<void> {
  const { name } = parseInput(groupSchema, input);
  await commitChange(context, ['members', 'memberReports'], async (transaction) => {
    const otherGroups = (await selectGroups(transaction)).filter((other) => other !== group);
    const newGroup = createGroupResolver(otherGroups)(name);
    for (const member of await selectMembers(transaction))
      if (member.group === group) await updateMemberRow(transaction, { ...member, group: newGroup });
    await renameOpenReportsGroup(transaction, group, newGroup);
  });
}

export function getMember({ database }: ServiceContext, memberId: string): Promise<Member | null> {
  return selectMember(database, memberId);
}

/** Returns every member by name, archived ones included. */
export function listMembers({ database }: ServiceContext): Promise<Member[]> {
  return selectMembers(database);
}

export function listGroups({ database }: ServiceContext): Promise<string[]> {
  return selectGroups(database);
}

/** Returns the last month that is closed or whose deadline has passed. */
export async function getStatusEndMonth(context: ServiceContext): Promise<Month> {
  const reportingMonth = getReportingMonth(getToday(context));
  const closedMonths = await selectClosedMonths(context.database, reportingMonth);
  return [...closedMonths].sort().at(-1) ?? addMonths(reportingMonth, -1);
}

export async function listMembersWithStatus(
  context: ServiceContext,
  filter: MemberFilter,
  page: Page,
): Promise<MemberWithStatus[]> {
  return selectMemberPage(context.database, { ...filter, endMonth: await getStatusEndMonth(context) }, page);
}
