import type { Fragment } from './fragments';
import type { Subject } from './mentions';
import type { ChatMessage } from './messages';
import { hasReportData, type Statement } from './statements';

const MAX_NAME_LINE_WORD_COUNT = 4;

/** Consecutive fragments that make up one report. */
export interface Segment {
  fragments: Fragment[];
  subject: Subject | null;
  /** A line such as "September reports" above the list that this segment is in. */
  heading: Statement | null;
  hasData: boolean;
  month: string | undefined;
}

function isNameOnly({ subject, statement }: Fragment): boolean {
  return subject !== null && !hasReportData(statement);
}

/** Splits at empty lines, and before each report in Sheaf's text. */
function splitParagraphs(fragments: Fragment[]): Fragment[][] {
  const paragraphs: Fragment[][] = [];
  fragments.forEach((fragment, index) => {
    const previous = fragments[index - 1];
    const isBoundary =
      !previous || fragment.startLineIndex > previous.endLineIndex || fragment.origin === 'sheaf';
    if (isBoundary) paragraphs.push([fragment]);
    else paragraphs[paragraphs.length - 1].push(fragment);
  });
  return paragraphs;
}

/** Whether the name in `paragraph[index]` closes the report above it, instead of opening the one below. */
function isSignature(paragraph: Fragment[], index: number): boolean {
  const next = paragraph.at(index + 1);
  const isFollowedByData =
    next && !next.subject && (hasReportData(next.statement) || next.statement.months.length > 0);
  const isSignedThroughout = !paragraph[0].subject && isNameOnly(paragraph[paragraph.length - 1]);
  return isNameOnly(paragraph[index]) && (!isFollowedByData || isSignedThroughout);
}

/** Without prefixes, the only signs of the next person's message are an empty line and a month that is named again. */
function startsNextMessage(
  { statement }: Fragment,
  segment: Segment,
  followsEmptyLine: boolean,
  lines: string[],
): boolean {
  if (segment.hasData)
    return (
      followsEmptyLine ||
      (hasReportData(statement) && statement.months.some((month) => month === segment.month))
    );
  // A name may stand alone above its report, but a sentence that mentions somebody is a message of its own.
  const lastLine = lines[segment.fragments[segment.fragments.length - 1].startLineIndex];
  return (
    followsEmptyLine &&
    segment.subject?.position !== 'introduced' &&
    !segment.month &&
    lastLine.split(' ').length > MAX_NAME_LINE_WORD_COUNT
  );
}

export function groupSegments(fragments: Fragment[], { sender, lines }: ChatMessage): Segment[] {
  const segments: Segment[] = [];
  let heading: Statement | null = null;

  for (const paragraph of splitParagraphs(fragments)) {
    for (const [index, fragment] of paragraph.entries()) {
      const { subject, statement, origin } = fragment;
      const [month] = statement.months;
      let segment = segments.at(-1);
      const isSigning = !!segment?.hasData && !segment.subject && isSignature(paragraph, index);

      const isNewMessage =
        origin === 'sheaf' ||
        (sender === null &&
          !!segment &&
          !isSigning &&
          startsNextMessage(fragment, segment, index === 0, lines));
      const isNewSubject = subject !== null && !isSigning && (!!segment?.subject || !!segment?.hasData);
      const isSenderAgain =
        fragment.isFirstPerson &&
        sender !== null &&
        !!segment?.subject &&
        segment.hasData &&
        hasReportData(statement) &&
        /^\W*(me|mine|myself)\b|\band (i|me|myself)\b/i.test(lines[fragment.startLineIndex]);
      const isNewMonth = !!month && !!segment?.hasData && !!segment.month && month !== segment.month;
      if (isNewMessage) heading = null;

      const isListTitle =
        statement.figures.length === 0 &&
        lines[fragment.startLineIndex].endsWith(':') &&
        !!paragraph[index + 1]?.subject;
      if (!subject && !fragment.isFirstPerson && hasReportData(statement) && isListTitle) {
        heading = {
          ...statement,
          months: month ? statement.months : ((heading as Statement | null)?.months ?? []),
        };
        continue;
      }
      if (!segment || isNewMessage || isNewSubject || isSenderAgain || isNewMonth) {
        const isSamePerson =
          !isNewMessage && !isSenderAgain && (hasReportData(statement) || !paragraph[index + 1]?.subject);
        segment = {
          fragments: [],
          subject: (isSamePerson && segment?.subject) || null,
          heading,
          hasData: false,
          month,
        };
        segments.push(segment);
      }
      segment.fragments.push(fragment);
      if (subject)
        segment.subject =
          isSigning && subject.position === 'leading' ? { ...subject, position: 'other' } : subject;
      segment.hasData ||= hasReportData(statement);
      segment.month ??= month;
      if (month && !segment.subject && !segment.hasData) heading = statement;
    }
  }
  return segments;
}
