import { useIsFocused, useNavigation } from '@react-navigation/native';

import { UpcomingAssignments } from '@/components/assignments/UpcomingAssignments';
import { CollectionOverview } from '@/components/congregation/CollectionOverview';
import { MemberRow } from '@/components/congregation/MemberRow';
import { MODULE_ICONS } from '@/components/settings/moduleIcons';
import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  SectionTitle,
} from '@/components/ui';
import { t } from '@/constants/text';
import { formatMonth } from '@/domain/dates';
import { useCongregationDashboard } from '@/hooks/congregation';
import type { CongregationDashboard } from '@/services/congregation';

function EmptyRoster() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={MODULE_ICONS.congregation}
      title={t('congregation.dashboard.empty.title')}
      message={t('congregation.dashboard.empty.message')}
      action={{
        label: t('congregation.dashboard.import'),
        onPress: () => navigation.navigate('RosterImport'),
      }}
    >
      <Button
        variant="plain"
        label={t('congregation.members.add')}
        onPress={() => navigation.navigate('NewMember')}
      />
    </EmptyState>
  );
}

function Dashboard({ dashboard }: { dashboard: CongregationDashboard }) {
  const navigation = useNavigation();
  const { overdueMonth, notRegularMembers, progress } = dashboard;
  const isEveryoneRegular = notRegularMembers.length === 0;
  return (
    <>
      {overdueMonth ? (
        <Banner
          tone="warning"
          message={t('congregation.dashboard.overdue', { month: formatMonth(overdueMonth, 'monthName') })}
          actions={[
            {
              label: t('congregation.dashboard.openSummary'),
              onPress: () => navigation.navigate('CongregationSummary', { month: overdueMonth }),
            },
          ]}
        />
      ) : null}
      <CollectionOverview dashboard={dashboard} />
      <ListCard>
        <ListRow
          icon="chatbubbles"
          title={t('congregation.dashboard.paste')}
          subtitle={t('congregation.dashboard.pasteHint')}
          onPress={() => navigation.navigate('PasteReports', { month: progress.month })}
        />
      </ListCard>
      <UpcomingAssignments />
      <SectionTitle
        title={t('congregation.dashboard.notRegular')}
        action={
          isEveryoneRegular
            ? undefined
            : {
                label: t('congregation.dashboard.allNotRegular'),
                onPress: () => navigation.navigate('Members', { category: 'notRegular' }),
              }
        }
      />
      <ListCard>
        {notRegularMembers.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
        {isEveryoneRegular && (
          <ListRow
            icon="heart"
            tone="success"
            title={t('congregation.members.empty.notRegular.title')}
            subtitle={t('congregation.members.empty.notRegular.message')}
          />
        )}
      </ListCard>
      <SectionTitle title={t('congregation.dashboard.records')} />
      <ListCard>
        <ListRow
          icon="download"
          title={t('congregation.dashboard.import')}
          subtitle={t('congregation.dashboard.importHint')}
          onPress={() => navigation.navigate('RosterImport')}
        />
        <ListRow
          icon="people"
          title={t('congregation.groups.title')}
          subtitle={t('congregation.dashboard.groupsHint')}
          onPress={() => navigation.navigate('Groups')}
        />
        <ListRow
          icon="id-card"
          title={t('congregation.exports.cards')}
          subtitle={t('congregation.dashboard.exportHint')}
          onPress={() => navigation.navigate('RecordCardExport')}
        />
      </ListCard>
    </>
  );
}

export function CongregationScreen() {
  const navigation = useNavigation();
  const dashboardQuery = useCongregationDashboard(useIsFocused());
  const { currentMemberCount = 0, archivedMemberCount = 0 } = dashboardQuery.data ?? {};
  const hasMembers = currentMemberCount + archivedMemberCount > 0;
  return (
    <Screen
      kind="tab"
      title={t('settings.modules.congregation.title')}
      headerActions={
        hasMembers && (
          <IconButton
            variant="header"
            icon="person-add-outline"
            label={t('congregation.members.add')}
            onPress={() => navigation.navigate('NewMember')}
          />
        )
      }
    >
      <QueryView query={dashboardQuery}>
        {(dashboard) => (hasMembers ? <Dashboard dashboard={dashboard} /> : <EmptyRoster />)}
      </QueryView>
    </Screen>
  );
}
