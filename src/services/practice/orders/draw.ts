import { labelOf } from '@/services/clinical/label';
import { isWeightBased } from '@/services/clinical/units';
import type { Patient, Prescription } from '@/services/pump/orderSchema';
import { doseUnitOf } from '@/services/pump/program';
import type { SegmentKind } from '@/services/pump/slots';
import type { SeededRandom } from '@/utils/seededRandom';

import type { Brief } from '../brief';
import { PRACTICE_SLOT, type Plan } from '../exercise';
import { drawPatient } from '../patients';
import { roundDoses } from '../roundDoses';
import { isRoutine } from '../safety';
import type { Stock } from '../shelf';
import type { OrderKind } from '../skills';

export interface Draw extends OrderKind, Stock {
  random: SeededRandom;
}

/** Null where this draw gives no plausible order. Another may. */
export type Planner = (draw: Draw) => Plan | null;

type Figures<Each = Prescription> = Each extends Prescription
  ? Omit<Each, 'drugName' | 'slots' | 'segment'>
  : never;

export function briefOf(
  { skill, twist, entry }: Draw,
  patient: Patient,
  figures: Figures,
  segment: SegmentKind = 'primary',
): Brief {
  const drugName = labelOf(entry).name;
  const prescription = { ...figures, drugName, slots: [PRACTICE_SLOT], segment };
  return { skill, twist, entry, patient, prescription, fromDose: null };
}

export function withDose(brief: Brief, dose: number): Brief {
  return { ...brief, prescription: { ...brief.prescription, dose } };
}

export function pickAny<Item>(items: readonly Item[], random: SeededRandom): Item | null {
  return items.length > 0 ? random.pick(items) : null;
}

/** A safe order for a continuous drug. Low doses are the commoner ones, as on a ward. */
export function drawDrip(draw: Draw): Brief | null {
  const { entry, area, random } = draw;
  const doses = roundDoses(entry);
  if (doses.length === 0) return null;
  const dose = Math.min(random.pick(doses), random.pick(doses));
  const unit = doseUnitOf(entry);
  const patient = drawPatient(area, !isWeightBased(unit), random);
  const brief = briefOf(draw, patient, { kind: 'continuous', dose, unit });
  return isRoutine(brief, area) ? brief : null;
}
