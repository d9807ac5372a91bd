import { useState } from 'react';

import { Button, Field, ListCard, ListRow, PeriodStepper, Sheet, useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import { buildReturnChanges, type Member } from '@/domain/congregation';
import { addMonths, getMonthOf, getReportingMonth, type Month } from '@/domain/dates';
import { useUpdateMember } from '@/hooks/congregation';
import { useToday } from '@/hooks/core';
import { getErrorMessage } from '@/services/errors';

interface MonthSheetProps {
  title: string;
  label: string;
  confirmLabel: string;
  minimumMonth: Month;
  onConfirm(month: Month): Promise<void>;
  onClose(): void;
}

function MonthSheet({ title, label, confirmLabel, minimumMonth, onConfirm, onClose }: MonthSheetProps) {
  const today = useToday();
  const reportingMonth = getReportingMonth(today);
  const [month, setMonth] = useState(minimumMonth > reportingMonth ? minimumMonth : reportingMonth);
  const [errorMessage, setErrorMessage] = useState<string>();
  return (
    <Sheet title={title} onClose={onClose}>
      <Field label={label} errorMessage={errorMessage}>
        <PeriodStepper
          period="month"
          value={month}
          minimumMonth={minimumMonth}
          maximumMonth={getMonthOf(today)}
          onChange={setMonth}
        />
      </Field>
      <Button
        label={confirmLabel}
        onPress={() => onConfirm(month).then(onClose, (error) => setErrorMessage(getErrorMessage(error)))}
      />
    </Sheet>
  );
}

export function MembershipActions({ member }: { member: Member }) {
  const [openSheet, setOpenSheet] = useState<Omit<MonthSheetProps, 'onClose'> | null>(null);
  const updateMember = useUpdateMember();
  const showToast = useShowToast();
  const { id, membershipStartMonth, membershipEndMonth, absentMonths } = member;

  async function saveMembership(changes: Partial<Member>, message: string) {
    await updateMember(id, changes);
    showToast({ message, undo: () => updateMember(id, { membershipEndMonth, absentMonths }) });
  }

  const sheet: Omit<MonthSheetProps, 'onClose'> = membershipEndMonth
    ? {
        title: t('congregation.detail.restore'),
        label: t('congregation.fields.returnMonth'),
        confirmLabel: t('congregation.detail.restoreConfirm'),
        minimumMonth: addMonths(membershipEndMonth, 1),
        onConfirm: (month) =>
          saveMembership(buildReturnChanges(member, month), t('congregation.detail.restored')),
      }
    : {
        title: t('congregation.detail.leave'),
        label: t('congregation.fields.membershipEndMonth'),
        confirmLabel: t('congregation.detail.archive'),
        minimumMonth: membershipStartMonth,
        onConfirm: (month) =>
          saveMembership({ membershipEndMonth: month }, t('congregation.detail.archived')),
      };

  return (
    <>
      <ListCard>
        <ListRow
          icon={membershipEndMonth ? 'arrow-undo' : 'archive'}
          title={sheet.title}
          subtitle={t(`congregation.detail.${membershipEndMonth ? 'restoreHint' : 'leaveHint'}`)}
          onPress={() => setOpenSheet(sheet)}
        />
      </ListCard>
      {openSheet && <MonthSheet {...openSheet} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
