import { StyleSheet, View } from 'react-native';

import { AppText, Row, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { type Day, formatDay, formatNumber, formatWeekday, getDayOfMonth, getWeekday } from '@/domain/dates';
import { useTheme } from '@/hooks/preferences';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
/** Alpha channels for gold. The dark scale skips the middle, where neither light nor dark text has enough contrast. */
const SHADE_ALPHAS = { light: ['40', '80', 'bf', 'ff'], dark: ['26', '59', 'bf', 'ff'] };
const SHADE_COUNT = SHADE_ALPHAS.light.length;

interface CalendarDay {
  date: Day;
  value: number;
  /** At most five characters, shown under the day's number when `value` is positive. */
  shortText: string;
  description: string;
  /** Shows a dot on a day whose `value` is 0. */
  isMarked: boolean;
}

interface CalendarChartProps {
  label: string;
  /** Every day of one month. */
  days: CalendarDay[];
  currentDate: Day;
  onDayPress(date: Day): void;
}

function DayCell({
  day: { date, value, shortText, description, isMarked },
  maxValue,
  currentDate,
  onDayPress,
}: { day: CalendarDay; maxValue: number } & Pick<CalendarChartProps, 'currentDate' | 'onDayPress'>) {
  const { colors, colorScheme } = useTheme();
  const shadeIndex = Math.ceil((value / maxValue) * SHADE_COUNT) - 1;
  const backgroundColor = value > 0 ? colors.gold + SHADE_ALPHAS[colorScheme][shadeIndex] : colors.background;
  const textColor = shadeIndex >= SHADE_COUNT / 2 ? 'onGold' : 'text';
  const emptyText = isMarked ? '•' : '\u00a0';
  return (
    <Touchable
      aria-label={`${formatDay(date, 'dayWithWeekday')}: ${description}`}
      disabled={date > currentDate}
      onPress={() => onDayPress(date)}
      style={styles.cell}
    >
      <View style={[styles.day, { backgroundColor }, date === currentDate && { borderColor: colors.text }]}>
        <AppText variant="label" color={textColor}>
          {formatNumber(getDayOfMonth(date))}
        </AppText>
        <AppText variant="caption" color={textColor} numberOfLines={1} style={styles.value}>
          {value > 0 ? shortText : emptyText}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A month, shaded by each day's share of the highest value. */
export function CalendarChart({ label, days, ...cellProps }: CalendarChartProps) {
  const maxValue = Math.max(1, ...days.map(({ value }) => value));
  const firstWeekday = getWeekday(days[0].date);
  const weekCount = Math.ceil((firstWeekday - 1 + days.length) / 7);
  return (
    <View role="group" aria-label={label} style={styles.calendar}>
      <Row gap="none" aria-hidden style={styles.header}>
        {WEEKDAYS.map((weekday) => (
          <AppText key={weekday} variant="small" color="secondaryText" align="center" isFlexible>
            {formatWeekday(weekday, 'weekdayNarrow')}
          </AppText>
        ))}
      </Row>
      {Array.from({ length: weekCount }, (_, weekIndex) => (
        <Row key={weekIndex} gap="none">
          {WEEKDAYS.map((weekday) => {
            const day = days[weekIndex * 7 + weekday - firstWeekday];
            return day ? (
              <DayCell key={weekday} day={day} maxValue={maxValue} {...cellProps} />
            ) : (
              <View key={weekday} style={styles.cell} />
            );
          })}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaching into the card's padding makes each cell 44 px wide on a 360 px screen.
  calendar: { marginHorizontal: -SPACING.sm },
  header: { marginBottom: SPACING.xs },
  cell: { flex: 1, minWidth: 0 },
  day: {
    alignItems: 'center',
    margin: 2,
    paddingVertical: 3,
    borderRadius: 10,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  value: { fontSize: 11, lineHeight: 14 },
});
