import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { parseReminderIdentifier } from '@/domain/reminders';

type Routes = ReactNavigation.RootParamList;
type Route = { [Name in keyof Routes]: [name: Name, params: Routes[Name]] }[keyof Routes];

function getReminderRoute(identifier: string): Route {
  const { kind, targetId } = parseReminderIdentifier(identifier);
  switch (kind) {
    case 'visit':
      return ['ReturnVisitDetail', { returnVisitId: targetId }];
    case 'assignment':
      return ['AssignmentDetail', { assignmentId: targetId }];
    case 'report':
      return ['MonthReport', { month: targetId }];
    case 'missingReports':
      return ['ReportCollection', { month: targetId, status: 'missing' }];
    case 'summary':
      return ['CongregationSummary', { month: targetId }];
    default:
      return ['Reminders', undefined];
  }
}

/** Returns a function that opens the record or month of a reminder. */
export function useOpenReminder(): (identifier: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (identifier) => {
      const [name, params] = getReminderRoute(identifier);
      // `navigate` would reuse an open screen of the same name, which keeps the state of its previous params.
      navigation.dispatch(StackActions.push(name, params));
    },
    [navigation],
  );
}
