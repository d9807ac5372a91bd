import { selectGroups, selectMember, selectMembers, toMemberRow } from '@/db/congregation';
import { insertRows } from '@/db/queries';
import type { Database } from '@/db/schema';
import { type Member, memberSchema, type NewMemberInput } from '@/domain/congregation';
import { getReportingMonth } from '@/domain/dates';
import { parseInput } from '@/domain/validation';
import { commitChange, getToday, type ServiceContext } from '@/services/context';
import { normalizeText } from '@/utils/text';

/** Returns a function that maps a group name to its first spelling, so that "north" joins "North". */
async function createGroupResolver(database: Database): Promise<(group: string) => string> {
  const groupsByKey = new Map((await selectGroups(database)).map((group) => [normalizeText(group), group]));
  return (group) => {
    const key = normalizeText(group);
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
    const resolveGroup = await createGroupResolver(transaction);
    const rows = members.map((member) => toMemberRow({ ...member, group: resolveGroup(member.group) }));
    await insertRows(transaction, 'members', rows);
  });
  return members.map(({ id }) => id);
}

export function getMember({ database }: ServiceContext, memberId: string): Promise<Member | null> {
  return selectMember(database, memberId);
}

/** Returns every member by name, archived ones included. */
export function listMembers({ database }: ServiceContext): Promise<Member[]> {
  return selectMembers(database);
}
