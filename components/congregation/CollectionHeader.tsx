import { AppText, Banner, MonthPicker, SearchBar } from '@/components/ui';
import { t } from '@/constants/text';
import { formatMonth, getMonthOf, type Month } from '@/domain/dates';
import { useToday } from '@/hooks/core';
import type { CollectionProgress } from '@/services/congregation';

interface CollectionHeaderProps {
  month: Month;
  onMonthChange(month: Month): void;
  searchQuery: string;
  onSearch(searchQuery: string): void;
  progress?: CollectionProgress;
}

export function CollectionHeader({
  month,
  onMonthChange,
  searchQuery,
  onSearch,
  progress,
}: CollectionHeaderProps) {
  const currentMonth = getMonthOf(useToday());
  return (
    <>
      <MonthPicker value={month} maximumMonth={currentMonth} onChange={onMonthChange} />
      <SearchBar label={t('congregation.search')} value={searchQuery} onChange={onSearch} />
      {progress && progress.nextOpenMonth !== progress.month ? (
        <Banner
          tone="warning"
          icon="lock-closed"
          message={t('congregation.collection.closed', {
            month: formatMonth(progress.month, 'monthName'),
            openMonth: formatMonth(progress.nextOpenMonth, 'monthName'),
          })}
        />
      ) : (
        <AppText variant="caption" color="secondaryText" align="center">
          {t('congregation.collection.hint')}
        </AppText>
      )}
    </>
  );
}
