import type { Month } from '@/domain/dates';
import { useServiceMutation, useServiceQuery, useToday } from '@/hooks/core';
import { TOTALS_TOPICS } from '@/services/context';
import {
  getDefaultReportMonth,
  getManualTotals,
  getMonthReport,
  getMonthTotals,
  getReportTemplate,
  listRoleChanges,
  markParticipation,
  saveComment,
  saveManualTotals,
  saveReportTemplate,
  setCarryOver,
  setRole,
  shareReport,
  submitReport,
  unsubmitReport,
} from '@/services/reports';

export function useMonthTotals(month: Month) {
  return useServiceQuery({
    queryKey: ['monthTotals', month],
    topics: TOTALS_TOPICS,
    read: (context) => getMonthTotals(context, month),
  });
}

export function useMonthReport(month: Month) {
  return useServiceQuery({
    queryKey: ['monthReport', month],
    topics: TOTALS_TOPICS,
    read: (context) => getMonthReport(context, month),
  });
}

export function useDefaultReportMonth() {
  return useServiceQuery({
    queryKey: ['defaultReportMonth', useToday()],
    topics: [...TOTALS_TOPICS, 'settings'],
    read: getDefaultReportMonth,
  });
}

export function useManualTotals(month: Month) {
  return useServiceQuery({
    queryKey: ['manualTotals', month],
    topics: ['reports'],
    read: (context) => getManualTotals(context, month),
  });
}

export function useRoleChanges() {
  return useServiceQuery({ queryKey: ['roleChanges'], topics: ['reports'], read: listRoleChanges });
}

export function useReportTemplate() {
  return useServiceQuery({ queryKey: ['reportTemplate'], topics: ['settings'], read: getReportTemplate });
}

export const useMarkParticipation = () => useServiceMutation(markParticipation);
export const useSaveComment = () => useServiceMutation(saveComment);
export const useSaveManualTotals = () => useServiceMutation(saveManualTotals);
export const useSaveReportTemplate = () => useServiceMutation(saveReportTemplate);
export const useSetCarryOver = () => useServiceMutation(setCarryOver);
export const useSetRole = () => useServiceMutation(setRole);
export const useShareReport = () => useServiceMutation(shareReport);
export const useSubmitReport = () => useServiceMutation(submitReport);
export const useUnsubmitReport = () => useServiceMutation(unsubmitReport);
