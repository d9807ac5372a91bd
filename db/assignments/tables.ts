import type { SqlBoolean } from '@/db/columns';
import type { LocalDateTime } from '@/domain/dates';

export interface AssignmentTables {
  assignments: {
    id: string;
    memberId: string;
    assistantId: string | null;
    title: string;
    dueAt: LocalDateTime;
    reminderMinutes: number | null;
    done: SqlBoolean;
  };
}
