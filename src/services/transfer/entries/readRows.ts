import type { Language } from '@/utils/bilingual';
import type { DecimalMark } from '@/utils/readNumber';

import type { TakenColumns } from '../layout/fields';
import type { Table, TableRow } from '../layout/findTables';
import { readHeader } from '../layout/headerWords';
import { forEachPaced, stage, type Pace } from '../pace';
import { areaNamer, type AreaSource } from './areaSources';
import { textAt, type RowSource } from './readCells';
import {
  hasEntryFigures,
  readArea,
  readEntry,
  type StatedArea,
  type StatedEntry,
} from './readEntry';
import { RowFault, skippedRow, type SkippedRow } from './rowFault';
import { rowShapeCheck } from './rowShape';

export interface StatedRow {
  row: TableRow;
  area: StatedArea;
  /** Null for a row that only describes a care area, as an export has for one with no drugs. */
  entry: StatedEntry | null;
}

interface ReadingRules {
  decimalMark: DecimalMark;
  areaSource: AreaSource;
  /** The app's, which names are taken to be in unless the table says otherwise. */
  language: Language;
}

/** Beside a "Spanish name" the main name is the English one, and the other way round. */
function mainLanguage(taken: TakenColumns, appLanguage: Language): Language {
  const other = taken.otherName ?? taken.otherCareArea ?? taken.otherLabelName;
  const { concepts } = readHeader(other?.header ?? '');
  if (concepts.has('spanish')) return 'en';
  return concepts.has('english') ? 'es' : appLanguage;
}

function readRow(source: RowSource, areaName: string): StatedRow {
  const { row } = source;
  if (hasEntryFigures(source)) {
    return { row, entry: readEntry(source), area: readArea(source, areaName) };
  }
  const namesDrug = textAt(source, 'name') || textAt(source, 'otherName');
  const hasMaximum = textAt(source, 'areaMaxWeight') || textAt(source, 'areaMaxRate');
  if (namesDrug || !hasMaximum) throw new RowFault('textOnly');
  return { row, entry: null, area: readArea(source, areaName) };
}

/** Every row comes out in one list or the other, but for a heading that names a care area. */
export async function readRows(
  tables: Table[],
  { decimalMark, areaSource, language: appLanguage }: ReadingRules,
  pace: Pace,
): Promise<{ stated: StatedRow[]; skipped: SkippedRow[] }> {
  const stated: StatedRow[] = [];
  const skipped: SkippedRow[] = [];
  for (const [index, table] of tables.entries()) {
    const { taken } = table.layout;
    const language = mainLanguage(taken, appLanguage);
    const areaOf = areaNamer(table, areaSource);
    const checkShape = rowShapeCheck(table);
    const headings = areaSource === 'heading' ? usedHeadings(table) : null;
    const tablePace = stage(pace, index / tables.length, (index + 1) / tables.length);

    await forEachPaced(table.rows, tablePace, (row) => {
      if (row.isHeading && headings?.has(row.heading)) return;
      const source = { row, taken, decimalMark, language };
      const areaName = areaOf(row);
      try {
        if (hasEntryFigures(source)) checkShape(row);
        stated.push(readRow(source, areaName));
      } catch (error) {
        if (!(error instanceof RowFault)) throw error;
        skipped.push(skippedRow(row, textAt(source, 'name'), error));
      }
    });
  }
  return { stated, skipped };
}

function usedHeadings({ rows }: Table): Set<string> {
  return new Set(rows.filter((row) => !row.isHeading).map((row) => row.heading));
}
