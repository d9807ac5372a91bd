import { checkDay, checkMonth } from './checks';

const AWARD_COLUMNS = `earnedDate TEXT NOT NULL ${checkDay('earnedDate')}, earnedAt TEXT NOT NULL`;

export const BADGES_SQL = `
CREATE TABLE badges (code TEXT PRIMARY KEY CHECK (code <> 'goal_met'), ${AWARD_COLUMNS}) STRICT, WITHOUT ROWID;

CREATE TABLE goalBadges (
  endMonth TEXT NOT NULL ${checkMonth('endMonth')},
  period TEXT NOT NULL CHECK (period IN ('month', 'year')),
  metric TEXT NOT NULL CHECK (metric IN ('hours', 'studies', 'return_visits', 'placements')),
  startMonth TEXT NOT NULL ${checkMonth('startMonth')},
  targetValue INTEGER NOT NULL CHECK (targetValue > 0),
  goalId TEXT REFERENCES goals ON DELETE SET NULL,
  ${AWARD_COLUMNS},
  PRIMARY KEY (endMonth, period, metric)
) STRICT, WITHOUT ROWID;`;
