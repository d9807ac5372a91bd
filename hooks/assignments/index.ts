import type { AssignmentFilter } from '@/db/assignments';
import type { ConflictCandidate } from '@/domain/assignments';
import { useCurrentDateTime, usePagedServiceQuery, useServiceMutation, useServiceQuery } from '@/hooks/core';
import {
  completeOverdueAssignments,
  countOverdueAssignments,
  deleteAssignment,
  getAssignment,
  getAssignmentSuggestions,
  listAssignableMembers,
  listAssignments,
  listConflicts,
  saveAssignment,
  setAssignmentsDone,
  shareAssignmentSlip,
} from '@/services/assignments';

// Renaming or erasing a member changes assignments too.
const topics = ['assignments', 'members'] as const;

export function useAssignments(filter: AssignmentFilter) {
  return usePagedServiceQuery({
    queryKey: ['assignments', filter],
    topics,
    read: (context, page) => listAssignments(context, filter, page),
  });
}

export function useFirstAssignments(filter: AssignmentFilter, limit: number) {
  return useServiceQuery({
    queryKey: ['firstAssignments', filter, limit],
    topics,
    read: (context) => listAssignments(context, filter, { offset: 0, limit }),
  });
}

export function useAssignment(assignmentId: string) {
  return useServiceQuery({
    queryKey: ['assignment', assignmentId],
    topics,
    read: (context) => getAssignment(context, assignmentId),
  });
}

export function useOverdueAssignmentCount() {
  return useServiceQuery({
    queryKey: ['overdueAssignmentCount', useCurrentDateTime()],
    topics,
    read: countOverdueAssignments,
  });
}

export function useAssignmentConflicts(candidate: ConflictCandidate) {
  return useServiceQuery({
    queryKey: ['assignmentConflicts', candidate],
    topics,
    read: (context) => listConflicts(context, candidate),
  });
}

export function useAssignmentSuggestions() {
  return useServiceQuery({ queryKey: ['assignmentSuggestions'], topics, read: getAssignmentSuggestions });
}

export function useAssignableMembers() {
  return useServiceQuery({ queryKey: ['assignableMembers'], topics, read: listAssignableMembers });
}

export const useSaveAssignment = () => useServiceMutation(saveAssignment);
export const useSetAssignmentsDone = () => useServiceMutation(setAssignmentsDone);
export const useCompleteOverdueAssignments = () => useServiceMutation(completeOverdueAssignments);
export const useDeleteAssignment = () => useServiceMutation(deleteAssignment);
export const useShareAssignmentSlip = () => useServiceMutation(shareAssignmentSlip);
