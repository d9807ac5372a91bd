import type { ScreenGetters } from '@/app/navigation/screenTypes';
import type { Month } from '@/domain/dates';

import { ManualTotalsScreen } from './ManualTotalsScreen';
import { MonthReportScreen } from './MonthReportScreen';
import { ReportCommentScreen } from './ReportCommentScreen';
import { ReportTemplateScreen } from './ReportTemplateScreen';
import { RoleEditorScreen } from './RoleEditorScreen';

export interface ReportsRoutes {
  MonthReport: { month: Month } | undefined;
  ReportComment: { month: Month };
  ManualTotals: { month: Month };
  RoleEditor: { month: Month };
  ReportTemplate: undefined;
}

export const reportsScreens: ScreenGetters<ReportsRoutes> = {
  MonthReport: () => MonthReportScreen,
  ReportComment: () => ReportCommentScreen,
  ManualTotals: () => ManualTotalsScreen,
  RoleEditor: () => RoleEditorScreen,
  ReportTemplate: () => ReportTemplateScreen,
};
