import { t } from '@/constants/text';
import { type Day, getMonthOf, type Month } from '@/domain/dates';
import { ValidationError } from '@/domain/validation';
import { joinDetails } from '@/utils/text';

import { applyFollowUps, type AttributedStatement } from './followUps';
import { listFragments, type ParseContext } from './fragments';
import { createMemberIndex, type NameMatch } from './memberIndex';
import { type ChatMessage, splitMessages } from './messages';
import { type ChatFigures, type ChatMember, type ChatReport, MAX_CHAT_TEXT_LENGTH } from './models';
import { groupSegments, type Segment } from './segments';
import { hasReportData, mergeStatements, type Statement } from './statements';
import type { FigureKind } from './vocabulary';

const MAX_CANDIDATE_COUNT = 5;

function getOnlyMember(match: NameMatch | null): ChatMember | null {
  return match?.members.length === 1 && match.quality !== 'similar' ? match.members[0] : null;
}

/** Returns null unless the text leaves one possibility. `isList` is true for a message with several reports. */
function identifyMember(
  { subject, fragments }: Segment,
  senderMatch: NameMatch | null,
  isList: boolean,
): ChatMember | null {
  const sender = getOnlyMember(senderMatch);
  if (!subject) return sender;
  if (sender && !isList && subject.quality !== 'similar' && subject.members.includes(sender)) return sender;
  const member = getOnlyMember(subject);
  if (!member || member === sender) return member;
  if (subject.quality === 'full' && (!sender || subject.position === 'introduced')) return member;
  if (subject.position === 'introduced' && !sender) return member;

  // What remains may name the addressee: "Tom, I did 10 hours", or "10 hours. Thanks, Tom".
  if (subject.position === 'other' || fragments.some(({ isFirstPerson }) => isFirstPerson)) return null;
  const getSurname = ({ displayName }: ChatMember) => displayName.split(' ').at(-1);
  const isRelative = sender !== null && getSurname(sender) === getSurname(member);
  return !senderMatch ||
    isList ||
    isRelative ||
    subject.quality === 'full' ||
    subject.position === 'introduced'
    ? member
    : null;
}

function resolveFigures({
  figures,
  participationValues,
  months,
  unpairedTerms,
  isUncertain,
}: Statement): ChatFigures & { isUncertain: boolean } {
  const values = new Map(figures);
  const minutes = values.get('minutes');
  const hours = values.get('hours') ?? (minutes === undefined ? undefined : minutes / 60);
  const credit = values.get('credit');
  const studies = values.get('studies') ?? 0;
  const hasActivity = figures.some(([kind, value]) => kind !== 'credit' && value > 0);
  const [participated = true] = participationValues;
  return {
    participated,
    studies: Math.floor(studies),
    hours: hours === undefined ? null : Math.floor(hours),
    creditHours: credit === undefined ? null : Math.floor(credit),
    isUncertain:
      isUncertain ||
      months.length > 1 ||
      !Number.isInteger(studies) ||
      (participationValues.length === 0 && !hasActivity) ||
      participationValues.includes(!participated) ||
      (!participated && Boolean(hours || studies)) ||
      (values.has('hours') && (minutes ?? 0) >= 60) ||
      figures.some(([kind, value]) => /hours|credit|studies/.test(kind) && values.get(kind) !== value) ||
      unpairedTerms.some(
        (term) =>
          typeof term === 'number' || (/hours|credit|studies/.test(term) && !values.has(term as FigureKind)),
      ),
  };
}

function combineSegment({ fragments, heading, subject }: Segment): Statement {
  const statement = mergeStatements(fragments.map((fragment) => fragment.statement));
  statement.isUncertain ||=
    fragments.some(({ hasEmptyAnswer }) => hasEmptyAnswer) &&
    !statement.figures.some(([, value]) => value > 0);
  if (!heading) return statement;
  return {
    ...statement,
    ...(statement.months.length === 0 && {
      months: heading.months,
      isUncertain: statement.isUncertain || heading.isUncertain,
    }),
    ...(subject &&
      statement.participationValues.length === 0 && { participationValues: heading.participationValues }),
  };
}

function getConfidence(
  { origin, subject, statement }: AttributedStatement,
  isUncertain: boolean,
): ChatReport['confidence'] {
  const hasMonth = statement.months.length > 0;
  if (!hasReportData(statement)) {
    const hasNumber = statement.unpairedTerms.some((term) => typeof term === 'number');
    const clueCount = [hasMonth, hasNumber, subject?.members.length].filter(Boolean).length;
    return origin === 'sheaf' || clueCount > 1 ? 'uncertain' : 'none';
  }
  return isUncertain ? 'uncertain' : 'certain';
}

function listStatements(message: ChatMessage, context: ParseContext): AttributedStatement[] {
  const senderMatch = message.sender === null ? null : context.memberIndex.matchName(message.sender);
  const segments = groupSegments(listFragments(message.lines, context), message);
  const isList = new Set(segments.filter(({ hasData }) => hasData).map(({ subject }) => subject)).size > 1;

  // A title such as "Peter and Grace" is no report when the reports of both follow it.
  const reportedMembers = new Set(
    segments.flatMap(({ subject, hasData }) => (hasData && subject?.members) || []),
  );
  const isTitle = ({ subject, hasData, fragments }: Segment) =>
    !hasData &&
    fragments.every(({ origin, statement }) => origin !== 'sheaf' && statement.unpairedTerms.length === 0) &&
    subject?.members.length === 1 &&
    reportedMembers.has(subject.members[0]);

  return segments
    .filter((segment) => !isTitle(segment))
    .map((segment) => {
      const { fragments, subject } = segment;
      return {
        message,
        subject,
        senderMatch,
        member: identifyMember(segment, senderMatch, isList),
        statement: combineSegment(segment),
        origin: fragments[0].origin,
        text: message.lines
          .slice(fragments[0].startLineIndex, fragments[fragments.length - 1].endLineIndex)
          .join('\n'),
      };
    });
}

function toChatReport(attributed: AttributedStatement, currentMonth: Month): ChatReport {
  const { message, subject, senderMatch, member, statement, text } = attributed;
  const { participated, studies, hours, creditHours, isUncertain } = resolveFigures(statement);
  const confidence = getConfidence(attributed, isUncertain);
  const suggestedMembers = [senderMatch, subject].flatMap(
    (match) => match?.members.slice(0, MAX_CANDIDATE_COUNT) ?? [],
  );
  const [month, otherMonth] = statement.months;
  return {
    participated,
    studies,
    hours,
    creditHours,
    sourceText: joinDetails(
      [(confidence === 'none' || message.sender !== member?.displayName) && message.sender, text],
      ': ',
    ),
    memberId: member?.id ?? null,
    candidateIds: [...new Set(suggestedMembers.map(({ id }) => id))].slice(0, MAX_CANDIDATE_COUNT),
    month: month && !otherMonth && month <= currentMonth ? month : null,
    role: statement.isAuxiliary ? 'auxiliary_pioneer' : undefined,
    confidence,
  };
}

/** Returns an entry for each report in `text`, and for each message without one. Throws a ValidationError for text that is empty or too long. */
export function parseChatReports({
  text,
  members,
  currentDate,
}: {
  text: string;
  members: readonly ChatMember[];
  currentDate: Day;
}): ChatReport[] {
  if (text.length > MAX_CHAT_TEXT_LENGTH)
    throw new ValidationError('text', t('chatReports.errors.tooLong', { max: MAX_CHAT_TEXT_LENGTH }));
  const context = { memberIndex: createMemberIndex(members), currentMonth: getMonthOf(currentDate) };
  const reports = applyFollowUps(splitMessages(text).map((message) => listStatements(message, context))).map(
    (attributed) => toChatReport(attributed, context.currentMonth),
  );
  if (reports.length === 0) throw new ValidationError('text', t('chatReports.errors.empty'));
  return reports;
}
