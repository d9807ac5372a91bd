import { AppText, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';
import {
  listGroupRows,
  listRoleRows,
  type SummaryTotals,
  TOTAL_NAMES,
  type TotalsRow,
} from '@/domain/congregation';
import { joinDetails } from '@/utils/text';

import { ExpandableList } from './ExpandableList';
import { type FigureRow, FigureTable } from './FigureTable';

const HEADER = TOTAL_NAMES.map((name) => t(`congregation.figures.${name}`));
const INITIAL_GROUP_COUNT = 10;

function toFigureRow(row: TotalsRow): FigureRow {
  return { label: row.label, cells: TOTAL_NAMES.map((name) => row[name]) };
}

export function SummaryTables({ figures }: { figures: SummaryTotals }) {
  const { lateReportCount, totals, totalsByGroup } = figures;
  return (
    <>
      <SectionTitle title={t('congregation.summary.byRole')} />
      <FigureTable
        header={HEADER}
        rows={listRoleRows(figures).map(toFigureRow)}
        totalRow={toFigureRow({ label: t('congregation.figures.total'), ...totals })}
      />
      <AppText variant="caption" color="secondaryText">
        {joinDetails(
          [
            t('congregation.summary.countingNote'),
            lateReportCount > 0 && t('congregation.summary.includesLate', { count: lateReportCount }),
          ],
          ' ',
        )}
      </AppText>
      {totalsByGroup.some(({ group }) => group !== '') && (
        <>
          <SectionTitle title={t('congregation.summary.byGroup')} />
          <ExpandableList items={listGroupRows(figures)} initialCount={INITIAL_GROUP_COUNT}>
            {(rows) => <FigureTable header={HEADER} rows={rows.map(toFigureRow)} />}
          </ExpandableList>
        </>
      )}
    </>
  );
}
