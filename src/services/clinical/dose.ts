import {
  compare,
  divide,
  multiply,
  roundHalfUp,
  roundSignificant,
  toRatio,
  type Exact,
  type Ratio,
} from '@/utils/ratio';

import {
  amountUnitOf,
  canConvert,
  convertAmount,
  isWeightBased,
  MINUTES_IN,
  timeUnitOf,
  type AmountUnit,
  type BolusUnit,
  type DoseUnit,
  type DrugUnit,
} from './units';

/** So much drug in so much fluid. A plain fluid has no amount and no unit. */
export interface Strength {
  concentrationAmount: number | null;
  concentrationUnit: DrugUnit | null;
  diluentMl: number;
}

/** What a conversion between a dose and a volume depends on. */
export interface Dosing<Unit> {
  unit: Unit;
  strength: Strength;
  /** Read only for a weight-based unit. */
  weightKg: number | null;
}

/** Whether a dose in this unit can be worked out from this strength. */
export function canDose(strength: Strength, unit: DoseUnit | BolusUnit): boolean {
  const amountUnit = amountUnitOf(unit);
  if (amountUnit === 'mL') return true;
  return strength.concentrationUnit !== null && canConvert(strength.concentrationUnit, amountUnit);
}

/** The amount in one mL, in the unit asked for. */
export function concentration(strength: Strength, unit: AmountUnit): Ratio {
  if (unit === 'mL') return toRatio(1);
  const { concentrationAmount, concentrationUnit, diluentMl } = strength;
  if (concentrationAmount === null || concentrationUnit === null) {
    throw new RangeError(`A plain fluid has no concentration in ${unit}`);
  }
  return divide(convertAmount(concentrationAmount, concentrationUnit, unit), diluentMl);
}

/** The volume that holds a dose of 1, time aside. */
function mlPerDose({ unit, strength, weightKg }: Dosing<DoseUnit | BolusUnit>): Ratio {
  const perMl = concentration(strength, amountUnitOf(unit));
  if (!isWeightBased(unit)) return divide(1, perMl);
  if (weightKg === null) throw new RangeError(`A dose in ${unit} needs a weight`);
  return divide(weightKg, perMl);
}

export function rateFromDose(dose: Exact, dosing: Dosing<DoseUnit>): Ratio {
  const timesAnHour = divide(60, MINUTES_IN[timeUnitOf(dosing.unit)]);
  return multiply(dose, mlPerDose(dosing), timesAnHour);
}

export function doseFromRate(rateMlH: Exact, dosing: Dosing<DoseUnit>): Ratio {
  return divide(rateMlH, rateFromDose(1, dosing));
}

export function volumeFromDose(dose: Exact, dosing: Dosing<BolusUnit>): Ratio {
  return multiply(dose, mlPerDose(dosing));
}

export function doseFromVolume(volumeMl: Exact, dosing: Dosing<BolusUnit>): Ratio {
  return divide(volumeMl, mlPerDose(dosing));
}

export function rateFromDuration(volumeMl: Exact, minutes: Exact): Ratio {
  return divide(multiply(volumeMl, 60), minutes);
}

export function minutesAtRate(volumeMl: Exact, rateMlH: Exact): Ratio {
  return divide(multiply(volumeMl, 60), rateMlH);
}

/** The rate that the pump shows and delivers: to 0.01 mL/h below 100, and to 0.1 from 100. */
export function roundRate(rateMlH: Exact): number {
  return roundHalfUp(rateMlH, compare(rateMlH, 100) < 0 ? 2 : 1);
}

/** A computed dose as it is shown. Limits are checked on the exact one. */
export function roundDose(dose: Exact): number {
  return roundSignificant(dose, 3);
}
