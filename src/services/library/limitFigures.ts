import {
  canDose,
  concentration,
  rateFromDose,
  rateFromDuration,
  roundRate,
  volumeFromDose,
  type Strength,
} from '@/services/clinical/dose';
import type { BolusRule, CareArea, Drug } from '@/services/clinical/drugSchema';
import { RATE_RANGE_ML_H } from '@/services/clinical/ranges';
import {
  amountUnitOf,
  canConvert,
  isWeightBased,
  type AmountUnit,
  type BolusUnit,
  type DoseUnit,
} from '@/services/clinical/units';
import { compare, roundSignificant, type Ratio } from '@/utils/ratio';

// These figures are worked out while an entry is still being typed, so each is null, or left out,
// until everything that it depends on is there.

/** The bag and the patient that a limit is tried on. */
export interface Sample {
  strength: Strength;
  weightKg: number | null;
}

interface Concentration {
  perMl: number;
  unit: AmountUnit;
  exact: boolean;
}

/** An adult, a child or a newborn, whichever the care area is for. */
export function sampleWeightKg(area: CareArea | undefined): number {
  if (!area || area.maxWeightKg > 100) return 70;
  return area.maxWeightKg >= 20 ? 20 : Math.min(3, area.maxWeightKg);
}

export function isPositive(value: number | null): value is number {
  return value !== null && value > 0;
}

function isComplete({ concentrationAmount, concentrationUnit, diluentMl }: Strength): boolean {
  return isPositive(diluentMl) && (concentrationUnit === null || isPositive(concentrationAmount));
}

function canWorkOut(unit: DoseUnit | BolusUnit, { strength, weightKg }: Sample): boolean {
  return (
    isComplete(strength) &&
    canDose(strength, unit) &&
    (!isWeightBased(unit) || isPositive(weightKg))
  );
}

/** The amount in a mL: in the bag's own unit, and in the dose's where that is another. */
export function concentrationsOf(strength: Strength, doseUnit: Drug['doseUnit']): Concentration[] {
  const bagUnit = strength.concentrationUnit;
  if (bagUnit === null || !isComplete(strength)) return [];
  const units = new Set([bagUnit, doseUnit === 'minutes' ? bagUnit : amountUnitOf(doseUnit)]);
  return [...units]
    .filter((unit) => canConvert(bagUnit, unit))
    .map((unit) => {
      const exactly = concentration(strength, unit);
      const perMl = roundSignificant(exactly, 4);
      return { perMl, unit, exact: compare(perMl, exactly) === 0 };
    });
}

/** As the pump would show it, except that a rate too slow for the pump never reads 0. */
function shownRate(rateMlH: Ratio): number {
  return compare(rateMlH, RATE_RANGE_ML_H.min) < 0
    ? roundSignificant(rateMlH, 2)
    : roundRate(rateMlH);
}

/** The rate in mL/h at a dose limit, or at a limit on the minutes that the whole bag takes. */
export function rateAtLimit(
  limit: number | null,
  unit: Drug['doseUnit'],
  sample: Sample,
): number | null {
  if (!isPositive(limit)) return null;
  if (unit === 'minutes') {
    const { diluentMl } = sample.strength;
    return isPositive(diluentMl) ? shownRate(rateFromDuration(diluentMl, limit)) : null;
  }
  return canWorkOut(unit, sample) ? shownRate(rateFromDose(limit, { unit, ...sample })) : null;
}

export function bolusAtLimit(
  limit: number | null,
  { unit, cap }: Pick<BolusRule, 'unit' | 'cap'>,
  sample: Sample,
): { volumeMl: number; aboveCap: boolean } | null {
  if (!isPositive(limit) || !canWorkOut(unit, sample)) return null;
  const volume = volumeFromDose(limit, { unit, ...sample });
  const aboveCap =
    cap !== null &&
    isPositive(cap.amount) &&
    canWorkOut(cap.unit, sample) &&
    compare(volume, volumeFromDose(cap.amount, { unit: cap.unit, ...sample })) > 0;
  return { volumeMl: roundSignificant(volume, 3), aboveCap };
}
