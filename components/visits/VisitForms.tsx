import { useEffect, useEffectEvent } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { ChoiceField, DateTimeField, FormScreen, TextField, useEditorForm } from '@/components/form';
import { AppText } from '@/components/ui';
import { t } from '@/constants/text';
import {
  isAppointmentFulfilled,
  type ReturnVisit,
  toNextVisitFields,
  type Visit,
  VISIT_OUTCOMES,
  type VisitInput,
  visitSchema,
} from '@/domain/visits';
import { useToday } from '@/hooks/core';
import { useDeleteVisit, useSaveVisit } from '@/hooks/visits';

import { NextVisitFields } from './NextVisitFields';

function VisitFields({ control }: { control: Control<VisitInput> }) {
  return (
    <>
      <ChoiceField
        control={control}
        name="outcome"
        label={t('visits.fields.outcome')}
        options={VISIT_OUTCOMES.map((value) => ({ value, label: t(`visits.outcomes.${value}`) }))}
      />
      <DateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('visits.fields.date')}
        maximumDate={useToday()}
      />
      <TextField control={control} name="note" label={t('visits.fields.note')} multiline />
    </>
  );
}

function getRemainingNextVisit({ nextVisitAt }: ReturnVisit, visit: Pick<Visit, 'date' | 'outcome'>) {
  return toNextVisitFields(nextVisitAt && isAppointmentFulfilled(nextVisitAt, visit) ? null : nextVisitAt);
}

export function NewVisitForm({ person }: { person: ReturnVisit }) {
  const saveVisit = useSaveVisit();
  const visit = { date: useToday(), outcome: 'visited', note: '' } as const;
  const editor = useEditorForm({
    schema: visitSchema,
    defaultValues: { ...visit, nextVisit: getRemainingNextVisit(person, visit) },
    save: (input) => saveVisit(person.id, input),
  });

  // Until the user edits it, the next visit shows the appointment that the date and outcome leave open.
  const [date, outcome = visit.outcome] = useWatch({ control: editor.control, name: ['date', 'outcome'] });
  const isNextVisitEdited = Object.values(editor.formState.dirtyFields.nextVisit ?? {}).some(Boolean);
  const resetNextVisit = useEffectEvent(() => {
    if (!isNextVisitEdited)
      editor.resetField('nextVisit', { defaultValue: getRemainingNextVisit(person, { date, outcome }) });
  });
  useEffect(() => resetNextVisit(), [date, outcome]);

  return (
    <FormScreen title={t('visits.record.label')} editor={editor}>
      <AppText variant="heading">{person.label}</AppText>
      <VisitFields control={editor.control} />
      <NextVisitFields
        control={editor.control}
        dateName="nextVisit.nextVisitDate"
        timeName="nextVisit.nextVisitTime"
      />
    </FormScreen>
  );
}

export function EditVisitForm({ visit: { id, returnVisitId, date, outcome, note } }: { visit: Visit }) {
  const saveVisit = useSaveVisit();
  const deleteVisit = useDeleteVisit();
  const editor = useEditorForm({
    schema: visitSchema,
    defaultValues: { date, outcome, note },
    save: (input) => saveVisit(returnVisitId, input, id),
  });
  return (
    <FormScreen
      title={t('visits.visitEditor.editTitle')}
      editor={editor}
      deletion={{
        label: t('visits.visitEditor.delete'),
        title: t('visits.visitEditor.deleteTitle'),
        message: t('visits.visitEditor.deleteMessage'),
        run: () => deleteVisit(id),
      }}
    >
      <VisitFields control={editor.control} />
    </FormScreen>
  );
}
