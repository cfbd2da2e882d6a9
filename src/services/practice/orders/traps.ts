import {
  doseFromRate,
  doseFromVolume,
  rateFromDose,
  roundDose,
  volumeFromDose,
} from '@/services/clinical/dose';
import { inRange, type Range } from '@/services/clinical/ranges';
import { isWeightBased, type BolusUnit, type DoseUnit } from '@/services/clinical/units';
import { compare, multiply, type Ratio } from '@/utils/ratio';

import type { Brief } from '../brief';
import { ageGroupOf } from '../patients';
import { isRoundFigure } from '../roundDoses';
import { pickAny, withDose, type Draw } from './draw';

/** The other units that prescribers use for such drugs, and the figures that they write in them. */
const OTHER_DOSE_UNITS: Partial<Record<DoseUnit, (Range & { unit: DoseUnit })[]>> = {
  'ng/kg/min': [{ unit: 'mcg/kg/min', min: 0.01, max: 1 }],
  'mcg/kg/min': [
    { unit: 'mcg/min', min: 1, max: 80 },
    { unit: 'mg/kg/h', min: 1.5, max: 12 },
  ],
  'mcg/kg/h': [{ unit: 'mg/kg/h', min: 0.01, max: 1 }],
  'mcg/min': [{ unit: 'mg/h', min: 0.3, max: 12 }],
  'mcg/h': [{ unit: 'mg/h', min: 0.025, max: 1 }],
  'mg/kg/h': [{ unit: 'mcg/kg/min', min: 1, max: 200 }],
  'mg/min': [{ unit: 'mg/h', min: 10, max: 300 }],
  'mg/h': [{ unit: 'mg/min', min: 0.5, max: 5 }],
  'g/h': [{ unit: 'mg/h', min: 250, max: 2000 }],
  'units/min': [{ unit: 'units/h', min: 0.5, max: 6 }],
  'units/kg/h': [{ unit: 'units/h', min: 1, max: 2000 }],
};

const OTHER_BOLUS_UNITS: Partial<Record<BolusUnit, Range & { unit: BolusUnit }>> = {
  mcg: { unit: 'mg', min: 0.025, max: 1 },
  'mcg/kg': { unit: 'mg/kg', min: 0.01, max: 1 },
};

/** The figure, if it is one that could be written down exactly. */
function written(exact: Ratio, range: Range): number | null {
  const dose = roundDose(exact);
  return compare(exact, dose) === 0 && inRange(dose, range) ? dose : null;
}

function inOtherUnit(brief: Brief, { area, random }: Draw): Brief | null {
  const { prescription, entry, patient } = brief;
  const given = { strength: entry, weightKg: patient.weightKg };
  if (prescription.kind === 'continuous') {
    const other = pickAny(OTHER_DOSE_UNITS[prescription.unit] ?? [], random);
    if (!other) return null;
    const rate = rateFromDose(prescription.dose, { ...given, unit: prescription.unit });
    const dose = written(doseFromRate(rate, { ...given, unit: other.unit }), other);
    // Only an adult is given a flat dose in place of one by weight, and then a round one.
    const isFlat = isWeightBased(prescription.unit) && !isWeightBased(other.unit);
    const suitsFlat = ageGroupOf(area) === 'adult' && Number.isInteger(dose);
    if (!dose || (isFlat && !(suitsFlat && isRoundFigure(dose)))) return null;
    return { ...brief, prescription: { ...prescription, dose, unit: other.unit } };
  }
  const other = OTHER_BOLUS_UNITS[prescription.unit];
  if (!other) return null;
  const volume = volumeFromDose(prescription.dose, { ...given, unit: prescription.unit });
  const dose = written(doseFromVolume(volume, { ...given, unit: other.unit }), other);
  return dose ? { ...brief, prescription: { ...prescription, dose, unit: other.unit } } : null;
}

export function inPounds(brief: Brief): Brief {
  return { ...brief, patient: { ...brief.patient, weightUnit: 'lb' } };
}

/** Writes a safe order again with its trap. An unsafe one has lost its decimal point. */
export function withTrap(brief: Brief, draw: Draw): Brief | null {
  switch (draw.twist) {
    case 'pounds':
      return inPounds(brief);
    case 'otherUnit':
      return inOtherUnit(brief, draw);
    case 'unsafe':
      return withDose(brief, roundDose(multiply(brief.prescription.dose, 10)));
    default:
      return brief;
  }
}
