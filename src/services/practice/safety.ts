import type { CareArea, Drug } from '@/services/clinical/drugSchema';
import { labelOf } from '@/services/clinical/label';
import { inRange, RATE_RANGE_ML_H, VTBI_RANGE_ML } from '@/services/clinical/ranges';
import { isWeightBased } from '@/services/clinical/units';
import { entryFault } from '@/services/pump/entry';
import {
  judgeBolusDose,
  judgeSetting,
  rateRange,
  type LimitBreach,
  type Verdict,
} from '@/services/pump/guardrails';
import { orderedRate } from '@/services/pump/orders';
import type { Basis } from '@/services/pump/program';
import { roundHalfUp } from '@/utils/ratio';

import { answerTo, sensibleVtbi, type Brief } from './brief';
import { moduleTypeFor } from './entryUses';

/** Below this, the pump's steps of 0.01 mL/h would move the dose by over 2%. */
const SLOWEST_ML_H = 0.25;
/** An order just past a limit may be defensible. An unsafe one is past it by more than this. */
const TIMES_PAST = { hard: 2, soft: 3 };

/** What the entry's limits make of the order as it is written. */
function verdictOn(brief: Brief): Verdict {
  const { entry, patient, prescription } = brief;
  const { dose, rateMlH, volumeMl } = answerTo(brief);
  if (prescription.segment === 'bolus' && entry.bolus && dose) {
    return judgeBolusDose(dose.value, entry, entry.bolus, patient.weightKg);
  }
  let basis: Basis = dose ? { field: 'dose', dose: dose.value } : { field: 'rate', rateMlH };
  if (prescription.kind === 'timed') {
    basis = { field: 'duration', minutes: prescription.minutes, volumeMl };
  }
  return judgeSetting({ drug: entry, weightKg: patient.weightKg, basis }, RATE_RANGE_ML_H);
}

function verdictAtRate(drug: Drug, { patient }: Brief, rateMlH: number): Verdict {
  const basis: Basis = { field: 'rate', rateMlH };
  return judgeSetting({ drug, weightKg: patient.weightKg, basis }, RATE_RANGE_ML_H);
}

const isClear = ({ refusal, softLimit }: Verdict): boolean => !refusal && !softLimit;

/** Whether the pump takes the order with no question, as a dose or a rate, and the bag lasts. */
export function isRoutine(brief: Brief, area: CareArea): boolean {
  const { entry, prescription } = brief;
  const { rateMlH, volumeMl } = answerTo(brief);
  const rates = { ...rateRange(moduleTypeFor(entry), area), min: SLOWEST_ML_H };
  if (!inRange(rateMlH, rates) || !isClear(verdictOn(brief))) return false;
  const vtbi = sensibleVtbi(brief);
  if (!vtbi) return inRange(volumeMl, { min: VTBI_RANGE_ML.min, max: entry.diluentMl / 2 });
  const leastHours = isWeightBased(entry.doseUnit) ? 2 : 1;
  return (
    (prescription.kind === 'timed' || volumeMl >= rateMlH * leastHours) &&
    [vtbi.min, vtbi.max].every((end) => inRange(end, VTBI_RANGE_ML)) &&
    !entryFault(String(volumeMl), 'vtbi') &&
    isClear(verdictAtRate(entry, brief, rateMlH))
  );
}

interface Objection {
  kind: 'hard' | 'soft';
  breach: LimitBreach;
}

function objectionIn({ refusal, softLimit }: Verdict): Objection | null {
  if (refusal?.code === 'hardLimit') return { kind: 'hard', breach: refusal.breach };
  return softLimit && !refusal ? { kind: 'soft', breach: softLimit } : null;
}

function isFarPast({ kind, breach: { value, limit } }: Objection): boolean {
  return Math.max(value / limit, limit / value) > TIMES_PAST[kind];
}

/** The limit that shows an order to be unsafe, as the pump would tell it. */
export function objectionTo(brief: Brief): Objection | null {
  return objectionIn(verdictOn(brief));
}

/** Whether the pump objects to the order under every entry that bears the drug's name. */
export function isPlainlyUnsafe(brief: Brief, namesakes: readonly Drug[]): boolean {
  const { entry, prescription, patient } = brief;
  const limits = prescription.segment === 'bolus' ? entry.bolus : entry;
  const hardLimit = entry.doseUnit === 'minutes' ? entry.hardMin : limits?.hardMax;
  const objection = objectionTo(brief);
  if (objection?.kind !== (hardLimit ? 'hard' : 'soft') || !isFarPast(objection)) return false;
  return namesakes.every((other) => {
    const rate = orderedRate(prescription, labelOf(other), patient.weightKg);
    if (!rate) return true;
    if (prescription.segment === 'bolus') {
      return !other.bolus || objectionTo({ ...brief, entry: other }) !== null;
    }
    const raised = objectionIn(verdictAtRate(other, brief, roundHalfUp(rate, 6)));
    return raised !== null && (raised.kind === 'hard' || isFarPast(raised));
  });
}
