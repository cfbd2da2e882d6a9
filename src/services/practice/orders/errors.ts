import type { Drug } from '@/services/clinical/drugSchema';
import { isSameConcentration } from '@/services/clinical/label';
import { wristbandWeight } from '@/services/clinical/weight';
import { judgeSetting, rateRange } from '@/services/pump/guardrails';

import type { Brief } from '../brief';
import { moduleTypeFor } from '../entryUses';
import { programOf, type Plan } from '../exercise';
import { ageGroupOf } from '../patients';
import { roundDoses } from '../roundDoses';
import { drawDrip, pickAny, type Draw } from './draw';
import { inPounds } from './traps';

interface Programmed {
  drug: Drug | null;
  weightKg: number;
  dose: number | null;
}

/** What the last nurse typed: the order, with at most one thing wrong. */
function programmedFor(draw: Draw, { patient, prescription }: Brief): Programmed {
  const { entry, namesakes, lookAlike, random } = draw;
  const right = { drug: entry, weightKg: patient.weightKg, dose: prescription.dose };
  switch (draw.twist) {
    case 'wrongWeight':
      return { ...right, weightKg: wristbandWeight({ ...patient, weightUnit: 'lb' }) };
    case 'wrongStrength': {
      const others = namesakes.filter((other) => !isSameConcentration(entry, other));
      return { ...right, drug: pickAny(others, random) };
    }
    case 'wrongDrug':
      return { ...right, drug: lookAlike };
    case 'wrongDose': {
      const isFarOff = (dose: number): boolean => dose >= 2 * right.dose || dose <= right.dose / 2;
      return { ...right, dose: pickAny(roundDoses(entry).filter(isFarOff), random) };
    }
    default:
      return right;
  }
}

export function planError(draw: Draw): Plan | null {
  const { entry, area, random } = draw;
  const ordered = drawDrip(draw);
  if (!ordered) return null;
  // Any wristband may be in pounds, so that one in pounds gives nothing away.
  const brief = ageGroupOf(area) !== 'newborn' && random.chance(0.4) ? inPounds(ordered) : ordered;
  const { drug, weightKg, dose } = programmedFor(draw, brief);
  if (drug?.doseUnit !== entry.doseUnit || !dose || weightKg > area.maxWeightKg) return null;
  const rates = rateRange(moduleTypeFor(entry), area);
  const { refusal, softLimit } = judgeSetting(
    { drug, weightKg, basis: { field: 'dose', dose } },
    // The bag must last an hour, however long the learner looks.
    { ...rates, max: Math.min(rates.max, entry.diluentMl) },
  );
  if (refusal || softLimit) return null;
  return {
    brief,
    otherEntry: drug === entry ? null : drug,
    module: { programmed: programOf(entry, { drugId: drug.id, weightKg, doseValue: dose }) },
  };
}
