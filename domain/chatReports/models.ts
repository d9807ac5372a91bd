import type { Member, MemberReport } from '@/domain/congregation';
import type { Month } from '@/domain/dates';
import type { Role } from '@/domain/roles';

export const MAX_CHAT_TEXT_LENGTH = 500_000;

export type ChatMember = Pick<Member, 'id' | 'displayName' | 'group' | 'role'>;
export type ChatFigures = Pick<MemberReport, 'participated' | 'studies' | 'hours' | 'creditHours'>;

export interface ChatReport extends ChatFigures {
  /** Shown in the preview, and never stored. */
  sourceText: string;
  /** Null unless the text identifies exactly one member. */
  memberId: string | null;
  /** The members to offer first when `memberId` is null. */
  candidateIds: string[];
  month: Month | null;
  /** The role in `month`, when it differs from the member's. */
  role?: Role;
  /** `uncertain` figures need the keeper's check. `none` means that the text seems to hold no report. */
  confidence: 'certain' | 'uncertain' | 'none';
}
