import { useNavigation } from '@react-navigation/native';

import { Avatar, ListRow } from '@/components/ui';
import type { MemberWithStatus } from '@/db/congregation';
import { describeMember, isArchived } from '@/domain/congregation';

import { StatusPill } from './StatusPill';

export function MemberRow({ member }: { member: MemberWithStatus }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={describeMember(member)}
      onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
    >
      {member.status !== 'regular' && !isArchived(member) && <StatusPill status={member.status} />}
    </ListRow>
  );
}
