import { StyleSheet } from 'react-native';

import { AppText, Column, ListCard, ListRow, ProgressBar, Sheet } from '@/components/ui';
import { t } from '@/constants/text';
import {
  type BadgeStatus,
  formatBadgeName,
  formatBadgeRequirement,
  formatBadgeStatus,
  formatMetGoalPeriod,
  getProgressRatio,
} from '@/domain/badges';
import { joinDetails } from '@/utils/text';

import { BadgeArt } from './BadgeArt';

const MAX_PERIOD_COUNT = 3;

export function BadgeSheet({ status, onClose }: { status: BadgeStatus; onClose(): void }) {
  const { definition, awards, progress } = status;
  const periodTitles = awards
    .slice(0, MAX_PERIOD_COUNT)
    .flatMap(({ goalPeriod }) => (goalPeriod ? [formatMetGoalPeriod(goalPeriod)] : []));
  return (
    <Sheet title={formatBadgeName(definition)} onClose={onClose}>
      <Column gap="sm" style={styles.summary}>
        <BadgeArt definition={definition} size={168} isEarned={!progress} />
        <AppText variant="strong" align="center">
          {joinDetails([definition.tier && t(`badges.tiers.${definition.tier}`), formatBadgeStatus(status)])}
        </AppText>
      </Column>
      {progress && progress.target > 1 && (
        <ProgressBar ratio={getProgressRatio(status)} label={t('badges.progress.label')} />
      )}
      <AppText color="secondaryText" align="center">
        {formatBadgeRequirement(definition)}
      </AppText>
      {periodTitles.length > 0 && (
        <ListCard>
          {periodTitles.map((title) => (
            <ListRow key={title} icon="checkmark" tone="success" title={title} />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center' } });
