import type { CareArea, Drug } from '@/services/clinical/drugSchema';
import type { Locale } from '@/services/i18n/locale';
import { columnMessages } from '@/services/i18n/messages/libraryColumns';
import { plainNumber } from '@/services/i18n/numberFormat';
import { entryKeys } from '@/services/library/identity';
import { csvFile, csvRows, type CsvCell } from '@/services/reports/csv';
import { LANGUAGES, type Language } from '@/utils/bilingual';
import { groupBy } from '@/utils/groupBy';
import { readNumber, type DecimalMark } from '@/utils/readNumber';

import { FURTHER_FIELDS, TEMPLATE_FIELDS, type Field, type Layout } from './layout/fields';
import { layoutKey } from './layout/matchColumns';
import type { LibraryContents } from './merge/libraryContents';
import type { Pace } from './pace';

type Cells = Partial<Record<Field, CsvCell>>;

const ROWS_IN_CHUNK = 500;

function headers(fields: readonly Field[], language: Language): string[] {
  return fields.map((field) => columnMessages[language][field]);
}

const TEMPLATE_KEYS = LANGUAGES.map((language) => layoutKey(headers(TEMPLATE_FIELDS, language)));

export function isTemplateLayout({ key }: Layout): boolean {
  return TEMPLATE_KEYS.some((template) => key.startsWith(template));
}

export function templateCsv({ language, decimalMark }: Locale): string {
  return csvFile([headers(TEMPLATE_FIELDS, language)], decimalMark);
}

/** `1.125` could be read as 1125, and `1.1250` cannot. A spreadsheet sees the same number. */
function unambiguous(cell: CsvCell | undefined, decimalMark: DecimalMark): CsvCell {
  if (typeof cell !== 'number' || Number.isInteger(cell)) return cell ?? null;
  const text = plainNumber(cell, decimalMark);
  return readNumber(text).kind === 'ambiguous' ? `${text}0` : cell;
}

function areaCells(area: CareArea, language: Language, other: Language): Cells {
  return {
    careArea: area.name[language],
    otherCareArea: area.name[other],
    areaMaxWeight: area.maxWeightKg,
    areaMaxRate: area.maxRateMlH,
  };
}

function drugCells(drug: Drug, language: Language, other: Language): Cells {
  const { bolus } = drug;
  return {
    name: drug.name[language],
    amount: drug.concentrationAmount,
    amountUnit: drug.concentrationUnit,
    diluent: drug.diluentMl,
    doseUnit: drug.doseUnit,
    'dose.hardMin': drug.hardMin,
    'dose.softMin': drug.softMin,
    'dose.softMax': drug.softMax,
    'dose.hardMax': drug.hardMax,
    otherName: drug.name[other],
    labelName: drug.labelName[language],
    otherLabelName: drug.labelName[other],
    bolusUnit: bolus?.unit,
    'bolus.hardMin': bolus?.hardMin,
    'bolus.softMin': bolus?.softMin,
    'bolus.softMax': bolus?.softMax,
    'bolus.hardMax': bolus?.hardMax,
    bolusCap: bolus?.cap?.amount,
    bolusCapUnit: bolus?.cap?.unit,
    bolusShortest: bolus?.shortestMin,
  };
}

/** Numbers the second and later entries that only their limits tell apart, by id. */
function copyNumbers(drugs: readonly Drug[]): Map<string, number> {
  const twins = groupBy(drugs, entryKeys);
  return new Map(twins.flatMap(([, ...later]) => later.map(({ id }, index) => [id, index + 2])));
}

/** The whole library, in chunks. A care area with no drugs has a row of its own. */
export async function* libraryCsv(
  { careAreas, drugs }: LibraryContents,
  { language, decimalMark }: Locale,
  pace: Pace,
): AsyncGenerator<string> {
  const other = language === 'en' ? 'es' : 'en';
  const copies = copyNumbers(drugs);
  const fields: Field[] = [...TEMPLATE_FIELDS, ...FURTHER_FIELDS];
  if (copies.size > 0) fields.push('copy');
  const toRow = (cells: Cells): CsvCell[] =>
    fields.map((field) => unambiguous(cells[field], decimalMark));
  const groups = groupBy(drugs, ({ careAreaId }) => careAreaId);
  const drugsIn = new Map(groups.map((group) => [group[0].careAreaId, group]));

  yield csvFile([headers(fields, language)], decimalMark);
  let written = 0;
  for (const area of careAreas) {
    const ofArea = areaCells(area, language, other);
    const entries = drugsIn.get(area.id) ?? [];
    if (entries.length === 0) yield csvRows([toRow(ofArea)], decimalMark);
    for (let start = 0; start < entries.length; start += ROWS_IN_CHUNK) {
      await pace(written / drugs.length);
      const rows = entries.slice(start, start + ROWS_IN_CHUNK).map((drug) => ({
        ...ofArea,
        ...drugCells(drug, language, other),
        copy: copies.get(drug.id),
      }));
      written += rows.length;
      yield csvRows(rows.map(toRow), decimalMark);
    }
  }
}
