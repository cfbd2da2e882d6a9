import type { Drug } from '@/services/clinical/drugSchema';
import { amountUnitOf } from '@/services/clinical/units';

import { advance, goTo, needsWeight, newDraft, stepsOf, type Draft } from './draft';
import { drugMismatch, logMismatch, syringeMismatch } from './mismatch';
import type { Infusion, Module, Segment } from './module';
import { doseUnitOf, isDosed, type Basis } from './program';
import { attachedModules, type PumpState } from './pumpState';
import { NOT_AVAILABLE, type Refusal } from './refusals';
import type { SegmentKind, Slot, SyringeSize } from './slots';
import type { Turn } from './turn';

function usualField(drug: Drug | null): Basis['field'] {
  if (drug?.doseUnit === 'minutes') return 'duration';
  return isDosed(drug) ? 'dose' : 'rate';
}

export function openProgram(pump: PumpState, module: Module): void {
  const draft = newDraft(module, 'primary', 'load');
  if (module.loaded && !module.doorOpen) advance(draft, module);
  show(pump, draft);
}

function lacksSyringeSize({ type, syringeSizeMl }: Module): boolean {
  return type === 'syringe' && syringeSizeMl === null;
}

export function openTitration(pump: PumpState, module: Module, segment: Segment): Draft {
  const { drug, weightKg, basis } = segment.program;
  const typedField = usualField(drug);
  const opened = newDraft(module, segment.kind, typedField === 'duration' ? 'vtbi' : typedField);
  if (lacksSyringeSize(module)) goTo(opened, 'syringeSize');
  return show(pump, { ...opened, isTitration: true, drug, weightKg, basis, typedField });
}

/** A new syringe does not run until its size is confirmed, even if that question was cancelled. */
export function askForSyringeSize(pump: PumpState, module: Module): boolean {
  if (!module.infusion || !lacksSyringeSize(module)) return false;
  openTitration(pump, module, module.infusion.primary);
  return true;
}

function show(pump: PumpState, draft: Draft): Draft {
  pump.selected = draft.slot;
  pump.page = 'home';
  pump.draft = draft;
  return draft;
}

export function selectChannel(pump: PumpState, slot: Slot): Refusal | undefined {
  const module = pump.modules[slot];
  if (!module.attached) return { code: 'noModule' };
  if (pump.draft?.slot === slot) return;
  if (module.infusion) openTitration(pump, module, module.infusion.primary);
  else openProgram(pump, module);
}

export function selectNextChannel(pump: PumpState): Refusal | undefined {
  const modules = attachedModules(pump);
  const index = modules.findIndex((module) => module.slot === pump.selected);
  const next = modules[index + 1] ?? modules[0];
  return next ? selectChannel(pump, next.slot) : { code: 'noModule' };
}

/** Why a bolus or a secondary cannot go ahead of this primary, if it cannot. */
export function checkQueue(
  module: Module,
  infusion: Infusion,
  kind: Exclude<SegmentKind, 'primary'>,
): Refusal | undefined {
  const { drug } = infusion.primary.program;
  if (kind === 'bolus') {
    if (!drug?.bolus) return { code: 'bolusNotAllowed' };
    if (infusion.secondary) return { code: 'secondaryRunning' };
  } else {
    if (module.type === 'syringe') return { code: 'secondaryOnSyringe' };
    const isFluid = drug?.doseUnit !== 'minutes' && amountUnitOf(doseUnitOf(drug)) === 'mL';
    if (!isFluid) return { code: 'secondaryOnDrug' };
  }
  if (infusion.bolus) return { code: 'bolusRunning' };
  if (infusion.complete) return { code: 'stillWrong', cause: 'needsVtbi' };
}

export function openSecondary(
  pump: PumpState,
  module: Module,
  infusion: Infusion,
): Refusal | undefined {
  const refusal = checkQueue(module, infusion, 'secondary');
  if (refusal) return refusal;
  if (infusion.secondary) openTitration(pump, module, infusion.secondary);
  else show(pump, newDraft(module, 'secondary', 'drug'));
}

export function openBolus(
  pump: PumpState,
  module: Module,
  infusion: Infusion,
): Refusal | undefined {
  const refusal = checkQueue(module, infusion, 'bolus');
  if (refusal) return refusal;
  const { drug, weightKg } = infusion.primary.program;
  const draft: Draft = { ...newDraft(module, 'bolus', 'load'), drug };
  draft.weightKg = needsWeight(draft) ? (weightKg ?? pump.weightKg) : weightKg;
  advance(draft, module);
  show(pump, draft);
}

export function openHold(pump: PumpState, module: Module, infusion: Infusion): void {
  show(pump, { ...newDraft(module, 'primary', 'hold'), drug: infusion.primary.program.drug });
}

export function chooseSyringeSize(turn: Turn, sizeMl: SyringeSize): Refusal | undefined {
  const { draft, modules } = turn.pump;
  if (draft?.step !== 'syringeSize') return NOT_AVAILABLE;
  const module = modules[draft.slot];
  draft.syringeSizeMl = sizeMl;
  logMismatch(turn, draft.slot, syringeMismatch(module, sizeMl));
  advance(draft, module);
}

/** Whether an entry belongs on the list that the display offers for this kind of segment. */
export function isOffered(drug: Drug, segment: SegmentKind): boolean {
  return segment !== 'secondary' || drug.doseUnit === 'minutes';
}

export function chooseDrug(turn: Turn, drug: Drug | null): Refusal | undefined {
  const { pump } = turn;
  const { draft } = pump;
  if (draft?.step !== 'drug') return NOT_AVAILABLE;
  if (drug && drug.careAreaId !== pump.careArea.id) return NOT_AVAILABLE;
  if (drug && !isOffered(drug, draft.segment)) return { code: 'secondaryNotIntermittent' };
  const module = pump.modules[draft.slot];
  draft.drug = drug;
  draft.typedField = usualField(drug);
  draft.weightKg = needsWeight(draft) ? pump.weightKg : null;
  draft.basis = null;
  draft.vtbiMl = drug?.doseUnit === 'minutes' ? drug.diluentMl : null;
  logMismatch(turn, draft.slot, drugMismatch(pump, module, draft.segment, drug));
  advance(draft, module);
}

/** Goes back one step, out of a detour, or from the first step out of the draft. */
export function goBack(pump: PumpState, draft: Draft): void {
  const module = pump.modules[draft.slot];
  const steps = stepsOf(draft, module);
  const index = steps.indexOf(draft.step);
  const previous = index < 0 ? steps[0] : steps[index - 1];
  if (previous) goTo(draft, previous);
  else pump.draft = null;
}

export function cancel(pump: PumpState): Refusal | undefined {
  const { draft } = pump;
  if (!draft && pump.page === 'home') return { code: 'nothingToCancel' };
  // A new program is dropped whole, its loading too.
  if (draft && !pump.modules[draft.slot].infusion) pump.modules[draft.slot].loaded = false;
  pump.draft = null;
  pump.page = 'home';
}

export function dropDraft(pump: PumpState, slot: Slot): void {
  if (pump.draft?.slot === slot) pump.draft = null;
}
