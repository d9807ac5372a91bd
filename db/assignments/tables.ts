import type { Row } from '@/db/columns';
import type { Assignment } from '@/domain/assignments';

export interface AssignmentTables {
  assignments: Row<Assignment>;
}
