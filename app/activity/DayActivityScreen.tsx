import { useNavigation } from '@react-navigation/native';

import type { RouteProps } from '@/app/navigation/screenTypes';
import { EntryList } from '@/components/activity/EntryList';
import { Avatar, Button, ListCard, ListRow, Screen, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';
import { formatDay } from '@/domain/dates';
import { useDayVisits } from '@/hooks/visits';

export function DayActivityScreen({ route }: RouteProps<'DayActivity'>) {
  const { date } = route.params;
  const navigation = useNavigation();
  const visits = useDayVisits(date).data ?? [];
  const header = visits.length > 0 && (
    <>
      <SectionTitle title={t('visits.title')} />
      <ListCard>
        {visits.map(({ id, returnVisitId, label, outcome }) => (
          <ListRow
            key={id}
            leading={<Avatar name={label} />}
            title={label}
            subtitle={t(`visits.outcomes.${outcome}`)}
            onPress={() => navigation.navigate('ReturnVisitDetail', { returnVisitId })}
          />
        ))}
      </ListCard>
      <SectionTitle title={t('activity.entries.title')} />
    </>
  );
  return (
    <Screen
      title={formatDay(date)}
      isScrollable={false}
      footer={
        <Button
          icon="add"
          label={t('activity.logLabel')}
          onPress={() => navigation.navigate('NewEntry', { date })}
        />
      }
    >
      <EntryList
        startDate={date}
        endDate={date}
        header={header}
        emptyTitle={t('activity.entries.emptyDayTitle')}
      />
    </Screen>
  );
}
