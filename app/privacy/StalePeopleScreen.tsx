import { useState } from 'react';

import { ErasePeopleButton } from '@/components/privacy/ErasePeopleButton';
import { StalePersonRow } from '@/components/privacy/StalePersonRow';
import { AppText, Choices, Column, EmptyState, Screen, SectionTitle, VirtualList } from '@/components/ui';
import { t } from '@/constants/text';
import { formatDay } from '@/domain/dates';
import { getRecentStartDate, STALE_MONTH_COUNTS, type StaleMonthCount } from '@/domain/privacy';
import { useToday } from '@/hooks/core';
import { useStalePeople } from '@/hooks/privacy';
import { setMembership } from '@/utils/collections';

export function StalePeopleScreen() {
  const today = useToday();
  const [monthCount, setMonthCount] = useState<StaleMonthCount>(12);
  const [selectedIds, setSelectedIds] = useState(new Set<string>());
  const peopleQuery = useStalePeople(monthCount);
  const people = peopleQuery.data ?? [];
  // A person who was selected under another period, and is not listed now, is never erased.
  const selectedPeople = people.filter((person) => selectedIds.has(person.id));
  const areAllSelected = selectedPeople.length === people.length;

  return (
    <Screen
      title={t('privacy.stale.title')}
      isScrollable={false}
      toolbar={
        <Choices
          label={t('privacy.stale.period')}
          options={STALE_MONTH_COUNTS.map((value) => ({
            value,
            label: t('privacy.stale.months', { n: value }),
          }))}
          value={monthCount}
          onChange={setMonthCount}
        />
      }
      footer={people.length > 0 && <ErasePeopleButton monthCount={monthCount} people={selectedPeople} />}
    >
      <VirtualList
        query={peopleQuery}
        extraData={selectedIds}
        keyExtractor={(person) => person.id}
        header={
          people.length > 0 && (
            <Column gap="none">
              <SectionTitle
                title={t('privacy.stale.personCount', { count: people.length })}
                action={{
                  label: t(areAllSelected ? 'privacy.stale.selectNone' : 'privacy.stale.selectAll'),
                  onPress: () => setSelectedIds(new Set(areAllSelected ? [] : people.map(({ id }) => id))),
                }}
              />
              <AppText variant="caption" color="secondaryText">
                {t('privacy.stale.explanation', { date: formatDay(getRecentStartDate(today, monthCount)) })}
              </AppText>
            </Column>
          )
        }
        renderItem={({ item }) => (
          <StalePersonRow
            person={item}
            isSelected={selectedIds.has(item.id)}
            onChange={(isSelected) =>
              setSelectedIds((ids) => new Set(setMembership([...ids], item.id, isSelected)))
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t('privacy.stale.emptyTitle')}
            message={t('privacy.stale.emptyMessage', { n: monthCount })}
          />
        }
      />
    </Screen>
  );
}
