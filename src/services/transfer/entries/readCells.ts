import type { Range } from '@/services/clinical/ranges';
import { foldText, type Language } from '@/utils/bilingual';
import { readNumber, type DecimalMark, type NumberReading } from '@/utils/readNumber';
import { remembered } from '@/utils/remembered';

import type { Column, Field, TakenColumns } from '../layout/fields';
import type { TableRow } from '../layout/findTables';
import { cellText } from '../sheets/sheet';
import { readUnit, type Unit } from './readUnit';
import { cellFault, excerpt, RowFault } from './rowFault';

/** A row, and all that is needed to read it. */
export interface RowSource {
  row: TableRow;
  taken: TakenColumns;
  /** For figures such as `1,000`, which do not show their own. */
  decimalMark: DecimalMark;
  /** The language of the names in the main columns. */
  language: Language;
}

export interface Quantity {
  value: number;
  unit: Unit | null;
}

const NOTHING =
  /^([-–—\s]*|n\/?a|n\.a\.|n\/?d|no|none|null|nil|no limits?|not set|ningun[oa]|sin limites?|no aplica)$/;
const FIGURE_AND_UNIT = /^([+-]?[\d.,]+(?:\s\d[\d.,]*)*)\s*(\D.*)?$/;
const SCIENTIFIC = /^\d(?:[.,]\d+)?e[+-]?\d{1,2}$/i;
/** What is left of `2,000` or `0,05` once a comma has split it into two cells. */
const LEADING_ZERO = /^0\d/;
const LONGEST_FIGURE = 80;

/** For an amount or a limit. */
export const FIGURE_RANGE: Range = { min: 0, max: 1e9 };

export const meansNothing = remembered((text) => NOTHING.test(foldText(text)));

/** A spreadsheet shows 0.1 × 3 as 0.3, and stores it as 0.30000000000000004. */
export function withoutNoise(value: number): number {
  if (Math.round(value * 1e6) / 1e6 === value) return value;
  // Some databases export single-precision figures: 0.1 as 0.100000001490116.
  const single = Number(value.toPrecision(6));
  const isSingle = Math.abs(Math.fround(single) - value) <= Math.abs(value) * 1e-14;
  return isSingle || single === value ? single : Number(value.toPrecision(12));
}

const splitQuantity = remembered((text): { figure: NumberReading; unit: string } | null => {
  if (SCIENTIFIC.test(text)) {
    const value = Number(text.replace(',', '.'));
    return { figure: { kind: 'number', value, decimalMark: null }, unit: '' };
  }
  const [, figure, unit = ''] = (text.length < LONGEST_FIGURE && FIGURE_AND_UNIT.exec(text)) || [];
  return figure && !LEADING_ZERO.test(figure) ? { figure: readNumber(figure), unit } : null;
});

export function textAt({ row, taken }: RowSource, field: Field): string {
  const column = taken[field];
  return column ? cellText(row.cells[column.index]) : '';
}

export function isFilled(source: RowSource, field: Field): boolean {
  const column = source.taken[field];
  const cell = column && source.row.cells[column.index];
  return typeof cell === 'number' || !meansNothing(cellText(cell));
}

function knownUnit(text: string, column: Column): Unit | null {
  if (meansNothing(text)) return null;
  const unit = readUnit(text);
  if (!unit) throw new RowFault('unknownUnit', { column: column.header, text: excerpt(text) });
  return unit;
}

export function unitAt(source: RowSource, field: Field): Unit | null {
  const column = source.taken[field];
  return column ? knownUnit(textAt(source, field), column) : null;
}

/** The one unit that two places give for the same figure. */
export function agreedUnit(first: Unit | null, second: Unit | null, column: Column): Unit | null {
  if (!first || !second) return first ?? second;
  if (first.kind === second.kind && first.name === second.name) return first;
  throw new RowFault('unitMismatch', {
    column: column.header,
    unit: unitName(first),
    expected: unitName(second),
  });
}

export function unitName({ kind, name }: Unit): string {
  return kind === 'concentration' ? `${name}/mL` : name;
}

/** The unit that the header, or a column of units, gives to a column's figure. */
export function columnUnit({ row }: RowSource, column: Column): Unit | null {
  const beside = column.unitIndex === null ? '' : cellText(row.cells[column.unitIndex]);
  return agreedUnit(knownUnit(beside, column), knownUnit(column.headerUnit, column), column);
}

/** Reads `0,5` or `25,000 Units`. Null if the text is neither. */
export function quantityIn(text: string, source: RowSource, column: Column): Quantity | null {
  const split = splitQuantity(text.trim());
  if (!split) return null;
  const { figure } = split;
  if (figure.kind === 'empty' || figure.kind === 'invalid') return null;
  if (/\d/.test(split.unit) && !readUnit(split.unit) && !split.unit.includes('/')) return null;
  const value = figure.kind === 'number' ? figure.value : figure.valueWith[source.decimalMark];
  return { value: withoutNoise(value), unit: knownUnit(split.unit, column) };
}

/** Null where the table has no such column, or the cell says that there is nothing. */
export function quantityAt(source: RowSource, field: Field): Quantity | null {
  const column = source.taken[field];
  if (!column || !isFilled(source, field)) return null;
  const cell = source.row.cells[column.index];
  const ofColumn = columnUnit(source, column);
  if (typeof cell === 'number') return { value: withoutNoise(cell), unit: ofColumn };
  const quantity = typeof cell === 'string' ? quantityIn(cell, source, column) : null;
  if (!quantity) throw cellFault('notANumber', source.row, column);
  return { value: quantity.value, unit: agreedUnit(quantity.unit, ofColumn, column) };
}

export function checkRange(value: number, { min, max }: Range, column: Column): number {
  if (value <= 0) throw new RowFault('notPositive', { column: column.header, value });
  if (value >= min && value <= max) return value;
  throw new RowFault('outOfRange', { column: column.header, value, min, max });
}
