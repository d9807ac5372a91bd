import { Banner } from '@/components/ui';
import { t } from '@/constants/text';
import type { ConflictCandidate } from '@/domain/assignments';
import { useAssignmentConflicts } from '@/hooks/assignments';

export function ConflictWarning({ candidate }: { candidate: ConflictCandidate }) {
  const conflicts = useAssignmentConflicts(candidate).data ?? [];
  if (conflicts.length === 0) return null;
  return (
    <Banner
      tone="warning"
      title={t('assignments.conflict.title')}
      message={conflicts.map((conflict) => t('assignments.conflict.message', conflict)).join('\n')}
    />
  );
}
