import type { MemberFilter } from '@/db/congregation';
import { getReportingMonth, type Month } from '@/domain/dates';
import { usePagedServiceQuery, useServiceMutation, useServiceQuery, useToday } from '@/hooks/core';
import {
  addMembers,
  eraseMember,
  getMember,
  getMemberRecord,
  listGroups,
  listMembers,
  listMembersWithStatus,
  renameGroup,
  updateMember,
} from '@/services/congregation';
import { exportRecordCards } from '@/services/congregation/documents';

import { CONGREGATION_TOPICS } from './topics';

export function useReportingMonth(): Month {
  return getReportingMonth(useToday());
}

/** Every member by name. Filter with `isArchived` or `isOnRoster`. */
export function useMembers() {
  return useServiceQuery({ queryKey: ['members'], topics: ['members'], read: listMembers });
}

export function useMember(memberId: string) {
  return useServiceQuery({
    queryKey: ['member', memberId],
    topics: ['members'],
    read: (context) => getMember(context, memberId),
  });
}

export function useGroups() {
  return useServiceQuery({ queryKey: ['memberGroups'], topics: ['members'], read: listGroups });
}

// A status changes when a deadline passes, so the reporting month is part of these keys.
export function useMembersWithStatus(filter: MemberFilter) {
  return usePagedServiceQuery({
    queryKey: ['membersWithStatus', filter, useReportingMonth()],
    topics: CONGREGATION_TOPICS,
    read: (context, page) => listMembersWithStatus(context, filter, page),
  });
}

export function useMemberRecord(memberId: string, yearStartMonth: Month) {
  return useServiceQuery({
    queryKey: ['memberRecord', memberId, yearStartMonth, useReportingMonth()],
    topics: CONGREGATION_TOPICS,
    read: (context) => getMemberRecord(context, memberId, yearStartMonth),
  });
}

export const useAddMembers = () => useServiceMutation(addMembers);
export const useUpdateMember = () => useServiceMutation(updateMember);
export const useEraseMember = () => useServiceMutation(eraseMember);
export const useRenameGroup = () => useServiceMutation(renameGroup);
export const useExportRecordCards = () => useServiceMutation(exportRecordCards);
