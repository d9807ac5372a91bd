import type { IconName } from '@/components/ui';
import { t } from '@/constants/text';
import type { ColorName } from '@/constants/theme';
import { isLateReport, type ReportEntry } from '@/domain/congregation';

const STATE_STYLES = {
  missing: { icon: 'ellipse-outline', color: 'danger' },
  notEntered: { icon: 'ellipse-outline', color: 'secondaryText' },
  shared: { icon: 'checkmark-circle', color: 'success' },
  late: { icon: 'checkmark-circle', color: 'success' },
  needsHours: { icon: 'checkmark-circle-outline', color: 'warning' },
  notShared: { icon: 'remove-circle', color: 'secondaryText' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

function getStateName({ month, role, report }: ReportEntry, isExpected: boolean): keyof typeof STATE_STYLES {
  if (!report) return isExpected ? 'missing' : 'notEntered';
  if (!report.participated) return 'notShared';
  if (role !== 'publisher' && report.hours === null) return 'needsHours';
  return isLateReport({ month, countedMonth: report.countedMonth }) ? 'late' : 'shared';
}

/** `isExpected` is false for a month whose report is optional, such as one before the membership. */
export function getReportState(entry: ReportEntry, isExpected: boolean) {
  const name = getStateName(entry, isExpected);
  return { ...STATE_STYLES[name], label: t(`congregation.report.states.${name}`) };
}
