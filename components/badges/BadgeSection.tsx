import { useNavigation } from '@react-navigation/native';

import { Banner, QueryView, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';
import { pickFeaturedStatuses } from '@/domain/badges';
import { formatMonth, type Month } from '@/domain/dates';
import { useBadgeOverview } from '@/hooks/badges';
import { useIsModuleEnabled } from '@/hooks/settings';

import { BadgeGrid } from './BadgeGrid';
import { StreakCard } from './StreakCard';

const FEATURED_BADGE_COUNT = 6;

function OpenMonthBanner({ month }: { month: Month }) {
  const navigation = useNavigation();
  const values = { month: formatMonth(month, 'monthName') };
  return (
    <Banner
      icon="leaf"
      message={t('badges.streaks.openMonth', values)}
      actions={[
        {
          label: t('badges.streaks.openReport', values),
          onPress: () => navigation.navigate('MonthReport', { month }),
        },
      ]}
    />
  );
}

export function BadgeSection() {
  const navigation = useNavigation();
  const hasReports = useIsModuleEnabled('activity');
  return (
    <QueryView query={useBadgeOverview()}>
      {({ statuses, streaks, openStreakMonth }) => (
        <>
          <SectionTitle title={t('badges.streaks.title')} />
          <StreakCard
            getLength={(unit) => streaks[unit].currentLength}
            getCaption={(unit) =>
              t('badges.streaks.best', { n: Math.max(streaks[unit].bestLength, streaks[unit].currentLength) })
            }
          />
          {hasReports && openStreakMonth !== null && <OpenMonthBanner month={openStreakMonth} />}
          <SectionTitle
            title={t('badges.title')}
            action={{ label: t('badges.showAll'), onPress: () => navigation.navigate('Badges') }}
          />
          <BadgeGrid statuses={pickFeaturedStatuses(statuses, FEATURED_BADGE_COUNT)} />
        </>
      )}
    </QueryView>
  );
}
