import { Avatar, Column, IconBadge, ListCard, ListRow, Pill } from '@/components/ui';
import { t } from '@/constants/text';
import { isQuestion, type ReviewItem } from '@/domain/chatReports';
import { describeCounting } from '@/domain/congregation';
import { formatMonth } from '@/domain/dates';
import { joinDetails } from '@/utils/text';

import { describeFigures } from './describeFigures';
import { type ReviewHandlers, ReviewQuestion } from './ReviewQuestion';
import { SourceQuote } from './SourceQuote';

function listNotes({ status, draft, member, report, storedReport }: ReviewItem): string[] {
  if (!report) return [];
  const notes = [
    status === 'repeated' && t('chatReports.notes.repeated'),
    status === 'ready' && storedReport && t('chatReports.notes.replaces'),
    report.role !== member?.role && t(`common.roles.${report.role}`),
    report.role === 'publisher' && Boolean(draft.hours) && t('chatReports.notes.publisherHours'),
    report.role !== 'publisher' &&
      report.participated &&
      report.hours === null &&
      t('chatReports.notes.missingHours'),
    report.countedMonth === null
      ? t('chatReports.notes.history')
      : describeCounting({ month: report.month, report }),
  ];
  return notes.flatMap((note) => note || []);
}

export function ReviewCard({ item, ...handlers }: ReviewHandlers & { item: ReviewItem }) {
  const { draft, member, report } = item;
  const hasReport = draft.confidence !== 'none';
  return (
    <ListCard>
      <ListRow
        leading={
          hasReport && member ? (
            <Avatar name={member.displayName} />
          ) : (
            <IconBadge
              name={hasReport ? 'person' : 'chatbubble-ellipses'}
              tone={hasReport ? 'warning' : 'accent'}
            />
          )
        }
        title={
          hasReport ? (member?.displayName ?? t('chatReports.unknownMember')) : t('chatReports.noReport')
        }
        subtitle={
          hasReport
            ? joinDetails([
                draft.month && formatMonth(draft.month, 'monthShort'),
                describeFigures(report ?? draft),
              ])
            : undefined
        }
        onPress={handlers.onEdit}
      >
        <Column gap="xs">
          {listNotes(item).map((note) => (
            <Pill key={note} label={note} tone="warning" />
          ))}
          {isQuestion(item) ? (
            <SourceQuote text={draft.sourceText} lineCount={12} />
          ) : (
            <SourceQuote text={joinDetails(draft.sourceText.split('\n'))} lineCount={3} />
          )}
        </Column>
      </ListRow>
      {isQuestion(item) && <ReviewQuestion item={item} {...handlers} />}
    </ListCard>
  );
}
