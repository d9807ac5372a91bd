import type { Month } from '@/domain/dates';
import { useServiceMutation, useServiceQuery } from '@/hooks/core';
import { listStoredReports, recordChatReports } from '@/services/chatReports';

export function useStoredReports(months: Month[]) {
  return useServiceQuery({
    queryKey: ['storedReports', months],
    topics: ['memberReports'],
    read: (context) => listStoredReports(context, months),
  });
}

export const useRecordChatReports = () => useServiceMutation(recordChatReports);
