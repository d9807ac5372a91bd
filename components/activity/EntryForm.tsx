import { useWatch } from 'react-hook-form';

import {
  ChoiceField,
  DateTimeField,
  DurationFields,
  FormScreen,
  StepperField,
  TextField,
  useEditorForm,
} from '@/components/form';
import { Card, useShowToast } from '@/components/ui';
import { MAX_DAILY_MINUTES } from '@/constants/limits';
import { t } from '@/constants/text';
import { ENTRY_KINDS, entrySchema } from '@/domain/activity';
import { type Day, formatMonth, getMonthOf } from '@/domain/dates';
import { isFullTimeRole } from '@/domain/roles';
import { useDeleteEntry, useSaveEntry } from '@/hooks/activity';
import { useToday } from '@/hooks/core';
import { useMonthTotals } from '@/hooks/reports';
import type { EntryDetail } from '@/services/activity';

import { VisitedPeopleField } from './VisitedPeopleField';

interface EntryFormProps {
  entry?: EntryDetail;
  initialDate?: Day;
  timerMinutes?: number;
}

export function EntryForm({ entry, initialDate, timerMinutes }: EntryFormProps) {
  const today = useToday();
  const saveEntry = useSaveEntry();
  const deleteEntry = useDeleteEntry();
  const showToast = useShowToast();
  const totalMinutes = entry?.minutes ?? timerMinutes ?? 0;
  const editor = useEditorForm({
    schema: entrySchema,
    defaultValues: {
      date: entry?.date ?? initialDate ?? today,
      kind: entry?.kind ?? 'field',
      hours: Math.floor(totalMinutes / 60),
      minutes: totalMinutes % 60,
      placements: entry?.placements ?? 0,
      videos: entry?.videos ?? 0,
      note: entry?.note ?? '',
      returnVisitIds: entry?.visits.map((visit) => visit.returnVisitId) ?? [],
    },
    async save(input) {
      await saveEntry(input, { entryId: entry?.id, isFromTimer: timerMinutes !== undefined });
      const month = getMonthOf(input.date);
      showToast({
        message:
          month === getMonthOf(today)
            ? t('activity.editor.saved')
            : t('activity.editor.savedIn', { month: formatMonth(month) }),
      });
    },
  });
  const { control } = editor;
  const role = useMonthTotals(getMonthOf(useWatch({ control, name: 'date' }))).data?.role ?? 'publisher';

  return (
    <FormScreen
      title={t(entry ? 'activity.editor.editTitle' : 'activity.editor.newTitle')}
      editor={editor}
      deletion={
        entry && {
          label: t('activity.editor.delete'),
          title: t('activity.editor.deleteTitle'),
          message: t('activity.editor.deleteMessage'),
          run: () => deleteEntry(entry.id),
        }
      }
    >
      <DateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('activity.editor.date')}
        maximumDate={today}
      />
      {(isFullTimeRole(role) || entry?.kind === 'credit' || editor.formState.dirtyFields.kind) && (
        <ChoiceField
          control={control}
          name="kind"
          label={t('activity.editor.kind')}
          hint={t('activity.editor.creditHint')}
          options={ENTRY_KINDS.map((value) => ({ value, label: t(`activity.kinds.${value}`) }))}
        />
      )}
      <Card>
        <DurationFields control={control} maxHours={MAX_DAILY_MINUTES / 60} />
      </Card>
      <Card>
        <StepperField control={control} name="placements" label={t('activity.editor.placements')} />
        <StepperField control={control} name="videos" label={t('activity.editor.videos')} />
      </Card>
      <VisitedPeopleField control={control} />
      <TextField control={control} name="note" label={t('activity.editor.note')} multiline />
    </FormScreen>
  );
}
