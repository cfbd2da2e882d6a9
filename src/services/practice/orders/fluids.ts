import { inRange, type Range } from '@/services/clinical/ranges';
import { judgeSetting, rateRange } from '@/services/pump/guardrails';
import type { Patient } from '@/services/pump/orderSchema';

import { containerOf, programOf, type Plan } from '../exercise';
import { ageGroupOf, drawPatient, fluidRates, type AgeGroup } from '../patients';
import { ROUND_MINUTES, roundTimes } from '../roundDoses';
import { briefOf, pickAny, type Draw } from './draw';

const ROUND_RATES = [3, 4, 5, 6, 8, 10, 12, 15, 20, 25, 30, 40, 50, 60, 75, 80, 100, 125, 150];
const ROUND_HOURS = [2, 3, 4, 5, 6, 8, 10, 12, 24];
const ROUND_VOLUMES: Record<AgeGroup, number[]> = {
  newborn: [30, 50, 60, 80, 100, 120, 150, 200, 240],
  child: [200, 250, 300, 400, 500],
  adult: [250, 500, 750, 1000, 1000],
};
/** A fluid with an electrolyte added is for maintenance, never for filling. */
const FASTEST_WITH_ADDITIVE = 150;
const UNNAMED_BAG_ML = 500;

function ratesFor({ entry, area }: Draw, patient: Patient): Range {
  const { min, max } = fluidRates(area, patient);
  return { min, max: entry.concentrationUnit ? Math.min(max, FASTEST_WITH_ADDITIVE) : max };
}

function drawRate(draw: Draw, patient: Patient): number | null {
  const rates = ratesFor(draw, patient);
  const suitable = ROUND_RATES.filter((rate) => inRange(rate, rates));
  return pickAny(suitable, draw.random);
}

export function planFirstInfusion(draw: Draw): Plan | null {
  const patient = drawPatient(draw.area, false, draw.random);
  const dose = drawRate(draw, patient);
  if (!dose) return null;
  return { brief: briefOf(draw, patient, { kind: 'continuous', dose, unit: 'mL/h' }) };
}

export function planFluid(draw: Draw): Plan | null {
  const { entry, area, random } = draw;
  const patient = drawPatient(area, false, random);
  const dose = random.pick(ROUND_VOLUMES[ageGroupOf(area)]);
  const rates = ratesFor(draw, patient);
  const suitable = ROUND_HOURS.filter((each) => inRange(dose / each, rates));
  const hours = pickAny(suitable, random);
  if (!hours || dose > entry.diluentMl) return null;
  const minutes = hours * 60;
  return { brief: briefOf(draw, patient, { kind: 'timed', dose, unit: 'mL', minutes }) };
}

/** The primary is saline or else an unnamed fluid, since a library says nothing of compatibility. */
export function planSecondary(draw: Draw): Plan | null {
  const { entry, area, saline, twist, random } = draw;
  const patient = drawPatient(area, true, random);
  const usual = roundTimes(entry);
  const tooShort = ROUND_MINUTES.filter((each) => each <= (usual[0] ?? 0) / 2);
  const minutes = pickAny(twist === 'unsafe' ? tooShort : usual, random);
  const rateMlH = drawRate(draw, patient);
  if (!minutes || !rateMlH) return null;
  const { refusal, softLimit } = judgeSetting(
    { drug: saline, weightKg: null, basis: { field: 'rate', rateMlH } },
    rateRange('pump', area),
  );
  if (refusal || softLimit) return null;

  const dose = entry.concentrationAmount ?? entry.diluentMl;
  const unit = entry.concentrationUnit ?? 'mL';
  const drugId = saline?.id ?? null;
  const volumeMl = saline?.diluentMl ?? UNNAMED_BAG_ML;
  return {
    brief: briefOf(draw, patient, { kind: 'timed', dose, unit, minutes }, 'secondary'),
    otherEntry: saline,
    module: {
      hanging: { drugId, volumeMl, syringeSizeMl: null },
      programmed: programOf(entry, { drugId, rateMlH, vtbiMl: volumeMl }),
      secondary: { hanging: containerOf(entry), programmed: null, clampOpen: true, raised: true },
    },
  };
}
