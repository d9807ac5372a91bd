import type { ScreenGetters } from '@/app/navigation/screenTypes';
import type { CollectionFilter, MemberFilter } from '@/db/congregation';
import type { Month } from '@/domain/dates';

import { CongregationSummaryScreen } from './CongregationSummaryScreen';
import { GroupsScreen, RenameGroupScreen } from './GroupScreens';
import { MemberDetailScreen } from './MemberDetailScreen';
import { EditMemberScreen, NewMemberScreen } from './MemberEditorScreens';
import { MembersScreen } from './MembersScreen';
import { RecordCardExportScreen } from './RecordCardExportScreen';
import { ReportCollectionScreen } from './ReportCollectionScreen';

export interface CongregationRoutes {
  Members: Pick<MemberFilter, 'category'>;
  MemberDetail: { memberId: string };
  NewMember: undefined;
  EditMember: { memberId: string };
  Groups: undefined;
  RenameGroup: { group: string };
  ReportCollection: { month: Month; status?: CollectionFilter['status'] };
  CongregationSummary: { month: Month };
  RecordCardExport: undefined;
}

export const congregationScreens: ScreenGetters<CongregationRoutes> = {
  Members: () => MembersScreen,
  MemberDetail: () => MemberDetailScreen,
  NewMember: () => NewMemberScreen,
  EditMember: () => EditMemberScreen,
  Groups: () => GroupsScreen,
  RenameGroup: () => RenameGroupScreen,
  ReportCollection: () => ReportCollectionScreen,
  CongregationSummary: () => CongregationSummaryScreen,
  RecordCardExport: () => RecordCardExportScreen,
};
