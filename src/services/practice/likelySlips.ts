import { doseFromVolume } from '@/services/clinical/dose';
import { labelOf } from '@/services/clinical/label';
import { amountUnitOf } from '@/services/clinical/units';
import { POUNDS_PER_KG } from '@/services/clinical/weight';
import type { Difference } from '@/services/debrief/checks/checkResult';
import type { Quantity } from '@/services/debrief/findings/finding';
import type { Mismatch } from '@/services/pump/mismatch';
import { orderedRate } from '@/services/pump/orders';
import { exactRate, type Program } from '@/services/pump/program';
import type { ChannelReading } from '@/services/pump/reading';
import { divide, roundHalfUp } from '@/utils/ratio';

import { answerTo, doseStep, type Brief } from './brief';
import { SLIPS, type Slip } from './feedbackSchema';

/** A slip still shows through a learner's rounding. */
const ROUNDED = 0.05;
/** The same figure, as far as the three figures of a blocked dose can tell. */
const SAME = 0.006;

function isNear(value: number | null, wanted: number, within: number): boolean {
  return value !== null && Math.abs(value / wanted - 1) <= within;
}

/** Whether a figure is too large or too small by this factor. */
function isOutBy(share: number, factor: number): boolean {
  return isNear(share, factor, ROUNDED) || isNear(share, 1 / factor, ROUNDED);
}

function factorSlips({ entry, prescription }: Brief, share: number): Slip[] {
  if (isOutBy(share, 10)) return ['tenfold'];
  if (isOutBy(share, 60)) return ['minutesForHours'];
  if (!isOutBy(share, 1000)) return [];
  const units = [amountUnitOf(prescription.unit), entry.concentrationUnit];
  const isMgOrMcg = units.every((unit) => unit === 'mg' || unit === 'mcg');
  return [isMgOrMcg && !entry.doseUnit.startsWith('ng') ? 'mgForMcg' : 'thousandfold'];
}

/** The slips in which a right figure went into the wrong field. */
function copyingSlips(brief: Brief, typed: { dose: number | null; rate: number | null }): Slip[] {
  const { prescription, twist } = brief;
  const { dose, rateMlH } = answerTo(brief);
  if (!dose || isNear(typed.dose, dose.value, SAME) || isNear(typed.rate, rateMlH, SAME)) return [];
  const slips: Slip[] = [];
  if (isNear(typed.dose, prescription.dose, SAME)) slips.push('notConverted');
  if (prescription.kind === 'timed') return slips;
  if ([dose.value, prescription.dose].some((each) => isNear(typed.rate, each, SAME))) {
    slips.push('doseAsRate');
  }
  if (isNear(typed.dose, rateMlH, SAME)) slips.push('rateAsDose');
  if (twist === 'byStep' && typed.dose === Math.abs(doseStep(brief))) slips.push('stepAsDose');
  return slips;
}

function programSlips(brief: Brief, program: Program): Slip[] {
  const { dose, rateMlH } = answerTo(brief);
  const { basis, doseValue, doseUnit } = program;
  const isDoseTyped = basis.field === 'dose' || brief.prescription.segment === 'bolus';
  const typedDose = isDoseTyped && doseUnit === dose?.unit ? doseValue : null;
  const rate = roundHalfUp(exactRate(program), 6);
  return [
    ...(typedDose && dose ? factorSlips(brief, typedDose / dose.value) : []),
    ...(typedDose && basis.field === 'dose' ? [] : factorSlips(brief, rate / rateMlH)),
    ...copyingSlips(brief, { dose: typedDose, rate: basis.field === 'rate' ? rate : null }),
  ];
}

/** A block gives the value in the limit's unit, and does not say which field it was typed in. */
function blockedSlips(brief: Brief, { value, unit }: Quantity): Slip[] {
  const { prescription, entry, patient } = brief;
  const { dose, rateMlH, volumeMl } = answerTo(brief);
  if (unit === 'minutes' && prescription.kind === 'timed') {
    return factorSlips(brief, prescription.minutes / value);
  }
  if (unit === 'mL/h') return factorSlips(brief, value / rateMlH);
  const cap = entry.bolus?.cap;
  if (unit === cap?.unit && unit !== dose?.unit) {
    const dosing = { unit: cap.unit, strength: entry, weightKg: patient.weightKg };
    return factorSlips(brief, roundHalfUp(divide(value, doseFromVolume(volumeMl, dosing)), 6));
  }
  if (unit !== dose?.unit) return [];
  const share = value / dose.value;
  const exact = orderedRate(prescription, labelOf(entry), patient.weightKg) ?? rateMlH;
  const typed = { dose: value, rate: share * roundHalfUp(exact, 6) };
  return [...factorSlips(brief, share), ...copyingSlips(brief, typed)];
}

function mismatchSlips(mismatch: Mismatch): Slip[] {
  switch (mismatch.field) {
    case 'drug':
      return [mismatch.programmed ? 'otherDrug' : 'basicInfusion'];
    case 'concentration':
      return ['otherConcentration'];
    case 'weight': {
      const share = mismatch.programmed / mismatch.actual;
      if (isOutBy(share, 10)) return ['tenfold'];
      return isOutBy(share, POUNDS_PER_KG) ? ['poundsForKilograms'] : [];
    }
    case 'syringeSize':
      return ['otherSyringe'];
  }
}

interface Attempt {
  reading: ChannelReading | undefined;
  wrong: readonly Difference[];
  blocked: readonly Quantity[];
  /** Those of a draft that a block may have kept from running. */
  beforeBlock: readonly Mismatch[];
}

/** Names the slips that the figures of a wrong or a blocked attempt show. It judges nothing. */
export function likelySlips(
  brief: Brief,
  { reading, wrong, blocked, beforeBlock }: Attempt,
): Slip[] {
  const { segment } = brief.prescription;
  const program = reading?.programs[segment];
  const found = [
    ...wrong.flatMap((each) => (each.field === 'mismatch' ? mismatchSlips(each.mismatch) : [])),
    ...(program && wrong.length > 0 ? programSlips(brief, program) : []),
    ...beforeBlock.flatMap(mismatchSlips),
    ...blocked.flatMap((value) => blockedSlips(brief, value)),
  ];
  if (reading?.segment && reading.segment !== segment) found.push('otherSegment');
  return SLIPS.filter((slip) => found.includes(slip));
}
