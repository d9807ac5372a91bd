import { useState } from 'react';

import {
  Button,
  Field,
  ListCard,
  ListRow,
  PeriodStepper,
  Sheet,
  useActionRunner,
  useShowToast,
} from '@/components/ui';
import { t } from '@/constants/text';
import { isArchived, type Member } from '@/domain/congregation';
import { getMonthOf, getReportingMonth, type Month } from '@/domain/dates';
import { useUpdateMember } from '@/hooks/congregation';
import { useToday } from '@/hooks/core';
import { getErrorMessage } from '@/services/errors';

interface ArchiveSheetProps {
  member: Member;
  onArchive(endMonth: Month): Promise<void>;
  onClose(): void;
}

function ArchiveSheet({ member: { membershipStartMonth }, onArchive, onClose }: ArchiveSheetProps) {
  const today = useToday();
  const reportingMonth = getReportingMonth(today);
  const [endMonth, setEndMonth] = useState(
    membershipStartMonth > reportingMonth ? membershipStartMonth : reportingMonth,
  );
  const [errorMessage, setErrorMessage] = useState<string>();
  return (
    <Sheet title={t('congregation.detail.leave')} onClose={onClose}>
      <Field label={t('congregation.fields.membershipEndMonth')} errorMessage={errorMessage}>
        <PeriodStepper
          period="month"
          value={endMonth}
          maximumMonth={getMonthOf(today)}
          onChange={setEndMonth}
        />
      </Field>
      <Button
        icon="archive"
        label={t('congregation.detail.archive')}
        onPress={() => onArchive(endMonth).then(onClose, (error) => setErrorMessage(getErrorMessage(error)))}
      />
    </Sheet>
  );
}

export function MembershipActions({ member }: { member: Member }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const updateMember = useUpdateMember();
  const runAction = useActionRunner();
  const showToast = useShowToast();

  async function setEndMonth(membershipEndMonth: Month | null) {
    await updateMember(member.id, { membershipEndMonth });
    showToast({
      message: t(`congregation.detail.${membershipEndMonth ? 'archived' : 'restored'}`),
      undo: () => updateMember(member.id, { membershipEndMonth: member.membershipEndMonth }),
    });
  }

  return (
    <>
      <ListCard>
        {isArchived(member) ? (
          <ListRow
            icon="arrow-undo"
            title={t('congregation.detail.restore')}
            subtitle={t('congregation.detail.restoreHint')}
            onPress={() => runAction(() => setEndMonth(null))}
          />
        ) : (
          <ListRow
            icon="archive"
            title={t('congregation.detail.leave')}
            subtitle={t('congregation.detail.leaveHint')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListCard>
      {isSheetOpen && (
        <ArchiveSheet member={member} onArchive={setEndMonth} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
