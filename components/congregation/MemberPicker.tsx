import { useMemo, useState } from 'react';

import {
  Avatar,
  Button,
  CheckRow,
  EmptyState,
  ListCard,
  Overlay,
  Screen,
  SearchBar,
  VirtualList,
} from '@/components/ui';
import { t } from '@/constants/text';
import { describeMember, type Member, normalizeGroup } from '@/domain/congregation';
import { getSearchTerms, normalizeText } from '@/utils/text';

interface MemberOption extends Pick<Member, 'id' | 'displayName' | 'group' | 'role'> {
  /** Replaces the group and role under the name. */
  subtitle?: string;
}

interface MemberPickerProps {
  title: string;
  /** Listed in the given order. */
  members: readonly MemberOption[];
  selectedId?: string | null;
  onSelect(memberId: string): void;
  /** Called after `onSelect`, and when the user cancels. */
  onClose(): void;
}

// The search state lives below the portal: a controlled input that is updated through it drops keystrokes.
function MemberSearch({ title, members, selectedId, onSelect, onClose }: MemberPickerProps) {
  const [searchQuery, setSearchQuery] = useState('');
  const searchTexts = useMemo(
    () => members.map((member) => `${normalizeText(member.displayName)} ${normalizeGroup(member.group)}`),
    [members],
  );
  const terms = getSearchTerms(searchQuery);
  const matches = members.filter((_, index) => terms.every((term) => searchTexts[index].includes(term)));
  return (
    <Screen
      kind="standalone"
      title={title}
      isScrollable={false}
      toolbar={<SearchBar label={t('congregation.search')} value={searchQuery} onChange={setSearchQuery} />}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onClose} />}
    >
      <VirtualList
        query={{ data: matches, isError: false, refetch: () => {} }}
        keyExtractor={(member) => member.id}
        renderItem={({ item }) => (
          <ListCard>
            <CheckRow
              role="radio"
              leading={<Avatar name={item.displayName} />}
              title={item.displayName}
              subtitle={item.subtitle ?? describeMember(item)}
              value={item.id === selectedId}
              onChange={() => {
                onSelect(item.id);
                onClose();
              }}
            />
          </ListCard>
        )}
        emptyState={
          <EmptyState
            icon="search"
            title={t('congregation.noMatch.title')}
            message={t('congregation.noMatch.message')}
          />
        }
      />
    </Screen>
  );
}

/** A full-screen searchable list for choosing one member, open while mounted. */
export function MemberPicker(props: MemberPickerProps) {
  return (
    <Overlay onDismiss={props.onClose}>
      <MemberSearch {...props} />
    </Overlay>
  );
}
