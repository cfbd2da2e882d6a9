import { cellText, rowTexts, type Cell, type Sheet } from '../sheets/sheet';
import type { Layout } from './fields';
import { headerMeaning } from './headerMeaning';
import { anyHeaderAt, hasFigure, headerAt, type Header } from './headerRows';
import { layoutKey, matchColumns } from './matchColumns';

export interface TableRow {
  sheet: Sheet;
  /** As a spreadsheet numbers it. */
  number: number;
  cells: Cell[];
  /** From the last line such as `Care Area: NAME` above the row. */
  section: string;
  /** The last lone text above the row, or its own. It may or may not name a care area. */
  heading: string;
  isHeading: boolean;
}

/** All the rows under one header, however often that header is repeated. */
export interface Table {
  layout: Layout;
  rows: TableRow[];
}

interface FoundTables {
  tables: Table[];
  /** Rows with several figures that stand above any header. */
  strays: TableRow[];
}

const SAMPLE_ROWS = 50;

function isAreaLabel(text: string): boolean {
  const meaning = headerMeaning(text);
  return meaning.kind === 'field' && meaning.field === 'careArea';
}

/** The name in `Care Area: NAME`, in one cell or in two. */
function sectionName([first = '', second = '']: string[]): string | null {
  const colon = first.indexOf(':');
  if (!isAreaLabel(colon < 0 ? first : first.slice(0, colon))) return null;
  return (colon < 0 ? '' : first.slice(colon + 1).trim()) || second || null;
}

/** The texts of a row that has one or two, as a heading does. Null for a fuller row. */
function fewTexts(cells: Cell[]): string[] | null {
  const texts: string[] = [];
  for (const cell of cells) {
    const text = cellText(cell);
    if (text && !texts.includes(text) && texts.push(text) > 2) {
      return texts[0]?.includes(':') && !hasFigure(cells) ? rowTexts(cells) : null;
    }
  }
  return texts;
}

function hasSeveralFigures(cells: Cell[]): boolean {
  return cells.filter((cell) => /^\d/.test(cellText(cell))).length > 2;
}

type Groups = Map<string, { headers: string[]; rows: TableRow[] }>;
type HeaderFinder = (at: number, isFirst: boolean) => Header | null;

/** Adds the sheet's rows to the groups. Gives the rows above the first header, or null if none. */
function groupRows(sheet: Sheet, findHeader: HeaderFinder, groups: Groups): TableRow[] | null {
  const preamble: TableRow[] = [];
  let rows = preamble;
  let section = '';
  let heading = '';
  for (let at = 0; at < sheet.rows.length; at++) {
    const cells = sheet.rows[at] ?? [];
    const texts = fewTexts(cells);
    if (texts?.length === 0) continue;
    const named = texts && sectionName(texts);
    const header = named ? null : findHeader(at, rows === preamble);
    if (named) {
      section = named.replace(/\s*\((cont\.?|continued|cont'd|continuaci[oó]n)\)$/i, '');
    } else if (header) {
      const key = layoutKey(header.texts);
      const group = groups.get(key) ?? { headers: header.texts, rows: [] };
      groups.set(key, group);
      rows = group.rows;
      at += header.rowCount - 1;
    } else {
      const isHeading = texts?.length === 1;
      if (isHeading) heading = texts[0] ?? '';
      rows.push({ sheet, number: at + 1, cells, section, heading, isHeading });
    }
  }
  return rows === preamble ? null : preamble;
}

export function findTables(sheets: Sheet[]): FoundTables {
  const groups: Groups = new Map();
  const preambles = sheets.flatMap((sheet) => {
    const known: HeaderFinder = (at) => headerAt(sheet.rows, at);
    const unknown: HeaderFinder = (at, isFirst) => (isFirst ? anyHeaderAt(sheet.rows, at) : null);
    return groupRows(sheet, known, groups) ?? groupRows(sheet, unknown, groups) ?? [];
  });
  const tables = [...groups.values()].map(({ headers, rows }) => {
    const sample = rows.slice(0, SAMPLE_ROWS).flatMap((row) => (row.isHeading ? [] : [row.cells]));
    return { layout: matchColumns(headers, sample), rows };
  });
  return { tables, strays: preambles.filter(({ cells }) => hasSeveralFigures(cells)) };
}
