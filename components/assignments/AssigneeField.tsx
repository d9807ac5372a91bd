import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { MemberPicker } from '@/components/congregation/MemberPicker';
import { Avatar, Field, IconButton, ListCard, ListRow } from '@/components/ui';
import { t } from '@/constants/text';
import type { AssignmentInput } from '@/domain/assignments';
import { describeMember } from '@/domain/congregation';
import { useMember } from '@/hooks/congregation';

import type { AssigneeOption } from './assigneeOptions';

interface AssigneeFieldProps {
  control: Control<AssignmentInput>;
  name: 'memberId' | 'assistantId';
  label: string;
  members: AssigneeOption[];
  /** The person in the other part, who is not offered. */
  excludedId?: string | null;
}

export function AssigneeField({ control, name, label, members, excludedId }: AssigneeFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const selectedMember = useMember(field.value ?? '').data;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Field label={label} focusRef={field.ref} errorMessage={fieldState.error?.message}>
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
      {isPickerOpen && (
        <MemberPicker
          title={t(`assignments.picker.${name}`)}
          members={members.filter(({ id }) => id !== excludedId)}
          selectedId={field.value}
          onSelect={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
