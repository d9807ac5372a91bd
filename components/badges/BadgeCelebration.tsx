import { useEffect, useState } from 'react';

import { useIsOverlayOpen } from '@/components/ui';
import type { AwardedBadge } from '@/domain/badges';
import { useBadgeWatcher } from '@/hooks/badges';
import { usePlatform } from '@/hooks/core';
import { useIsLocked } from '@/hooks/lock';
import { useIsModuleEnabled } from '@/hooks/settings';

import { CelebrationCard } from './CelebrationCard';

/** Lets the editor close, and separates this haptic from the one that confirms the save. */
const START_DELAY_MS = 500;
const DURATION_MS = 3500;

export function BadgeCelebration() {
  const { haptics } = usePlatform();
  const hasGoals = useIsModuleEnabled('goals');
  const isLocked = useIsLocked();
  const isOverlayOpen = useIsOverlayOpen();
  const [pendingBadges, setPendingBadges] = useState<AwardedBadge[]>([]);
  const [visibleBadges, setVisibleBadges] = useState<AwardedBadge[] | null>(null);

  useBadgeWatcher((badges) => {
    if (hasGoals) setPendingBadges((previousBadges) => [...previousBadges, ...badges]);
  });

  const canStart = pendingBadges.length > 0 && !visibleBadges && hasGoals && !isLocked && !isOverlayOpen;
  useEffect(() => {
    if (!canStart) return;
    const timeoutId = setTimeout(() => {
      setVisibleBadges(pendingBadges);
      setPendingBadges((latestBadges) => latestBadges.slice(pendingBadges.length));
      haptics.playFeedback('success');
    }, START_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [canStart, pendingBadges, haptics]);

  useEffect(() => {
    if (!visibleBadges) return;
    const timeoutId = setTimeout(() => setVisibleBadges(null), DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [visibleBadges]);

  return visibleBadges && <CelebrationCard badges={visibleBadges} />;
}
