import type { Column } from '../layout/fields';
import type { TableRow } from '../layout/findTables';
import { cellText } from '../sheets/sheet';

export type SkipCode =
  | 'textOnly'
  | 'aboveHeader'
  | 'extraCells'
  | 'missingCells'
  | 'noName'
  | 'nameTooLong'
  | 'garbled'
  | 'customConcentration'
  | 'noAmount'
  | 'noVolume'
  | 'notPerBag'
  | 'noUnit'
  | 'noDoseUnit'
  | 'noBolusUnit'
  | 'notANumber'
  | 'notADuration'
  | 'notARange'
  | 'unknownUnit'
  | 'unitMismatch'
  | 'unitsDoNotConvert'
  | 'concentrationMismatch'
  | 'singleDose'
  | 'notPositive'
  | 'outOfRange'
  | 'limitOutOfOrder'
  | 'keptLimitOutOfOrder'
  | 'bolusOnIntermittent'
  | 'invalid'
  | 'repeated'
  | 'conflict'
  | 'areaConflict';

export interface SkipReason {
  code: SkipCode;
  params: Record<string, string | number>;
}

/**
 * Thrown while a row is read, and caught to skip that row alone. It is no `Error`, since a file can
 * throw thousands and each would record a stack.
 */
export class RowFault implements SkipReason {
  constructor(
    readonly code: SkipCode,
    readonly params: SkipReason['params'] = {},
  ) {}
}

export function cellFault(code: SkipCode, row: TableRow, column: Column): RowFault {
  return new RowFault(code, { column: column.header, text: excerpt(row.cells[column.index]) });
}

export function excerpt(cell: TableRow['cells'][number]): string {
  const text = cellText(cell).replace(/\s+/g, ' ');
  return text.length > 60 ? `${text.slice(0, 60)}…` : text;
}

export interface SkippedRow {
  sheet: string;
  number: number;
  /** The drug's name, or else the row's first text. */
  text: string;
  reason: SkipReason;
}

export function skippedRow(row: TableRow, name: string, { code, params }: SkipReason): SkippedRow {
  const text = excerpt(name || row.cells.find((cell) => /[a-z]/i.test(cellText(cell))));
  return { sheet: row.sheet.name, number: row.number, text, reason: { code, params } };
}
