import { useNavigation } from '@react-navigation/native';

import { Avatar, ListCard, ListRow } from '@/components/ui';
import { t } from '@/constants/text';
import type { NamedAssignment } from '@/domain/assignments';

function PersonRow({
  memberId,
  name,
  part,
}: {
  memberId: string;
  name: string;
  part: 'member' | 'assistant';
}) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={t(`assignments.fields.${part}`)}
      onPress={() => navigation.navigate('MemberDetail', { memberId })}
    />
  );
}

export function AssignmentPeople({ assignment }: { assignment: NamedAssignment }) {
  const { memberId, memberName, assistantId, assistantName } = assignment;
  return (
    <ListCard>
      <PersonRow memberId={memberId} name={memberName} part="member" />
      {assistantId !== null && assistantName !== null && (
        <PersonRow memberId={assistantId} name={assistantName} part="assistant" />
      )}
    </ListCard>
  );
}
