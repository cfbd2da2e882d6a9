import type { Language } from '@/utils/bilingual';
import type { DecimalMark } from '@/utils/readNumber';

import { findAreaSources, type AreaSource } from './entries/areaSources';
import { findDecimalMark, type DoubtfulFigure } from './entries/decimalMark';
import { readRows } from './entries/readRows';
import { skippedRow, type SkippedRow } from './entries/rowFault';
import { checkEntryCount } from './fileLimits';
import { FileProblem } from './fileProblem';
import { chooseSheets, type SheetChoice } from './layout/chooseSheets';
import { missingFields, withChoices, type ChosenColumns } from './layout/chosenColumns';
import type { Layout, UnclearColumn } from './layout/fields';
import { findTables, type Table } from './layout/findTables';
import { headerMeaning } from './layout/headerMeaning';
import { compareRows } from './merge/compareRows';
import type { LibraryComparison, StoredLibrary } from './merge/libraryContents';
import { stage, type Pace } from './pace';
import { cellText, type Sheet } from './sheets/sheet';

/** What the instructor has chosen or answered. The rest is worked out from the file. */
export interface ImportChoices {
  /** A position in `sheetChoices`. */
  sheet?: number;
  columns?: ChosenColumns;
  decimalMark?: DecimalMark;
  areaSource?: AreaSource;
}

interface ImportContext {
  library: StoredLibrary;
  language: Language;
  /** Random. The ids of new records are made from it. */
  batchId: string;
  pace: Pace;
}

/** A way of reading the table that the instructor should know was taken. */
export type Reading = 'rateAsDose' | 'durations';

export interface ImportOutcome extends LibraryComparison {
  skipped: SkippedRow[];
  readings: Reading[];
}

export interface ChosenLayout extends Layout {
  /** The columns that were asked about, answered or not. */
  asked: UnclearColumn[];
  firstRow: number;
}

export interface LibraryPreview {
  sheetChoices: SheetChoice[];
  sheet: number;
  layouts: ChosenLayout[];
  /** A figure that was asked about, answered or not. */
  doubt: DoubtfulFigure | null;
  areaSources: AreaSource[];
  areaSource: AreaSource;
  /** Null while a question is open, or no table has the columns that an entry needs. */
  outcome: ImportOutcome | null;
}

function entryCount({ layout, rows }: Table): number {
  const names = [layout.taken.name?.index ?? -1, layout.taken.otherName?.index ?? -1];
  return rows.filter(
    ({ cells, isHeading }) => !isHeading && names.some((index) => cellText(cells[index]) !== ''),
  ).length;
}

function readingsOf(layouts: Layout[]): Reading[] {
  const meanings = layouts.flatMap(({ taken }) =>
    Object.values(taken).map(({ header }) => headerMeaning(header)),
  );
  const subjects = meanings.map((meaning) => meaning.kind === 'limit' && meaning.named);
  const readings: Reading[] = subjects.includes('rate') ? ['rateAsDose'] : [];
  return subjects.includes('duration') ? [...readings, 'durations'] : readings;
}

function inFileOrder(skipped: SkippedRow[], sheets: Sheet[]): SkippedRow[] {
  const place = new Map(sheets.map(({ name }, index) => [name, index]));
  const sheetOf = ({ sheet }: SkippedRow): number => place.get(sheet) ?? 0;
  return skipped.sort((a, b) => sheetOf(a) - sheetOf(b) || a.number - b.number);
}

/** What importing these sheets would do. It changes nothing. */
export async function previewLibrary(
  sheets: Sheet[],
  choices: ImportChoices,
  { library, language, batchId, pace }: ImportContext,
): Promise<LibraryPreview> {
  const { choices: sheetChoices, suggested } = chooseSheets(sheets, library.careAreas);
  const sheet = choices.sheet ?? suggested;
  const found = findTables(sheetChoices[sheet]?.sheets ?? []);
  if (found.tables.length === 0 && choices.sheet === undefined) throw new FileProblem('noTable');
  const tables = found.tables.map(({ layout, rows }) => {
    const chosen = withChoices(layout, choices.columns?.[layout.key]);
    return { rows, layout: { ...chosen, asked: layout.unclear, firstRow: rows[0]?.number ?? 0 } };
  });
  checkEntryCount(tables.reduce((count, table) => count + entryCount(table), 0));
  await pace(0.1);

  const layouts = tables.map(({ layout }) => layout);
  const { mark, doubt } = findDecimalMark(tables);
  const sources = findAreaSources(tables, library.careAreas);
  const areaSource =
    sources.options.find((each) => each === choices.areaSource) ?? sources.suggested;
  const preview = { sheetChoices, sheet, layouts, doubt, areaSources: sources.options, areaSource };
  const decimalMark = doubt ? choices.decimalMark : (mark ?? '.');
  const isUsable = layouts.some((layout) => missingFields(layout).length === 0);
  if (!decimalMark || !isUsable || layouts.some(({ unclear }) => unclear.length > 0)) {
    return { ...preview, outcome: null };
  }

  const read = await readRows(tables, { decimalMark, areaSource, language }, stage(pace, 0.1, 0.6));
  const compared = await compareRows(read.stated, library, batchId, stage(pace, 0.6, 1));
  const strays = found.strays.map((row) =>
    skippedRow(row, '', { code: 'aboveHeader', params: {} }),
  );
  const skipped = inFileOrder([...strays, ...read.skipped, ...compared.skipped], sheets);
  return { ...preview, outcome: { ...compared, skipped, readings: readingsOf(layouts) } };
}
