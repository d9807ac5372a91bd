import { useNavigation } from '@react-navigation/native';

import { ListCard, ListRow } from '@/components/ui';
import { t } from '@/constants/text';
import { BADGE_DEFINITIONS, formatBadgeName } from '@/domain/badges';
import { formatDay } from '@/domain/dates';
import { useLatestBadge } from '@/hooks/badges';

import { BadgeArt } from './BadgeArt';

export function LatestBadgeCard() {
  const navigation = useNavigation();
  const badge = useLatestBadge().data;
  if (badge === undefined) return null;
  return (
    <ListCard>
      <ListRow
        leading={
          <BadgeArt
            definition={badge?.definition ?? BADGE_DEFINITIONS[0]}
            size={52}
            isEarned={badge !== null}
          />
        }
        title={badge ? formatBadgeName(badge.definition) : t('badges.latest.emptyTitle')}
        subtitle={
          badge
            ? t('badges.latest.subtitle', { date: formatDay(badge.awards[0].earnedDate) })
            : t('badges.latest.emptyMessage')
        }
        onPress={() => navigation.navigate('Badges')}
      />
    </ListCard>
  );
}
