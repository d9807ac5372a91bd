import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Column } from '@/components/ui';
import { t } from '@/constants/text';
import { BRAND_COLORS, RADIUS, SPACING } from '@/constants/theme';
import { type AwardedBadge, formatBadgeName, formatMetGoalPeriod, groupAwards } from '@/domain/badges';
import { joinDetails } from '@/utils/text';

import { BadgeArt } from './BadgeArt';
import { Confetti } from './Confetti';

/** Clears the tab bar or a footer, and the toast that confirms the save. */
const BOTTOM_OFFSET = 140;
const SPRING_CONFIG = { duration: 500, dampingRatio: 0.55 };

/** Lets every touch through to the screen below. */
export function CelebrationCard({ badges }: { badges: AwardedBadge[] }) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? 1 : 0);
  const cardStyle = useAnimatedStyle(() => ({ transform: [{ scale: 0.8 + 0.2 * progress.get() }] }));
  const artStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.2 + 0.8 * progress.get() }, { rotate: `${(progress.get() - 1) * 60}deg` }],
  }));

  const [{ definition, awards }, ...otherBadges] = groupAwards(badges);
  const title = t('badges.celebration.title', { count: otherBadges.length + 1 });
  const name = formatBadgeName(definition);
  const detail =
    otherBadges.length > 0
      ? t('badges.celebration.others', {
          count: otherBadges.length,
          name: formatBadgeName(otherBadges[0].definition),
        })
      : awards[0].goalPeriod && formatMetGoalPeriod(awards[0].goalPeriod);
  const announcement = `${title}: ${joinDetails([name, detail], ', ')}`;

  useEffect(() => {
    progress.set(withSpring(1, SPRING_CONFIG));
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [progress, announcement]);

  return (
    <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View accessible role="group" aria-label={announcement} style={[styles.card, cardStyle]}>
        <View>
          {!isMotionReduced && <Confetti />}
          <Animated.View style={artStyle}>
            <BadgeArt definition={definition} size={72} />
          </Animated.View>
        </View>
        <Column gap="none" isFlexible>
          <AppText variant="small" color="gold">
            {title}
          </AppText>
          <AppText variant="heading" color="onHeader">
            {name}
          </AppText>
          {detail ? (
            <AppText variant="caption" color="onHeaderSecondary">
              {detail}
            </AppText>
          ) : null}
        </Column>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  card: {
    width: '100%',
    maxWidth: 340,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
    borderWidth: 2,
    borderColor: BRAND_COLORS.gold,
    backgroundColor: BRAND_COLORS.navy,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.35)',
  },
});
