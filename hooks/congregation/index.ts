import type { Month } from '@/domain/dates';
import { useServiceMutation, useServiceQuery } from '@/hooks/core';
import { addMembers, getMember, listMembers, listMonthReports, recordReports } from '@/services/congregation';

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

export function useMonthReports(month: Month) {
  return useServiceQuery({
    queryKey: ['memberReports', month],
    topics: ['memberReports'],
    read: (context) => listMonthReports(context, month),
  });
}

export const useAddMembers = () => useServiceMutation(addMembers);
export const useRecordReports = () => useServiceMutation(recordReports);
