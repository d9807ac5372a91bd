import { parseChatReports } from '@/domain/chatReports';
import defaultMembers from '@/tests/fixtures/chatReports/members.json';

const FIELD_NAMES = ['memberId', 'month', 'participated', 'studies', 'hours', 'creditHours'];

/** Returns the reports in `text`, without the entries for messages that hold none. */
export function parseFixtureText(text, members = defaultMembers) {
  return parseChatReports({ text, members, currentDate: '2026-10-08' }).filter(
    ({ confidence }) => confidence !== 'none',
  );
}

/**
 * Returns `exact`; `needsCorrection` when the preview asks something that the message answers, or omits a
 * report; or `wrong` when it names another member, or shows another month or figure as certain.
 */
export function scoreMessage({ text, expected }, members) {
  const reports = parseFixtureText(text, members);
  const listDifferences = (report, index) =>
    FIELD_NAMES.filter((name) => report[name] !== expected[index]?.[name]);
  const isWrong = reports.some((report, index) =>
    listDifferences(report, index).some((name) => {
      if (name === 'memberId')
        return report.memberId !== null && (index < expected.length || report.confidence === 'certain');
      return report.confidence === 'certain' && !(name === 'month' && report.month === null);
    }),
  );
  if (isWrong) return 'wrong';
  const isExact =
    reports.length === expected.length &&
    reports.every(
      (report, index) => report.confidence === 'certain' && listDifferences(report, index).length === 0,
    );
  return isExact ? 'exact' : 'needsCorrection';
}
