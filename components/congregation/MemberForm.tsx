import { useMemo } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { ChoiceField, FormScreen, MonthField, TextField, useEditorForm } from '@/components/form';
import { ROLE_OPTIONS } from '@/components/reports/roleOptions';
import { Banner, Choices, useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import {
  describeMember,
  formatGroup,
  type MemberInput,
  memberSchema,
  normalizeGroup,
} from '@/domain/congregation';
import { useAddMembers, useGroups, useMembers, useUpdateMember } from '@/hooks/congregation';
import { normalizeText } from '@/utils/text';

const MAX_GROUP_SUGGESTIONS = 12;

function NamesakeNotice({ control, memberId }: { control: Control<MemberInput>; memberId?: string }) {
  const members = useMembers().data;
  const othersByName = useMemo(
    () =>
      new Map(
        members
          ?.filter(({ id }) => id !== memberId)
          .map((other) => [normalizeText(other.displayName), other]),
      ),
    [members, memberId],
  );
  const namesake = othersByName.get(normalizeText(useWatch({ control, name: 'displayName' })));
  return (
    namesake && <Banner message={t('congregation.editor.namesake', { details: describeMember(namesake) })} />
  );
}

/** Offers the existing groups. Text that is not a whole group name filters them. */
function GroupSuggestions({ control }: { control: Control<MemberInput> }) {
  const {
    field: { value = '', onChange },
  } = useController({ control, name: 'group' });
  const groups = useGroups().data ?? [];
  const term = groups.includes(value) ? '' : normalizeText(value);
  const suggestions = groups.filter((group) => normalizeGroup(group).includes(term));
  if (suggestions.length === 0) return null;
  return (
    <Choices
      layout="chips"
      label={t('congregation.editor.existingGroups')}
      options={suggestions
        .slice(0, MAX_GROUP_SUGGESTIONS)
        .map((group) => ({ value: group, label: formatGroup(group) }))}
      value={value}
      onChange={onChange}
    />
  );
}

export function MemberForm({ memberId, defaultValues }: { memberId?: string; defaultValues: MemberInput }) {
  const addMembers = useAddMembers();
  const updateMember = useUpdateMember();
  const showToast = useShowToast();
  const editor = useEditorForm({
    schema: memberSchema,
    defaultValues,
    async save(input) {
      await (memberId ? updateMember(memberId, input) : addMembers([input]));
      showToast({ message: t('congregation.editor.saved') });
    },
  });
  const { control } = editor;
  return (
    <FormScreen title={t(`congregation.editor.${memberId ? 'editTitle' : 'newTitle'}`)} editor={editor}>
      <TextField
        control={control}
        name="displayName"
        label={t('congregation.fields.displayName')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!memberId}
      />
      <NamesakeNotice control={control} memberId={memberId} />
      <TextField
        control={control}
        name="group"
        label={t('congregation.fields.group')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <GroupSuggestions control={control} />
      <ChoiceField
        control={control}
        name="role"
        label={t('congregation.fields.role')}
        hint={memberId && t('congregation.editor.roleHint')}
        layout="chips"
        options={ROLE_OPTIONS}
      />
      <MonthField
        control={control}
        name="membershipStartMonth"
        label={t('congregation.fields.membershipStartMonth')}
        hint={t('congregation.editor.startHint')}
      />
      {Boolean(defaultValues.membershipEndMonth) && (
        <MonthField
          control={control}
          name="membershipEndMonth"
          label={t('congregation.fields.membershipEndMonth')}
        />
      )}
    </FormScreen>
  );
}
