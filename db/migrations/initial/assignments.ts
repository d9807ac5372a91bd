import { checkBoolean, checkLocalDateTime } from './checks';

export const ASSIGNMENTS_SQL = `
CREATE TABLE assignments (
  id TEXT PRIMARY KEY,
  memberId TEXT NOT NULL REFERENCES members ON DELETE CASCADE,
  assistantId TEXT REFERENCES members ON DELETE SET NULL CHECK (assistantId <> memberId),
  title TEXT NOT NULL CHECK (title <> ''),
  dueAt TEXT NOT NULL ${checkLocalDateTime('dueAt')},
  reminderMinutes INTEGER CHECK (reminderMinutes >= 0),
  done INTEGER NOT NULL ${checkBoolean('done')}
) STRICT;
CREATE INDEX assignmentsByStatus ON assignments (done, dueAt);
CREATE INDEX assignmentsByMember ON assignments (memberId, dueAt);
CREATE INDEX assignmentsByAssistant ON assignments (assistantId, dueAt);
CREATE INDEX assignmentsByReminder ON assignments (done, unixepoch(dueAt) - reminderMinutes * 60, id)
  WHERE done = 0;`;
