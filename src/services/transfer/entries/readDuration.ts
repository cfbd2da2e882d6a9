import { MINUTES_IN } from '@/services/clinical/units';

import type { Field } from '../layout/fields';
import {
  columnUnit,
  isFilled,
  quantityIn,
  unitAt,
  withoutNoise,
  type RowSource,
} from './readCells';
import type { Unit } from './readUnit';
import { cellFault } from './rowFault';

const CLOCK = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?\s*(h)?$/i;
const HOURS_AND_MINUTES = /^(\d{1,2})\s*h[a-z]*\.?\s*(\d{1,2})\s*(?:m|min[a-z]*\.?)?$/i;
/** A spreadsheet's time of day falls on its day zero: 30 December 1899, or 1 January 1904. */
const DAY_ZERO_MS = [-2_209_161_600_000, -2_082_844_800_000];
const LONGEST_TIME_MIN = 5 * MINUTES_IN.day;
/** `15:00` is typed for 15 minutes as readily as for 15 hours. */
const DOUBTFUL_HOURS = 10;

function isPlainlyHours(minutes: number, unit: Unit | null): boolean {
  return minutes < DOUBTFUL_HOURS * 60 || unit?.name === 'h:mm' || unit?.name === 'h';
}

function minutesOfTime(ms: number, unit: Unit | null): number | null {
  const sinceZero = DAY_ZERO_MS.map((zero) => Math.round((ms - zero) / 1000) / 60);
  const minutes = sinceZero.find((time) => time >= 0 && time < LONGEST_TIME_MIN);
  // Under such a header, a spreadsheet has taken the `30:00` that was typed for 30 hours.
  const isDoubtful = unit?.name === 'm:ss' || unit?.name === 'min';
  return minutes === undefined || (isDoubtful && !isPlainlyHours(minutes, unit)) ? null : minutes;
}

function minutesOfClock(parts: RegExpExecArray, unit: Unit | null): number | null {
  const [, first, second, seconds, hourMark] = parts;
  const minutes = Number(first) * 60 + Number(second);
  if (seconds !== undefined) return minutes + Number(seconds) / 60;
  if (unit?.name === 'm:ss') return minutes / 60;
  return hourMark || isPlainlyHours(minutes, unit) ? minutes : null;
}

/** A bare figure is minutes, unless it is a fraction that could be a spreadsheet's time. */
function minutesOfFigure(value: number, unit: Unit | null): number | null {
  if (unit?.kind === 'time') return value * MINUTES_IN[unit.name];
  return value === 0 || (unit === null && value >= 1) ? value : null;
}

/** The minutes in `30`, `30 min`, `1.5 h`, `1 h 30`, `0:30` or a spreadsheet's time. */
export function minutesAt(source: RowSource, field: Field): number | null {
  const column = source.taken[field];
  if (!column || !isFilled(source, field)) return null;
  const cell = source.row.cells[column.index];
  const unitField = field.startsWith('dose.') ? 'doseUnit' : 'durationUnit';
  const unit =
    columnUnit(source, column) ?? (field === 'bolusShortest' ? null : unitAt(source, unitField));

  const read = (): number | null => {
    if (typeof cell === 'number') return minutesOfFigure(cell, unit);
    if (typeof cell === 'object' && cell) return minutesOfTime(cell.getTime(), unit);
    const text = String(cell).trim();
    const clock = CLOCK.exec(text);
    if (clock) return minutesOfClock(clock, unit);
    const [, hours, minutes] = HOURS_AND_MINUTES.exec(text) ?? [];
    if (hours) return Number(hours) * 60 + Number(minutes);
    const quantity = quantityIn(text, source, column);
    return quantity && minutesOfFigure(quantity.value, quantity.unit ?? unit);
  };
  const minutes = read();
  if (minutes === null) throw cellFault('notADuration', source.row, column);
  return withoutNoise(minutes);
}
