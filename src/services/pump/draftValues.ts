import { minutesAtRate, volumeFromDose } from '@/services/clinical/dose';
import { MINUTES_IN } from '@/services/clinical/units';
import { multiply, roundHalfUp } from '@/utils/ratio';

import { bolusRuleOf, isEntryField, standingVtbi, type Draft, type DraftValues } from './draft';
import { entryValue } from './entry';
import type { Module } from './module';
import { doseUnitOf, shownDose, shownRate, type Program, type Setting } from './program';

export function minutesTyped(draft: Draft, value: number): number {
  return roundHalfUp(multiply(value, MINUTES_IN[draft.durationUnit]), 2);
}

/** What the draft would hold if `value` were accepted in its step. Null is an empty field. */
export function valuesWith(
  draft: Draft,
  module: Module,
  value: number | null,
): Partial<DraftValues> {
  switch (draft.step) {
    case 'weight':
      return { weightKg: value };
    case 'vtbi':
      return { vtbiMl: value };
    case 'rate':
      return { basis: value === null ? null : { field: 'rate', rateMlH: value } };
    case 'duration': {
      const volumeMl = standingVtbi(draft, module);
      if (!value || !volumeMl) return { basis: null };
      return { basis: { field: 'duration', minutes: minutesTyped(draft, value), volumeMl } };
    }
    case 'dose':
      if (draft.segment === 'bolus') return bolusValues(draft, value);
      return { basis: value === null ? null : { field: 'dose', dose: value } };
    default:
      return {};
  }
}

/** A bolus's volume follows from its dose, and its time starts as the shortest allowed. */
function bolusValues(draft: Draft, dose: number | null): Partial<DraftValues> {
  const { drug, weightKg, basis } = draft;
  const rule = bolusRuleOf(draft);
  if (!drug || !rule || dose === null) return { bolusDose: null, vtbiMl: null, basis: null };
  const exactMl = volumeFromDose(dose, { unit: rule.unit, strength: drug, weightKg });
  const volumeMl = roundHalfUp(exactMl, 3);
  const minutes = basis?.field === 'duration' ? basis.minutes : rule.shortestMin;
  return {
    bolusDose: dose,
    vtbiMl: volumeMl,
    basis: minutes === null ? null : { field: 'duration', minutes, volumeMl },
  };
}

/** A bolus runs on its volume and time alone: the continuous dose and limits do not apply. */
export function settingOf(draft: Draft): Setting | null {
  const { drug, weightKg, basis, segment } = draft;
  return basis && { drug: segment === 'bolus' ? null : drug, weightKg, basis };
}

/** A draft's figures as the display shows them. Null is a figure that is not known yet. */
export interface DraftFigures {
  weightKg: number | null;
  doseValue: number | null;
  doseUnit: Program['doseUnit'];
  rateMlH: number | null;
  vtbiMl: number | null;
  /** How long the VTBI lasts at the rate. */
  durationSec: number | null;
}

/** The figures follow each key, before ENTER accepts the value. */
export function draftFigures(draft: Draft, module: Module): DraftFigures {
  const { step, entry } = draft;
  const typing = entry !== null && isEntryField(step);
  const shown = typing
    ? { ...draft, ...valuesWith(draft, module, entryValue(entry, step)) }
    : draft;
  // While the weight is in question, nothing that follows from it is shown.
  const weighing = step === 'weight' && (!shown.weightKg || draft.segment === 'bolus');
  const setting = weighing ? null : settingOf(shown);
  const rateMlH = setting && shownRate(setting);
  const vtbiMl = typing && step === 'vtbi' ? shown.vtbiMl : standingVtbi(shown, module);
  const timed = rateMlH && vtbiMl ? multiply(minutesAtRate(vtbiMl, rateMlH), 60) : null;
  return {
    weightKg: shown.weightKg,
    doseValue: shown.bolusDose ?? (setting && shownDose(setting)),
    doseUnit: bolusRuleOf(draft)?.unit ?? doseUnitOf(draft.drug),
    rateMlH,
    vtbiMl: weighing && draft.segment === 'bolus' ? null : vtbiMl,
    durationSec: timed && roundHalfUp(timed, 0),
  };
}
