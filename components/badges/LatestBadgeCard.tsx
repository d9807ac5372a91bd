import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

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
          <View style={styles.art}>
            <BadgeArt
              definition={badge?.definition ?? BADGE_DEFINITIONS[0]}
              size={52}
              isEarned={badge !== null}
            />
          </View>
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

// The art occupies the width of an icon badge, so the text aligns with the neighbouring cards.
const styles = StyleSheet.create({ art: { marginHorizontal: -6 } });
