import { StyleSheet } from 'react-native';

import { AppText, Card, Column, Icon, type IconName, Row } from '@/components/ui';
import { t } from '@/constants/text';
import { SPACING } from '@/constants/theme';
import { STREAK_UNITS, type StreakUnit } from '@/domain/badges';
import { formatNumber } from '@/domain/dates';
import { useTheme } from '@/hooks/preferences';
import { joinDetails } from '@/utils/text';

const UNIT_ICONS: Record<StreakUnit, IconName> = { month: 'leaf', week: 'flame', day: 'sunny' };

interface StreakCardProps {
  getLength(unit: StreakUnit): number;
  getCaption?(unit: StreakUnit): string;
}

export function StreakCard({ getLength, getCaption }: StreakCardProps) {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      {STREAK_UNITS.map((unit, index) => {
        const length = getLength(unit);
        const caption = getCaption?.(unit);
        return (
          <Column
            key={unit}
            gap="none"
            isFlexible
            accessible
            role="group"
            aria-label={joinDetails(
              [`${t(`badges.streaks.labels.${unit}`)}: ${formatNumber(length)}`, caption],
              '. ',
            )}
            style={[styles.streak, index > 0 && styles.divided, { borderColor: colors.divider }]}
          >
            <Row gap="xs">
              <Icon name={UNIT_ICONS[unit]} size={20} color={length > 0 ? 'gold' : 'outline'} />
              <AppText variant="title">{formatNumber(length)}</AppText>
            </Row>
            <AppText variant="label">{t(`badges.streaks.units.${unit}`, { count: length })}</AppText>
            {caption ? (
              <AppText variant="caption" color="secondaryText" align="center">
                {caption}
              </AppText>
            ) : null}
          </Column>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: SPACING.md },
  streak: { alignItems: 'center' },
  divided: { borderLeftWidth: 1 },
});
