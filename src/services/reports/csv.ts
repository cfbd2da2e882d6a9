import Papa from 'papaparse';

import { plainNumber } from '@/services/i18n/numberFormat';
import type { DecimalMark } from '@/utils/readNumber';

/** A string is text, a number is a number, and null is an empty cell. */
export type CsvCell = string | number | null;
export type CsvRow = readonly CsvCell[];

export const CSV_MIME_TYPE = 'text/csv';

/** Without it Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';
const SEPARATOR: Record<DecimalMark, string> = { '.': ',', ',': ';' };

/** Leading apostrophes count too, so that the guard can be taken off again without doubt. */
const READS_AS_FORMULA = /^'*(\s*[=+\-@]|[\t\r])/;

// Papa's own `escapeFormulae` would also turn the number `-0,5` into text.
function cellText(cell: CsvCell, decimalMark: DecimalMark): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return plainNumber(cell, decimalMark);
  return READS_AS_FORMULA.test(cell) ? `'${cell}` : cell;
}

/** The text that a cell was written from, without the apostrophe that kept it from being run. */
export function unguardedText(cell: string): string {
  return cell.startsWith("'") && READS_AS_FORMULA.test(cell) ? cell.slice(1) : cell;
}

/** Rows to append to a file that `csvFile` began. Each ends in CRLF. */
export function csvRows(rows: readonly CsvRow[], decimalMark: DecimalMark): string {
  if (rows.length === 0) return '';
  const cells = rows.map((row) => row.map((cell) => cellText(cell, decimalMark)));
  return Papa.unparse(cells, { delimiter: SEPARATOR[decimalMark], newline: NEWLINE }) + NEWLINE;
}

/** A whole file, or its first chunk, as a spreadsheet in the device's region expects it. */
export function csvFile(rows: readonly CsvRow[], decimalMark: DecimalMark): string {
  return BYTE_ORDER_MARK + csvRows(rows, decimalMark);
}
