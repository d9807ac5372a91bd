import type { Month } from '@/domain/dates';
import type { Role } from '@/domain/roles';

export interface Member {
  id: string;
  displayName: string;
  group: string;
  role: Role;
  membershipStartMonth: Month;
  /** The last month on the roster, or null. */
  membershipEndMonth: Month | null;
}

export interface MemberReport {
  month: Month;
  memberId: string;
  participated: boolean;
  studies: number;
  hours: number | null;
  creditHours: number | null;
  role: Role;
  group: string;
  /** The month whose summary counts this report. Null for history from before the membership. */
  countedMonth: Month | null;
  receivedAt: string;
}
