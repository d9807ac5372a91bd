import { useActionRunner, useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import { useCompleteOverdueAssignments, useSetAssignmentsDone } from '@/hooks/assignments';
import { usePlatform } from '@/hooks/core';

/** Returns actions that mark assignments done and offer Undo. */
export function useCompletionActions() {
  const { haptics } = usePlatform();
  const setAssignmentsDone = useSetAssignmentsDone();
  const completeOverdueAssignments = useCompleteOverdueAssignments();
  const showToast = useShowToast();
  const runAction = useActionRunner();

  function offerUndo(assignmentIds: string[]) {
    haptics.playFeedback('success');
    showToast({
      message: t('assignments.completion.markedDone', { count: assignmentIds.length }),
      undo: () => setAssignmentsDone(assignmentIds, false),
    });
  }

  return {
    markDone: (assignmentId: string) =>
      runAction(async () => {
        await setAssignmentsDone([assignmentId], true);
        offerUndo([assignmentId]);
      }),
    markOverdueDone: () => runAction(async () => offerUndo(await completeOverdueAssignments())),
  };
}
