import type { ScreenGetters } from '@/app/navigation/screenTypes';

import { AssignmentDetailScreen } from './AssignmentDetailScreen';
import { AssignmentHistoryScreen } from './AssignmentHistoryScreen';
import { AssignmentsScreen } from './AssignmentsScreen';
import { EditAssignmentScreen, NewAssignmentScreen } from './EditorScreens';

export interface AssignmentsRoutes {
  Assignments: undefined;
  AssignmentHistory: { memberId: string };
  AssignmentDetail: { assignmentId: string };
  NewAssignment: { memberId: string } | undefined;
  EditAssignment: { assignmentId: string };
}

export const assignmentsScreens: ScreenGetters<AssignmentsRoutes> = {
  Assignments: () => AssignmentsScreen,
  AssignmentHistory: () => AssignmentHistoryScreen,
  AssignmentDetail: () => AssignmentDetailScreen,
  NewAssignment: () => NewAssignmentScreen,
  EditAssignment: () => EditAssignmentScreen,
};
