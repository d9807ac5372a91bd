import { checkDay } from './checks';

export const ACTIVITY_SQL = `
CREATE TABLE activityEntries (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL ${checkDay('date')},
  kind TEXT NOT NULL CHECK (kind IN ('field', 'credit')),
  minutes INTEGER NOT NULL CHECK (minutes BETWEEN 1 AND 1440),
  placements INTEGER NOT NULL CHECK (placements >= 0),
  videos INTEGER NOT NULL CHECK (videos >= 0),
  note TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX activityEntriesByDate ON activityEntries (date);`;
