import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ListCard, ListRow, QueryView, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';
import type { ReturnVisit } from '@/domain/visits';
import { useToday } from '@/hooks/core';
import { useDueReturnVisits } from '@/hooks/visits';

import { QuickVisitSheet } from './QuickVisitSheet';
import { ReturnVisitRow } from './ReturnVisitRow';

const MAX_ROW_COUNT = 5;

/** Today's visits, then the overdue ones. */
export function DueVisits() {
  const navigation = useNavigation();
  const today = useToday();
  // The extra row tells whether more are due.
  const peopleQuery = useDueReturnVisits(today, MAX_ROW_COUNT + 1);
  const [selectedPerson, setSelectedPerson] = useState<ReturnVisit | null>(null);
  const openList = () => navigation.navigate('ReturnVisits');
  return (
    <>
      <SectionTitle title={t('visits.title')} action={{ label: t('visits.all'), onPress: openList }} />
      <QueryView query={peopleQuery}>
        {(people) => (
          <ListCard>
            {people.slice(0, MAX_ROW_COUNT).map((person) => (
              <ReturnVisitRow key={person.id} person={person} today={today} onRecord={setSelectedPerson} />
            ))}
            {people.length > MAX_ROW_COUNT && (
              <ListRow icon="ellipsis-horizontal" title={t('visits.due.more')} onPress={openList} />
            )}
            <ListRow
              icon="person-add"
              title={t('visits.add')}
              subtitle={people.length === 0 ? t('visits.due.none') : undefined}
              onPress={() => navigation.navigate('NewReturnVisit')}
            />
          </ListCard>
        )}
      </QueryView>
      {selectedPerson && <QuickVisitSheet person={selectedPerson} onClose={() => setSelectedPerson(null)} />}
    </>
  );
}
