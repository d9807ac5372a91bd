import { checkBoolean, checkDay, checkMonth } from './checks';

export const GOALS_SQL = `
CREATE TABLE goals (
  id TEXT PRIMARY KEY,
  metric TEXT NOT NULL CHECK (metric IN ('hours', 'studies', 'return_visits', 'placements')),
  period TEXT NOT NULL CHECK (period IN ('month', 'year')),
  target INTEGER NOT NULL CHECK (target > 0),
  startMonth TEXT NOT NULL ${checkMonth('startMonth')},
  firstCountedMonth TEXT ${checkMonth('firstCountedMonth')},
  active INTEGER NOT NULL ${checkBoolean('active')},
  endMonth TEXT ${checkMonth('endMonth')},
  createdAt TEXT NOT NULL,
  CHECK (active OR endMonth IS NOT NULL)
) STRICT;

CREATE TABLE previousGoalTargets (
  goalId TEXT NOT NULL REFERENCES goals ON DELETE CASCADE,
  endMonth TEXT NOT NULL ${checkMonth('endMonth')},
  target INTEGER NOT NULL CHECK (target > 0),
  PRIMARY KEY (goalId, endMonth)
) STRICT, WITHOUT ROWID;

CREATE TABLE awayPeriods (
  id TEXT PRIMARY KEY,
  startDate TEXT NOT NULL ${checkDay('startDate')},
  endDate TEXT NOT NULL ${checkDay('endDate')},
  CHECK (startDate <= endDate)
) STRICT;`;
