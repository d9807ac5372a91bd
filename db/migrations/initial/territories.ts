import { checkDay } from './checks';

export const TERRITORIES_SQL = `
CREATE TABLE territories (
  id TEXT PRIMARY KEY,
  number TEXT NOT NULL CHECK (number <> ''),
  name TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('available', 'checked_out', 'completed')),
  notes TEXT NOT NULL,
  checkedOutAt TEXT ${checkDay('checkedOutAt')},
  checkedInAt TEXT ${checkDay('checkedInAt')},
  lastWorkedAt TEXT ${checkDay('lastWorkedAt')},
  sortKey TEXT NOT NULL,
  searchText TEXT NOT NULL,
  CHECK (checkedInAt >= checkedOutAt),
  CHECK (status <> 'checked_out' OR (checkedOutAt IS NOT NULL AND checkedInAt IS NULL))
) STRICT;
CREATE INDEX territoriesByNumber ON territories (sortKey, searchText);

CREATE TABLE territoryImages (
  imageId TEXT PRIMARY KEY REFERENCES images ON DELETE CASCADE,
  territoryId TEXT NOT NULL REFERENCES territories ON DELETE CASCADE,
  sortOrder INTEGER NOT NULL,
  width INTEGER NOT NULL CHECK (width > 0),
  height INTEGER NOT NULL CHECK (height > 0)
) STRICT, WITHOUT ROWID;
CREATE INDEX territoryImagesByTerritory ON territoryImages (territoryId, sortOrder);`;
