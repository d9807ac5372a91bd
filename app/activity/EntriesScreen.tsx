import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { EntryList } from '@/components/activity/EntryList';
import { Button, MonthPicker, Screen } from '@/components/ui';
import { t } from '@/constants/text';
import { getFirstDay, getLastDay, getMonthOf } from '@/domain/dates';
import { useToday } from '@/hooks/core';

export function EntriesScreen() {
  const navigation = useNavigation();
  const currentMonth = getMonthOf(useToday());
  const [month, setMonth] = useState(currentMonth);
  const newEntryDate = month === currentMonth ? undefined : getLastDay(month);
  return (
    <Screen
      title={t('activity.entries.title')}
      isScrollable={false}
      toolbar={<MonthPicker value={month} onChange={setMonth} maximumMonth={currentMonth} />}
      footer={
        <Button
          icon="add"
          label={t('activity.logLabel')}
          onPress={() => navigation.navigate('NewEntry', { date: newEntryDate })}
        />
      }
    >
      <EntryList
        startDate={getFirstDay(month)}
        endDate={getLastDay(month)}
        emptyTitle={t('activity.entries.emptyTitle')}
      />
    </Screen>
  );
}
