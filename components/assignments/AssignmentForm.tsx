import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { DateTimeField, FormScreen, TextField, useEditorForm } from '@/components/form';
import { Banner, Choices, ErrorState, useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import { type AssignmentInput, assignmentSchema } from '@/domain/assignments';
import { daySchema } from '@/domain/validation';
import { useAssignableMembers, useSaveAssignment } from '@/hooks/assignments';
import { useToday } from '@/hooks/core';

import { AssigneeField } from './AssigneeField';
import { buildAssigneeOptions } from './assigneeOptions';
import { ConflictWarning } from './ConflictWarning';
import { ReminderOffsetField } from './ReminderOffsetField';

interface AssignmentFormProps {
  assignmentId?: string;
  defaultValues: AssignmentInput;
  recentTitles?: string[];
}

export function AssignmentForm({ assignmentId, defaultValues, recentTitles = [] }: AssignmentFormProps) {
  const saveAssignment = useSaveAssignment();
  const showToast = useShowToast();
  const { data: members, isError, refetch } = useAssignableMembers();
  const today = useToday();
  const memberOptions = useMemo(() => buildAssigneeOptions(members ?? [], today), [members, today]);
  const editor = useEditorForm({
    schema: assignmentSchema,
    defaultValues,
    async save(input) {
      await saveAssignment(input, assignmentId);
      showToast({ message: t('assignments.editor.saved') });
    },
  });
  const { control, setValue } = editor;
  const [title, memberId, assistantId = null, date, time] = useWatch({
    control,
    name: ['title', 'memberId', 'assistantId', 'date', 'time'],
  });
  const dueAt = daySchema.safeParse(date).success ? `${date}T${time}` : null;

  return (
    <FormScreen title={t(`assignments.editor.${assignmentId ? 'editTitle' : 'newTitle'}`)} editor={editor}>
      {members?.length === 0 && memberId === '' && (
        <Banner
          title={t('assignments.picker.noMembers.title')}
          message={t('assignments.picker.noMembers.message')}
        />
      )}
      <TextField control={control} name="title" label={t('assignments.fields.title')} />
      {recentTitles.length > 0 && (
        <Choices
          label={t('assignments.fields.recentTitles')}
          layout="chips"
          options={recentTitles.map((value) => ({ value, label: value }))}
          value={title}
          onChange={(value) => setValue('title', value, { shouldDirty: true })}
        />
      )}
      {isError && <ErrorState onRetry={refetch} />}
      <AssigneeField
        control={control}
        name="memberId"
        label={t('assignments.fields.member')}
        members={memberOptions}
        excludedId={assistantId}
      />
      <AssigneeField
        control={control}
        name="assistantId"
        label={t('assignments.fields.assistant')}
        members={memberOptions}
        excludedId={memberId}
      />
      <DateTimeField control={control} name="date" mode="date" label={t('assignments.fields.date')} />
      <DateTimeField control={control} name="time" mode="time" label={t('assignments.fields.time')} />
      {dueAt !== null && <ConflictWarning candidate={{ id: assignmentId, memberId, assistantId, dueAt }} />}
      <ReminderOffsetField control={control} dueAt={dueAt} />
    </FormScreen>
  );
}
