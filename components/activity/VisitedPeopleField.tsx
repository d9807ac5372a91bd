import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import {
  Avatar,
  Button,
  CheckRow,
  EmptyState,
  Field,
  ListCard,
  Overlay,
  Pill,
  Row,
  Screen,
  SearchBar,
  VirtualList,
} from '@/components/ui';
import { t } from '@/constants/text';
import type { EntryInput } from '@/domain/activity';
import { usePlatform } from '@/hooks/core';
import { useReturnVisit, useReturnVisits } from '@/hooks/visits';
import { setMembership } from '@/utils/collections';
import { joinDetails } from '@/utils/text';

function PersonPill({ returnVisitId }: { returnVisitId: string }) {
  const person = useReturnVisit(returnVisitId).data;
  return person && <Pill label={person.label} icon={person.isStudy ? 'book' : 'person'} />;
}

function PeoplePicker({
  selectedIds,
  onChange,
  onAddPerson,
  onClose,
}: {
  selectedIds: string[];
  onChange(ids: string[]): void;
  onAddPerson(initialLabel: string): void;
  onClose(): void;
}) {
  const [searchQuery, setSearchQuery] = useState('');
  return (
    <Screen
      kind="standalone"
      title={t('activity.editor.choosePeople')}
      isScrollable={false}
      toolbar={<SearchBar label={t('visits.search')} value={searchQuery} onChange={setSearchQuery} />}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <VirtualList
        query={useReturnVisits({ searchQuery })}
        header={
          <Button
            variant="secondary"
            icon="person-add"
            label={t('visits.add')}
            onPress={() => onAddPerson(searchQuery)}
          />
        }
        keyExtractor={(person) => person.id}
        renderItem={({ item }) => (
          <ListCard>
            <CheckRow
              leading={<Avatar name={item.label} />}
              title={item.label}
              subtitle={joinDetails([item.isStudy && t('visits.study'), item.addressText])}
              value={selectedIds.includes(item.id)}
              onChange={(isSelected) => onChange(setMembership(selectedIds, item.id, isSelected))}
            />
          </ListCard>
        )}
        emptyState={
          <EmptyState
            icon="people"
            title={t(searchQuery ? 'visits.noMatch.title' : 'visits.empty.title')}
            message={t('activity.editor.noPeople')}
          />
        }
      />
    </Screen>
  );
}

export function VisitedPeopleField({ control }: { control: Control<EntryInput> }) {
  const navigation = useNavigation();
  const { cryptography } = usePlatform();
  const { field } = useController({ control, name: 'returnVisitIds' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedIds = field.value ?? [];
  const closePicker = () => setIsPickerOpen(false);

  // A new person's id is chosen before their form opens, and is selected once it exists in the database.
  const [newPersonId, setNewPersonId] = useState('');
  const savedPersonId = useReturnVisit(newPersonId).data?.id;
  const selectPerson = useEffectEvent((id: string) => field.onChange(setMembership(selectedIds, id, true)));
  useEffect(() => {
    if (savedPersonId) selectPerson(savedPersonId);
  }, [savedPersonId]);

  function openPersonForm(initialLabel: string) {
    const returnVisitId = cryptography.createUuid();
    setNewPersonId(returnVisitId);
    closePicker();
    navigation.navigate('NewReturnVisit', { returnVisitId, initialLabel });
  }

  return (
    <Field label={t('activity.editor.people')} hint={t('activity.editor.peopleHint')}>
      <Row gap="xs" canWrap>
        {selectedIds.map((id) => (
          <PersonPill key={id} returnVisitId={id} />
        ))}
      </Row>
      <Button
        variant="secondary"
        icon="people"
        label={t('activity.editor.choosePeople')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Overlay onDismiss={closePicker}>
          <PeoplePicker
            selectedIds={selectedIds}
            onChange={field.onChange}
            onAddPerson={openPersonForm}
            onClose={closePicker}
          />
        </Overlay>
      )}
    </Field>
  );
}
