import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { RouteProps } from '@/app/navigation/screenTypes';
import { MemberAssignments } from '@/components/assignments/MemberAssignments';
import { ExportButtons } from '@/components/congregation/ExportButtons';
import { MemberCard } from '@/components/congregation/MemberCard';
import { MembershipActions } from '@/components/congregation/MembershipActions';
import { PioneerProgressCard } from '@/components/congregation/PioneerProgressCard';
import { RecordCardEditor } from '@/components/congregation/RecordCardEditor';
import { RecordCardTable } from '@/components/congregation/RecordCardTable';
import { DeleteButton } from '@/components/form';
import { PeriodStepper, RecordScreen, Screen, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';
import { getMonthOf, getReportingMonth, getYearStartMonth } from '@/domain/dates';
import { useEraseMember, useExportRecordCards, useMemberRecord } from '@/hooks/congregation';
import { useToday } from '@/hooks/core';

export function MemberDetailScreen({ route }: RouteProps<'MemberDetail'>) {
  const { memberId } = route.params;
  const navigation = useNavigation();
  const today = useToday();
  const [yearStartMonth, setYearStartMonth] = useState(getYearStartMonth(getReportingMonth(today)));
  const [isEditing, setIsEditing] = useState(false);
  const eraseMember = useEraseMember();
  const exportRecordCards = useExportRecordCards();
  const title = t('congregation.detail.title');

  return (
    <RecordScreen title={title} query={useMemberRecord(memberId, yearStartMonth)}>
      {(record) => (
        <Screen
          title={title}
          headerActions={
            <DeleteButton
              label={t('congregation.detail.erase')}
              title={t('congregation.detail.eraseTitle', { name: record.member.displayName })}
              message={t('congregation.detail.eraseMessage')}
              run={() => eraseMember(memberId)}
              onDeleted={navigation.goBack}
            />
          }
        >
          <MemberCard record={record} />
          <SectionTitle
            title={t('congregation.card.title')}
            action={{
              label: t(isEditing ? 'common.done' : 'congregation.card.edit'),
              onPress: () => setIsEditing(!isEditing),
            }}
          />
          <PeriodStepper
            period="year"
            value={yearStartMonth}
            maximumMonth={getMonthOf(today)}
            onChange={setYearStartMonth}
          />
          {isEditing ? (
            <RecordCardEditor card={record} />
          ) : (
            <>
              {record.pioneerProgress && (
                <PioneerProgressCard
                  progress={record.pioneerProgress}
                  hasCredit={record.totals.creditHours > 0}
                />
              )}
              <RecordCardTable card={record} />
            </>
          )}
          <ExportButtons onExport={(format) => exportRecordCards({ memberId }, yearStartMonth, format)} />
          <MemberAssignments memberId={memberId} />
          <SectionTitle title={t('congregation.detail.membership')} />
          <MembershipActions member={record.member} />
        </Screen>
      )}
    </RecordScreen>
  );
}
