import { Fragment } from 'react';

import { BadgeGrid } from '@/components/badges/BadgeGrid';
import { AppText, HeroCard, ProgressBar, QueryView, Screen, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';
import { type BadgeStatus, TIERED_FAMILIES } from '@/domain/badges';
import { useBadgeOverview } from '@/hooks/badges';

function BadgeCollection({ statuses }: { statuses: BadgeStatus[] }) {
  const earnedCount = statuses.filter(({ awards }) => awards.length > 0).length;
  return (
    <>
      <HeroCard>
        <AppText variant="title" color="onHeader">
          {t('badges.earnedCount', { n: earnedCount, total: statuses.length })}
        </AppText>
        <ProgressBar ratio={earnedCount / statuses.length} label={t('badges.title')} />
        <AppText variant="caption" color="onHeaderSecondary">
          {t('badges.introduction')}
        </AppText>
      </HeroCard>
      <SectionTitle title={t('badges.milestones')} />
      <BadgeGrid statuses={statuses.filter(({ definition }) => definition.tier === null)} />
      {TIERED_FAMILIES.map((family) => (
        <Fragment key={family}>
          <SectionTitle title={t(`badges.families.${family}.title`)} />
          <BadgeGrid
            statuses={statuses.filter(({ definition }) => definition.family === family)}
            layout="family"
          />
        </Fragment>
      ))}
    </>
  );
}

export function BadgesScreen() {
  return (
    <Screen title={t('badges.title')}>
      <QueryView query={useBadgeOverview()}>
        {({ statuses }) => <BadgeCollection statuses={statuses} />}
      </QueryView>
    </Screen>
  );
}
