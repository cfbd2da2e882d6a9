import { positiveSchema, type Drug } from '@/services/clinical/drugSchema';
import { isSameConcentration, isSameDrug, labelOf } from '@/services/clinical/label';
import { isWeightBased } from '@/services/clinical/units';
import { doseUnitOf, type Setting } from '@/services/pump/program';
import type { ModuleType, Slot } from '@/services/pump/slots';
import type { TypedNumber, Unfinished } from '@/utils/unfinished';

import type { ScenarioModule, ScenarioProgram } from '../scenarioShape';
import { scenarioDrug } from '../staging';
import { fittedTo, newContainerDraft, usualSyringeSize } from './containerDraft';

export type ModuleDraft = Unfinished<ScenarioModule>;
export type ProgramDraft = Unfinished<ScenarioProgram>;
export type SecondaryDraft = NonNullable<ModuleDraft['secondary']>;

export function idleModule(slot: Slot): ModuleDraft {
  return { slot, type: 'pump', attached: true, hanging: null, programmed: null, secondary: null };
}

export function newSecondary(): SecondaryDraft {
  return { hanging: newContainerDraft('pump'), programmed: null, clampOpen: true, raised: true };
}

/** A program for what hangs. With no syringe to take its size from, it has a size of its own. */
export function newProgramDraft(type: ModuleType, hanging: ModuleDraft['hanging']): ProgramDraft {
  return {
    drugId: hanging?.drugId ?? null,
    weightKg: null,
    rateMlH: null,
    doseValue: null,
    vtbiMl: null,
    infusedMl: 0,
    syringeSizeMl: hanging ? null : usualSyringeSize(type),
  };
}

/** One drug's dose or rate must never carry over to another. */
export function withProgramDrug(program: ProgramDraft, drugId: string | null): ProgramDraft {
  if (drugId === program.drugId) return program;
  return { ...program, drugId, doseValue: null, rateMlH: null };
}

/** What hangs and what is programmed change to fit the other kind of module. */
export function withModuleType(module: ModuleDraft, type: ModuleType): ModuleDraft {
  if (type === module.type) return module;
  const { hanging, programmed } = module;
  const { syringeSizeMl } = newProgramDraft(type, hanging);
  return {
    ...module,
    type,
    hanging: hanging && fittedTo(hanging, type),
    programmed: programmed && { ...programmed, syringeSizeMl },
  };
}

/** Whether the label and the program name different drugs, or different concentrations. */
export function isMislabelled({ hanging, programmed }: ModuleDraft, drugs: Drug[]): boolean {
  const [hung, chosen] = [hanging, programmed]
    .map((user) => scenarioDrug({ drugs }, user?.drugId ?? null))
    .map((drug) => drug && labelOf(drug));
  if (!hung || !chosen) return false;
  return !isSameDrug(hung.name, chosen.name) || !isSameConcentration(hung, chosen);
}

function positive(typed: TypedNumber): number | null {
  return positiveSchema.safeParse(typed).data ?? null;
}

/** What the rate and the dose follow from. Null until enough of it has been typed. */
export function typedSetting(
  program: ProgramDraft,
  drug: Drug | null,
  patientKg: TypedNumber,
): Setting | null {
  const weightKg = positive(program.weightKg ?? patientKg);
  if (weightKg === null && isWeightBased(doseUnitOf(drug))) return null;
  const dose = positive(program.doseValue);
  const rateMlH = positive(program.rateMlH);
  if (dose !== null) return { drug, weightKg, basis: { field: 'dose', dose } };
  return rateMlH === null ? null : { drug, weightKg, basis: { field: 'rate', rateMlH } };
}
