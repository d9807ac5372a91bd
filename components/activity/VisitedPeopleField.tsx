import { useState } from 'react';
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
  onClose,
}: {
  selectedIds: string[];
  onChange(ids: string[]): void;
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
  const { field } = useController({ control, name: 'returnVisitIds' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedIds = field.value ?? [];
  const closePicker = () => setIsPickerOpen(false);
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
          <PeoplePicker selectedIds={selectedIds} onChange={field.onChange} onClose={closePicker} />
        </Overlay>
      )}
    </Field>
  );
}
