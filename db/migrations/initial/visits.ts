import { checkBoolean, checkDay, checkLocalDateTime } from './checks';

export const VISITS_SQL = `
CREATE TABLE returnVisits (
  id TEXT PRIMARY KEY,
  label TEXT NOT NULL CHECK (label <> ''),
  description TEXT NOT NULL,
  addressText TEXT NOT NULL,
  lat REAL CHECK (lat BETWEEN -90 AND 90),
  lng REAL CHECK (lng BETWEEN -180 AND 180),
  topic TEXT NOT NULL,
  isStudy INTEGER NOT NULL ${checkBoolean('isStudy')},
  nextVisitAt TEXT ${checkLocalDateTime('nextVisitAt')},
  searchText TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX returnVisitsByNextVisit ON returnVisits (nextVisitAt, searchText);

CREATE TABLE visits (
  id TEXT PRIMARY KEY,
  returnVisitId TEXT NOT NULL REFERENCES returnVisits ON DELETE CASCADE,
  date TEXT NOT NULL ${checkDay('date')},
  outcome TEXT NOT NULL CHECK (outcome IN ('visited', 'not_at_home')),
  isStudy INTEGER NOT NULL ${checkBoolean('isStudy')},
  note TEXT NOT NULL,
  entryId TEXT REFERENCES activityEntries ON DELETE SET NULL,
  isEntryOnly INTEGER NOT NULL DEFAULT 0 ${checkBoolean('isEntryOnly')}
) STRICT;
CREATE INDEX visitsByReturnVisit ON visits (returnVisitId, date);
CREATE INDEX visitsByDate ON visits (date);
CREATE INDEX visitsByEntry ON visits (entryId) WHERE entryId IS NOT NULL;`;
