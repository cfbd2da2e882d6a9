import type { Table, TableRow } from '../layout/findTables';
import { cellText } from '../sheets/sheet';
import { RowFault } from './rowFault';

/**
 * In a CSV file, a separator too many or too few moves every later figure into another column.
 * Gives a check that throws for such a row.
 */
export function rowShapeCheck({ layout, rows }: Table): (row: TableRow) => void {
  const csv = rows[0]?.sheet.csv;
  if (!csv) return () => {};
  const width = layout.columns.length;
  const lastRead = Math.max(...Object.values(layout.taken).map(({ index }) => index));
  const entries = rows.filter(({ isHeading }) => !isHeading);
  // Some programs end every row with a separator, and some leave out a row's last empty cells.
  const padsAll = entries.length > 1 && entries.every(({ cells }) => cells.length > width);
  const usualWidth = padsAll
    ? entries.reduce((least, { cells }) => Math.min(least, cells.length), Infinity)
    : width;
  const keepsEmptyEnds = entries.some(
    ({ cells }) => cells.length >= width && cellText(cells.at(-1)) === '',
  );

  return ({ cells, number, sheet }) => {
    const counts = { found: cells.length, expected: width };
    if (cells.length > width) {
      const hasSurplus = cells.slice(width).some((cell) => cellText(cell) !== '');
      const line = csv.separator === ',' ? cells.join('\n') : '';
      const splitFigure = cells.length > usualWidth ? /^\d+\n\d+$/m : /^0\n\d+$/m;
      if (hasSurplus || splitFigure.test(line)) throw new RowFault('extraCells', counts);
    }
    const isCutOff = csv.endsMidLine && number === sheet.rows.length;
    if (cells.length <= lastRead && (keepsEmptyEnds || isCutOff)) {
      throw new RowFault('missingCells', counts);
    }
  };
}
