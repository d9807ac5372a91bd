import { useNavigation } from '@react-navigation/native';

import { AppText, Avatar, Card, Column, IconButton, Row } from '@/components/ui';
import { t } from '@/constants/text';
import { describeMember } from '@/domain/congregation';
import { formatMonth } from '@/domain/dates';
import type { MemberRecord } from '@/services/congregation';

import { StatusPill } from './StatusPill';

export function MemberCard({ record: { member, status } }: { record: MemberRecord }) {
  const navigation = useNavigation();
  const startMonth = formatMonth(member.membershipStartMonth);
  return (
    <Card>
      <Row>
        <Avatar name={member.displayName} size={52} />
        <Column gap="none" isFlexible>
          <AppText variant="heading" role="heading" aria-level={2}>
            {member.displayName}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {describeMember(member)}
          </AppText>
        </Column>
        <IconButton
          variant="secondary"
          icon="pencil"
          label={t('congregation.editor.editTitle')}
          onPress={() => navigation.navigate('EditMember', { memberId: member.id })}
        />
      </Row>
      <Row gap="sm" canWrap>
        <StatusPill status={status} />
        <AppText variant="caption" color="secondaryText">
          {member.membershipEndMonth
            ? t('congregation.detail.until', { startMonth, endMonth: formatMonth(member.membershipEndMonth) })
            : t('congregation.detail.since', { month: startMonth })}
        </AppText>
      </Row>
    </Card>
  );
}
