import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_DATE, MIN_DATE } from '@/constants/limits';
import { t } from '@/constants/text';
import {
  addMonths,
  formatMonth,
  formatYear,
  getMonthOf,
  getYearStartMonth,
  listMonths,
  type Month,
} from '@/domain/dates';
import { useSettings } from '@/hooks/settings';

import { AppText } from './AppText';
import { Button, IconButton } from './Button';
import { Row } from './Layout';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface PeriodPickerProps {
  value: Month;
  onChange(month: Month): void;
  maximumMonth?: Month;
}

/** Steps `value` by a month, or by a year that starts in `value`. */
export function PeriodStepper({
  period,
  value,
  onChange,
  minimumMonth = getMonthOf(MIN_DATE),
  maximumMonth = getMonthOf(MAX_DATE),
  onTitlePress,
}: PeriodPickerProps & { period: 'month' | 'year'; minimumMonth?: Month; onTitlePress?(): void }) {
  const isMonth = period === 'month';
  const previousValue = addMonths(value, isMonth ? -1 : -12);
  const nextValue = addMonths(value, isMonth ? 1 : 12);
  const title = (
    <AppText variant="heading" align="center">
      {isMonth ? formatMonth(value) : formatYear(value)}
    </AppText>
  );
  return (
    <Row gap="sm">
      <IconButton
        variant="secondary"
        icon="chevron-back"
        label={t(isMonth ? 'common.previousMonth' : 'common.previousYear')}
        isDisabled={previousValue < minimumMonth}
        onPress={() => onChange(previousValue)}
      />
      {onTitlePress ? (
        <Touchable accessibilityHint={t('common.chooseMonth')} onPress={onTitlePress} style={styles.title}>
          {title}
        </Touchable>
      ) : (
        <View style={styles.title}>{title}</View>
      )}
      <IconButton
        variant="secondary"
        icon="chevron-forward"
        label={t(isMonth ? 'common.nextMonth' : 'common.nextYear')}
        isDisabled={nextValue > maximumMonth}
        onPress={() => onChange(nextValue)}
      />
    </Row>
  );
}

function MonthGrid({ value, onChange, maximumMonth }: PeriodPickerProps) {
  const [yearStartMonth, setYearStartMonth] = useState(
    getYearStartMonth(value, useSettings().data?.yearStartMonthNumber),
  );
  return (
    <>
      <PeriodStepper
        period="year"
        value={yearStartMonth}
        onChange={setYearStartMonth}
        maximumMonth={maximumMonth}
      />
      <Row gap="sm" canWrap>
        {listMonths(yearStartMonth, addMonths(yearStartMonth, 11)).map((month) => (
          <View key={month} style={styles.cell}>
            <Button
              label={formatMonth(month, 'monthNameShort')}
              accessibilityLabel={formatMonth(month)}
              variant={month === value ? 'primary' : 'secondary'}
              isDisabled={maximumMonth !== undefined && month > maximumMonth}
              onPress={() => onChange(month)}
            />
          </View>
        ))}
      </Row>
    </>
  );
}

export function MonthPicker(props: PeriodPickerProps) {
  const [isGridOpen, setIsGridOpen] = useState(false);

  function selectMonth(month: Month) {
    setIsGridOpen(false);
    props.onChange(month);
  }

  return (
    <>
      <PeriodStepper period="month" onTitlePress={() => setIsGridOpen(true)} {...props} />
      {isGridOpen && (
        <Sheet title={t('common.chooseMonth')} onClose={() => setIsGridOpen(false)}>
          <MonthGrid {...props} onChange={selectMonth} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 }, cell: { flexBasis: '30%', flexGrow: 1 } });
