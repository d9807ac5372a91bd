import { t } from '@/constants/text';
import type { ChatFigures } from '@/domain/chatReports';
import { joinDetails } from '@/utils/text';

export function describeFigures({ participated, studies, hours, creditHours }: ChatFigures): string {
  return joinDetails([
    t(participated ? 'chatReports.figures.shared' : 'chatReports.figures.notShared'),
    studies > 0 && t('chatReports.figures.studies', { count: studies }),
    hours !== null && t('chatReports.figures.hours', { hours }),
    creditHours !== null && t('chatReports.figures.credit', { hours: creditHours }),
  ]);
}
