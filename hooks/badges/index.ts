import { useEffect, useEffectEvent } from 'react';

import type { AwardedBadge } from '@/domain/badges';
import { useServiceContext, useServiceQuery, useToday } from '@/hooks/core';
import { BADGE_INPUT_TOPICS, getBadgeOverview, getLatestBadge, watchBadges } from '@/services/badges';

export function useBadgeOverview() {
  return useServiceQuery({
    queryKey: ['badgeOverview', useToday()],
    topics: [...BADGE_INPUT_TOPICS, 'badges'],
    read: getBadgeOverview,
  });
}

export function useLatestBadge() {
  return useServiceQuery({ queryKey: ['latestBadge'], topics: ['badges'], read: getLatestBadge });
}

/** Keeps the stored badges current while mounted. */
export function useBadgeWatcher(onEarned: (badges: AwardedBadge[]) => void): void {
  const context = useServiceContext();
  const handleEarned = useEffectEvent(onEarned);
  useEffect(() => watchBadges(context, (badges) => handleEarned(badges)), [context]);
}
