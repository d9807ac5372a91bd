import type { RouteProps } from '@/app/navigation/screenTypes';
import { FormScreen, TextField, useEditorForm } from '@/components/form';
import { RecordScreen } from '@/components/ui';
import { t } from '@/constants/text';
import { formatMonth } from '@/domain/dates';
import { commentSchema, type MonthReport } from '@/domain/reports';
import { useMonthReport, useSaveComment } from '@/hooks/reports';

function CommentForm({ report: { month, figures } }: { report: MonthReport }) {
  const saveComment = useSaveComment();
  const editor = useEditorForm({
    schema: commentSchema,
    defaultValues: { comment: figures.comment },
    save: (input) => saveComment(month, input),
  });
  return (
    <FormScreen title={formatMonth(month)} editor={editor}>
      <TextField
        control={editor.control}
        name="comment"
        label={t('reports.lines.comment')}
        multiline
        autoFocus
      />
    </FormScreen>
  );
}

export function ReportCommentScreen({ route }: RouteProps<'ReportComment'>) {
  const { month } = route.params;
  return (
    <RecordScreen title={formatMonth(month)} query={useMonthReport(month)}>
      {(report) => <CommentForm report={report} />}
    </RecordScreen>
  );
}
