import type { StaleMonthCount } from '@/domain/privacy';
import { useServiceMutation, useServiceQuery, useToday } from '@/hooks/core';
import { DATA_TOPICS } from '@/services/context';
import { eraseStalePeople, listRecordCounts, listStalePeople } from '@/services/privacy';
import { exportRecords } from '@/services/privacy/export';

export function useRecordCounts() {
  return useServiceQuery({ queryKey: ['recordCounts'], topics: DATA_TOPICS, read: listRecordCounts });
}

export function useStalePeople(monthCount: StaleMonthCount) {
  return useServiceQuery({
    queryKey: ['stalePeople', monthCount, useToday()],
    topics: ['returnVisits', 'visits'],
    read: (context) => listStalePeople(context, monthCount),
  });
}

export const useEraseStalePeople = () => useServiceMutation(eraseStalePeople);
export const useExportRecords = () => useServiceMutation(exportRecords);
