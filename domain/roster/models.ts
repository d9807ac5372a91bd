import type { Member } from '@/domain/congregation';

export const MAX_ROSTER_FILE_MEGABYTES = 5;
export const MAX_ROSTER_UNPACKED_MEGABYTES = 50;
export const MAX_ROSTER_ROW_COUNT = 5000;
export const BYTES_PER_MEGABYTE = 1024 * 1024;

export type RosterMember = Pick<Member, 'displayName' | 'group' | 'role'>;

/** Cell text by row and column. Empty rows are kept, so that row numbers match the spreadsheet's. */
export type RosterTable = string[][];

export interface RosterValidationError {
  /** Starts at 1. Null when the error concerns the whole input. */
  rowNumber: number | null;
  message: string;
}

export interface ParsedRoster {
  /** The valid rows. They can be imported only when `validationErrors` is empty. */
  members: RosterMember[];
  validationErrors: RosterValidationError[];
}

export function rejectRoster(message: string, rowNumber: number | null = null): ParsedRoster {
  return { members: [], validationErrors: [{ rowNumber, message }] };
}
