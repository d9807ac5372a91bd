import { checkBoolean, checkMonth, checkRole } from './checks';

export const CONGREGATION_SQL = `
CREATE TABLE members (
  id TEXT PRIMARY KEY,
  displayName TEXT NOT NULL CHECK (displayName <> ''),
  "group" TEXT NOT NULL,
  role TEXT NOT NULL ${checkRole('role')},
  membershipStartMonth TEXT NOT NULL ${checkMonth('membershipStartMonth')},
  membershipEndMonth TEXT ${checkMonth('membershipEndMonth')},
  searchText TEXT NOT NULL DEFAULT '',
  sortKey TEXT NOT NULL DEFAULT ''
) STRICT, WITHOUT ROWID;
CREATE INDEX membersByName ON members (searchText);
CREATE INDEX membersByGroup ON members (sortKey, id, membershipStartMonth, membershipEndMonth, displayName, "group", role);

CREATE TABLE memberReports (
  month TEXT NOT NULL ${checkMonth('month')},
  memberId TEXT NOT NULL REFERENCES members ON DELETE CASCADE,
  participated INTEGER NOT NULL ${checkBoolean('participated')},
  studies INTEGER NOT NULL CHECK (studies >= 0),
  hours INTEGER CHECK (hours >= 0),
  creditHours INTEGER CHECK (creditHours >= 0),
  role TEXT NOT NULL ${checkRole('role')},
  "group" TEXT NOT NULL,
  countedMonth TEXT ${checkMonth('countedMonth')},
  receivedAt TEXT NOT NULL,
  PRIMARY KEY (month, memberId)
) STRICT, WITHOUT ROWID;
CREATE INDEX memberReportsByMember ON memberReports (memberId);
CREATE INDEX lateMemberReports ON memberReports (countedMonth) WHERE countedMonth > month;

CREATE TABLE closedMonths (
  month TEXT PRIMARY KEY ${checkMonth('month')},
  summary TEXT NOT NULL CHECK (json_type(summary) = 'object'),
  closedAt TEXT NOT NULL,
  hasCorrections INTEGER NOT NULL DEFAULT 0 ${checkBoolean('hasCorrections')}
) STRICT;`;
