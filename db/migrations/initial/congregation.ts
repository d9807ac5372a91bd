import { checkBoolean, checkMonth, checkRole } from './checks';

const TABLES_SQL = `
CREATE TABLE members (
  id TEXT PRIMARY KEY,
  displayName TEXT NOT NULL CHECK (displayName <> ''),
  "group" TEXT NOT NULL,
  role TEXT NOT NULL ${checkRole('role')},
  membershipStartMonth TEXT NOT NULL ${checkMonth('membershipStartMonth')},
  membershipEndMonth TEXT ${checkMonth('membershipEndMonth')},
  absentMonths TEXT NOT NULL DEFAULT '[]' CHECK (json_type(absentMonths) = 'array'),
  searchText TEXT NOT NULL DEFAULT '',
  sortKey TEXT NOT NULL DEFAULT ''
) STRICT, WITHOUT ROWID;
CREATE INDEX membersByName ON members (searchText);
CREATE INDEX membersByGroup ON members (sortKey, id, membershipStartMonth, membershipEndMonth, absentMonths, displayName, "group", role);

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
  hasCorrections INTEGER NOT NULL DEFAULT 0 ${checkBoolean('hasCorrections')},
  hasErasedMember INTEGER NOT NULL DEFAULT 0 ${checkBoolean('hasErasedMember')}
) STRICT;`;

function buildRosterAdjustment(row: 'OLD' | 'NEW'): string {
  return `INSERT INTO derivedRosterCounts
    VALUES (${row}."group", ${row}.membershipStartMonth, coalesce(${row}.membershipEndMonth, '9999-12'),
      ${row}.absentMonths, ${row === 'NEW' ? 1 : -1})
    ON CONFLICT DO UPDATE SET memberCount = memberCount + excluded.memberCount;`;
}

/** Adjusts the counts for the member and report pairs that the changed row of `table` belongs to. */
function buildReceivedAdjustment(row: 'OLD' | 'NEW', table: 'members' | 'memberReports'): string {
  const otherTable = table === 'members' ? 'memberReports' : 'members';
  const [member, report] = table === 'members' ? [row, otherTable] : [otherTable, row];
  return `INSERT INTO derivedReceivedCounts
    SELECT ${report}.month, ${member}."group", ${row === 'NEW' ? 1 : -1} FROM ${otherTable}
    WHERE ${report}.memberId = ${member}.id AND ${report}.month
      BETWEEN ${member}.membershipStartMonth AND coalesce(${member}.membershipEndMonth, ${report}.month)
      AND NOT instr(${member}.absentMonths, ${report}.month)
    ON CONFLICT DO UPDATE SET reportCount = reportCount + excluded.reportCount;`;
}

function buildMemberAdjustments(row: 'OLD' | 'NEW'): string {
  return buildRosterAdjustment(row) + buildReceivedAdjustment(row, 'members');
}

// Triggers keep each group's progress current, so reading it does not scan the roster. `membersDelete`
// runs BEFORE the deletion, because the cascade removes the reports once the member can no longer be joined.
// A report's month and member never change, so updates to reports need no trigger.
const PROGRESS_SQL = `
CREATE TABLE derivedRosterCounts (
  "group" TEXT NOT NULL,
  startMonth TEXT NOT NULL,
  endMonth TEXT NOT NULL,
  absentMonths TEXT NOT NULL,
  memberCount INTEGER NOT NULL,
  PRIMARY KEY ("group", startMonth, endMonth, absentMonths)
) STRICT, WITHOUT ROWID;

CREATE TABLE derivedReceivedCounts (
  month TEXT NOT NULL,
  "group" TEXT NOT NULL,
  reportCount INTEGER NOT NULL,
  PRIMARY KEY (month, "group")
) STRICT, WITHOUT ROWID;

CREATE TRIGGER membersInsert AFTER INSERT ON members BEGIN ${buildMemberAdjustments('NEW')} END;
CREATE TRIGGER membersUpdate AFTER UPDATE ON members BEGIN ${buildMemberAdjustments('OLD')} ${buildMemberAdjustments('NEW')} END;
CREATE TRIGGER membersDelete BEFORE DELETE ON members BEGIN ${buildMemberAdjustments('OLD')} END;
CREATE TRIGGER memberReportsInsert AFTER INSERT ON memberReports BEGIN ${buildReceivedAdjustment('NEW', 'memberReports')} END;
CREATE TRIGGER memberReportsDelete AFTER DELETE ON memberReports BEGIN ${buildReceivedAdjustment('OLD', 'memberReports')} END;

CREATE TRIGGER derivedRosterCountsUpdate AFTER UPDATE ON derivedRosterCounts WHEN NEW.memberCount = 0 BEGIN
  DELETE FROM derivedRosterCounts WHERE "group" = NEW."group" AND memberCount = 0;
END;
CREATE TRIGGER derivedReceivedCountsUpdate AFTER UPDATE ON derivedReceivedCounts WHEN NEW.reportCount = 0 BEGIN
  DELETE FROM derivedReceivedCounts WHERE month = NEW.month AND "group" = NEW."group";
END;`;

export const CONGREGATION_SQL = TABLES_SQL + PROGRESS_SQL;
