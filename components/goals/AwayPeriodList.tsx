import { useNavigation } from '@react-navigation/native';

import { IconButton, ListCard, ListRow, SectionTitle, useActionRunner, useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import { formatDay, toDayIndex } from '@/domain/dates';
import type { AwayPeriod } from '@/domain/goals';
import { useAddAwayPeriod, useDeleteAwayPeriod } from '@/hooks/goals';

function formatRange({ startDate, endDate }: AwayPeriod): string {
  if (startDate === endDate) return formatDay(endDate);
  return t('goals.away.range', { start: formatDay(startDate, 'dayWithoutYear'), end: formatDay(endDate) });
}

export function AwayPeriodList({ awayPeriods }: { awayPeriods: AwayPeriod[] }) {
  const navigation = useNavigation();
  const addAwayPeriod = useAddAwayPeriod();
  const deleteAwayPeriod = useDeleteAwayPeriod();
  const runAction = useActionRunner();
  const showToast = useShowToast();

  async function removePeriod(awayPeriod: AwayPeriod) {
    await deleteAwayPeriod(awayPeriod.id);
    showToast({ message: t('goals.away.removed'), undo: () => addAwayPeriod(awayPeriod) });
  }

  return (
    <>
      <SectionTitle title={t('goals.away.title')} />
      <ListCard>
        {awayPeriods.map((awayPeriod) => (
          <ListRow
            key={awayPeriod.id}
            icon="airplane"
            title={formatRange(awayPeriod)}
            subtitle={t('goals.away.dayCount', {
              count: toDayIndex(awayPeriod.endDate) - toDayIndex(awayPeriod.startDate) + 1,
            })}
            trailing={
              <IconButton
                icon="trash-outline"
                label={t('goals.away.remove', { range: formatRange(awayPeriod) })}
                onPress={() => runAction(() => removePeriod(awayPeriod))}
              />
            }
          />
        ))}
        <ListRow
          icon="add"
          title={t('goals.away.add')}
          subtitle={t('goals.away.hint')}
          onPress={() => navigation.navigate('NewAwayPeriod')}
        />
      </ListCard>
    </>
  );
}
