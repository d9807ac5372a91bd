import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { RouteProps } from '@/app/navigation/screenTypes';
import { ChatPreview } from '@/components/chatReports/ChatPreview';
import { ChatTextForm } from '@/components/chatReports/ChatTextForm';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { EmptyState, RecordScreen, Screen } from '@/components/ui';
import { t } from '@/constants/text';
import { type ChatReport, parseChatReports } from '@/domain/chatReports';
import { getActivityWindowStart, type Member } from '@/domain/congregation';
import { useMembers } from '@/hooks/congregation';
import { useToday } from '@/hooks/core';

export function PasteReportsScreen({ route }: RouteProps<'PasteReports'>) {
  const { month } = route.params;
  const navigation = useNavigation();
  const currentDate = useToday();
  const membersQuery = useMembers();
  const [text, setText] = useState('');
  const [reports, setReports] = useState<ChatReport[] | null>(null);
  const close = useDiscardGuard(text.trim() !== '');

  function renderStep(allMembers: Member[]) {
    // A member who left recently may still owe a report.
    const earliestEndMonth = getActivityWindowStart(month);
    const members = allMembers.filter(
      ({ membershipEndMonth }) => (membershipEndMonth ?? month) >= earliestEndMonth,
    );
    if (members.length === 0)
      return (
        <Screen title={t('chatReports.title')}>
          <EmptyState
            icon="people"
            title={t('chatReports.noMembers.title')}
            message={t('chatReports.noMembers.message')}
            action={{ label: t('roster.title'), onPress: () => navigation.navigate('RosterImport') }}
          />
        </Screen>
      );
    if (reports)
      return (
        <ChatPreview
          reports={reports}
          members={members}
          month={month}
          onEditText={() => setReports(null)}
          onDone={close}
        />
      );
    return (
      <ChatTextForm
        month={month}
        text={text}
        onTextChange={setText}
        onPreview={() => setReports(parseChatReports({ text, members, currentDate }))}
      />
    );
  }

  return (
    <RecordScreen title={t('chatReports.title')} query={membersQuery}>
      {renderStep}
    </RecordScreen>
  );
}
