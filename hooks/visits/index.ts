import type { ReturnVisitFilter } from '@/db/visits';
import type { Day } from '@/domain/dates';
import { usePagedServiceQuery, useServiceMutation, useServiceQuery } from '@/hooks/core';
import {
  deleteVisit,
  eraseReturnVisits,
  getReturnVisit,
  getVisit,
  listDayVisits,
  listDueReturnVisits,
  listReturnVisits,
  listVisitHistory,
  saveReturnVisit,
  saveVisit,
  undoVisit,
} from '@/services/visits';

const topics = ['returnVisits', 'visits'] as const;

export function useReturnVisits(filter: ReturnVisitFilter) {
  return usePagedServiceQuery({
    queryKey: ['returnVisits', filter],
    topics,
    read: (context, page) => listReturnVisits(context, filter, page),
  });
}

export function useDueReturnVisits(dueDate: Day, limit: number) {
  return useServiceQuery({
    queryKey: ['dueReturnVisits', dueDate, limit],
    topics,
    read: (context) => listDueReturnVisits(context, dueDate, limit),
  });
}

export function useReturnVisit(returnVisitId: string) {
  return useServiceQuery({
    queryKey: ['returnVisit', returnVisitId],
    topics,
    read: (context) => getReturnVisit(context, returnVisitId),
  });
}

export function useVisitHistory(returnVisitId: string) {
  return usePagedServiceQuery({
    queryKey: ['visitHistory', returnVisitId],
    topics,
    read: (context, page) => listVisitHistory(context, returnVisitId, page),
  });
}

export function useVisit(visitId: string) {
  return useServiceQuery({
    queryKey: ['visit', visitId],
    topics,
    read: (context) => getVisit(context, visitId),
  });
}

export function useDayVisits(date: Day) {
  return useServiceQuery({
    queryKey: ['dayVisits', date],
    topics,
    read: (context) => listDayVisits(context, date),
  });
}

export const useSaveReturnVisit = () => useServiceMutation(saveReturnVisit);
export const useEraseReturnVisits = () => useServiceMutation(eraseReturnVisits);
export const useSaveVisit = () => useServiceMutation(saveVisit);
export const useDeleteVisit = () => useServiceMutation(deleteVisit);
export const useUndoVisit = () => useServiceMutation(undoVisit);
