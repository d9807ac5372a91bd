const checkTime = (column: string) => `CHECK (${column} IS strftime('%H:%M', ${column}))`;

export const WITNESSING_SQL = `
CREATE TABLE witnessPoints (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('place', 'cart')),
  name TEXT NOT NULL CHECK (name <> ''),
  placeText TEXT NOT NULL,
  lat REAL CHECK (lat BETWEEN -90 AND 90),
  lng REAL CHECK (lng BETWEEN -180 AND 180),
  sortKey TEXT NOT NULL,
  searchText TEXT NOT NULL,
  CHECK ((lat IS NULL) = (lng IS NULL))
) STRICT;
CREATE INDEX witnessPointsByName ON witnessPoints (sortKey);

CREATE TABLE witnessSlots (
  witnessPointId TEXT NOT NULL REFERENCES witnessPoints ON DELETE CASCADE,
  slotIndex INTEGER NOT NULL,
  weekday INTEGER NOT NULL CHECK (weekday BETWEEN 1 AND 7),
  startTime TEXT NOT NULL ${checkTime('startTime')},
  endTime TEXT NOT NULL ${checkTime('endTime')},
  assignee TEXT NOT NULL,
  PRIMARY KEY (witnessPointId, slotIndex),
  CHECK (endTime > startTime)
) STRICT, WITHOUT ROWID;`;
