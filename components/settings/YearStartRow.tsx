import { useState } from 'react';

import { AppText, Choices, ListRow, Sheet } from '@/components/ui';
import { t } from '@/constants/text';
import { formatMonth, getMonthNumber, listMonths } from '@/domain/dates';

export function YearStartRow({
  monthNumber,
  onChange,
}: {
  monthNumber: number;
  onChange(monthNumber: number): unknown;
}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = listMonths('2000-01', '2000-12').map((month) => ({
    value: getMonthNumber(month),
    label: formatMonth(month, 'monthName'),
  }));
  const title = t('settings.yearStart.title');

  function selectMonthNumber(value: number) {
    setIsSheetOpen(false);
    onChange(value);
  }

  return (
    <>
      <ListRow
        icon="calendar"
        title={title}
        value={options[monthNumber - 1].label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <AppText color="secondaryText">{t('settings.yearStart.hint')}</AppText>
          <Choices
            layout="chips"
            label={title}
            options={options}
            value={monthNumber}
            onChange={selectMonthNumber}
          />
        </Sheet>
      )}
    </>
  );
}
