import { useNavigation } from '@react-navigation/native';

import type { RouteProps } from '@/app/navigation/screenTypes';
import { FormScreen, TextField, useEditorForm } from '@/components/form';
import { EmptyState, ListCard, ListRow, Screen, useShowToast, VirtualList } from '@/components/ui';
import { t } from '@/constants/text';
import { formatGroup, groupSchema, isArchived } from '@/domain/congregation';
import { useGroups, useMembers, useRenameGroup } from '@/hooks/congregation';

export function GroupsScreen() {
  const navigation = useNavigation();
  const members = useMembers().data ?? [];
  return (
    <Screen title={t('congregation.groups.title')} isScrollable={false}>
      <VirtualList
        query={useGroups()}
        keyExtractor={(group) => group}
        renderItem={({ item: group }) => (
          <ListCard>
            <ListRow
              icon="people"
              title={formatGroup(group)}
              subtitle={t('congregation.groups.memberCount', {
                count: members.filter((member) => member.group === group && !isArchived(member)).length,
              })}
              onPress={() => navigation.navigate('RenameGroup', { group })}
            />
          </ListCard>
        )}
        emptyState={
          <EmptyState
            icon="albums"
            title={t('congregation.groups.empty.title')}
            message={t('congregation.groups.empty.message')}
          />
        }
      />
    </Screen>
  );
}

export function RenameGroupScreen({ route }: RouteProps<'RenameGroup'>) {
  const { group } = route.params;
  const renameGroup = useRenameGroup();
  const showToast = useShowToast();
  const editor = useEditorForm({
    schema: groupSchema,
    defaultValues: { name: group },
    async save(input) {
      await renameGroup(group, input);
      showToast({ message: t('congregation.groups.renamed') });
    },
  });
  return (
    <FormScreen title={t('congregation.groups.rename')} editor={editor}>
      <TextField
        control={editor.control}
        name="name"
        label={t('congregation.groups.name')}
        hint={t('congregation.groups.renameHint')}
        autoCapitalize="words"
        autoFocus
      />
    </FormScreen>
  );
}
