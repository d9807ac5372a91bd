import { StyleSheet } from 'react-native';

import { AppText, Icon, Row, Touchable } from '@/components/ui';
import { t } from '@/constants/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { GOAL_METRICS, type GoalMetric } from '@/domain/goals';
import { useTheme } from '@/hooks/preferences';

import { METRIC_ICONS } from './metricOptions';

interface MetricSelectorProps {
  label: string;
  value: GoalMetric;
  onChange(metric: GoalMetric): void;
}

/** Unlike `Choices`, this fits the four metric names in one row at 360 px with large text. */
export function MetricSelector({ label, value, onChange }: MetricSelectorProps) {
  const { colors } = useTheme();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap="none"
      style={[styles.track, { backgroundColor: colors.raisedSurface }]}
    >
      {GOAL_METRICS.map((metric) => {
        const isSelected = metric === value;
        return (
          <Touchable
            key={metric}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(metric)}
            style={[styles.option, isSelected && { backgroundColor: colors.accent }]}
          >
            <Icon name={METRIC_ICONS[metric]} size={20} color={isSelected ? 'onAccent' : 'secondaryText'} />
            <AppText variant="small" align="center" color={isSelected ? 'onAccent' : 'text'}>
              {t(`goals.metrics.${metric}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.control },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
});
