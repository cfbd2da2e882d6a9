import type { CareArea } from '@/services/clinical/drugSchema';
import { foldText } from '@/utils/bilingual';

import type { Table, TableRow } from '../layout/findTables';
import { isTemplateLayout } from '../libraryCsv';
import { cellText } from '../sheets/sheet';
import { meansNothing } from './readCells';

/** Where a row that names no care area gets one. `above` is the last row that names one. */
export type AreaSource = 'default' | 'above' | 'heading' | 'sheet';

interface AreaSources {
  /** Empty where every row names its care area. */
  options: AreaSource[];
  suggested: AreaSource;
}

const WARD_WORDS =
  /\b([a-z]{0,2}icu|uci[a-z]?|uvi|ccu|pacu|urpa|ed|ward|planta|critical|criticos|intensive|intensivos|emergency|urgencias|p(a?)ediatri\w+|peds|neonat\w+|nursery|obstetri\w+|maternity|maternidad|labou?r|paritorio|oncolog\w+|cardiolog\w+|surgical|surgery|med.?surg|cirugia|quirofano|an(a?)esthesia|anestesia|reanimacion|hospitalizacion|medicina interna|telemetry|step.?down)\b/;

export function soundsLikeArea(text: string, known: readonly CareArea[]): boolean {
  const folded = foldText(text);
  const isKnown = known.some(({ name }) => [name.en, name.es].map(foldText).includes(folded));
  const isTitle = /drug|library|limit|farmaco|biblioteca|continu|intermit/.test(folded);
  return folded !== '' && (isKnown || (folded.length <= 40 && WARD_WORDS.test(folded) && !isTitle));
}

function ownArea({ layout }: Table, row: TableRow): string {
  const column = layout.taken.careArea;
  const text = column ? cellText(row.cells[column.index]) : '';
  return (isTemplateLayout(layout) || !meansNothing(text) ? text : '') || row.section;
}

/** Merged cells saved as CSV: each care area is named once, on the first of its rows. */
function looksMerged(names: string[]): boolean {
  const named = names.filter(Boolean);
  return names[0] !== '' && new Set(named).size === named.length && named.length > 1;
}

export function findAreaSources(tables: Table[], known: readonly CareArea[]): AreaSources {
  const names: string[] = [];
  const headings = new Set<string>();
  const sheets = new Set<string>();
  for (const table of tables) {
    const other = table.layout.taken.otherCareArea;
    for (const row of table.rows) {
      if (row.isHeading) continue;
      const name = ownArea(table, row) || (other ? cellText(row.cells[other.index]) : '');
      names.push(name);
      if (name) continue;
      headings.add(row.heading);
      sheets.add(row.sheet.name);
    }
  }
  if (sheets.size === 0) return { options: [], suggested: 'default' };

  const areWards = (texts: Set<string>): boolean =>
    [...texts].filter((text) => soundsLikeArea(text, known)).length >= texts.size / 2;
  const namesAny = names.some(Boolean);
  const isOurs = tables.every(({ layout }) => isTemplateLayout(layout));
  const sources: [source: AreaSource, isOffered: boolean, isLikely: boolean][] = [
    ['above', namesAny, !isOurs && looksMerged(names) && names.indexOf('') < lastNamed(names)],
    ['heading', [...headings].some(Boolean), !namesAny && areWards(headings)],
    ['sheet', [...sheets].some(Boolean), !namesAny && areWards(sheets)],
    ['default', true, true],
  ];
  const offered = sources.filter(([, isOffered]) => isOffered);
  return {
    options: offered.map(([source]) => source),
    suggested: offered.find(([, , isLikely]) => isLikely)?.[0] ?? 'default',
  };
}

function lastNamed(names: string[]): number {
  return names.findLastIndex(Boolean);
}

/** Gives the care area of each of a table's rows, when called on them in order. */
export function areaNamer(table: Table, source: AreaSource): (row: TableRow) => string {
  let above = '';
  return (row) => {
    const own = row.isHeading ? '' : ownArea(table, row);
    above = own || above;
    return own || { default: '', above, heading: row.heading, sheet: row.sheet.name }[source];
  };
}
