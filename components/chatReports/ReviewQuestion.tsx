import { StyleSheet } from 'react-native';

import { type Action, AppText, Button, Column, Icon, Row } from '@/components/ui';
import { t } from '@/constants/text';
import { SPACING } from '@/constants/theme';
import type { QuestionItem, ReportDraft } from '@/domain/chatReports';
import { formatGroup, type Member } from '@/domain/congregation';
import { formatMonth, type Month } from '@/domain/dates';
import { joinDetails } from '@/utils/text';

import { describeFigures } from './describeFigures';

export interface ReviewHandlers {
  /** The month to offer when the draft has none. */
  month: Month;
  membersById: Map<string, Member>;
  onChange(changes: Partial<ReportDraft>): void;
  onChooseMember(): void;
  onEdit(): void;
  /** Leaves out the other drafts for the same member and month. */
  onPrefer(): void;
}

function listAnswers(
  { status, draft, report, storedReport }: QuestionItem,
  { month, membersById, onChange, onChooseMember, onEdit, onPrefer }: ReviewHandlers,
): Action[] {
  const editAction = { label: t('chatReports.actions.correct'), onPress: onEdit };
  switch (status) {
    case 'needsMember': {
      const candidates = draft.candidateIds.flatMap((id) => membersById.get(id) ?? []);
      return [
        ...candidates.map(({ id, displayName, group, role }) => ({
          label: joinDetails([
            displayName,
            group && formatGroup(group),
            role !== 'publisher' && t(`common.roles.${role}`),
          ]),
          onPress: () => onChange({ memberId: id }),
        })),
        {
          label: t(`chatReports.actions.${candidates.length > 0 ? 'otherMember' : 'chooseMember'}`),
          onPress: onChooseMember,
        },
      ];
    }
    case 'needsMonth':
      return [
        {
          label: t('chatReports.useMonth', { month: formatMonth(month, 'monthName') }),
          onPress: () => onChange({ month }),
        },
        { label: t('chatReports.actions.otherMonth'), onPress: onEdit },
      ];
    case 'notOnRoster':
      return [editAction];
    case 'needsCheck':
      return report
        ? [
            { label: t('chatReports.actions.confirm'), onPress: () => onChange({ confidence: 'certain' }) },
            editAction,
          ]
        : [editAction];
    case 'conflictsWithPasted':
      return [{ label: t('chatReports.actions.prefer'), onPress: onPrefer }];
    case 'conflictsWithStored':
      return [
        {
          label: t('chatReports.actions.replace'),
          onPress: () => onChange({ replacedReport: storedReport }),
        },
      ];
  }
}

export function ReviewQuestion({ item, ...handlers }: ReviewHandlers & { item: QuestionItem }) {
  const storedReport = item.status === 'conflictsWithStored' ? item.storedReport : undefined;
  return (
    <Column gap="sm" style={styles.question}>
      <Row gap="sm" align="flex-start">
        <Icon name="help-circle" color="warning" />
        <Column gap="none" isFlexible>
          <AppText variant="strong">{t(`chatReports.questions.${item.status}`)}</AppText>
          {storedReport && (
            <AppText variant="caption" color="secondaryText">
              {t('chatReports.stored', { figures: describeFigures(storedReport) })}
            </AppText>
          )}
        </Column>
      </Row>
      <Row gap="sm" canWrap>
        {listAnswers(item, handlers).map((answer, index) => (
          <Column key={index} style={styles.answer}>
            <Button variant="secondary" {...answer} />
          </Column>
        ))}
        <Column style={styles.answer}>
          <Button
            variant="plain"
            label={t(`chatReports.actions.${storedReport ? 'keep' : 'skip'}`)}
            onPress={() => handlers.onChange({ isSkipped: true })}
          />
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  answer: { flexGrow: 1, maxWidth: '100%' },
});
