import { useMemo, useState } from 'react';

import { useConfirmDiscard } from '@/components/form/useDiscardGuard';
import {
  type Action,
  Banner,
  Button,
  Column,
  EmptyState,
  Field,
  ListCard,
  ListRow,
  MonthPicker,
  Row,
  Screen,
  SectionTitle,
  Tile,
  useActionRunner,
  useShowToast,
  VirtualList,
} from '@/components/ui';
import { t } from '@/constants/text';
import type { Member } from '@/domain/congregation';
import { formatNumber, type Month } from '@/domain/dates';
import {
  listMembersToAdd,
  listUnansweredItems,
  type ParsedRoster,
  planRosterImport,
  type RosterAnswer,
  type RosterAnswers,
  type RosterPlanItem,
  type RosterValidationError,
} from '@/domain/roster';
import { useCollectionProgress, useReportingMonth } from '@/hooks/congregation';
import { usePlatform } from '@/hooks/core';
import { useImportRoster } from '@/hooks/roster';

import { AnswerChoices, RosterErrorRow, RosterMemberRow } from './RosterRows';

type PreviewRow = RosterPlanItem | { status: 'problem'; index: number; error: RosterValidationError };

interface RosterPreviewProps {
  sourceName: string;
  roster: ParsedRoster;
  storedMembers: Member[];
  /** The way out when `roster` has errors. */
  retryAction: Action;
  onChangeSource(): void;
  onDone(): void;
}

export function RosterPreview({
  sourceName,
  roster,
  storedMembers,
  retryAction,
  onChangeSource,
  onDone,
}: RosterPreviewProps) {
  const { haptics } = usePlatform();
  const runAction = useActionRunner();
  const showToast = useShowToast();
  const confirmDiscard = useConfirmDiscard();
  const importRoster = useImportRoster();
  const reportingMonth = useReportingMonth();
  const firstOpenMonth = useCollectionProgress(reportingMonth).data?.nextOpenMonth;
  const [selectedMonth, setSelectedMonth] = useState<Month>();
  const membershipStartMonth = selectedMonth ?? firstOpenMonth ?? reportingMonth;
  const [answers, setAnswers] = useState<RosterAnswers>({});
  const [isSaving, setIsSaving] = useState(false);
  // Planned once, so that the rows do not turn into existing members while the screen closes.
  const [plan] = useState(() => planRosterImport(roster.members, storedMembers));
  const errors = roster.validationErrors;
  const inputError = errors.find(({ rowNumber }) => rowNumber === null);
  const rows = useMemo(
    (): PreviewRow[] => [
      ...errors.flatMap((error, index) =>
        error.rowNumber === null ? [] : [{ status: 'problem' as const, index, error }],
      ),
      ...['ambiguous', 'new', 'existing'].flatMap((status) => plan.filter((item) => item.status === status)),
    ],
    [errors, plan],
  );
  const questions = plan.filter(({ status }) => status === 'ambiguous');
  const distinctAnswers = [...new Set(questions.map(({ index }) => answers[index]))];
  const unansweredCount = listUnansweredItems(plan, answers).length;
  const newCount = listMembersToAdd(plan, answers).length;

  function answerQuestions(items: RosterPlanItem[], answer: RosterAnswer) {
    setAnswers((previous) => ({
      ...previous,
      ...Object.fromEntries(items.map(({ index }) => [index, answer])),
    }));
  }

  async function changeSource() {
    if (Object.keys(answers).length === 0 || (await confirmDiscard())) onChangeSource();
  }

  async function saveMembers() {
    setIsSaving(true);
    try {
      const count = await importRoster(roster, { answers, membershipStartMonth });
      haptics.playFeedback('success');
      showToast({ message: t('roster.added', { count }) });
      onDone();
    } catch (error) {
      setIsSaving(false);
      throw error;
    }
  }

  function renderMainButton() {
    if (errors.length > 0) return <Button {...retryAction} />;
    if (newCount + unansweredCount === 0) return <Button label={t('common.done')} onPress={onDone} />;
    return (
      <Button
        icon={unansweredCount > 0 ? 'help-circle' : 'person-add'}
        label={
          unansweredCount > 0
            ? t('roster.unanswered', { count: unansweredCount })
            : t('roster.add', { count: newCount })
        }
        isDisabled={unansweredCount > 0}
        isBusy={isSaving}
        onPress={() => runAction(saveMembers)}
      />
    );
  }

  const summary = (
    <>
      <Row gap="sm" align="stretch">
        <Tile icon="person-add" tone="success" label={t('roster.tiles.new')} value={formatNumber(newCount)} />
        <Tile
          icon="people"
          label={t('roster.tiles.existing')}
          value={formatNumber(plan.length - newCount - unansweredCount)}
        />
        {errors.length > 0 ? (
          <Tile
            icon="alert-circle"
            tone="danger"
            label={t('roster.tiles.problem')}
            value={formatNumber(errors.length)}
          />
        ) : (
          <Tile
            icon="help-circle"
            tone="warning"
            label={t('roster.tiles.ambiguous')}
            value={formatNumber(unansweredCount)}
          />
        )}
      </Row>
      {errors.length > 0 && <Banner tone="danger" message={t('roster.blocked')} />}
      {errors.length + newCount + questions.length === 0 && (
        <Banner tone="success" message={t('roster.nothingNew')} />
      )}
      {errors.length === 0 && newCount + questions.length > 0 && (
        <Field label={t('roster.startMonth')}>
          <MonthPicker value={membershipStartMonth} onChange={setSelectedMonth} />
        </Field>
      )}
    </>
  );

  return (
    <Screen title={t('roster.title')} isScrollable={false} footer={renderMainButton()}>
      <VirtualList
        query={{ data: rows, isError: false, refetch: () => {} }}
        keyExtractor={({ status, index }) => `${status} ${index}`}
        getItemType={({ status }) => status}
        header={
          <>
            <ListCard>
              <ListRow
                icon="document-text"
                title={sourceName}
                subtitle={inputError ? undefined : t('roster.rowCount', { count: plan.length })}
                trailing={<Button variant="plain" label={t('roster.change')} onPress={changeSource} />}
              />
            </ListCard>
            {!inputError && summary}
          </>
        }
        renderItem={({ item, index }) => {
          const isSectionStart = rows[index - 1]?.status !== item.status;
          return (
            <Column gap="sm">
              {isSectionStart && <SectionTitle title={t(`roster.sections.${item.status}`)} />}
              {isSectionStart && item.status === 'ambiguous' && questions.length > 1 && (
                <Field label={t('roster.answerAll')}>
                  <AnswerChoices
                    label={t('roster.answerAll')}
                    answer={distinctAnswers.length === 1 ? distinctAnswers[0] : undefined}
                    onAnswer={(answer) => answerQuestions(questions, answer)}
                  />
                </Field>
              )}
              {item.status === 'problem' ? (
                <RosterErrorRow error={item.error} />
              ) : (
                <RosterMemberRow
                  item={item}
                  answer={answers[item.index]}
                  onAnswer={(answer) => answerQuestions([item], answer)}
                />
              )}
            </Column>
          );
        }}
        emptyState={
          <EmptyState
            icon="alert-circle"
            tone="danger"
            title={t('roster.unreadable')}
            message={inputError?.message ?? ''}
          />
        }
      />
    </Screen>
  );
}
