import { checkBoolean, checkLocalDateTime } from './checks';

export const ASSIGNMENTS_SQL = `
CREATE TABLE assignments (
  id TEXT PRIMARY KEY,
  memberId TEXT NOT NULL REFERENCES members ON DELETE CASCADE,
  assistantId TEXT REFERENCES members ON DELETE SET NULL,
  title TEXT NOT NULL CHECK (title <> ''),
  dueAt TEXT NOT NULL ${checkLocalDateTime('dueAt')},
  reminderMinutes INTEGER CHECK (reminderMinutes >= 0),
  done INTEGER NOT NULL ${checkBoolean('done')}
) STRICT;`;
