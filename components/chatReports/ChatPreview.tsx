import { useMemo, useState } from 'react';

import { MemberPicker } from '@/components/congregation/MemberPicker';
import { useConfirmDiscard } from '@/components/form/useDiscardGuard';
import {
  Banner,
  Button,
  Column,
  IconButton,
  LoadingState,
  Row,
  Screen,
  SectionTitle,
  Tile,
  useActionRunner,
  useShowToast,
  VirtualList,
} from '@/components/ui';
import { t } from '@/constants/text';
import {
  type ChatReport,
  getReportKey,
  isQuestion,
  listDraftMonths,
  type ReportDraft,
  reviewDrafts,
  type ReviewItem,
} from '@/domain/chatReports';
import type { Member } from '@/domain/congregation';
import { formatMonth, formatNumber, type Month } from '@/domain/dates';
import { useRecordChatReports, useStoredReports } from '@/hooks/chatReports';
import { useClosedMonths } from '@/hooks/congregation';
import { usePlatform } from '@/hooks/core';
import { groupItems } from '@/utils/groupItems';

import { DraftEditor } from './DraftEditor';
import { ReviewCard } from './ReviewCard';

const SECTIONS = ['question', 'ready', 'omitted', 'recorded'] as const;

function getSection(item: ReviewItem): (typeof SECTIONS)[number] {
  if (item.status === 'ready' || item.status === 'recorded') return item.status;
  return isQuestion(item) ? 'question' : 'omitted';
}

interface ChatPreviewProps {
  reports: ChatReport[];
  members: Member[];
  month: Month;
  onEditText(): void;
  onDone(): void;
}

export function ChatPreview({ reports, members, month, onEditText, onDone }: ChatPreviewProps) {
  const { haptics } = usePlatform();
  const runAction = useActionRunner();
  const showToast = useShowToast();
  const confirmDiscard = useConfirmDiscard();
  const recordChatReports = useRecordChatReports();
  const [drafts, setDrafts] = useState<ReportDraft[]>(reports);
  const [overlay, setOverlay] = useState<{ kind: 'editor' | 'memberPicker'; item: ReviewItem } | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const draftMonths = listDraftMonths(drafts);
  const { data: storedReports, isError, refetch } = useStoredReports(draftMonths);
  const closedMonths = useClosedMonths(draftMonths[0] ?? month).data;
  const membersById = useMemo(() => new Map(members.map((member) => [member.id, member])), [members]);
  const itemsBySection = useMemo(
    () =>
      groupItems(storedReports ? reviewDrafts(drafts, members, storedReports, closedMonths) : [], (item) => [
        getSection(item),
      ]),
    [drafts, members, storedReports, closedMonths],
  );
  const items = useMemo(
    () => SECTIONS.flatMap((section) => itemsBySection.get(section) ?? []),
    [itemsBySection],
  );
  const [questionCount, readyCount, omittedCount] = SECTIONS.map(
    (section) => itemsBySection.get(section)?.length ?? 0,
  );
  const itemsWithoutMonth = items.filter((item) => item.draft.month === null && isQuestion(item));

  function updateDrafts(changedItems: ReviewItem[], changes: Partial<ReportDraft>) {
    const indexes = new Set(changedItems.map(({ index }) => index));
    setDrafts((previous) =>
      previous.map((draft, index) => (indexes.has(index) ? { ...draft, ...changes } : draft)),
    );
  }

  function preferItem(item: ReviewItem) {
    const key = getReportKey(item.draft);
    updateDrafts(
      items.filter((other) => other.index !== item.index && getReportKey(other.draft) === key),
      { isSkipped: true },
    );
  }

  async function editText() {
    if (drafts === reports || (await confirmDiscard())) onEditText();
  }

  async function recordReadyReports() {
    setIsSaving(true);
    try {
      const result = await recordChatReports(drafts);
      haptics.playFeedback('success');
      showToast({ message: t('chatReports.recorded', { count: result.recordedCount }) });
      // Open questions keep the screen open, so that their messages are not lost.
      if (result.questionCount === 0) onDone();
      else setIsSaving(false);
    } catch (error) {
      setIsSaving(false);
      throw error;
    }
  }

  const mainButton =
    readyCount + questionCount === 0 ? (
      <Button label={t('common.done')} isDisabled={!storedReports} onPress={onDone} />
    ) : (
      <Button
        icon={readyCount > 0 ? 'checkmark' : 'help-circle'}
        label={
          readyCount > 0
            ? t('chatReports.record', { count: readyCount })
            : t('chatReports.unanswered', { count: questionCount })
        }
        isDisabled={readyCount === 0}
        isBusy={isSaving}
        onPress={() => runAction(recordReadyReports)}
      />
    );

  return (
    <Screen
      title={t('chatReports.title')}
      isScrollable={false}
      headerActions={
        <IconButton
          variant="header"
          icon="create-outline"
          label={t('chatReports.editText')}
          onPress={editText}
        />
      }
      footer={mainButton}
    >
      <VirtualList
        query={{ data: items, isError, refetch }}
        keyExtractor={({ index }) => String(index)}
        getItemType={getSection}
        header={
          <>
            <Row gap="sm" align="stretch">
              <Tile
                icon="checkmark-circle"
                tone="success"
                label={t('chatReports.tiles.ready')}
                value={formatNumber(readyCount)}
              />
              <Tile
                icon="help-circle"
                tone="warning"
                label={t('chatReports.tiles.question')}
                value={formatNumber(questionCount)}
              />
              <Tile
                icon="remove-circle"
                label={t('chatReports.tiles.omitted')}
                value={formatNumber(omittedCount)}
              />
            </Row>
            {itemsWithoutMonth.length > 1 && (
              <Banner
                icon="calendar"
                message={t('chatReports.missingMonth', { count: itemsWithoutMonth.length })}
                actions={[
                  {
                    label: t('chatReports.useMonthForAll', { month: formatMonth(month) }),
                    onPress: () => updateDrafts(itemsWithoutMonth, { month }),
                  },
                ]}
              />
            )}
          </>
        }
        renderItem={({ item, index }) => (
          <Column gap="sm">
            {(!items[index - 1] || getSection(items[index - 1]) !== getSection(item)) && (
              <SectionTitle title={t(`chatReports.sections.${getSection(item)}`)} />
            )}
            <ReviewCard
              item={item}
              month={month}
              membersById={membersById}
              onChange={(changes) => updateDrafts([item], changes)}
              onChooseMember={() => setOverlay({ kind: 'memberPicker', item })}
              onEdit={() => setOverlay({ kind: 'editor', item })}
              onPrefer={() => preferItem(item)}
            />
          </Column>
        )}
        // There is always a draft, so the list is empty only until the stored reports have loaded.
        emptyState={<LoadingState />}
      />
      {overlay?.kind === 'editor' && (
        <DraftEditor
          item={overlay.item}
          members={members}
          month={month}
          onChange={(changes) => updateDrafts([overlay.item], changes)}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay?.kind === 'memberPicker' && (
        <MemberPicker
          title={t('chatReports.questions.needsMember')}
          members={members}
          onSelect={(memberId) => updateDrafts([overlay.item], { memberId })}
          onClose={() => setOverlay(null)}
        />
      )}
    </Screen>
  );
}
