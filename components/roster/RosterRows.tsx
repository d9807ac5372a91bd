import { StyleSheet } from 'react-native';

import { AppText, Avatar, Choices, Column, ListCard, ListRow } from '@/components/ui';
import { t } from '@/constants/text';
import { SPACING } from '@/constants/theme';
import { describeMember, isArchived, type Member } from '@/domain/congregation';
import { formatMonth } from '@/domain/dates';
import type { RosterAnswer, RosterPlanItem, RosterValidationError } from '@/domain/roster';
import { joinDetails } from '@/utils/text';

const MAX_SHOWN_MATCH_COUNT = 3;

function describeStoredMember(member: Member): string {
  const { membershipEndMonth } = member;
  return joinDetails([
    describeMember(member),
    membershipEndMonth && t('roster.left', { month: formatMonth(membershipEndMonth) }),
  ]);
}

interface AnswerProps {
  answer: RosterAnswer | undefined;
  onAnswer(answer: RosterAnswer): void;
}

export function AnswerChoices({ label, answer, onAnswer }: AnswerProps & { label: string }) {
  const options = (['samePerson', 'differentPerson'] as const).map((value) => ({
    value,
    label: t(`roster.answers.${value}`),
  }));
  return <Choices label={label} options={options} value={answer} onChange={onAnswer} />;
}

export function RosterErrorRow({ error: { rowNumber, message } }: { error: RosterValidationError }) {
  return (
    <ListCard>
      <ListRow
        icon="alert-circle"
        tone="danger"
        title={rowNumber === null ? t('roster.unreadable') : t('roster.row', { rowNumber })}
        subtitle={message}
      />
    </ListCard>
  );
}

export function RosterMemberRow({
  item: { member, status, matches },
  ...answerProps
}: AnswerProps & { item: RosterPlanItem }) {
  const differsFromStored =
    status === 'existing' && (matches[0].role !== member.role || isArchived(matches[0]));
  const matchLines = matches
    .slice(0, MAX_SHOWN_MATCH_COUNT)
    .map((match) =>
      t('roster.inSheaf', { details: joinDetails([match.displayName, describeStoredMember(match)]) }),
    );
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={member.displayName} />}
        title={member.displayName}
        subtitle={describeMember(member)}
      >
        {differsFromStored && (
          <AppText variant="caption" color="warning">
            {t('roster.unchanged', { details: describeStoredMember(matches[0]) })}
          </AppText>
        )}
      </ListRow>
      {status === 'ambiguous' && (
        <Column gap="sm" style={styles.question}>
          <AppText variant="caption">{matchLines.join('\n') || t('roster.repeated')}</AppText>
          <AnswerChoices label={t('roster.answerFor', { name: member.displayName })} {...answerProps} />
        </Column>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
