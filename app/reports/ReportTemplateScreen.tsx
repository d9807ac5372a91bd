import { useWatch } from 'react-hook-form';

import { FormScreen, TextField, useEditorForm } from '@/components/form';
import { AppText, Card, Field, ListCard, RecordScreen, SwitchRow } from '@/components/ui';
import { t } from '@/constants/text';
import { getMonthOf } from '@/domain/dates';
import {
  buildReportText,
  REPORT_LINES,
  type ReportFigures,
  type ReportTemplate,
  reportTemplateSchema,
} from '@/domain/reports';
import { useToday } from '@/hooks/core';
import { useReportTemplate, useSaveReportTemplate } from '@/hooks/reports';
import { setMembership } from '@/utils/collections';

const EXAMPLE_FIGURES: ReportFigures = {
  participated: true,
  minutes: 720,
  carriedOutMinutes: 0,
  creditMinutes: 180,
  studies: 2,
  returnVisits: 6,
  placements: 4,
  videos: 1,
  comment: t('reports.template.exampleComment'),
};

function TemplateForm({ template }: { template: ReportTemplate }) {
  const month = getMonthOf(useToday());
  const editor = useEditorForm({
    schema: reportTemplateSchema,
    defaultValues: template,
    save: useSaveReportTemplate(),
  });
  const { reporterName = '', hiddenLines = [] } = useWatch({ control: editor.control });
  return (
    <FormScreen title={t('reports.template.title')} editor={editor}>
      <TextField
        control={editor.control}
        name="reporterName"
        label={t('reports.template.name')}
        hint={t('reports.template.nameHint')}
        autoCapitalize="words"
      />
      <Field label={t('reports.template.lines')} hint={t('reports.template.linesHint')}>
        <ListCard>
          {REPORT_LINES.map((line) => (
            <SwitchRow
              key={line}
              title={t(`reports.lines.${line}`)}
              value={!hiddenLines.includes(line)}
              onChange={(isShown) =>
                editor.setValue('hiddenLines', setMembership(hiddenLines, line, !isShown), {
                  shouldDirty: true,
                })
              }
            />
          ))}
        </ListCard>
      </Field>
      <Field label={t('reports.template.preview')}>
        <Card>
          <AppText>
            {buildReportText(
              { month, role: 'publisher', figures: EXAMPLE_FIGURES, carriedInMinutes: 0 },
              { reporterName, hiddenLines },
            )}
          </AppText>
        </Card>
      </Field>
    </FormScreen>
  );
}

export function ReportTemplateScreen() {
  return (
    <RecordScreen title={t('reports.template.title')} query={useReportTemplate()}>
      {(template) => <TemplateForm template={template} />}
    </RecordScreen>
  );
}
