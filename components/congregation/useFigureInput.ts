import { useState } from 'react';

import { t } from '@/constants/text';
import { memberReportSchema, type ReportEntry } from '@/domain/congregation';
import { getErrorMessage } from '@/services/errors';

import type { ReportEditor } from './useReportEditor';

type FigureName = 'studies' | 'hours' | 'creditHours';

interface Draft {
  text: string;
  errorMessage?: string;
  /** Set when the input blurs with an error. The draft then lasts only while this is the stored figure. */
  storedText?: string;
}

/** Zero studies and zero credit show as an empty input. Zero hours differ from hours that were not reported. */
function formatFigure(report: ReportEntry['report'], name: FigureName): string {
  return String((name === 'hours' ? report?.hours : report?.[name] || null) ?? '');
}

/**
 * The state of one figure in a row. Each keystroke is saved, because a row can be recycled, or the app
 * suspended, before its input blurs. Invalid text restores the report from before the edit, so that
 * typing 800 does not leave 80 stored.
 */
export function useFigureInput(entry: ReportEntry, name: FigureName, editor: ReportEditor) {
  const [lastDraft, setDraft] = useState<Draft | null>(null);
  // The entry before the first keystroke since the input received focus.
  const [initialEntry, setInitialEntry] = useState<ReportEntry | null>(null);
  const initialReport = (initialEntry ?? entry).report;
  const storedText = formatFigure(entry.report, name);
  const draft = (lastDraft?.storedText ?? storedText) === storedText ? lastDraft : null;

  function saveText(text: string) {
    const errorMessage = memberReportSchema.shape[name].safeParse(text).error?.issues[0].message;
    const shouldRestore = errorMessage !== undefined || text === formatFigure(initialReport, name);
    // Null credit would remove the input that is being typed in.
    const value = name === 'creditHours' ? Number(text) : text;
    const changes = shouldRestore
      ? initialReport && { participated: initialReport.participated, [name]: initialReport[name] }
      : { [name]: value };
    setInitialEntry(initialEntry ?? entry);
    setDraft({ text, errorMessage });
    editor
      .saveChanges(entry, changes)
      .catch((error) =>
        setDraft({ text, errorMessage: getErrorMessage(error, t('common.errors.saveFailed')) }),
      );
  }

  return {
    name,
    errorMessage: draft?.errorMessage,
    inputProps: {
      value: draft?.text ?? formatFigure(entry.report, name),
      hasError: draft?.errorMessage !== undefined,
      onChangeText: saveText,
      onFocus: () => setInitialEntry(null),
      onBlur: () =>
        setDraft((current) =>
          current?.errorMessage ? { storedText: formatFigure(initialReport, name), ...current } : null,
        ),
    },
  };
}
