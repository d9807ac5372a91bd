import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { NotificationPermissionBanner } from '@/components/reminders/NotificationPermissionBanner';
import {
  Button,
  Column,
  EmptyState,
  ListCard,
  Screen,
  SearchBar,
  SectionTitle,
  VirtualList,
} from '@/components/ui';
import { QuickVisitSheet } from '@/components/visits/QuickVisitSheet';
import { ReturnVisitRow } from '@/components/visits/ReturnVisitRow';
import { t } from '@/constants/text';
import { formatRelativeDay } from '@/domain/dates';
import { getNextVisitGroup, type ReturnVisit } from '@/domain/visits';
import { useToday } from '@/hooks/core';
import { useReturnVisits } from '@/hooks/visits';

export function ReturnVisitsScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const [searchQuery, setSearchQuery] = useState('');
  const [selectedPerson, setSelectedPerson] = useState<ReturnVisit | null>(null);
  const peopleQuery = useReturnVisits({ searchQuery });
  const emptyKey = searchQuery ? 'noMatch' : 'empty';

  function getGroupTitle({ nextVisitAt }: ReturnVisit): string {
    const group = getNextVisitGroup(nextVisitAt, today);
    return group === 'none' || group === 'overdue'
      ? t(`visits.groups.${group}`)
      : formatRelativeDay(group, today);
  }

  function openPersonForm() {
    // A remaining query could filter the new person out of the list.
    setSearchQuery('');
    navigation.navigate('NewReturnVisit');
  }

  return (
    <Screen
      title={t('visits.title')}
      isScrollable={false}
      toolbar={
        <>
          <SearchBar label={t('visits.search')} value={searchQuery} onChange={setSearchQuery} />
          <NotificationPermissionBanner />
        </>
      }
      footer={<Button icon="person-add" label={t('visits.add')} onPress={openPersonForm} />}
    >
      <VirtualList
        query={peopleQuery}
        keyExtractor={(person) => person.id}
        renderItem={({ item, index }) => {
          const previousPerson = peopleQuery.data?.[index - 1];
          const groupTitle = getGroupTitle(item);
          return (
            <Column gap="sm">
              {(!previousPerson || getGroupTitle(previousPerson) !== groupTitle) && (
                <SectionTitle title={groupTitle} />
              )}
              <ListCard>
                <ReturnVisitRow person={item} today={today} onRecord={setSelectedPerson} />
              </ListCard>
            </Column>
          );
        }}
        emptyState={
          <EmptyState
            icon="people"
            title={t(`visits.${emptyKey}.title`)}
            message={t(`visits.${emptyKey}.message`)}
          />
        }
      />
      {selectedPerson && <QuickVisitSheet person={selectedPerson} onClose={() => setSelectedPerson(null)} />}
    </Screen>
  );
}
