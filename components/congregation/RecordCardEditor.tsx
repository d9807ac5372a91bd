import { AppText, ListCard } from '@/components/ui';
import { t } from '@/constants/text';
import { isOnRoster, type RecordCard } from '@/domain/congregation';
import { formatMonth, getMonthOf, getReportingMonth } from '@/domain/dates';
import { useToday } from '@/hooks/core';

import { ReportRow } from './ReportRow';
import { useReportEditor } from './useReportEditor';

/** Edits the months that have started, including history from before the membership. */
export function RecordCardEditor({ card: { member, entries } }: { card: RecordCard }) {
  const editor = useReportEditor();
  const today = useToday();
  const editableEntries = entries.filter(
    ({ month }) => month <= getMonthOf(today) && month <= (member.membershipEndMonth ?? month),
  );
  return (
    <>
      <AppText variant="caption" color="secondaryText">
        {t('congregation.card.editHint', { month: formatMonth(member.membershipStartMonth) })}
      </AppText>
      <ListCard>
        {editableEntries.map((entry) => (
          <ReportRow
            key={entry.month}
            entry={entry}
            title={formatMonth(entry.month, 'monthName')}
            editor={editor}
            isExpected={isOnRoster(member, entry.month) && entry.month <= getReportingMonth(today)}
          />
        ))}
      </ListCard>
    </>
  );
}
