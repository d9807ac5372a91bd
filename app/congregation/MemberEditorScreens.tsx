import type { RouteProps } from '@/app/navigation/screenTypes';
import { MemberForm } from '@/components/congregation/MemberForm';
import { RecordScreen } from '@/components/ui';
import { t } from '@/constants/text';
import { useMember } from '@/hooks/congregation';

export function NewMemberScreen() {
  return <MemberForm />;
}

export function EditMemberScreen({ route }: RouteProps<'EditMember'>) {
  return (
    <RecordScreen title={t('congregation.editor.editTitle')} query={useMember(route.params.memberId)}>
      {(member) => <MemberForm member={member} />}
    </RecordScreen>
  );
}
