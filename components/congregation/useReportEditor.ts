import { useMemo } from 'react';
import { Keyboard } from 'react-native';

import { useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import {
  describeCounting,
  type MemberReport,
  type ReportChanges,
  type ReportEntry,
} from '@/domain/congregation';
import { useRemoveReport, useRestoreReport, useUpdateReport } from '@/hooks/congregation';
import { usePlatform } from '@/hooks/core';
import { getErrorMessage } from '@/services/errors';
import { joinDetails } from '@/utils/text';

/** In both functions, null `changes` remove the report. */
export interface ReportEditor {
  /** Saves without feedback, and rejects on failure. */
  saveChanges(entry: ReportEntry, changes: ReportChanges | null): Promise<unknown>;
  /** Saves, then shows the error, or the result under `name` with Undo. */
  saveWithUndo(entry: ReportEntry, changes: ReportChanges | null, name: string): Promise<void>;
}

function describeReport(report: MemberReport | null): string {
  if (!report) return t('congregation.report.removed');
  return joinDetails([
    t(`congregation.report.states.${report.participated ? 'shared' : 'notShared'}`),
    describeCounting({ month: report.month, report }),
  ]);
}

/** Unlike `useActionRunner`, it drops no call while another is saving, so rows can be tapped in quick succession. */
export function useReportEditor(onBeforeSave?: (memberId: string) => void): ReportEditor {
  const { haptics } = usePlatform();
  const showToast = useShowToast();
  const updateReport = useUpdateReport();
  const removeReport = useRemoveReport();
  const restoreReport = useRestoreReport();

  return useMemo(() => {
    async function saveChanges(entry: ReportEntry, changes: ReportChanges | null) {
      onBeforeSave?.(entry.memberId);
      if (!changes) return { report: null, previousReport: await removeReport(entry) };
      // On a record card, an earlier month's role can differ from the member's current one.
      return updateReport(entry, { role: entry.role, ...changes });
    }

    async function saveWithUndo(entry: ReportEntry, changes: ReportChanges | null, name: string) {
      try {
        const { report, previousReport } = await saveChanges(entry, changes);
        haptics.playFeedback('selection');
        showToast({
          message: t('congregation.report.recorded', { name, details: describeReport(report) }),
          undo() {
            // A focused input would go on showing its draft instead of the restored figure.
            Keyboard.dismiss();
            return restoreReport(entry, previousReport);
          },
        });
      } catch (error) {
        showToast({ message: getErrorMessage(error) });
      }
    }

    return { saveChanges, saveWithUndo };
  }, [haptics, onBeforeSave, removeReport, restoreReport, showToast, updateReport]);
}
