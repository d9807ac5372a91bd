import type { Generated } from 'kysely';

import type { SqlBoolean } from '@/db/columns';
import type { Day, Month } from '@/domain/dates';
import type { Role } from '@/domain/roles';

type Counts<Column extends string> = Record<Column, Generated<number>>;
type CommonTotals = Counts<'fieldMinutes' | 'creditMinutes' | 'placements' | 'returnVisits'>;

export interface ReportTables {
  roleChanges: { month: Month; role: Role };
  carryOverChanges: { month: Month; isEnabled: SqlBoolean };
  /** `manual` columns are typed totals. `retained` columns count the visits of erased people. */
  monthRecords: {
    month: Month;
    isMarkedParticipated: Generated<SqlBoolean>;
    comment: Generated<string>;
  } & Counts<
    | `manual${'FieldMinutes' | 'CreditMinutes' | 'Studies' | 'ReturnVisits' | 'Placements' | 'Videos'}`
    | `retained${'Studies' | 'ReturnVisits' | 'VisitCount'}`
  >;
  /** The figures as sent. `submittedDate` is the local day of the first submission. */
  submittedReports: {
    month: Month;
    participated: SqlBoolean;
    comment: string;
    submittedAt: string;
    submittedDate: Day;
  } & Counts<
    'minutes' | 'carriedOutMinutes' | 'creditMinutes' | 'studies' | 'returnVisits' | 'placements' | 'videos'
  >;
  /** One row per day with an entry or a visit. `visitCount` includes "not at home". */
  derivedDayTotals: { date: Day } & CommonTotals & Counts<'entryCount' | 'visitCount'>;
  /** `participationCount` counts visits of any outcome and the "I shared" mark. */
  derivedMonthTotals: { month: Month } & CommonTotals & Counts<'videos' | 'studies' | 'participationCount'>;
}
