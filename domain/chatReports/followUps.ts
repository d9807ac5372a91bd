import type { Fragment } from './fragments';
import type { NameMatch } from './memberIndex';
import type { Subject } from './mentions';
import type { ChatMessage } from './messages';
import type { ChatMember } from './models';
import { hasReportData, mergeStatements, type Statement } from './statements';
import { isUnknownWord, listWords } from './tokens';

/** Includes the asterisk of "*54 hours" and "54*", but not the pair that WhatsApp uses for bold text. */
const CORRECTION_MARKER =
  /^[^*]*\*[^*]*$|\b(sorry|correction|actually|meant?|w?h?oops|typo|mistake|wrong|instead|make (that|it)|should (be|have)|not \d)/i;
const WITHDRAWAL_MARKER = /\b(ignore|disregard|scrap|wrong|mistake)\b/i;
/** "And for this month" or "the one before" is about a month that the text does not name. */
const OTHER_MONTH_MARKER = /\b(month|before|previous)\b/i;
/** "Sorry, 1 hour late" corrects no report. */
const OTHER_TOPIC_MARKER = /\b(late|early|ago|away|today|tonight|tomorrow|yesterday)\b/i;
const MAX_TITLE_WORD_COUNT = 2;

/** The part of a message that is about one person and month. */
export interface AttributedStatement {
  message: ChatMessage;
  senderMatch: NameMatch | null;
  subject: Subject | null;
  member: ChatMember | null;
  statement: Statement;
  origin: Fragment['origin'];
  text: string;
}

/** Two statements without a subject are both about the sender, even one who is not identified. */
function isSamePerson(left: AttributedStatement, right: AttributedStatement): boolean {
  return left.member ? left.member === right.member : !left.subject && !right.subject;
}

/** Whether the message only names a month, as in "September report", so that the figures follow in the next one. */
function isTitle({ statement, subject, text }: AttributedStatement): boolean {
  return (
    !subject &&
    statement.months.length === 1 &&
    (/\breport\b/i.test(text) || listWords(text).length <= MAX_TITLE_WORD_COUNT)
  );
}

/** Replaces what `correction` states again, and keeps the rest of `statement`. */
function applyCorrection(statement: Statement, correction: Statement): Statement {
  const correctedKinds = new Set(correction.figures.map(([kind]) => kind));
  const figures = statement.figures.filter(([kind]) => !correctedKinds.has(kind));
  return mergeStatements([{ ...statement, figures }, correction]);
}

/** Returns the statement that `earlier` and `later` make together, or null if `later` stands alone. */
function mergeFollowUp(earlier: AttributedStatement, later: AttributedStatement): Statement | null {
  const { statement, text } = later;
  const isSameDay = earlier.message.senderDayKey === later.message.senderDayKey;
  const isCorrection = CORRECTION_MARKER.test(text);
  const [month] = statement.months;
  const isSameMonth = month === earlier.statement.months[0];
  if (!hasReportData(statement)) {
    // "*54", "Sorry, I meant August" and "Ignore that" change the report in a way that the keeper must settle.
    const hasChange =
      (month && !isSameMonth) || statement.unpairedTerms.some((term) => typeof term === 'number');
    return isSameDay && ((isCorrection && hasChange) || WITHDRAWAL_MARKER.test(text))
      ? { ...earlier.statement, isUncertain: true }
      : null;
  }
  const isFollowUp = month ? isSameMonth && isCorrection : isSameDay && !OTHER_MONTH_MARKER.test(text);
  if (!isFollowUp) return null;
  const merged = isCorrection
    ? applyCorrection(earlier.statement, statement)
    : mergeStatements([earlier.statement, statement]);
  const canBeOtherTopic =
    OTHER_TOPIC_MARKER.test(text) || (!later.subject && listWords(text).some(isUnknownWord));
  return { ...merged, isUncertain: merged.isUncertain || canBeOtherTopic };
}

/**
 * Flattens `statementsByMessage`. A message such as "and 1 study" or "Sorry, 3 studies" is merged into the
 * same sender's latest report, which would otherwise be offered with the figures that the sender replaced.
 */
export function applyFollowUps(statementsByMessage: AttributedStatement[][]): AttributedStatement[] {
  const latestReportsBySender = new Map<string, AttributedStatement[]>();
  return statementsByMessage.flatMap((statements) => {
    const [later] = statements;
    const sender = later?.message.sender;
    if (!sender) return statements;
    if (statements.length === 1 && later.origin === 'typed') {
      const targets = (latestReportsBySender.get(sender) ?? []).flatMap((earlier) => {
        const canBeSamePerson = !later.subject?.members.length || isSamePerson(earlier, later);
        const statement = canBeSamePerson && mergeFollowUp(earlier, later);
        return statement ? [{ earlier, statement }] : [];
      });
      if (targets.length === 1 && isSamePerson(targets[0].earlier, later)) {
        const [{ earlier, statement }] = targets;
        Object.assign(earlier, { statement, text: `${earlier.text}\n${later.text}` });
        return [];
      }
      // The correction does not say whose report it changes, or which month's.
      if (CORRECTION_MARKER.test(later.text) || WITHDRAWAL_MARKER.test(later.text))
        for (const { earlier } of targets) earlier.statement = { ...earlier.statement, isUncertain: true };
    }
    const reports = statements.filter(({ statement }) => hasReportData(statement));
    if (reports.length > 0) latestReportsBySender.set(sender, reports);
    else if (isTitle(later)) latestReportsBySender.set(sender, [later]);
    return statements;
  });
}
