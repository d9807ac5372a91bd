import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { RouteProps } from '@/app/navigation/screenTypes';
import { MemberRow } from '@/components/congregation/MemberRow';
import { Button, Choices, EmptyState, ListCard, Screen, SearchBar, VirtualList } from '@/components/ui';
import { t } from '@/constants/text';
import { useMembersWithStatus } from '@/hooks/congregation';

const CATEGORY_OPTIONS = (['current', 'notRegular', 'archived'] as const).map((value) => ({
  value,
  label: t(`congregation.members.categories.${value}`),
}));

export function MembersScreen({ route }: RouteProps<'Members'>) {
  const navigation = useNavigation();
  const [searchQuery, setSearchQuery] = useState('');
  const [category, setCategory] = useState(route.params.category);
  const emptyKey = searchQuery ? 'congregation.noMatch' : (`congregation.members.empty.${category}` as const);
  return (
    <Screen
      title={t('congregation.members.title')}
      isScrollable={false}
      toolbar={
        <>
          <SearchBar label={t('congregation.search')} value={searchQuery} onChange={setSearchQuery} />
          <Choices
            label={t('congregation.members.filter')}
            options={CATEGORY_OPTIONS}
            value={category}
            onChange={setCategory}
          />
        </>
      }
      footer={
        <Button
          icon="person-add"
          label={t('congregation.members.add')}
          onPress={() => navigation.navigate('NewMember')}
        />
      }
    >
      <VirtualList
        key={category}
        query={useMembersWithStatus({ category, searchQuery })}
        keyExtractor={(member) => member.id}
        renderItem={({ item }) => (
          <ListCard>
            <MemberRow member={item} />
          </ListCard>
        )}
        emptyState={
          <EmptyState icon="people" title={t(`${emptyKey}.title`)} message={t(`${emptyKey}.message`)} />
        }
      />
    </Screen>
  );
}
