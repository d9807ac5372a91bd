import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Column, Icon, Row, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { formatDuration, formatWeekday, getWeekday } from '@/domain/dates';
import { type GoalOverview, listWeekDays, sumPlannedMinutes } from '@/domain/goals';
import { useTheme } from '@/hooks/preferences';
import { joinDetails } from '@/utils/text';

import { FigureText } from './FigureText';

const BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 4;

interface WeekDayProps {
  day: ReturnType<typeof listWeekDays>[number];
  maxMinutes: number;
  isToday: boolean;
}

function WeekDay({
  day: { date, isAway, plannedMinutes, loggedMinutes },
  maxMinutes,
  isToday,
}: WeekDayProps) {
  const { colors } = useTheme();
  const weekday = getWeekday(date);
  const getHeight = (minutes: number) => Math.max(MIN_BAR_HEIGHT, (minutes / maxMinutes) * BAR_HEIGHT);
  const details = [
    formatDuration(loggedMinutes),
    plannedMinutes > 0 && t('goals.week.dayPlanned', { duration: formatDuration(plannedMinutes) }),
    isAway && t('goals.week.away'),
  ];
  return (
    <Column
      gap="xs"
      isFlexible
      accessible
      role="group"
      aria-label={`${formatWeekday(weekday)}: ${joinDetails(details, ', ')}`}
      style={styles.day}
    >
      <View style={styles.track}>
        {isAway && <Icon name="airplane" size={18} color="secondaryText" />}
        <View
          style={[
            styles.bar,
            { height: getHeight(loggedMinutes) },
            (loggedMinutes > 0 || plannedMinutes === 0) && {
              backgroundColor: loggedMinutes > 0 ? colors.gold : colors.divider,
            },
          ]}
        />
        {plannedMinutes > 0 && (
          <View
            style={[
              styles.bar,
              styles.plan,
              { height: getHeight(plannedMinutes), borderColor: colors.outline },
            ]}
          />
        )}
      </View>
      <View style={[styles.weekday, isToday && { backgroundColor: colors.accent }]}>
        <AppText variant="small" color={isToday ? 'onAccent' : 'secondaryText'}>
          {formatWeekday(weekday, 'weekdayNarrow')}
        </AppText>
      </View>
    </Column>
  );
}

/** Each day's logged time as a bar, inside the outline of its planned time. */
export function WeekSection({ overview }: { overview: GoalOverview }) {
  const navigation = useNavigation();
  const days = listWeekDays(overview);
  const loggedMinutes = days.reduce((sum, day) => sum + day.loggedMinutes, 0);
  const plannedMinutes = days.reduce((sum, day) => sum + day.plannedMinutes, 0);
  const maxMinutes = Math.max(...days.flatMap((day) => [day.loggedMinutes, day.plannedMinutes]));
  return (
    <>
      <SectionTitle
        title={t('goals.week.title')}
        action={{ label: t('goals.plan.title'), onPress: () => navigation.navigate('WeeklyPlan') }}
      />
      <Card>
        <Row gap="none" canWrap accessible style={styles.total}>
          <FigureText text={formatDuration(loggedMinutes)} variant="title" />
          <AppText color="secondaryText">
            {plannedMinutes > 0
              ? t('goals.week.planned', { duration: formatDuration(plannedMinutes) })
              : t('goals.week.logged')}
          </AppText>
        </Row>
        {maxMinutes > 0 && (
          <Row gap="none">
            {days.map((day) => (
              <WeekDay
                key={day.date}
                day={day}
                maxMinutes={maxMinutes}
                isToday={day.date === overview.currentDate}
              />
            ))}
          </Row>
        )}
        {sumPlannedMinutes(overview.schedule) === 0 && (
          <AppText variant="caption" color="secondaryText">
            {t('goals.week.noPlan')}
          </AppText>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'baseline', columnGap: SPACING.sm },
  day: { alignItems: 'center' },
  track: {
    width: 26,
    height: BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: SPACING.sm,
  },
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0, borderRadius: 7 },
  plan: { borderWidth: 1.5, borderStyle: 'dashed' },
  weekday: {
    minWidth: 26,
    minHeight: 26,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
