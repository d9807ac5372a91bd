import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui';
import { t } from '@/constants/text';
import type { ActivityEntry } from '@/domain/activity';
import { type Day, formatDuration, formatRelativeDay } from '@/domain/dates';
import { joinDetails } from '@/utils/text';

export function EntryRow({ entry, today }: { entry: ActivityEntry; today: Day }) {
  const navigation = useNavigation();
  const isCredit = entry.kind === 'credit';
  const subtitle = joinDetails([
    isCredit && t('activity.kinds.credit'),
    entry.placements > 0 && t('activity.entries.placements', { count: entry.placements }),
    entry.videos > 0 && t('activity.entries.videos', { count: entry.videos }),
    entry.note,
  ]);
  return (
    <ListRow
      icon={isCredit ? 'construct' : 'time'}
      title={formatRelativeDay(entry.date, today)}
      subtitle={subtitle}
      subtitleLineCount={2}
      value={formatDuration(entry.minutes)}
      onPress={() => navigation.navigate('EditEntry', { entryId: entry.id })}
    />
  );
}
