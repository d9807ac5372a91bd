import type { RouteProps } from '@/app/navigation/screenTypes';
import { MemberForm } from '@/components/congregation/MemberForm';
import { RecordScreen } from '@/components/ui';
import { t } from '@/constants/text';
import { useCollectionProgress, useMember, useReportingMonth } from '@/hooks/congregation';

/** A member who started in a closed month would be missing from it, and so be irregular at once. */
export function NewMemberScreen() {
  const progressQuery = useCollectionProgress(useReportingMonth());
  return (
    <RecordScreen title={t('congregation.editor.newTitle')} query={progressQuery}>
      {({ nextOpenMonth }) => (
        <MemberForm
          defaultValues={{
            displayName: '',
            group: '',
            role: 'publisher',
            membershipStartMonth: nextOpenMonth,
          }}
        />
      )}
    </RecordScreen>
  );
}

export function EditMemberScreen({ route }: RouteProps<'EditMember'>) {
  return (
    <RecordScreen title={t('congregation.editor.editTitle')} query={useMember(route.params.memberId)}>
      {(member) => <MemberForm memberId={member.id} defaultValues={member} />}
    </RecordScreen>
  );
}
