import { checkBoolean, checkDay, checkMonth, checkRole } from './checks';

const MONTH_KEY = `month TEXT PRIMARY KEY ${checkMonth('month')}`;

function defineCounts(...columns: string[]): string {
  return `${columns.map((column) => `${column} INTEGER NOT NULL DEFAULT 0`).join(', ')}, CHECK (min(${columns.join(', ')}) >= 0)`;
}

export const REPORTS_SQL = `
CREATE TABLE roleChanges (${MONTH_KEY}, role TEXT NOT NULL ${checkRole('role')}) STRICT, WITHOUT ROWID;

CREATE TABLE carryOverChanges (
  ${MONTH_KEY},
  isEnabled INTEGER NOT NULL ${checkBoolean('isEnabled')}
) STRICT, WITHOUT ROWID;

CREATE TABLE monthRecords (
  ${MONTH_KEY},
  isMarkedParticipated INTEGER NOT NULL DEFAULT 0 ${checkBoolean('isMarkedParticipated')},
  comment TEXT NOT NULL DEFAULT '',
  ${defineCounts('manualFieldMinutes', 'manualCreditMinutes', 'manualStudies', 'manualReturnVisits', 'manualPlacements', 'manualVideos', 'retainedStudies', 'retainedReturnVisits', 'retainedVisitCount')}
) STRICT, WITHOUT ROWID;

CREATE TABLE submittedReports (
  ${MONTH_KEY},
  participated INTEGER NOT NULL ${checkBoolean('participated')},
  comment TEXT NOT NULL,
  submittedAt TEXT NOT NULL,
  submittedDate TEXT NOT NULL ${checkDay('submittedDate')},
  ${defineCounts('minutes', 'carriedOutMinutes', 'creditMinutes', 'studies', 'returnVisits', 'placements', 'videos')}
) STRICT, WITHOUT ROWID;`;
