import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '@/components/ui';
import { t } from '@/constants/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { formatNumber, getDayOf } from '@/domain/dates';
import { useToday } from '@/hooks/core';
import { useTheme } from '@/hooks/preferences';
import { useUpcomingReminders } from '@/hooks/reminders';

/** Its badge counts the reminders that remain today. */
export function ReminderBell() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const today = useToday();
  const reminders = useUpcomingReminders().data ?? [];
  const count = reminders.filter(
    ({ kind, remindAt }) => kind !== 'overflow' && getDayOf(remindAt) === today,
  ).length;
  return (
    <View>
      <IconButton
        variant="header"
        icon={count > 0 ? 'notifications' : 'notifications-outline'}
        label={count > 0 ? t('reminders.bellWithCount', { count }) : t('reminders.title')}
        onPress={() => navigation.navigate('Reminders')}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.gold }]}>
          <AppText variant="small" color="onGold" align="center" allowFontScaling={false}>
            {formatNumber(count)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    minHeight: 18,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'none',
  },
});
