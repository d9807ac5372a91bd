import { ROLE_OPTIONS } from '@/components/reports/roleOptions';
import { AppText, Choices, Field, ListCard, ListRow, Sheet } from '@/components/ui';
import { t } from '@/constants/text';
import { describeCounting, type ReportChanges, type ReportEntry } from '@/domain/congregation';
import { formatMonth } from '@/domain/dates';
import { isFullTimeRole } from '@/domain/roles';

const PARTICIPATION_OPTIONS = [
  { value: true, label: t('congregation.report.states.shared') },
  { value: false, label: t('congregation.report.states.notShared') },
];

interface ReportOptionsSheetProps {
  entry: ReportEntry;
  title: string;
  /** Receives null to remove the report. */
  onChange(changes: ReportChanges | null): unknown;
  onOpenMember?(memberId: string): void;
  onClose(): void;
}

/** The less common changes to a report. Each takes one tap and closes the sheet. */
export function ReportOptionsSheet({
  entry,
  title,
  onChange,
  onOpenMember,
  onClose,
}: ReportOptionsSheetProps) {
  const { report, role } = entry;
  const month = formatMonth(entry.month);
  const reportLabel = t('congregation.report.title', { month });
  const roleLabel = t('congregation.report.role', { month });
  const countingNote = describeCounting(entry);
  const hasCredit = report !== null && report.creditHours !== null;
  const canHaveCredit = hasCredit || isFullTimeRole(role);

  function applyChanges(changes: ReportChanges | null) {
    onClose();
    onChange(changes);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {countingNote ? <AppText color="secondaryText">{countingNote}</AppText> : null}
      <Field label={reportLabel}>
        <Choices
          layout="chips"
          label={reportLabel}
          options={PARTICIPATION_OPTIONS}
          value={report?.participated}
          onChange={(participated) => applyChanges({ participated })}
        />
      </Field>
      <Field label={roleLabel}>
        <Choices
          layout="chips"
          label={roleLabel}
          options={ROLE_OPTIONS}
          value={role}
          onChange={(newRole) => applyChanges({ role: newRole })}
        />
      </Field>
      {canHaveCredit || report || onOpenMember ? (
        <ListCard>
          {canHaveCredit && (
            <ListRow
              icon="hammer"
              title={t(`congregation.report.${hasCredit ? 'removeCredit' : 'addCredit'}`)}
              onPress={() => applyChanges({ creditHours: hasCredit ? null : 0 })}
            />
          )}
          {onOpenMember && (
            <ListRow
              icon="id-card"
              title={t('congregation.report.openMember')}
              onPress={() => {
                onClose();
                onOpenMember(entry.memberId);
              }}
            />
          )}
          {report && (
            <ListRow
              icon="trash"
              tone="danger"
              title={t('congregation.report.remove')}
              onPress={() => applyChanges(null)}
            />
          )}
        </ListCard>
      ) : null}
    </Sheet>
  );
}
