import { columnIndex, type Cell } from './sheet';

// read-excel-file reports an error value, a formula never worked out and all but the first of
// merged cells as empty. An empty limit means no limit, so these are looked up in the markup.

export interface MergedRange {
  top: number;
  left: number;
  bottom: number;
  right: number;
}

const USED_CELL = /<(?:\w+:)??c\s(?:[^<>]*?\s)??r=["']([A-Z]+)(\d+)[^<>]*[^/<>]>/g;
const MERGED_RANGE = /mergeCell\s+ref=["']([A-Z]+)(\d+):([A-Z]+)(\d+)/g;
const ERROR_TYPE = /\st=["']e["']/g;
const FORMULA = /[<:]f[\s>]/;
const FORMULA_WITHOUT_VALUE =
  /<((?:\w+:)?)c\s(?:[^<>]*\s)?(r=["']\w+["'])[^<>]*><\1f[^<>]*(?:\/>|>[^<]*<\/\1f>)(?:<\1v\s*\/>|<\1v><\/\1v>)?<\/\1c>/g;

function tags(xml: string, name: string): string[] {
  return xml.match(new RegExp(`<(?:\\w+:)?${name}\\s[^<]*`, 'g')) ?? [];
}

function attribute(tag: string, name: string): string {
  return new RegExp(`[\\s:]${name}=["']([^"']*)`).exec(tag)?.[1] ?? '';
}

/** The path of each sheet's part, in the order of the workbook's tabs. */
export function sheetPaths(workbookXml: string, relationsXml: string): string[] {
  const relations = tags(relationsXml, 'Relationship');
  const targets = new Map(relations.map((tag) => [attribute(tag, 'Id'), attribute(tag, 'Target')]));
  return tags(workbookXml, 'sheet').map((tag) => {
    const target = targets.get(attribute(tag, 'id')) ?? '';
    return target.startsWith('/') ? target.slice(1) : `xl/${target}`;
  });
}

/** The number of cells from A1 to the last row and column in use. */
export function cellsSpanned(xml: string): number {
  let rows = 0;
  let columns = 0;
  for (let cell = USED_CELL.exec(xml); cell; cell = USED_CELL.exec(xml)) {
    columns = Math.max(columns, columnIndex(cell[1] ?? '') + 1);
    rows = Math.max(rows, Number(cell[2]));
  }
  return rows * columns;
}

/** Turns `#REF!` and its kind into text, which is then reported as not being a number. */
export function withErrorsAsText(xml: string): string {
  const typed = xml.replace(ERROR_TYPE, ' t="str"');
  if (!FORMULA.test(typed)) return typed;
  return typed.replace(FORMULA_WITHOUT_VALUE, (cell, ns: string, address: string) =>
    /\st=["']str["']/.test(cell)
      ? cell
      : `<${ns}c ${address} t="str"><${ns}v>#FORMULA</${ns}v></${ns}c>`,
  );
}

export function mergedRanges(xml: string): MergedRange[] {
  return [...xml.matchAll(MERGED_RANGE)].map(([, left = '', top, right = '', bottom]) => ({
    top: Number(top) - 1,
    left: columnIndex(left),
    bottom: Number(bottom) - 1,
    right: columnIndex(right),
  }));
}

/** Gives each cell of a range the value that the range shows. */
export function fillMerged(rows: Cell[][], { top, left, bottom, right }: MergedRange): void {
  const shown = rows[top]?.[left];
  for (const row of rows.slice(top, bottom + 1)) row.fill(shown, left, right + 1);
}
