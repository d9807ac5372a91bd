import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Column, HeroCard, Icon, Row } from '@/components/ui';
import { t } from '@/constants/text';
import { RADIUS, SPACING } from '@/constants/theme';
import {
  formatForecast,
  formatGoalTitle,
  formatMetricValue,
  formatPaceAdvice,
  formatPaceStatus,
  formatPercentage,
  formatPeriod,
  type GoalSummary,
} from '@/domain/goals';
import { useTheme } from '@/hooks/preferences';

import { FigureText } from './FigureText';
import { GoalRing } from './GoalRing';
import { PACE_ICONS } from './metricOptions';

const MAX_REQUIREMENT_COUNT = 3;

function PaceRequirements({ summary: { goal, pace } }: { summary: GoalSummary }) {
  const { colors } = useTheme();
  const requirements = (
    [
      ['total', pace.remainingValue],
      ['month', pace.requiredPerMonth],
      ['week', pace.requiredPerWeek === pace.remainingValue ? null : pace.requiredPerWeek],
      ['day', pace.requiredPerDay],
    ] as const
  ).flatMap(([key, value]) =>
    value
      ? [{ label: t(`goals.pace.requirements.${key}`), text: formatMetricValue(goal.metric, value) }]
      : [],
  );
  return (
    <Column gap="xs">
      <AppText variant="small" color="onHeaderSecondary">
        {t('goals.pace.requirementsTitle')}
      </AppText>
      <Row gap="sm" align="stretch" style={[styles.requirements, { backgroundColor: colors.headerControl }]}>
        {requirements.slice(-MAX_REQUIREMENT_COUNT).map(({ label, text }) => (
          <Column
            key={label}
            gap="none"
            accessible
            role="group"
            aria-label={`${label}: ${text}`}
            style={styles.requirement}
          >
            <AppText variant="small" color="onHeaderSecondary">
              {label}
            </AppText>
            <FigureText text={text} variant="heading" color="onHeader" />
          </Column>
        ))}
      </Row>
    </Column>
  );
}

/** `action` is an `<IconButton variant="header">`. */
export function GoalHero({ summary, action }: { summary: GoalSummary; action?: ReactNode }) {
  const { goal, progress, pace } = summary;
  const forecastText = formatForecast(summary);
  return (
    <HeroCard>
      <Row gap="sm">
        <Column gap="none" isFlexible>
          <AppText variant="label" color="onHeaderSecondary">
            {formatPeriod(goal.period, progress.periodStartMonth)}
          </AppText>
          <AppText variant="heading" color="onHeader" role="heading" aria-level={2}>
            {formatGoalTitle(goal, progress.periodStartMonth)}
          </AppText>
        </Column>
        {action}
      </Row>
      <Row gap="lg">
        <Column
          accessible
          role="group"
          aria-label={`${t('goals.progressLabel')}: ${formatPercentage(progress)}`}
        >
          <GoalRing size={120} progress={progress} variant="title" />
        </Column>
        <Column gap="sm" isFlexible>
          <Column gap="none" accessible>
            <FigureText
              text={formatMetricValue(goal.metric, progress.actualValue)}
              variant="title"
              color="onHeader"
            />
            <AppText variant="caption" color="onHeaderSecondary">
              {t('goals.ofTarget', { target: formatMetricValue(goal.metric, progress.targetValue) })}
            </AppText>
          </Column>
          <Row
            gap="xs"
            align="flex-start"
            accessible
            role="group"
            aria-label={`${t('goals.pace.label')}: ${formatPaceStatus(summary)}`}
          >
            <Icon name={PACE_ICONS[pace.status]} size={18} color="gold" />
            <AppText variant="label" color="gold" isFlexible>
              {formatPaceStatus(summary)}
            </AppText>
          </Row>
        </Column>
      </Row>
      {pace.status !== 'met' && pace.isReachable ? (
        <PaceRequirements summary={summary} />
      ) : (
        <AppText variant="strong" color="onHeader">
          {formatPaceAdvice(summary)}
        </AppText>
      )}
      {forecastText ? (
        <Row gap="sm" align="flex-start">
          <Icon name="flag" size={18} color="gold" />
          <AppText variant="caption" color="onHeader" isFlexible>
            {forecastText}
          </AppText>
        </Row>
      ) : null}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  requirements: {
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  requirement: { flexGrow: 1 },
});
