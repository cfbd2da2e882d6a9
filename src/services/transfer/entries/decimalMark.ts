import { readNumber, type DecimalMark } from '@/utils/readNumber';

import { NUMBER_FIELDS, type Column, type Layout } from '../layout/fields';
import type { Table } from '../layout/findTables';
import { namesLimit } from '../layout/headerMeaning';

/** A figure such as `1,000`, and where it is. */
export interface DoubtfulFigure {
  text: string;
  rowNumber: number;
  column: Column;
  valueWith: Record<DecimalMark, number>;
}

interface DecimalFinding {
  /** The mark that the file's other figures show. */
  mark: DecimalMark | null;
  /** Set where the file does not settle how to read it. */
  doubt: DoubtfulFigure | null;
}

const HAS_MARK = /[.,]/;
const FIGURES = /\d*[.,]\d[\d.,]*/g;
const THREE_DECIMALS = /[.,]\d{3}$/;

function columnsWithFigures({ columns, taken }: Layout): Column[] {
  const read = NUMBER_FIELDS.map((field) => taken[field]);
  if (!taken.amount && !taken.concentration) read.push(taken.name);
  return columns.filter((column) => read.includes(column) || namesLimit(column.header));
}

/** Visits each different figure with a point or a comma once for each column. */
function forEachFigure(
  tables: Table[],
  visit: (text: string, rowNumber: number, column: Column, isRead: boolean) => void,
): void {
  for (const { layout, rows } of tables) {
    for (const column of columnsWithFigures(layout)) {
      const isRead = Object.values(layout.taken).includes(column);
      const seen = new Set<string>();
      for (const { cells, number, isHeading } of rows) {
        const cell = cells[column.index];
        if (typeof cell !== 'string' || isHeading || !HAS_MARK.test(cell) || seen.has(cell))
          continue;
        seen.add(cell);
        const figures = cell
          .slice(0, 200)
          .replace(/[\d.,]+\s?%/g, '')
          .match(FIGURES);
        figures?.forEach((text) => visit(text, number, column, isRead));
      }
    }
  }
}

export function findDecimalMark(tables: Table[]): DecimalFinding {
  const marks = new Set<DecimalMark>();
  const doubts: DoubtfulFigure[] = [];
  let padsWithZeros = false;
  forEachFigure(tables, (text, rowNumber, column, isRead) => {
    const reading = readNumber(text);
    if (reading.kind === 'ambiguous' && isRead) {
      doubts.push({ text, rowNumber, column, valueWith: reading.valueWith });
    } else if (reading.kind === 'number' && reading.decimalMark) {
      marks.add(reading.decimalMark);
      padsWithZeros ||= hasPaddedDecimals(text, reading.decimalMark);
    }
  });

  const [mark = null] = marks.size === 1 ? marks : [];
  // Whoever types 0.5 and 25.000 in one sheet means twenty-five thousand, unless the sheet also
  // pads other figures, as in 0.500.
  const isUnsettled = ({ text }: DoubtfulFigure): boolean =>
    mark === null || (hasPaddedDecimals(text, mark) && !padsWithZeros);
  return { mark, doubt: doubts.find(isUnsettled) ?? null };
}

function hasPaddedDecimals(text: string, mark: DecimalMark): boolean {
  return THREE_DECIMALS.exec(text)?.[0].startsWith(mark) === true && text.endsWith('0');
}
