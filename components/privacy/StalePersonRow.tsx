import { Avatar, CheckRow, ListCard } from '@/components/ui';
import { t } from '@/constants/text';
import type { StalePerson } from '@/db/privacy';
import { formatDay, toDay } from '@/domain/dates';
import { joinDetails } from '@/utils/text';

interface StalePersonRowProps {
  person: StalePerson;
  isSelected: boolean;
  onChange(isSelected: boolean): void;
}

export function StalePersonRow({ person, isSelected, onChange }: StalePersonRowProps) {
  const { label, addressText, lastCallDate, createdAt } = person;
  const lastCallText = lastCallDate
    ? t('privacy.stale.lastCall', { date: formatDay(lastCallDate) })
    : t('privacy.stale.neverCalled', { date: formatDay(toDay(new Date(createdAt))) });
  return (
    <ListCard>
      <CheckRow
        leading={<Avatar name={label} />}
        title={label}
        subtitle={joinDetails([addressText, lastCallText], '\n')}
        value={isSelected}
        onChange={onChange}
      />
    </ListCard>
  );
}
