import type { Drug } from '@/services/clinical/drugSchema';
import { LIMIT_NAMES, type LimitName, type Limits } from '@/services/clinical/limits';

import { DOSE_LIMIT_FIELDS, LIMIT_FIELDS, type Column, type LimitSubject } from '../layout/fields';
import {
  agreedUnit,
  checkRange,
  columnUnit,
  FIGURE_RANGE,
  isFilled,
  quantityAt,
  quantityIn,
  textAt,
  unitAt,
  unitName,
  type Quantity,
  type RowSource,
} from './readCells';
import { minutesAt } from './readDuration';
import { readUnit, type Unit } from './readUnit';
import { cellFault, RowFault } from './rowFault';

/** A limit that the table has no column for is absent. One whose cell is empty is null. */
export type StatedLimits = Partial<Limits>;

export interface StatedDosing {
  doseUnit: Drug['doseUnit'];
  limits: StatedLimits;
}

interface LimitCell {
  name: LimitName;
  column: Column;
  quantity: Quantity | null;
}

const RANGE = /^(.{1,40}?)(?:[-–—]| to | a )(.{1,40})$/i;

/** No dose is below zero, so a minimum of zero is no minimum. */
function limitValue(name: LimitName, value: number | null, column: Column): number | null {
  if (value === null || (value === 0 && name.endsWith('Min'))) return null;
  return checkRange(value, FIGURE_RANGE, column);
}

function limitColumns({ taken }: RowSource, subject: LimitSubject): [LimitName, Column][] {
  const columns: [LimitName, Column][] = [];
  for (const name of LIMIT_NAMES) {
    const column = taken[LIMIT_FIELDS[subject][name]];
    if (column) columns.push([name, column]);
  }
  return columns;
}

/** Both limits of a kind from one cell, such as `0.01 - 0.3`. */
function rangeCells(source: RowSource, kind: 'soft' | 'hard'): LimitCell[] {
  const field = kind === 'soft' ? 'softRange' : 'hardRange';
  const column = source.taken[field];
  if (!column) return [];
  const ends = RANGE.exec(textAt(source, field))?.slice(1) ?? [];
  const [low = null, high = null] = ends.map((end) => quantityIn(end, source, column));
  if (isFilled(source, field) && !(low && high)) throw cellFault('notARange', source.row, column);
  const unit = high && agreedUnit(high.unit, columnUnit(source, column), column);
  return [
    { name: `${kind}Min`, column, quantity: low },
    { name: `${kind}Max`, column, quantity: high && { ...high, unit } },
  ];
}

/** The limits on a dose or a bolus, and the one unit that they and the row's unit cell agree on. */
export function readLimits(
  source: RowSource,
  subject: 'dose' | 'bolus',
): { limits: StatedLimits; unit: Unit | null } {
  const cells =
    subject === 'dose' ? rangeCells(source, 'soft').concat(rangeCells(source, 'hard')) : [];
  for (const [name, column] of limitColumns(source, subject)) {
    cells.push({ name, column, quantity: quantityAt(source, LIMIT_FIELDS[subject][name]) });
  }
  let unit = unitAt(source, subject === 'dose' ? 'doseUnit' : 'bolusUnit');
  const limits: StatedLimits = {};
  for (const { name, column, quantity } of cells) {
    unit = agreedUnit(quantity?.unit ?? null, unit, column);
    limits[name] = limitValue(name, quantity?.value ?? null, column);
  }
  // A row with no limits still has the unit that their headers give. It has no bolus.
  if (subject === 'dose') for (const { column } of cells) unit ??= columnUnit(source, column);
  return { limits, unit };
}

function durationLimits(source: RowSource, subject: 'dose' | 'duration'): StatedDosing {
  const limits: StatedLimits = {};
  for (const [name, column] of limitColumns(source, subject)) {
    limits[name] = limitValue(name, minutesAt(source, LIMIT_FIELDS[subject][name]), column);
  }
  return { doseUnit: 'minutes', limits };
}

/**
 * Whether a row of a table with duration limits is given once, over a time. Its dose limits, in a
 * unit such as mg or mg/m2, are then left unread.
 */
function isIntermittent(source: RowSource, hasDuration: boolean): boolean {
  const text = textAt(source, 'doseUnit');
  if (/\/\s*(min|h)/i.test(text)) return false;
  if (isFilled(source, 'doseUnit')) return hasDuration || readUnit(text)?.kind === 'amount';
  return hasDuration && !DOSE_LIMIT_FIELDS.some((field) => isRateLimit(source, field));
}

function isRateLimit(source: RowSource, field: (typeof DOSE_LIMIT_FIELDS)[number]): boolean {
  const column = source.taken[field];
  if (!column || !isFilled(source, field)) return false;
  return /\/\s*(min|h)/i.test(textAt(source, field)) || columnUnit(source, column)?.kind === 'dose';
}

export function readDosing(source: RowSource): StatedDosing {
  const timed = limitColumns(source, 'duration');
  const hasDuration = timed.some(([name]) => isFilled(source, LIMIT_FIELDS.duration[name]));
  if (timed.length > 0 && isIntermittent(source, hasDuration)) {
    return durationLimits(source, 'duration');
  }
  if (unitAt(source, 'doseUnit')?.kind === 'time') return durationLimits(source, 'dose');

  const { limits, unit } = readLimits(source, 'dose');
  if (unit?.kind === 'dose') return { doseUnit: unit.name, limits };
  const hasDoseLimit = Object.values(limits).some((limit) => limit !== null);
  if (
    timed.length > 0 &&
    (unit ? unit.kind === 'amount' : !hasDoseLimit && !source.taken.doseUnit)
  ) {
    return durationLimits(source, 'duration');
  }
  throw unit ? new RowFault('singleDose', { unit: unitName(unit) }) : new RowFault('noDoseUnit');
}
