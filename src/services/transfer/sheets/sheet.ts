export type Cell = string | number | boolean | Date | null | undefined;

export interface Sheet {
  /** Empty for a CSV file. */
  name: string;
  /** Empty rows are kept, so that a row's place gives the number that a spreadsheet shows. */
  rows: Cell[][];
  /** Null for a workbook, whose cells cannot slip into another column. */
  csv: { separator: string; endsMidLine: boolean } | null;
}

export function cellText(cell: Cell): string {
  if (typeof cell === 'string') return cell.trim();
  if (cell === null || cell === undefined) return '';
  if (typeof cell !== 'object') return String(cell);
  return Number.isNaN(cell.getTime()) ? '#####' : cell.toISOString().slice(0, 16).replace('T', ' ');
}

/** The different texts of a row. A merged cell gives one. */
export function rowTexts(cells: readonly Cell[]): string[] {
  return [...new Set(cells.map(cellText))].filter(Boolean);
}

/** `A` for 0, `AA` for 26. */
export function columnLetters(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : columnLetters(Math.floor(index / 26) - 1) + last;
}

export function columnIndex(letters: string): number {
  let position = 0;
  for (let at = 0; at < letters.length; at++)
    position = position * 26 + letters.charCodeAt(at) - 64;
  return position - 1;
}
