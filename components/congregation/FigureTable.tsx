import { StyleSheet } from 'react-native';

import { AppText, Column, ListCard, Row } from '@/components/ui';
import { type ColorName, SPACING } from '@/constants/theme';
import { formatNumber } from '@/domain/dates';
import { useTheme } from '@/hooks/preferences';
import { joinDetails } from '@/utils/text';

const EMPTY_CELL_TEXT = '–';

export interface FigureRow {
  label: string;
  /** A remark on a line of its own, under the figures. */
  note?: string;
  cells: (number | { text: string; color: ColorName } | null)[];
}

interface FigureTableProps {
  /** The titles of the figure columns. */
  header: string[];
  rows: FigureRow[];
  totalRow?: FigureRow;
}

function TableRow({ header, row, isTotal }: { header: string[]; row: FigureRow; isTotal?: boolean }) {
  const cells = row.cells.map((cell) =>
    typeof cell === 'number' ? { text: formatNumber(cell), color: 'text' as const } : cell,
  );
  const cellLabels = cells.map((cell, index) => cell && `${header[index]} ${cell.text}`);
  const variant = isTotal ? 'strong' : 'body';
  return (
    <Column
      gap="none"
      accessible
      role="group"
      aria-label={joinDetails([row.label, joinDetails([...cellLabels, row.note], ', ')], ': ')}
      style={styles.row}
    >
      <Row gap="none">
        <AppText variant={variant} maxFontSizeMultiplier={1.15} isFlexible>
          {row.label}
        </AppText>
        {cells.map((cell, index) => (
          <AppText
            key={header[index]}
            variant={typeof row.cells[index] === 'number' ? variant : 'caption'}
            color={cell?.color ?? 'secondaryText'}
            align="right"
            maxFontSizeMultiplier={1.15}
            style={styles.cell}
          >
            {cell?.text ?? EMPTY_CELL_TEXT}
          </AppText>
        ))}
      </Row>
      {row.note ? (
        <AppText variant="caption" color="secondaryText">
          {row.note}
        </AppText>
      ) : null}
    </Column>
  );
}

/** A screen reader reads each row as one item, with its column titles. */
export function FigureTable({ header, rows, totalRow }: FigureTableProps) {
  const { colors } = useTheme();
  return (
    <ListCard>
      <Row
        aria-hidden
        gap="none"
        style={[styles.row, styles.header, { backgroundColor: colors.raisedSurface }]}
      >
        {header.map((title) => (
          <AppText key={title} variant="small" align="right" maxFontSizeMultiplier={1.15} style={styles.cell}>
            {title}
          </AppText>
        ))}
      </Row>
      {rows.map((row, index) => (
        <TableRow key={index} header={header} row={row} />
      ))}
      {totalRow && <TableRow header={header} row={totalRow} isTotal />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 9 },
  header: { justifyContent: 'flex-end' },
  cell: { width: '21%' },
});
