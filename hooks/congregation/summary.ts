import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Month } from '@/domain/dates';
import { useServiceContext, useServiceMutation, useServiceQuery } from '@/hooks/core';
import {
  closeMonth,
  getCongregationDashboard,
  getCongregationSummary,
  getFiguresAfterErasure,
  listClosedMonths,
  listLateReports,
  listSummaryTrend,
  reopenMonth,
  shareSummaryText,
} from '@/services/congregation';
import { exportSummary } from '@/services/congregation/documents';

import { useReportingMonth } from './members';
import { CONGREGATION_TOPICS } from './topics';

/** The tab stays mounted under the collection screen. `isEnabled` keeps it from refetching on each keystroke there. */
export function useCongregationDashboard(isEnabled: boolean) {
  const context = useServiceContext();
  const month = useReportingMonth();
  return useQuery({
    queryKey: ['congregationDashboard', month],
    queryFn: () => getCongregationDashboard(context, month),
    meta: { topics: CONGREGATION_TOPICS },
    placeholderData: keepPreviousData,
    enabled: isEnabled,
  });
}

export function useCongregationSummary(month: Month) {
  return useServiceQuery({
    queryKey: ['congregationSummary', month],
    topics: CONGREGATION_TOPICS,
    read: async (context) => ({
      ...(await getCongregationSummary(context, month)),
      lateReports: await listLateReports(context, month),
      trend: await listSummaryTrend(context, month),
    }),
  });
}

export function useClosedMonths(startMonth: Month) {
  return useServiceQuery({
    queryKey: ['closedMonths', startMonth],
    topics: ['closedMonths'],
    read: (context) => listClosedMonths(context, startMonth),
  });
}

export const useCloseMonth = () => useServiceMutation(closeMonth);
export const useGetFiguresAfterErasure = () => useServiceMutation(getFiguresAfterErasure);
export const useReopenMonth = () => useServiceMutation(reopenMonth);
export const useShareSummaryText = () => useServiceMutation(shareSummaryText);
export const useExportSummary = () => useServiceMutation(exportSummary);
