import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { RouteProps } from '@/app/navigation/screenTypes';
import { CollectionHeader } from '@/components/congregation/CollectionHeader';
import { GroupHeader } from '@/components/congregation/GroupHeader';
import { ReportRow } from '@/components/congregation/ReportRow';
import { useReportEditor } from '@/components/congregation/useReportEditor';
import {
  Button,
  Choices,
  Column,
  EmptyState,
  IconButton,
  ListCard,
  Row,
  Screen,
  useActionRunner,
  VirtualList,
} from '@/components/ui';
import { t } from '@/constants/text';
import { formatMonth } from '@/domain/dates';
import { useCollectionEntries, useCollectionProgress, useShareMissingList } from '@/hooks/congregation';

export function ReportCollectionScreen({ route }: RouteProps<'ReportCollection'>) {
  const navigation = useNavigation();
  const [searchQuery, setSearchQuery] = useState('');
  const { entriesQuery, selection, updateSelection, retainMember } = useCollectionEntries(
    { status: 'all', ...route.params },
    searchQuery,
  );
  const { month, status } = selection;
  const progress = useCollectionProgress(month).data;
  const editor = useReportEditor(retainMember);
  const shareMissingList = useShareMissingList();
  const runAction = useActionRunner();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const openMember = useCallback(
    (memberId: string) => navigation.navigate('MemberDetail', { memberId }),
    [navigation],
  );

  const { memberCount = 0, receivedCount = 0 } = progress ?? {};
  const counts = { all: memberCount, missing: memberCount - receivedCount, received: receivedCount };
  const emptyKey = searchQuery
    ? 'congregation.noMatch'
    : (`congregation.collection.empty.${memberCount === 0 ? 'all' : status}` as const);

  return (
    <Screen
      title={t('congregation.collection.title', { month: formatMonth(month, 'monthName') })}
      isScrollable={false}
      headerActions={
        counts.missing > 0 && (
          <IconButton
            variant="header"
            icon="share-outline"
            label={t('congregation.collection.shareMissing')}
            onPress={() => runAction(() => shareMissingList(month))}
          />
        )
      }
      toolbar={
        <Choices
          label={t('congregation.collection.filter')}
          options={(['all', 'missing', 'received'] as const).map((value) => ({
            value,
            label: t(`congregation.collection.statuses.${value}`, { count: counts[value] }),
          }))}
          value={status}
          onChange={(newStatus) => updateSelection({ status: newStatus })}
        />
      }
      footer={
        // While typing, the rows need the space above the keyboard.
        !isKeyboardVisible && (
          <Row gap="sm" align="stretch">
            <Button
              variant="secondary"
              icon="chatbubbles"
              label={t('congregation.collection.paste')}
              accessibilityLabel={t('congregation.dashboard.paste')}
              onPress={() => navigation.navigate('PasteReports', { month })}
              isFlexible
            />
            <Button
              icon="stats-chart"
              label={t('congregation.summary.title')}
              onPress={() => navigation.navigate('CongregationSummary', { month })}
              isFlexible
            />
          </Row>
        )
      }
    >
      <VirtualList
        key={status}
        hasInputs
        query={entriesQuery}
        header={
          <CollectionHeader
            month={month}
            onMonthChange={(newMonth) => updateSelection({ month: newMonth })}
            searchQuery={searchQuery}
            onSearch={setSearchQuery}
            progress={progress}
          />
        }
        keyExtractor={(entry) => entry.memberId}
        renderItem={({ item: entry, index }) => (
          <Column gap="xs">
            {entry.group !== entriesQuery.data?.[index - 1]?.group && (
              <GroupHeader
                group={entry.group}
                counts={progress?.groups.find(({ group }) => group === entry.group)}
                onShareMissing={() => runAction(() => shareMissingList(month, entry.group))}
              />
            )}
            <ListCard>
              <ReportRow
                key={`${entry.month} ${entry.memberId}`}
                entry={entry}
                title={entry.displayName}
                editor={editor}
                onOpenMember={openMember}
              />
            </ListCard>
          </Column>
        )}
        emptyState={
          <EmptyState
            icon="file-tray-full"
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          />
        }
      />
    </Screen>
  );
}
