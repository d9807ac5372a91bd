import type { RouteProps } from '@/app/navigation/screenTypes';
import { AssignmentRow } from '@/components/assignments/AssignmentRow';
import { AppText, ListCard, Screen, SectionTitle, VirtualList } from '@/components/ui';
import { t } from '@/constants/text';
import { useAssignments } from '@/hooks/assignments';
import { useMember } from '@/hooks/congregation';
import { useCurrentDateTime } from '@/hooks/core';

/** Every assignment of one member, latest first. */
export function AssignmentHistoryScreen({ route }: RouteProps<'AssignmentHistory'>) {
  const { memberId } = route.params;
  const currentDateTime = useCurrentDateTime();
  const member = useMember(memberId).data;
  return (
    <Screen title={t('assignments.title')} isScrollable={false}>
      <VirtualList
        query={useAssignments({ personIds: [memberId] })}
        header={member && <SectionTitle title={member.displayName} />}
        keyExtractor={(assignment) => assignment.id}
        renderItem={({ item }) => (
          <ListCard>
            <AssignmentRow assignment={item} currentDateTime={currentDateTime} />
          </ListCard>
        )}
        emptyState={<AppText color="secondaryText">{t('assignments.noneForMember')}</AppText>}
      />
    </Screen>
  );
}
