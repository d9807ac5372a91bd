import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useController, useForm, useWatch } from 'react-hook-form';

import { MemberPicker } from '@/components/congregation/MemberPicker';
import { ChoiceField, StepperField, TextField } from '@/components/form';
import { useConfirmDiscard } from '@/components/form/useDiscardGuard';
import {
  Avatar,
  Button,
  Column,
  Field,
  FieldError,
  IconButton,
  ListCard,
  ListRow,
  MonthPicker,
  Overlay,
  Row,
  Screen,
} from '@/components/ui';
import { t } from '@/constants/text';
import type { ReportDraft, ReviewItem } from '@/domain/chatReports';
import {
  describeMember,
  MAX_MONTHLY_STUDIES,
  type Member,
  type MemberReportInput,
  memberReportSchema,
} from '@/domain/congregation';
import { getMonthOf, type Month } from '@/domain/dates';
import { ROLES } from '@/domain/roles';
import { useToday } from '@/hooks/core';

import { SourceQuote } from './SourceQuote';

const draftSchema = memberReportSchema.refine(({ memberId }) => memberId !== '', {
  path: ['memberId'],
  error: t('chatReports.errors.memberRequired'),
});

function ReportFields({ control }: { control: Control<MemberReportInput> }) {
  const currentMonth = getMonthOf(useToday());
  const { field: monthField } = useController({ control, name: 'month' });
  const role = useWatch({ control, name: 'role' });
  return (
    <>
      <Field label={t('chatReports.editor.month')}>
        <MonthPicker value={monthField.value} onChange={monthField.onChange} maximumMonth={currentMonth} />
      </Field>
      <ChoiceField
        control={control}
        name="participated"
        label={t('reports.lines.participated')}
        options={[
          { value: true, label: t('common.yes') },
          { value: false, label: t('common.no') },
        ]}
      />
      <StepperField
        control={control}
        name="studies"
        label={t('reports.lines.studies')}
        max={MAX_MONTHLY_STUDIES}
      />
      <ChoiceField
        control={control}
        name="role"
        label={t('chatReports.editor.role')}
        layout="chips"
        options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
      />
      <Row align="flex-start">
        <TextField
          control={control}
          name="hours"
          label={t('reports.lines.hours')}
          hint={role === 'publisher' ? t('chatReports.notes.publisherHours') : undefined}
          inputMode="numeric"
          isFlexible
        />
        <TextField
          control={control}
          name="creditHours"
          label={t('reports.manualTotals.creditHours')}
          inputMode="numeric"
          isFlexible
        />
      </Row>
    </>
  );
}

interface DraftEditorProps {
  item: ReviewItem;
  members: Member[];
  /** The month to start from when the draft has none. */
  month: Month;
  onChange(changes: Partial<ReportDraft>): void;
  onClose(): void;
}

/** A full-screen form for one draft, open while mounted. It is no route, because route params hold no records. */
export function DraftEditor({
  item: { draft, member, storedReport },
  members,
  month,
  onChange,
  onClose,
}: DraftEditorProps) {
  const confirmDiscard = useConfirmDiscard();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { control, formState, handleSubmit, setValue } = useForm<MemberReportInput>({
    resolver: zodResolver(draftSchema, undefined, { raw: true }),
    defaultValues: {
      memberId: member?.id ?? '',
      month: draft.month ?? month,
      participated: draft.participated,
      studies: draft.studies,
      hours: draft.hours,
      creditHours: draft.creditHours,
      role: draft.role ?? storedReport?.role ?? member?.role,
    },
  });
  const { isDirty, dirtyFields } = formState;
  const { field: memberField, fieldState: memberState } = useController({ control, name: 'memberId' });
  const selectedMember = members.find(({ id }) => id === memberField.value);

  function selectMember(memberId: string) {
    memberField.onChange(memberId);
    if (!draft.role && !dirtyFields.role) setValue('role', members.find(({ id }) => id === memberId)?.role);
  }

  function applyChanges(changes: Partial<ReportDraft>) {
    onChange(changes);
    onClose();
  }

  async function cancelEditing() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  const submitForm = handleSubmit((input) =>
    applyChanges({ ...draftSchema.parse(input), confidence: 'certain', isSkipped: false }),
  );

  return (
    <>
      <Overlay onDismiss={cancelEditing}>
        <Column isFlexible aria-hidden={isPickerOpen}>
          <Screen
            kind="standalone"
            title={t('chatReports.editor.title')}
            headerActions={
              <IconButton variant="header" icon="close" label={t('common.close')} onPress={cancelEditing} />
            }
            footer={
              <Row gap="sm" align="stretch">
                <Button
                  variant="secondary"
                  label={t('chatReports.actions.skip')}
                  onPress={() => applyChanges({ isSkipped: true })}
                  isFlexible
                />
                <Button icon="checkmark" label={t('common.done')} onPress={submitForm} isFlexible />
              </Row>
            }
          >
            <SourceQuote text={draft.sourceText} />
            <ListCard>
              <ListRow
                icon="person"
                leading={selectedMember && <Avatar name={selectedMember.displayName} />}
                title={selectedMember?.displayName ?? t('chatReports.actions.chooseMember')}
                subtitle={selectedMember && describeMember(selectedMember)}
                onPress={() => setIsPickerOpen(true)}
              />
            </ListCard>
            <FieldError message={memberState.error?.message} />
            <ReportFields control={control} />
          </Screen>
        </Column>
      </Overlay>
      {isPickerOpen && (
        <MemberPicker
          title={t('chatReports.questions.needsMember')}
          members={members}
          selectedId={memberField.value}
          onSelect={selectMember}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
