import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { MemberPicker } from '@/components/congregation/MemberPicker';
import { Avatar, Field, IconButton, ListCard, ListRow } from '@/components/ui';
import { t } from '@/constants/text';
import type { AssignableMember, AssignmentInput } from '@/domain/assignments';
import { describeMember } from '@/domain/congregation';
import { type Day, formatDay, getDayOf, type LocalDateTime } from '@/domain/dates';
import { useMember } from '@/hooks/congregation';
import { useToday } from '@/hooks/core';
import { joinDetails } from '@/utils/text';

function describeLatestAssignment(latestDueAt: LocalDateTime | null, today: Day): string {
  if (latestDueAt === null) return t('assignments.picker.noAssignment');
  const date = formatDay(getDayOf(latestDueAt));
  return t(`assignments.picker.${latestDueAt < today ? 'lastAssignment' : 'nextAssignment'}`, { date });
}

interface AssigneeFieldProps {
  control: Control<AssignmentInput>;
  name: 'memberId' | 'assistantId';
  label: string;
  members: AssignableMember[];
  /** The person in the other part, who is not offered. */
  excludedId?: string | null;
}

export function AssigneeField({ control, name, label, members, excludedId }: AssigneeFieldProps) {
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const selectedMember = useMember(field.value ?? '').data;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // The picker is an overlay, so it would cover a screen that a tapped notification opens.
  const isFocused = useIsFocused();
  const options = useMemo(() => {
    if (!isPickerOpen) return [];
    // Formatting a date is slow on Hermes, and most members share theirs with others.
    const descriptions = new Map(
      [...new Set(members.map(({ latestDueAt }) => latestDueAt))].map((dueAt) => [
        dueAt,
        describeLatestAssignment(dueAt, today),
      ]),
    );
    return members
      .filter(({ id }) => id !== excludedId)
      .map((member) => ({
        ...member,
        subtitle: joinDetails([member.group, descriptions.get(member.latestDueAt)], '\n'),
      }));
  }, [isPickerOpen, members, excludedId, today]);

  return (
    <Field label={label} errorMessage={fieldState.error?.message}>
      <ListCard>
        <ListRow
          icon="person-add"
          leading={selectedMember && <Avatar name={selectedMember.displayName} />}
          title={selectedMember?.displayName ?? t(`assignments.picker.${name}`)}
          subtitle={selectedMember ? describeMember(selectedMember) : t(`assignments.picker.${name}Hint`)}
          onPress={() => setIsPickerOpen(true)}
          trailing={
            name === 'assistantId' &&
            field.value !== null && (
              <IconButton
                icon="close-circle"
                label={t('common.clearField', { label })}
                onPress={() => field.onChange(null)}
              />
            )
          }
        />
      </ListCard>
      {isPickerOpen && isFocused && (
        <MemberPicker
          title={t(`assignments.picker.${name}`)}
          members={options}
          selectedId={field.value}
          onSelect={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
