import type { CareArea } from '@/services/clinical/drugSchema';
import { foldText } from '@/utils/bilingual';

import { soundsLikeArea } from '../entries/areaSources';
import { readUnit } from '../entries/readUnit';
import { FileProblem } from '../fileProblem';
import { cellText, type Sheet } from '../sheets/sheet';
import { missingFields } from './chosenColumns';
import { DOSE_LIMIT_FIELDS } from './fields';
import { findTables, type Table } from './findTables';

/** One sheet, or all the sheets that share a header, as when each care area has its own. */
export interface SheetChoice {
  sheets: Sheet[];
  /** Whether it has the columns that an entry needs. */
  hasDrugs: boolean;
}

interface SheetChoices {
  choices: SheetChoice[];
  /** The position of the continuous infusions. */
  suggested: number;
}

/** Enough of a sheet to judge it by, from its first row that is not empty. */
const GLANCE_ROWS = 60;
const CONTINUOUS = /(^|[^a-z-])continu|perfusion/;
const OTHER_THERAPY = /intermit|secondar|secundari|bol(us|o)|pca|epidural|non.?continu|discontinu/;

function glance(sheet: Sheet): Table | undefined {
  const start = sheet.rows.findIndex((cells) => cells.some((cell) => cellText(cell) !== ''));
  const rows = sheet.rows.slice(start, start + GLANCE_ROWS);
  const { tables } = findTables([{ ...sheet, rows }]);
  return tables.find(({ layout }) => missingFields(layout).length === 0) ?? tables[0];
}

function hasDoseRates({ layout, rows }: Table): boolean {
  const column = layout.taken.doseUnit;
  if (!column) return DOSE_LIMIT_FIELDS.some((field) => layout.taken[field]);
  const units = rows.map(({ cells }) => readUnit(cellText(cells[column.index])));
  return units.some((unit) => unit?.kind === 'dose' && !unit.name.startsWith('mL/'));
}

function score(sheet: Sheet, table: Table | undefined): number {
  if (!table) return 0;
  const name = foldText(sheet.name);
  const title = foldText(table.rows[0]?.heading ?? '');
  // The weightiest sign comes first.
  const signs = [
    missingFields(table.layout).length === 0,
    table.layout.taken.name !== undefined,
    table.rows.some(({ isHeading }) => !isHeading),
    !OTHER_THERAPY.test(name),
    hasDoseRates(table),
    CONTINUOUS.test(name),
    CONTINUOUS.test(title),
    !OTHER_THERAPY.test(title),
  ];
  return signs.reduce((total, sign) => total * 2 + Number(sign), 1);
}

export function chooseSheets(sheets: Sheet[], known: readonly CareArea[]): SheetChoices {
  const judged = sheets.map((sheet) => {
    const table = glance(sheet);
    const hasDrugs = table !== undefined && missingFields(table.layout).length === 0;
    return { sheet, hasDrugs, key: table?.layout.key, score: score(sheet, table) };
  });
  const [best] = [...judged].sort(
    (a, b) => b.score - a.score || b.sheet.rows.length - a.sheet.rows.length,
  );
  if (!best) throw new FileProblem('noTable');

  const choices = judged.map(({ sheet, hasDrugs }) => ({ sheets: [sheet], hasDrugs }));
  const alike = judged.filter(({ key }) => key === best.key).map(({ sheet }) => sheet);
  if (alike.length < 2 || !best.hasDrugs) return { choices, suggested: judged.indexOf(best) };
  const wards = alike.filter(({ name }) => soundsLikeArea(name, known));
  return {
    choices: [...choices, { sheets: alike, hasDrugs: true }],
    suggested: wards.length >= alike.length / 2 ? choices.length : judged.indexOf(best),
  };
}
