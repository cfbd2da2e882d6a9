import { foldText } from '@/utils/bilingual';

import { readUnit, type Unit } from '../entries/readUnit';
import type { Cell } from '../sheets/sheet';
import type { Column, Field, Layout, TakenColumns, UnclearColumn } from './fields';
import { headerMeaning, namesLimit } from './headerMeaning';
import { isHeaderText, readHeader, type Concept } from './headerWords';
import { matchLimits } from './matchLimits';
import { namedFields, textsBelow } from './namedFields';

const OTHER_DOSES: Concept[] = ['bolus', 'loading', 'foreign'];

function isUnitColumn(header: string | undefined, texts: string[]): boolean {
  return (
    headerMeaning(header ?? '').kind === 'unit' && !texts.some((text) => /^[\d.,]+$/.test(text))
  );
}

/** "Soft max units" heads figures in some sheets, and the unit of the last column in others. */
function withUnitInBrackets(header: string, texts: string[]): string {
  const headsFigures = headerMeaning(header).kind === 'unit' && !isUnitColumn(header, texts);
  return headsFigures && namesLimit(header)
    ? header.replace(/\b(units?|unidades)\b(\/\S+)?/i, '($&)')
    : header;
}

/** A bare "Unit" serves the limit on its left. "Rate units" serves every rate limit. */
function servesLimit(unitHeader: string, header: string, isNext: boolean): boolean {
  const { concepts } = readHeader(header);
  const words = [...readHeader(unitHeader).concepts].filter((word) => word !== 'unit');
  const fits = words.every((word) => word === 'limit' || concepts.has(word));
  const isOfDose = !concepts.has('bolus') && !concepts.has('duration');
  return fits && (isNext || (isOfDose && words.some((word) => word !== 'dose')));
}

function toColumns(written: string[], sample: Cell[][]): Column[] {
  const headers = written.map((text, index) => withUnitInBrackets(text, textsBelow(index, sample)));
  const ofUnits = [...headers.entries()].filter(
    ([, text]) => readHeader(text).concepts.has('unit') && isHeaderText(text),
  );
  return headers.map((header, index) => {
    const serving = namesLimit(header)
      ? ofUnits.filter(([at, text]) => at !== index && servesLimit(text, header, at === index + 1))
      : [];
    const [unitIndex = null] = serving.find(([at]) => at === index + 1) ?? serving[0] ?? [];
    return { index, header, headerUnit: readHeader(header).unit, unitIndex };
  });
}

/** What a column headed only "Unit" holds shows in its cells. It can even be the ward. */
function fieldOfUnits(units: Unit[], left: Column | undefined, taken: TakenColumns): Field | null {
  const leftWords = readHeader(left?.header ?? '').concepts;
  const holds = (kind: Unit['kind']): boolean => units.some((unit) => unit.kind === kind);
  if (left && left === taken.amount && !holds('dose')) return 'amountUnit';
  const servesLeft = left !== undefined && left.unitIndex === left.index + 1;
  if (servesLeft || OTHER_DOSES.some((word) => leftWords.has(word))) return null;
  if (holds('dose')) return 'doseUnit';
  if (holds('time')) return leftWords.has('duration') ? 'durationUnit' : 'doseUnit';
  if (units.length === 0) return !left || left === taken.name ? 'careArea' : null;
  if (leftWords.has('dose')) return 'doseUnit';
  if (left && left === taken.concentration) return 'concentrationUnit';
  return units.every(({ name }) => name === 'mL' || name === 'L') ? 'diluentUnit' : 'amountUnit';
}

function withUnitColumns(named: TakenColumns, columns: Column[], sample: Cell[][]): TakenColumns {
  const taken = { ...named };
  for (const column of columns) {
    const texts = textsBelow(column.index, sample);
    if (!isUnitColumn(column.header, texts) || readHeader(column.header).concepts.size > 1)
      continue;
    const units = texts.map(readUnit).filter((unit) => unit !== null);
    const field = fieldOfUnits(units, columns[column.index - 1], taken);
    if (field && texts.length > 0) taken[field] ??= column;
  }
  return taken;
}

/** "Dose" beside a volume is the amount in the bag in some sheets, and a usual dose in others. */
function possibleAmounts(columns: Column[], taken: TakenColumns): UnclearColumn[] {
  if (taken.amount || taken.concentration || !taken.diluent) return [];
  return columns
    .filter(({ header }) =>
      /^dose( total)?$/.test([...readHeader(header).concepts].sort().join(' ')),
    )
    .map((column) => ({ column, candidates: ['amount'] }));
}

/** Finds the column of each field, from a table's headers and some of its rows. */
export function matchColumns(headers: string[], sample: Cell[][]): Layout {
  const columns = toColumns(headers, sample);
  const limits = matchLimits(columns, sample);
  const named = namedFields(columns, sample);
  const taken = withUnitColumns(named.taken, columns, sample);
  return {
    key: layoutKey(headers),
    columns,
    taken: { ...taken, ...limits.taken },
    unclear: [...named.unclear, ...possibleAmounts(columns, taken), ...limits.unclear],
  };
}

export function layoutKey(headers: string[]): string {
  return foldText(headers.join('|')).replace(/\|+$/, '');
}
