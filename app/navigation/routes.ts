import { type ActivityRoutes, activityScreens } from '@/app/activity/routes';
import { type AssignmentsRoutes, assignmentsScreens } from '@/app/assignments/routes';
import { type BackupRoutes, backupScreens } from '@/app/backup/routes';
import { type BadgesRoutes, badgesScreens } from '@/app/badges/routes';
import { type BibleRoutes, bibleScreens } from '@/app/bible/routes';
import { type ChatReportsRoutes, chatReportsScreens } from '@/app/chatReports/routes';
import { type CongregationRoutes, congregationScreens } from '@/app/congregation/routes';
import { type GoalsRoutes, goalsScreens } from '@/app/goals/routes';
import { type OnboardingRoutes, onboardingScreens } from '@/app/onboarding/routes';
import { type PrivacyRoutes, privacyScreens } from '@/app/privacy/routes';
import { type RemindersRoutes, remindersScreens } from '@/app/reminders/routes';
import { type ReportsRoutes, reportsScreens } from '@/app/reports/routes';
import { type RosterRoutes, rosterScreens } from '@/app/roster/routes';
import { type SettingsRoutes, settingsScreens } from '@/app/settings/routes';
import { type TerritoriesRoutes, territoriesScreens } from '@/app/territories/routes';
import { type VisitsRoutes, visitsScreens } from '@/app/visits/routes';
import { type WitnessingRoutes, witnessingScreens } from '@/app/witnessing/routes';
import { type YearReviewRoutes, yearReviewScreens } from '@/app/yearReview/routes';
import type { ModuleName } from '@/domain/settings';

declare global {
  namespace ReactNavigation {
    interface RootParamList
      extends
        ActivityRoutes,
        AssignmentsRoutes,
        BackupRoutes,
        BadgesRoutes,
        BibleRoutes,
        ChatReportsRoutes,
        CongregationRoutes,
        GoalsRoutes,
        OnboardingRoutes,
        PrivacyRoutes,
        RemindersRoutes,
        ReportsRoutes,
        RosterRoutes,
        SettingsRoutes,
        TerritoriesRoutes,
        VisitsRoutes,
        WitnessingRoutes,
        YearReviewRoutes {
      Tabs: { screen: ModuleName } | undefined;
    }
  }
}

export const STACK_SCREENS = {
  ...activityScreens,
  ...assignmentsScreens,
  ...backupScreens,
  ...badgesScreens,
  ...bibleScreens,
  ...chatReportsScreens,
  ...congregationScreens,
  ...goalsScreens,
  ...onboardingScreens,
  ...privacyScreens,
  ...remindersScreens,
  ...reportsScreens,
  ...rosterScreens,
  ...settingsScreens,
  ...territoriesScreens,
  ...visitsScreens,
  ...witnessingScreens,
  ...yearReviewScreens,
};
