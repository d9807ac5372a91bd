import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, ProgressBar, Touchable } from '@/components/ui';
import { t } from '@/constants/text';
import { RADIUS, SPACING } from '@/constants/theme';
import {
  type BadgeCode,
  type BadgeStatus,
  formatBadgeName,
  formatBadgeStatus,
  getProgressRatio,
} from '@/domain/badges';
import { formatDay } from '@/domain/dates';
import { useTheme } from '@/hooks/preferences';

import { BadgeArt } from './BadgeArt';
import { BadgeSheet } from './BadgeSheet';

/** The `family` layout is one row under the family's title, so its tiles show only the tier. */
const LAYOUTS = {
  mixed: { tileWidth: '33.3%', artSize: 84 },
  family: { tileWidth: '24.9%', artSize: 72 },
} as const;
type Layout = keyof typeof LAYOUTS;

function BadgeTile({ status, layout, onPress }: { status: BadgeStatus; layout: Layout; onPress(): void }) {
  const { colors } = useTheme();
  const { definition, awards, progress } = status;
  const name = formatBadgeName(definition);
  return (
    <Touchable
      aria-label={`${name}: ${formatBadgeStatus(status)}`}
      onPress={onPress}
      style={[styles.tile, { width: LAYOUTS[layout].tileWidth }]}
    >
      <View>
        <BadgeArt definition={definition} size={LAYOUTS[layout].artSize} isEarned={!progress} />
        {awards.length > 1 && (
          <View style={[styles.repeatCount, { backgroundColor: colors.gold, borderColor: colors.surface }]}>
            <AppText variant="small" color="onGold">
              {t('badges.repeatCount', { n: awards.length })}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="label" align="center" style={styles.name}>
        {layout === 'family' && definition.tier ? t(`badges.tiers.${definition.tier}`) : name}
      </AppText>
      {progress && progress.value > 0 && (
        <View aria-hidden style={styles.progress}>
          <ProgressBar ratio={getProgressRatio(status)} label={t('badges.progress.label')} />
        </View>
      )}
      <AppText variant="small" color="secondaryText" align="center">
        {progress ? formatBadgeStatus(status) : formatDay(awards[0].earnedDate)}
      </AppText>
    </Touchable>
  );
}

/** A tap on a badge opens its details. */
export function BadgeGrid({ statuses, layout = 'mixed' }: { statuses: BadgeStatus[]; layout?: Layout }) {
  const [selectedCode, setSelectedCode] = useState<BadgeCode | null>(null);
  const selectedStatus = statuses.find(({ definition }) => definition.code === selectedCode);
  return (
    <Card style={styles.grid}>
      {statuses.map((status) => (
        <BadgeTile
          key={status.definition.code}
          status={status}
          layout={layout}
          onPress={() => setSelectedCode(status.definition.code)}
        />
      ))}
      {selectedStatus && <BadgeSheet status={selectedStatus} onClose={() => setSelectedCode(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    rowGap: SPACING.lg,
    paddingHorizontal: SPACING.xs,
  },
  tile: { alignItems: 'center', justifyContent: 'flex-start', gap: 2, paddingHorizontal: 2 },
  name: { marginTop: 2 },
  progress: { width: 56, marginVertical: 2 },
  repeatCount: {
    position: 'absolute',
    top: 0,
    right: -SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    paddingHorizontal: 6,
  },
});
