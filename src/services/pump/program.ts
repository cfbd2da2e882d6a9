import {
  doseFromRate,
  minutesAtRate,
  rateFromDose,
  rateFromDuration,
  roundDose,
  roundRate,
  type Dosing,
} from '@/services/clinical/dose';
import type { Drug } from '@/services/clinical/drugSchema';
import type { BolusUnit, DoseUnit } from '@/services/clinical/units';
import type { Exact } from '@/utils/ratio';

/** The figure that was typed. The others are computed from it, and limits are checked on it. */
export type Basis =
  | { field: 'dose'; dose: number }
  | { field: 'rate'; rateMlH: number }
  | { field: 'duration'; minutes: number; volumeMl: number };

/** All that a rate is worked out from. */
export interface Setting {
  /** The program's own copy of the entry. Null for a Basic infusion. */
  drug: Drug | null;
  weightKg: number | null;
  basis: Basis;
}

/** What was typed into the pump, which may be neither what was ordered nor what hangs. */
export interface Program extends Setting {
  /** Null where the rate is all that there is to show. For a bolus, the whole dose. */
  doseValue: number | null;
  doseUnit: DoseUnit | BolusUnit;
  rateMlH: number;
  vtbiMl: number;
  /** A soft limit was overridden to get it. */
  overridden: boolean;
}

export function doseUnitOf(drug: Drug | null): DoseUnit {
  return drug && drug.doseUnit !== 'minutes' ? drug.doseUnit : 'mL/h';
}

/** Whether the entry has a dose apart from its rate. */
export function isDosed(drug: Drug | null): boolean {
  return doseUnitOf(drug) !== 'mL/h';
}

function dosingOf({ drug, weightKg }: Setting): Dosing<DoseUnit> | null {
  return drug && { unit: doseUnitOf(drug), strength: drug, weightKg };
}

export function exactRate(setting: Setting): Exact {
  const { basis } = setting;
  if (basis.field === 'rate') return basis.rateMlH;
  if (basis.field === 'duration') return rateFromDuration(basis.volumeMl, basis.minutes);
  const dosing = dosingOf(setting);
  return dosing ? rateFromDose(basis.dose, dosing) : basis.dose;
}

function exactDose(setting: Setting): Exact {
  const dosing = dosingOf(setting);
  return dosing ? doseFromRate(exactRate(setting), dosing) : exactRate(setting);
}

/** The unrounded value that the entry's limits apply to: a dose, or the minutes of a whole bag. */
export function limitedValue(setting: Setting): Exact {
  return setting.drug?.doseUnit === 'minutes'
    ? minutesAtRate(setting.drug.diluentMl, exactRate(setting))
    : exactDose(setting);
}

export function shownRate(setting: Setting): number {
  return roundRate(exactRate(setting));
}

export function shownDose(setting: Setting): number | null {
  if (!isDosed(setting.drug)) return null;
  return setting.basis.field === 'dose' ? setting.basis.dose : roundDose(exactDose(setting));
}

export function newProgram(setting: Setting, vtbiMl: number, overridden: boolean): Program {
  return {
    ...setting,
    doseValue: shownDose(setting),
    doseUnit: doseUnitOf(setting.drug),
    rateMlH: shownRate(setting),
    vtbiMl,
    overridden,
  };
}
